import { endTableSession } from '@tableside/core/sessionHost';
import { Confirmation } from '@tableside/ui/layout';
import { Button } from '@tableside/ui/primitives';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useCommand } from '../../../hooks/index.ts';
import { useTableState } from '../../displayBar/tableHooks.ts';

export function EndSessionButton(): ReactNode {
  const hasPairedDevices = useTableState((state) => state.devices.length > 0);
  const runEndSession = useCommand(endTableSession);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeConfirmation = (): void => setIsConfirming(false);
  if (!hasPairedDevices) return null;

  return (
    <>
      <Button
        label="End session"
        variant="secondaryDanger"
        icon={LogOut}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Confirmation
          isDestructive
          title="End the session?"
          message="Every device is signed out and the code changes, so everyone scans again next time. You keep the messages and the X-card log."
          confirmLabel="End session"
          onConfirm={() => runEndSession(undefined, closeConfirmation)}
          onCancel={closeConfirmation}
        />
      )}
    </>
  );
}
