import { Parser } from 'htmlparser2';
import { z } from 'zod';
import { ATTACK_BONUS_PATTERN } from '../../../dice/index.ts';
import type { Dnd5eFeature } from '../../../gameSystems/index.ts';
import { isInnerLabel } from '../../statblockText/gameSystems/dnd5e/splitFeatures.ts';
import { normalizeCharacters } from '../../statblockText/normalizeLines.ts';

const MAX_HTML_LENGTH = 200_000;
const BLOCK_TAG_PATTERN = /^(?:blockquote|br|div|h[1-6]|li|p|tr)$/;
const CELL_TAG_PATTERN = /^t[dh]$/;
const STYLES_BY_TAG = new Map<string, 'bold' | 'italic' | 'hidden'>([
  ['b', 'bold'],
  ['strong', 'bold'],
  ['em', 'italic'],
  ['i', 'italic'],
  ['script', 'hidden'],
  ['style', 'hidden'],
]);

export const htmlSchema = z.string().max(MAX_HTML_LENGTH);

export interface Paragraph {
  text: string;
  /** The bold text with which `text` starts. */
  boldPrefix: string;
  isPrefixItalic: boolean;
  /** The class attribute of the element that starts the paragraph. */
  className: string;
}

function createParagraph(className = ''): Paragraph {
  return { text: '', boldPrefix: '', isPrefixItalic: false, className };
}

function normalizeText(text: string): string {
  return normalizeCharacters(text).replace(/\s+/g, ' ').trim();
}

/** Reduces untrusted `html` to paragraphs of plain text. */
export function parseParagraphs(html: string): Paragraph[] {
  let paragraph = createParagraph();
  const paragraphs = [paragraph];
  const depths = { bold: 0, italic: 0, hidden: 0 };

  function handleTag(tagName: string, depthChange: number, className?: string): void {
    const style = STYLES_BY_TAG.get(tagName);
    if (style) depths[style] += depthChange;
    if (CELL_TAG_PATTERN.test(tagName)) paragraph.text += ' ';
    if (BLOCK_TAG_PATTERN.test(tagName)) {
      paragraph = createParagraph(className);
      paragraphs.push(paragraph);
    }
  }

  function handleText(text: string): void {
    if (depths.hidden > 0) return;
    const isAtPrefixEnd = paragraph.text.length === paragraph.boldPrefix.length;
    if (isAtPrefixEnd && (depths.bold > 0 || text.trim() === '')) {
      paragraph.boldPrefix += text;
      paragraph.isPrefixItalic ||= depths.italic > 0;
    }
    paragraph.text += text;
  }

  new Parser({
    onopentag: (tagName, attributes) => handleTag(tagName, 1, attributes.class),
    onclosetag: (tagName) => handleTag(tagName, -1),
    ontext: handleText,
  }).end(html);

  return paragraphs
    .map((entry) => ({
      ...entry,
      text: normalizeText(entry.text),
      boldPrefix: normalizeText(entry.boldPrefix),
    }))
    .filter(({ text }) => text !== '');
}

/** Groups the paragraphs of one section into features, each of which starts with a bold name. */
export function groupFeatures(paragraphs: readonly Paragraph[]): {
  introduction: string;
  features: Dnd5eFeature[];
} {
  const introduction = { text: '' };
  const features: Dnd5eFeature[] = [];
  let isCurrentNameItalic = false;

  for (const { text, boldPrefix, isPrefixItalic } of paragraphs) {
    const name = boldPrefix.replace(/ ?[.:]$/, '').replace('. (', ' (');
    // The options of a feature, such as a dragon's breaths, have bold names that are not italic.
    const isOption = isCurrentNameItalic && !isPrefixItalic && !ATTACK_BONUS_PATTERN.test(text);
    if (name === '' || isInnerLabel(name) || isOption) {
      const current = features.at(-1) ?? introduction;
      current.text += current.text === '' ? text : `\n${text}`;
    } else {
      features.push({ name, text: text.slice(boldPrefix.length).replace(/^[.: ]+/, '') });
      isCurrentNameItalic = isPrefixItalic;
    }
  }
  return { introduction: introduction.text, features };
}
