import type { LabelledValue } from '../gameSystems/index.ts';
import { isCreature, isDefeated, type Combat, type Combatant } from './combat.ts';
import { getCombatRules } from './rules/updateCombatants.ts';

export interface CombatSummary {
  figures: LabelledValue[];
  characters: Combatant[];
  defeatedEnemies: Combatant[];
  treasureTierIndex: number | undefined;
}

function listEnemies({ combatants }: Combat): Combatant[] {
  return combatants.filter((row) => row.side === 'enemies' && isCreature(row));
}

export function isFightWon(combat: Combat): boolean {
  const enemies = listEnemies(combat);
  return enemies.length > 0 && enemies.every(isDefeated);
}

export function summarizeCombat(combat: Combat): CombatSummary {
  const { round, combatants } = combat;
  const characters = combatants.filter(({ refType }) => refType === 'pc');
  const enemies = listEnemies(combat);
  const defeatedEnemies = enemies.filter(isDefeated);
  const rules = combatants[0] && getCombatRules(combatants[0]);
  const rewards = rules?.listRewards(defeatedEnemies, characters.length) ?? [];
  const figures = [
    { label: round === 1 ? 'Round' : 'Rounds', value: String(round) },
    { label: 'Defeated', value: `${defeatedEnemies.length}/${enemies.length}` },
    ...rewards,
  ];
  const treasureTierIndex = rules?.getTreasureTierIndex?.(enemies);
  return { figures, characters, defeatedEnemies, treasureTierIndex };
}
