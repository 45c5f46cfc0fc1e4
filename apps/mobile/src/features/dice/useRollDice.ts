import { resolveRollRequest, type RollRequest, type RollResult } from '@tableside/core/dice';
import { createDieRoller } from '@tableside/core/random';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppCore, useErrorHandler, useServices } from '../../hooks/index.ts';
import { useDiceOverlayStore } from './diceContext.tsx';

export function formatRollTotals({ parts }: RollResult): string {
  return parts.map(({ roll, caption = '' }) => `${roll.total} ${caption}`.trim()).join(', ');
}

/** The returned function shows dice that a rule has already rolled, and adds them to the history. */
export function useAnnounceRoll(): (result: RollResult) => void {
  const { rollLog } = useAppCore();
  const { haptics } = useServices();
  const overlayStore = useDiceOverlayStore();

  return useCallback(
    (result) => {
      const roll = rollLog.addRoll(result);
      overlayStore.setState(({ isSheetOpen }) => ({ announcedRoll: isSheetOpen ? null : roll }));
      haptics.play('impact');
      AccessibilityInfo.announceForAccessibility(`${result.label}: ${formatRollTotals(result)}`);
    },
    [rollLog, haptics, overlayStore],
  );
}

/** The returned function rolls and shows the GM the result, or why the expression is refused. */
export function useRollDice(): (request: RollRequest) => void {
  const { random } = useServices();
  const announceRoll = useAnnounceRoll();
  const handleError = useErrorHandler();

  return useCallback(
    (request) => {
      try {
        announceRoll(resolveRollRequest(request, createDieRoller(random)));
      } catch (error) {
        handleError(error);
      }
    },
    [random, announceRoll, handleError],
  );
}
