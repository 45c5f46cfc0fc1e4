import { createConditionEntries, type ToolkitSource } from '../toolkit/sources.ts';
import { DND5E_CONDITIONS } from './conditions.ts';
import { DND5E_SPELLS } from './spells/index.ts';
import { createSpellEntry } from './spells/spellEntry.ts';

export const DND5E_TOOLKIT: ToolkitSource = {
  entries: [...createConditionEntries(DND5E_CONDITIONS), ...DND5E_SPELLS.map(createSpellEntry)],
  conditions: DND5E_CONDITIONS,
  defaultPinNames: ['Conditions'],
};
