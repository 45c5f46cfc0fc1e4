import { getAbilityModifier, type Dnd5eAbility } from '../../../gameSystems/index.ts';
import { sumValues } from '../../../math/index.ts';
import {
  createDnd5eSheetDraft,
  type CharacterSheetDraft,
} from '../../drafts/characterSheetDraft.ts';
import {
  ABILITY_NAMES,
  formatClasses,
  getProficiencyBonus,
  mapAbilities,
  PASSIVE_SCORE_BASE,
} from '../dnd5eRules.ts';
import { validateData } from '../json.ts';
import { getAbilityScore } from './abilityScores.ts';
import { findAdjustment } from './adjustments.ts';
import { getArmorClass } from './armorClass.ts';
import { characterSchema, getStatId, type Character } from './characterSchema.ts';
import {
  filterModifiers,
  getAmount,
  hasModifier,
  listActiveModifiers,
  sumBonuses,
  type CharacterBuild,
} from './modifiers.ts';

const PERCEPTION_SKILL_ID = 14;
/** The multiplier of the proficiency bonus, by the proficiency level that a player has set. */
const PROFICIENCY_MULTIPLIERS = new Map<number | undefined, number>([
  [1, 0],
  [2, 0.5],
  [3, 1],
  [4, 2],
]);

interface Roll {
  kind: 'save' | 'skill';
  /** The id under which the player's adjustments to this roll are stored. */
  valueId: number;
  ability: Dnd5eAbility;
  /** The `subType` of each modifier that applies. */
  subTypes: string[];
}

function createBuild(character: Character): CharacterBuild {
  const modifiers = listActiveModifiers(character);
  const level = sumValues(character.classes.map((characterClass) => characterClass.level));
  return {
    character,
    modifiers,
    level,
    proficiencyBonus: getProficiencyBonus(level),
    abilityModifiers: mapAbilities((ability) =>
      getAbilityModifier(getAbilityScore(character, modifiers, ability)),
    ),
  };
}

function getMaxHp(build: CharacterBuild): number {
  const { character, level } = build;
  if (character.overrideHitPoints) return character.overrideHitPoints;

  const perLevelBonuses = filterModifiers(build.modifiers, 'bonus', 'hit-points-per-level').map(
    (modifier) => getAmount(build, modifier) * (modifier.classLevel ?? level),
  );
  return (
    character.baseHitPoints +
    build.abilityModifiers.con * level +
    sumValues(perLevelBonuses) +
    sumBonuses(build, 'hit-points') +
    (character.bonusHitPoints ?? 0)
  );
}

function getProficiencyAmount(build: CharacterBuild, subTypes: readonly string[]): number {
  const { proficiencyBonus } = build;
  const hasType = (type: string): boolean =>
    subTypes.some((subType) => hasModifier(build, type, subType));

  if (hasType('expertise')) return proficiencyBonus * 2;
  if (hasType('proficiency')) return proficiencyBonus;
  if (hasType('half-proficiency-round-up')) return Math.ceil(proficiencyBonus / 2);
  return hasType('half-proficiency') ? Math.floor(proficiencyBonus / 2) : 0;
}

function getRollModifier(
  build: CharacterBuild,
  { kind, valueId, ability, subTypes }: Roll,
): number {
  const { character } = build;
  const override = findAdjustment(character, `${kind}Override`, valueId);
  if (override !== undefined) return override;

  const multiplier = PROFICIENCY_MULTIPLIERS.get(
    findAdjustment(character, `${kind}ProficiencyLevel`, valueId),
  );
  const proficiencyAmount =
    multiplier === undefined
      ? getProficiencyAmount(build, subTypes)
      : Math.floor(build.proficiencyBonus * multiplier);
  return (
    build.abilityModifiers[ability] +
    proficiencyAmount +
    sumBonuses(build, ...subTypes) +
    (findAdjustment(character, `${kind}MiscBonus`, valueId) ?? 0) +
    (findAdjustment(character, `${kind}MagicBonus`, valueId) ?? 0)
  );
}

function getSave(build: CharacterBuild, ability: Dnd5eAbility): number {
  const subTypes = [`${ABILITY_NAMES[ability]}-saving-throws`, 'saving-throws'];
  return getRollModifier(build, { kind: 'save', valueId: getStatId(ability), ability, subTypes });
}

function getInitiative(build: CharacterBuild): number {
  return (
    build.abilityModifiers.dex +
    getProficiencyAmount(build, ['initiative']) +
    sumBonuses(build, 'initiative')
  );
}

function getPassivePerception(build: CharacterBuild): number {
  const perception = getRollModifier(build, {
    kind: 'skill',
    valueId: PERCEPTION_SKILL_ID,
    ability: 'wis',
    subTypes: ['perception', 'wisdom-ability-checks', 'ability-checks'],
  });
  return (
    findAdjustment(build.character, 'passivePerceptionOverride') ??
    PASSIVE_SCORE_BASE + perception + sumBonuses(build, 'passive-perception')
  );
}

/** Derives the totals of a D&D Beyond character, none of which its JSON holds. */
export function readCharacter(data: unknown): CharacterSheetDraft {
  const character = validateData(characterSchema, data, 'D&D Beyond character');
  const build = createBuild(character);
  return createDnd5eSheetDraft({
    name: character.name,
    class: formatClasses(
      character.classes.map(({ definition, level }) => ({ name: definition.name, level })),
    ),
    level: build.level,
    maxHp: getMaxHp(build),
    ac: getArmorClass(build),
    initMod: getInitiative(build),
    passivePerception: getPassivePerception(build),
    saves: mapAbilities((ability) => getSave(build, ability)),
  });
}
