import type { RollDie } from '../random/index.ts';
import { doubleDice, formatModifier } from './diceExpression.ts';
import { parseDiceExpression } from './parseDiceExpression.ts';
import { rollDice, type DiceRoll } from './rollDice.ts';

const MAX_LISTED_FACE_COUNT = 12;

export interface CaptionedExpression {
  expression: string;
  /** Follows the total: "to hit", "slashing". */
  caption?: string;
}

export interface RollRequest extends CaptionedExpression {
  /** What is rolled: "Scimitar". Players see it if the GM shows the roll. */
  label: string;
  /** Rolled together with `expression`. A natural 20 there doubles these dice. */
  damage?: readonly CaptionedExpression[];
}

export interface CaptionedRoll {
  roll: DiceRoll;
  caption?: string;
}

export interface RollResult {
  label: string;
  /** Who rolled. Only the GM sees it, since the combatant may be hidden. */
  combatantName?: string;
  parts: readonly CaptionedRoll[];
}

/** Returns the face of the d20 if `roll` keeps exactly one, and otherwise null. */
export function getNaturalD20({ dice }: DiceRoll): number | null {
  const [die, ...otherDice] = dice.filter(({ sideCount, isKept }) => sideCount === 20 && isKept);
  return die && otherDice.length === 0 ? die.face : null;
}

/** Throws a `UserFacingError` if an expression in `request` does not parse. */
export function resolveRollRequest(request: RollRequest, rollDie: RollDie): RollResult {
  const { label, expression, caption, damage = [] } = request;
  const roll = rollDice(expression, rollDie);
  const isCritical = damage.length > 0 && getNaturalD20(roll) === 20;
  const damageParts = damage.map((part) => {
    const dice = parseDiceExpression(part.expression);
    const damageRoll = rollDice(isCritical ? doubleDice(dice) : dice, rollDie);
    return { roll: { ...damageRoll, total: Math.max(0, damageRoll.total) }, caption: part.caption };
  });
  return {
    label,
    parts: [{ roll, caption: isCritical ? 'critical hit' : caption }, ...damageParts],
  };
}

/** Returns the expression of `roll` with `faces` after its dice: "1d20 (14) + 4". */
export function formatRollFaces({ expression, modifier }: DiceRoll, faces: number[]): string {
  if (faces.length === 0) return expression;
  const modifierText = modifier === 0 ? '' : formatModifier(modifier).replace(/^./, ' $& ');
  const diceText = expression.slice(0, expression.length - modifierText.length);
  return `${diceText} (${faces.join(', ')})${modifierText}`;
}

/** Returns the expression of `roll`, with its faces unless there are too many to list. */
export function formatRollDetail(roll: DiceRoll): string {
  if (roll.dice.length > MAX_LISTED_FACE_COUNT) return roll.expression;
  const faces = roll.dice.map(({ face }) => face);
  return formatRollFaces(roll, faces);
}
