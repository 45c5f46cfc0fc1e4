import { parseRichText } from './parseRichText.ts';
import { serializeRichText } from './serializeRichText.ts';

/** Serialises the parsed blocks of `html`, so no tag or attribute of the input is copied. */
export function sanitizeHtml(html: string): string {
  return serializeRichText(parseRichText(html));
}
