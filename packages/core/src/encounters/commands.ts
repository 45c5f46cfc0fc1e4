import { eq } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import { UserFacingError } from '../errors/index.ts';
import { createId } from '../random/index.ts';
import { MAX_NAME_LENGTH } from '../validation/index.ts';
import { encounterDraftSchema, type Encounter, type EncounterInput } from './encounter.ts';
import { encounterTable } from './tables.ts';

const COPY_SUFFIX = ' (copy)';

interface SaveEncounterInput {
  campaignId: string;
  /** The id to create or replace. By default, a new one. */
  encounterId?: string;
  draft: EncounterInput;
}

export const saveEncounter = defineCommand({
  topics: ['encounters'],
  async execute({ transaction, now, random }, input: SaveEncounterInput): Promise<Encounter> {
    const { campaignId, encounterId = createId(random) } = input;
    const { data: draft, error } = encounterDraftSchema.safeParse(input.draft);
    if (error) throw new UserFacingError(error.issues[0]?.message);

    const encounter = { ...draft, id: encounterId, campaignId, createdAt: now };
    await transaction
      .insert(encounterTable)
      .values(encounter)
      .onConflictDoUpdate({ target: encounterTable.id, set: draft });
    return encounter;
  },
});

export const duplicateEncounter = defineCommand({
  topics: ['encounters'],
  execute(context, encounter: Encounter): Promise<Encounter> {
    const name = encounter.name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
    const { campaignId } = encounter;
    return saveEncounter.execute(context, { campaignId, draft: { ...encounter, name } });
  },
});

export const deleteEncounter = defineCommand({
  topics: ['encounters'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, encounterId: string): Promise<void> {
    await transaction.delete(encounterTable).where(eq(encounterTable.id, encounterId));
  },
});

/** Reverts `deleteEncounter`. */
export const restoreEncounter = defineCommand({
  topics: ['encounters'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, encounter: Encounter): Promise<void> {
    await transaction.insert(encounterTable).values(encounter);
  },
});
