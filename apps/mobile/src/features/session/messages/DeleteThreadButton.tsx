import { deleteRemovedDevice } from '@tableside/core/messages';
import type { PairedDevice } from '@tableside/core/tableSession';
import { Confirmation } from '@tableside/ui/layout';
import { Button } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommand } from '../../../hooks/index.ts';

const styles = StyleSheet.create({ button: { margin: SCREEN_PADDING } });

export function DeleteThreadButton({ device }: { device: PairedDevice }): ReactNode {
  const runDelete = useCommand(deleteRemovedDevice);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label="Delete conversation"
        variant="secondaryDanger"
        icon={Trash}
        style={styles.button}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Confirmation
          isDestructive
          title="Delete this conversation?"
          message={`Every message to and from “${device.displayName}” is deleted for good.`}
          confirmLabel="Delete"
          onConfirm={() => runDelete(device.id)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
