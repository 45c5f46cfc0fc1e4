import {
  formatDiceExpression,
  formatModifier,
  getDiceAverage,
  tryParseDiceExpression,
} from '../../../dice/index.ts';

export interface Damage {
  dice: string;
  type: string;
}

interface Attack {
  /** "Melee" or "Ranged". */
  type: string;
  bonus: number | undefined;
  range: string;
  target: string;
  damage: Damage[];
}

function formatDamageAmount(dice: string): string {
  const expression = tryParseDiceExpression(dice);
  if (expression === null || expression.terms.length === 0) return dice;
  return `${Math.floor(getDiceAverage(expression))} (${formatDiceExpression(expression)})`;
}

function joinParts(parts: readonly string[], separator: string): string {
  return parts.filter((part) => part !== '').join(separator);
}

/** Words an attack as a statblock prints it, which is the form that `deriveQuickRolls` reads. */
export function formatAttack(
  { type, bonus, range, target, damage }: Attack,
  description: string,
): string {
  const toHit = bonus === undefined ? '' : `${formatModifier(bonus)} to hit`;
  const rangeLabel = type === 'Melee' ? 'reach' : 'range';
  const labelledRange = /^\d/.test(range) ? `${rangeLabel} ${range}` : range;
  const summary = joinParts([toHit, labelledRange, target], ', ').replace(/\.$/, '');
  const hit = damage
    .filter(({ dice }) => dice !== '')
    .map((entry) =>
      joinParts([formatDamageAmount(entry.dice), entry.type.toLowerCase(), 'damage'], ' '),
    )
    .join(' plus ');
  return joinParts(
    [summary && `${type} Attack: ${summary}.`, hit && `Hit: ${hit}.`, description],
    ' ',
  );
}
