import { createRecordId } from '../../build/recordId.ts';
import {
  createChoice,
  createTemplateRows,
  defineGenerator,
  definePart,
  defineVariantPart,
  createTable,
  type RowSource,
} from '../../toolkit/rollTables.ts';
import { PIRATE_BORG_MONSTERS } from '../index.ts';
import { CARGOES, FLAGS } from '../tables/atSea.ts';
import { PIRATE_NAME_TEMPLATE } from './people.ts';

/** The number that appear, by threat band. Creatures of the other bands come alone. */
const GROUP_SIZES: Readonly<Record<string, string>> = { Fodder: '{2d4}', Trouble: '{1d3}' };

function createCreatureRows(types: readonly string[]): RowSource[] {
  return PIRATE_BORG_MONSTERS.map(({ statblock }) => statblock)
    .filter(({ type, challenge }) => types.includes(type) && challenge !== 'Legendary')
    .map(({ name, challenge, ship }) => ({
      text: name,
      quantity: ship === null ? GROUP_SIZES[challenge] : undefined,
      monsterId: createRecordId('pirateborg', name),
    }));
}

export const SHIP_GENERATOR = defineGenerator({
  key: 'ship',
  name: 'Ship generator',
  summary: 'Hull, captain, cargo',
  icon: 'ship',
  parts: [
    definePart(
      'Name',
      createTemplateRows(
        `The ${createChoice(`
      Widow’s, Bishop’s, Unpaid, Second, Drunken, Patient, Devil’s, Reasonable, Late, Hangman’s
      Gilded, Ungrateful, Blessed, Leaking, Orphan’s, Final`)} ${createChoice(`
      Revenge, Apology, Dowry, Errand, Remorse, Wager, Appetite, Alibi, Promise, Tantrum, Pension
      Sermon, Mistake, Delight, Warning, Inheritance`)}`,
      ),
    ),
    definePart('Vessel', createCreatureRows(['Ship'])),
    definePart(
      'Captain',
      createTemplateRows(
        `${PIRATE_NAME_TEMPLATE}, {who has not left the cabin in a year|elected this morning|who never refuses a wager|lashed to the wheel by choice|who collects ears|seasick and merciless|who believes the war is still on|deceased but consulted}`,
      ),
    ),
    definePart('Flag', FLAGS),
    definePart(
      'Crew',
      `
      Starving, and looking at you oddly
      Drilled, sober and hateful
      Half the number needed, with dummies at the rail
      One insult from mutiny
      All from the same family
      Singing hymns to something with too many syllables
      Grey with ASH and afraid of nothing
      Prisoners who took the ship yesterday and cannot sail it`,
    ),
    definePart('Cargo', CARGOES, { isSecret: true }),
    definePart(
      'Secret',
      `
      Half the guns are painted logs
      She is sinking at a foot a day, and has been for years
      There is fever below, and the hatches are nailed
      A frigate is following just under the horizon
      The figurehead chooses the course
      The ballast is silver, painted grey
      Something has hold of the keel and is being towed
      The magazine is rigged to blow if she strikes her colours`,
      { isSecret: true },
    ),
  ],
});

export const JOB_GENERATOR = defineGenerator({
  key: 'quest',
  name: 'Job generator',
  summary: 'Patron, prize, catch',
  icon: 'map',
  parts: [
    definePart(
      'Job',
      `
      Steal a hanged captain before the gulls get to the tattoo
      Sink a ship for the insurance, with the owner aboard
      Deliver a bride, and do not let her touch seawater
      Raise a church bell that is still ringing at nine fathoms
      Put a cursed treasure back, every last coin
      Break a navigator out of the cells before she sobers up and talks
      Harvest twenty skeletons’ worth of ASH
      Kidnap a governor, who is paying for it
      Move a lighthouse half a mile to the left
      Find out why the last three crews came back so polite
      Carry a locked box until it stops knocking
      Collect a debt from a man who was eaten by a whale`,
    ),
    definePart(
      'Patron',
      createTemplateRows(
        `${PIRATE_NAME_TEMPLATE}, {sweating|veiled|bleeding a little|speaking through a parrot|in a borrowed uniform|leaving wet footprints}`,
      ),
    ),
    definePart(
      'Where',
      `
      An island that is only there at low tide
      A prison hulk, moored over a reef
      The governor’s birthday ball
      A galleon lodged in the jungle canopy
      A mission where the bells are rung from underneath
      The middle of a naval blockade
      A sugar mill that runs all night with no workers
      A sea cave shaped very much like a throat
      A temple on a volcano with a short temper
      The weed sea, among ships of every century`,
    ),
    definePart(
      'Pay',
      `
      {2d6 * 50} silver, slightly wet
      {1d6 * 100} silver and a head start
      A sloop, as soon as its owner is dead
      Pardons for all but one of you
      {1d6 + 2} doses of ASH
      The other half of the map
      One name struck from the Devil’s ledger
      All you can carry, once`,
    ),
    definePart(
      'The catch',
      `
      The patron has already sold you to the navy
      Another crew has the same job and a day’s start
      It is guarded by everyone who tried before
      The pay is aboard the thing you must sink
      You are the offering
      The patron died last week
      It works, and that is much worse
      A character’s mother is in charge of the other side
      The chart is upside down
      It must be done sober`,
      { isSecret: true },
    ),
  ],
});

const CREATURE_TYPES = {
  'At sea': ['Ship', 'Sea horror'],
  'In port': ['Pirate', 'Navy'],
  Island: ['Beast', 'Cultist'],
  'Wreck or crypt': ['Undead'],
};

export const ENCOUNTER_GENERATOR = defineGenerator({
  key: 'encounter',
  name: 'Random encounter',
  summary: 'Sea, port, island, crypt',
  icon: 'ghost',
  variants: { label: 'Place', names: Object.keys(CREATURE_TYPES), isRolled: false },
  parts: [
    defineVariantPart('Creatures', Object.values(CREATURE_TYPES).map(createCreatureRows)),
    definePart(
      'Doing',
      `
      Finishing off the last people who came this way
      Fleeing, and you are in the way
      Lost, and too proud to admit it
      Hauling something heavy that glints
      Waiting for you in particular
      Playing dead
      Tangled in a net
      On fire, and not yet aware of it
      Circling a survivor on a barrel
      Going the same way, at the same speed`,
    ),
    definePart(
      'First sign',
      `
      The smell
      A hat, drifting past
      Every bird leaves at once
      Singing, slightly flat
      The rats line up to watch
      A scream, cut short
      A light where no light should be
      None at all`,
    ),
    {
      label: 'Reaction',
      isSecret: true,
      tables: [
        createTable(
          [
            { text: 'Out for blood', span: 2 },
            { text: 'Looking for an excuse', span: 3 },
            { text: 'Could not care less', span: 2 },
            { text: 'Open to an offer', span: 2 },
            { text: 'Alarmingly helpful', span: 2 },
          ],
          '2d6',
        ),
      ],
    },
  ],
});
