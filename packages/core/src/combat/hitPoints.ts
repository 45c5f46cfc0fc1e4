export interface HitPoints {
  hp: number;
  maxHp: number;
  tempHp: number;
}

export type HealthBand = 'healthy' | 'bloodied' | 'down';

export function getHealthBand({ hp, maxHp }: Pick<HitPoints, 'hp' | 'maxHp'>): HealthBand {
  if (hp === 0) return 'down';
  return hp <= maxHp / 2 ? 'bloodied' : 'healthy';
}

/** Subtracts `damageAmount` from `tempHp` first, then from `hp`. `hp` is clamped to 0. */
export function subtractHitPoints(
  { hp, maxHp, tempHp }: HitPoints,
  damageAmount: number,
): HitPoints {
  const absorbedAmount = Math.min(tempHp, damageAmount);
  return {
    hp: Math.max(0, hp - (damageAmount - absorbedAmount)),
    maxHp,
    tempHp: tempHp - absorbedAmount,
  };
}

export function restoreHitPoints(
  { hp, maxHp, tempHp }: HitPoints,
  healingAmount: number,
): HitPoints {
  return { hp: Math.min(maxHp, hp + healingAmount), maxHp, tempHp };
}
