import { eq, inArray } from 'drizzle-orm';
import { getCampaign } from '../campaign/index.ts';
import { characterLinkTable } from '../characterLinks/tables.ts';
import { defineCommand } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import { lootItemTable } from '../loot/index.ts';
import { createId } from '../random/index.ts';
import {
  characterDraftSchema,
  selectConditionsAtHp,
  type CharacterDraft,
  type PlayerCharacter,
} from './character.ts';
import { getCharacter } from './queries.ts';
import { characterTable } from './tables.ts';

async function validateDraft(
  reader: Reader,
  campaignId: string,
  draft: CharacterDraft,
): Promise<CharacterDraft> {
  const { system } = await getCampaign(reader, campaignId);
  if (draft.sheet.system !== system) {
    throw new TypeError(
      `sheet.system ${draft.sheet.system} differs from campaign.system ${system}`,
    );
  }
  return characterDraftSchema.parse(draft);
}

type CharacterStatus = Pick<PlayerCharacter, 'hp' | 'conditions'>;

function resolveStatus(draft: CharacterDraft, previousStatus: CharacterStatus): CharacterStatus {
  const {
    sheet,
    hp: enteredHp = previousStatus.hp,
    conditions = previousStatus.conditions,
  } = draft;
  const hp = Math.min(enteredHp ?? sheet.maxHp, sheet.maxHp);
  return { hp, conditions: selectConditionsAtHp(conditions, hp) };
}

export const addCharacter = defineCommand({
  topics: ['party'],
  async execute(
    { transaction, now, random },
    { campaignId, draft }: { campaignId: string; draft: CharacterDraft },
  ): Promise<PlayerCharacter> {
    const character = {
      ...(await validateDraft(transaction, campaignId, draft)),
      id: createId(random),
      campaignId,
      ...resolveStatus(draft, { hp: draft.sheet.maxHp, conditions: [] }),
      createdAt: now,
    };
    await transaction.insert(characterTable).values(character);
    return character;
  },
});

export const updateCharacter = defineCommand({
  topics: ['party'],
  async execute(
    { transaction },
    { characterId, draft }: { characterId: string; draft: CharacterDraft },
  ): Promise<void> {
    const character = await getCharacter(transaction, characterId);
    await transaction
      .update(characterTable)
      .set({
        ...(await validateDraft(transaction, character.campaignId, draft)),
        ...resolveStatus(draft, character),
      })
      .where(eq(characterTable.id, characterId));
  },
});

export interface CharacterDeletion {
  character: PlayerCharacter;
  claimedItemIds: string[];
  deviceLinks: (typeof characterLinkTable.$inferSelect)[];
}

/**
 * Foreign keys unclaim the character's loot and unlink its players. Returns the input with which
 * `restoreCharacter` reverts the deletion.
 */
export const deleteCharacter = defineCommand({
  topics: ['party', 'loot', 'characterLinks'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, characterId: string): Promise<CharacterDeletion> {
    const character = await getCharacter(transaction, characterId);
    const claimedItems = await transaction
      .select({ id: lootItemTable.id })
      .from(lootItemTable)
      .where(eq(lootItemTable.claimedBy, characterId));
    const deviceLinks = await transaction
      .select()
      .from(characterLinkTable)
      .where(eq(characterLinkTable.characterId, characterId));
    await transaction.delete(characterTable).where(eq(characterTable.id, characterId));
    return { character, claimedItemIds: claimedItems.map(({ id }) => id), deviceLinks };
  },
});

export const restoreCharacter = defineCommand({
  topics: ['party', 'loot', 'characterLinks'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, deletion: CharacterDeletion): Promise<void> {
    const { character, claimedItemIds, deviceLinks } = deletion;
    await transaction.insert(characterTable).values(character);
    for (const link of deviceLinks) await transaction.insert(characterLinkTable).values(link);
    await transaction
      .update(lootItemTable)
      .set({ claimedBy: character.id })
      .where(inArray(lootItemTable.id, claimedItemIds));
  },
});
