import { sumValues } from '../../../math/index.ts';
import type { Roll } from '../../combatRules.ts';
import { formatDamage, listDamageParts, type DamagePart } from '../../typedDamage.ts';
import { queueConcentrationSave } from './concentration.ts';
import { applyLethalDamage } from './deathSaves.ts';
import { getDefenseLevel } from './defenses.ts';
import { findLegendaryResistance, updateResource } from './resources.ts';
import {
  DND5E_DEFENSE_LEVELS,
  type Dnd5eAction,
  type Dnd5eChanges,
  type Dnd5eCombatant,
  type Dnd5eDefenseLevel,
  type Dnd5eHit,
} from './types.ts';

const SAVE_MULTIPLIERS = { failed: 1, saved: 0.5, evaded: 0 };
const DEFENSE_MULTIPLIERS = { normal: 1, resistant: 0.5, immune: 0, vulnerable: 2 };
const SAVE_DESCRIPTIONS = {
  failed: 'failed the save',
  saved: 'saved',
  evaded: 'saved',
};

export const DEFAULT_DND5E_HIT: Dnd5eHit = {
  type: null,
  isMagical: false,
  isCritical: false,
  save: null,
  usesLegendaryResistance: false,
  defenseOverrides: {},
};

interface DefendedPart extends DamagePart {
  level: Dnd5eDefenseLevel;
}

/** Lists why a hit deals more or less than was rolled: "saved", "immune to fire". */
function listAdjustments(parts: readonly DefendedPart[], { save, saveTotal }: Dnd5eHit): string[] {
  const defenses = parts
    .filter(({ level }) => level !== 'normal')
    .map(({ level, type }) => (type ? `${level} to ${type}` : level));
  return [
    ...(saveTotal === undefined ? [] : [`rolled ${saveTotal}`]),
    ...(save ? [SAVE_DESCRIPTIONS[save]] : []),
    ...new Set(defenses),
  ];
}

/**
 * Applies the save and then the defence, and rounds down after each. Parts with the same defence
 * level are summed first, so that damage is not rounded down once per type.
 */
export function adjustDamage(
  { stats }: Dnd5eCombatant,
  rolledAmount: number,
  hit: Dnd5eHit,
): { amount: number; rolls: Roll<Dnd5eAction>[] } {
  const damage = { ...hit, amount: rolledAmount };
  const parts = listDamageParts(damage).map((part) => ({
    ...part,
    level: getDefenseLevel(stats.defenses, part.type, hit),
  }));

  function getAmountAtLevel(level: Dnd5eDefenseLevel): number {
    const amounts = parts.filter((part) => part.level === level).map((part) => part.amount);
    const amountAfterSave = Math.floor(sumValues(amounts) * SAVE_MULTIPLIERS[hit.save ?? 'failed']);
    return Math.floor(amountAfterSave * DEFENSE_MULTIPLIERS[level]);
  }

  const amount = sumValues(DND5E_DEFENSE_LEVELS.map(getAmountAtLevel));
  const adjustments = listAdjustments(parts, hit);
  if (adjustments.length === 0) return { amount, rolls: [] };
  const outcome = `${adjustments.join(', ')}, takes ${amount}`;
  return { amount, rolls: [{ title: formatDamage(damage), parts: [], outcome, isLogOnly: true }] };
}

export function takeDamage(target: Dnd5eCombatant, amount: number, hit: Dnd5eHit): Dnd5eChanges {
  const { conditions, stats } = queueConcentrationSave(target, amount);
  if (target.refType === 'pc') {
    return {
      conditions,
      stats,
      ...applyLethalDamage({ ...target, stats }, amount, hit.isCritical),
    };
  }
  const resistance = hit.usesLegendaryResistance ? findLegendaryResistance(stats) : undefined;
  if (!resistance) return { conditions, stats };
  return { conditions, stats: updateResource(stats, resistance.name, (count) => count - 1) };
}
