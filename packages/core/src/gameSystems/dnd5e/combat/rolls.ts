import {
  doubleDice,
  getNaturalD20,
  parseDiceExpression,
  rollDice,
  type DiceRoll,
  type RollResult,
} from '../../../dice/index.ts';
import type { RollDie } from '../../../random/index.ts';
import { capitalizeText } from '../../../text/index.ts';
import type { ActionChip, Roll } from '../../combatRules.ts';
import { createDamagePart, createRollPart } from '../../rollParts.ts';
import { combineDamageParts } from '../../typedDamage.ts';
import type { Dnd5eAbility } from '../abilities.ts';
import type { Dnd5eDamageRoll } from '../quickRolls.ts';
import type {
  Dnd5eAction,
  Dnd5eAreaSave,
  Dnd5eFeatureAction,
  Dnd5eHit,
  Dnd5eRollMode,
  Dnd5eSaveAction,
  Dnd5eStats,
} from './types.ts';

const D20_BY_MODE = {
  normal: 'd20',
  critical: 'd20',
  advantage: '2d20kh1',
  disadvantage: '2d20kl1',
};
const ROLE_SUFFIXES = {
  base: '',
  additional: '',
  alternative: ' instead',
  conditional: ' if it applies',
};

export function rollD20(modifier: number, mode: Dnd5eRollMode, rollDie: RollDie): DiceRoll {
  return rollDice({ ...parseDiceExpression(D20_BY_MODE[mode]), modifier }, rollDie);
}

function formatTitle(name: string, mode: Dnd5eRollMode): string {
  return mode === 'advantage' || mode === 'disadvantage' ? `${name} with ${mode}` : name;
}

function listRerolls(
  action: Dnd5eFeatureAction | Dnd5eSaveAction,
  modes: readonly Dnd5eRollMode[],
): ActionChip<Dnd5eAction>[] {
  return modes.map((mode) => ({ label: capitalizeText(mode), action: { ...action, mode } }));
}

function isDealtOnHit({ role }: Dnd5eDamageRoll): boolean {
  return role === 'base' || role === 'additional';
}

function describeSaves({ rolls }: Dnd5eFeatureAction): string {
  const saves = rolls.savingThrows.map(({ ability, dc }) => `DC ${dc} ${ability.toUpperCase()}`);
  if (saves.length === 0) return '';
  return `${saves.join(' or ')} save${rolls.isHalfDamageOnSave ? ' for half' : ''}`;
}

/** Rolls the attack and all of its damage at once. A natural 20 doubles the dice of the hit. */
export function rollFeature(action: Dnd5eFeatureAction, rollDie: RollDie): Roll<Dnd5eAction> {
  const { name, mode, rolls } = action;
  const attack =
    rolls.attackBonus === null || mode === 'critical'
      ? null
      : rollD20(rolls.attackBonus, mode, rollDie);
  const face = attack && getNaturalD20(attack);
  const isCritical = face === 20 || mode === 'critical';

  const damage = rolls.damage.map((damageRoll) => {
    const { dice, type, role } = damageRoll;
    const expression = parseDiceExpression(dice);
    const isDoubled = isCritical && role !== 'conditional';
    const roll = rollDice(isDoubled ? doubleDice(expression) : expression, rollDie);
    return {
      ...damageRoll,
      part: createDamagePart(roll, (type ?? 'damage') + ROLE_SUFFIXES[role]),
    };
  });

  const result: Roll<Dnd5eAction> = {
    title: formatTitle(name, mode),
    parts: [
      ...(attack ? [createRollPart(attack, 'to hit')] : []),
      ...damage.map(({ part }) => part),
    ],
  };
  const notes = [
    isCritical && 'Critical hit',
    face === 1 && 'Natural 1: a miss',
    describeSaves(action),
  ];
  const outcome = notes.filter(Boolean).join(' · ');
  if (outcome !== '' || result.parts.length === 0) result.outcome = outcome || 'Used';

  const hitParts = damage
    .filter(isDealtOnHit)
    .map(({ part, type }) => ({ amount: part.total, type }));
  if (hitParts.length > 0) {
    result.damage = { ...combineDamageParts(hitParts), isCritical };
    const [save] = rolls.attackBonus === null ? rolls.savingThrows : [];
    if (save) result.damage.save = { ...save, isHalfOnSuccess: rolls.isHalfDamageOnSave };
  }
  if (rolls.attackBonus !== null) {
    const freeAction = { ...action, cost: null };
    result.rerolls = listRerolls(freeAction, ['advantage', 'disadvantage', 'critical']);
  }
  return result;
}

function formatSaveName(ability: Dnd5eAbility): string {
  return `${ability.toUpperCase()} save`;
}

export function rollSave(
  { saves }: Dnd5eStats,
  action: Dnd5eSaveAction,
  rollDie: RollDie,
): Roll<Dnd5eAction> {
  const { ability, mode } = action;
  return {
    title: formatTitle(formatSaveName(ability), mode),
    parts: [createRollPart(rollD20(saves[ability], mode, rollDie), 'to save')],
    rerolls: listRerolls(action, ['advantage', 'disadvantage']),
  };
}

/** Rolls one target's save against an area effect, and returns what it changes about its hit. */
export function rollAreaSave(
  { saves }: Dnd5eStats,
  { ability, dc, success }: Dnd5eAreaSave,
  rollDie: RollDie,
): { hit: Partial<Dnd5eHit>; result: RollResult } {
  const roll = rollD20(saves[ability], 'normal', rollDie);
  return {
    hit: { save: roll.total >= dc ? success : 'failed', saveTotal: roll.total },
    result: { label: formatSaveName(ability), parts: [{ roll, caption: `against DC ${dc}` }] },
  };
}
