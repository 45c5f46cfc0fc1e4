import { readSrdEquipment, type Equipment } from './srdEquipment.ts';

/** The magic items have its full entry. */
const EXCLUDED_NAME = 'Potion of healing';

/** Values that the package has wrong or omits, by its name for the item. */
const CORRECTIONS: Readonly<Record<string, Partial<Equipment>>> = {
  Arrow: { name: 'Arrows (20)', price: '1 gp' },
  'Barding: Ring mail': { price: '120 gp' },
  Blowgun: { damage: '1 piercing' },
  'Blowgun needle': { name: 'Blowgun needles (50)', price: '1 gp' },
  Caltrops: { name: 'Caltrops (bag of 20)', price: '1 gp' },
  'Crossbow bolt': { name: 'Crossbow bolts (20)', price: '1 gp' },
  'Crossbow, heavy': { properties: 'ammunition (100/400), heavy, loading, two-handed' },
  Net: { damage: '' },
  Riding: { name: 'Saddle, Riding' },
  Shield: { armorClass: '+2', subcategory: '' },
  'Sling bullet': { name: 'Sling bullets (20)', price: '4 cp' },
  Spear: { damage: '1d6 piercing' },
  'Spike, iron': { name: 'Spikes, iron (10)', price: '1 gp', weight: 5 },
  Trident: { damage: '1d6 piercing' },
  "Burglar's Pack": {
    description:
      'Backpack, 1,000 ball bearings, 10 feet of string, bell, 5 candles, crowbar, hammer, 10 pitons, hooded lantern, 2 flasks of oil, 5 rations, tinderbox, waterskin, 50 feet of rope.',
  },
  "Diplomat's Pack": {
    description:
      'Chest, 2 scroll cases, fine clothes, ink, pen, lamp, 2 flasks of oil, 5 sheets of paper, perfume, sealing wax, soap.',
  },
  "Dungeoneer's Pack": {
    description:
      'Backpack, crowbar, hammer, 10 pitons, 10 torches, tinderbox, 10 rations, waterskin, 50 feet of rope.',
  },
  "Entertainer's Pack": {
    description: 'Backpack, bedroll, 2 costumes, 5 candles, 5 rations, waterskin, disguise kit.',
  },
  "Explorer's Pack": {
    description:
      'Backpack, bedroll, mess kit, tinderbox, 10 torches, 10 rations, waterskin, 50 feet of rope.',
  },
  "Priest's Pack": {
    description:
      'Backpack, blanket, 10 candles, tinderbox, alms box, 2 blocks of incense, censer, vestments, 2 rations, waterskin.',
  },
  "Scholar's Pack": {
    description:
      'Backpack, book of lore, ink, pen, 10 sheets of parchment, bag of sand, small knife.',
  },
};

export const EQUIPMENT: readonly Equipment[] = readSrdEquipment()
  .filter(({ name }) => name !== EXCLUDED_NAME)
  .map((item) => ({ ...item, ...CORRECTIONS[item.name] }));

/** Returns the markup of one table row for each matching item: its name, then `fields`. */
export function formatEquipmentRows(
  isMatch: (item: Equipment) => boolean,
  fields: readonly (keyof Equipment)[],
): string {
  return EQUIPMENT.filter(isMatch)
    .map((item) => `| ${item.name} | ${fields.map((field) => item[field] || '—').join(' | ')} |`)
    .join('\n');
}
