import { and, eq } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import type { Rectangle } from '../drawing/index.ts';
import { createId } from '../random/index.ts';
import { nameSchema } from '../validation/index.ts';
import { sceneTable } from './tables.ts';

export type Scene = typeof sceneTable.$inferSelect;

export const DEFAULT_VIEWPORT: Rectangle = { x: 0, y: 0, width: 1920, height: 1080 };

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

export const createScene = defineCommand({
  topics: ['scenes'],
  async execute(
    { transaction, now, random },
    { campaignId, name }: Pick<Scene, 'campaignId' | 'name'>,
  ): Promise<Scene> {
    const scene: Scene = {
      id: createId(random),
      campaignId,
      name: nameSchema.parse(name),
      background: 'parchment',
      viewport: DEFAULT_VIEWPORT,
      live: false,
      createdAt: now,
    };
    await transaction.insert(sceneTable).values(scene);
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
