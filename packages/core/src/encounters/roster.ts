import type { Art } from '../art/index.ts';
import {
  createCharacterTemplate,
  createMonsterTemplate,
  isCharacterAlive,
  type CombatantTemplate,
} from '../combat/index.ts';
import { getGameSystem, type EncounterRating, type Statblock } from '../gameSystems/index.ts';
import type { PlayerCharacter } from '../party/index.ts';
import { DEFAULT_ENCOUNTER_NAME, type EncounterInput } from './encounter.ts';

interface RosterMonster {
  id: string;
  statblock: Statblock;
  art: Art;
}

/** Who takes part in an encounter. */
export interface Roster {
  groups: (RosterMonster & { count: number })[];
  characters: PlayerCharacter[];
}

/** Omits the absent and dead characters, and the entries whose monster is not in `monsters`. */
export function createRoster(
  { entries, absentCharacterIds = [] }: Pick<EncounterInput, 'entries' | 'absentCharacterIds'>,
  monsters: readonly RosterMonster[],
  party: readonly PlayerCharacter[],
): Roster {
  const groups = entries.flatMap(({ monsterId, count }) => {
    const monster = monsters.find(({ id }) => id === monsterId);
    return monster ? { ...monster, count } : [];
  });
  const presentCharacters = party.filter(({ id }) => !absentCharacterIds.includes(id));
  return { groups, characters: presentCharacters.filter(isCharacterAlive) };
}

/** Returns null if `characters` is empty. */
export function rateEncounter({ groups, characters }: Roster): EncounterRating | null {
  const sheets = characters.map(({ sheet }) => sheet);
  return sheets[0] ? getGameSystem(sheets[0].system).rateEncounter(groups, sheets) : null;
}

export function listRosterTemplates({ groups, characters }: Roster): CombatantTemplate[] {
  const monsterTemplates = groups.flatMap((group) =>
    Array<CombatantTemplate>(group.count).fill(createMonsterTemplate(group)),
  );
  return [...characters.map(createCharacterTemplate), ...monsterTemplates];
}

/** Returns "6 × Goblin, 1 × Ogre", with no-break spaces around each "×". */
export function formatGroups({ groups }: Roster): string {
  return groups.map(({ statblock, count }) => `${count}\u00a0×\u00a0${statblock.name}`).join(', ');
}

/** Returns the group of the monster with the most HP. */
export function findStrongestGroup({ groups }: Roster): Roster['groups'][number] | undefined {
  return [...groups].sort((left, right) => right.statblock.hp - left.statblock.hp)[0];
}

/** Returns `name`, or "Goblin encounter" after the strongest monster if the GM has not named it. */
export function formatEncounterName(name: string, roster: Roster): string {
  const group = name === DEFAULT_ENCOUNTER_NAME ? findStrongestGroup(roster) : undefined;
  return group ? `${group.statblock.name} encounter` : name;
}
