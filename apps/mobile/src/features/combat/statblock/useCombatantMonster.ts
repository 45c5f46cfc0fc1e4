import type { BestiaryMonster } from '@tableside/core/bestiary';
import type { Combatant } from '@tableside/core/combat';
import { useMonster } from '../../bestiary/useMonster.ts';

/** Returns undefined while it loads, and null if `combatant` has no statblock. */
export function useCombatantMonster({
  refType,
  refId,
}: Combatant): BestiaryMonster | null | undefined {
  return useMonster(refType === 'monster' && refId !== null ? refId : '');
}
