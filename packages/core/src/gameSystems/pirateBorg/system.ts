import type { GameSystemDefinition, StatSummary } from '../gameSystem.ts';
import { formatArmorTier } from './armor.ts';
import { PIRATE_BORG_CHARACTER_ART, PIRATE_BORG_COVER_ART, PIRATE_BORG_EMBLEM } from './art.ts';
import {
  EMPTY_PIRATE_BORG_CHARACTER,
  PIRATE_BORG_CHARACTER_FORM,
  pirateBorgCharacterSchema,
  type PirateBorgCharacter,
} from './character.ts';
import { PIRATE_BORG_PARTY_RULES } from './party.ts';
import type { PirateBorgStatblock } from './statblock.ts';

export interface PirateBorgStats {
  system: 'pirateborg';
  armorTier: number;
  agility: number;
  morale: number | null;
  luck: number | null;
}

const DEFAULT_STATS: PirateBorgStats = {
  system: 'pirateborg',
  armorTier: 0,
  agility: 0,
  morale: null,
  luck: null,
};

function summarizeStats({ armorTier, morale, luck }: PirateBorgStats): StatSummary[] {
  const texts = [armorTier === 0 ? 'No armor' : `Armor ${formatArmorTier(armorTier)}`];
  if (morale !== null) texts.push(`Morale ${morale}`);
  if (luck !== null) texts.push(`Luck ${luck}`);
  return texts.map((text) => ({ icon: null, text, accessibilityLabel: text }));
}

export const pirateBorg: GameSystemDefinition<
  PirateBorgCharacter,
  PirateBorgStatblock,
  PirateBorgStats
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
  createCharacterStats: ({ armorTier, abilities, luck }) => ({
    ...DEFAULT_STATS,
    armorTier,
    agility: abilities.agility,
    luck,
  }),
  createMonsterStats: ({ armorTier, morale }) => ({ ...DEFAULT_STATS, armorTier, morale }),
  summarizeStats,
  getInitiativeModifier: (stats) => stats.agility,
  rollInitiative: (stats, rollDie) => rollDie(6) + stats.agility,
};
