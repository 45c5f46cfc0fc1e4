import { createConditionEntries, type ToolkitSource } from '../toolkit/sources.ts';
import { PIRATE_BORG_CONDITIONS } from './conditions.ts';

export const PIRATE_BORG_TOOLKIT: ToolkitSource = {
  entries: createConditionEntries(PIRATE_BORG_CONDITIONS),
  conditions: PIRATE_BORG_CONDITIONS,
  defaultPinNames: ['Conditions'],
};
