import {
  defineGenerator,
  definePart,
  defineVariantPart,
  splitCells,
  type RowSource,
} from '../../toolkit/rollTables.ts';
import { CURIOS } from '../tables/horrors.ts';

/** Each line of `valuables` is "name | price in silver". */
const HAULS = [
  {
    name: 'Pockets',
    silverDice: '3d6',
    valuables: `
    Gold tooth, with some jaw | 8
    Earring meant to pay for a funeral | 15
    Snuffbox with a rude lid | 12
    Officer’s watch, stopped at the scream | 30
    Rosary of black pearls | 25
    Silver spoon, sharpened | 5`,
  },
  {
    name: 'Sea chest',
    silverDice: '4d6 * 10',
    valuables: `
    Pair of duelling pistols, one rigged to miss | 120
    Bishop’s ring, with soap still on it | 90
    Sextant in a sharkskin case | 100
    Silk gown with a hole over the heart | 60
    Silver nose | 45
    Bundle of a governor’s love letters | 150`,
  },
  {
    name: 'Prize ship',
    silverDice: '3d6 * 100',
    valuables: `
    Twelve casks of brandy, one with an admiral in it | 600
    Harpsichord, tuned by the damp | 400
    Bales of indigo that stain every thief | 750
    Altar service for a cathedral not yet built | 900
    Lump of ambergris as big as a boy | 1000
    The garrison’s new boots, all of them | 350`,
  },
  {
    name: 'Buried hoard',
    silverDice: '2d6 * 1000',
    valuables: `
    Gold sun mask that is warm at night | 3000
    Crown of a drowned kingdom, still dripping | 5000
    Emerald the size and shape of a heart | 4000
    Life-sized silver saint, with someone inside | 3500
    Jade idol that faces the nearest land | 2500
    Chest of pearls, each with a pupil | 4500`,
  },
];

function createValuableRows(valuables: string): RowSource[] {
  return splitCells(valuables).map(([text = '', silver = '']) => ({
    text,
    value: `${silver} silver`,
  }));
}

export const TREASURE_GENERATOR = defineGenerator({
  key: 'treasure',
  name: 'Treasure generator',
  summary: 'From pockets to hoards',
  icon: 'gem',
  variants: { label: 'Haul', names: HAULS.map(({ name }) => name), isRolled: false },
  parts: [
    defineVariantPart(
      'Coins',
      HAULS.map(({ silverDice }) => [{ text: 'Silver', quantity: `{${silverDice}}`, span: 2 }]),
    ),
    defineVariantPart(
      'Valuables',
      HAULS.map(({ valuables }) => createValuableRows(valuables)),
    ),
    definePart('Curio', CURIOS),
  ],
});
