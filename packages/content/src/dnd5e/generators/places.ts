import { createEntryId } from '../../build/recordId.ts';
import {
  createChoice,
  createTemplateRows,
  defineGenerator,
  definePart,
  defineVariantPart,
  type RowSource,
} from '../../toolkit/rollTables.ts';
import { EQUIPMENT } from '../equipment/index.ts';
import { RUMOURS } from '../tables/town.ts';
import { PROPRIETOR_TEMPLATE } from './people.ts';

const SIGN_ADJECTIVES = createChoice(`
  Drowned, Gilded, Reluctant, Three-Legged, Sleeping, Crooked, Honest, Weeping, Second, Borrowed
  Whistling, Headless, Contented, Salted, Wayward, Brass, Last, Blushing, Patient, Upturned`);

export const TAVERN_GENERATOR = defineGenerator({
  key: 'tavern',
  name: 'Tavern generator',
  summary: 'Keeper, menu, trouble',
  icon: 'beer',
  parts: [
    definePart(
      'Name',
      createTemplateRows(
        `The ${SIGN_ADJECTIVES} ${createChoice(`
      Griffon, Bishop, Eel, Lantern, Ogre, Kettle, Duchess, Plough, Badger, Anchor, Wyvern, Fiddle
      Pilgrim, Boot, Cockatrice, Miller, Crown, Goose, Hangman, Turnip`)}`,
      ),
    ),
    definePart('Keeper', createTemplateRows(PROPRIETOR_TEMPLATE)),
    definePart(
      'Room',
      `
      Built around a living oak that the regulars toast by name
      A beached river barge; the floor still slopes to port
      A former courthouse, with the best table in the dock
      So low that humans drink sitting on the floor
      Hung with the shields of patrons who never settled up
      One long table, and you sit where there is room
      Warmed by a caged magmin with opinions
      Half of it burned down, and is now called the terrace
      Spotless, silent and lit like a temple
      A mill whose wheel turns the spit and rattles every cup
      Straddles a border, with different laws at each end of the bar
      Papered in old maps that guests keep correcting`,
    ),
    definePart(
      'On the menu',
      createTemplateRows(
        `${createChoice(`
      Eel pie, Mutton with burnt onions, A stew begun nine years ago, Pickled eggs and black bread
      Honeyed trout, Giant frog legs, Mushroom dumplings, Boar sausage, Turnips five ways
      Something the cook calls chicken`)} ({1d4 + 1} sp) with ${createChoice(`
      smoked porter, cloudy perry, dwarven stout served by the slice, nettle wine, hot spiced mead
      plum brandy, thin ale and thick gossip, a cider that hums`)} ({2d4} cp)`,
      ),
    ),
    definePart(
      'Tonight',
      `
      A wake, with the deceased propped in his usual seat
      The final of an arm-wrestling league, one contestant short
      A bard is singing about the party, and has the facts wrong
      Two wedding parties have booked the same room
      A recruiter is buying drinks and counting who accepts
      Everyone is pretending not to notice the prince
      The cellar is flooding and drinks are half price
      A card game has entered its third day
      Off-duty guards and off-duty thieves are keeping a truce
      A stranger has paid for the party’s rooms in advance
      An auction of a missing lodger’s belongings
      Nobody will sit near the corner table, which is empty`,
    ),
    definePart('Overheard', RUMOURS),
  ],
});

/** The names of the everyday stock, then of the best stock, by kind of shop. */
const SHOP_STOCK: Readonly<Record<string, readonly [RegExp, RegExp]>> = {
  'General store': [
    /^(Rope, hempen|Bedroll|Rations|Tinderbox|Shovel|Crowbar|Tent)/,
    /^(Lantern|Rope, silk|Climber|Spyglass|Explorer|Dungeoneer)/,
  ],
  Smithy: [
    /^(Dagger|Handaxe|Mace|Spear|Shield|Caltrops|Manacles)/,
    /^(Greatsword|Rapier|Breastplate|Chain Mail|Splint|Half Plate)/,
  ],
  Bowyer: [
    /^(Arrows|Crossbow bolts|Quiver|Sling|Javelin|Hunting trap)/,
    /^(Longbow|Shortbow|Crossbow,)/,
  ],
  Apothecary: [
    /^(Healer|Herbalism|Perfume|Soap|Vial|Oil)/,
    /^(Acid|Alchemist|Antitoxin|Poison|Holy water)/,
  ],
  Bookseller: [
    /^(Ink|Paper|Parchment|Sealing wax|Case, map)/,
    /^(Book|Spellbook|Magnifying|Cartographer|Calligrapher)/,
  ],
  Stable: [
    /^(Mule|Saddlebags|Bit and|Saddle, Riding|Cart$)/,
    /^(Horse|Warhorse|Pony|Mastiff|Carriage)/,
  ],
};

