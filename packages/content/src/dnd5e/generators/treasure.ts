import { createEntryId } from '../../build/recordId.ts';
import {
  defineGenerator,
  defineVariantPart,
  splitLines,
  type RowSource,
} from '../../toolkit/rollTables.ts';
import { MAGIC_ITEMS } from '../magicItems/index.ts';
import type { Rarity } from '../magicItems/magicItem.ts';

interface TreasureTier {
  name: string;
  /** Maps a kind of coin to the dice for its quantity. */
  coins: Readonly<Record<string, string>>;
  gemValue: string;
  gems: string;
  artValue: string;
  artObjects: string;
  rarities: readonly Rarity[];
  /** Maps a version of an item that has several rarities to the name of that item. */
  itemVersions: Readonly<Record<string, string>>;
}

const WEAPON = 'Weapon, +1, +2, or +3';
const HEALING_POTION = 'Potion of Healing';

const TIERS: readonly TreasureTier[] = [
  {
    name: 'CR 0–4',
    coins: { 'Gold pieces': '4d6 * 10', 'Silver pieces': '3d8 * 100' },
    gemValue: '25 gp',
    gems: 'Moss agate, Cloudy moonstone, Tiger’s eye, Carnelian bead, River pearl, Smoky quartz',
    artValue: '50 gp',
    artObjects: `
      Silver christening cup with a bite out of it
      Ivory comb carved as a shoal of fish
      Miniature portrait of a scowling child
      Brass astrolabe for the wrong sky
      Velvet mask sewn with beetle wings
      Set of bone dice in a jet cup`,
    rarities: ['Common', 'Uncommon'],
    itemVersions: {
      'Potion of Healing': HEALING_POTION,
      '+1 {longsword|shortbow|dagger|warhammer}': WEAPON,
      'Spell Scroll of {bless|sleep|misty step|invisibility}': 'Spell Scroll',
    },
  },
  {
    name: 'CR 5–10',
    coins: { 'Gold pieces': '5d8 * 100', 'Platinum pieces': '6d8 * 10' },
    gemValue: '100 gp',
    gems: 'Blood garnet, Amber with a wasp inside, Carved jade, Black coral, Violet spinel, Rose pearl',
    artValue: '400 gp',
    artObjects: `
      Gold reliquary holding a saint’s false tooth
      Tapestry of a battle, with the loser unpicked
      Clockwork nightingale that knows one song
      Electrum drinking horn that cannot be set down
      Dragonchess set missing one king
      Ceremonial key to a city that has sunk`,
    rarities: ['Uncommon', 'Rare'],
    itemVersions: {
      'Potion of Greater Healing': HEALING_POTION,
      '+2 {greatsword|longbow|rapier|mace}': WEAPON,
      'Spell Scroll of {fireball|revivify|dimension door|polymorph}': 'Spell Scroll',
    },
  },
  {
    name: 'CR 11–16',
    coins: { 'Gold pieces': '5d8 * 1000', 'Platinum pieces': '6d8 * 100' },
    gemValue: '750 gp',
    gems: 'Fire opal, Star sapphire, Square-cut emerald, Black pearl, Golden topaz, Ice-blue diamond',
    artValue: '2,000 gp',
    artObjects: `
      Platinum death mask of a living queen
      Harp strung with a giant’s silver hair
      Jeweled egg containing a smaller, angrier egg
      Atlas of the planes bound in wyvern hide
      Scepter made from a petrified lightning bolt
      Coronation robe stiff with seed pearls`,
    rarities: ['Rare', 'Very rare'],
    itemVersions: {
      'Potion of Superior Healing': HEALING_POTION,
      '+3 {battleaxe|heavy crossbow|shortsword|glaive}': WEAPON,
      'Spell Scroll of {heal|disintegrate|teleport|sunburst}': 'Spell Scroll',
    },
  },
  {
    name: 'CR 17+',
    coins: { 'Gold pieces': '20d12 * 1000', 'Platinum pieces': '4d8 * 1000' },
    gemValue: '5,000 gp',
    gems: 'Ruby the size of a heart, Flawless diamond, Black sapphire, Jacinth that is warm to hold, Shard of a fallen star, Emerald with a forest inside',
    artValue: '10,000 gp',
    artObjects: `
      Crown of an empire that three nations claim
      Orrery of gems with one planet too many
      Throne carved from a single dragon’s tooth
      Adamantine sarcophagus, child-sized and empty
      The only true portrait of a god
      Golden tree whose leaves fall and regrow`,
    rarities: ['Very rare', 'Legendary'],
    itemVersions: {
      'Potion of Supreme Healing': HEALING_POTION,
      '+3 {plate|half plate|studded leather}': 'Armor, +1, +2, or +3',
      'Spell Scroll of {time stop|meteor swarm|true resurrection}': 'Spell Scroll',
    },
  },
];

/** Healing potions, scrolls and plain magic arms are this many times as likely as other items. */
const VERSION_SPAN = 8;

function createMagicItemRows({ rarities, itemVersions }: TreasureTier): RowSource[] {
  const itemRows = MAGIC_ITEMS.filter(
    (item) =>
      item.rarities.length === 1 && item.rarities.every((rarity) => rarities.includes(rarity)),
  ).map(({ name }) => ({ text: name, entryId: createEntryId('dnd5e', 'item', name) }));
  const versionRows = Object.entries(itemVersions).map(([text, name]) => ({
    text,
    entryId: createEntryId('dnd5e', 'item', name),
    span: VERSION_SPAN,
  }));
  return [...itemRows, ...versionRows];
}

function createCoinRows({ coins }: TreasureTier): RowSource[] {
  return Object.entries(coins).map(([text, dice]) => ({ text, quantity: `{${dice}}` }));
}

function createGemRows({ gems, gemValue }: TreasureTier): RowSource[] {
  return gems.split(', ').map((text) => ({ text, quantity: '{2d4}', value: gemValue }));
}

function createArtRows({ artObjects, artValue }: TreasureTier): RowSource[] {
  return splitLines(artObjects).map((text) => ({ text, value: artValue }));
}

export const TREASURE_GENERATOR = defineGenerator({
  key: 'treasure',
  name: 'Treasure generator',
  summary: 'A hoard by challenge',
  icon: 'gem',
  variants: { label: 'Challenge', names: TIERS.map(({ name }) => name), isRolled: false },
  parts: [
    defineVariantPart('Coins', TIERS.map(createCoinRows)),
    defineVariantPart('Gems', TIERS.map(createGemRows)),
    defineVariantPart('Art object', TIERS.map(createArtRows)),
    defineVariantPart('Magic item', TIERS.map(createMagicItemRows)),
  ],
});
