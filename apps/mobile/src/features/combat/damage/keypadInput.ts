import {
  combineDamageParts,
  getLastDamagePart,
  type DamagePart,
  type TypedDamage,
} from '@tableside/core/gameSystems';

function changeLastAmount(damage: TypedDamage, getAmount: (amount: number) => number): TypedDamage {
  const { earlierParts = [] } = damage;
  const { amount, type } = getLastDamagePart(damage);
  return combineDamageParts([...earlierParts, { amount: getAmount(amount), type }]);
}

export function appendDigit(damage: TypedDamage, digit: number): TypedDamage {
  return changeLastAmount(damage, (amount) => amount * 10 + digit);
}

/** Deletes a digit of the last part, or that part if it is 0 and follows another. */
export function deleteDigit(damage: TypedDamage): TypedDamage {
  const { earlierParts = [] } = damage;
  if (earlierParts.length > 0 && getLastDamagePart(damage).amount === 0) {
    return combineDamageParts(earlierParts);
  }
  return changeLastAmount(damage, (amount) => Math.floor(amount / 10));
}

/** Multiplies every part by `factor`. The total is rounded down once. */
export function multiplyDamage(damage: TypedDamage, factor: number): TypedDamage {
  function multiplyPart({ amount, type }: DamagePart): DamagePart {
    return { amount: Math.floor(amount * factor), type };
  }
  return { ...multiplyPart(damage), earlierParts: damage.earlierParts?.map(multiplyPart) };
}
