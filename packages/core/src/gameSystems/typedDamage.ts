import { sumValues } from '../math/index.ts';
import type { DamageType } from './registry.ts';

export interface DamagePart {
  amount: number;
  type: DamageType | null;
}

/** `amount` is the total. `type` applies to what remains of it after `earlierParts`. */
export interface TypedDamage extends DamagePart {
  earlierParts?: readonly DamagePart[];
}

export function getLastDamagePart({ amount, type, earlierParts = [] }: TypedDamage): DamagePart {
  return { amount: amount - sumValues(earlierParts.map((part) => part.amount)), type };
}

export function listDamageParts(damage: TypedDamage): DamagePart[] {
  return [...(damage.earlierParts ?? []), getLastDamagePart(damage)];
}

export function combineDamageParts(parts: readonly DamagePart[]): Required<TypedDamage> {
  return {
    amount: sumValues(parts.map(({ amount }) => amount)),
    type: parts.at(-1)?.type ?? null,
    earlierParts: parts.slice(0, -1),
  };
}

/** Returns "17 piercing + 7 fire". */
export function formatDamage(damage: TypedDamage): string {
  return listDamageParts(damage)
    .map(({ amount, type }) => `${amount} ${type ?? 'damage'}`)
    .join(' + ');
}
