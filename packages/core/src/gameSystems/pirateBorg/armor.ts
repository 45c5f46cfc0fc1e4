import { createIntegerSchema } from '../../validation/index.ts';

export const ARMOR_TIERS = [0, 1, 2, 3] as const;
export const armorTierSchema = createIntegerSchema(0, 3);

/** Returns the side count of the die that `armorTier` subtracts from damage, or null for tier 0. */
export function getArmorDie(armorTier: number): number | null {
  return armorTier === 0 ? null : armorTier * 2;
}

export function formatArmorTier(armorTier: number): string {
  const sideCount = getArmorDie(armorTier);
  return sideCount === null ? 'None' : `−d${sideCount}`;
}
