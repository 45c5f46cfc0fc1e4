import type { Art } from '../../art/index.ts';
import { getGameSystem, type GameSystemId, type Statblock } from '../../gameSystems/index.ts';
import type { PlayerCharacter } from '../../party/index.ts';
import type { Combatant } from '../combat.ts';
import { createCharacterFields } from './characterState.ts';

const LAIR_INITIATIVE = 20;

/** The default art of an alias. It is a constant, so it discloses nothing about the combatant. */
export const ANONYMOUS_ART: Art = {
  figure: 'hooded-figure',
  palette: 'slate',
  backdrop: 'city',
  seed: 1,
  imagePath: null,
};

/** A combatant before it joins a fight. `initiative` is rolled unless it is set. */
export interface CombatantTemplate
  extends
    Pick<Combatant, 'refType' | 'refId' | 'name' | 'art' | 'stats' | 'hp' | 'maxHp'>,
    Partial<
      Pick<Combatant, 'initiative' | 'conditions' | 'status' | 'side' | 'tempHp' | 'initialState'>
    > {
  /** The dice expression for rolled HP. */
  hitDice?: string | null;
}

export function createCharacterTemplate(character: PlayerCharacter): CombatantTemplate {
  const { id, sheet, art, hp, conditions } = character;
  const stats = getGameSystem(sheet.system).createCharacterStats(sheet);
  return {
    refType: 'pc',
    refId: id,
    name: sheet.name,
    art,
    side: 'party',
    maxHp: sheet.maxHp,
    ...createCharacterFields({ hp, conditions, stats }),
  };
}

export function isCharacterAlive(character: PlayerCharacter): boolean {
  return character.hp !== 0 || createCharacterTemplate(character).status !== 'dead';
}

export function createMonsterTemplate(monster: {
  id: string;
  statblock: Statblock;
  art: Art;
}): CombatantTemplate {
  const { id, statblock, art } = monster;
  const gameSystem = getGameSystem(statblock.system);
  return {
    refType: 'monster',
    refId: id,
    name: statblock.name,
    art,
    stats: gameSystem.createMonsterStats(statblock),
    hp: statblock.hp,
    maxHp: statblock.hp,
    hitDice: gameSystem.combat.getHitDice(statblock),
  };
}

/** Creates the template of a combatant that has no statblock. */
export function createNamedTemplate(
  system: GameSystemId,
  { name, hp, art }: Pick<Combatant, 'name' | 'hp' | 'art'>,
): CombatantTemplate {
  const stats = getGameSystem(system).defaultStats;
  return { refType: 'monster', refId: null, name, art, stats, hp, maxHp: hp };
}

export function createLairTemplate(system: GameSystemId): CombatantTemplate {
  const art: Art = { ...ANONYMOUS_ART, figure: 'dungeon-gate', palette: 'ember' };
  return {
    ...createNamedTemplate(system, { name: 'Lair action', hp: 0, art }),
    refType: 'lair',
    initiative: LAIR_INITIATIVE,
  };
}
