import type { PlayerView } from '@tableside/core/playerView';
import { Sheet } from '@tableside/ui/layout';
import { Button, Notice } from '@tableside/ui/primitives';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { HandoutControls } from '../handouts/HandoutControls.tsx';
import { DismissAlertButton } from '../session/alerts/DismissAlertButton.tsx';
import { useOpenPairing } from '../session/sessionHooks.ts';
import { DisplayPreview } from './DisplayPreview.tsx';
import { formatAudience } from './displayStatus.ts';
import { useConnectedDevices } from './tableHooks.ts';

export function DisplayPreviewSheet({
  view,
  onClose,
}: {
  view: PlayerView;
  onClose: () => void;
}): ReactNode {
  const devices = useConnectedDevices();
  const openPairingSegment = useOpenPairing();

  function openPairing(): void {
    onClose();
    openPairingSegment();
  }

  return (
    <Sheet title="What players see" subtitle={formatAudience(devices)} onClose={onClose}>
      <DisplayPreview view={view} />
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
