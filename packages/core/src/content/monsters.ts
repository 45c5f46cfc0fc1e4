import { eq } from 'drizzle-orm';
import type { Art } from '../art/index.ts';
import type { Reader } from '../database/index.ts';
import type { Statblock } from '../gameSystems/index.ts';
import { packMonsterTable } from './packTables.ts';

/** The fields that a list row needs. */
export interface MonsterSummary {
  id: string;
  name: string;
  type: string;
  challenge: string;
  art: Art;
}

export interface Monster extends MonsterSummary {
  statblock: Statblock;
}

export function listPackMonsters(pack: Reader): Promise<MonsterSummary[]> {
  const { id, name, type, challenge, art } = packMonsterTable;
  return pack.select({ id, name, type, challenge, art }).from(packMonsterTable).orderBy(name);
}

export async function findPackMonster(pack: Reader, monsterId: string): Promise<Monster | null> {
  const [monster] = await pack
    .select()
    .from(packMonsterTable)
    .where(eq(packMonsterTable.id, monsterId));
  return monster ?? null;
}
