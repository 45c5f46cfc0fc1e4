import { dealDamage } from '../../../../combat/rules/damage.ts';
import { createCombat, createFixedRoller } from '../../../../combat/testing/fixtures.ts';
import { DND5E_COMBAT_RULES as rules } from '../rules.ts';

export function performAction(combatant, action, ...faces) {
  return { ...combatant, ...rules.performAction(combatant, action, createFixedRoller(...faces)) };
}

export function damageTarget(target, amount, hit = {}) {
  const damage = {
    combatantIds: [target.id],
    amount,
    hits: { [target.id]: { ...rules.defaultHit, ...hit } },
  };
  return dealDamage(createCombat([target]), damage, createFixedRoller()).combatants[0];
}
