import { eq } from 'drizzle-orm';
import type { AppCore } from '../appCore/index.ts';
import { findPackMonster, listPackMonsters, type MonsterSummary } from '../content/index.ts';
import type { Reader } from '../database/index.ts';
import { GAME_SYSTEM_IDS, type GameSystemId } from '../gameSystems/index.ts';
import { foldText } from '../search/index.ts';
import type { BestiaryEntry, BestiaryMonster } from './monster.ts';
import { customMonsterTable, monsterPictureTable } from './tables.ts';

export type MonsterSources = Pick<AppCore, 'reader' | 'contentPacks'>;

async function loadPicturePaths(reader: Reader): Promise<Map<string, string>> {
  const pictures = await reader.select().from(monsterPictureTable);
  return new Map(pictures.map(({ monsterId, imagePath }) => [monsterId, imagePath]));
}

function createPackEntry<PackMonster extends MonsterSummary>(
  monster: PackMonster,
  system: GameSystemId,
  picturePaths: ReadonlyMap<string, string>,
): PackMonster & BestiaryEntry {
  const art = { ...monster.art, imagePath: picturePaths.get(monster.id) ?? null };
  return { ...monster, art, system, isCustom: false };
}

/** Lists the bundled and custom monsters of `system` by name. */
export async function listMonsters(
  { reader, contentPacks }: MonsterSources,
  system: GameSystemId,
): Promise<BestiaryEntry[]> {
  const { id, name, type, challenge, art } = customMonsterTable;
  const [packMonsters, picturePaths, customMonsters] = await Promise.all([
    listPackMonsters(contentPacks[system]),
    loadPicturePaths(reader),
    reader
      .select({ id, name, type, challenge, art })
      .from(customMonsterTable)
      .where(eq(customMonsterTable.system, system)),
  ]);
  const entries = [
    ...packMonsters.map((monster) => createPackEntry(monster, system, picturePaths)),
    ...customMonsters.map((monster) => ({ ...monster, system, isCustom: true })),
  ];
  // localeCompare calls into the platform for each comparison on Hermes.
  return entries
    .map((entry) => ({ entry, sortKey: foldText(entry.name) }))
    .sort(
      (left, right) => Number(left.sortKey > right.sortKey) - Number(left.sortKey < right.sortKey),
    )
    .map(({ entry }) => entry);
}

/** Finds a bundled or custom monster of either system. */
export async function findMonster(
  { reader, contentPacks }: MonsterSources,
  monsterId: string,
): Promise<BestiaryMonster | null> {
  for (const system of GAME_SYSTEM_IDS) {
    const monster = await findPackMonster(contentPacks[system], monsterId);
    if (monster) return createPackEntry(monster, system, await loadPicturePaths(reader));
  }
  const [customMonster] = await reader
    .select()
    .from(customMonsterTable)
    .where(eq(customMonsterTable.id, monsterId));
  return customMonster ? { ...customMonster, isCustom: true } : null;
}
