import { createConditionEntries, type ToolkitSource } from '../toolkit/sources.ts';
import { DND5E_CONDITIONS } from './conditions.ts';
import { createEquipmentEntry } from './equipment/equipmentEntry.ts';
import { EQUIPMENT } from './equipment/index.ts';
import { ENCOUNTER_GENERATOR, QUEST_GENERATOR } from './generators/adventures.ts';
import { NAME_GENERATOR, NPC_GENERATOR } from './generators/people.ts';
import { SHOP_GENERATOR, TAVERN_GENERATOR, WEATHER_GENERATOR } from './generators/places.ts';
import { TREASURE_GENERATOR } from './generators/treasure.ts';
import { MAGIC_ITEMS } from './magicItems/index.ts';
import { createMagicItemEntry } from './magicItems/magicItem.ts';
import { DND5E_PANELS } from './panels/index.ts';
import { DND5E_SPELLS } from './spells/index.ts';
import { createSpellEntry } from './spells/spellEntry.ts';
import { DUNGEON_TABLES } from './tables/dungeon.ts';
import { TOWN_TABLES } from './tables/town.ts';
import { WILDERNESS_TABLES } from './tables/wilds.ts';

const ITEM_ENTRIES = [
  ...EQUIPMENT.map(createEquipmentEntry),
  ...MAGIC_ITEMS.map(createMagicItemEntry),
].sort((left, right) => left.name.localeCompare(right.name));

export const DND5E_TOOLKIT: ToolkitSource = {
  entries: [
    ...DND5E_PANELS,
    ...createConditionEntries(DND5E_CONDITIONS),
    ...TOWN_TABLES,
    ...WILDERNESS_TABLES,
    ...DUNGEON_TABLES,
    NPC_GENERATOR,
    NAME_GENERATOR,
    TAVERN_GENERATOR,
    SHOP_GENERATOR,
    QUEST_GENERATOR,
    ENCOUNTER_GENERATOR,
    TREASURE_GENERATOR,
    WEATHER_GENERATOR,
    ...DND5E_SPELLS.map(createSpellEntry),
    ...ITEM_ENTRIES,
  ],
  conditions: DND5E_CONDITIONS,
  defaultPinNames: [
    'Conditions',
    'Cover',
    'Difficulty classes',
    'NPC generator',
    'Travel pace',
    'Tavern rumours',
  ],
};
