import type { Monster } from '../content/index.ts';
import { getGameSystem } from '../gameSystems/index.ts';
import type { PlayerCharacter } from '../party/index.ts';
import type { Combatant } from './combat.ts';

export type CombatantTemplate = Pick<
  Combatant,
  'refType' | 'refId' | 'name' | 'art' | 'stats' | 'hp' | 'maxHp'
>;

export function createCharacterTemplate({
  id,
  sheet,
  art,
  hp,
}: PlayerCharacter): CombatantTemplate {
  const stats = getGameSystem(sheet.system).createCharacterStats(sheet);
  return { refType: 'pc', refId: id, name: sheet.name, art, stats, hp, maxHp: sheet.maxHp };
}

export function createMonsterTemplate({ id, statblock, art }: Monster): CombatantTemplate {
  const { name, hp } = statblock;
  const stats = getGameSystem(statblock.system).createMonsterStats(statblock);
  return { refType: 'monster', refId: id, name, art, stats, hp, maxHp: hp };
}
