import { z } from 'zod';
import { artSchema } from '../art/index.ts';
import { characterSheetSchema } from '../gameSystems/index.ts';

export const characterDraftSchema = z.object({
  sheet: characterSheetSchema,
  art: artSchema,
  source: z.enum(['manual', 'scan', 'import']),
});
export type CharacterDraft = z.infer<typeof characterDraftSchema>;

export interface PlayerCharacter extends CharacterDraft {
  id: string;
  campaignId: string;
  hp: number;
  /** Condition names, such as "Poisoned". */
  conditions: string[];
  createdAt: number;
}
