import type { EntryIcon } from '@tableside/core/toolkit';
import { convertMarkupToHtml } from '../toolkit/markup.ts';
import { splitCells } from '../toolkit/rollTables.ts';
import type { EntrySource } from '../toolkit/sources.ts';

const TYPE_ICONS = {
  Weapon: 'swords',
  Firearm: 'bomb',
  Armor: 'shield',
  Gear: 'backpack',
  Provisions: 'beer',
} as const satisfies Record<string, EntryIcon>;

/** The items whose price and statistics are both the game's own. */
const OFFICIAL_ITEM_NAMES = ['Cutlass', 'Pistol', 'Musket'];
const SUGGESTION_NOTE = '_Tableside’s suggested figures. Where the book differs, use the book._';

export interface Gear {
  name: string;
  type: keyof typeof TYPE_ICONS;
  price: string;
  effect: string;
  description: string;
}

/** Each line of `rows` is "name | price in silver | effect | description". */
function defineGear(type: Gear['type'], rows: string): Gear[] {
  return splitCells(rows).map(([name = '', silver = '', effect = '', description = '']) => ({
    name,
    type,
    price: `${silver} silver`,
    effect,
    description,
  }));
}

export const PIRATE_BORG_GEAR: readonly Gear[] = [
  ...defineGear(
    'Weapon',
    `
    Belaying pin | 2 | d4 damage | There is always another within reach, holding up something important.
    Boarding axe | 20 | d6 damage | Opens rigging, doors and negotiations.
    Boarding pike | 25 | d8 damage, two hands | Keeps the problem eight feet away.
    Cutlass | 25 | d6 damage | Short enough for a gun deck and simple enough for a drunk.
    Harpoon | 35 | d8 damage, can be thrown | Check what the line is tied to before you throw.
    Hook | 8 | d4 damage | Cannot be dropped. Remember it when you scratch.
    Knife | 5 | d4 damage | For rope, dinner and friends.
    Officer’s sword | 60 | d8 damage | Engraved with the name of someone who wants it back.
    Shipwright’s maul | 45 | d10 damage, two hands | Drives bolts, wedges and skeletons into the deck.`,
  ),
  ...defineGear(
    'Firearm',
    `
    Blunderbuss | 65 | d8 damage to all in a doorway | Takes nails, gravel or cutlery. Reloading takes 2 actions.
    Grenado | 30 | 2d6 damage within 10 feet | On a fumble, the fuse was shorter than it looked.
    Musket | 80 | 2d6 damage, 150 feet | Reloading takes 2 actions, or 1 for a Buccaneer.
    Pistol | 50 | 2d4 damage, 30 feet | Reloading takes 2 actions, or 1 for a Buccaneer.
    Powder and shot | 10 | Ten shots | Useless when wet, and everything is wet.
    Powder keg | 60 | 4d6 damage within 20 feet | Not a seat, whatever the gunner says.`,
  ),
  ...defineGear(
    'Armor',
    `
    Light armor | 20 | Tier 1: −d2 damage | A tarred coat, or enough shirts.
    Medium armor | 80 | Tier 2: −d4 damage | Thick hide or rusty mail. Agility tests and defence are at +2 DR.
    Heavy armor | 200 | Tier 3: −d6 damage | A dead conqueror’s plate. Agility tests are at +4 DR and defence at +2 DR.`,
  ),
  ...defineGear(
    'Gear',
    `
    Carpenter’s tools | 30 | For hulls and peg legs | The surgeon keeps borrowing the saw.
    Compass | 40 | Points north | Except near certain islands, which is how you know.
    Crowbar | 8 | Opens crates and crypts | The only key that fits everything.
    False colours | 25 | One nation’s flag | Good until someone asks a question in the language.
    Fishing line | 2 | Feeds one on a good day | Cut it if the catch starts reeling you in.
    Grappling hook | 12 | Catches a rail within 30 feet | The start of most introductions at sea.
    Lantern and oil | 10 | Six hours of light | Shows you to everything in the dark.
    Loaded dice | 15 | −4 DR to win at dice | On a fumble, they are noticed.
    Lockpicks | 20 | Open locks with Agility | Small enough to swallow before an arrest.
    Manacles | 10 | Strength DR 18 to break | Previous occupant mostly removed.
    Rope | 4 | 50 feet | You will meet it again at the end.
    Sea chart | 50 | One stretch of coast | The reefs are marked where the last owner found them.
    Shovel | 5 | Digs six feet in two hours | For treasure, then for whoever helped.
    Spyglass | 75 | Reads a flag at five miles | Gives you longer to worry.
    Surgeon’s kit | 40 | Treats bleeding and infection, 4 uses | A saw, a needle and a strap to bite.
    Tinderbox | 3 | Makes fire | Banned below decks, and carried by all.`,
  ),
  ...defineGear(
    'Provisions',
    `
    Bottle of rum | 6 | Four drinks of grog | Medicine, currency and apology.
    Cask of water | 5 | Ten days for one | Green by the second week and lively by the third.
    Hardtack | 1 | One day’s food | The weevils are the nourishing part.
    Limes | 3 | A week without scurvy | Keeps your teeth where you left them.
    Salt pork | 8 | A week’s food | The barrel says pork.
    Tobacco | 4 | One pouch | Buys a small favour from any sailor, living or not.`,
  ),
];

export function createGearEntry({ name, type, price, effect, description }: Gear): EntrySource {
  return {
    kind: 'item',
    name,
    summary: `${price} · ${effect}`,
    icon: TYPE_ICONS[type],
    facets: { Type: [type] },
    keywords: '',
    content: convertMarkupToHtml(`
      **Price:** ${price}
      **Use:** ${effect}
      ${description}
      ${OFFICIAL_ITEM_NAMES.includes(name) ? '' : SUGGESTION_NOTE}`),
  };
}
