import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';
import { getCombatRevision, setInitiative } from '../combat/index.ts';
import { defineCommand } from '../commands/index.ts';
import { UserFacingError } from '../errors/index.ts';
import { characterTable } from '../party/index.ts';
import { createId } from '../random/index.ts';
import { findCharacterCombatant, findPendingRequest } from './linkedCharacter.ts';
import { listCharacterLinks, type CharacterLink } from './queries.ts';
import { characterLinkTable } from './tables.ts';

function matchLink({ deviceId, characterId }: CharacterLink): SQL | undefined {
  return and(
    eq(characterLinkTable.deviceId, deviceId),
    eq(characterLinkTable.characterId, characterId),
  );
}

export interface CharacterLinkInput {
  campaignId: string;
  deviceId: string;
  /** Null removes the device's link in this campaign. */
  characterId: string | null;
}

export const linkCharacter = defineCommand({
  topics: ['characterLinks'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, input: CharacterLinkInput): Promise<void> {
    const { campaignId, deviceId, characterId } = input;
    const partyIds = transaction
      .select({ id: characterTable.id })
      .from(characterTable)
      .where(eq(characterTable.campaignId, campaignId));
    await transaction.delete(characterLinkTable).where(
      and(
        eq(characterLinkTable.deviceId, deviceId),
        inArray(characterLinkTable.characterId, partyIds),
        // An unchanged link keeps its pending initiativeRequest.
        characterId === null ? undefined : ne(characterLinkTable.characterId, characterId),
      ),
    );
    if (characterId !== null) {
      await transaction
        .insert(characterLinkTable)
        .values({ deviceId, characterId })
        .onConflictDoNothing();
    }
  },
});

/** Asks each linked player whose character is in the fight, and returns how many were asked. */
export const requestInitiative = defineCommand({
  topics: ['characterLinks'],
  isAllowedWhenLocked: true,
  async execute({ transaction, random }, campaignId: string): Promise<number> {
    const { combat } = await getCombatRevision(transaction, campaignId);
    let requestCount = 0;
    for (const link of await listCharacterLinks(transaction, campaignId)) {
      const combatant = findCharacterCombatant(combat, link.characterId);
      if (!combatant) continue;
      const initiativeRequest = { id: createId(random), combatantId: combatant.id };
      await transaction
        .update(characterLinkTable)
        .set({ initiativeRequest })
        .where(matchLink(link));
      requestCount += 1;
    }
    if (requestCount === 0) {
      throw new UserFacingError('Add a linked player’s character to the fight first.');
    }
    return requestCount;
  },
});

export const cancelInitiativeRequests = defineCommand({
  topics: ['characterLinks'],
  isAllowedWhenLocked: true,
  async execute({ transaction }): Promise<void> {
    await transaction.update(characterLinkTable).set({ initiativeRequest: null });
  },
});

export interface InitiativeAnswer {
  campaignId: string;
  deviceId: string;
  requestId: string;
  initiative: number;
}

/** Does nothing unless `requestId` is the pending request of `deviceId`. */
export const storeInitiativeAnswer = defineCommand({
  topics: ['characterLinks', 'combat'],
  isAllowedWhenLocked: true,
  async execute(context, answer: InitiativeAnswer): Promise<void> {
    const { transaction } = context;
    const { campaignId, initiative } = answer;
    const links = await listCharacterLinks(transaction, campaignId);
    const link = links.find(({ deviceId }) => deviceId === answer.deviceId);
    if (!link) return;

    const { combat } = await getCombatRevision(transaction, campaignId);
    const request = findPendingRequest(link, combat);
    if (request?.id !== answer.requestId) return;

    const { combatantId } = request;
    await setInitiative.execute(context, { campaignId, combatantId, initiative });
    await transaction
      .update(characterLinkTable)
      .set({ initiativeRequest: null })
      .where(matchLink(link));
  },
});
