import { Button, commonStyles, type ButtonProps } from '@tableside/ui/primitives';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useUnlockGuard } from '../../../hooks/index.ts';
import { useAccessStatus } from '../../unlock/accessStatus.ts';

/** A button that creates or edits. After the trial it shows a padlock and opens the unlock sheet. */
export function GuardedButton({ icon, onPress, ...props }: ButtonProps): ReactNode {
  const guardEditor = useUnlockGuard();
  const isLocked = useAccessStatus().kind === 'expired';
  return (
    <Button
      icon={isLocked ? Lock : icon}
      style={commonStyles.grow}
      onPress={() => guardEditor(onPress)}
      {...props}
    />
  );
}
