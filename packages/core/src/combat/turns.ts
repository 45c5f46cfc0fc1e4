import type { Combat, Combatant } from './combat.ts';

export function isDefeated(combatant: Combatant): boolean {
  return combatant.refType === 'monster' && combatant.hp === 0;
}

export function findActiveCombatant(combat: Combat): Combatant | undefined {
  return combat.combatants.find(({ id }) => id === combat.activeCombatantId);
}

/** Activates the next combatant that is not defeated. Passing the last row starts a new round. */
export function startNextTurn(combat: Combat): Combat {
  const activeIndex = combat.combatants.findIndex(({ id }) => id === combat.activeCombatantId);
  const remainingCombatants = activeIndex === -1 ? [] : combat.combatants.slice(activeIndex + 1);

  const nextInRound = remainingCombatants.find((combatant) => !isDefeated(combatant));
  if (nextInRound) return { ...combat, activeCombatantId: nextInRound.id };

  const firstInRound = combat.combatants.find((combatant) => !isDefeated(combatant));
  if (!firstInRound) return combat;
  return { ...combat, round: combat.round + 1, activeCombatantId: firstInRound.id };
}

export function updatePlayerTurn(combat: Combat): Combat {
  if (!findActiveCombatant(combat)?.revealed) return combat;
  const { round, activeCombatantId } = combat;
  return { ...combat, playerTurn: { round, activeCombatantId } };
}
