import type { PlayerView } from '@tableside/core/playerView';
import { Sheet } from '@tableside/ui/layout';
import { DisplayView } from '@tableside/ui/playerView';
import { Button, Notice, useMeasuredSize } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HandoutControls } from '../handouts/HandoutControls.tsx';
import { DismissAlertButton } from '../session/alerts/DismissAlertButton.tsx';
import { useOpenPairing } from '../session/sessionHooks.ts';
import { formatAudience } from './displayStatus.ts';
import { useConnectedDevices } from './tableHooks.ts';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: borderRadius / 2,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

export function DisplayPreviewSheet({
  view,
  onClose,
}: {
  view: PlayerView;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const devices = useConnectedDevices();
  const [size, handleLayout] = useMeasuredSize();
  const openPairingSegment = useOpenPairing();

  function openPairing(): void {
    onClose();
    openPairingSegment();
  }

  return (
    <Sheet title="What players see" subtitle={formatAudience(devices)} onClose={onClose}>
      <View style={styles.frame} onLayout={handleLayout}>
        {size && <DisplayView view={view} size={size} />}
      </View>
      <DismissAlertButton />
      <HandoutControls />
      {view.isBlanked && (
        <Notice
          level="warning"
          icon={MonitorOff}
          message="The display is black. Nothing is sent until you turn Blank off."
        />
      )}
      {devices.length === 0 && (
        <Button label="Pair a display" icon={QrCode} onPress={openPairing} />
      )}
    </Sheet>
  );
}
