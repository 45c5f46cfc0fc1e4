import { rollDice } from '../../../dice/index.ts';
import { sumValues } from '../../../math/index.ts';
import type { RollDie } from '../../../random/index.ts';
import type { Roll, RollPart } from '../../combatRules.ts';
import { createRollPart } from '../../rollParts.ts';
import { getArmorDie } from '../armor.ts';
import { getArmorName } from './stats.ts';
import type {
  PirateBorgChanges,
  PirateBorgCombatAction,
  PirateBorgCombatant,
  PirateBorgHit,
  PirateBorgStats,
} from './types.ts';

/** One point of a ship's damage or HP equals this many of a creature's. */
export const SHIP_SCALE = 5;

export const DEFAULT_PIRATE_BORG_HIT: PirateBorgHit = {
  isCritical: false,
  ignoresArmor: false,
  isCrossScale: false,
  spendsLuck: false,
};

function scaleDamage({ isShip }: PirateBorgStats, amount: number, hit: PirateBorgHit): RollPart {
  let total = hit.isCritical ? amount * 2 : amount;
  let formula = hit.isCritical ? `Rolled ${amount} × 2` : `Rolled ${amount}`;
  if (hit.isCrossScale) {
    total = isShip ? Math.floor(total / SHIP_SCALE) : total * SHIP_SCALE;
    formula += ` ${isShip ? '÷' : '×'} ${SHIP_SCALE}`;
  }
  return { formula, total, label: 'damage' };
}

/** Subtracts the armor or hull die, and a d6 for Devil's Luck. */
export function adjustDamage(
  { stats }: PirateBorgCombatant,
  rolledAmount: number,
  hit: PirateBorgHit,
  rollDie: RollDie,
): { amount: number; rolls: Roll<PirateBorgCombatAction>[] } {
  const damage = scaleDamage(stats, rolledAmount, hit);
  const armorDie = hit.ignoresArmor ? null : getArmorDie(stats.armorTier);
  const reductions: RollPart[] = [];
  if (armorDie !== null) {
    const label = getArmorName(stats).toLowerCase();
    reductions.push(createRollPart(rollDice(`d${armorDie}`, rollDie), label));
  }
  if (hit.spendsLuck && stats.luck)
    reductions.push(createRollPart(rollDice('d6', rollDie), 'luck'));
  if (reductions.length === 0) return { amount: damage.total, rolls: [] };

  const totals = reductions.map(({ total }) => total);
  const amount = Math.max(0, damage.total - sumValues(totals));
  const formula = [damage.total, ...totals].join(' − ');
  const parts = [damage, ...reductions, { formula, total: amount, label: 'taken', isDamage: true }];
  return { amount, rolls: [{ title: 'Hit', parts }] };
}

export function takeDamage(
  { stats }: PirateBorgCombatant,
  _amount: number,
  { isCritical, spendsLuck }: PirateBorgHit,
): PirateBorgChanges {
  const armorTier = isCritical ? Math.max(0, stats.armorTier - 1) : stats.armorTier;
  const luck = spendsLuck && stats.luck ? stats.luck - 1 : stats.luck;
  return { stats: { ...stats, armorTier, luck } };
}
