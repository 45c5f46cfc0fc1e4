import type { Reader } from '../database/index.ts';
import {
  ARMOR_TIERS,
  EMPTY_PIRATE_BORG_CHARACTER,
  formatArmorTier,
  type CharacterSheet,
  type GameSystemId,
} from '../gameSystems/index.ts';
import type { RollDie } from '../random/index.ts';
import {
  getPartNumber,
  getPartText,
  runGenerator,
  type Generator,
  type GeneratorResult,
} from './generator.ts';
import { findPackEntry } from './packQueries.ts';

/** The generators whose results become campaign records. Only some systems have "character". */
export const RECORD_GENERATOR_KEYS = ['npc', 'treasure', 'character'] as const;
export type RecordGeneratorKey = (typeof RECORD_GENERATOR_KEYS)[number];

export function getGeneratorId(systemId: GameSystemId, key: RecordGeneratorKey): string {
  return `${systemId}:generator-${key}`;
}

export async function findPackGenerator(
  pack: Reader,
  systemId: GameSystemId,
  key: RecordGeneratorKey,
): Promise<Generator | null> {
  const entry = await findPackEntry(pack, getGeneratorId(systemId, key));
  return entry?.kind === 'generator' ? entry.content : null;
}

export interface GeneratedNpc {
  name: string;
  role: string;
  notes: string;
}

export function convertToNpc(result: GeneratorResult): GeneratedNpc {
  const notes = result.parts
    .filter(({ label }) => label !== 'Name' && label !== 'Role')
    .map(({ label }) => `${label}: ${getPartText(result, label)}`)
    .join('\n');
  return { name: getPartText(result, 'Name'), role: getPartText(result, 'Role'), notes };
}

export function generateNpc(generator: Generator, rollDie: RollDie): GeneratedNpc {
  return convertToNpc(runGenerator(generator, rollDie));
}

export interface GeneratedLootItem {
  name: string;
  quantity: number;
  /** The price of one unit, such as "50 gp". */
  value: string | null;
}

export function convertToLoot({ parts }: GeneratorResult): GeneratedLootItem[] {
  return parts.map(({ text, quantity, value }) => ({ name: text, quantity, value }));
}

/** `tierIndex` is an index of `generator.variants.names`. */
export function generateTreasure(
  generator: Generator,
  tierIndex: number,
  rollDie: RollDie,
): GeneratedLootItem[] {
  return convertToLoot(runGenerator(generator, rollDie, tierIndex));
}

export function convertToPirate(generator: Generator, result: GeneratorResult): CharacterSheet {
  const getText = (label: string): string => getPartText(result, label);
  const getNumber = (label: string): number => getPartNumber(result, label);
  return {
    ...EMPTY_PIRATE_BORG_CHARACTER,
    name: getText('Name'),
    class: generator.variants?.names[result.variantIndex] ?? '',
    maxHp: getNumber('HP'),
    armorTier: ARMOR_TIERS.find((tier) => getText('Armor').includes(formatArmorTier(tier))) ?? 0,
    luck: getNumber('Luck'),
    luckDie: getText('Luck').includes('d4') ? 4 : 2,
    gear: `${getText('Weapon')}. ${getText('Gear')}. ${getText('Silver')} silver.\n${getText('Background')}.`,
    abilities: {
      strength: getNumber('Strength'),
      agility: getNumber('Agility'),
      presence: getNumber('Presence'),
      toughness: getNumber('Toughness'),
      spirit: getNumber('Spirit'),
    },
  };
}

export function generatePirate(generator: Generator, rollDie: RollDie): CharacterSheet {
  return convertToPirate(generator, runGenerator(generator, rollDie));
}
