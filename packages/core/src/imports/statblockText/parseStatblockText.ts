import { UserFacingError } from '../../errors/index.ts';
import type { MonsterDraft } from '../drafts/monsterDraft.ts';
import { parseDnd5eText } from './gameSystems/dnd5e/parseDnd5eText.ts';
import { parsePirateBorgText } from './gameSystems/pirateBorg/parsePirateBorgText.ts';
import { normalizeLines } from './normalizeLines.ts';

export const MAX_STATBLOCK_TEXT_LENGTH = 30_000;

const HP_ENTRY = /(?:HP|Hit\sPoints):?\s\d{1,4}/.source;
/** Matches a statblock's own hit points, and not those of a web or a minion in a feature's text. */
const STATBLOCK_HP_PATTERN = new RegExp(
  [
    `^${HP_ENTRY}(?:$| [^a-z])`,
    `\\b${HP_ENTRY}\\s\\(\\d{1,3}d\\d`,
    `^(?:[^\\n.:(]{1,40}:? )?${HP_ENTRY},?\\s(?:Morale|Hull)\\b`,
  ].join('|'),
  'gm',
);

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
  if ([...lines.join('\n').matchAll(STATBLOCK_HP_PATTERN)].length > 1) {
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
