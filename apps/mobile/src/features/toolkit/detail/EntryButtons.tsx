import type { Handout } from '@tableside/core/handouts';
import { setPin } from '@tableside/core/toolkit';
import { Button, IconButton } from '@tableside/ui/primitives';
import Cast from 'lucide-react-native/icons/cast';
import Dices from 'lucide-react-native/icons/dices';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommand, useWorkspace } from '../../../hooks/index.ts';
import { useShowHandout } from '../../handouts/useShowHandout.ts';
import { usePinnedIds } from '../entryHooks.ts';

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 } });

export function PinButton({ entryId }: { entryId: string }): ReactNode {
  const { system } = useWorkspace();
  const runSetPin = useCommand(setPin);
  const isPinned = usePinnedIds()?.includes(entryId) ?? false;

  return (
    <IconButton
      label={isPinned ? 'Unpin' : 'Pin'}
      icon={isPinned ? PinOff : Pin}
      variant="secondary"
      size={48}
      onPress={() => runSetPin({ system, entryId, isPinned: !isPinned })}
    />
  );
}

interface SendButtonProps {
  /** Null disables the button. */
  handout: Handout | null;
  isPrimary?: boolean;
}

export function SendButton({ handout, isPrimary }: SendButtonProps): ReactNode {
  const showHandout = useShowHandout();
  return (
    <Button
      label="Send to display"
      icon={Cast}
      variant={isPrimary ? 'primary' : 'secondary'}
      disabled={handout === null}
      style={styles.button}
      onPress={() => handout && showHandout(handout)}
    />
  );
}

export function RollButton(props: { label: string; onPress: () => void }): ReactNode {
  return <Button {...props} icon={Dices} variant="primary" style={styles.button} />;
}
