import { z } from 'zod';
import { artSchema } from '../art/index.ts';
import type { Handout } from '../handouts/index.ts';
import { createTextSchema, nameSchema } from '../validation/index.ts';

const MAX_ROLE_LENGTH = 120;
const MAX_NOTES_LENGTH = 20_000;

export const npcDraftSchema = z.object({
  name: nameSchema,
  role: createTextSchema(MAX_ROLE_LENGTH),
  /** Never sent to players. */
  notes: createTextSchema(MAX_NOTES_LENGTH),
  art: artSchema,
});
export type NpcDraft = z.infer<typeof npcDraftSchema>;

export interface Npc extends NpcDraft {
  id: string;
  campaignId: string;
}

export function createNpcHandout({ name, art }: NpcDraft): Handout {
  return { kind: 'art', name, art };
}
