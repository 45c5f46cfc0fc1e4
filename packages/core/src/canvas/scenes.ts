import { and, eq, sql } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import { createId } from '../random/index.ts';
import { MAX_NAME_LENGTH, nameSchema } from '../validation/index.ts';
import { canvasElementTable, sceneTable } from './tables.ts';

export type Scene = typeof sceneTable.$inferSelect;

export function listScenes(reader: Reader, campaignId: string): Promise<Scene[]> {
  return reader
    .select()
    .from(sceneTable)
    .where(eq(sceneTable.campaignId, campaignId))
    .orderBy(sceneTable.createdAt);
}

export async function findLiveScene(reader: Reader, campaignId: string): Promise<Scene | null> {
  const [scene] = await reader
    .select()
    .from(sceneTable)
    .where(and(eq(sceneTable.campaignId, campaignId), eq(sceneTable.live, true)));
  return scene ?? null;
}

/** Returns the scene that the GM's canvas shows. */
export function findSelectedScene(scenes: readonly Scene[]): Scene | undefined {
  return scenes.find(({ isSelected }) => isSelected) ?? scenes[0];
}

/** Returns the first name of the form "Scene N" that is free, counting from the number of scenes. */
function createSceneName(scenes: readonly Scene[]): string {
  const names = new Set(scenes.map(({ name }) => name));
  let sceneNumber = scenes.length + 1;
  while (names.has(`Scene ${sceneNumber}`)) sceneNumber += 1;
  return `Scene ${sceneNumber}`;
}

export function hasDefaultName({ name }: Scene): boolean {
  return /^Scene \d+$/.test(name);
}

export const selectScene = defineCommand({
  topics: ['scenes'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, { id, campaignId }: Scene): Promise<void> {
    await transaction
      .update(sceneTable)
      .set({ isSelected: eq(sceneTable.id, id) })
      .where(eq(sceneTable.campaignId, campaignId));
  },
});

/** Creates an empty scene that is not live, and selects it. `name` defaults to "Scene N". */
export const createScene = defineCommand({
  topics: ['scenes'],
  async execute(
    context,
    { campaignId, name }: { campaignId: string; name?: string },
  ): Promise<Scene> {
    const { transaction, now, random } = context;
    const scene: Scene = {
      id: createId(random),
      campaignId,
      name: nameSchema.parse(name ?? createSceneName(await listScenes(transaction, campaignId))),
      live: false,
      isSelected: true,
      createdAt: now,
    };
    await transaction.insert(sceneTable).values(scene);
    await selectScene.execute(context, scene);
    return scene;
  },
});

/** Makes `sceneId` the campaign's only live scene. With `sceneId` null, no scene is live. */
export const setLiveScene = defineCommand({
  topics: ['scenes'],
  isAllowedWhenLocked: true,
  async execute(
    { transaction },
    { campaignId, sceneId }: { campaignId: string; sceneId: string | null },
  ): Promise<void> {
    await transaction
      .update(sceneTable)
      .set({ live: sceneId === null ? false : eq(sceneTable.id, sceneId) })
      .where(eq(sceneTable.campaignId, campaignId));
  },
});

export const renameScene = defineCommand({
  topics: ['scenes'],
  async execute({ transaction }, { id, name }: Pick<Scene, 'id' | 'name'>): Promise<void> {
    await transaction
      .update(sceneTable)
      .set({ name: nameSchema.parse(name) })
      .where(eq(sceneTable.id, id));
  },
});

const COPY_SUFFIX = ' (copy)';

export const duplicateScene = defineCommand({
  topics: ['scenes'],
  async execute(context, source: Scene): Promise<Scene> {
    const name = source.name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
    const copy = await createScene.execute(context, { campaignId: source.campaignId, name });

    const { sceneId, id, zIndex, element } = canvasElementTable;
    const copiedRows = context.transaction
      .select({ sceneId: sql<string>`${copy.id}`.as('scene_id'), id, zIndex, element })
      .from(canvasElementTable)
      .where(eq(sceneId, source.id));
    await context.transaction.insert(canvasElementTable).select(copiedRows);
    return copy;
  },
});

export const deleteScene = defineCommand({
  topics: ['scenes'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, sceneId: string): Promise<void> {
    await transaction.delete(sceneTable).where(eq(sceneTable.id, sceneId));
  },
});
