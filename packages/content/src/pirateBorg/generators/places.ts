import { createEntryId } from '../../build/recordId.ts';
import {
  createChoice,
  createTemplateRows,
  defineGenerator,
  definePart,
  defineVariantPart,
  type RowSource,
} from '../../toolkit/rollTables.ts';
import { PIRATE_BORG_GEAR, type Gear } from '../gear.ts';
import { RUMOURS } from '../tables/ashore.ts';
import { PIRATE_NAME_TEMPLATE } from './people.ts';

export const PORT_GENERATOR = defineGenerator({
  key: 'port',
  name: 'Port generator',
  summary: 'Ruler, tavern, trouble',
  icon: 'anchor',
  parts: [
    definePart(
      'Name',
      createTemplateRows(
        `{Port|Cape|Fort|Saint|Little|New} ${createChoice(`
      Regret, Perdition, Clemency, Gallows, Fever, Tallow, Lazarus, Arrears, Mercy, Carrion, Vinegar
      Penance, Offal, Sorrow, Plenty, Quarantine`)}`,
      ),
    ),
    definePart(
      'First sight',
      `
      Forty wrecks, nailed together and called a town
      A row of gibbets, with a vacancy sign
      White mansions above, and everything they flush below
      A cathedral sunk to the bell tower and still in use at low tide
      Streets on stilts over something that follows footsteps
      A fort whose guns all point at the town
      Grey ash on every roof, and everyone smiling
      A whale carcass with shops in it
      Yellow plague flags, flown to deter the tax ship
      A chain across the harbour, bitten through
      More graves than houses, and better kept
      A carnival that nobody has been allowed to stop`,
    ),
    definePart(
      'Run by',
      `
      A governor who has been dead for a year, to general satisfaction
      Five captains and a rota of assassinations
      The widows, who own every boat
      A trading company that charges for shade
      A bishop with his own gunboat
      Whoever is wearing the hat
      An eleven-year-old heir and her enormous nurse
      The voice in the cistern
      A garrison that mutinied and kept the paperwork going
      The only person who knows where the fresh water is`,
    ),
    definePart(
      'Tavern',
      createTemplateRows(
        `The {Bloated|Second-Best|Weeping|Headless|Pickled|Unrepentant|Leaking|Merry} {Mermaid|Admiral|Leg|Nun|Manatee|Noose|Bosun|Oyster}, where {weapons are compulsory|the rum has a finger in it|the floor floods at high tide|the dead drink free|nobody has won at cards since Easter|the beds are rented by the corner}`,
      ),
    ),
    definePart(
      'Trouble',
      `
      A navy squadron is due in {1d4 + 1} days, and everyone is practising being honest
      The graveyard empties at every spring tide
      The rum has run out
      All ships are held until someone confesses
      The fishing boats come back with more crew than they left with
      Two cults have booked the same sacrifice
      The harbour is a foot shallower every morning
      A character’s face is on the new wanted posters, and the new coins
      The powder store is on fire, slowly
      A hanging is scheduled and the prisoner has escaped; any neck will do`,
    ),
    definePart('Overheard', RUMOURS),
  ],
});

const SHOP_GEAR_TYPES: Readonly<Record<string, readonly Gear['type'][]>> = {
  Chandler: ['Gear'],
  Armourer: ['Weapon', 'Armor'],
  Gunsmith: ['Firearm'],
  Victualler: ['Provisions'],
};

function createStockRows(types: readonly Gear['type'][]): RowSource[] {
  return PIRATE_BORG_GEAR.filter(({ type }) => types.includes(type)).map(({ name, price }) => ({
    text: name,
    value: price,
    entryId: createEntryId('pirateborg', 'item', name),
  }));
}

export const SHOP_GENERATOR = defineGenerator({
  key: 'shop',
  name: 'Shop generator',
  summary: 'Owner, stock, swindle',
  icon: 'store',
  variants: { label: 'Trade', names: Object.keys(SHOP_GEAR_TYPES), isRolled: true },
  parts: [
    definePart(
      'Name',
      createTemplateRows(
        `{Honest|Widow|Blind|Old Mother|The Late|Deacon} {Tench|Gault|Marrow|Quintero|Sallow|Ketch}’s {Salvage|Sundries|Emporium|Lost Property|Last Chance|Nearly New}`,
      ),
    ),
    definePart(
      'Behind the counter',
      createTemplateRows(
        `${PIRATE_NAME_TEMPLATE}, {with a lit match over an open keg|asleep with both eyes open|measuring you for something|chained to the till|wearing your old coat|weeping at every sale}`,
      ),
    ),
    defineVariantPart('On offer', Object.values(SHOP_GEAR_TYPES).map(createStockRows)),
    definePart(
      'Terms',
      `
      Half price if you do not ask about the stains
      Double for anyone with all their fingers
      Takes teeth at 1 silver each
      Credit, secured against your corpse
      A tenth off for news of a certain ship
      Everything must go before the owner gets back
      Buy two and take the apprentice
      No coins from wrecks: they scream in the drawer`,
    ),
    definePart(
      'Under the counter',
      `
      {1d4 + 1} doses of ASH, cut with somebody ordinary
      Blank letters of marque from three crowns
      The navy’s signal book, one edition old
      A bell cord that rings in the fort
      A mermaid in a hip bath, doing the accounts
      Twelve copies of the one true treasure map
      A relic that the owner is desperate to have stolen
      A trapdoor, exactly where customers stand`,
      { isSecret: true },
    ),
  ],
});

export const WEATHER_GENERATOR = defineGenerator({
  key: 'weather',
  name: 'Weather generator',
  summary: 'Sky, wind, sea',
  icon: 'weather',
  parts: [
    definePart(
      'Sky',
      `
      White heat; the tar drips from the rigging
      Fog so thick that the lookout is a rumour
      Warm rain, with small fish in it
      Bruise-green, with lightning that makes no sound
      Perfect blue; the old hands are making their wills
      Squalls marching past in line of battle
      Falling ash from an island that is not on the chart
      Low cloud, with something wading in it
      A red dawn that lasts until noon
      Towering thunderheads, and blue fire on the yards
      Thin haze and two suns
      Honest drizzle`,
    ),
    definePart('Wind', [
      { text: 'None, for {1d6 + 1} days' },
      {
        text: 'Fitful, from the {north|east|south|west}, smelling of {graves|oranges|smoke}',
        span: 2,
      },
      { text: 'A steady trade wind from the {north-east|east|south-east}', span: 4 },
      { text: 'Strong, and from exactly where you want to go', span: 2 },
      { text: 'A gale from the {north|east|south|west}; shorten sail or lose it', span: 2 },
      { text: 'A hurricane, {1d6 + 1} hours away' },
    ]),
    definePart(
      'Sea',
      `
      Flat as a slab, and clear to a depth nobody wanted
      A long, greasy swell
      Short and spiteful; landlubbers are no use today
      Glowing green wherever it is touched
      Thick with weed that leans toward the ship
      Running hard against the wind
      Waves as high as the maintop
      Warm as blood, and about the colour`,
    ),
  ],
});
