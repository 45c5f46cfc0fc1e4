import { describeRoll } from '@tableside/core/combat';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppCore } from '../../../hooks/index.ts';

/** Announces each action's rolls, because a phone's screen reader ignores a view that appears. */
export function useRollAnnouncement(): void {
  const { changeBus } = useAppCore();

  useEffect(
    () =>
      changeBus.subscribe((_topics, { fight }) => {
        const description = fight?.combat.rolls.map(describeRoll).join('. ');
        if (description) AccessibilityInfo.announceForAccessibility(description);
        return Promise.resolve();
      }),
    [changeBus],
  );
}
