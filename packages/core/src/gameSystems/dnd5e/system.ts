import type { GameSystemDefinition } from '../gameSystem.ts';
import { DND5E_CHARACTER_ART, DND5E_COVER_ART, DND5E_EMBLEM } from './art.ts';
import {
  DND5E_CHARACTER_FORM,
  dnd5eCharacterSchema,
  EMPTY_DND5E_CHARACTER,
  type Dnd5eCharacter,
} from './character.ts';
import { DND5E_COMBAT_RULES } from './combat/rules.ts';
import { createCharacterStats, createMonsterStats, DEFAULT_STATS } from './combat/stats.ts';
import type { Dnd5eAction, Dnd5eHit, Dnd5eStats } from './combat/types.ts';
import { rateEncounter } from './difficulty.ts';
import { DND5E_PARTY_RULES } from './party.ts';
import type { Dnd5eStatblock } from './statblock.ts';

export const dnd5e: GameSystemDefinition<
  Dnd5eCharacter,
  Dnd5eStatblock,
  Dnd5eStats,
  Dnd5eAction,
  Dnd5eHit
> = {
  id: 'dnd5e',
  name: 'D&D 5e',
  tagline: 'Heroes, dungeons and dragons',
  emblem: DND5E_EMBLEM,
  coverArtOptions: DND5E_COVER_ART,
  characterArtOptions: DND5E_CHARACTER_ART,

  characterSchema: dnd5eCharacterSchema,
  characterForm: DND5E_CHARACTER_FORM,
  emptyCharacter: EMPTY_DND5E_CHARACTER,
  party: DND5E_PARTY_RULES,
  describeCharacter: (sheet) => `Level ${sheet.level} ${sheet.class}`.trim(),
  formatChallenge: (challenge) => `CR ${challenge}`,

  defaultStats: DEFAULT_STATS,
  createCharacterStats,
  createMonsterStats,
  summarizeStats: ({ ac }) =>
    ac === null ? [] : [{ icon: 'shield', text: String(ac), accessibilityLabel: `AC ${ac}` }],
  getInitiativeModifier: (stats) => stats.initMod,
  rollInitiative: (stats, rollDie) => rollDie(20) + stats.initMod,
  combat: DND5E_COMBAT_RULES,
  rateEncounter,
};
