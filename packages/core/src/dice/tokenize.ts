import { UserFacingError } from '../errors/index.ts';
import type { DiceExpression, DiceTerm, KeepRule } from './diceExpression.ts';

const MAX_SIDE_COUNT = 10_000;
const PERCENTILE_SIDES = ['%', '00'];

const DICE_PATTERN = /(\d*) ?d(?![a-z]) ?(\d+|%)?(?: ?(k[hl]?|d[hl])(?![a-wyz])(\d*))?/;
const ROLL_COMMAND_PATTERN = /^ ?(?:[/!]r|[/!]?roll)\b/;
const SPELLED_KEEP_RULE_PATTERN = /\b(keep|drop) (?:the )?(high|low)(?:est)?\b ?/g;
const SHORT_DROP_RULE_PATTERN = /(\dd\d+)d(?=\d)/g;
const INTEGER_PATTERN = /\d{1,3}(?:,\d{3})+|\d+/;
const TOKEN_PATTERN = new RegExp(
  `${DICE_PATTERN.source}|(${INTEGER_PATTERN.source})|x|[a-z]+|\\S`,
  'gu',
);

export interface Token {
  text: string;
  /** The value of a dice term or an integer. Null for any other text. */
  operand: DiceExpression | null;
}

function parseKeepRule(dieCount: number, operator: string, countText: string): KeepRule {
  const selectedCount = countText === '' ? 1 : Number(countText);
  const count = operator.startsWith('k') ? selectedCount : dieCount - selectedCount;
  if (count < 1) throw new UserFacingError('Keep at least one die.');
  if (count > dieCount) {
    throw new UserFacingError(`You can’t keep ${count} dice when you roll ${dieCount}.`);
  }
  return { kind: operator === 'kl' || operator === 'dh' ? 'lowest' : 'highest', count };
}

function parseDiceTerm(match: RegExpMatchArray): DiceTerm {
  const [text, countText, sidesText, keepOperator, keepCountText = ''] = match;
  if (sidesText === undefined) {
    throw new UserFacingError(`“${text.trim()}” needs a number of sides, as in ${countText}d6.`);
  }
  const count = countText === '' ? 1 : Number(countText);
  if (count < 1) throw new UserFacingError('Roll at least one die.');

  const sideCount = PERCENTILE_SIDES.includes(sidesText) ? 100 : Number(sidesText);
  if (sideCount < 1 || sideCount > MAX_SIDE_COUNT) {
    throw new UserFacingError(`A die needs 1 to ${MAX_SIDE_COUNT} sides.`);
  }
  const keep = keepOperator ? parseKeepRule(count, keepOperator, keepCountText) : null;
  return { count, sideCount, keep, multiplier: 1 };
}

function parseOperand(match: RegExpMatchArray): DiceExpression | null {
  const { 1: countText, 5: integerText } = match;
  if (countText !== undefined) return { terms: [parseDiceTerm(match)], modifier: 0 };
  if (integerText === undefined) return null;
  return { terms: [], modifier: Number(integerText.replace(/,/g, '')) };
}

/** Splits `text` into tokens. A minus sign becomes "-", a times sign "x" and "keep highest" "kh". */
export function tokenizeExpression(text: string): Token[] {
  const normalizedText = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(ROLL_COMMAND_PATTERN, '')
    .replace(
      SPELLED_KEEP_RULE_PATTERN,
      (_rule, verb: string, rank: string) => verb.charAt(0) + rank.charAt(0),
    )
    .replace(SHORT_DROP_RULE_PATTERN, '$1dl')
    .replace(/[−–—]/g, '-')
    .replace(/[×*]/g, 'x');
  return [...normalizedText.matchAll(TOKEN_PATTERN)].map((match) => ({
    text: match[0].trim(),
    operand: parseOperand(match),
  }));
}
