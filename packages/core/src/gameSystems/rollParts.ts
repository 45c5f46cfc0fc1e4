import { formatRollFaces, rollDice, type DiceRoll } from '../dice/index.ts';
import type { RollDie } from '../random/index.ts';
import type { RollPart } from './combatRules.ts';

/** More faces than this are shown as their sum. */
const MAX_LISTED_FACE_COUNT = 4;

/** Returns "d20 (14) + 4". */
function formatRollFormula(roll: DiceRoll): string {
  const { dice, modifier, total } = roll;
  const faces =
    dice.length > MAX_LISTED_FACE_COUNT ? [total - modifier] : dice.map((die) => die.face);
  return formatRollFaces(roll, faces).replace(/^(1d20|2d20k[hl]1) \(/, 'd20 (');
}

export function createRollPart(roll: DiceRoll, label: string): RollPart {
  return { formula: formatRollFormula(roll), total: roll.total, label, roll };
}

/** Damage is never negative. */
export function createDamagePart(roll: DiceRoll, label: string): RollPart {
  return { ...createRollPart(roll, label), total: Math.max(0, roll.total), isDamage: true };
}

export type DieResult = Omit<RollPart, 'label'>;

/** Rolls one die, unless the GM has entered the face that a player rolled. */
export function resolveDie(
  sideCount: number,
  enteredFace: number | undefined,
  rollDie: RollDie,
): DieResult {
  const formula = `d${sideCount}`;
  if (enteredFace !== undefined) return { formula, total: enteredFace };
  const roll = rollDice(formula, rollDie);
  return { formula, total: roll.total, roll };
}
