import type { LabelledValue } from '../gameSystems/index.ts';
import { isCreature, isDefeated, type Combat, type Combatant } from './combat.ts';
import { getCombatRules } from './rules/updateCombatants.ts';

export interface CombatSummary {
  figures: LabelledValue[];
  characters: Combatant[];
  defeatedEnemies: Combatant[];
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
