import { z } from 'zod';
import { artSchema } from '../../art/index.ts';
import {
  dnd5eStatblockSchema,
  findChallengeByValue,
  getChallengeValue,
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
      challenge: z.preprocess(parseChallenge, dnd5eStatblockSchema.shape.challenge),
      saves: z.preprocess(omitBlankValues, dnd5eStatblockSchema.shape.saves),
    }),
    pirateBorgStatblockSchema.extend({
      defenceDr: pirateBorgStatblockSchema.shape.defenceDr
        .nullable()
        .transform((defenceDr) => defenceDr ?? undefined)
        .optional(),
    }),
  ]),
});
