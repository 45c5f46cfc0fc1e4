import { createMonsters } from './createMonsters.ts';

export const CULTISTS = createMonsters('Cultist', [
  {
    name: 'Damp Novice',
    challenge: 'Fodder',
    hp: 4,
    morale: 6,
    actions: [{ name: 'Borrowed dagger', damage: 'd4' }],
    specialRules: {
      'Learned it by ear':
        'When three novices chant for a round, roll d6. On 1–3 one of them turns into d20 herring. On 4–6 a tentacle deals d8 to a pirate.',
    },
    description: 'Joined for the soup.',
    art: { figure: 'kneeling', palette: 'slate', backdrop: 'shore' },
  },
  {
    name: 'Doorstep Evangelist',
    challenge: 'Fodder',
    hp: 4,
    morale: 11,
    actions: [{ name: 'Bundle of tracts', damage: 'd2' }],
    specialRules: {
      'A moment of your time':
        'A pirate he addresses tests Spirit DR12 or spends the round politely trying to leave. The cult always knows the whereabouts of anyone who took a tract.',
    },
    description: 'Have you heard the terrible news?',
    art: { figure: 'monk-face', palette: 'gold', backdrop: 'city' },
  },
  {
    name: 'Eager Sacrifice',
    challenge: 'Fodder',
    hp: 3,
    morale: 12,
    actions: [{ name: 'Clinging hug', damage: 'd2' }],
    specialRules: {
      'Pick me':
        'She leaps in front of any attack on another cultist. If she dies by violence, the rite is complete and a sea horror arrives in d4 rounds.',
    },
    description: 'Has been runner-up three years in a row.',
    art: { figure: 'sacrificial-dagger', palette: 'crimson', backdrop: 'volcano' },
  },
  {
    name: 'Ash Sniffer',
    challenge: 'Fodder',
    hp: 5,
    morale: 9,
    actions: [{ name: 'Snuff spoon', damage: 'd4' }],
    specialRules: {
      'Somebody else’s memories':
        'Each round roll d4 for whose remains he inhaled. 1: a coward, and he hides. 2: a baby. 3: a fencing master, and he deals d10. 4: someone you killed, with questions.',
    },
    description: 'Contains multitudes, mostly up the left nostril.',
    art: { figure: 'incense', palette: 'bone', backdrop: 'crypt' },
  },
  {
    name: 'False-Light Deacon',
    challenge: 'Trouble',
    hp: 8,
    morale: 7,
    armor: { tier: 1, label: 'Oilskins' },
    actions: [{ name: 'Lantern pole', damage: 'd6' }],
    specialRules: {
      'This way':
        'One pirate who can see the lantern tests Presence DR12 each round or moves 15 ft wherever he likes. In darkness he has morale 4.',
    },
    description: 'The sea provides, if you stand on the right cliff.',
    art: { figure: 'old-lantern', palette: 'ember', backdrop: 'shore' },
  },
  {
    name: 'Ringer of the Sunken Bell',
    challenge: 'Trouble',
    hp: 9,
    morale: 9,
    actions: [{ name: 'Handbell', damage: 'd6' }],
    specialRules: {
      'Eight bells':
        'He rings once a round, hit or miss. At the eighth stroke, everyone who can hear tests Toughness DR14 or takes 2d6 as their lungs fill. Count aloud.',
    },
    description: 'Nobody has told him what it does. Nobody has been able to.',
    art: { figure: 'ringing-bell', palette: 'copper', backdrop: 'crypt' },
  },
  {
    name: 'Gull Augur',
    challenge: 'Trouble',
    hp: 7,
    morale: 7,
    armor: { tier: 1, label: 'Feathers and droppings' },
    actions: [{ name: 'Gutting hook', damage: 'd6' }],
    specialRules: {
      'It is foretold':
        'Each round she announces what one pirate will do next. Doing it is DR8. Doing anything else is DR14.',
    },
    description: 'Reads the future in entrails, and is not fussy about whose.',
    art: { figure: 'bird-mask', palette: 'frost', backdrop: 'sky' },
  },
  {
    name: 'Masked Subscriber',
    challenge: 'Trouble',
    hp: 7,
    morale: 5,
    actions: [
      { name: 'Jewelled pistol', damage: '2d4', note: 'Once. A servant usually reloads it.' },
    ],
    specialRules: {
      'Do you know who I am':
        'Snatching the mask is Agility DR14 and reveals someone important, good for 100 silver a month in blackmail. Killing them doubles every bounty on the crew.',
    },
    description: 'Wants the world to drown, having bought all the hills.',
    art: { figure: 'carnival-mask', palette: 'rose', backdrop: 'city' },
  },
  {
    name: 'Poppet Stitcher',
    challenge: 'Dangerous',
    hp: 10,
    morale: 7,
    actions: [
      { name: 'Long pin', damage: 'd6', note: 'Any range. Defend with Spirit. Ignores armor.' },
    ],
    specialRules: {
      'A good likeness':
        'She has a doll of one pirate, who suffers whatever it does. That goes on after her death, so somebody must keep it dry and away from the goat.',
    },
    description: 'Wondered where your hairbrush went? She does lovely work.',
    art: { figure: 'voodoo-doll', palette: 'violet', backdrop: 'swamp' },
  },
  {
    name: 'Undertow Strangler',
    challenge: 'Dangerous',
    hp: 12,
    morale: 9,
    armor: { tier: 1, label: 'Eelskin' },
    defenceDr: 14,
    actions: [{ name: 'Wet cord', damage: 'd8' }],
    specialRules: {
      'Any puddle':
        'She steps into one body of water and out of another within 60 ft, down to the size of a mug. A pirate she hits cannot speak until the end of the next round.',
    },
    description: 'The footprints lead to the washbasin and stop.',
    art: { figure: 'hooded-assassin', palette: 'shadow', backdrop: 'city' },
  },
  {
    name: 'Sister of Perpetual Brine',
    challenge: 'Dangerous',
    hp: 15,
    morale: 11,
    armor: { tier: 2, label: 'Salt crust' },
    actions: [{ name: 'Sounding lead', damage: 'd8' }],
    specialRules: {
      Preserved:
        'Each hit she lands turns a little flesh to salt: Agility drops by 1 until the victim bathes in fresh water. Rain or a thrown bucket costs her an armor tier.',
    },
    description: 'Took a vow of thirst in her youth, two centuries ago.',
    art: { figure: 'nun-face', palette: 'azure', backdrop: 'cavern' },
  },
  {
    name: 'Volcano’s Fiancé',
    challenge: 'Dangerous',
    hp: 14,
    morale: 11,
    actions: [{ name: 'Burning handshake', damage: 'd8' }],
    specialRules: {
      'She gets jealous':
        'Whenever a pirate touches him or hits him in melee, the mountain throws a rock. Next round that pirate tests Agility DR12 or takes d10.',
    },
    description: 'It is a long engagement. He keeps sending other people ahead to meet the family.',
    art: { figure: 'fire-silhouette', palette: 'ember', backdrop: 'volcano' },
  },
  {
    name: 'Wind-Knot Witch',
    challenge: 'Deadly',
    hp: 20,
    morale: 9,
    armor: { tier: 1, label: 'Tarred shawls' },
    actions: [{ name: 'Splinter gale', damage: 'd8', note: 'Everyone in a 20 ft line defends.' }],
    specialRules: {
      'Three knots':
        'She may untie one a round. The first fouls all gunfire. The second throws down everyone who fails Strength DR14. The third is a hurricane, and comes loose by itself if she falls over.',
    },
    description: 'Sells fair winds to both sides, and the wreckage to a third.',
    art: { figure: 'witch-face', palette: 'forest', backdrop: 'sky' },
  },
  {
    name: 'Keeper of the Black Lighthouse',
    challenge: 'Deadly',
    hp: 24,
    morale: 10,
    armor: { tier: 1, label: 'Soot-caked coat' },
    actions: [
      { name: 'Beam of darkness', damage: '2d6', note: 'Defend with Spirit. Ignores armor.' },
      { name: 'Oil can', damage: 'd6' },
    ],
    specialRules: {
      'The lamp turns':
        'The beam sweeps one quarter of the field each round, clockwise, and attacks everyone in it. A mirror and Agility DR14 turn it on him.',
    },
    description: 'It guides something in. It has been getting closer for thirty years.',
    art: { figure: 'lighthouse', palette: 'shadow', backdrop: 'sea' },
  },
  {
    name: 'Her Dampness, the Tide Pontiff',
    challenge: 'Legendary',
    hp: 40,
    morale: 12,
    armor: { tier: 2, label: 'Living coral' },
    actions: [
      { name: 'Anchor censer', damage: '2d6' },
      {
        name: 'Excommunication from air',
        damage: 'd10',
        note: 'Defend with Spirit. Ignores armor.',
      },
    ],
    specialRules: {
      'Ebb and flood':
        'On odd rounds she heals d6 and defence against her is DR16. On even rounds she has no armor, and everyone tests Strength DR12 or is dragged 10 ft seaward.',
    },
    description: 'Infallible twice a day.',
    art: { figure: 'sun-priest', palette: 'teal', backdrop: 'reef' },
  },
]);
