import { ATTACK_BONUS_PATTERN, formatModifier } from '../../../dice/index.ts';
import type { Dnd5eStatblock } from '../../../gameSystems/index.ts';
import type { Reading } from '../../drafts/draft.ts';
import { readSection } from '../../statblockText/gameSystems/dnd5e/readBody.ts';
import { formatAttack, type Damage } from './attackText.ts';
import {
  getModifier,
  getProficiencyAmount,
  listIntegrants,
  type Integrant,
  type Store,
} from './store.ts';

const TITLES_BY_ACTION_TYPE = new Map([
  ['Bonus Action', 'Bonus Actions'],
  ['Reaction', 'Reactions'],
  ['Legendary', 'Legendary Actions'],
  ['Mythic', 'Mythic Actions'],
]);
const DEFAULT_TITLE = 'Actions';

function readDamage(store: Store, damage: Integrant, attackAbility: string): Damage {
  const ability = damage.ability === 'auto' ? attackAbility : damage.ability;
  const bonus = (damage._bonus ?? 0) + getModifier(store, ability);
  const dieCount = damage._diceCount ?? damage.diceCount ?? 1;
  return {
    dice:
      damage.diceSize === ''
        ? String(bonus)
        : `${dieCount}${damage.diceSize}${formatModifier(bonus)}`,
    type: damage.damageType,
  };
}

function readActionText(
  store: Store,
  action: Integrant,
  damage: readonly Integrant[],
  proficiencyBonus: number,
): string {
  const { attack, description, range } = action;
  if (!attack || attack.type.includes('Save') || ATTACK_BONUS_PATTERN.test(description))
    return description;

  const bonus =
    getModifier(store, attack.abilityBonus) +
    getProficiencyAmount(attack.proficiencyLevel, proficiencyBonus) +
    (attack.bonus ?? 0);
  return formatAttack(
    {
      type: attack.type.replace(/ Attack$/, ''),
      bonus: attack.abilityBonus === '' && attack.bonus === undefined ? undefined : bonus,
      range,
      target: '',
      damage: damage.map((entry) => readDamage(store, entry, attack.abilityBonus)),
    },
    description,
  );
}

function groupDamageByParentId(store: Store): Map<string, Integrant[]> {
  const groups = new Map<string, Integrant[]>();
  for (const damage of listIntegrants(store, 'Damage')) {
    const group = groups.get(damage.parentID) ?? [];
    group.push(damage);
    groups.set(damage.parentID, group);
  }
  return groups;
}

export function read2024Features(
  store: Store,
  proficiencyBonus: number,
): Reading<Dnd5eStatblock>[] {
  const traits = listIntegrants(store, 'Features', 'Feature').map(({ name, description }) => ({
    name,
    text: description,
  }));
  const damageByParentId = groupDamageByParentId(store);
  const spellIds = new Set(listIntegrants(store, 'Spell').map(({ id }) => id));
  const actions = listIntegrants(store, 'Action', 'Attack').filter(
    ({ parentID }) => !spellIds.has(parentID),
  );

  const actionReadings = [DEFAULT_TITLE, ...TITLES_BY_ACTION_TYPE.values()].flatMap((title) => {
    const features = actions
      .filter(
        ({ actionType }) => (TITLES_BY_ACTION_TYPE.get(actionType) ?? DEFAULT_TITLE) === title,
      )
      .map((action) => ({
        name: action.name,
        text: readActionText(
          store,
          action,
          damageByParentId.get(action.id) ?? [],
          proficiencyBonus,
        ),
      }));
    return readSection(title, { features });
  });
  return [...readSection('Traits', { features: traits }), ...actionReadings];
}
