import { formatModifier, type RollRequest } from '../../dice/index.ts';
import type { RichTextBlock, TextRun } from '../../richText/index.ts';

export function createCheckRoll(label: string, modifier: number): RollRequest {
  return { label, expression: `1d20 ${formatModifier(modifier)}` };
}

/** Ends the run-in heading `name` with a full stop, unless it has other punctuation. */
export function punctuateName(name: string): string {
  return name.replace(/[^.!?:]$/, '$&.');
}

/** Splits `text` at `pattern`, which has one capturing group, and styles the captured parts. */
export function splitAtPattern(
  text: string,
  pattern: RegExp,
  createRuns: (capturedText: string) => TextRun | TextRun[],
): TextRun[] {
  return text
    .split(pattern)
    .flatMap((part, index) => (index % 2 === 1 ? createRuns(part) : { text: part }))
    .filter((run) => run.text !== '');
}

export type Property = readonly [label: string, value: string | TextRun[]];

/** Returns a paragraph with a line for each property that has a value, or nothing if none has. */
export function describeProperties(properties: readonly Property[]): RichTextBlock[] {
  const runs = properties
    .filter(([, value]) => value.length > 0)
    .flatMap(([label, value], index) => [
      { text: `${index === 0 ? '' : '\n'}${label} `, isBold: true },
      ...(typeof value === 'string' ? [{ text: value }] : value),
    ]);
  return runs.length === 0 ? [] : [{ kind: 'paragraph', runs }];
}
