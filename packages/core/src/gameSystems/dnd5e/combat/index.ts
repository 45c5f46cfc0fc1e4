export { DEATH_SAVE_CHIPS } from './actions.ts';
export { DEFAULT_DND5E_HIT } from './damage.ts';
export { DEATH_SAVE_COUNT, isDying } from './deathSaves.ts';
export { describeDefense, getDefenseLevel } from './defenses.ts';
export { findLegendaryResistance } from './resources.ts';
export { rollAreaSave } from './rolls.ts';
export * from './types.ts';
