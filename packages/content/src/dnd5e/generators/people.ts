import { capitalizeText } from '@tableside/core/text';
import type { GeneratorPart } from '@tableside/core/toolkit';
import {
  createChoice,
  createTemplateRows,
  defineGenerator,
  definePart,
  defineVariantPart,
  splitLines,
} from '../../toolkit/rollTables.ts';

const NAMES = {
  Human: {
    feminine:
      'Adela, Brenna, Catrin, Dorrit, Eskarne, Fenna, Halima, Ilse, Jorun, Katya, Leocadia, Maud, Nkechi, Oriel, Pilar, Rosamund, Sunniva, Tamsin, Yeva, Zahra',
    masculine:
      'Anselm, Bram, Corwin, Dacian, Emeric, Farouk, Gethin, Hob, Idris, Joaquim, Kazimir, Lowell, Matthis, Nuno, Osric, Piers, Ruan, Tobiah, Wendel, Yusuf',
    family:
      'Ashdown, Barrowman, Calloway, Dray, Esterhal, Fairweather, Garrow, Haddad, Ivers, Kettering, Larkin, Marsh, Novak, Okoro, Pell, Quill, Rooke, Salazar, Thatcher, Voss',
  },
  Dwarf: {
    feminine:
      'Asgrid, Brunna, Dagny, Embla, Frida, Gudrun, Hedda, Ingrith, Kolla, Magna, Runa, Sigga, Thyra, Vigdis',
    masculine:
      'Arngrim, Bodvar, Dolgar, Eyvind, Grimkel, Haldor, Ketil, Nori, Orm, Ragnvald, Skarde, Torvald, Ulfar, Vemund',
    family:
      'Anvilsong, Blackseam, Coalbraid, Deepwell, Emberhall, Flintlode, Greyvault, Hearthward, Orebright, Slagfoot, Tinvein, Underpeak',
  },
  Elf: {
    feminine:
      'Aeliwen, Caelith, Elunara, Faelis, Ilyrae, Lioreth, Maerwyn, Nimue, Oriseth, Saelune, Tirael, Vaelora, Ysolde, Zephine',
    masculine:
      'Aerendil, Calathar, Elarion, Faerith, Ithrel, Lorethan, Mirael, Naevor, Orithil, Quelian, Sylvaren, Thaelin, Vaeril, Yllian',
    family:
      'Ashwhisper, Dawnthread, Evenmere, Fernshade, Heronflight, Larkspire, Mistwillow, Rainsong, Silverbirch, Starfallow, Thornlace, Wintersedge',
  },
  Halfling: {
    feminine:
      'Bettany, Clover, Dilly, Effie, Hazel, Juniper, Lottie, Marigold, Nell, Posy, Quince, Sorrel, Tansy, Winnie',
    masculine:
      'Alby, Barnaby, Cobb, Dunstan, Fitch, Gilly, Hamlin, Jasper, Ned, Odo, Pip, Rollo, Tuck, Wilby',
    family:
      'Applewhistle, Butterburr, Cheddarby, Dimplewick, Goosegate, Honeypot, Kettleby, Longsupper, Mossbottom, Puddifoot, Thimble, Warmhearth',
  },
  Gnome: {
    feminine:
      'Bixby, Cricket, Dottle, Fizzwen, Ginna, Jinx, Kipsy, Minnow, Nixie, Pimm, Quibble, Tizzy, Wrenna, Zuzu',
    masculine:
      'Bodkin, Cogsley, Dabbit, Fennick, Gimbal, Jasperoo, Klink, Murdle, Nobbin, Orrery, Pockle, Sprocket, Tock, Wizzel',
    family:
      'Bafflegear, Copperkink, Dazzlewick, Fumblespark, Glimmerpot, Nettlespring, Oddfellow, Quickfuse, Rattlecap, Tanglewire, Twiddle, Whirligig',
  },
  'Half-orc': {
    feminine:
      'Agra, Brakka, Dursa, Ghora, Hruna, Karsha, Magda, Nazka, Orsha, Ragga, Shura, Ushka, Varga, Yazra',
    masculine:
      'Borzak, Drogan, Garrosk, Harg, Jurgan, Krell, Morg, Nargol, Rusk, Skarn, Thrag, Urzul, Vorg, Zhurn',
    family:
      'Ashtusk, Bonecarver, Crowfeeder, Dustwalker, Elkrunner, Greyscar, Ironjaw, Longwinter, Redriver, Stormhide, Twice-Born, Wolfmother',
  },
  Tiefling: {
    feminine:
      'Amity, Belisara, Cinder, Desmora, Elegy, Ishara, Lament, Mercy, Nyxa, Rue, Sabeth, Solace, Vesper, Zillah',
    masculine:
      'Azrin, Candor, Dirge, Erebon, Hazard, Kaspian, Malachor, Omen, Penance, Riddle, Sareth, Valor, Xavrin, Zephon',
    family:
      'Blackcandle, Carmine, Duskmantle, Emberlain, Gallowglass, Hollowell, Morrow, Nightjar, Sable, Sinclair, Thorne, Vane',
  },
};
const ANCESTRY_NAMES = Object.values(NAMES);

function createFullNameTemplate({ feminine, masculine, family }: typeof NAMES.Human): string {
  return `${createChoice(`${feminine}, ${masculine}`)} ${createChoice(family)}`;
}

