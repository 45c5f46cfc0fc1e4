import { MAX_NAME_LENGTH } from '@tableside/core/validation';
import { z } from 'zod';
import type { Phrase } from '../formReader.ts';

export const NAME_LABEL = "(?:character |pirate )?(?<!player |player's )name";
export const MAX_HP_LABEL =
  '(?:hit points?|HP) max(?:imum)?|(?:max(?:imum)? )?(?<!(?:current|temp|temporary) )(?:hit points|HP)';

export const scannedTextSchema = z.string().min(1).max(MAX_NAME_LENGTH).nullable();
export const scannedNumberSchema = z.int().min(-10).max(999).nullable();

/** Both members yield the fields of a character sheet, with null for each that was not read. */
export interface CharacterReader {
  readPhrases(phrases: readonly Phrase[]): object;
  /** What a vision model is asked for. */
  visionSchema: z.ZodType<object>;
}
