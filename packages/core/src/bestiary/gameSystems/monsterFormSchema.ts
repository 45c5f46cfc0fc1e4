import { z } from 'zod';
import { artSchema } from '../../art/index.ts';
import {
  ARMOR_TIERS,
  DND5E_SIZES,
  dnd5eStatblockSchema,
  findChallengeByValue,
  getChallengeValue,
  PIRATE_BORG_THREAT_BANDS,
  pirateBorgStatblockSchema,
} from '../../gameSystems/index.ts';

/** Reads "1/4", "¼" and "0.25" alike. Returns undefined if `text` is no challenge rating. */
export function parseChallenge(text: string): string | undefined {
  const fraction = text.normalize('NFKC').replace('⁄', '/').replace(',', '.').trim();
  return fraction === '' ? undefined : findChallengeByValue(getChallengeValue(fraction));
}

function omitBlankValues(record: object): object {
  const entries: [string, unknown][] = Object.entries(record);
  return Object.fromEntries(entries.filter(([, value]) => value !== null && value !== undefined));
}

/** `customMonsterSchema` for a form, in which an optional number that is left blank is null. */
export const monsterFormSchema = z.object({
  art: artSchema,
  statblock: z.discriminatedUnion('system', [
    dnd5eStatblockSchema.extend({
      size: z.enum(DND5E_SIZES, 'Choose a size'),
      challenge: z.preprocess(parseChallenge, dnd5eStatblockSchema.shape.challenge),
      saves: z.preprocess(omitBlankValues, dnd5eStatblockSchema.shape.saves),
    }),
    pirateBorgStatblockSchema.extend({
      challenge: z.enum(PIRATE_BORG_THREAT_BANDS, 'Choose a threat'),
      armorTier: z.number('Choose the armor').pipe(z.literal(ARMOR_TIERS)),
      defenceDr: pirateBorgStatblockSchema.shape.defenceDr
        .nullable()
        .transform((defenceDr) => defenceDr ?? undefined)
        .optional(),
    }),
  ]),
});
