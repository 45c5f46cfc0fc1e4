import type { Combatant } from '@tableside/core/combat';
import { useCombat } from '../combat/useCombat.ts';

/**
 * Returns the combatant of each character in the fight, by character id. The fight holds their HP
 * and conditions, and writes them to the party when it ends.
 */
export function useFightingCharacters(): ReadonlyMap<string | null, Combatant> {
  const combatants = useCombat()?.combat.combatants ?? [];
  return new Map(
    combatants.filter(({ refType }) => refType === 'pc').map((row) => [row.refId, row]),
  );
}
