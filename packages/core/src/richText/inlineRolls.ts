import type { RollRequest } from '../dice/index.ts';
import { listBlockRuns, splitBlockRuns, type RichTextBlock } from './blocks.ts';
import { parseRichText } from './parseRichText.ts';
import { removeBrackets, splitRollRuns } from './rollRuns.ts';

export interface InlineRoll {
  /** The roll as the document prints it: "+4", "2d6 + 3" or "DR12". */
  text: string;
  roll: RollRequest;
}

/** Lists the distinct rolls in the text of `blocks`, in reading order. */
export function listInlineRolls(blocks: readonly RichTextBlock[]): InlineRoll[] {
  const rolls = blocks
    .flatMap(listBlockRuns)
    .flatMap(({ text, roll }) => (roll ? { text: removeBrackets(text), roll } : []));
  return [...new Map(rolls.map((item) => [`${item.roll.label} ${item.text}`, item])).values()];
}

/** Lists the distinct dice expressions in `html` as rolls with `label`. */
export function listHtmlRolls(html: string, label: string): InlineRoll[] {
  return listInlineRolls(splitBlockRuns(parseRichText(html), (run) => splitRollRuns(run, label)));
}
