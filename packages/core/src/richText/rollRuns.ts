import { splitRollableText } from '../dice/index.ts';
import type { TextRun } from './blocks.ts';

const ATTACK_BONUS_PARTS_PATTERN = /^(Attack Roll: ?)?([-−–+] ?\d+)( to hit)?$/i;

/** Moves the brackets of "7 (2d6)" into the roll's run, whose chip replaces them. */
function mergeBrackets(runs: TextRun[]): void {
  for (const [index, run] of runs.entries()) {
    const previousRun = runs[index - 1];
    const nextRun = runs[index + 1];
    if (run.roll && previousRun?.text.endsWith('(') && nextRun?.text.startsWith(')')) {
      previousRun.text = previousRun.text.slice(0, -1);
      run.text = `(${run.text})`;
      nextRun.text = nextRun.text.slice(1);
    }
  }
}

export function removeBrackets(rollText: string): string {
  return rollText.replace(/^\((.*)\)$/, '$1');
}

/** Gives each dice expression and attack bonus in `run` a run of its own, whose roll has `label`. */
export function splitRollRuns(run: TextRun, label: string): TextRun[] {
  if (run.roll) return [run];

  const runs = splitRollableText(run.text).flatMap((segment): TextRun[] => {
    if (segment.kind === 'text') return [{ ...run, text: segment.text }];
    const [, prefix = '', rolledText = segment.text, suffix = ''] =
      ATTACK_BONUS_PARTS_PATTERN.exec(segment.text) ?? [];
    const caption = prefix || suffix ? 'to hit' : undefined;
    return [
      { ...run, text: prefix },
      { ...run, text: rolledText, roll: { label, expression: segment.expression, caption } },
      { ...run, text: suffix },
    ].filter(({ text }) => text !== '');
  });
  mergeBrackets(runs);
  return runs;
}
