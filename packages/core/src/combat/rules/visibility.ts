import type { Combatant } from '../combat.ts';

export type Visibility = 'hidden' | 'onTurn' | 'revealed';

export function getVisibilityFields(
  refType: Combatant['refType'],
  visibility: Visibility,
): Pick<Combatant, 'revealed' | 'isRevealedOnTurn'> {
  if (refType === 'lair') return { revealed: false, isRevealedOnTurn: false };
  return { revealed: visibility === 'revealed', isRevealedOnTurn: visibility === 'onTurn' };
}
