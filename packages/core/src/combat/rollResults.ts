import type { ChangeBus } from '../commands/index.ts';
import type { RollLog, RollResult } from '../dice/index.ts';
import { findCombatant, formatCombatantName, type Combat, type CombatRoll } from './combat.ts';

/**
 * Converts a roll for the dice history, or returns null if the app rolled no dice for it. `label`
 * omits the combatant's name, because players see it when the GM shows the roll.
 */
export function createRollResult({ title, parts }: CombatRoll): RollResult | null {
  const rolledParts = parts.flatMap(({ roll, total, label }) =>
    roll && roll.dice.length > 0 ? { roll: { ...roll, total }, caption: label } : [],
  );
  return rolledParts.length > 0 ? { label: title, parts: rolledParts } : null;
}

function listRollResults(combat: Combat): RollResult[] {
  return combat.rolls.flatMap((roll) => {
    const result = createRollResult(roll);
    const combatant = findCombatant(combat, roll.combatantId);
    return result && combatant ? { ...result, combatantName: formatCombatantName(combatant) } : [];
  });
}

/** Adds the dice of each combat action to `rollLog`. Undo and Redo write no `fight`. */
export function logCombatRolls(changeBus: ChangeBus, rollLog: RollLog): void {
  changeBus.subscribe((_topics, { fight }) => {
    for (const result of fight ? listRollResults(fight.combat) : []) rollLog.addRoll(result);
    return Promise.resolve();
  });
}
