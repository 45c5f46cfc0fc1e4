import type { RollDie } from '../../../random/index.ts';
import { createRollPart } from '../../rollParts.ts';
import { rollD20 } from './rolls.ts';
import type { Dnd5eChanges, Dnd5eCombatant } from './types.ts';

const MIN_CONCENTRATION_DC = 10;
const INCAPACITATING_CONDITIONS = [
  'Incapacitated',
  'Paralyzed',
  'Petrified',
  'Stunned',
  'Unconscious',
];

export const CONCENTRATING = {
  name: 'Concentrating',
  rules: [
    'Each time it takes damage, it makes a Constitution save against DC 10 or half the damage, whichever is higher.',
    'A failed save ends the spell, and so does being incapacitated.',
  ],
};

type ConcentrationFields = Pick<Dnd5eCombatant, 'conditions' | 'stats'>;

export function isConcentrating({ conditions }: Dnd5eCombatant): boolean {
  return conditions.some(({ name }) => name === CONCENTRATING.name);
}

export function isIncapacitated({ conditions }: Dnd5eCombatant): boolean {
  return conditions.some(({ name }) => INCAPACITATING_CONDITIONS.includes(name));
}

function endConcentration({ conditions, stats }: Dnd5eCombatant): ConcentrationFields {
  return {
    conditions: conditions.filter(({ name }) => name !== CONCENTRATING.name),
    stats: { ...stats, concentrationDcs: [] },
  };
}

/** Incapacitation and a new spell both end concentration, along with its queued saves. */
export function interruptConcentration(
  target: Dnd5eCombatant,
  conditionName: string,
): ConcentrationFields {
  const { conditions, stats } = target;
  const isInterrupted = [CONCENTRATING.name, ...INCAPACITATING_CONDITIONS].includes(conditionName);
  return isInterrupted ? endConcentration(target) : { conditions, stats };
}

/** Queues a save for `amount`, which `target` has not lost yet. Dropping to 0 HP needs no save. */
export function queueConcentrationSave(
  target: Dnd5eCombatant,
  amount: number,
): ConcentrationFields {
  const { conditions, stats, hp, tempHp } = target;
  if (amount === 0) return { conditions, stats };
  if (!isConcentrating(target) || amount >= hp + tempHp) return endConcentration(target);
  const dc = Math.max(MIN_CONCENTRATION_DC, Math.floor(amount / 2));
  return { conditions, stats: { ...stats, concentrationDcs: [...stats.concentrationDcs, dc] } };
}

/** Resolves the oldest queued save. */
export function resolveConcentration(
  combatant: Dnd5eCombatant,
  result: 'kept' | 'lost' | 'roll',
  rollDie: RollDie,
): Dnd5eChanges {
  const { stats } = combatant;
  const [dc, ...concentrationDcs] = stats.concentrationDcs;
  if (dc === undefined) return {};
  if (result === 'kept') return { stats: { ...stats, concentrationDcs } };
  if (result === 'lost') return endConcentration(combatant);

  const roll = rollD20(stats.saves.con, 'normal', rollDie);
  const rolledResult = roll.total >= dc ? 'kept' : 'lost';
  return {
    ...resolveConcentration(combatant, rolledResult, rollDie),
    rolls: [{ title: `Concentration DC ${dc}`, parts: [createRollPart(roll, rolledResult)] }],
  };
}
