import { MIN_CONFIDENCE, type TextLine } from './ocr.ts';
import { getGaps, getHeight, getMedianHeight, type Box } from './textRegions.ts';

/** How far a value can be from its label, in label heights. */
const MAX_VERTICAL_GAP = 4;
const MAX_HORIZONTAL_GAP = 25;
/** How much taller than the median phrase a heading is. */
const MIN_HEADING_RATIO = 1.3;

const NUMBER_PATTERN = /^([+-]?) ?([\dOlI]{1,3})(?![\w/])/;
const FRACTION_PATTERN = /^\d{1,3} ?\/ ?(?=\d)/;
const PAGE_TITLE_PATTERN = /sheet|record|dungeons|dragons|D&D|pirate borg/i;

export type Phrase = Box & TextLine;

type Direction = 'right' | 'left' | 'above' | 'below';
const DIRECTIONS: readonly Direction[] = ['right', 'above', 'below', 'left'];

export interface FormReader<Field extends string> {
  /** Returns the text that belongs to the field's label, or null if it is absent or ambiguous. */
  readText(field: Field): string | null;
  readNumber(field: Field): number | null;
  /** Returns the first phrase if it is set as a heading and is not the title of the form. */
  readHeading(): string | null;
}

/** Reads "14" or "+2", and the maximum in "9/21". OCR reads some digits as letters. */
export function parseNumber(text: string | null): number | null {
  const normalizedText = (text ?? '').replace(/[−–—]/, '-').replace(FRACTION_PATTERN, '');
  const [, sign, digits] = NUMBER_PATTERN.exec(normalizedText) ?? [];
  if (digits === undefined) return null;
  return Number(`${sign}${digits.replace(/O/g, '0').replace(/[lI]/g, '1')}`);
}

/** Dice are not in Tesseract's dictionary, so their confidence is low even when they are sharp. */
function isReliable({ text, confidence }: Phrase): boolean {
  return confidence >= MIN_CONFIDENCE || /^-?d\d$|^\d ?\(d\d\)$/.test(text);
}

/** Returns the gap from `label` to `phrase`, or Infinity unless it is within reach in `direction`. */
function measureGap(label: Box, phrase: Box, direction: Direction): number {
  const gaps = getGaps(label, phrase);
  const isInRow = gaps.y < 0 && gaps.x < getHeight(label) * MAX_HORIZONTAL_GAP;
  const isInColumn = gaps.x < 0 && gaps.y < getHeight(label) * MAX_VERTICAL_GAP;
  switch (direction) {
    case 'right':
      return isInRow && phrase.left >= label.right ? gaps.x : Infinity;
    case 'left':
      return isInRow && phrase.right <= label.left ? gaps.x : Infinity;
    case 'above':
      return isInColumn && phrase.bottom <= label.top ? gaps.y : Infinity;
    case 'below':
      return isInColumn && phrase.top >= label.bottom ? gaps.y : Infinity;
  }
}

/**
 * Reads labelled values from the `phrases` of a form. `labels` holds a regular expression source for
 * each field, and `otherLabels` one for the labels of the fields that are not read.
 */
export function createFormReader<Field extends string>(
  phrases: readonly Phrase[],
  labels: Record<Field, string>,
  otherLabels: string,
): FormReader<Field> {
  const anyLabel = `(?:${[otherLabels, ...Object.values<string>(labels)].join('|')})`;
  const leadingLabelPattern = new RegExp(`^\\W*${anyLabel}(?:\\W*$|\\s?:| [+-]?\\d)`, 'i');
  // Splits "AC 14 Initiative +2" and "Class: Rogue Level: 3" before the second label.
  const nextLabelPattern = new RegExp(`[\\s,;|·•«-]+(?=${anyLabel}(?:\\s?:| ?[+-]?d?\\d))`, 'i');
  const legiblePhrases = phrases.filter(({ text }) => /\w/.test(text));

  /** Returns the nearest phrase in each direction, unless that is another label. */
  function listNeighbors(label: Phrase): { phrase: Phrase; gap: number }[] {
    return DIRECTIONS.flatMap((direction) =>
      legiblePhrases
        .map((phrase) => ({ phrase, gap: measureGap(label, phrase, direction) }))
        .sort((first, second) => first.gap - second.gap)
        .slice(0, 1),
    ).filter(({ phrase, gap }) => gap < Infinity && !leadingLabelPattern.test(phrase.text));
  }

  // Each value belongs to one label, so an empty box does not take the value of the box beside it.
  const bareLabelPattern = new RegExp(`^\\W*${anyLabel}\\W*$`, 'i');
  const pairs = legiblePhrases
    .filter(({ text }) => bareLabelPattern.test(text))
    .flatMap((label) => listNeighbors(label).map((neighbor) => ({ label, ...neighbor })))
    .sort((first, second) => first.gap - second.gap);
  const valuesByLabel = new Map<Phrase, Phrase>();
  for (const { label, phrase } of pairs) {
    const isAssigned = valuesByLabel.has(label) || [...valuesByLabel.values()].includes(phrase);
    if (!isAssigned) valuesByLabel.set(label, phrase);
  }

  function readAdjacentText(field: Field): string | null {
    const pattern = new RegExp(`^\\W*(?:${labels[field]})\\W*$`, 'i');
    const label = legiblePhrases.find(({ text }) => pattern.test(text));
    const value = label && valuesByLabel.get(label);
    return value && isReliable(value) ? value.text : null;
  }

  function readInlineText(field: Field): string | null {
    const pattern = new RegExp(
      `(?:^|\\W)(?:${labels[field]})(?:\\s?:\\s*| ?(?=[+−–-]?d?\\d))(.+)`,
      'i',
    );
    for (const { text, confidence } of legiblePhrases) {
      const value = pattern.exec(text)?.[1]?.split(nextLabelPattern)[0];
      if (value && confidence >= MIN_CONFIDENCE) return value;
    }
    return null;
  }

  function readLeadingNumber(field: Field): string | null {
    const pattern = new RegExp(`^[+−–-]?\\d{1,3} (?:${labels[field]})\\W*$`, 'i');
    return legiblePhrases.find(({ text }) => pattern.test(text))?.text ?? null;
  }

  const readText = (field: Field): string | null =>
    readInlineText(field) ?? readAdjacentText(field);

  return {
    readText,
    readNumber: (field) => parseNumber(readLeadingNumber(field) ?? readText(field)),
    readHeading() {
      const minHeight = getMedianHeight(legiblePhrases) * MIN_HEADING_RATIO;
      const heading = legiblePhrases.find(
        ({ text, confidence }) => /\w{3}/.test(text) && confidence >= MIN_CONFIDENCE,
      );
      if (heading === undefined || getHeight(heading) < minHeight) return null;
      const isName =
        !PAGE_TITLE_PATTERN.test(heading.text) && !leadingLabelPattern.test(heading.text);
      return isName ? heading.text : null;
    },
  };
}
