import { z } from 'zod';
import { artSchema } from '../art/index.ts';
import { characterSheetSchema, isZeroHpCondition } from '../gameSystems/index.ts';
import { createIntegerSchema } from '../validation/index.ts';

export const hpSchema = createIntegerSchema(0, 9999);

export const characterDraftSchema = z.object({
  sheet: characterSheetSchema,
  art: artSchema,
  source: z.enum(['manual', 'scan', 'import']),
  /** Null means `sheet.maxHp`. If it is omitted, the character keeps its HP. */
  hp: hpSchema.nullable().optional(),
  conditions: z.array(z.string()).optional(),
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

/** Returns the `conditions` that still apply at `hp`. */
export function selectConditionsAtHp(conditions: readonly string[], hp: number): string[] {
  return conditions.filter((name) => hp === 0 || !isZeroHpCondition(name));
}

export function isCharacterDead({ conditions }: PlayerCharacter): boolean {
  return conditions.includes('Dead');
}
