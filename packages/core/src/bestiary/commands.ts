import { eq } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import { imagePathSchema } from '../images/index.ts';
import { createId } from '../random/index.ts';
import { customMonsterSchema, type BestiaryMonster, type CustomMonsterValues } from './monster.ts';
import { customMonsterTable, monsterPictureTable } from './tables.ts';

function createRow(
  id: string,
  values: CustomMonsterValues,
): typeof customMonsterTable.$inferSelect {
  const { statblock, art } = customMonsterSchema.parse(values);
  const { system, name, type, challenge } = statblock;
  return { id, system, name, type, challenge, art, statblock };
}

export const addCustomMonster = defineCommand({
  topics: ['monsters'],
  async execute({ transaction, random }, values: CustomMonsterValues): Promise<BestiaryMonster> {
    const row = createRow(createId(random), values);
    await transaction.insert(customMonsterTable).values(row);
    return { ...row, isCustom: true };
  },
});

export const updateCustomMonster = defineCommand({
  topics: ['monsters'],
  async execute({ transaction }, monster: CustomMonsterValues & { id: string }): Promise<void> {
    await transaction
      .update(customMonsterTable)
      .set(createRow(monster.id, monster))
      .where(eq(customMonsterTable.id, monster.id));
  },
});

export const deleteCustomMonster = defineCommand({
  topics: ['monsters'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, monsterId: string): Promise<void> {
    await transaction.delete(customMonsterTable).where(eq(customMonsterTable.id, monsterId));
  },
});

/** Undoes `deleteCustomMonster`. The id is kept, so encounters find the monster again. */
export const restoreCustomMonster = defineCommand({
  topics: ['monsters'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, monster: BestiaryMonster): Promise<void> {
    await transaction.insert(customMonsterTable).values(createRow(monster.id, monster));
  },
});

/** Replaces the art of a bundled monster. A null `imagePath` restores the bundled art. */
export const setMonsterPicture = defineCommand({
  topics: ['monsters'],
  async execute(
    { transaction },
    { monsterId, imagePath }: { monsterId: string; imagePath: string | null },
  ): Promise<void> {
    await transaction
      .delete(monsterPictureTable)
      .where(eq(monsterPictureTable.monsterId, monsterId));
    if (imagePath === null) return;
    await transaction
      .insert(monsterPictureTable)
      .values({ monsterId, imagePath: imagePathSchema.parse(imagePath) });
  },
});
