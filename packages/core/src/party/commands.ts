import { eq } from 'drizzle-orm';
import { getCampaign } from '../campaign/index.ts';
import { defineCommand } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import { createId } from '../random/index.ts';
import { characterDraftSchema, type CharacterDraft, type PlayerCharacter } from './character.ts';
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
      hp: draft.sheet.maxHp,
      conditions: [],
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
    const isAtMaxHp = character.hp === character.sheet.maxHp;
    await transaction
      .update(characterTable)
      .set({
        ...(await validateDraft(transaction, character.campaignId, draft)),
        hp: isAtMaxHp ? draft.sheet.maxHp : Math.min(character.hp, draft.sheet.maxHp),
      })
      .where(eq(characterTable.id, characterId));
  },
});

/** Returns the input with which `restoreCharacter` reverts the deletion. */
export const deleteCharacter = defineCommand({
  topics: ['party'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, characterId: string): Promise<PlayerCharacter> {
    const character = await getCharacter(transaction, characterId);
    await transaction.delete(characterTable).where(eq(characterTable.id, characterId));
    return character;
  },
});

export const restoreCharacter = defineCommand({
  topics: ['party'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, character: PlayerCharacter): Promise<void> {
    await transaction.insert(characterTable).values(character);
  },
});
