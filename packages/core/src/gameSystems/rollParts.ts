import { formatDiceExpression, parseDiceExpression, type DiceRoll } from '../dice/index.ts';
import type { RollPart } from './combatRules.ts';

/** More faces than this are shown as their sum. */
const MAX_LISTED_FACE_COUNT = 4;

/** Returns "d20 (14) + 4". */
function formatRollFormula({ expression, dice, modifier, total }: DiceRoll): string {
  if (dice.length === 0) return expression;
  const notation = formatDiceExpression({ ...parseDiceExpression(expression), modifier: 0 });
  const faces =
    dice.length > MAX_LISTED_FACE_COUNT ? [total - modifier] : dice.map((die) => die.face);
  const suffix = modifier === 0 ? '' : ` ${modifier < 0 ? '−' : '+'} ${Math.abs(modifier)}`;
  return `${notation.replace(/^(1d20|2d20k[hl]1)$/, 'd20')} (${faces.join(', ')})${suffix}`;
}

export function createRollPart(roll: DiceRoll, label: string): RollPart {
  return { formula: formatRollFormula(roll), total: roll.total, label, roll };
}

/** Damage is never negative. */
export function createDamagePart(roll: DiceRoll, label: string): RollPart {
  return { ...createRollPart(roll, label), total: Math.max(0, roll.total), isDamage: true };
}
