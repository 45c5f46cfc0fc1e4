import type { StatSummary } from '../../gameSystem.ts';
import { formatArmorTier } from '../armor.ts';
import type { PirateBorgCharacter } from '../character.ts';
import type { PirateBorgStatblock } from '../statblock.ts';
import type { PirateBorgStats } from './types.ts';

export const DEFAULT_STATS: PirateBorgStats = {
  system: 'pirateborg',
  armorTier: 0,
  agility: 0,
  morale: null,
  luck: null,
  isShip: false,
  isLeader: false,
  moraleTrigger: null,
  broken: null,
};

export function createCharacterStats(sheet: PirateBorgCharacter): PirateBorgStats {
  const { armorTier, abilities, luck } = sheet;
  return { ...DEFAULT_STATS, armorTier, agility: abilities.agility, luck };
}

export function createMonsterStats(statblock: PirateBorgStatblock): PirateBorgStats {
  const { armorTier, morale, ship } = statblock;
  return {
    ...DEFAULT_STATS,
    armorTier,
    morale,
    agility: ship?.agility ?? 0,
    isShip: ship !== null,
  };
}

export function getArmorName({ isShip }: PirateBorgStats): string {
  return isShip ? 'Hull' : 'Armor';
}

export function describeArmor(stats: PirateBorgStats): string {
  if (stats.armorTier === 0) return 'No armor';
  return `${getArmorName(stats)} ${formatArmorTier(stats.armorTier)}`;
}

function createSummary(text: string): StatSummary {
  return { icon: null, text, accessibilityLabel: text };
}

export function summarizeStats(stats: PirateBorgStats): StatSummary[] {
  const summaries = [createSummary(describeArmor(stats))];
  if (stats.morale !== null) summaries.push(createSummary(`Morale ${stats.morale}`));
  if (stats.luck !== null) summaries.push({ ...createSummary(`Luck ${stats.luck}`), isPool: true });
  return summaries;
}
