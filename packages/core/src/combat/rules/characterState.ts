import { dequal } from 'dequal/lite';
import type { CombatantStats } from '../../gameSystems/index.ts';
import { selectConditionsAtHp } from '../../party/index.ts';
import type { CharacterState, Combatant } from '../combat.ts';
import { getCombatRules } from './updateCombatants.ts';

type CharacterFields = Pick<Combatant, 'hp' | 'stats' | 'status' | 'conditions' | 'initialState'>;

/** Returns the fields of a character that joins a fight in `state`. */
export function createCharacterFields(state: CharacterState): CharacterFields {
  const { hp, conditions } = state;
  const { zeroHpConditions } = getCombatRules(state);
  const restoredConditions = zeroHpConditions.filter(
    ({ name }) => hp === 0 && conditions.includes(name),
  );
  const stats: CombatantStats = { ...state.stats };
  for (const condition of restoredConditions) Object.assign(stats, condition.stats);

  return {
    hp,
    stats,
    status: restoredConditions.find(({ status }) => status)?.status ?? null,
    conditions: conditions
      .filter((name) => zeroHpConditions.every((condition) => condition.name !== name))
      .map((name) => ({ name, expiry: null })),
    initialState: state,
  };
}

/** Lists what outlasts the fight: the state at 0 HP, and conditions without a duration. */
export function listLastingConditions(row: Combatant): string[] {
  return [
    ...getCombatRules(row).zeroHpConditions.filter((condition) => condition.appliesTo(row)),
    ...row.conditions.filter(({ expiry }) => expiry === null),
  ].map(({ name }) => name);
}

/** Returns the fields of `final` whose values differ in `initial`. */
function selectChangedFields<Fields extends object>(initial: Fields, final: Fields): object {
  return Object.fromEntries(
    Object.entries(final).filter(([key, value]) => !dequal(value, initial[key as keyof Fields])),
  );
}

/**
 * Applies what the fight has changed about `row` to `partyState`. Every other value is kept, since
 * the GM may have edited the character during the fight.
 */
export function mergeCharacterState(row: Combatant, partyState: CharacterState): CharacterState {
  const { initialState = partyState, hp, stats } = row;
  const conditions = listLastingConditions(row);
  const merged = { ...partyState, ...selectChangedFields(initialState, { hp, conditions, stats }) };
  return {
    hp: merged.hp,
    conditions: selectConditionsAtHp(merged.conditions, merged.hp),
    stats: { ...partyState.stats, ...selectChangedFields(initialState.stats, stats) },
  };
}
