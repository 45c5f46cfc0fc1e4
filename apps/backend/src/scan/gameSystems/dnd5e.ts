import { DND5E_ABILITIES } from '@tableside/core/gameSystems';
import { z } from 'zod';
import { createFormReader, parseNumber, type Phrase } from '../formReader.ts';
import { getGaps, getHeight } from '../textRegions.ts';
import {
  MAX_HP_LABEL,
  NAME_LABEL,
  scannedNumberSchema,
  scannedTextSchema,
  type CharacterReader,
} from './characterReader.ts';

const LABELS = {
  name: NAME_LABEL,
  classAndLevel: 'class ?(?:&|and|/) ?level',
  class: '(?<!armou?r )class',
  level: '(?<!(?:&|and|/|spell) ?)level',
  maxHp: MAX_HP_LABEL,
  ac: 'armou?r(?: class)?|AC',
  initMod: 'initiative',
  passivePerception: 'passive (?:wisdom )?\\(?perception\\)?',
};
const ABILITY_NAMES = 'strength|dexterity|constitution|intelligence|wisdom|charisma';
const OTHER_LABELS =
  `${ABILITY_NAMES}|${DND5E_ABILITIES.join('|')}|player(?: name)?|race|species|background|` +
  'alignment|experience(?: points)?|XP|speed|hit dice|proficiency(?: bonus)?|inspiration|' +
  '(?:current|temp|temporary) (?:hit points|HP)|saving throws|saves|skills|subclass';

const CLASS_NAMES =
  'artificer|barbarian|bard|cleric|druid|fighter|monk|paladin|ranger|rogue|sorcerer|warlock|wizard';
/** Matches a subtitle such as "Level 3 Halfling Rogue". */
const SUBTITLE_PATTERN = new RegExp(`^level ?\\d{1,2}\\b.{0,30}\\b(${CLASS_NAMES})\\b`, 'i');
/** The widest gap between a saving throw and its name, in text heights. */
const MAX_SAVE_GAP = 4;

/** Reads "Rogue 3", or "Paladin 10 / Fighter 3" with the sum of its levels. */
function splitClassAndLevel(text: string | null): { class: string | null; level: number | null } {
  const levels = text?.match(/\d+/g)?.map(Number);
  const className = text
    ?.replace(/(?:\blevel)? ?\d+(?:st|nd|rd|th)?/gi, '')
    .replace(/^\W+|\W+$/g, '');
  return { class: className || null, level: levels?.reduce((sum, level) => sum + level) ?? null };
}

/**
 * Reads a line "Saving Throws Str +1, …", or the rows "+1 Strength" of a saving throw list. Any other
 * number beside an ability could be its score or modifier, so it is not read.
 */
function readSave(phrases: readonly Phrase[], ability: string): number | null {
  const linePattern = new RegExp(
    `^(?:saving throws|saves).*\\b${ability}[a-z]* ?([+−–-]\\d+)`,
    'i',
  );
  const rowPattern = new RegExp(`([+−–-]\\d{1,2}) (?=${ability})(?:${ABILITY_NAMES})$`, 'i');

  for (const phrase of phrases) {
    const previousPhrase = phrases.find((candidate) => {
      const gaps = getGaps(candidate, phrase);
      const isBeside = gaps.y < 0 && gaps.x < getHeight(phrase) * MAX_SAVE_GAP;
      return isBeside && candidate.right <= phrase.left && /\d$/.test(candidate.text);
    });
    const match =
      linePattern.exec(phrase.text) ?? rowPattern.exec(`${previousPhrase?.text} ${phrase.text}`);
    if (match?.[1]) return parseNumber(match[1]);
  }
  return null;
}

export const dnd5eCharacterReader: CharacterReader = {
  readPhrases(phrases) {
    const form = createFormReader(phrases, LABELS, OTHER_LABELS);
    const classAndLevel = splitClassAndLevel(
      form.readText('classAndLevel') ?? form.readText('class'),
    );
    const subtitleClass = phrases.map(({ text }) => SUBTITLE_PATTERN.exec(text)?.[1]).find(Boolean);
    return {
      name: form.readText('name') ?? form.readHeading(),
      class: classAndLevel.class ?? subtitleClass ?? null,
      level: classAndLevel.level ?? form.readNumber('level'),
      maxHp: form.readNumber('maxHp'),
      ac: form.readNumber('ac'),
      initMod: form.readNumber('initMod'),
      passivePerception: form.readNumber('passivePerception'),
      saves: Object.fromEntries(
        DND5E_ABILITIES.map((ability) => [ability, readSave(phrases, ability)]),
      ),
    };
  },
  visionSchema: z.object({
    name: scannedTextSchema,
    class: scannedTextSchema,
    level: scannedNumberSchema,
    maxHp: scannedNumberSchema,
    ac: scannedNumberSchema,
    initMod: scannedNumberSchema.describe('The initiative modifier'),
    passivePerception: scannedNumberSchema,
    saves: z
      .object(Object.fromEntries(DND5E_ABILITIES.map((ability) => [ability, scannedNumberSchema])))
      .describe('Saving throw modifiers, not ability scores'),
  }),
};
