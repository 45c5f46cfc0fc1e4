import type { LabelledValue } from '../gameSystems/index.ts';
import { isCreature, isDefeated, type Combat, type Combatant } from './combat.ts';
import { getCombatRules } from './rules/updateCombatants.ts';

export interface CombatSummary {
  figures: LabelledValue[];
  characters: Combatant[];
  defeatedEnemies: Combatant[];
}

/** Lists the conditions that outlast the fight: all but those that end within a round. */
export function listLastingConditions({ conditions }: Combatant): string[] {
  return conditions.filter(({ expiry }) => !expiry || expiry.turnCount > 1).map(({ name }) => name);
}

export function summarizeCombat({ round, combatants }: Combat): CombatSummary {
  const characters = combatants.filter(({ refType }) => refType === 'pc');
  const enemies = combatants.filter((row) => row.side === 'enemies' && isCreature(row));
  const defeatedEnemies = enemies.filter(isDefeated);
  const rewards = combatants[0]
    ? getCombatRules(combatants[0]).listRewards(defeatedEnemies, characters.length)
    : [];
  const figures = [
    { label: round === 1 ? 'Round' : 'Rounds', value: String(round) },
    { label: 'Defeated', value: `${defeatedEnemies.length}/${enemies.length}` },
    ...rewards,
  ];
  return { figures, characters, defeatedEnemies };
}
