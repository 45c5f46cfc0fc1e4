import { sumValues } from '../../../math/index.ts';
import { formatNumber } from '../../../text/index.ts';
import type { CombatantTag, CombatRules, LabelledValue } from '../../combatRules.ts';
import { getChallengeXp } from '../challenge.ts';
import type { Dnd5eCharacter } from '../character.ts';
import type { Dnd5eStatblock } from '../statblock.ts';
import { findPrompt, performAction } from './actions.ts';
import { listChips, listLegendaryChips } from './chips.ts';
import { CONCENTRATING, interruptConcentration } from './concentration.ts';
import { adjustDamage, DEFAULT_DND5E_HIT, takeDamage } from './damage.ts';
import { clearDeathSaves, DEATH_SAVE_CONDITIONS, isDying } from './deathSaves.ts';
import { findLegendaryResistance, LEGENDARY_ACTIONS, rechargeResources } from './resources.ts';
import type { Dnd5eAction, Dnd5eCombatant, Dnd5eHit, Dnd5eStats } from './types.ts';

/** The lowest challenge rating of each treasure table after the first. */
const TREASURE_TIER_CHALLENGES = ['5', '11', '17'];

function listTags(combatant: Dnd5eCombatant): CombatantTag[] {
  const { deathSuccesses, deathFailures, resources } = combatant.stats;
  if (isDying(combatant)) {
    return [
      { label: 'Dying', color: 'danger' },
      { label: `${deathSuccesses} passed, ${deathFailures} failed`, color: 'danger' },
    ];
  }
  const legendaryResistance = findLegendaryResistance(combatant.stats);
  return resources.flatMap((resource): CombatantTag[] => {
    const { name, remainingCount, maxCount } = resource;
    const count = `${remainingCount}/${maxCount}`;
    if (name === LEGENDARY_ACTIONS) return [{ label: `Legendary ${count}`, color: 'accent' }];
    if (resource === legendaryResistance)
      return [{ label: `Leg. resist ${count}`, color: 'accent' }];
    return remainingCount === 0 ? [{ label: `${name} spent`, color: 'warning' }] : [];
  });
}

function listRewards(enemies: readonly Dnd5eCombatant[], characterCount: number): LabelledValue[] {
  const xp = sumValues(enemies.map(({ stats }) => stats.xp));
  const total = { label: 'XP', value: formatNumber(xp) };
  if (characterCount < 2) return [total];
  const xpPerCharacter = Math.floor(xp / characterCount);
  return [total, { label: 'XP each', value: formatNumber(xpPerCharacter) }];
}

function getTreasureTierIndex(enemies: readonly Dnd5eCombatant[]): number {
  const maxXp = Math.max(0, ...enemies.map(({ stats }) => stats.xp));
  return TREASURE_TIER_CHALLENGES.filter((challenge) => maxXp >= getChallengeXp(challenge)).length;
}

export const DND5E_COMBAT_RULES: CombatRules<
  Dnd5eCharacter,
  Dnd5eStatblock,
  Dnd5eStats,
  Dnd5eAction,
  Dnd5eHit
> = {
  sideLabels: { party: 'Party', enemies: 'Enemies' },
  initiativeLabel: 'd20 + modifier',
  sideInitiative: null,
  hasLairActions: true,
  extraConditions: [CONCENTRATING],
  endInterruptedEffects: interruptConcentration,
  isImmuneToCondition: (stats, name) => stats.conditionImmunities.includes(name.toLowerCase()),
  rollsInitiativeEachRound: () => false,
  getHitDice: ({ hitDice }) => hitDice || null,

  defaultHit: DEFAULT_DND5E_HIT,
  adjustDamage,
  takeDamage,
  reactToLosses: (_previousCombatants, combatants) => combatants,
  clearZeroHpStats: clearDeathSaves,
  zeroHpConditions: DEATH_SAVE_CONDITIONS,

  startTurn(combatant, rollDie) {
    const { resources, rolls } = rechargeResources(combatant.stats, rollDie);
    return { stats: { ...combatant.stats, resources, isDeathSaveDue: isDying(combatant) }, rolls };
  },
  performAction,
  findPrompt,
  listTags,
  listChips,
  offTurnTitle: LEGENDARY_ACTIONS,
  listOffTurnChips: listLegendaryChips,

  listRewards,
  getTreasureTierIndex,
  updateSheet: (sheet) => sheet,
};
