import { defineMagicItems } from './magicItem.ts';

export const POTIONS = defineMagicItems(
  'Potion',
  `
  Oil of Etherealness | rare | no | Takes 10 minutes to apply to a Medium creature, which gains _etherealness_ for 1 hour.
  Oil of Sharpness | very rare | no | Takes 1 minute to apply. One slashing or piercing weapon, or five pieces of such ammunition, is +3 for 1 hour.
  Oil of Slipperiness | uncommon | no | Applied over 10 minutes, it gives _freedom of movement_ for 8 hours. Poured out, it is _grease_ on a 10-foot square for 8 hours.
  Philter of Love | uncommon | no | The first creature you see within 10 minutes charms you for 1 hour, and may seem your true love.
  Potion of Animal Friendship | uncommon | no | Cast _animal friendship_ (DC 13) at will for 1 hour.
  Potion of Clairvoyance | rare | no | Gives the effect of _clairvoyance_.
  Potion of Climbing | common | no | For 1 hour, you climb at your walking speed and have advantage on Athletics checks to climb.
  Potion of Diminution | rare | no | You shrink, as by _enlarge/reduce_, for 1d4 hours without concentration.
  Potion of Flying | very rare | no | For 1 hour, you fly at your walking speed and can hover.
  Potion of Gaseous Form | rare | no | Gives _gaseous form_ for 1 hour without concentration. A bonus action ends it.
  Potion of Giant Strength | uncommon, rare, very rare, legendary | no | Sets Strength for 1 hour: hill 21 (uncommon), frost or stone 23 (rare), fire 25 (rare), cloud 27 (very rare), storm 29 (legendary).
  Potion of Growth | uncommon | no | You grow, as by _enlarge/reduce_, for 1d4 hours without concentration.
  Potion of Healing | common, uncommon, rare, very rare | no | Restores 2d4 + 2 hit points (common, 50 gp). Greater: 4d4 + 4 (uncommon). Superior: 8d4 + 8 (rare). Supreme: 10d4 + 20 (very rare). Drinking or giving one is an action.
  Potion of Heroism | rare | no | Gives 10 temporary hit points and _bless_ for 1 hour without concentration.
  Potion of Invisibility | very rare | no | You are invisible for 1 hour, or until you attack or cast a spell.
  Potion of Mind Reading | rare | no | Gives the effect of _detect thoughts_ (DC 13).
  Potion of Poison | uncommon | no | Passes for a helpful potion. It deals 3d6 poison, and on a failed DC 13 Constitution save you are poisoned and take 3d6 as each turn starts. Each later success, at the end of a turn, lowers that by 1d6.
  Potion of Resistance | uncommon | no | You resist one damage type for 1 hour.
  Potion of Speed | very rare | no | Gives _haste_ for 1 minute without concentration.
  Potion of Water Breathing | uncommon | no | You breathe underwater for 1 hour.`,
);

export const SCROLLS = defineMagicItems(
  'Scroll',
  `
  Spell Scroll | common, uncommon, rare, very rare, legendary | no | Casts one spell from your class list, without materials, and crumbles. A spell above your level needs a spellcasting ability check at DC 10 + its level, and is lost on a failure. The Spell scrolls panel has the DC and rarity for each level.`,
);
