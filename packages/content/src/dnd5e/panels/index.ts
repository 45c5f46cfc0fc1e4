import { CAMPAIGN_PANELS } from './campaign.ts';
import { CHECK_PANELS } from './checks.ts';
import { COMBAT_PANELS } from './combat.ts';
import { DAMAGE_PANELS } from './damage.ts';
import { GEAR_PANELS } from './gear.ts';
import { HAZARD_PANELS } from './hazards.ts';
import { MAGIC_PANELS } from './magic.ts';
import { MOVEMENT_PANELS } from './movement.ts';

export const DND5E_PANELS = [
  ...CHECK_PANELS,
  ...COMBAT_PANELS,
  ...DAMAGE_PANELS,
  ...MOVEMENT_PANELS,
  ...HAZARD_PANELS,
  ...MAGIC_PANELS,
  ...GEAR_PANELS,
  ...CAMPAIGN_PANELS,
];
