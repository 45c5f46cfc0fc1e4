import {
  listBlockRuns,
  splitBlockRuns,
  type RichTextBlock,
  type TextLink,
  type TextRun,
} from './blocks.ts';

const WORD_PATTERN = /[a-z]+(?:['’/-][a-z]+)*/gi;
const MAX_NAME_WORD_COUNT = 5;
const CONTEXT_LENGTH = 40;

const SPELL_LIST_PATTERN = /\b(?:cantrips|at will|level|\/day)[^:.]{0,20}:/i;
const CASTING_VERB_PATTERN = /\bcasts? $/i;
const SPELL_NOUN_PATTERN = /^(?: or [a-z ]{1,25})? (?:spell|cantrip)\b/i;

/** Gives each name of a reference entry in `run` a run of its own. */
export type SplitLinkRuns = (run: TextRun) => TextRun[];

function normalizeName(name: string): string {
  return name.toLowerCase().replaceAll('’', "'");
}

/** Spells such as "light", "fly" and "shield" are also ordinary words. */
function isSpellMention(text: string, start: number, end: number): boolean {
  return (
    CASTING_VERB_PATTERN.test(text.slice(Math.max(0, start - CONTEXT_LENGTH), start)) ||
    SPELL_NOUN_PATTERN.test(text.slice(end, end + CONTEXT_LENGTH))
  );
}

export function createLinkSplitter(links: readonly TextLink[]): SplitLinkRuns {
  const linksByName = new Map(links.map((link) => [normalizeName(link.name), link]));

  return (run) => {
    if (run.roll || run.isBold) return [run];
    const { text } = run;
    const isSpellList = SPELL_LIST_PATTERN.test(text);
    const words = [...text.matchAll(WORD_PATTERN)];
    const runs: TextRun[] = [];
    let readLength = 0;

    for (const [wordIndex, { index: start }] of words.entries()) {
      if (start < readLength) continue;
      // The longest name wins: "shield of faith" before "shield".
      for (const lastWord of words.slice(wordIndex, wordIndex + MAX_NAME_WORD_COUNT).reverse()) {
        const end = lastWord.index + lastWord[0].length;
        const link = linksByName.get(normalizeName(text.slice(start, end)));
        const isAmbiguous = link?.kind === 'spell' && lastWord.index === start && !isSpellList;
        if (!link || (isAmbiguous && !isSpellMention(text, start, end))) continue;

        runs.push({ ...run, text: text.slice(readLength, start) });
        runs.push({ ...run, text: text.slice(start, end), link });
        readLength = end;
        break;
      }
    }
    runs.push({ ...run, text: text.slice(readLength) });
    return runs.filter((splitRun) => splitRun.text !== '');
  };
}

/** Lists the distinct links that `splitLinkRuns` finds in `blocks`, in reading order. */
export function listInlineLinks(
  blocks: readonly RichTextBlock[],
  splitLinkRuns: SplitLinkRuns,
): TextLink[] {
  const runs = splitBlockRuns(blocks, splitLinkRuns).flatMap(listBlockRuns);
  return [...new Set(runs.flatMap(({ link }) => link ?? []))];
}
