import { z } from 'zod';
import { createFormReader, parseNumber } from '../formReader.ts';
import {
  MAX_HP_LABEL,
  NAME_LABEL,
  scannedNumberSchema,
  scannedTextSchema,
  type CharacterReader,
} from './characterReader.ts';

const ABILITIES = ['strength', 'agility', 'presence', 'toughness', 'spirit'] as const;

const LABELS = {
  name: NAME_LABEL,
  class: '(?<!armou?r )class',
  maxHp: MAX_HP_LABEL,
  armor: 'armou?r(?: tier)?',
  luck: "(?:devil['’]?s )?luck",
  luckDie: 'luck die',
  strength: 'strength|STR',
  agility: 'agility|AGI',
  presence: 'presence|PRE',
  toughness: 'toughness|TOU',
  spirit: 'spirit|SPI',
};
const OTHER_LABELS =
  'player(?: name)?|background|silver|weapons?|gear|equipment|current (?:hit points|HP)';

/** Reads an armor die such as "Leather -d2", a tier, or "None". */
function parseArmorTier(text: string | null): number | null {
  if (text === null) return null;
  if (/^no(?:ne|\b)/i.test(text)) return 0;
  const sideCount = /d([246])\b/i.exec(text)?.[1];
  return sideCount ? Number(sideCount) / 2 : parseNumber(text.replace(/^tier /i, ''));
}

export const pirateBorgCharacterReader: CharacterReader = {
  readPhrases(phrases) {
    const form = createFormReader(phrases, LABELS, OTHER_LABELS);
    const luckDieText = form.readText('luckDie') ?? form.readText('luck') ?? '';
    return {
      name: form.readText('name') ?? form.readHeading(),
      class: form.readText('class'),
      maxHp: form.readNumber('maxHp'),
      armorTier: parseArmorTier(form.readText('armor')),
      luck: form.readNumber('luck'),
      luckDie: parseNumber(/d([24])\b/i.exec(luckDieText)?.[1] ?? null),
      abilities: Object.fromEntries(
        ABILITIES.map((ability) => [ability, form.readNumber(ability)]),
      ),
    };
  },
  visionSchema: z.object({
    name: scannedTextSchema,
    class: scannedTextSchema,
    maxHp: scannedNumberSchema,
    armorTier: scannedNumberSchema.describe('0 for none, 1 for -d2, 2 for -d4, 3 for -d6'),
    luck: scannedNumberSchema.describe("The points of Devil's Luck"),
    luckDie: scannedNumberSchema.describe('2 for d2, 4 for d4'),
    abilities: z.object(
      Object.fromEntries(ABILITIES.map((ability) => [ability, scannedNumberSchema])),
    ),
  }),
};
