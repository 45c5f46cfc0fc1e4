import { z } from 'zod';
import { createIntegerSchema, maxHpSchema, nameSchema } from '../../validation/index.ts';

export const dnd5eStatblockSchema = z.object({
  system: z.literal('dnd5e'),
  name: nameSchema,
  type: z.string(),
  challenge: z.string(),
  hp: maxHpSchema,
  ac: createIntegerSchema(1, 40),
  initMod: createIntegerSchema(-10, 30),
});
export type Dnd5eStatblock = z.infer<typeof dnd5eStatblockSchema>;
