import { createMonsters } from './createMonsters.ts';

export const BEASTS = createMonsters('Beast', [
  {
    name: 'Biscuit Rats',
    challenge: 'Fodder',
    hp: 6,
    morale: 6,
    actions: [{ name: 'Up the trouser leg', damage: 'd4', note: 'Ignores armor.' }],
    specialRules: {
      'First to know':
        'Each round that nobody attacks them, they eat a day’s rations. If they flee without failing morale, something far worse arrives in d4 rounds.',
    },
    description: 'They outnumber the crew forty to one and have a clearer chain of command.',
    art: { figure: 'rat', palette: 'bone', backdrop: 'city' },
  },
  {
    name: 'Harbour Gull',
    challenge: 'Fodder',
    hp: 2,
    morale: 11,
    actions: [{ name: 'Beak', damage: 'd2' }],
    specialRules: {
      Mine: 'It dives at anything small held in a hand: test Agility DR12 or lose the key, map or pie. It lands d6 rooftops away and watches you.',
    },
    description: 'Has looked into the abyss, and taken its lunch.',
    art: { figure: 'seagull', palette: 'azure', backdrop: 'sky' },
  },
  {
    name: 'Dead Man’s Parrot',
    challenge: 'Fodder',
    hp: 2,
    morale: 6,
    actions: [{ name: 'Ear bite', damage: 'd2' }],
    specialRules: {
      'His master’s voice':
        'Each round it screams an order, and a random hireling obeys on 1–2 on a d6. It knows the way to a treasure and gives one step for each day of flattery.',
    },
    description: 'Also does a very good impression of the murder.',
    art: { figure: 'parrot-head', palette: 'forest', backdrop: 'shore' },
  },
  {
    name: 'Ship’s Goat',
    challenge: 'Fodder',
    hp: 5,
    morale: 12,
    actions: [{ name: 'Butt', damage: 'd4' }],
    specialRules: {
      'Waits for the rail':
        'A pirate hit within 5 ft of an edge tests Agility DR12 or goes over it. Left alone with a document, it eats the important part.',
    },
    description: 'Has survived five wrecks. Was seen near the helm before each.',
    art: { figure: 'goat', palette: 'copper', backdrop: 'mountains' },
  },
  {
    name: 'Indignant Puffer',
    challenge: 'Fodder',
    hp: 3,
    morale: 8,
    actions: [{ name: 'Spines', damage: 'd4' }],
    specialRules: {
      'Takes offence':
        'Whoever it pricks tests Toughness DR12 or lies rigid for d4 hours, awake and legally dead. With gloves it can be thrown.',
    },
    description: 'Delicious, according to several last words.',
    art: { figure: 'porcupinefish', palette: 'gold', backdrop: 'reef' },
  },
  {
    name: 'Mangrove Leech',
    challenge: 'Fodder',
    hp: 4,
    morale: null,
    actions: [
      {
        name: 'Painless kiss',
        damage: 'd2',
        note: 'Repeats each round until it is burned or salted off.',
      },
    ],
    specialRules: {
      'Medically sound':
        'Noticing it is Presence DR14. After draining 6 HP it drops off, and takes any poison or infection with it.',
    },
    description: 'As long as your arm, and better qualified than your surgeon.',
    art: { figure: 'leeching-worm', palette: 'moss', backdrop: 'swamp' },
  },
  {
    name: 'Powder Monkey, Literal',
    challenge: 'Trouble',
    hp: 4,
    morale: 6,
    actions: [
      { name: 'Stolen pistol', damage: '2d4', note: 'Aimed at a random creature, on either side.' },
      { name: 'Bite', damage: 'd2' },
    ],
    specialRules: {
      'Monkey see':
        'It is DR14 to hit in trees or rigging. Each round it copies the last thing a pirate did, which includes reloading, and includes throwing a pistol into the sea.',
    },
    description: 'The recruiting officer was given a list and no explanation.',
    art: { figure: 'monkey', palette: 'ember', backdrop: 'shore' },
  },
  {
    name: 'Rum-Mash Boar',
    challenge: 'Trouble',
    hp: 11,
    morale: 10,
    armor: { tier: 1, label: 'Bristles' },
    actions: [{ name: 'Tusks', damage: 'd8' }],
    specialRules: {
      'Roaring drunk':
        'It charges in straight lines, and a defence roll of 16 or more sends it into the scenery for d6. A meal of its meat counts as two grogs.',
    },
    description: 'Broke into the distillery as a piglet and has not had a hangover yet.',
    art: { figure: 'boar', palette: 'crimson', backdrop: 'plains' },
  },
  {
    name: 'Ford Gnashers',
    challenge: 'Trouble',
    hp: 10,
    morale: 9,
    actions: [{ name: 'Frenzy', damage: 'd6', note: 'Attacks everyone wading or swimming.' }],
    specialRules: {
      'A thousand small portions':
        'No single blow deals the shoal more than 1 damage, though a blast deals it all. A ham buys two rounds; a mule buys six.',
    },
    description: 'The river is only knee deep. So, afterwards, are you.',
    art: { figure: 'piranha', palette: 'rose', backdrop: 'swamp' },
  },
  {
    name: 'Hammock Viper',
    challenge: 'Trouble',
    hp: 5,
    morale: 7,
    defenceDr: 14,
    actions: [{ name: 'Fangs', damage: 'd4' }],
    specialRules: {
      'Lie very still':
        'It is found on a sleeper’s chest, and attacks that miss it hit the sleeper. The bitten test Toughness DR14 or take d4 an hour for three hours.',
    },
    description: 'Only wants to be warm. In time it will need someone new.',
    art: { figure: 'snake', palette: 'forest', backdrop: 'swamp' },
  },
  {
    name: 'Carronade Crab',
    challenge: 'Dangerous',
    hp: 15,
    morale: 9,
    armor: { tier: 3, label: 'A cannon barrel' },
    actions: [{ name: 'Claw', damage: 'd8' }],
    specialRules: {
      'Still loaded':
        'When its armor die shows 6, the gun on its back goes off, once: 3d6 to whoever stands in front. Flipped with Strength DR14, it has no armor.',
    },
    description: 'Outgrew a conch, a kettle and a marine.',
    art: { figure: 'sad-crab', palette: 'crimson', backdrop: 'shore' },
  },
  {
    name: 'Burial Shark',
    challenge: 'Dangerous',
    hp: 18,
    morale: 9,
    armor: { tier: 1, label: 'Rough hide' },
    actions: [{ name: 'Bite', damage: 'd10' }],
    specialRules: {
      'Knows the service':
        'It arrives d4 rounds after anyone prays aboard. Defence against it is DR14 for the wounded, and maximum damage takes a limb.',
    },
    description: 'Has followed the ship since the first funeral, and thinks of you as a bakery.',
    art: { figure: 'shark-jaws', palette: 'azure', backdrop: 'sea' },
  },
  {
    name: 'Magistrate Turtle',
    challenge: 'Dangerous',
    hp: 22,
    morale: 10,
    armor: { tier: 3, label: 'Ancient shell' },
    actions: [{ name: 'Shearing beak', damage: 'd10' }],
    specialRules: {
      'Soup remembers':
        'It attacks only those who have eaten turtle, and rudders. A chart of a lost anchorage is carved in its shell, and each armor tier it loses ruins a third of it.',
    },
    description: 'Two hundred years old, and has outlived everyone it has sentenced.',
    art: { figure: 'sea-turtle', palette: 'teal', backdrop: 'reef' },
  },
  {
    name: 'The Governor’s Ape',
    challenge: 'Deadly',
    hp: 26,
    morale: 9,
    armor: { tier: 1, label: 'Remains of a dress uniform' },
    actions: [
      { name: 'Fists', damage: 'd8', note: 'Attacks twice a round.' },
      { name: 'Thrown harpsichord', damage: '2d8', note: 'Once.' },
    ],
    specialRules: {
      'Brought up properly':
        'If both fists hit one pirate, it throws them 20 ft for d6. It must return a bow, which costs it one attack, and it never harms anyone holding a teacup.',
    },
    description: 'Ran the colony for three months before anyone wrote to complain.',
    art: { figure: 'gorilla', palette: 'violet', backdrop: 'city' },
  },
  {
    name: 'Old Landing Stage',
    challenge: 'Deadly',
    hp: 32,
    morale: 10,
    armor: { tier: 3, label: 'Scutes and planking' },
    actions: [
      { name: 'Jaws', damage: '2d8' },
      { name: 'Tail', damage: 'd8', note: 'Knocks the target down.' },
    ],
    specialRules: {
      'The roll':
        'A bitten pirate tests Strength DR14 or is dragged under for d8 a round. Its jaws can be held shut with Strength DR8, but then you are the person holding them.',
    },
    description: 'A crocodile so large and so patient that it appears on two charts as a jetty.',
    art: { figure: 'croc-jaws', palette: 'moss', backdrop: 'shore' },
  },
]);
