import {
  getNaturalD20,
  parseDiceExpression,
  rollDice,
  type DiceRoll,
} from '../../../dice/index.ts';
import type { RollDie } from '../../../random/index.ts';
import type { Roll } from '../../combatRules.ts';
import { createDamagePart, createRollPart } from '../../rollParts.ts';
import type {
  PirateBorgChanges,
  PirateBorgCombatAction,
  PirateBorgCombatant,
  PirateBorgStats,
} from './types.ts';

type PirateBorgRoll = Roll<PirateBorgCombatAction>;

export const STANDARD_DR = 12;
/** Added to the defence DR in medium or heavy armor. */
const ARMOR_DR_PENALTY = 2;

const REACTIONS = [
  { maxTotal: 3, label: 'attacks' },
  { maxTotal: 6, label: 'hostile' },
  { maxTotal: 8, label: 'undecided' },
  { maxTotal: 10, label: 'open to talk' },
];

function rollTest(modifier: number, rollDie: RollDie): DiceRoll {
  return rollDice({ ...parseDiceExpression('d20'), modifier }, rollDie);
}

export function rollDamage(title: string, dice: string, rollDie: RollDie): PirateBorgRoll {
  const part = createDamagePart(rollDice(dice, rollDie), 'damage');
  return { title, parts: [part], damage: { amount: part.total, type: null, isCritical: false } };
}

/** Players roll their own defence, so this states the DRs that they need. */
export function describeDefence(dr: number): PirateBorgRoll {
  return {
    title: 'Defend with Agility',
    parts: [
      { formula: 'Light or no armor', total: dr, label: 'DR' },
      { formula: 'Medium or heavy', total: dr + ARMOR_DR_PENALTY, label: 'DR armored' },
    ],
    outcome: 'A 20 earns a counterattack. A 1 doubles the damage and costs an armor tier.',
  };
}

export function rollDefence(stats: PirateBorgStats, rollDie: RollDie): PirateBorgRoll {
  const dr = stats.armorTier >= 2 ? STANDARD_DR + ARMOR_DR_PENALTY : STANDARD_DR;
  const test = rollTest(stats.agility, rollDie);
  const parts = [createRollPart(test, test.total >= dr ? 'dodges' : 'is hit')];
  const roll = { title: `Defence DR${dr}`, parts };
  if (getNaturalD20(test) === 20) return { ...roll, outcome: 'Natural 20: a counterattack' };
  if (getNaturalD20(test) === 1)
    return { ...roll, outcome: 'Fumble: double damage, one armor tier lost' };
  return roll;
}

export function rollReaction(rollDie: RollDie): PirateBorgRoll {
  const roll = rollDice('2d6', rollDie);
  const label = REACTIONS.find(({ maxTotal }) => roll.total <= maxTotal)?.label ?? 'helpful';
  return { title: 'Reaction', parts: [createRollPart(roll, label)] };
}

/** Rolls a crew test with its damage. The damage is shown on a miss too, since a pirate may help. */
export function rollShot(
  title: string,
  { dice, crewSkill }: { dice: string; crewSkill: number },
  rollDie: RollDie,
): PirateBorgRoll {
  const test = rollTest(crewSkill, rollDie);
  const testPart = createRollPart(test, `against DR${STANDARD_DR}`);
  if (getNaturalD20(test) === 1) {
    return { title, parts: [testPart], outcome: 'Fumble: these guns are out until repaired' };
  }
  const damagePart = createDamagePart(rollDice(dice, rollDie), 'damage');
  const isCritical = getNaturalD20(test) === 20;
  const damage = { amount: damagePart.total, type: null, isCritical };
  const roll = { title, parts: [testPart, damagePart], damage };
  return isCritical ? { ...roll, outcome: 'Critical: double damage, one hull tier lost' } : roll;
}

/** A passed crew test restores d6 HP, up to half of `maxHp`. */
export function repairShip(
  { hp, maxHp }: PirateBorgCombatant,
  crewSkill: number,
  rollDie: RollDie,
): PirateBorgChanges {
  const title = `Repair DR${STANDARD_DR}`;
  const test = rollTest(crewSkill, rollDie);
  if (test.total < STANDARD_DR)
    return { rolls: [{ title, parts: [createRollPart(test, 'fails')] }] };

  const repair = rollDice('d6', rollDie);
  const parts = [createRollPart(test, 'passes'), createRollPart(repair, 'HP')];
  return {
    hp: Math.max(hp, Math.min(Math.floor(maxHp / 2), hp + repair.total)),
    rolls: [{ title, parts, outcome: 'Repairs at sea stop at half of the maximum HP' }],
  };
}
