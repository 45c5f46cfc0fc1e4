import { createMonsters } from './createMonsters.ts';

export const UNDEAD = createMonsters('Undead', [
  {
    name: 'Mismatched Skeleton',
    challenge: 'Fodder',
    hp: 4,
    morale: null,
    actions: [{ name: 'Rusted hanger', damage: 'd4' }],
    specialRules: {
      'Spare parts':
        'At the end of each round, any two destroyed skeletons stand up as one on d4 HP. Kicking a heap overboard takes an action.',
    },
    description: 'Three sailors and part of a goat, getting along at last.',
    art: { figure: 'skeleton', palette: 'bone', backdrop: 'shore' },
  },
  {
    name: 'Spare Hand',
    challenge: 'Fodder',
    hp: 2,
    morale: null,
    actions: [
      {
        name: 'Throttle',
        damage: 'd2',
        note: 'Repeats each round until the victim passes Strength DR10.',
      },
    ],
    specialRules: {
      'Makes itself useful':
        'It is DR14 to hit. In any round that nobody attacks it, it unties, uncorks or fires something important.',
    },
    description: 'Someone called for all hands, and was not specific.',
    art: { figure: 'severed-hand', palette: 'moss', backdrop: 'shore' },
  },
  {
    name: 'Chain-Shot Charlie',
    challenge: 'Fodder',
    hp: 5,
    morale: null,
    actions: [{ name: 'Ankle bite', damage: 'd4' }],
    specialRules: {
      'The other half':
        'His legs arrive d4 rounds later with 3 HP and kick for d4. If the halves are allowed to meet, he thanks everyone and walks into the sea.',
    },
    description: 'Listed in the muster book as both killed and deserted.',
    art: { figure: 'half-body-crawling', palette: 'crimson', backdrop: 'shore' },
  },
  {
    name: 'Three-Week Floater',
    challenge: 'Fodder',
    hp: 6,
    morale: null,
    actions: [{ name: 'Sodden fist', damage: 'd4' }],
    specialRules: {
      'Do not puncture':
        'Killed by a point or a bullet, it bursts. Everyone within 10 ft tests Toughness DR12 or retches for a round, and is infected on a fumble.',
    },
    description: 'Twice the man he used to be.',
    art: { figure: 'shambling-zombie', palette: 'forest', backdrop: 'swamp' },
  },
  {
    name: 'Pickled Navigator',
    challenge: 'Fodder',
    hp: 3,
    morale: null,
    armor: { tier: 1, label: 'Thick glass' },
    actions: [
      { name: 'Withering correction', damage: 'd4', note: 'Defend with Spirit. Ignores armor.' },
    ],
    specialRules: {
      'Dead reckoning':
        'For a pint of fresh rum in the jar he gives the true course to anywhere. Roll d6 in secret: on a 1 it goes by way of the reef that killed him.',
    },
    description: 'Still maintains that the rock was in the wrong place.',
    art: { figure: 'skull-in-jar', palette: 'teal', backdrop: 'cavern' },
  },
  {
    name: 'Hoard Sitter',
    challenge: 'Trouble',
    hp: 9,
    morale: null,
    armor: { tier: 1, label: 'Packed sand' },
    actions: [{ name: 'The shovel they left him', damage: 'd6' }],
    specialRules: {
      'Room for one more':
        'A pirate he hits tests Strength DR12 or sinks to the waist, and on a second failure goes under for d4 a round. Pay him one fair share and he lies down for good.',
    },
    description: 'Was asked to hop in and check that the hole was deep enough.',
    art: { figure: 'raise-skeleton', palette: 'gold', backdrop: 'desert' },
  },
  {
    name: 'Gibbet Swinger',
    challenge: 'Trouble',
    hp: 8,
    morale: null,
    armor: { tier: 2, label: 'Iron cage' },
    actions: [{ name: 'Swinging cage', damage: 'd8', note: 'Reaches 15 ft from its post.' }],
    specialRules: {
      'Turns evidence':
        'Each round it shrieks one true crime of a pirate present, and that player says what it is. After three, the watch arrives.',
    },
    description: 'Hung up as a warning to others, and takes the job seriously.',
    art: { figure: 'gibbet', palette: 'slate', backdrop: 'shore' },
  },
  {
    name: 'Scurvy Wraith',
    challenge: 'Trouble',
    hp: 8,
    morale: 9,
    actions: [{ name: 'Loosening touch', damage: 'd6', note: 'Ignores armor and costs a tooth.' }],
    specialRules: {
      'Old wounds':
        'Its touch reopens scars: no healing until the victim eats fresh fruit. Weapons deal it half damage. A thrown lime deals d10.',
    },
    description: 'You smell its gums before you see it.',
    art: { figure: 'spectre', palette: 'moss', backdrop: 'sea' },
  },
  {
    name: 'Magazine Smoker',
    challenge: 'Trouble',
    hp: 6,
    morale: null,
    actions: [{ name: 'Burning headbutt', damage: 'd6' }],
    specialRules: {
      'Got a light':
        'It flies at whoever carries the most powder. On a hit, each loaded firearm on that pirate goes off for d4. A bucket of water deals it d8.',
    },
    description: 'His last words were that he did this all the time.',
    art: { figure: 'burning-skull', palette: 'ember', backdrop: 'volcano' },
  },
  {
    name: 'Bones of the Catch',
    challenge: 'Trouble',
    hp: 10,
    morale: null,
    actions: [{ name: 'Needle ribs', damage: 'd4', note: 'Attacks everyone in the shoal.' }],
    specialRules: {
      'Goes down the wrong way':
        'The shoal swims through air. Anyone who speaks inside it tests Toughness DR12 or chokes for d4 a round until thumped on the back.',
    },
    description: 'Every fish the crew ever ate, back for a word.',
    art: { figure: 'fish-corpse', palette: 'azure', backdrop: 'reef' },
  },
  {
    name: 'The Mutiny Committee',
    challenge: 'Dangerous',
    hp: 18,
    morale: null,
    armor: { tier: 1, label: 'Fused ribs' },
    actions: [{ name: 'Three cutlasses', damage: 'd6', note: 'Attacks three times a round.' }],
    specialRules: {
      'Put it to a vote':
        'A pirate may spend an action proposing a motion. On a passed Presence DR14 the skulls debate for a round instead of attacking. No motion works twice.',
    },
    description: 'Hanged from one rope, buried in one sack, and still without a quorum.',
    art: { figure: 'triple-skulls', palette: 'violet', backdrop: 'crypt' },
  },
  {
    name: 'Widow of the Long Pier',
    challenge: 'Dangerous',
    hp: 15,
    morale: 10,
    actions: [{ name: 'Cold embrace', damage: 'd8', note: 'Ignores armor.' }],
    specialRules: {
      'There you are':
        'She takes one pirate for her lost spouse. Each round that pirate tests Spirit DR12 or walks 15 ft toward deep water. Only they can harm her, unless the weapon is silver.',
    },
    description: 'Kept supper warm for ninety years and would like to hear the excuse.',
    art: { figure: 'haunting', palette: 'frost', backdrop: 'shore' },
  },
  {
    name: 'Passenger in the Long Crate',
    challenge: 'Deadly',
    hp: 24,
    morale: 9,
    armor: { tier: 1, label: 'Cold flesh' },
    defenceDr: 14,
    actions: [
      { name: 'Discreet bite', damage: 'd8', note: 'Heals him by the damage dealt.' },
      { name: 'Sword cane', damage: 'd6' },
    ],
    specialRules: {
      'A poor sailor':
        'Sunlight or a dunking deals him 2d6 a round. At 0 HP he seeps back to his crate of soil as mist, and he will agree to anything if it is held over the rail.',
    },
    description:
      'Paid in advance, never comes to dinner, and is so sorry to hear about the cabin boy.',
    art: { figure: 'vampire-dracula', palette: 'crimson', backdrop: 'crypt' },
  },
  {
    name: 'Captain Who Went Down',
    challenge: 'Deadly',
    hp: 28,
    morale: null,
    armor: { tier: 2, label: 'Barnacle crust' },
    actions: [
      { name: 'Ship’s wheel, still lashed on', damage: 'd10' },
      { name: 'Lungful of brine', damage: 'd6', note: 'Defend with Toughness. Ignores armor.' },
    ],
    specialRules: {
      'Force of habit':
        'Any ship he stands on loses d4 HP a round to leaks. He leaves only when destroyed, or formally relieved of command with Presence DR16.',
    },
    description: 'Went down with his ship. Has since gone down with thirty other people’s.',
    art: { figure: 'pirate-skull', palette: 'teal', backdrop: 'sea' },
  },
  {
    name: 'Purser of the Drowned',
    challenge: 'Legendary',
    hp: 45,
    morale: null,
    armor: { tier: 2, label: 'Shroud of receipts' },
    defenceDr: 14,
    actions: [{ name: 'Boat-hook scythe', damage: '2d6' }],
    specialRules: {
      Arrears: 'He deals an extra d6 to anyone who has ever survived a Broken roll.',
      'Terms available':
        'He grants a year’s delay to a pirate who signs over a friend’s name. The friend is not told.',
    },
    description: 'The sea lends. It has never once given.',
    art: { figure: 'grim-reaper', palette: 'shadow', backdrop: 'sea' },
  },
]);
