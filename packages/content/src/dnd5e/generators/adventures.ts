import { createRecordId } from '../../build/recordId.ts';
import {
  createTemplateRows,
  defineGenerator,
  definePart,
  defineVariantPart,
  type RowSource,
} from '../../toolkit/rollTables.ts';
import { PROPRIETOR_TEMPLATE } from './people.ts';

export const QUEST_GENERATOR = defineGenerator({
  key: 'quest',
  name: 'Quest generator',
  summary: 'Patron, job, twist',
  icon: 'scroll',
  parts: [
    definePart(
      'Job',
      `
      Bring back a runaway heir, willing or not
      Recover a bell that was stolen while it was ringing
      Deliver a sealed coffin, and ignore anything it says
      Find out why the tax collectors keep coming back happy
      Fetch a witness who is due in court in three days
      Put a stolen idol back before anyone notices
      Bring home a surveyor, or at least her notes
      Capture alive whatever is eating the sheep
      Pay a ransom with coins that are mostly lead
      Relight a beacon that has been dark for a century
      Serve an eviction notice on a necromancer
      Collect a flower that opens only during a thunderstorm
      Break up a duel without either side losing face
      Steal back a true name
      Guard a peace talk between two very old enemies
      Learn what the last party was paid to keep quiet about`,
    ),
    definePart('Patron', createTemplateRows(PROPRIETOR_TEMPLATE)),
    definePart(
      'Where',
      `
      A monastery that a glacier is slowly pushing off a cliff
      A village exposed by the drained reservoir
      The ninth floor of an eight-floor tower
      A salt mine with its own king
      A masked ball on a river barge
      The ribcage of a dead giant, now a market
      An orchard planted over a battlefield
      A lighthouse a hundred miles from any sea
      A prison whose guards left years ago
      The sewers under the mint
      A fey inn that appears at crossroads
      A border fort that both sides deny owning`,
    ),
    definePart(
      'Reward',
      `
      {2d6 * 25} gp, half of it now
      {1d4 * 100} gp and no questions about anything else found there
      The deed to a mill, with tenants
      A pardon, with the name left blank
      {1d4 + 1} potions of healing and a family recipe
      One truthful answer from an oracle
      Free passage on any of the patron’s ships, for life
      A map to somewhere far better
      A knighthood, to share
      One casting of raise dead, on account`,
    ),
    definePart(
      'Twist',
      `
      The patron caused the problem and needs the evidence gone
      A rival party was hired first, and is in trouble
      The supposed villain is the only thing holding back something worse
      It is an audition for the real job
      The patron will be dead by the time they return
      The locals prefer things as they are
      The reward belongs to someone who wants it back
      The party is the decoy
      Someone from a character’s past is on the other side
      Everything the patron said was true fifty years ago
      Success breaks a treaty
      There is no twist, but a nervous guide keeps predicting one`,
      { isSecret: true },
    ),
  ],
});

const CREATURES = {
  Road: '2d4 Bandit, 1d6 + 1 Guard, 2d4 Goblin, 1d4 + 1 Hobgoblin, 1 Knight, 1d4 Thug, 1 Ogre, 2d6 Commoner, 1d4 + 1 Gnoll, 1 Ankheg, 1 Doppelganger, 1 Hill Giant',
  Forest:
    '2d4 Wolf, 1 Owlbear, 1d3 Giant Spider, 2d4 Goblin, 1 Dryad, 1d6 Sprite, 1d3 Bugbear, 1 Brown Bear, 1d2 Centaur, 1 Green Hag, 1 Werewolf, 1 Treant',
  Mountains:
    '2d4 Orc, 1d4 Harpy, 1d2 Griffon, 1d6 Giant Goat, 1 Manticore, 1d2 Ogre, 3d4 Kobold, 1 Ettin, 1 Basilisk, 1 Troll, 1 Wyvern, 1 Stone Giant',
  Swamp:
    "2d4 Lizardfolk, 2d6 Stirge, 1d4 Crocodile, 1d2 Will-o'-Wisp, 1d3 Giant Toad, 2d4 Zombie, 1d3 Ghoul, 1 Green Hag, 1 Giant Constrictor Snake, 1 Black Dragon Wyrmling, 1 Shambling Mound, 1 Hydra",
  Desert:
    '2d4 Jackal, 1 Giant Scorpion, 2d4 Gnoll, 1d4 Dust Mephit, 1d4 Giant Vulture, 1 Mummy, 2d6 Bandit, 1d3 Death Dog, 1 Lamia, 1d2 Lion, 1 Air Elemental, 1 Young Brass Dragon',
  Coast:
    '2d4 Sahuagin, 2d4 Giant Crab, 1d4 Harpy, 1d2 Merrow, 1 Sea Hag, 2d4 Merfolk, 2d6 Bandit, 1 Giant Octopus, 1 Plesiosaurus, 1 Chuul, 1 Water Elemental, 1 Roc',
  Dungeon:
    '2d4 Skeleton, 1 Gelatinous Cube, 1 Mimic, 3d4 Kobold, 1d4 Ghoul, 1d2 Rust Monster, 1d4 Shadow, 1d4 Duergar, 1d2 Grick, 1 Minotaur, 1 Otyugh, 1 Wraith',
  City: '1d6 + 1 Guard, 1d4 + 1 Thug, 1 Spy, 2d4 Cultist, 1d2 Wererat, 1d3 Swarm of Rats, 1d4 Noble, 1 Imp, 1d2 Gargoyle, 1 Ghost, 1 Vampire Spawn, 1 Assassin',
};

/** Each of the comma-separated `groups` is a number or dice, then a monster's name. */
function createMonsterRows(groups: string): RowSource[] {
  return groups.split(', ').map((group) => {
    const nameOffset = group.search(/[A-Z]/);
    const count = group.slice(0, nameOffset).trim();
    const name = group.slice(nameOffset);
    const quantity = count.includes('d') ? `{${count}}` : count;
    return { text: name, quantity, monsterId: createRecordId('dnd5e', name) };
  });
}

export const ENCOUNTER_GENERATOR = defineGenerator({
  key: 'encounter',
  name: 'Random encounter',
  summary: 'Eight terrains',
  icon: 'paw',
  variants: { label: 'Terrain', names: Object.keys(CREATURES), isRolled: false },
  parts: [
    defineVariantPart('Creatures', Object.values(CREATURES).map(createMonsterRows)),
    definePart(
      'Doing',
      `
      Eating, and unwilling to share
      Fleeing from something larger
      Lying in wait, badly
      Nursing fresh wounds
      Dragging a captive who is still arguing
      Searching for something small
      Asleep, or doing a good impression of it
      Standing over a body that someone else killed
      Stuck in a trap
      Marking out new territory
      Following the party’s own trail
      Guarding the only way forward`,
    ),
    definePart(
      'Distance',
      createTemplateRows('{2d6 * 10} feet {ahead|ahead|behind|to the left|to the right}'),
    ),
    definePart(
      'Mood',
      [
        { text: 'Attacks at once' },
        { text: 'Hostile, but can be bought or frightened off', span: 3 },
        { text: 'Wary; the party’s first move decides it', span: 4 },
        { text: 'Has not noticed the party', span: 2 },
        { text: 'Wants something that the party has' },
        { text: 'Needs help' },
      ],
      { isSecret: true },
    ),
  ],
});
