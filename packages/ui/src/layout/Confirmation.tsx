import type { ReactNode } from 'react';
import { Button, commonStyles, Text } from '../primitives/index.ts';
import { Sheet } from './Sheet.tsx';

interface ConfirmationProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action. It is open for as long as it is mounted. */
export function Confirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmationProps): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label={cancelLabel} style={commonStyles.fill} onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            style={commonStyles.fill}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
    </Sheet>
  );
}
