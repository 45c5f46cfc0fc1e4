import { createMonsters } from './createMonsters.ts';

export const SMALL_SHIPS = createMonsters('Ship', [
  {
    name: 'Raft of Poor Decisions',
    challenge: 'Fodder',
    hp: 6,
    morale: 5,
    ship: {
      agility: -2,
      speed: 1,
      crewSkill: -1,
      broadsides: null,
      smallArms: { count: 1, damage: 'd2' },
      ram: 'd2',
      minCrew: 1,
      maxCrew: 6,
      cargo: 0,
    },
    specialRules: {
      'Nothing to hole':
        'Broadsides against it are DR16, since most shot passes through the gaps. Each hit removes one passenger’s place to sit.',
    },
    description:
      'Four barrels, a door and a shirt. There were five castaways on Tuesday, and nobody is hungry.',
    art: { figure: 'raft', palette: 'gold', backdrop: 'sea' },
  },
  {
    name: 'Muffled Longboat',
    challenge: 'Fodder',
    hp: 10,
    morale: 7,
    ship: {
      agility: 3,
      speed: 2,
      crewSkill: 0,
      broadsides: null,
      smallArms: { count: 1, damage: 'd4' },
      ram: 'd2',
      minCrew: 2,
      maxCrew: 12,
      cargo: 1,
    },
    specialRules: {
      'Under the guns':
        'It ignores the wind, and broadsides cannot aim low enough to hit it from an adjacent hex. At night, spotting it is Presence DR16.',
    },
    description: 'Twelve cutthroats in perfect silence, one of whom needs to cough.',
    art: { figure: 'wood-canoe', palette: 'shadow', backdrop: 'shore' },
  },
  {
    name: 'Borrowed Sloop',
    challenge: 'Trouble',
    hp: 22,
    morale: 7,
    armor: { tier: 1, label: 'Fresh paint' },
    ship: {
      agility: 2,
      speed: 5,
      crewSkill: 0,
      broadsides: { count: 1, damage: 'd6' },
      smallArms: { count: 1, damage: 'd4' },
      ram: 'd4',
      minCrew: 3,
      maxCrew: 12,
      cargo: 2,
    },
    specialRules: {
      'Previous owners':
        'In each new port, roll d6. On a 1 somebody recognises her and wants her back. Once a fight, a new flag and nameboard make an enemy hold fire for a round.',
    },
    description: 'Has had nine names. The last three show through when it rains.',
    art: { figure: 'sailboat', palette: 'azure', backdrop: 'shore' },
  },
  {
    name: 'Smuggler’s Lugger',
    challenge: 'Trouble',
    hp: 25,
    morale: 6,
    armor: { tier: 1, label: 'Tarred pine' },
    ship: {
      agility: 2,
      speed: 5,
      crewSkill: 1,
      broadsides: { count: 1, damage: 'd4' },
      smallArms: { count: 1, damage: 'd4' },
      ram: 'd4',
      minCrew: 4,
      maxCrew: 16,
      cargo: 4,
    },
    specialRules: {
      'Over the side with it':
        'Dumping 1 cargo adds 2 hexes to this round’s move. A pursuing crew tests morale or stops to fish out the brandy.',
    },
    description:
      'According to her papers, she has been carrying the same turnips since she was launched.',
    art: { figure: 'small-fishing-sailboat', palette: 'moss', backdrop: 'swamp' },
  },
  {
    name: 'Fireship',
    challenge: 'Trouble',
    hp: 18,
    morale: null,
    ship: {
      agility: -1,
      speed: 4,
      crewSkill: 0,
      broadsides: null,
      smallArms: null,
      ram: '2d8',
      minCrew: 1,
      maxCrew: 4,
      cargo: 0,
    },
    specialRules: {
      'One way':
        'A ship she rams is tangled and burns for d6 a round until cut free with a DR14 crew test. She explodes d4 rounds after contact, dealing 3d6 within one hex.',
    },
    description: 'The only command in the navy for which nobody’s uncle has put in a word.',
    art: { figure: 'ship-wreck', palette: 'ember', backdrop: 'sea' },
  },
  {
    name: 'Pilgrim Caravel',
    challenge: 'Trouble',
    hp: 30,
    morale: 10,
    armor: { tier: 1, label: 'Oak and icons' },
    ship: {
      agility: 1,
      speed: 4,
      crewSkill: -1,
      broadsides: { count: 1, damage: 'd4' },
      smallArms: { count: 1, damage: 'd4' },
      ram: 'd6',
      minCrew: 6,
      maxCrew: 40,
      cargo: 4,
    },
    specialRules: {
      'Yellow flag':
        'Every boarder tests Toughness DR12 or is infected. The gold reliquary in her hold is real, and worth 800 silver.',
    },
    description: 'Turned away from eleven ports, and still singing.',
    art: { figure: 'caravel', palette: 'bone', backdrop: 'sea' },
  },
]);
