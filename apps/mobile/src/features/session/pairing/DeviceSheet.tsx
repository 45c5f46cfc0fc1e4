import { removeDevice, renameDevice, type PairedDevice } from '@tableside/core/tableSession';
import { Confirmation } from '@tableside/ui/layout';
import { Button } from '@tableside/ui/primitives';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { TextPromptSheet } from '../../../components/TextPromptSheet.tsx';
import { useAppCore, useCommand } from '../../../hooks/index.ts';

export function DeviceSheet({
  device,
  onClose,
}: {
  device: PairedDevice;
  onClose: () => void;
}): ReactNode {
  const { runCommand } = useAppCore();
  const runRemove = useCommand(removeDevice);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  return (
    <>
      <TextPromptSheet
        title={device.displayName}
        fieldProps={{ label: 'Name', autoFocus: false }}
        initialText={device.displayName}
        secondaryAction={
          <Button
            label="Remove"
            variant="secondaryDanger"
            icon={Trash}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        }
        onSubmit={(displayName) => runCommand(renameDevice, { id: device.id, displayName })}
        onClose={onClose}
      />
      {isConfirmingRemoval && (
        <Confirmation
          isDestructive
          title="Remove this device?"
          message={`“${device.displayName}” is disconnected at once. It can join again until you issue a new code.`}
          confirmLabel="Remove device"
          onConfirm={() => runRemove(device.id, onClose)}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
