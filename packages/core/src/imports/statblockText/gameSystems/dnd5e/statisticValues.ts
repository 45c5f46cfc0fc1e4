import { formatDiceExpression, tryParseDiceExpression } from '../../../../dice/index.ts';
import {
  DND5E_ABILITIES,
  findChallengeByValue,
  getAbilityModifier,
  getChallengeValue,
  getChallengeXp,
  type Dnd5eStatblock,
} from '../../../../gameSystems/index.ts';
import type { Reading } from '../../../drafts/draft.ts';

export type StatisticValues = Reading<Dnd5eStatblock>['values'];

const ABILITY_NAME = `\\b(${DND5E_ABILITIES.join('|')})[a-z]{0,9}`;
const ABILITY_NAME_PATTERN = new RegExp(ABILITY_NAME, 'g');
const SAVE_PATTERN = new RegExp(`${ABILITY_NAME}:? ?([+-]) ?(\\d{1,2})\\b`, 'g');
const CHALLENGE_PATTERN =
  /^(1\/[248]|0?\.\d{1,3}|\d{1,2})[,;]? ?(\([^()]*\)|XP:? ?[\d,. ]{1,8})?[,;.]? ?(?:PB:? ?\+\d)?$/i;
/** Matches the second rating in "13 (10,000 XP) or 15 (13,000 XP) in lair". */
const LAIR_CHALLENGE_PATTERN = /(?<=\)),? or \d{1,2} \(.{1,80}$/;
const XP_PATTERN = /^\(?(?:XP:? ?)?(\d{1,3}[,. ]\d{3}|\d{1,6})\b/i;
const CONDITION_PATTERN =
  /^(?:blinded|charmed|deafened|exhaustion|frightened|grappled|incapacitated|invisible|paralyzed|petrified|poisoned|prone|restrained|stunned|unconscious)/i;

export function readAc(text: string): StatisticValues {
  const match = /^(\d{1,2})\b[,;]? ?(.*)$/.exec(text);
  if (match === null) return null;
  const [, ac, note] = match;
  return { ac: Number(ac), ...(note && { acNote: note.replace(/^\(([^()]*)\)$/, '$1') }) };
}

export function readHp(text: string): StatisticValues {
  const match = /^(\d{1,4}) ?(?:\(([^()]*)\))?\.?$/.exec(text);
  if (match === null) return null;
  const hitDice = tryParseDiceExpression(match[2] ?? '');
  return { hp: Number(match[1]), ...(hitDice && { hitDice: formatDiceExpression(hitDice) }) };
}

export function readInitiative(text: string): StatisticValues {
  const match = /^([+-]\d{1,2})(?: ?\(\d{1,2}\))?$/.exec(text);
  return match && { initMod: Number(match[1]) };
}

/** Reads a score table in rows or in columns. Either way, names and scores have the same order. */
export function readAbilities(text: string): StatisticValues {
  const names = [...text.toLowerCase().matchAll(ABILITY_NAME_PATTERN)].map(([, name = '']) => name);
  const numbers: string[] = text.replace(/\([^()]{0,6}\)/g, ' ').match(/[+-]?\d+/g) ?? [];
  const scores = numbers.filter((number) => /^[1-9]/.test(number)).map(Number);
  const modifiers = numbers.filter((number) => /^[+0-]/.test(number)).map(Number);
  if (scores.length !== names.length) return null;

  // The 2024 layout follows each score with its modifier and its saving throw.
  const hasSaveColumn = modifiers.length > scores.length;
  if (hasSaveColumn && modifiers.length !== scores.length * 2) return null;
  const proficientSaves = names
    .map((name, index) => [name, modifiers[index * 2 + 1]] as const)
    .filter(([, save], index) => save !== modifiers[index * 2]);

  return {
    abilities: Object.fromEntries(names.map((name, index) => [name, scores[index]])),
    initMod: getAbilityModifier(Number(scores[names.indexOf('dex')])),
    ...(hasSaveColumn && { saves: Object.fromEntries(proficientSaves) }),
  };
}

export function readSaves(text: string): StatisticValues {
  const lowerCaseText = text.toLowerCase();
  if (/\w/.test(lowerCaseText.replace(SAVE_PATTERN, ''))) return null;
  const saves = [...lowerCaseText.matchAll(SAVE_PATTERN)].map(
    ([, ability = '', sign, digits]) => [ability, Number(`${sign}${digits}`)] as const,
  );
  return { saves: Object.fromEntries(saves) };
}

/** Reads the 2024 entry that lists damage types and then, after a semicolon, conditions. */
export function readCombinedImmunities(text: string): StatisticValues {
  const groups = text.split(/; ?/);
  const immunities = groups.filter((group) => !CONDITION_PATTERN.test(group)).join('; ');
  const conditionImmunities = groups.filter((group) => CONDITION_PATTERN.test(group)).join('; ');
  return { ...(immunities && { immunities }), ...(conditionImmunities && { conditionImmunities }) };
}

export function readChallenge(text: string): StatisticValues {
  const [, rating, details = ''] =
    CHALLENGE_PATTERN.exec(text.replace(LAIR_CHALLENGE_PATTERN, '')) ?? [];
  const challenge = rating && findChallengeByValue(getChallengeValue(rating));
  if (!challenge) return null;
  const xpText = XP_PATTERN.exec(details)?.[1];
  return { challenge, xp: xpText ? Number(xpText.replace(/\D/g, '')) : getChallengeXp(challenge) };
}
