import {
  findMonster,
  listMonsters,
  type BestiaryEntry,
  type BestiaryMonster,
} from '@tableside/core/bestiary';
import type { GameSystemId } from '@tableside/core/gameSystems';
import { useTopicQuery } from '../../hooks/index.ts';

/** Returns undefined while it loads, and null if `monsterId` does not exist. */
export function useMonster(monsterId: string): BestiaryMonster | null | undefined {
  return useTopicQuery(['monsters', 'detail', monsterId], (core) => findMonster(core, monsterId));
}

/** Returns the bundled and custom monsters of `systemId`, or undefined while they load. */
export function useMonsters(systemId: GameSystemId): BestiaryEntry[] | undefined {
  return useTopicQuery(['monsters', 'list', systemId], (core) => listMonsters(core, systemId));
}
