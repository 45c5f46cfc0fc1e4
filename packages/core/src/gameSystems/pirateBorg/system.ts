import type { GameSystemDefinition } from '../gameSystem.ts';
import { PIRATE_BORG_CHARACTER_ART, PIRATE_BORG_COVER_ART, PIRATE_BORG_EMBLEM } from './art.ts';
import {
  EMPTY_PIRATE_BORG_CHARACTER,
  PIRATE_BORG_CHARACTER_FORM,
  pirateBorgCharacterSchema,
  type PirateBorgCharacter,
} from './character.ts';
import { PIRATE_BORG_COMBAT_RULES } from './combat/rules.ts';
import {
  createCharacterStats,
  createMonsterStats,
  DEFAULT_STATS,
  summarizeStats,
} from './combat/stats.ts';
import type { PirateBorgCombatAction, PirateBorgHit, PirateBorgStats } from './combat/types.ts';
import { rateEncounter } from './difficulty.ts';
import { PIRATE_BORG_PARTY_RULES } from './party.ts';
import type { PirateBorgStatblock } from './statblock.ts';

export const pirateBorg: GameSystemDefinition<
  PirateBorgCharacter,
  PirateBorgStatblock,
  PirateBorgStats,
  PirateBorgCombatAction,
  PirateBorgHit
> = {
  id: 'pirateborg',
  name: 'Pirate Borg',
  tagline: 'Scurvy, skeletons and bad luck',
  emblem: PIRATE_BORG_EMBLEM,
  coverArtOptions: PIRATE_BORG_COVER_ART,
  characterArtOptions: PIRATE_BORG_CHARACTER_ART,

  characterSchema: pirateBorgCharacterSchema,
  characterForm: PIRATE_BORG_CHARACTER_FORM,
  emptyCharacter: EMPTY_PIRATE_BORG_CHARACTER,
  party: PIRATE_BORG_PARTY_RULES,
  describeCharacter: (sheet) => (sheet.class === '' ? 'Landlubber' : sheet.class),
  formatChallenge: (challenge) => challenge,

  defaultStats: DEFAULT_STATS,
  createCharacterStats,
  createMonsterStats,
  summarizeStats,
  getInitiativeModifier: (stats) => stats.agility,
  rollInitiative: (stats, rollDie) => rollDie(6) + stats.agility,
  combat: PIRATE_BORG_COMBAT_RULES,
  rateEncounter,
};
