import { z } from 'zod';
import { createIntegerSchema, nameSchema } from '../validation/index.ts';

/** What is stored for an encounter that the GM has not named. */
export const DEFAULT_ENCOUNTER_NAME = 'Untitled encounter';
export const MAX_ENTRY_MONSTER_COUNT = 99;
const MAX_ENTRY_COUNT = 50;

const entrySchema = z.object({
  monsterId: z.string().min(1),
  count: createIntegerSchema(1, MAX_ENTRY_MONSTER_COUNT),
});
export type EncounterEntry = z.infer<typeof entrySchema>;

export const encounterDraftSchema = z.object({
  name: nameSchema,
  entries: z
    .array(entrySchema)
    .max(MAX_ENTRY_COUNT, `An encounter holds up to ${MAX_ENTRY_COUNT} kinds of monster.`),
  /** The characters that neither count towards the difficulty nor join the fight. */
  absentCharacterIds: z.array(z.string()).default([]),
  isGroupInitiative: z.boolean().default(true),
  isHpRolled: z.boolean().default(false),
});
export type EncounterDraft = z.output<typeof encounterDraftSchema>;
export type EncounterInput = z.input<typeof encounterDraftSchema>;

/** Its difficulty is not stored, because it changes with the party. `rateEncounter` derives it. */
export interface Encounter extends EncounterDraft {
  id: string;
  campaignId: string;
  createdAt: number;
}

/** Adds `difference` to a monster's count. An entry is removed when its count reaches 0. */
export function changeMonsterCount(
  entries: readonly EncounterEntry[],
  monsterId: string,
  difference: number,
): EncounterEntry[] {
  const isListed = entries.some((entry) => entry.monsterId === monsterId);
  return (isListed ? entries : [...entries, { monsterId, count: 0 }])
    .map((entry) => {
      if (entry.monsterId !== monsterId) return entry;
      return { monsterId, count: Math.min(MAX_ENTRY_MONSTER_COUNT, entry.count + difference) };
    })
    .filter(({ count }) => count > 0);
}
