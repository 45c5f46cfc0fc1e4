import { dequal } from 'dequal/lite';
import { selectConditionsAtHp } from '../../party/index.ts';
import { capitalizeText } from '../../text/index.ts';
import type { CharacterState, Combatant } from '../combat.ts';
import { listLastingConditions } from '../summary.ts';

/** The statuses that the party stores, capitalised, among a character's conditions. */
const LASTING_STATUSES = ['dead', 'stable'] as const;

type CharacterFields = Pick<Combatant, 'hp' | 'stats' | 'status' | 'conditions' | 'initialState'>;

/** Returns the fields of a character that joins a fight in `state`. */
export function createCharacterFields(state: CharacterState): CharacterFields {
  const { hp, stats, conditions } = state;
  const statusNames = LASTING_STATUSES.map(capitalizeText);
  const status = LASTING_STATUSES.find((name) => conditions.includes(capitalizeText(name)));
  return {
    hp,
    stats,
    status: hp === 0 && status ? status : null,
    conditions: conditions
      .filter((name) => !statusNames.includes(name))
      .map((name) => ({ name, expiry: null })),
    initialState: state,
  };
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
  const { initialState = partyState, hp, stats, status } = row;
  const conditions = [...(status ? [capitalizeText(status)] : []), ...listLastingConditions(row)];
  const merged = { ...partyState, ...selectChangedFields(initialState, { hp, conditions, stats }) };
  return {
    hp: merged.hp,
    conditions: selectConditionsAtHp(merged.conditions, merged.hp),
    stats: { ...partyState.stats, ...selectChangedFields(initialState.stats, stats) },
  };
}
