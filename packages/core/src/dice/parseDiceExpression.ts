import { UserFacingError } from '../errors/index.ts';
import type { DiceExpression, KeepRule } from './diceExpression.ts';
import { tokenizeExpression, type Token } from './tokenize.ts';

export const MAX_DICE_EXPRESSION_LENGTH = 200;
const MAX_DIE_COUNT = 1000;
const MAX_CONSTANT = 1_000_000;

const ADVANTAGE_PATTERN = /(?:with )?(?:(dis)(?:adv(?:antage)?)?|adv(?:antage)?)\b/i;
const SYMBOLS = ['+', '-', 'x', '(', ')'];

function createUnexpectedTokenError({ text, operand }: Token): UserFacingError {
  if (operand !== null || text === '(')
    return new UserFacingError(`Put +, − or × before “${text}”.`);
  if (SYMBOLS.includes(text)) return new UserFacingError(`“${text}” is out of place.`);
  return new UserFacingError(`“${text}” isn’t dice notation. Try something like 2d6 + 3.`);
}

function checkConstant(value: number): number {
  if (Math.abs(value) > MAX_CONSTANT) throw new UserFacingError('Use numbers up to a million.');
  // Adding 0 turns the −0 of a negated zero into 0.
  return value + 0;
}

function scaleExpression({ terms, modifier }: DiceExpression, factor: number): DiceExpression {
  return {
    terms: terms.map((term) => ({ ...term, multiplier: checkConstant(term.multiplier * factor) })),
    modifier: checkConstant(modifier * factor),
  };
}

// parseFactor, parseProduct and parseSum each remove the tokens that they read from `tokens`.

function parseFactor(tokens: Token[]): DiceExpression {
  const token = tokens.shift();
  if (token === undefined) throw new UserFacingError('Finish the roll with dice or a number.');
  if (token.operand !== null) return token.operand;
  if (token.text === '+') return parseFactor(tokens);
  if (token.text === '-') return scaleExpression(parseFactor(tokens), -1);
  if (token.text !== '(') throw createUnexpectedTokenError(token);

  const group = parseSum(tokens);
  const closingToken = tokens.shift();
  if (closingToken === undefined) throw new UserFacingError('Close the bracket with “)”.');
  if (closingToken.text !== ')') throw createUnexpectedTokenError(closingToken);
  return group;
}

function parseProduct(tokens: Token[]): DiceExpression {
  const left = parseFactor(tokens);
  if (tokens[0]?.text !== 'x') return left;

  tokens.shift();
  const right = parseProduct(tokens);
  if (right.terms.length === 0) return scaleExpression(left, right.modifier);
  if (left.terms.length === 0) return scaleExpression(right, left.modifier);
  throw new UserFacingError('Multiply dice by a number, not by other dice.');
}

function parseSum(tokens: Token[]): DiceExpression {
  const addends = [parseProduct(tokens)];
  // The operator stays in `tokens`, and parseFactor reads it as the sign of the next addend.
  while (tokens[0]?.text === '+' || tokens[0]?.text === '-') addends.push(parseProduct(tokens));
  return {
    terms: addends.flatMap((addend) => addend.terms),
    modifier: checkConstant(addends.reduce((sum, addend) => sum + addend.modifier, 0)),
  };
}

/** Rolls the d20 of `expression` twice, or its first die if it has no d20. */
function applyAdvantage(
  { terms, modifier }: DiceExpression,
  kind: KeepRule['kind'],
): DiceExpression {
  const target = terms.find((term) => term.sideCount === 20) ?? terms[0];
  if (target?.count !== 1) {
    throw new UserFacingError('Advantage and disadvantage need a single die, as in d20 adv.');
  }
  const replacement = { ...target, count: 2, keep: { kind, count: 1 } };
  return { terms: terms.map((term) => (term === target ? replacement : term)), modifier };
}

/** Throws a `UserFacingError` that names the fault if `text` is malformed or exceeds a limit. */
export function parseDiceExpression(text: string): DiceExpression {
  if (text.length > MAX_DICE_EXPRESSION_LENGTH) {
    throw new UserFacingError(`Use ${MAX_DICE_EXPRESSION_LENGTH} characters or fewer.`);
  }
  const tokens = tokenizeExpression(text.replace(ADVANTAGE_PATTERN, ' '));
  if (tokens.length === 0) throw new UserFacingError('Enter a roll, such as 2d6 + 3.');

  const expression = parseSum(tokens);
  if (tokens[0] !== undefined) throw createUnexpectedTokenError(tokens[0]);
  if (expression.terms.reduce((sum, term) => sum + term.count, 0) > MAX_DIE_COUNT) {
    throw new UserFacingError(`Roll ${MAX_DIE_COUNT} dice or fewer at a time.`);
  }

  const advantageMatch = ADVANTAGE_PATTERN.exec(text);
  if (advantageMatch === null) return expression;
  return applyAdvantage(expression, advantageMatch[1] === undefined ? 'highest' : 'lowest');
}

/** Returns null where `parseDiceExpression` throws a `UserFacingError`. */
export function tryParseDiceExpression(text: string): DiceExpression | null {
  try {
    return parseDiceExpression(text);
  } catch (error) {
    if (error instanceof UserFacingError) return null;
    throw error;
  }
}
