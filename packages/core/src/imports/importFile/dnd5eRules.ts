import { formatModifier } from '../../dice/index.ts';
import { DND5E_ABILITIES, type Dnd5eAbility } from '../../gameSystems/index.ts';

export type AbilityValues<Value = number> = Record<Dnd5eAbility, Value>;

export const ABILITY_NAMES: AbilityValues<string> = {
  str: 'strength',
  dex: 'dexterity',
  con: 'constitution',
  int: 'intelligence',
  wis: 'wisdom',
  cha: 'charisma',
};

export const DEFAULT_ABILITY_SCORE = 10;
export const PASSIVE_SCORE_BASE = 10;

const SKILLS: AbilityValues<string[]> = {
  str: ['Athletics'],
  dex: ['Acrobatics', 'Sleight of Hand', 'Stealth'],
  con: [],
  int: ['Arcana', 'History', 'Investigation', 'Nature', 'Religion'],
  wis: ['Animal Handling', 'Insight', 'Medicine', 'Perception', 'Survival'],
  cha: ['Deception', 'Intimidation', 'Performance', 'Persuasion'],
};

export function mapAbilities<Value>(
  getValue: (ability: Dnd5eAbility) => Value,
): AbilityValues<Value> {
  return {
    str: getValue('str'),
    dex: getValue('dex'),
    con: getValue('con'),
    int: getValue('int'),
    wis: getValue('wis'),
    cha: getValue('cha'),
  };
}

/** Returns the ability that is called `name`, or on which the skill called `name` depends. */
export function findAbility(name: string): Dnd5eAbility | undefined {
  return DND5E_ABILITIES.find(
    (ability) => ABILITY_NAMES[ability] === name.toLowerCase() || SKILLS[ability].includes(name),
  );
}

/** Collects the saving throws for which `findBonus` returns a number. */
export function collectSaves(
  findBonus: (ability: Dnd5eAbility) => number | undefined,
): Partial<AbilityValues> {
  return Object.fromEntries(
    Object.entries(mapAbilities(findBonus)).filter(([, bonus]) => bonus !== undefined),
  );
}

/** Lists the skills for which `findBonus` returns a number: "Perception +3, Stealth +6". */
export function formatSkills(findBonus: (skill: string) => number | undefined): string {
  const skills = Object.values(SKILLS).flat().sort();
  return skills
    .flatMap((skill) => {
      const bonus = findBonus(skill);
      return bonus === undefined ? [] : `${skill} ${formatModifier(bonus)}`;
    })
    .join(', ');
}

export function getProficiencyBonus(levelOrChallenge: number): number {
  return Math.max(2, 1 + Math.ceil(levelOrChallenge / 4));
}

/** Returns the greatest of `numbers` and `minimum`. `Math.max` cannot spread a list of any length. */
export function getMaximum(numbers: readonly number[], minimum: number): number {
  return numbers.reduce((maximum, number) => Math.max(maximum, number), minimum);
}

/** Returns "Cleric 12 / Warlock 1". */
export function formatClasses(classes: readonly { name: string; level: number }[]): string {
  return classes.map(({ name, level }) => `${name} ${level}`).join(' / ');
}
