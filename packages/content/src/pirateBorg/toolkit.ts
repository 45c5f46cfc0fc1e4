import { createConditionEntries, type ToolkitSource } from '../toolkit/sources.ts';
import { PIRATE_BORG_CONDITIONS } from './conditions.ts';
import { createGearEntry, PIRATE_BORG_GEAR } from './gear.ts';
import { NAME_GENERATOR, NPC_GENERATOR, PIRATE_GENERATOR } from './generators/people.ts';
import { PORT_GENERATOR, SHOP_GENERATOR, WEATHER_GENERATOR } from './generators/places.ts';
import { TREASURE_GENERATOR } from './generators/treasure.ts';
import { ENCOUNTER_GENERATOR, JOB_GENERATOR, SHIP_GENERATOR } from './generators/voyages.ts';
import { PIRATE_BORG_PANELS } from './panels/index.ts';
import { ASHORE_TABLES } from './tables/ashore.ts';
import { SEA_TABLES } from './tables/atSea.ts';
import { HORROR_TABLES } from './tables/horrors.ts';

export const PIRATE_BORG_TOOLKIT: ToolkitSource = {
  entries: [
    ...PIRATE_BORG_PANELS,
    ...createConditionEntries(PIRATE_BORG_CONDITIONS),
    ...SEA_TABLES,
    ...ASHORE_TABLES,
    ...HORROR_TABLES,
    PIRATE_GENERATOR,
    NPC_GENERATOR,
    NAME_GENERATOR,
    SHIP_GENERATOR,
    PORT_GENERATOR,
    SHOP_GENERATOR,
    JOB_GENERATOR,
    ENCOUNTER_GENERATOR,
    TREASURE_GENERATOR,
    WEATHER_GENERATOR,
    ...PIRATE_BORG_GEAR.map(createGearEntry),
  ],
  conditions: PIRATE_BORG_CONDITIONS,
  defaultPinNames: [
    'Tests',
    'Broken',
    'Devil’s Luck',
    'Pirate generator',
    'Crew actions',
    'Dockside rumours',
  ],
};
