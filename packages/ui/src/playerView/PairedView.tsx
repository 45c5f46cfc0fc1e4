import { getImageUrl, type PairedState, type SessionClient } from '@tableside/core/sessionClient';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback, useState, type ComponentType, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ArtProvider } from '../art/index.ts';
import { Button, commonStyles, IconButton, LoadingState } from '../primitives/index.ts';
import { ThemeProvider } from '../theme/index.ts';
import { DeviceMenu } from './DeviceMenu.tsx';
import { DisplayView } from './DisplayView.tsx';
import { JoinPage } from './JoinPage.tsx';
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
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const getImageUri = useCallback(
    (imagePath: string) => getImageUrl(pairing, imagePath),
    [pairing],
  );

  if (replica === null) {
    return (
      <SafeArea>
        <JoinPage
          title="Finding the table"
          message="Stay on the same network as the GM, whose app must be open."
        >
          <LoadingState />
          <Button label="Leave table" onPress={client.leave} />
        </JoinPage>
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
              <DisplayView view={view} />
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
