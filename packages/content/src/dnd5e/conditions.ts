import { z } from 'zod';
import type { ConditionSource } from '../toolkit/sources.ts';
import { readSrdRecords } from './srdPackage.ts';

const SUMMARIES: Readonly<Record<string, string>> = {
  Blinded: 'Cannot see; attacks at disadvantage; attacked with advantage',
  Charmed: 'Cannot harm the charmer, who has advantage on social checks',
  Deafened: 'Cannot hear; fails checks that need hearing',
  Exhaustion: 'Six cumulative levels, from disadvantage on checks to death',
  Frightened: 'Disadvantage on checks and attacks in sight of the source; cannot approach it',
  Grappled: 'Speed 0 until the grapple ends',
  Incapacitated: 'No actions or reactions',
  Invisible: 'Attacks with advantage; attacked at disadvantage',
  Paralyzed: 'As stunned, but mute; hits from within 5 ft. are critical',
  Petrified: 'Turned to stone: incapacitated, unaware, resists all damage',
  Poisoned: 'Disadvantage on attacks and ability checks',
  Prone: 'Crawls; attacks at disadvantage; easier to hit within 5 ft., harder beyond',
  Restrained: 'Speed 0; attacks and Dex saves at disadvantage; attacked with advantage',
  Stunned: 'Cannot act or move; fails Str and Dex saves; attacked with advantage',
  Unconscious: 'As paralyzed, and also prone, unaware and empty-handed',
};

/** The package omits the levels of exhaustion. */
const EXHAUSTION_RULES = [
  'Each level adds its effect to those of the lower levels.',
  'Level 1: ability checks have disadvantage.',
  'Level 2: speed is halved.',
  'Level 3: attack rolls and saving throws have disadvantage.',
  'Level 4: the hit point maximum is halved.',
  'Level 5: speed is 0.',
  'Level 6: the creature dies.',
  'A long rest with food and drink removes one level.',
];

const srdConditionSchema = z.object({ name: z.string(), desc: z.array(z.string()) });

export const DND5E_CONDITIONS: readonly ConditionSource[] = readSrdRecords(
  'conditions.json',
  srdConditionSchema,
)
  .map(({ name, desc }) => ({
    name,
    summary: SUMMARIES[name] ?? '',
    rules:
      name === 'Exhaustion'
        ? EXHAUSTION_RULES
        : desc.map((rule) => rule.replace(/^- | \(see the condition\)/g, '')),
  }))
  .sort((left, right) => left.name.localeCompare(right.name));
