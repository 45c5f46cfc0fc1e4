import type { Hit } from '../../gameSystems/index.ts';
import type { RollDie } from '../../random/index.ts';
import { createIntegerSchema } from '../../validation/index.ts';
import { isCreature, type Combat, type Combatant } from '../combat.ts';
import { restoreHitPoints, subtractHitPoints } from '../hitPoints.ts';
import { getCombatRules, listCombatantIds, updateCombatants } from './updateCombatants.ts';

export const MAX_AMOUNT = 9999;
const amountSchema = createIntegerSchema(0, MAX_AMOUNT);

export interface HitPointChange {
  combatantIds: readonly string[];
  amount: number;
}

export interface Damage extends HitPointChange {
  /** The circumstances of each target's hit, by id. The default is the system's `defaultHit`. */
  hits?: Readonly<Record<string, Hit>>;
}

/** Validates `amount` and returns the ids of the targets that have HP. */
function listTargetIds(combat: Combat, { combatantIds, amount }: HitPointChange): string[] {
  amountSchema.parse(amount);
  const creatureIds = listCombatantIds(combat.combatants.filter(isCreature));
  return creatureIds.filter((id) => combatantIds.includes(id));
}

export function dealDamage(combat: Combat, damage: Damage, rollDie: RollDie): Combat {
  const [firstCombatant] = combat.combatants;
  if (!firstCombatant) return combat;
  const rules = getCombatRules(firstCombatant);

  const damagedCombat = updateCombatants(combat, listTargetIds(combat, damage), (target) => {
    const hit = damage.hits?.[target.id] ?? rules.defaultHit;
    const { amount, rolls } = rules.adjustDamage(target, damage.amount, hit, rollDie);
    return {
      ...subtractHitPoints(target, amount),
      ...rules.takeDamage(target, amount, hit),
      rolls,
    };
  });
  const combatants = rules.reactToLosses(combat.combatants, damagedCombat.combatants);
  return { ...damagedCombat, combatants };
}

/** Returns the lowest and highest HP that `target` can have left, since armor may be rolled. */
export function predictHp(target: Combatant, amount: number, hit: Hit): [number, number] {
  function getHp(rollDie: RollDie): number {
    const damage = getCombatRules(target).adjustDamage(target, amount, hit, rollDie);
    return subtractHitPoints(target, damage.amount).hp;
  }
  return [getHp(() => 1), getHp((sideCount) => sideCount)];
}

export function healCombatants(combat: Combat, healing: HitPointChange): Combat {
  return updateCombatants(combat, listTargetIds(combat, healing), (target) => {
    const hitPoints = restoreHitPoints(target, healing.amount);
    if (target.hp > 0 || hitPoints.hp === 0) return hitPoints;
    const stats = getCombatRules(target).clearZeroHpStats(target.stats);
    return { ...hitPoints, status: null, stats };
  });
}

/** Temporary HP do not stack: `amount` replaces them. */
export function assignTempHp(combat: Combat, change: HitPointChange): Combat {
  return updateCombatants(combat, listTargetIds(combat, change), () => ({ tempHp: change.amount }));
}
