import { capitalizeText } from '@tableside/core/text';
import { RARITIES, type EntryIcon } from '@tableside/core/toolkit';
import { z } from 'zod';
import { convertMarkupToHtml } from '../../toolkit/markup.ts';
import { splitCells } from '../../toolkit/rollTables.ts';
import type { EntrySource } from '../../toolkit/sources.ts';

const TYPE_ICONS = {
  Armor: 'shield',
  Potion: 'flask',
  Ring: 'gem',
  Rod: 'wand',
  Scroll: 'scroll',
  Staff: 'wand',
  Wand: 'wand',
  Weapon: 'swords',
  'Wondrous item': 'sparkles',
} as const satisfies Record<string, EntryIcon>;

export type Rarity = (typeof RARITIES)[number];

export interface MagicItem {
  name: string;
  type: keyof typeof TYPE_ICONS;
  /** Several, if the item comes in versions. */
  rarities: Rarity[];
  /** "no", "yes", or a restriction such as "by a dwarf". */
  attunement: string;
  description: string;
}

/** Each line of `rows` is "name | rarities, separated by commas | attunement | description". */
export function defineMagicItems(type: MagicItem['type'], rows: string): MagicItem[] {
  return splitCells(rows).map(([name = '', rarities = '', attunement = '', description = '']) => ({
    name,
    type,
    rarities: z.array(z.enum(RARITIES)).parse(rarities.split(', ').map(capitalizeText)),
    attunement,
    description,
  }));
}

function formatAttunement({ attunement }: MagicItem): string {
  if (attunement === 'no') return '';
  return attunement === 'yes' ? ' Requires attunement.' : ` Requires attunement ${attunement}.`;
}

export function createMagicItemEntry(item: MagicItem): EntrySource {
  const { name, type, rarities, description } = item;
  const rarityRange = [...new Set([rarities[0], rarities.at(-1)])].join(' to ').toLowerCase();
  const summary = `${type}, ${rarityRange}`;
  return {
    kind: 'item',
    name,
    summary: item.attunement === 'no' ? summary : `${summary} · Attunement`,
    icon: TYPE_ICONS[type],
    facets: { Type: [type], Rarity: rarities },
    keywords: '',
    content: convertMarkupToHtml(`_${summary}.${formatAttunement(item)}_\n${description}`),
  };
}