const MANNERS = `
  whispers everything as if it were treason
  laughs a moment too late
  calls everyone “cousin”
  answers questions with prices
  never finishes a sentence
  quotes a dead spouse as the final authority
  eats throughout the conversation
  apologizes to furniture
  counts things under their breath
  stands far too close
  swears by a different god each time
  takes notes on whatever you say
  mangles proverbs with total confidence
  speaks slowly and misses nothing
  haggles even over compliments
  addresses only the shortest person present
  hums when lying
  repeats your last word like a verdict
  is always just about to leave
  treats all news as a personal insult`;

export const PROPRIETOR_TEMPLATE = `${createFullNameTemplate(NAMES.Human)}, who ${createChoice(MANNERS)}`;

function defineNamePart(label: string, field: keyof typeof NAMES.Human): GeneratorPart {
  const variantRows = ANCESTRY_NAMES.map((names) => createTemplateRows(createChoice(names[field])));
  return defineVariantPart(label, variantRows);
}

export const NAME_GENERATOR = defineGenerator({
  key: 'name',
  name: 'Name generator',
  summary: 'Seven ancestries',
  icon: 'speech',
  variants: { label: 'Ancestry', names: Object.keys(NAMES), isRolled: false },
  parts: [
    defineNamePart('Feminine', 'feminine'),
    defineNamePart('Masculine', 'masculine'),
    defineNamePart('Family name', 'family'),
    definePart(
      'Known as',
      createTemplateRows(
        createChoice(`
      the Unpaid, Two-Graves, the Younger, Threefingers, the Almost Honest, Crowfriend, the Late
      Half-Pint, the Unburnt, No-Thanks, the Widowmaker’s Cook, Longshanks, the Pardoned, Old Promise
      the Lesser Evil, Saltbeard, the Well-Read, Last-to-Leave, the Goose, Nine-Lives`),
      ),
    ),
  ],
});

export const NPC_GENERATOR = defineGenerator({
  key: 'npc',
  name: 'NPC generator',
  summary: 'Name, voice, secret',
  icon: 'masks',
  variants: { label: 'Ancestry', names: Object.keys(NAMES), isRolled: true },
  parts: [
    defineVariantPart('Name', ANCESTRY_NAMES.map(createFullNameTemplate).map(createTemplateRows)),
    definePart(
      'Role',
      createTemplateRows(
        createChoice(`
      Ferry pilot, Gravedigger, Tax assessor, Rat catcher, Retired duelist, Midwife, Bell founder
      Disgraced squire, Relic peddler, Watch sergeant, Beekeeper, Court translator, Horse doctor
      Map forger, Lamplighter, Temple cook, Bounty clerk, Traveling judge, Mushroom farmer, Fence
      Wizard’s former apprentice, Caravan guard, Puppeteer, Debt collector, Minor noble, Poacher
      Toll keeper, Street preacher, Locksmith, Royal food taster`),
      ),
    ),
    definePart(
      'Look',
      `
      Ink to the elbows and spotless cuffs
      A fine coat cut for someone larger
      One eyebrow, recently
      A ring on every finger but the one with a tan line
      Smells of smoke and oranges
      A ferret asleep in their hood
      A soldier’s boots under a scholar’s robe
      Teeth of three different metals
      A rope burn under a high collar
      Spectacles mended with fishing line
      Hair braided with tiny keys
      Muddy to the knee in dry weather
      A tattoo of a name, crossed out, and another below it
      Carries a stool everywhere
      Sunburnt on one side only
      Wears mourning black with festival ribbons
      A glass eye of the wrong color
      Flour in every crease
      Immaculate, apart from a fresh bite mark
      Leans on a sword used only as a cane`,
    ),
    definePart(
      'Voice',
      splitLines(MANNERS).map((manner) => ({ text: capitalizeText(manner) })),
    ),
    definePart(
      'Wants',
      `
      To leave town before a certain ship docks
      A sibling’s name cleared, guilty or not
      Forty gold pieces by tomorrow night
      Someone to test an invention
      An apology, eleven years overdue
      To be taken along, just once
      A letter retrieved before it is read
      One night of sleep without the knocking
      Their rival publicly and harmlessly humiliated
      An escort to a grave in dangerous country
      To sell something quickly, with no questions
      Proof that the thing they saw was real
      A respectable-looking guest for a family dinner
      Their old job back, from whatever now has it
      To give away a fortune without being traced
      A witness who will remember it differently`,
      { isSecret: true },
    ),
    definePart(
      'Secret',
      `
      Reports on strangers to the thieves’ guild, for a pittance
      Took this name from a body on the road
      Is feeding something in the cellar, and it is growing
      Was the only survivor of a famous party, by running
      Owes a hag their next good idea
      Cannot read, and has bluffed for thirty years
      Is the rightful heir and dreads anyone finding out
      Started the great fire by accident
      Has a second family one town over
      Died last winter and has told no one
      Knows a way into the keep through the drains
      Is paid by two factions to watch each other
      Hears a god clearly, and it is the wrong one
      Sold the real relic years ago
      Recognizes one of the party from a wanted poster
      Has been poisoning the mayor, very slowly, on doctor’s orders
      Turns into a goat at the new moon
      Buried the ransom and forgot where
      Writes the seditious ballads everyone is singing
      Has no secret, and invents hints of one to seem interesting`,
      { isSecret: true },
    ),
  ],
});
