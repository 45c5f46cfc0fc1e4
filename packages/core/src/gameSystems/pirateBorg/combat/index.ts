export { BROKEN_CHIPS } from './actions.ts';
export { describeBrokenState, getBrokenResult, isBrokenRollDue } from './broken.ts';
export { DEFAULT_PIRATE_BORG_HIT, SHIP_SCALE } from './damage.ts';
export { describeArmor, getArmorName } from './stats.ts';
export type * from './types.ts';
