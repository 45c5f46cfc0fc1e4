import type { RollDie } from '../random/index.ts';
import { formatDiceExpression, type DiceExpression, type DiceTerm } from './diceExpression.ts';
import { parseDiceExpression } from './parseDiceExpression.ts';

export interface RolledDie {
  sideCount: number;
  face: number;
  /** A kept die adds `face` times `multiplier` to the total. */
  isKept: boolean;
  multiplier: number;
}

export interface DiceRoll {
  total: number;
  /** The canonical notation of what was rolled. */
  expression: string;
  /** In the order in which they were rolled. */
  dice: RolledDie[];
  modifier: number;
}

function rollTerm({ count, sideCount, keep, multiplier }: DiceTerm, rollDie: RollDie): RolledDie[] {
  const dice = Array.from({ length: count }, () => ({
    sideCount,
    face: rollDie(sideCount),
    isKept: true,
    multiplier,
  }));
  if (keep === null) return dice;

  const direction = keep.kind === 'lowest' ? 1 : -1;
  const rankedDice = [...dice].sort((left, right) => direction * (left.face - right.face));
  for (const droppedDie of rankedDice.slice(keep.count)) droppedDie.isKept = false;
  return dice;
}

/** Throws a `UserFacingError`, before any die is rolled, if `expression` does not parse. */
export function rollDice(expression: string | DiceExpression, rollDie: RollDie): DiceRoll {
  const parsed = typeof expression === 'string' ? parseDiceExpression(expression) : expression;
  const dice = parsed.terms.flatMap((term) => rollTerm(term, rollDie));
  const total = dice
    .filter((die) => die.isKept)
    .reduce((sum, die) => sum + die.face * die.multiplier, parsed.modifier);
  return { total, expression: formatDiceExpression(parsed), dice, modifier: parsed.modifier };
}
