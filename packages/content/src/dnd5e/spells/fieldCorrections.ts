import type { Spell } from './srdSpells.ts';

/** Values that the package has wrong or omits, by spell name. */
export const FIELD_CORRECTIONS: Readonly<Record<string, Partial<Spell>>> = {
  'Animal Friendship': {
    classes: ['Bard', 'Druid', 'Ranger'],
    higherLevels: 'Each slot level above 1st adds one beast.',
  },
  'Antilife Shell': { range: 'Self (10-foot radius)' },
  'Antimagic Field': { range: 'Self (10-foot-radius sphere)' },
  'Arcane Eye': { classes: ['Wizard'] },
  'Branding Smite': { higherLevels: 'Each slot level above 2nd adds 1d6 to the extra damage.' },
  'Burning Hands': { range: 'Self (15-foot cone)' },
  'Color Spray': { range: 'Self (15-foot cone)' },
  'Cone of Cold': { range: 'Self (60-foot cone)' },
  'Conjure Animals': {
    higherLevels:
      'The number of creatures doubles with a 5th-level slot, triples with a 7th-level slot and quadruples with a 9th-level slot.',
  },
  'Control Weather': { range: 'Self (5-mile radius)' },
  Counterspell: {
    castingTime: '1 reaction, on seeing a creature within 60 feet cast a spell',
    higherLevels:
      'With a slot of 4th level or higher, a spell of that slot’s level or lower fails without a check.',
  },
  'Create Food and Water': { classes: ['Cleric', 'Paladin'] },
  Divination: { classes: ['Cleric'] },
  'Dominate Beast': {
    higherLevels:
      'You can concentrate for up to 10 minutes with a 5th-level slot, 1 hour with a 6th-level slot, and 8 hours with a slot of 7th level or higher.',
  },
  Etherealness: { duration: 'Up to 8 hours' },
  'Faerie Fire': { classes: ['Bard', 'Druid'] },
  Fear: { range: 'Self (30-foot cone)' },
  'Feather Fall': { castingTime: '1 reaction, when you or a creature within 60 feet falls' },
  'Find the Path': { classes: ['Bard', 'Cleric', 'Druid'] },
  'Globe of Invulnerability': { range: 'Self (10-foot radius)' },
  'Guardian of Faith': { classes: ['Cleric'] },
  'Gust of Wind': { range: 'Self (60-foot line)' },
  'Hellish Rebuke': {
    castingTime: '1 reaction, when a creature you can see within 60 feet damages you',
    higherLevels: 'Each slot level above 1st adds 1d10 damage.',
  },
  Heroism: { higherLevels: 'Each slot level above 1st adds one target.' },
  "Hunter's Mark": {
    classes: ['Ranger'],
    higherLevels:
      'You can concentrate for up to 8 hours with a slot of 3rd or 4th level, and 24 hours with a slot of 5th level or higher.',
  },
  'Legend Lore': {
    material:
      'incense worth 250 gp or more, which is consumed, and four strips of ivory worth 50 gp or more each',
  },
  'Lightning Bolt': { range: 'Self (100-foot line)' },
  'Mass Cure Wounds': { school: 'Evocation' },
  'Mass Heal': { school: 'Evocation' },
  'Meld into Stone': { classes: ['Cleric', 'Druid'] },
  Moonbeam: { higherLevels: 'Each slot level above 2nd adds 1d10 damage.' },
  'Phantasmal Killer': { higherLevels: 'Each slot level above 4th adds 1d10 damage.' },
  'Plant Growth': { castingTime: '1 action or 8 hours' },
  'Poison Spray': { classes: ['Druid', 'Sorcerer', 'Warlock', 'Wizard'] },
  Prestidigitation: { duration: 'Up to 1 hour' },
  'Prismatic Spray': { range: 'Self (60-foot cone)' },
  Revivify: { school: 'Necromancy' },
  Shield: { castingTime: '1 reaction, when an attack hits you or magic missile targets you' },
  'Speak with Plants': { range: 'Self (30-foot radius)' },
  'Spirit Guardians': { range: 'Self (15-foot radius)' },
  Sunbeam: { range: 'Self (60-foot line)' },
  Symbol: { duration: 'Until dispelled or triggered' },
  Thaumaturgy: { duration: 'Up to 1 minute' },
  Thunderwave: { range: 'Self (15-foot cube)' },
  'Tiny Hut': { range: 'Self (10-foot-radius hemisphere)' },
  'Wall of Fire': { higherLevels: 'Each slot level above 4th adds 1d8 damage.' },
};
