import { joinRuns, type RichTextBlock } from './blocks.ts';
import { parseRichText } from './parseRichText.ts';

export function getBlockText(block: RichTextBlock): string {
  switch (block.kind) {
    case 'table':
      return block.rows.map(({ cells }) => cells.map(joinRuns).join(' ')).join('\n');
    case 'stats':
      return block.stats.map(({ label, value }) => `${label} ${value}`).join(' ');
    default:
      return joinRuns(block.runs);
  }
}

/** Returns the text of `html`, with one line for each block. */
export function convertHtmlToText(html: string): string {
  return parseRichText(html).map(getBlockText).join('\n');
}
