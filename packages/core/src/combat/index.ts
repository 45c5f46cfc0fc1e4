export * from './combat.ts';
export * from './commands.ts';
export { redoCombatAction, undoCombatAction } from './history/commands.ts';
export { describeRoll, type LogEntry } from './history/log.ts';
export {
  canUndoRevision,
  getCombatRevision,
  listLogEntries,
  type CombatRevision,
} from './history/storage.ts';
export * from './hitPoints.ts';
export { createPlayerCombat } from './playerCombat.ts';
export * from './rollResults.ts';
export { MAX_COMBATANT_COUNT, type Addition } from './rules/adding.ts';
export { listLastingConditions } from './rules/characterState.ts';
export { formatCondition, MAX_ROUND_COUNT, type Duration } from './rules/conditions.ts';
export { MAX_AMOUNT, predictHp } from './rules/damage.ts';
export { initiativeSchema, rollInitiative } from './rules/order.ts';
export * from './rules/prompts.ts';
export * from './rules/templates.ts';
export { findNextCombatant } from './rules/turns.ts';
export { getCombatRules, listCombatantIds } from './rules/updateCombatants.ts';
export type { Visibility } from './rules/visibility.ts';
export * from './summary.ts';
export * from './tables.ts';
