import { formatDiceExpression } from './diceExpression.ts';
import { tryParseDiceExpression } from './parseDiceExpression.ts';

export type RollableSegment =
  | { kind: 'text'; text: string }
  /** `expression` is the argument for `rollDice`: "1d20 + 4" where `text` is "+4 to hit". */
  | { kind: 'roll'; text: string; expression: string };

// Every quantifier is bounded, so a scan takes linear time.
const DICE = /\d{0,4}d(?:\d{1,5}(?:[kd][hl]\d{0,3})?|%)/.source;
const INTEGER = /\d{1,6}(?:,\d{3}){0,2}/.source;
const ADDEND = ` ?(?:\\+ ?[-−–]?|[-−–] ?)(?:${DICE}|${INTEGER})`;

/** Matches a dice expression inside prose. It has no capturing groups. */
export const PROSE_DICE_PATTERN = new RegExp(
  `\\b${DICE}(?:${ADDEND}| ?[x×*] ?${INTEGER}){0,8}(?!\\w)`,
  'i',
);

/** Matches "+4 to hit" (group 1) and "Attack Roll: +4" (group 2). */
export const ATTACK_BONUS_PATTERN =
  /([-−–+] ?\d{1,2}) to hit\b|\bAttack Roll: ?([-−–+] ?\d{1,2})\b/i;

const ROLLABLE_PATTERN = new RegExp(
  `${PROSE_DICE_PATTERN.source}|${ATTACK_BONUS_PATTERN.source}`,
  'gi',
);

/** Splits `text` at its dice expressions and attack bonuses. The segments concatenate to `text`. */
export function splitRollableText(text: string): RollableSegment[] {
  const segments: RollableSegment[] = [];
  let textStart = 0;
  for (const match of text.matchAll(ROLLABLE_PATTERN)) {
    const attackBonus = match[1] ?? match[2];
    const expression = tryParseDiceExpression(attackBonus ? `d20 ${attackBonus}` : match[0]);
    if (expression === null) continue;

    segments.push(
      { kind: 'text', text: text.slice(textStart, match.index) },
      { kind: 'roll', text: match[0], expression: formatDiceExpression(expression) },
    );
    textStart = match.index + match[0].length;
  }
  segments.push({ kind: 'text', text: text.slice(textStart) });
  return segments.filter((segment) => segment.text !== '');
}
