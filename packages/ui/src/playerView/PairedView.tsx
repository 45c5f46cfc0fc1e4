import { getImageUrl, type PairedState, type SessionClient } from '@tableside/core/sessionClient';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback, useState, type ComponentType, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ArtProvider } from '../art/index.ts';
import { commonStyles, IconButton } from '../primitives/index.ts';
import { ThemeProvider } from '../theme/index.ts';
import { ConnectingPage } from './ConnectingPage.tsx';
import { DeviceMenu } from './DeviceMenu.tsx';
import { DisplayView } from './DisplayView.tsx';
import { PersonalView } from './PersonalView.tsx';
import { ReconnectingMark } from './ReconnectingMark.tsx';

interface PairedViewProps {
  client: SessionClient;
  state: PairedState;
  /** Keeps a personal device's view clear of system bars. A display uses the whole screen. */
  SafeArea: ComponentType<{ children: ReactNode }>;
  menuItems?: ReactNode;
}

/** Everything that a paired device shows, in the app and in a browser. */
export function PairedView({ client, state, SafeArea, menuItems }: PairedViewProps): ReactNode {
  const { pairing, replica, isConnected } = state;
  const windowSize = useWindowDimensions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const getImageUri = useCallback(
    (imagePath: string) => getImageUrl(pairing, imagePath),
    [pairing],
  );

  if (replica === null) {
    return (
      <SafeArea>
        <ConnectingPage onLeave={client.leave} />
      </SafeArea>
    );
  }

  const { view, figurePaths } = replica;
  const openMenu = (): void => setIsMenuOpen(true);

  return (
    <ThemeProvider systemId={view.system}>
      <ArtProvider figurePaths={figurePaths} getImageUri={getImageUri}>
        <View style={commonStyles.fill}>
          {view.device.kind === 'display' ? (
            <>
              <DisplayView view={view} size={windowSize} />
              <Pressable
                role="button"
                aria-label="Display menu"
                style={StyleSheet.absoluteFill}
                onPress={openMenu}
              />
            </>
          ) : (
            <SafeArea>
              <PersonalView
                view={view}
                actions={<IconButton label="Menu" icon={Ellipsis} onPress={openMenu} />}
              />
            </SafeArea>
          )}
          {!isConnected && <ReconnectingMark />}
          {isMenuOpen && (
            <DeviceMenu
              deviceName={view.device.displayName}
              onLeave={client.leave}
              onClose={() => setIsMenuOpen(false)}
            >
              {menuItems}
            </DeviceMenu>
          )}
        </View>
      </ArtProvider>
    </ThemeProvider>
  );
}
