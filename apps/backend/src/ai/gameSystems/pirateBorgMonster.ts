import {
  PIRATE_BORG_THREAT_BANDS,
  type PirateBorgStatblock,
  type PirateBorgThreatBand,
} from '@tableside/core/gameSystems';
import { z } from 'zod';
import { createAnswerFormat } from '../modelClient.ts';
import { sentencesSchema, shortNameSchema, type AskModel } from '../modes/common.ts';

/** The typical values of the bestiary's creatures in each band. */
const BASELINES: Record<PirateBorgThreatBand, { hp: number; mainDie: string; otherDie: string }> = {
  Fodder: { hp: 4, mainDie: 'd4', otherDie: 'd2' },
  Trouble: { hp: 8, mainDie: 'd6', otherDie: 'd4' },
  Dangerous: { hp: 15, mainDie: 'd8', otherDie: 'd6' },
  Deadly: { hp: 25, mainDie: 'd10', otherDie: 'd8' },
  Legendary: { hp: 45, mainDie: '2d6', otherDie: 'd10' },
};
const HP_MULTIPLIERS = { frail: 0.75, average: 1, tough: 1.25 };

const conceptSchema = z.object({
  name: shortNameSchema,
  type: shortNameSchema.describe('Such as Beast, Undead or Pirate'),
  challenge: z.enum(PIRATE_BORG_THREAT_BANDS),
  description: sentencesSchema,
  build: z.enum(['frail', 'average', 'tough']),
  morale: z.int().min(2).max(12).nullable().describe('2 flees at once, 12 hardly ever, null never'),
  armorTier: z.int().min(0).max(3),
  armorLabel: z.string().max(30).describe('What the armor consists of'),
  attackNames: z.array(shortNameSchema).min(1).max(2).describe('The strongest first'),
  specialRules: z.array(z.object({ name: shortNameSchema, text: sentencesSchema })).max(2),
});
const CONCEPT_FORMAT = createAnswerFormat(conceptSchema);

export function createPirateBorgStatblock({
  build,
  attackNames,
  ...fields
}: z.infer<typeof conceptSchema>): PirateBorgStatblock {
  const { hp, mainDie, otherDie } = BASELINES[fields.challenge];
  return {
    ...fields,
    system: 'pirateborg',
    hp: Math.round(hp * HP_MULTIPLIERS[build]),
    armorLabel: fields.armorTier === 0 ? '' : fields.armorLabel,
    actions: attackNames.map((name, index) => ({ name, damage: index === 0 ? mainDie : otherDie })),
    ship: null,
  };
}

export async function generatePirateBorgMonster(
  prompt: string,
  askModel: AskModel,
): Promise<PirateBorgStatblock> {
  const instructions =
    'You design a grim, strange creature for Pirate Borg from the description. Only players roll:' +
    ' a special rule can ask for a Strength, Agility, Presence, Toughness or Spirit test at DR 10' +
    ' to 16. The game has no armor class, levels or saving throws.';
  return createPirateBorgStatblock(
    await askModel({ format: CONCEPT_FORMAT, instructions, prompt }),
  );
}
