import { DND5E_SIZES, type Dnd5eStatblock } from '../../../../gameSystems/index.ts';
import type { Reading } from '../../../drafts/draft.ts';
import { capitalizeWord, normalizeNameCase } from '../../titles.ts';

const SIZES = DND5E_SIZES.join('|');
/** How the second line of a wrapped alignment can start. */
const ALIGNMENT_WORDS = 'alignment|chaotic|evil|good|lawful|neutral|non|or|\\(\\d\\d';
// Matches "Medium or Small humanoid (elf), any alignment" and "Large swarm of Tiny beasts".
const TYPE_LINE_PATTERN = new RegExp(
  `\\b(${SIZES})(?: or (?:${SIZES}))? (swarm of (?:${SIZES})\\s)?([a-z]{3,20})` +
    `(?:\\s\\(([^()]{1,60})\\))?(?:,\\s?(.{1,80}(?:\\n(?:${ALIGNMENT_WORDS})\\b.{0,60})?))?$`,
  'gim',
);

function readName(lines: readonly string[], nameIndex: number): Reading<Dnd5eStatblock>[] {
  return lines.map((line, index) => ({
    // A page often repeats the name as its title.
    sourceText: index !== nameIndex && line === lines[nameIndex] ? '' : line,
    values: index === nameIndex ? { name: normalizeNameCase(line) } : null,
  }));
}

function convertToSingular(type: string): string {
  return type.replace(/ies$/i, 'y').replace(/s$/i, '');
}

function readTypeLine(match: RegExpExecArray): Reading<Dnd5eStatblock> {
  const [sourceText, size = '', swarmPrefix, type = '', subtype, alignment] = match;
  return {
    sourceText,
    values: {
      size: capitalizeWord(size),
      type: capitalizeWord(swarmPrefix ? convertToSingular(type) : type),
      ...(swarmPrefix && { subtype: 'swarm' }),
      ...(subtype && { subtype: subtype.replace(/\n/g, ' ').toLowerCase() }),
      ...(alignment && { alignment: alignment.replace(/\n/g, ' ').toLowerCase() }),
    },
  };
}

/** Reads a type line that a file holds apart from the name. */
export function readTypeText(text: string): Reading<Dnd5eStatblock> {
  const [typeLine] = text.matchAll(TYPE_LINE_PATTERN);
  return typeLine ? readTypeLine(typeLine) : { sourceText: text, values: null };
}

/** Reads the name and the type line from `text`, which is all that precedes the statistics. */
export function readTitle(text: string): Reading<Dnd5eStatblock>[] {
  const typeLine = [...text.matchAll(TYPE_LINE_PATTERN)]
    // A first line without an alignment is a name such as "Tiny Servant".
    .filter((match) => match.index > 0 || match[0].includes(','))
    .at(-1);
  if (typeLine === undefined) return readName(text.split('\n'), 0);

  const precedingLines = text.slice(0, typeLine.index).trim().split('\n');
  return [
    ...readName(precedingLines, precedingLines.length - 1),
    readTypeLine(typeLine),
    { sourceText: text.slice(typeLine.index + typeLine[0].length).trim(), values: null },
  ];
}
