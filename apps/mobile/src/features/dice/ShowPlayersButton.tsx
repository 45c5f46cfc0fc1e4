import type { RollResult } from '@tableside/core/dice';
import { Button, IconButton } from '@tableside/ui/primitives';
import Cast from 'lucide-react-native/icons/cast';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppCore, useErrorHandler } from '../../hooks/index.ts';
import { useTableState } from '../displayBar/tableHooks.ts';

const styles = StyleSheet.create({ transparent: { backgroundColor: 'transparent' } });

interface ShowPlayersButtonProps {
  result: RollResult;
  label?: string;
  hasLabel?: boolean;
  isTransparent?: boolean;
}

export function ShowPlayersButton({
  result,
  label = 'Show players',
  hasLabel,
  isTransparent,
}: ShowPlayersButtonProps): ReactNode {
  const { rollLog } = useAppCore();
  const handleError = useErrorHandler();
  const isShared = useTableState((state) => state.sharedRoll === result);

  function shareRoll(): void {
    try {
      rollLog.shareRoll(result);
    } catch (error) {
      handleError(error);
    }
  }

  const props = {
    label,
    icon: isShared ? Check : Cast,
    variant: isShared ? 'secondarySuccess' : 'secondary',
    style: isTransparent && styles.transparent,
    onPress: shareRoll,
  } as const;
  return hasLabel ? <Button isCompact {...props} /> : <IconButton {...props} />;
}
