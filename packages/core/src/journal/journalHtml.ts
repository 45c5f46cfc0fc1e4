import type { Handout } from '../handouts/index.ts';
import type { JournalContent } from './journalEntry.ts';

const WRAPPER_TAG_PATTERN = /<\/?(?:html|span)\b[^<>]*>/gi;
const IMAGE_TAG_PATTERN = /<im(?:g|age)\b[^<>]*>?/gi;

/**
 * Removes pasted markup from `html`: spans with colours and fonts, and images, which the editor
 * would load from the internet. `sanitizeHtml` is not used, because it also removes blank lines.
 */
export function normalizeEditorHtml(html: string): string {
  return html.replace(WRAPPER_TAG_PATTERN, '').replace(IMAGE_TAG_PATTERN, ' ').trim();
}

/** The native editors parse a value as HTML only if it is wrapped in an html element. */
export function formatEditorHtml(body: string): string {
  return body === '' ? '' : `<html>\n${normalizeEditorHtml(body)}\n</html>`;
}

export function createJournalHandout({ title, body }: JournalContent): Handout {
  return { kind: 'document', title: title.trim() || 'Handout', html: body };
}
