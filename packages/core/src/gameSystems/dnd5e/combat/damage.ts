import type { Roll } from '../../combatRules.ts';
import { disturbConcentration } from './concentration.ts';
import { applyLethalDamage } from './deathSaves.ts';
import { getDefenseLevel } from './defenses.ts';
import { findLegendaryResistance, updateResource } from './resources.ts';
import type { Dnd5eAction, Dnd5eChanges, Dnd5eCombatant, Dnd5eHit } from './types.ts';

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
  defenseOverride: null,
};

/** Applies the save and then the defence, and rounds down after each. */
export function adjustDamage(
  { stats }: Dnd5eCombatant,
  rolledAmount: number,
  hit: Dnd5eHit,
): { amount: number; rolls: Roll<Dnd5eAction>[] } {
  const defenseLevel = getDefenseLevel(stats.defenses, hit);
  const amountAfterSave = Math.floor(rolledAmount * SAVE_MULTIPLIERS[hit.save ?? 'failed']);
  const amount = Math.floor(amountAfterSave * DEFENSE_MULTIPLIERS[defenseLevel]);

  const reasons = hit.save ? [SAVE_DESCRIPTIONS[hit.save]] : [];
  if (hit.saveTotal !== undefined) reasons.unshift(`rolled ${hit.saveTotal}`);
  if (defenseLevel !== 'normal') reasons.push(defenseLevel);
  if (reasons.length === 0) return { amount, rolls: [] };
  const title = `${rolledAmount} ${hit.type ?? 'damage'}`;
  const outcome = `${reasons.join(', ')}, takes ${amount}`;
  return { amount, rolls: [{ title, parts: [], outcome, isLogOnly: true }] };
}

export function takeDamage(target: Dnd5eCombatant, amount: number, hit: Dnd5eHit): Dnd5eChanges {
  const { conditions, stats } = disturbConcentration(target, amount);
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
