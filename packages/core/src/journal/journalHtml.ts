import type { Handout } from '../handouts/index.ts';
import type { JournalContent } from './journalEntry.ts';

const WRAPPER_TAG_PATTERN = /<\/?(?:html|span)\b[^<>]*>/gi;
const IMAGE_TAG_PATTERN = /<im(?:g|age)\b[^<>]*>?/gi;
const NUMERIC_REFERENCE_PATTERN = /&#(\d+);/g;
const NON_ASCII_CODE_POINTS = { min: 0xa0, max: 0x10ffff };

/** The Android editor writes each non-ASCII character as a reference of up to nine characters. */
function decodeNonAsciiReferences(html: string): string {
  return html.replace(NUMERIC_REFERENCE_PATTERN, (reference, digits: string) => {
    const codePoint = Number(digits);
    const { min, max } = NON_ASCII_CODE_POINTS;
    return codePoint >= min && codePoint <= max ? String.fromCodePoint(codePoint) : reference;
  });
}

/**
 * Removes pasted markup from `html`: spans with colours and fonts, and images, which the editor
 * would load from the internet. `sanitizeHtml` is not used, because it also removes blank lines.
 */
export function normalizeEditorHtml(html: string): string {
  return decodeNonAsciiReferences(html)
    .replace(WRAPPER_TAG_PATTERN, '')
    .replace(IMAGE_TAG_PATTERN, ' ')
    .trim();
}

/** The native editors parse a value as HTML only if it is wrapped in an html element. */
export function formatEditorHtml(body: string): string {
  // The iOS editor does not decode these named references, which the other editors write.
  const html = normalizeEditorHtml(body)
    .replaceAll('&nbsp;', '&#160;')
    .replaceAll('&quot;', '&#34;')
    .replaceAll('&apos;', '&#39;');
  return body === '' ? '' : `<html>\n${html}\n</html>`;
}

export function createJournalHandout({ title, body }: JournalContent): Handout {
  return { kind: 'document', title: title.trim() || 'Handout', html: body };
}
