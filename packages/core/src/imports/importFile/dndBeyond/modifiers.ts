import { DND5E_ABILITIES } from '../../../gameSystems/index.ts';
import { sumValues } from '../../../math/index.ts';
import { type AbilityValues } from '../dnd5eRules.ts';
import type { Character, CharacterClass, Item, Modifier } from './characterSchema.ts';

const CLASS_FEATURE_COMPONENT_TYPE_ID = 12_168_134;
const PROFICIENCY_BONUS_TYPE = 1;

export interface ActiveModifier extends Modifier {
  /** The level of the class whose feature grants the modifier. */
  classLevel?: number;
}

/** A character with the intermediate values on which every total depends. */
export interface CharacterBuild {
  character: Character;
  modifiers: ActiveModifier[];
  abilityModifiers: AbilityValues;
  level: number;
  proficiencyBonus: number;
}

function isScoreModifier({ subType }: Modifier): boolean {
  return /-score(?:-maximum)?$/.test(subType ?? '');
}

/** A restriction is a condition, unless it only states how high an ability score can rise. */
function isUnconditional(modifier: Modifier): boolean {
  const restriction = modifier.restriction?.trim();
  return !restriction || (isScoreModifier(modifier) && /maximum|higher/i.test(restriction));
}

function listSpeciesModifiers({ background, modifiers }: Character): Modifier[] {
  // In the 2024 rules, a background's score increases replace those of the species.
  const hasBackgroundScores = background?.definition?.grantedFeats.some(({ name }) =>
    name.includes('Ability Score'),
  );
  return modifiers.race.filter((modifier) => !(hasBackgroundScores && isScoreModifier(modifier)));
}

function isForStartingClassOnly(modifier: Modifier, requiredLevel: number): boolean {
  if (requiredLevel > 1 || modifier.type !== 'proficiency') return false;
  return modifier.availableToMulticlass === false || /saving-throws$/.test(modifier.subType ?? '');
}

function listClassModifiers(character: Character): ActiveModifier[] {
  const replacedFeatureIds = new Set(
    character.optionalClassFeatures.flatMap((feature) => feature.affectedClassFeatureId ?? []),
  );
  const featuresById = new Map<
    Modifier['componentId'],
    { id: number; requiredLevel: number; owner: CharacterClass }
  >();
  for (const owner of character.classes) {
    for (const {
      definition: { id, requiredLevel },
    } of owner.classFeatures) {
      featuresById.set(id, { id, requiredLevel: requiredLevel ?? 1, owner });
    }
  }

  return character.modifiers.class.flatMap((modifier) => {
    const feature = featuresById.get(modifier.componentId);
    if (!feature || modifier.componentTypeId !== CLASS_FEATURE_COMPONENT_TYPE_ID) return modifier;

    const { id, requiredLevel, owner } = feature;
    if (requiredLevel > owner.level || replacedFeatureIds.has(id)) return [];
    if (owner.isStartingClass === false && isForStartingClassOnly(modifier, requiredLevel))
      return [];
    return { ...modifier, classLevel: owner.level };
  });
}

function listItemModifiers({ equipped, isAttuned, definition }: Item): Modifier[] {
  const isInUse = equipped || definition.canEquip === false;
  if (!isInUse || definition.isConsumable) return [];
  return definition.grantedModifiers.filter(
    (modifier) => isAttuned || !definition.canAttune || modifier.requiresAttunement === false,
  );
}

/** Lists the modifiers that always apply. The file also holds inactive and conditional ones. */
export function listActiveModifiers(character: Character): ActiveModifier[] {
  return [
    ...listSpeciesModifiers(character),
    ...listClassModifiers(character),
    ...character.modifiers.background,
    ...character.modifiers.feat,
    ...character.inventory.flatMap(listItemModifiers),
  ].filter(isUnconditional);
}

export function filterModifiers(
  modifiers: readonly ActiveModifier[],
  type: string,
  subType: string,
): ActiveModifier[] {
  return modifiers.filter((modifier) => modifier.type === type && modifier.subType === subType);
}

export function hasModifier({ modifiers }: CharacterBuild, type: string, subType: string): boolean {
  return filterModifiers(modifiers, type, subType).length > 0;
}

export function getAmount(build: CharacterBuild, { value, statId, bonusTypes }: Modifier): number {
  const ability = DND5E_ABILITIES[(statId ?? 0) - 1];
  const abilityModifier = ability ? build.abilityModifiers[ability] : 0;
  const proficiencyBonus = bonusTypes.includes(PROFICIENCY_BONUS_TYPE) ? build.proficiencyBonus : 0;
  return (value ?? 0) + abilityModifier + proficiencyBonus;
}

export function listAmounts(build: CharacterBuild, type: string, subType: string): number[] {
  return (
    filterModifiers(build.modifiers, type, subType)
      // A modifier with dice, such as healing, is rolled and is no part of a total.
      .filter((modifier) => !modifier.dice)
      .map((modifier) => getAmount(build, modifier))
  );
}

export function sumBonuses(build: CharacterBuild, ...subTypes: string[]): number {
  return sumValues(subTypes.flatMap((subType) => listAmounts(build, 'bonus', subType)));
}
