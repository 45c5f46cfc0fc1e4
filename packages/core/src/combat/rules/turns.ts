import type { RollDie } from '../../random/index.ts';
import { EMPTY_COMBAT, isDefeated, type Combat, type Combatant } from '../combat.ts';
import { expireAtTurnEnd, expireAtTurnStart, transferExpiries } from './conditions.ts';
import { assignInitiatives, rollInitiative } from './order.ts';
import { getCombatRules, listCombatantIds, updateCombatants } from './updateCombatants.ts';

function listRowsAfterActive({ combatants, activeCombatantId }: Combat): readonly Combatant[] {
  const activeIndex = combatants.findIndex(({ id }) => id === activeCombatantId);
  return activeIndex === -1 ? [] : combatants.slice(activeIndex + 1);
}

function listRerollingCombatants(combat: Combat): Combatant[] {
  if (combat.round === 0 || combat.sideInitiative) return [];
  return combat.combatants.filter((combatant) =>
    getCombatRules(combatant).rollsInitiativeEachRound(combatant.stats),
  );
}

/** Returns undefined if nobody can act, or if the next round's order has yet to be rolled. */
export function findNextCombatant(combat: Combat): Combatant | undefined {
  const nextRoundRows = listRerollingCombatants(combat).length > 0 ? [] : combat.combatants;
  return [...listRowsAfterActive(combat), ...nextRoundRows].find((row) => !isDefeated(row));
}

function startRound(combat: Combat, rollDie: RollDie): Combat {
  const round = combat.round + 1;
  const rerollingCombatants = listRerollingCombatants(combat);
  if (rerollingCombatants.length === 0) return { ...combat, round };

  const initiatives = Object.fromEntries(
    rerollingCombatants.map((combatant) => [combatant.id, rollInitiative(combatant, rollDie)]),
  );
  // Players keep the previous order for as long as the new round has only had hidden turns.
  const playerTurn = { combatantIds: listCombatantIds(combat.combatants), ...combat.playerTurn };
  return { ...assignInitiatives(combat, initiatives), round, playerTurn };
}

function startTurn(combat: Combat, combatantId: string, rollDie: RollDie): Combat {
  const startedCombat = {
    ...expireAtTurnStart(combat, combatantId),
    activeCombatantId: combatantId,
  };
  return updateCombatants(startedCombat, [combatantId], (combatant) => ({
    ...getCombatRules(combatant).startTurn(combatant, rollDie),
    revealed: combatant.revealed || combatant.isRevealedOnTurn,
    isRevealedOnTurn: false,
  }));
}

/** Activates the first of `rows` that is not defeated, or else continues in the next round. */
function activateFirstRow(combat: Combat, rows: readonly Combatant[], rollDie: RollDie): Combat {
  let nextCombat = combat;
  for (const row of rows) {
    if (!isDefeated(row)) return startTurn(nextCombat, row.id, rollDie);
    // A skipped turn still ends the conditions that are tied to it.
    nextCombat = expireAtTurnEnd(expireAtTurnStart(nextCombat, row.id), row.id);
  }
  nextCombat = startRound(nextCombat, rollDie);
  return activateFirstRow(nextCombat, nextCombat.combatants, rollDie);
}

/** Activates the next combatant that is not defeated. Passing the last row starts a new round. */
export function startNextTurn(combat: Combat, rollDie: RollDie): Combat {
  if (combat.combatants.every(isDefeated)) return combat;
  const { activeCombatantId } = combat;
  const endedCombat = activeCombatantId ? expireAtTurnEnd(combat, activeCombatantId) : combat;
  return activateFirstRow(endedCombat, listRowsAfterActive(combat), rollDie);
}

function removeRow(combat: Combat, combatantId: string): Combat {
  const index = combat.combatants.findIndex(({ id }) => id === combatantId);
  if (index === -1) return combat;
  const combatants = combat.combatants.filter(({ id }) => id !== combatantId);
  const followingRow = combatants[index] ?? combatants[0];
  if (!followingRow) return EMPTY_COMBAT;

  const activeCombatantId =
    combat.activeCombatantId === combatantId ? followingRow.id : combat.activeCombatantId;
  const nextCombat = { ...combat, combatants, activeCombatantId };
  return transferExpiries(nextCombat, combatantId, followingRow.id);
}

/** Removing the active combatant starts the turn of the next one that remains. */
export function excludeCombatants(
  combat: Combat,
  combatantIds: readonly string[],
  rollDie: RollDie,
): Combat {
  if (!combatantIds.some((id) => id === combat.activeCombatantId)) {
    return combatantIds.reduce(removeRow, combat);
  }
  const inactiveIds = combatantIds.filter((id) => id !== combat.activeCombatantId);
  const advancedCombat = startNextTurn(inactiveIds.reduce(removeRow, combat), rollDie);
  return combatantIds.reduce(removeRow, advancedCombat);
}
