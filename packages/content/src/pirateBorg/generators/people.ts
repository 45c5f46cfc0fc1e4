import { formatModifier } from '@tableside/core/dice';
import type { GeneratorPart } from '@tableside/core/toolkit';
import {
  createChoice,
  createTable,
  createTemplateRows,
  defineGenerator,
  definePart,
  defineVariantPart,
} from '../../toolkit/rollTables.ts';
import { ABILITY_NAMES, ABILITY_ROLL_BANDS, PIRATE_CLASSES, type AbilityName } from '../classes.ts';

const MIN_ABILITY = -3;

const GIVEN_NAMES = createChoice(`
  Abel, Agnes, Amaro, Baptiste, Bess, Caesar, Catalina, Cornelis, Dorcas, Eben, Esperanza, Femi
  Fleur, Gaspar, Griet, Hester, Ignacio, Isaura, Jacquotte, Jonas, Kofi, Lazare, Mercy, Moll, Nuala
  Obadiah, Perpetua, Quaco, Rufus, Saskia, Silas, Temperance, Tiago, Ursula, Yaa, Zebedee`);
const SURNAMES = createChoice(`
  Ashgrove, Bellrope, Cray, da Costa, Delacroix, Dunnage, Espada, Fathom, Gault, Grimsby, Hake
  Ketch, Lacroix, Marrow, Mensah, Nettles, O’Dowd, Pike, Quintero, Ratline, Scupper, Sallow, Teague
  Tench, van Dael, Vinegar, Wrack, Yarrow`);
const NICKNAMES = createChoice(`
  Half-Hanged, Gums, Bilge, Lucky, No-Nose, Sunday, Weevil, Twice-Sunk, Gentle, Leftovers, Parson
  Eight-Fingers, Damp, Chum, Handsome, Low Tide, Splinters, Mutton, Widow, Short Fuse, Barnacle
  Last Rites, Tuppence, Ballast`);

export const PIRATE_NAME_TEMPLATE = `${GIVEN_NAMES} “${NICKNAMES}” ${SURNAMES}`;

const NAME_PART = definePart('Name', createTemplateRows(PIRATE_NAME_TEMPLATE));

const LOOK_PART = definePart(
  'Look',
  `
  An eyepatch that changes sides
  A peg leg carved from a church pew
  A judge’s wig, with the judge’s blood on it
  Blue powder burns and no eyebrows
  Someone else’s teeth, worn with pride
  A neck bent by an unfinished hanging
  A wedding dress cut down for boarding actions
  Tattooed with a list of creditors
  A beard with a crab living in it
  Always dripping, even in the sun
  Three hats, stacked by seniority
  A shark bite, with the tooth still in
  An admiral’s coat and no trousers to speak of
  A dead parrot, wired to the shoulder
  Barnacles along the jaw, shaved weekly
  Suspiciously clean`,
);

export const NAME_GENERATOR = defineGenerator({
  key: 'name',
  name: 'Name generator',
  summary: 'Fit for a warrant',
  icon: 'speech',
  parts: [
    definePart('Given name', createTemplateRows(GIVEN_NAMES)),
    definePart('Known as', createTemplateRows(NICKNAMES)),
    definePart('Surname', createTemplateRows(SURNAMES)),
  ],
});

