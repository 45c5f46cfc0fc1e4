import { formatModifier } from '../../../dice/index.ts';
import type { ActionChip, QuickRollChip } from '../../combatRules.ts';
import { DND5E_ABILITIES } from '../abilities.ts';
import { deriveQuickRolls } from '../quickRolls.ts';
import type { Dnd5eFeature, Dnd5eStatblock } from '../statblock.ts';
import { isIncapacitated } from './concentration.ts';
import { getFeatureLabel, LEGENDARY_ACTIONS } from './resources.ts';
import type { Dnd5eAction, Dnd5eCombatant, Dnd5eFeatureAction, Dnd5eStats } from './types.ts';

type FeatureRolls = Dnd5eFeatureAction['rolls'];

function getFeatureRolls(feature: Dnd5eFeature): FeatureRolls {
  const { attackBonus, damage, savingThrows, isHalfDamageOnSave } = deriveQuickRolls(feature);
  return { attackBonus, damage, savingThrows, isHalfDamageOnSave };
}

/** Returns undefined for a feature that has nothing to roll. */
function formatDetail({ attackBonus, damage, savingThrows }: FeatureRolls): string | undefined {
  if (attackBonus !== null) return formatModifier(attackBonus);
  return savingThrows[0] ? `DC ${savingThrows[0].dc}` : damage[0]?.dice;
}

function createFeatureChip(
  { resources }: Dnd5eStats,
  name: string,
  rolls: FeatureRolls,
  cost: { resourceName: string; count: number },
): ActionChip<Dnd5eFeatureAction> {
  const resource = resources.find((candidate) => candidate.name === cost.resourceName);
  return {
    label: name,
    detail: formatDetail(rolls),
    isSpent: resource !== undefined && resource.remainingCount < cost.count,
    action: { type: 'useFeature', name, rolls, mode: 'normal', cost: resource ? cost : null },
  };
}

/** Omits a feature that has neither a roll nor limited uses, such as Multiattack. */
function listFeatureChips(
  stats: Dnd5eStats,
  features: readonly Dnd5eFeature[],
): ActionChip<Dnd5eAction>[] {
  return features
    .map((feature) => {
      const name = getFeatureLabel(feature);
      const cost = { resourceName: name, count: 1 };
      return createFeatureChip(stats, name, getFeatureRolls(feature), cost);
    })
    .filter(({ detail, action }) => detail !== undefined || action.cost !== null);
}

export function listChips(
  { stats, refType }: Dnd5eCombatant,
  statblock: Dnd5eStatblock | null,
): QuickRollChip<Dnd5eAction>[] {
  if (refType === 'lair') return [];
  const features = statblock
    ? [...statblock.actions, ...statblock.bonusActions, ...statblock.reactions]
    : [];
  const saveChips = DND5E_ABILITIES.map((ability): ActionChip<Dnd5eAction> => ({
    label: ability.toUpperCase(),
    detail: formatModifier(stats.saves[ability]),
    action: { type: 'rollSave', ability, mode: 'normal' },
  }));
  return [...listFeatureChips(stats, features), { label: 'Saves', chips: saveChips }];
}

/** "The dragon makes a tail attack" takes the rolls of the action named Tail. */
function getLegendaryRolls(feature: Dnd5eFeature, { actions }: Dnd5eStatblock): FeatureRolls {
  const rolls = getFeatureRolls(feature);
  if (formatDetail(rolls) !== undefined) return rolls;
  const text = feature.text.toLowerCase();
  const namedAction = actions.find((action) =>
    text.includes(getFeatureLabel(action).toLowerCase()),
  );
  return namedAction ? getFeatureRolls(namedAction) : rolls;
}

export function listLegendaryChips(
  combatant: Dnd5eCombatant,
  statblock: Dnd5eStatblock | null,
): ActionChip<Dnd5eAction>[] {
  if (!statblock || isIncapacitated(combatant)) return [];
  const { stats } = combatant;
  return statblock.legendaryActions.map((feature) => {
    const count = deriveQuickRolls(feature).legendaryCost;
    const name = getFeatureLabel(feature);
    const cost = { resourceName: LEGENDARY_ACTIONS, count };
    const chip = createFeatureChip(stats, name, getLegendaryRolls(feature, statblock), cost);
    return count > 1 ? { ...chip, label: `${name} (${count})` } : chip;
  });
}
