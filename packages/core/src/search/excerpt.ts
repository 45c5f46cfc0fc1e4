import { foldText } from './foldText.ts';

const LEADING_LENGTH = 24;
const EXCERPT_LENGTH = 80;

/** Returns the part of `text` around the first word of `query`, or else its first line. */
export function getExcerpt(text: string, query: string): string {
  const [term = ''] = foldText(query).trim().split(' ');
  const lines = text.trim().split('\n');
  const line = lines.find((candidate) => foldText(candidate).includes(term)) ?? lines[0] ?? '';
  const matchOffset = foldText(line).indexOf(term);
  const start = line.lastIndexOf(' ', matchOffset - LEADING_LENGTH) + 1;
  const end = start + EXCERPT_LENGTH;
  return `${start > 0 ? '…' : ''}${line.slice(start, end)}${end < line.length ? '…' : ''}`;
}
