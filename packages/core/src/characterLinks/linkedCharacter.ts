import { createPlayerCombat, isDefeated, type Combat, type Combatant } from '../combat/index.ts';
import type { LinkedCharacter } from '../playerView/index.ts';
import type { CharacterLink } from './queries.ts';
import type { InitiativeRequest } from './tables.ts';

export function findCharacterCombatant(combat: Combat, characterId: string): Combatant | undefined {
  return combat.combatants.find(({ refType, refId }) => refType === 'pc' && refId === characterId);
}

/** A request lapses when its combatant leaves the fight. */
export function findPendingRequest(
  { initiativeRequest }: CharacterLink,
  combat: Combat,
): InitiativeRequest | null {
  const isInCombat = combat.combatants.some(({ id }) => id === initiativeRequest?.combatantId);
  return isInCombat ? initiativeRequest : null;
}

/** Counts only the rows that players see, so a hidden turn never changes the result. */
function countTurnsUntilActive(combat: Combat, characterId: string): number | null {
  const { activeRowId, rows } = createPlayerCombat(combat);
  const ownId = findCharacterCombatant(combat, characterId)?.id;
  const defeatedIds = combat.combatants.filter(isDefeated).map(({ id }) => id);
  const turnOrder = rows.filter(({ id }) => id === activeRowId || !defeatedIds.includes(id));
  const activeIndex = turnOrder.findIndex(({ id }) => id === activeRowId);
  const ownIndex = turnOrder.findIndex(({ id }) => id === ownId);
  if (activeIndex === -1 || ownIndex === -1) return null;
  return (ownIndex - activeIndex + turnOrder.length) % turnOrder.length;
}

export function createLinkedCharacter(
  link: CharacterLink,
  { combat, isBlanked }: { combat: Combat; isBlanked: boolean },
): LinkedCharacter {
  return {
    name: link.characterName,
    turnsUntilActive: isBlanked ? null : countTurnsUntilActive(combat, link.characterId),
    initiativeRequestId: findPendingRequest(link, combat)?.id ?? null,
  };
}
