import { ARMOR, WEAPONS } from './arms.ts';
import { POTIONS, SCROLLS } from './consumables.ts';
import { RINGS, RODS, STAFFS, WANDS } from './implements.ts';
import type { MagicItem } from './magicItem.ts';
import { WONDROUS_ITEMS } from './wondrousItems.ts';

export const MAGIC_ITEMS: readonly MagicItem[] = [
  ...ARMOR,
  ...WEAPONS,
  ...POTIONS,
  ...SCROLLS,
  ...RINGS,
  ...RODS,
  ...STAFFS,
  ...WANDS,
  ...WONDROUS_ITEMS,
];
