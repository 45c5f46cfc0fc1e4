import { z } from 'zod';
import { createIntegerSchema, maxHpSchema, nameSchema } from '../../validation/index.ts';
import { armorTierSchema } from './armor.ts';

export const pirateBorgStatblockSchema = z.object({
  system: z.literal('pirateborg'),
  name: nameSchema,
  type: z.string(),
  challenge: z.string(),
  hp: maxHpSchema,
  armorTier: armorTierSchema,
  morale: createIntegerSchema(2, 12).nullable(),
});
export type PirateBorgStatblock = z.infer<typeof pirateBorgStatblockSchema>;
