import type { PlayerView } from '@tableside/core/playerView';
import { getImageUrl, type PairedState, type SessionClient } from '@tableside/core/sessionClient';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useState, type ComponentType, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ArtProvider } from '../art/index.ts';
import { commonStyles } from '../primitives/index.ts';
import { ThemeProvider } from '../theme/index.ts';
import { ConnectingPage } from './ConnectingPage.tsx';
import { DisplayMark } from './DisplayMark.tsx';
import { DisplayMenu } from './DisplayMenu.tsx';
import { DisplayView } from './DisplayView.tsx';

const MAX_PHONE_WIDTH = 600;

const styles = StyleSheet.create({ rotationHint: { top: '15%' } });

export interface PersonalDeviceProps {
  client: SessionClient;
  view: PlayerView;
  isConnected: boolean;
  /** The platform's buttons for the device's menu. */
  menuItems: ReactNode;
  /** Handles the system's back action for as long as it is mounted. */
  BackHandler: ComponentType<{ onBack: () => void }>;
}

function TableDisplay(props: PersonalDeviceProps): ReactNode {
  const { client, view, isConnected, menuItems, BackHandler } = props;
  const windowSize = useWindowDimensions();
  const isPortraitPhone = windowSize.width < Math.min(windowSize.height, MAX_PHONE_WIDTH);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = (): void => setIsMenuOpen(false);

  return (
    <View style={commonStyles.fill}>
      <DisplayView view={view} size={windowSize} />
      <Pressable
        role="button"
        aria-label="Display menu"
        style={StyleSheet.absoluteFill}
        onPress={() => setIsMenuOpen(true)}
      />
      {!isConnected && <DisplayMark icon={WifiOff} label="Reconnecting" />}
      {isPortraitPhone && !view.isBlanked && (
        <DisplayMark icon={RotateCw} label="Turn the phone sideways" style={styles.rotationHint} />
      )}
      {isMenuOpen && <BackHandler onBack={closeMenu} />}
      {isMenuOpen && (
        <DisplayMenu
          deviceName={view.device.displayName}
          onLeave={client.leave}
          onClose={closeMenu}
        >
          {menuItems}
        </DisplayMenu>
      )}
    </View>
  );
}

interface PairedViewProps extends Pick<PersonalDeviceProps, 'BackHandler'> {
  client: SessionClient;
  state: PairedState;
  /** Keeps a personal device's view clear of system bars. A display uses the whole screen. */
  SafeArea: ComponentType<{ children: ReactNode }>;
  /** Renders a player's own device with the platform's image picker. */
  PersonalDevice: ComponentType<PersonalDeviceProps>;
  menuItems?: ReactNode;
}

/** Everything that a paired device shows, in the app and in a browser. */
export function PairedView({
  client,
  state,
  SafeArea,
  PersonalDevice,
  BackHandler,
  menuItems,
}: PairedViewProps): ReactNode {
  const { pairing, replica, isConnected } = state;
  const getImageUri = useCallback(
    (imagePath: string) => getImageUrl(pairing, imagePath),
    [pairing],
  );

  if (replica === null) {
    return (
      <SafeArea>
        <ConnectingPage onLeave={client.leave}>{menuItems}</ConnectingPage>
      </SafeArea>
    );
  }

  const { view, figurePaths } = replica;
  const deviceProps = { client, view, isConnected, menuItems, BackHandler };
  return (
    <ThemeProvider systemId={view.system}>
      <ArtProvider figurePaths={figurePaths} getImageUri={getImageUri}>
        {view.device.kind === 'display' ? (
          <TableDisplay {...deviceProps} />
        ) : (
          <SafeArea>
            <PersonalDevice {...deviceProps} />
          </SafeArea>
        )}
      </ArtProvider>
    </ThemeProvider>
  );
}
