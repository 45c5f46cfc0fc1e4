import { createMonsters } from './createMonsters.ts';

export const NAVY = createMonsters('Navy', [
  {
    name: 'Pressed Farmhand',
    challenge: 'Fodder',
    hp: 4,
    morale: 4,
    actions: [{ name: 'Swab handle', damage: 'd4' }],
    specialRules: {
      'No sea legs':
        'When hit aboard a ship, he is sick. His attacker tests Agility DR10 or loses the next action to disgust.',
    },
    description: 'Went into town to sell a goose. That was two wars ago.',
    art: { figure: 'pikeman', palette: 'moss', backdrop: 'plains' },
  },
  {
    name: 'Parade Marine',
    challenge: 'Fodder',
    hp: 5,
    morale: 8,
    actions: [
      { name: 'Musket', damage: '2d6', note: 'Two actions to reload.' },
      { name: 'Bayonet', damage: 'd4' },
    ],
    specialRules: {
      'By the numbers':
        'Marines fire only on a shouted order, and defence against three or more at once is DR14. Pass Presence DR14 in a good accent and the order can be yours.',
    },
    description: 'The white belts cross exactly over the heart, as a courtesy to the enemy.',
    art: { figure: 'musket', palette: 'crimson', backdrop: 'city' },
  },
  {
    name: 'Deaf Drummer',
    challenge: 'Fodder',
    hp: 4,
    morale: 12,
    actions: [{ name: 'Drumsticks', damage: 'd2' }],
    specialRules: {
      'Quick march':
        'While he drums, one navy ally acts twice each round. Take the drum and pass Agility DR12 to beat the retreat: every ally of his tests morale.',
    },
    description: 'Has never heard an order to fall back, and has three medals for it.',
    art: { figure: 'drum', palette: 'gold', backdrop: 'plains' },
  },
  {
    name: 'Purchased Lieutenant',
    challenge: 'Fodder',
    hp: 5,
    morale: 5,
    armor: { tier: 1, label: 'Gold braid' },
    actions: [{ name: 'Unused smallsword', damage: 'd6' }],
    specialRules: {
      Leadership:
        'Each round he gives an order, and a random ally wastes its action obeying. If he dies, his men gain 2 morale. Alive, he ransoms for 200 silver.',
    },
    description: 'It was this or the church, and the church had met him.',
    art: { figure: 'spyglass', palette: 'azure', backdrop: 'sea' },
  },
  {
    name: 'Excise Clerk',
    challenge: 'Fodder',
    hp: 3,
    morale: 10,
    actions: [{ name: 'Penknife', damage: 'd2' }],
    specialRules: {
      'Duly noted':
        'Each round he records one pirate’s description. If the ledger reaches a fort, each entry adds 50 silver to that pirate’s bounty.',
    },
    description: 'Once charged a shipwrecked man import duty on the plank.',
    art: { figure: 'quill-ink', palette: 'bone', backdrop: 'city' },
  },
  {
    name: 'Customs Mastiff',
    challenge: 'Trouble',
    hp: 7,
    morale: 9,
    actions: [{ name: 'Bite', damage: 'd6' }],
    specialRules: {
      'Anything to declare':
        'It smells ASH, rum and powder at 60 ft and goes for whoever carries most. A bite holds for d4 a round until the victim passes Strength DR12 or drops the goods.',
    },
    description: 'The only officer in port who cannot be bought for less than a sausage.',
    art: { figure: 'hound', palette: 'copper', backdrop: 'city' },
  },
  {
    name: 'Press Gang Bruiser',
    challenge: 'Trouble',
    hp: 10,
    morale: 7,
    armor: { tier: 1, label: 'Greatcoat' },
    actions: [{ name: 'Weighted cosh', damage: 'd6' }],
    specialRules: {
      'Welcome aboard':
        'A pirate he drops to 0 HP makes no Broken roll, and wakes in d6 hours on 1 HP, at sea, enlisted for seven years.',
    },
    description: 'Thinks of himself as working in recruitment.',
    art: { figure: 'manacles', palette: 'slate', backdrop: 'city' },
  },
  {
    name: 'Flogging Bosun',
    challenge: 'Trouble',
    hp: 11,
    morale: 8,
    armor: { tier: 1, label: 'Leather waistcoat' },
    actions: [{ name: 'Knotted cat', damage: 'd6', note: 'Reaches 10 ft.' }],
    specialRules: {
      Encouragement:
        'When an ally fails morale, he may deal it d4 to make it pass. The third time he does, his own men throw him overboard.',
    },
    description: 'Has noticed that morale is low, and knows just the thing.',
    art: { figure: 'whip', palette: 'ember', backdrop: 'sea' },
  },
  {
    name: 'Powder Magazine Sentries',
    challenge: 'Trouble',
    hp: 12,
    morale: 8,
    armor: { tier: 1, label: 'Felt jackets' },
    actions: [
      {
        name: 'Two half-pikes',
        damage: 'd6',
        note: 'Attacks twice a round until reduced to 6 HP.',
      },
    ],
    specialRules: {
      'Mind the sparks':
        'When a gun fires near their post, roll d6. On a 1 the magazine deals 4d6 to everyone within 60 ft. They test morale at the sight of a lit pipe.',
    },
    description: 'Two men who have not sneezed, smoked or slept well in eleven years.',
    art: { figure: 'guards', palette: 'shadow', backdrop: 'cavern' },
  },
  {
    name: 'Heated-Shot Gunner',
    challenge: 'Dangerous',
    hp: 10,
    morale: 8,
    armor: { tier: 1, label: 'Scorched apron' },
    actions: [
      {
        name: 'Glowing round shot',
        damage: '3d6',
        note: 'Every third round. Deals d4 to a ship and starts a fire.',
      },
      { name: 'Rammer', damage: 'd6' },
    ],
    specialRules: {
      'Laying the gun':
        'He names the spot a full round before he fires. Only those still within 5 ft of it must defend, and his friends do their best to hold them there.',
    },
    description: 'Calls the cannon Margaret. His wife is also Margaret, and came second.',
    art: { figure: 'pirate-cannon', palette: 'ember', backdrop: 'shore' },
  },
  {
    name: 'Coast Road Dragoon',
    challenge: 'Dangerous',
    hp: 14,
    morale: 9,
    armor: { tier: 2, label: 'Cuirass' },
    actions: [
      { name: 'Sabre', damage: 'd8' },
      { name: 'Carbine', damage: '2d4', note: 'Two actions to reload.' },
    ],
    specialRules: {
      'Ride them down':
        'After a 30 ft charge his sabre deals 2d8. On sand, planks or stairs, a passed defence throws him from the saddle for d6.',
    },
    description: 'Attached to the navy by a clerical error. The horse is rated able seaman.',
    art: { figure: 'cavalry', palette: 'azure', backdrop: 'plains' },
  },
  {
    name: 'Crown Informer',
    challenge: 'Dangerous',
    hp: 9,
    morale: 6,
    defenceDr: 14,
    actions: [{ name: 'Stiletto', damage: 'd6', note: 'Ignores armor.' }],
    specialRules: {
      'One of the lads':
        'He has been in your crew for months. When unmasked, he names one pirate’s firearm, rope or remedy: he ruined it last night.',
    },
    description: 'You remember him. He organised your birthday.',
    art: { figure: 'spy', palette: 'shadow', backdrop: 'city' },
  },
  {
    name: 'Admiralty Salvage Diver',
    challenge: 'Dangerous',
    hp: 16,
    morale: 10,
    armor: { tier: 3, label: 'Riveted brass' },
    actions: [{ name: 'Wrecking bar', damage: 'd8' }],
    specialRules: {
      'Air hose':
        'The hose is DR16 to hit. Once it is cut he takes d6 a round, ignoring armor, and grabs the nearest pirate for company: Strength DR14 to break free.',
    },
    description: 'The men on the pump are paid by the day and take a long lunch.',
    art: { figure: 'diving-helmet', palette: 'copper', backdrop: 'reef' },
  },
  {
    name: 'Travelling Hangman',
    challenge: 'Deadly',
    hp: 22,
    morale: 10,
    armor: { tier: 1, label: 'Hood and apron' },
    actions: [
      { name: 'Thrown noose', damage: 'd6', note: 'Reaches 20 ft.' },
      { name: 'Gallows mallet', damage: 'd10' },
    ],
    specialRules: {
      'Short drop':
        'A noosed pirate is hoisted over the nearest beam and takes d6 a round, ignoring armor, until a friend cuts the rope or holds up their legs.',
    },
    description: 'Guesses your weight on being introduced, and is never wrong.',
    art: { figure: 'executioner-hood', palette: 'slate', backdrop: 'crypt' },
  },
  {
    name: 'Lord High Admiral Thrupp',
    challenge: 'Legendary',
    hp: 34,
    morale: 11,
    armor: { tier: 3, label: 'Medals' },
    defenceDr: 14,
    actions: [
      { name: 'Presentation sword', damage: 'd10' },
      {
        name: 'Signal to the fleet',
        damage: '2d6',
        note: 'Every second round. Everyone on deck defends, his own men too.',
      },
    ],
    specialRules: {
      'Acceptable losses':
        'Once a round, a sailor within 10 ft takes a hit meant for him. With nobody left to stand behind, his morale is 3.',
    },
    description: 'Has given eleven thousand lives for his country and stands ready to give more.',
    art: { figure: 'medal-skull', palette: 'gold', backdrop: 'sea' },
  },
]);
