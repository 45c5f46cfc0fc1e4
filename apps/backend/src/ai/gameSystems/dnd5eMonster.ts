import { formatDiceExpression, formatModifier, getDiceAverage } from '@tableside/core/dice';
import {
  EMPTY_DND5E_STATBLOCK,
  getAbilityModifier,
  getChallengeValue,
  getChallengeXp,
  type Dnd5eFeature,
  type Dnd5eSize,
  type Dnd5eStatblock,
} from '@tableside/core/gameSystems';
import { getProficiencyBonus } from '@tableside/core/imports';
import { createAnswerFormat } from '../modelClient.ts';
import type { AskModel } from '../modes/common.ts';
import { dnd5eConceptSchema, type Dnd5eConcept } from './dnd5eConcept.ts';

const CONCEPT_FORMAT = createAnswerFormat(dnd5eConceptSchema);

const SIDE_COUNTS: Record<Dnd5eSize, { hitDie: number; damageDie: number }> = {
  Tiny: { hitDie: 4, damageDie: 4 },
  Small: { hitDie: 6, damageDie: 6 },
  Medium: { hitDie: 8, damageDie: 6 },
  Large: { hitDie: 10, damageDie: 8 },
  Huge: { hitDie: 12, damageDie: 10 },
  Gargantuan: { hitDie: 20, damageDie: 12 },
};
const MIN_MULTIATTACK_CHALLENGE = 2;
const RANGE_TEXTS = { Melee: 'reach 5 ft.', Ranged: 'range 60/120 ft.' };

interface Baseline {
  hp: number;
  damagePerRound: number;
  proficiencyBonus: number;
}

/** Approximates the SRD's monsters of `challengeValue`. */
function getBaseline(challengeValue: number): Baseline {
  const isFractional = challengeValue < 1;
  return {
    hp: isFractional ? 4 + 36 * challengeValue : 15 + 15 * challengeValue,
    damagePerRound: isFractional ? 2 + 12 * challengeValue : 5 + 5 * challengeValue,
    proficiencyBonus: getProficiencyBonus(challengeValue),
  };
}

/** Returns the number of dice, at least one, whose averages come closest to `targetTotal`. */
function fitDiceCount(targetTotal: number, averagePerDie: number): number {
  return Math.max(1, Math.round(targetTotal / averagePerDie));
}

function createRoll(
  count: number,
  sideCount: number,
  modifier: number,
): { average: number; dice: string } {
  const expression = { terms: [{ count, sideCount, keep: null, multiplier: 1 }], modifier };
  return {
    average: Math.max(1, Math.floor(getDiceAverage(expression))),
    dice: formatDiceExpression(expression),
  };
}

function formatDamage(targetAverage: number, sideCount: number, modifier: number): string {
  const count = fitDiceCount(targetAverage - modifier, (sideCount + 1) / 2);
  const { average, dice } = createRoll(count, sideCount, modifier);
  return `${average} (${dice})`;
}

function createActions(concept: Dnd5eConcept): Dnd5eFeature[] {
  const { abilities, areaAttack } = concept;
  const challengeValue = getChallengeValue(concept.challenge);
  const { damagePerRound, proficiencyBonus } = getBaseline(challengeValue);
  const hasMultiattack = challengeValue >= MIN_MULTIATTACK_CHALLENGE;
  const damagePerAttack = hasMultiattack ? damagePerRound / 2 : damagePerRound;
  const actions: Dnd5eFeature[] = [];

  if (hasMultiattack)
    actions.push({ name: 'Multiattack', text: 'The creature makes two attacks.' });
  for (const { name, range, damageType } of concept.attacks) {
    const score = range === 'Melee' ? Math.max(abilities.str, abilities.dex) : abilities.dex;
    const modifier = getAbilityModifier(score);
    const damage = formatDamage(damagePerAttack, SIDE_COUNTS[concept.size].damageDie, modifier);
    actions.push({
      name,
      text:
        `${range} Weapon Attack: ${formatModifier(modifier + proficiencyBonus)} to hit,` +
        ` ${RANGE_TEXTS[range]}, one target. Hit: ${damage} ${damageType} damage.`,
    });
  }
  if (areaAttack !== null) {
    const saveDc = 8 + proficiencyBonus + getAbilityModifier(abilities.con);
    actions.push({
      name: `${areaAttack.name} (Recharge 5–6)`,
      text:
        `Each creature in a 15-foot cone must make a DC ${saveDc} ${areaAttack.savingThrow} saving` +
        ` throw, taking ${formatDamage(damagePerRound, 6, 0)} ${areaAttack.damageType} damage on a` +
        ' failed save, or half as much damage on a successful one.',
    });
  }
  return actions;
}

export function createDnd5eStatblock(concept: Dnd5eConcept): Dnd5eStatblock {
  const { name, size, type, alignment, challenge, abilities, languages, traits } = concept;
  const dexModifier = getAbilityModifier(abilities.dex);
  const conModifier = getAbilityModifier(abilities.con);
  const { hitDie } = SIDE_COUNTS[size];
  const targetHp = getBaseline(getChallengeValue(challenge)).hp;
  const hitDiceCount = fitDiceCount(targetHp, (hitDie + 1) / 2 + conModifier);
  const hitPoints = createRoll(hitDiceCount, hitDie, hitDiceCount * conModifier);
  const passivePerception = `passive Perception ${10 + getAbilityModifier(abilities.wis)}`;

  return {
    ...EMPTY_DND5E_STATBLOCK,
    name,
    size,
    type,
    alignment,
    challenge,
    abilities,
    languages,
    traits,
    xp: getChallengeXp(challenge),
    hp: hitPoints.average,
    hitDice: hitPoints.dice,
    ac: 10 + dexModifier + concept.naturalArmorBonus,
    acNote: concept.naturalArmorBonus > 0 ? 'natural armor' : '',
    initMod: dexModifier,
    speed: concept.extraMovement === 'none' ? '30 ft.' : `30 ft., ${concept.extraMovement} 30 ft.`,
    senses: concept.hasDarkvision ? `darkvision 60 ft., ${passivePerception}` : passivePerception,
    actions: createActions(concept),
  };
}

export async function generateDnd5eMonster(
  prompt: string,
  askModel: AskModel,
): Promise<Dnd5eStatblock> {
  const instructions =
    'You design a D&D 5e monster from the description. Use the challenge rating that it names, if' +
    ' any, and ability scores that suit it. Traits hold no attack bonus, damage or DC.';
  return createDnd5eStatblock(await askModel({ format: CONCEPT_FORMAT, instructions, prompt }));
}
