import { CHARACTER_PANELS } from './characters.ts';
import { COMBAT_PANELS } from './combat.ts';
import { NAVAL_PANELS } from './naval.ts';
import { SURVIVAL_PANELS } from './survival.ts';

export const PIRATE_BORG_PANELS = [
  ...CHARACTER_PANELS,
  ...COMBAT_PANELS,
  ...SURVIVAL_PANELS,
  ...NAVAL_PANELS,
];