export const NPC_GENERATOR = defineGenerator({
  key: 'npc',
  name: 'NPC generator',
  summary: 'Name, voice, secret',
  icon: 'masks',
  parts: [
    NAME_PART,
    definePart(
      'Role',
      createTemplateRows(
        createChoice(`
      Harbour master, Unlicensed surgeon, ASH peddler, Defrocked chaplain, Governor’s secretary
      Wreck diver, Gallows carpenter, Fence, Navy deserter, Chart forger, Tavern widow, Pearl smuggler
      Professional mourner, Press gang scout, Captain without a ship, Sin eater, Powder merchant
      Lighthouse keeper, Turtle hunter, Insurance assessor`),
      ),
    ),
    LOOK_PART,
    definePart(
      'Voice',
      `
      Shouts, after thirty years beside the guns
      Whistles through a hole that is not the mouth
      Speaks of themself in the past tense
      Exquisite manners and constant threats
      Consults a shrunken head before answering
      Coughs up a little sand between sentences
      Ends every statement with “God willing” and spits
      Sings anything that is bad news
      A fake accent that slips into another fake accent
      Whispers, so that the sea will not hear
      Laughs until it turns into weeping, then carries on
      Gives all measurements in coffins`,
    ),
    definePart(
      'Wants',
      `
      Passage to anywhere, before the tide
      Their leg back from the person now using it
      To be buried inland, very far inland
      One more pinch of ASH, and then never again
      A certain captain’s head, pickled
      Someone literate to read them a letter
      A crew stupid enough for the plan
      To return one coin to the chest it came from
      A pardon, or a good copy of one
      To see the thing in the trench once more
      A spouse for their terrible son
      To die famous by Friday`,
      { isSecret: true },
    ),
    definePart(
      'Secret',
      `
      Sells every conversation to the navy
      Drowned last spring, and is keeping it together with tar
      Has the other half of the map, under the scalp
      Ate the rest of the lifeboat
      Promised the sea six souls and is two short
      Is the governor’s missing spouse
      Cannot swim, steer or tie a knot
      Has gills, and they are getting harder to hide
      Put out the lighthouse that night
      Carries the fever and feels wonderful
      Is three months into a very slow mutiny
      Is honest, and would be ruined if it got out`,
      { isSecret: true },
    ),
  ],
});

function defineAbilityPart(ability: AbilityName): GeneratorPart {
  const tables = PIRATE_CLASSES.map(({ adjustments, abilityDice = '3d6' }) => {
    const rows = ABILITY_ROLL_BANDS.map(({ span, modifier }) => ({
      span,
      text: formatModifier(Math.max(MIN_ABILITY, modifier + (adjustments[ability] ?? 0))),
    }));
    return createTable(rows, abilityDice);
  });
  return { label: ability, isNumeric: true, tables };
}

export const PIRATE_GENERATOR = defineGenerator({
  key: 'character',
  name: 'Pirate generator',
  summary: 'Ready to play',
  icon: 'skull',
  variants: { label: 'Class', names: PIRATE_CLASSES.map(({ name }) => name), isRolled: true },
  parts: [
    NAME_PART,
    ...ABILITY_NAMES.map(defineAbilityPart),
    defineVariantPart(
      'HP',
      PIRATE_CLASSES.map(({ hpDie }) => createTemplateRows(`{${hpDie}}`)),
      { isNumeric: true, bonusLabel: 'Toughness' },
    ),
    defineVariantPart(
      'Luck',
      PIRATE_CLASSES.map(({ luckDie }) => createTemplateRows(`{${luckDie}} (${luckDie})`)),
    ),
    definePart('Weapon', [
      { text: 'Knife (d4)', span: 2 },
      { text: 'Belaying pin (d4)' },
      { text: 'Cutlass (d6)', span: 3 },
      { text: 'Boarding axe (d6)' },
      { text: 'Pistol (2d4) with ten shots, and a knife (d4)', span: 2 },
      { text: 'Musket (2d6) with ten shots' },
    ]),
    definePart('Armor', [
      { text: 'None: {rags|a stolen nightshirt|sunburn and tattoos}', span: 5 },
      { text: '{Tarred coat|Leather jerkin} (−d2)', span: 4 },
      { text: '{Sharkskin coat|Rusty mail} (−d4)', span: 2 },
      { text: 'Dented breastplate (−d6)' },
    ]),
    definePart(
      'Gear',
      createTemplateRows(
        `{Rope|A lantern|A shovel|A grappling hook|A crowbar|Lockpicks}, {a bottle of rum|loaded dice|a tinderbox|manacles|tobacco|a compass} and {1d4 + 1} days of hardtack`,
      ),
    ),
    definePart('Silver', createTemplateRows('{2d6 * 10}')),
    definePart(
      'Background',
      `
      Went out for bread and met a press gang
      Hanged once; considers the matter closed
      A missionary, converted by the people they were sent to
      Sole survivor of three wrecks, and no longer offered berths
      Burned the plantation and kept the owner’s hat
      A naval officer until the inventory
      Born in a gun deck during a battle, and named after the noise
      Left at the altar, by rowing boat
      A clerk who worked out what the cargo was worth
      Found in a barrel, aged about thirty
      Sold their soul and is outrunning the delivery date
      A cook, wanted in four ports for the same stew`,
    ),
  ],
});
