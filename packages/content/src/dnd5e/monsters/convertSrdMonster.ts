import { formatDiceExpression, formatModifier, parseDiceExpression } from '@tableside/core/dice';
import {
  DND5E_ABILITIES,
  findChallengeByValue,
  getAbilityModifier,
  getChallengeXp,
  isSpellcastingTrait,
  type Dnd5eFeature,
  type Dnd5eStatblock,
} from '@tableside/core/gameSystems';
import { capitalizeText } from '@tableside/core/text';
import type { SrdMonster } from './srdMonsters.ts';

const SKILL_PREFIX = 'Skill: ';
const LEGENDARY_ACTION_COUNT = 3;
/** Optional rules that the package includes and SRD 5.1 does not. */
const VARIANT_FEATURE_PATTERN = /^Variant:|\bCoven\b/;

function convertType({ type, subtype }: SrdMonster): Pick<Dnd5eStatblock, 'type' | 'subtype'> {
  if (type.startsWith('swarm')) return { type: 'Beast', subtype: 'swarm' };
  return { type: capitalizeText(type), subtype: subtype ?? '' };
}

function convertChallenge({ name, challenge_rating: value }: SrdMonster): string {
  const challenge = findChallengeByValue(value);
  if (challenge === undefined) throw new RangeError(`${name} has challenge_rating ${value}`);
  return challenge;
}

function formatHitDice({ hit_dice: dice, constitution }: SrdMonster): string {
  const modifier = Number.parseInt(dice, 10) * getAbilityModifier(constitution);
  return formatDiceExpression({ ...parseDiceExpression(dice), modifier });
}

function formatSpeed({ speed: { walk = '0 ft.', hover, ...otherModes } }: SrdMonster): string {
  const otherSpeeds = Object.entries(otherModes).map(([mode, distance]) =>
    mode === 'fly' && hover ? `fly ${distance} (hover)` : `${mode} ${distance}`,
  );
  return [walk, ...otherSpeeds.sort()].join(', ');
}

function convertSaves({ proficiencies }: SrdMonster): Dnd5eStatblock['saves'] {
  const saves: Dnd5eStatblock['saves'] = {};
  for (const ability of DND5E_ABILITIES) {
    const save = proficiencies.find(
      ({ name }) => name === `Saving Throw: ${ability.toUpperCase()}`,
    );
    if (save) saves[ability] = save.value;
  }
  return saves;
}

function formatSkills({ proficiencies }: SrdMonster): string {
  return proficiencies
    .filter(({ name }) => name.startsWith(SKILL_PREFIX))
    .map(({ name, value }) => `${name.slice(SKILL_PREFIX.length)} ${formatModifier(value)}`)
    .join(', ');
}

function formatSenses({ senses: { passive_perception: passive, ...ranges } }: SrdMonster): string {
  const specialSenses = Object.entries(ranges).map(([sense, range]) => `${sense} ${range}`);
  return [...specialSenses, `passive Perception ${passive}`].join(', ');
}

/** Separates a qualified entry, such as "slashing from nonmagical attacks", with a semicolon. */
function formatDamageTypes(entries: readonly string[]): string {
  const plainEntries = entries.filter((entry) => !entry.includes(' '));
  const qualifiedEntries = entries
    .filter((entry) => entry.includes(' '))
    // The package predates the erratum that extended these defences from weapons to all attacks.
    .map((entry) => entry.replace(/(damage )?from nonmagical weapons/, 'from nonmagical attacks'));
  return [plainEntries.join(', '), ...qualifiedEntries].filter(Boolean).join('; ');
}

function formatConditionImmunities({ condition_immunities: conditions }: SrdMonster): string {
  // The package lists deafened as a second blinded.
  return conditions
    .map(({ name }, index) => (name === 'Blinded' && index > 0 ? 'deafened' : name.toLowerCase()))
    .join(', ');
}

function convertFeature({ name, desc }: SrdMonster['actions'][number]): Dnd5eFeature {
  const feature = {
    name: name.replace('/day', '/Day').replace(/\.$/, ''),
    text: desc
      .replace(/\s*\n\s*(- )?/g, '\n')
      .replace(/ +/g, ' ')
      .replace(/(\d)- foot/g, '$1-foot')
      .replace(/\bft\.\./g, 'ft.')
      .replace(/^Weapon Attack/, 'Melee Weapon Attack'),
  };
  const lacksFullStop = /[a-z]$/.test(feature.text) && !isSpellcastingTrait(feature);
  return lacksFullStop ? { ...feature, text: `${feature.text}.` } : feature;
}

function convertFeatures(features: SrdMonster['actions']): Dnd5eFeature[] {
  return features.filter(({ name }) => !VARIANT_FEATURE_PATTERN.test(name)).map(convertFeature);
}

export function convertSrdMonster(monster: SrdMonster): Dnd5eStatblock {
  const challenge = convertChallenge(monster);
  const traits = convertFeatures(monster.special_abilities);
  return {
    system: 'dnd5e',
    name: monster.name,
    size: monster.size,
    ...convertType(monster),
    alignment: monster.alignment,
    challenge,
    xp: getChallengeXp(challenge),
    hp: monster.hit_points,
    hitDice: formatHitDice(monster),
    ac: monster.armor_class,
    acNote: '',
    initMod: getAbilityModifier(monster.dexterity),
    speed: formatSpeed(monster),
    abilities: {
      str: monster.strength,
      dex: monster.dexterity,
      con: monster.constitution,
      int: monster.intelligence,
      wis: monster.wisdom,
      cha: monster.charisma,
    },
    saves: convertSaves(monster),
    skills: formatSkills(monster),
    vulnerabilities: formatDamageTypes(monster.damage_vulnerabilities),
    resistances: formatDamageTypes(monster.damage_resistances),
    immunities: formatDamageTypes(monster.damage_immunities),
    conditionImmunities: formatConditionImmunities(monster),
    senses: formatSenses(monster),
    languages: monster.languages,
    traits: traits.filter((trait) => !isSpellcastingTrait(trait)),
    spellcasting: traits.filter(isSpellcastingTrait),
    actions: convertFeatures(monster.actions),
    bonusActions: [],
    reactions: convertFeatures(monster.reactions),
    legendaryActions: convertFeatures(monster.legendary_actions),
    legendaryActionCount: monster.legendary_actions.length > 0 ? LEGENDARY_ACTION_COUNT : 0,
  };
}
