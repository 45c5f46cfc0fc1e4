import type { PairedDevice } from '@tableside/core/tableSession';
import { Sheet, useWindowLayout } from '@tableside/ui/layout';
import { ItemColorContext, ListRow } from '@tableside/ui/primitives';
import { createStyleHook, SCREEN_PADDING } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { DeviceAvatar } from '../DeviceAvatar.tsx';
import { useCharacterLink, useConnectedIds, useDeviceName } from '../sessionHooks.ts';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  pane: {
    flex: 1,
    marginRight: SCREEN_PADDING,
    marginBottom: SCREEN_PADDING,
    borderRadius,
    backgroundColor: colors.surface,
  },
}));

interface ThreadFrameProps {
  device: PairedDevice;
  onClose: () => void;
  children: ReactNode;
}

/** A pane beside the list in a wide window, and otherwise a sheet. */
export function ThreadFrame({ device, onClose, children }: ThreadFrameProps): ReactNode {
  const styles = useStyles();
  const { isWide } = useWindowLayout();
  const isConnected = useConnectedIds().has(device.id);
  const characterName = useCharacterLink(device.id)?.characterName;

  function getSubtitle(): string {
    if (device.removedAt !== null) return 'No longer at the table';
    if (!isConnected) return 'Away. Messages arrive when their phone wakes.';
    return characterName === undefined ? 'Connected' : `Playing ${characterName}`;
  }

  const heading = {
    title: useDeviceName(device),
    subtitle: getSubtitle(),
    leading: <DeviceAvatar deviceId={device.id} />,
  };

  if (!isWide) {
    return (
      <Sheet isFullHeight {...heading} onClose={onClose}>
        {children}
      </Sheet>
    );
  }
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.pane}>
      <ListRow {...heading} />
      <ItemColorContext value="surfaceRaised">{children}</ItemColorContext>
    </KeyboardAvoidingView>
  );
}
