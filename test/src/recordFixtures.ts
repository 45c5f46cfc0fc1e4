import type { AppCore } from '@tableside/core/appCore';
import type { Campaign } from '@tableside/core/campaign';
import { createImagePath } from '@tableside/core/images';
import { addLoot, type LootDraft, type LootItem } from '@tableside/core/loot';
import { addNpc, type Npc, type NpcDraft } from '@tableside/core/npcs';
import type { TestCore } from './testCore.ts';

export function addTestNpc(
  core: AppCore,
  campaign: Campaign,
  fields: Partial<NpcDraft> = {},
): Promise<Npc> {
  const draft = { name: 'Garrick', role: '', notes: '', art: campaign.cover, ...fields };
  return core.runCommand(addNpc, { campaignId: campaign.id, draft });
}

export function addTestLoot(
  core: AppCore,
  campaign: Campaign,
  ...items: Partial<LootDraft>[]
): Promise<LootItem[]> {
  const drafts = items.map((fields): LootDraft => ({
    name: 'Ruby',
    qty: 1,
    value: '',
    notes: '',
    claimedBy: null,
    source: 'manual',
    ...fields,
  }));
  return core.runCommand(addLoot, { campaignId: campaign.id, drafts });
}

/** Stores random bytes as an image and returns its path. */
export async function writeTestImage({ services }: TestCore): Promise<string> {
  const imagePath = createImagePath(services.random, 'jpeg');
  await services.fileStore.writeFile(imagePath, services.random.getBytes(64));
  return imagePath;
}
