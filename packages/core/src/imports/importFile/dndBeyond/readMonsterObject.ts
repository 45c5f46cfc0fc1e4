import { z } from 'zod';
import {
  DND5E_ABILITIES,
  DND5E_CHALLENGES,
  getAbilityModifier,
  getChallengeValue,
  getChallengeXp,
  type Dnd5eAbility,
  type Dnd5eStatblock,
} from '../../../gameSystems/index.ts';
import { convertHtmlToText } from '../../../richText/index.ts';
import { readField, type Reading } from '../../drafts/draft.ts';
import { createDnd5eMonsterDraft, type Dnd5eMonsterDraft } from '../../drafts/monsterDraft.ts';
import { readSection } from '../../statblockText/gameSystems/dnd5e/readBody.ts';
import { getProficiencyBonus, mapAbilities } from '../dnd5eRules.ts';
import { createListSchema, validateData } from '../json.ts';
import { getStatId } from './characterSchema.ts';
import { groupFeatures, htmlSchema, parseParagraphs } from './paragraphs.ts';

const UNUSED_CHALLENGE_ID = 28;
const SIZES_BY_ID: Record<number, string> = {
  2: 'Tiny',
  3: 'Small',
  4: 'Medium',
  5: 'Large',
  6: 'Huge',
  7: 'Gargantuan',
  10: 'Medium',
};
const TYPES_BY_ID: Record<number, string> = {
  1: 'Aberration',
  2: 'Beast',
  3: 'Celestial',
  4: 'Construct',
  6: 'Dragon',
  7: 'Elemental',
  8: 'Fey',
  9: 'Fiend',
  10: 'Giant',
  11: 'Humanoid',
  13: 'Monstrosity',
  14: 'Ooze',
  15: 'Plant',
  16: 'Undead',
};
const SPEED_PREFIXES_BY_ID: Record<number, string> = {
  2: 'burrow ',
  3: 'climb ',
  4: 'fly ',
  5: 'swim ',
};

const optionalHtmlSchema = htmlSchema.nullish().transform((html) => html ?? '');

const monsterSchema = z.object({
  name: z.string(),
  sizeId: z.number().default(0),
  typeId: z.number().default(0),
  challengeRatingId: z.number(),
  armorClass: z.number(),
  armorClassDescription: z.string().nullish(),
  averageHitPoints: z.number(),
  hitPointDice: z.object({ diceString: z.string() }).nullish(),
  initiativeBonus: z.number().nullish(),
  passivePerception: z.number().nullish(),
  stats: createListSchema(z.object({ statId: z.number(), value: z.number() })).refine(
    (stats) => stats.length === DND5E_ABILITIES.length,
  ),
  savingThrows: createListSchema(
    z.object({ statId: z.number(), bonusModifier: z.number().nullish() }),
  ),
  movements: createListSchema(z.object({ movementId: z.number(), speed: z.number() })),
  damageAdjustments: createListSchema(z.unknown()),
  languageDescription: optionalHtmlSchema,
  skillsHtml: optionalHtmlSchema,
  sensesHtml: optionalHtmlSchema,
  conditionImmunitiesHtml: optionalHtmlSchema,
  specialTraitsDescription: optionalHtmlSchema,
  actionsDescription: optionalHtmlSchema,
  bonusActionsDescription: optionalHtmlSchema,
  reactionsDescription: optionalHtmlSchema,
  legendaryActionsDescription: optionalHtmlSchema,
  mythicActionsDescription: optionalHtmlSchema,
});
type Monster = z.infer<typeof monsterSchema>;

function getScore(monster: Monster, ability: Dnd5eAbility): number {
  return monster.stats.find(({ statId }) => statId === getStatId(ability))?.value ?? 0;
}

/** Reads the challenge rating, and the saving throws whose proficiency bonus depends on it. */
function readChallengeAndSaves(monster: Monster): Reading<Dnd5eStatblock>[] {
  const id = monster.challengeRatingId;
  const challenge = DND5E_CHALLENGES[id < UNUSED_CHALLENGE_ID ? id - 1 : id - 2];
  if (challenge === undefined || id === UNUSED_CHALLENGE_ID) return [];

  const proficiencyBonus = getProficiencyBonus(getChallengeValue(challenge));
  const saves: Dnd5eStatblock['saves'] = {};
  for (const { statId, bonusModifier } of monster.savingThrows) {
    const ability = DND5E_ABILITIES[statId - 1];
    if (ability === undefined) continue;
    saves[ability] =
      getAbilityModifier(getScore(monster, ability)) + proficiencyBonus + (bonusModifier ?? 0);
  }
  return [
    readField('Challenge', 'challenge', challenge),
    readField('XP', 'xp', getChallengeXp(challenge)),
    readField('Saving throws', 'saves', saves),
  ];
}

function readFeatures(monster: Monster): Reading<Dnd5eStatblock>[] {
  const htmlByTitle = {
    Traits: monster.specialTraitsDescription,
    Actions: monster.actionsDescription,
    'Bonus Actions': monster.bonusActionsDescription,
    Reactions: monster.reactionsDescription,
    'Legendary Actions': monster.legendaryActionsDescription,
    'Mythic Actions': monster.mythicActionsDescription,
  };
  return Object.entries(htmlByTitle).flatMap(([title, html]) =>
    readSection(title, groupFeatures(parseParagraphs(html))),
  );
}

/** Reads a monster as D&D Beyond's monster service returns it. */
export function readMonsterObject(data: unknown): Dnd5eMonsterDraft {
  const monster = validateData(monsterSchema, data, 'D&D Beyond monster');
  const { passivePerception } = monster;
  const senses = [
    convertHtmlToText(monster.sensesHtml),
    passivePerception && `passive Perception ${passivePerception}`,
  ];
  const speeds = monster.movements.map(
    ({ movementId, speed }) => `${SPEED_PREFIXES_BY_ID[movementId] ?? ''}${speed} ft.`,
  );

  const draft = createDnd5eMonsterDraft([
    readField('Name', 'name', monster.name),
    readField('Size', 'size', SIZES_BY_ID[monster.sizeId]),
    readField('Type', 'type', TYPES_BY_ID[monster.typeId]),
    readField('AC', 'ac', monster.armorClass),
    readField('Armor', 'acNote', monster.armorClassDescription?.trim().replace(/^\((.*)\)$/, '$1')),
    readField('HP', 'hp', monster.averageHitPoints),
    readField('Hit dice', 'hitDice', monster.hitPointDice?.diceString),
    readField(
      'Initiative',
      'initMod',
      monster.initiativeBonus ?? getAbilityModifier(getScore(monster, 'dex')),
    ),
    readField('Speed', 'speed', speeds.join(', ')),
    readField(
      'Abilities',
      'abilities',
      mapAbilities((ability) => getScore(monster, ability)),
    ),
    readField('Skills', 'skills', convertHtmlToText(monster.skillsHtml)),
    readField(
      'Condition immunities',
      'conditionImmunities',
      convertHtmlToText(monster.conditionImmunitiesHtml),
    ),
    readField('Senses', 'senses', senses.filter(Boolean).join(', ')),
    readField('Languages', 'languages', convertHtmlToText(monster.languageDescription)),
    ...readChallengeAndSaves(monster),
    ...readFeatures(monster),
  ]);
  // They are ids into a table that only the service holds.
  if (monster.damageAdjustments.length > 0)
    draft.unreadFields.push('vulnerabilities', 'resistances', 'immunities');
  return draft;
}
