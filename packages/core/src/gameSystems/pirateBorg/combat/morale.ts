import { rollDice } from '../../../dice/index.ts';
import type { RollDie } from '../../../random/index.ts';
import { createRollPart } from '../../rollParts.ts';
import type { MoraleTrigger, PirateBorgChanges, PirateBorgCombatant } from './types.ts';

type Group = readonly PirateBorgCombatant[];

export const MORALE_PROMPT_TITLES: Record<MoraleTrigger, string> = {
  leaderDown: 'Morale: their leader is down',
  halfDown: 'Morale: half of them are down',
  badlyHurt: 'Morale: down to a third of its HP',
};

function isFighting({ hp, status }: PirateBorgCombatant): boolean {
  return hp > 0 && status === null;
}

function listTriggers(group: Group): MoraleTrigger[] {
  const fighters = group.filter(isFighting);
  const triggers: MoraleTrigger[] = [];
  if (group.some(({ stats, hp }) => stats.isLeader && hp === 0)) triggers.push('leaderDown');
  if (fighters.length <= group.length / 2) triggers.push('halfDown');
  if (fighters.length === 1 && fighters.every(({ hp, maxHp }) => hp <= maxHp / 3)) {
    triggers.push('badlyHurt');
  }
  return triggers;
}

function listEnemies(combatants: Group): Group {
  return combatants.filter(({ side }) => side === 'enemies');
}

/** Marks the enemies that have to test morale because a trigger has just become true. */
export function triggerMorale(previousCombatants: Group, combatants: Group): Group {
  const previousTriggers = listTriggers(listEnemies(previousCombatants));
  const moraleTrigger = listTriggers(listEnemies(combatants)).find(
    (trigger) => !previousTriggers.includes(trigger),
  );
  if (!moraleTrigger) return combatants;

  return combatants.map((combatant) => {
    const { side, stats } = combatant;
    const isTested = side === 'enemies' && stats.morale !== null && isFighting(combatant);
    return isTested ? { ...combatant, stats: { ...stats, moraleTrigger } } : combatant;
  });
}

/** Morale fails when 2d6 exceeds the score. A d6 then decides between flight and surrender. */
export function rollMorale(combatant: PirateBorgCombatant, rollDie: RollDie): PirateBorgChanges {
  const stats = { ...combatant.stats, moraleTrigger: null };
  if (stats.morale === null) return { stats };

  const title = `Morale ${stats.morale}`;
  const test = rollDice('2d6', rollDie);
  if (test.total <= stats.morale) {
    return { stats, rolls: [{ title, parts: [createRollPart(test, 'holds')] }] };
  }
  const choice = rollDice('d6', rollDie);
  const isFleeing = choice.total <= 3;
  const parts = [
    createRollPart(test, 'fails'),
    createRollPart(choice, isFleeing ? 'flees' : 'surrenders'),
  ];
  return { stats, status: isFleeing ? 'fled' : 'surrendered', rolls: [{ title, parts }] };
}
