import { z } from 'zod';
import { createIntegerSchema, createTextSchema, MAX_NAME_LENGTH } from '../validation/index.ts';

const MAX_LOOT_NAME_LENGTH = 200;
const MAX_QUANTITY = 9_999_999;
export const MAX_LOOT_NOTES_LENGTH = 5_000;

export const lootDraftSchema = z.object({
  name: createTextSchema(MAX_LOOT_NAME_LENGTH).min(1, 'Enter a name'),
  qty: createIntegerSchema(1, MAX_QUANTITY),
  /** The value of one unit as free text, such as "50 gp" or "priceless". It may be empty. */
  value: createTextSchema(MAX_NAME_LENGTH),
  notes: createTextSchema(MAX_LOOT_NOTES_LENGTH),
  /** A character's id. */
  claimedBy: z.string().nullable(),
  source: z.enum(['manual', 'table', 'ai']),
});
export type LootDraft = z.infer<typeof lootDraftSchema>;
export type LootSource = LootDraft['source'];

export interface LootItem extends LootDraft {
  id: string;
  campaignId: string;
  createdAt: number;
}

/** What a table or the AI produced, before the GM has reviewed it. */
export interface LootRoll {
  source: Exclude<LootSource, 'manual'>;
  items: readonly { name: string; qty: number; value?: string | null; notes?: string | null }[];
}

export function createLootDrafts({ source, items }: LootRoll): LootDraft[] {
  return items.map(({ name, qty, value, notes }) => ({
    name,
    qty,
    value: value ?? '',
    notes: notes ?? '',
    claimedBy: null,
    source,
  }));
}
