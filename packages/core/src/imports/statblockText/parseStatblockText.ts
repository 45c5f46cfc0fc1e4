import { UserFacingError } from '../../errors/index.ts';
import type { MonsterDraft } from '../drafts/monsterDraft.ts';
import { parseDnd5eText } from './gameSystems/dnd5e/parseDnd5eText.ts';
import { parsePirateBorgText } from './gameSystems/pirateBorg/parsePirateBorgText.ts';
import { normalizeLines } from './normalizeLines.ts';

export const MAX_STATBLOCK_TEXT_LENGTH = 30_000;

const HP_ENTRY_PATTERN = /^(?:HP|Hit Points):?\s\d{1,4}(?:$|,? [^a-z])/gm;

/** Text from a whole web page ends with its readers' comments. */
function removeComments(lines: string[]): string[] {
  const hpIndex = lines.findIndex((line) => /\b(?:HP|Hit Points)/i.test(line));
  const commentsIndex = lines.indexOf('Comments', hpIndex);
  return commentsIndex === -1 ? lines : lines.slice(0, commentsIndex);
}

/**
 * Reads one statblock in the 2014, 2024 or Pirate Borg layout. Throws a `UserFacingError` if `text`
 * holds none, holds several, or is longer than `MAX_STATBLOCK_TEXT_LENGTH`.
 */
export function parseStatblockText(text: string): MonsterDraft {
  if (text.length > MAX_STATBLOCK_TEXT_LENGTH) {
    throw new UserFacingError(
      `That is too long for a statblock. Paste ${MAX_STATBLOCK_TEXT_LENGTH} characters or fewer.`,
    );
  }
  const lines = removeComments(normalizeLines(text));
  if ([...lines.join('\n').matchAll(HP_ENTRY_PATTERN)].length > 1) {
    throw new UserFacingError('That looks like several statblocks. Paste one at a time.');
  }
  const draft = parseDnd5eText(lines) ?? parsePirateBorgText(lines);
  if (draft === null) {
    throw new UserFacingError(
      'That doesn’t look like a statblock. Include its hit points, and its Armor Class or Morale.',
    );
  }
  return draft;
}
