import type { EntryIcon } from '@tableside/core/toolkit';
import { convertMarkupToHtml } from '../../toolkit/markup.ts';
import type { EntrySource } from '../../toolkit/sources.ts';
import type { Equipment } from './srdEquipment.ts';

const CATEGORIES: Record<Equipment['category'], { type: string; icon: EntryIcon }> = {
  'Adventuring Gear': { type: 'Gear', icon: 'backpack' },
  Armor: { type: 'Armor', icon: 'shield' },
  'Mounts and Vehicles': { type: 'Transport', icon: 'compass' },
  Tools: { type: 'Tool', icon: 'hammer' },
  Weapon: { type: 'Weapon', icon: 'swords' },
};

export function createEquipmentEntry(item: Equipment): EntrySource {
  const { type, icon } = CATEGORIES[item.category];
  const statistics = Object.entries({
    Price: item.price,
    Category: item.subcategory,
    Damage: item.damage,
    'Armor Class': item.armorClass,
    Properties: item.properties,
    Weight: item.weight > 0 ? `${item.weight} lb.` : '',
  })
    .filter(([, value]) => value !== '')
    .map(([label, value]) => `**${label}:** ${value}`);
  const keyStatistic = item.armorClass === '' ? item.damage || type : `AC ${item.armorClass}`;

  return {
    kind: 'item',
    name: item.name,
    summary: `${item.price} · ${keyStatistic}`,
    icon,
    facets: { Type: [type], Rarity: ['Mundane'] },
    keywords: '',
    content: convertMarkupToHtml([...statistics, item.description].join('\n')),
  };
}