function createStockRows(namePattern: RegExp): RowSource[] {
  return EQUIPMENT.filter(({ name }) => namePattern.test(name)).map(({ name, price }) => ({
    text: name,
    value: price,
    entryId: createEntryId('dnd5e', 'item', name),
  }));
}

export const SHOP_GENERATOR = defineGenerator({
  key: 'shop',
  name: 'Shop generator',
  summary: 'Owner, stock, prices',
  icon: 'store',
  variants: { label: 'Trade', names: Object.keys(SHOP_STOCK), isRolled: true },
  parts: [
    definePart(
      'Name',
      createTemplateRows(
        `The ${SIGN_ADJECTIVES} ${createChoice(
          'Magpie, Scales, Penny, Mule, Thimble, Bargain, Key, Tortoise, Apprentice, Barrow, Owl, Purse',
        )}`,
      ),
    ),
    definePart('Owner', createTemplateRows(PROPRIETOR_TEMPLATE)),
    defineVariantPart(
      'On the counter',
      Object.values(SHOP_STOCK).map(([everyday]) => createStockRows(everyday)),
    ),
    defineVariantPart(
      'Pride of the shop',
      Object.values(SHOP_STOCK).map(([, best]) => createStockRows(best)),
    ),
    definePart(
      'Terms',
      `
      A tenth off for a true story the owner has not heard
      Prices are up by half since the bridge fell
      Closing down, as it has been for six years
      Barter only on holy days, and most days are holy
      Adventurers pay in advance and name their next of kin
      Every purchase comes with an unwanted kitten
      Will beat any price from the shop opposite, at a loss
      Bites every coin, and keeps the ones that taste wrong
      A fifth off if you wear the shop’s badge into battle
      Credit is offered freely, which should worry you
      Everything is secondhand and has a name scratched on it
      The owner’s child does the haggling and is merciless`,
    ),
    definePart(
      'In the back room',
      `
      Gear belonging to a party that went missing last month
      A tunnel to the counting house, half dug
      A fugitive, doing the bookkeeping
      Two sets of scales
      {1d4} potions of healing with the temple’s seal scraped off
      A shrine to a god outlawed here
      A crate that must be watered daily and never opened
      Enough spears for a small uprising
      The real owner, who is a talking cat
      A mimic, on a wage
      Letters from a blackmailer, filed by date
      Nothing at all: the shop is three days from ruin`,
      { isSecret: true },
    ),
  ],
});

const SKIES = {
  Spring: `
    Quick showers and double rainbows
    Fog until noon; beyond 30 feet is heavily obscured
    Steady rain turns the roads to difficult terrain
    Clear, with meltwater roaring in every ditch
    Hail for ten minutes, then innocent sunshine
    Low cloud and drifting blossom`,
  Summer: `
    Cloudless, with the horizon swimming in heat
    Close and yellow; thunder breaks in {1d6} hours
    High white clouds and loud insects
    Smoke haze from a distant fire lightly obscures the view
    A warm downpour that wipes out all tracks
    Dry lightning, and no rain at all`,
  Autumn: `
    Crisp and gold; dry leaves betray every step
    Drizzle that finds its way into everything
    Ground mist to the waist
    Racing clouds and flights of geese
    A day-long storm; fords are impassable by dusk
    First frost under a hard blue sky`,
  Winter: `
    Soft snow; tracks are plain for an hour, then gone
    Freezing rain glazes every surface
    A blizzard; beyond 20 feet is heavily obscured
    Blinding sun on deep drifts, which are difficult terrain
    Iron-grey and utterly silent
    A false thaw; the ice will not bear a horse`,
};

export const WEATHER_GENERATOR = defineGenerator({
  key: 'weather',
  name: 'Weather generator',
  summary: 'Sky, wind, by season',
  icon: 'weather',
  variants: { label: 'Season', names: Object.keys(SKIES), isRolled: false },
  parts: [
    defineVariantPart('Sky', Object.values(SKIES)),
    defineVariantPart(
      'Temperature',
      ['{3d8 + 40} °F', '{3d10 + 64} °F', '{3d8 + 34} °F', '{3d8 + 12} °F'].map(createTemplateRows),
    ),
    definePart('Wind', [
      { text: 'Dead calm; sound carries for miles', span: 2 },
      { text: 'A light breeze from the {north|east|south|west}', span: 5 },
      { text: 'Gusts from the {north|east|south|west} that gutter torches', span: 2 },
      { text: 'A gale rising toward dusk; open flames go out and flying is hard work' },
    ]),
    definePart(
      'Tomorrow',
      `
      Much the same
      Clearing by dawn
      Colder, and wetter with it
      Unseasonably warm
      Worse, according to everyone’s knees
      A storm that will be talked about for years`,
      { isSecret: true },
    ),
  ],
});
