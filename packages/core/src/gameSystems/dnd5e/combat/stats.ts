import { DND5E_ABILITIES } from '../abilities.ts';
import type { Dnd5eCharacter } from '../character.ts';
import { getSaveModifier, type Dnd5eStatblock } from '../statblock.ts';
import { parseDefenses } from './defenses.ts';
import { createResources } from './resources.ts';
import type { Dnd5eStats } from './types.ts';

export const DEFAULT_STATS: Dnd5eStats = {
  system: 'dnd5e',
  ac: null,
  initMod: 0,
  xp: 0,
  saves: { str: 0, dex: 0, con: 0, int: 0, wis: 0, cha: 0 },
  defenses: [],
  conditionImmunities: [],
  resources: [],
  deathSuccesses: 0,
  deathFailures: 0,
  isDeathSaveDue: false,
  concentrationDcs: [],
};

export function createCharacterStats({ ac, initMod, saves }: Dnd5eCharacter): Dnd5eStats {
  return { ...DEFAULT_STATS, ac, initMod, saves };
}

export function createMonsterStats(statblock: Dnd5eStatblock): Dnd5eStats {
  const { ac, initMod, xp } = statblock;
  const saves = { ...DEFAULT_STATS.saves };
  for (const ability of DND5E_ABILITIES) saves[ability] = getSaveModifier(statblock, ability);
  const defenses = parseDefenses(statblock);
  const conditionImmunities = statblock.conditionImmunities.toLowerCase().match(/[a-z]+/g) ?? [];
  const resources = createResources(statblock);
  return { ...DEFAULT_STATS, ac, initMod, xp, saves, defenses, conditionImmunities, resources };
}
