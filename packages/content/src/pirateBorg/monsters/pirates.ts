import { createMonsters } from './createMonsters.ts';

export const PIRATES = createMonsters('Pirate', [
  {
    name: 'Unpaid Deckhand',
    challenge: 'Fodder',
    hp: 4,
    morale: 6,
    actions: [{ name: 'Belaying pin', damage: 'd4' }],
    specialRules: {
      'Open to offers':
        'Show him 10 silver and he tests morale. If he fails, he changes sides until someone shows him 11.',
    },
    description:
      'He was promised a share of the treasure. So far it has been a share of the dysentery.',
    art: { figure: 'bandana', palette: 'copper', backdrop: 'sea' },
  },
  {
    name: 'Fuse Biter',
    challenge: 'Fodder',
    hp: 3,
    morale: 9,
    actions: [
      { name: 'Lobbed grenado', damage: 'd6', note: 'Everyone within 5 ft of the target defends.' },
    ],
    specialRules: {
      'Always one lit':
        'When he dies, his last grenado rolls toward a random pirate. Test Agility DR12 to kick it anywhere you like; otherwise it deals d6 to all within 5 ft.',
    },
    description: 'Counts to five before throwing, on a hand with three fingers.',
    art: { figure: 'sparky-bomb', palette: 'ember', backdrop: 'sea' },
  },
  {
    name: 'Masthead Snitch',
    challenge: 'Fodder',
    hp: 3,
    morale: 5,
    actions: [
      { name: 'Dropped tackle', damage: 'd6', note: 'Only on someone below her.' },
      { name: 'Knife', damage: 'd4' },
    ],
    specialRules: {
      'Behind you!':
        'While she can see the deck, attacks on her crewmates are DR14. Reaching her takes two rounds of climbing.',
    },
    description: 'Has not come down in four years. There is a system involving a bucket.',
    art: { figure: 'crow-nest', palette: 'azure', backdrop: 'sky' },
  },
  {
    name: 'Dockside Cutpurse',
    challenge: 'Fodder',
    hp: 4,
    morale: 5,
    actions: [{ name: 'Sharpened spoon', damage: 'd4' }],
    specialRules: {
      'Light fingers':
        'A hit may take one carried item instead of dealing damage. With two items he runs, and by morning they are on sale at double the price.',
    },
    description: 'Will help you look for it.',
    art: { figure: 'robber', palette: 'slate', backdrop: 'city' },
  },
  {
    name: 'Marooned Optimist',
    challenge: 'Fodder',
    hp: 5,
    morale: 11,
    actions: [
      { name: 'Fish spear', damage: 'd6' },
      { name: 'Coconut', damage: 'd4' },
    ],
    specialRules: {
      'Nine years of digging':
        'On his island, anyone who runs tests Presence DR12 or drops into a staked pit for d6. He surrenders at once to an offer of cheese.',
    },
    description: 'They said they were only going to turn the ship around.',
    art: { figure: 'caveman', palette: 'gold', backdrop: 'shore' },
  },
  {
    name: 'Peg-Leg Veteran',
    challenge: 'Trouble',
    hp: 8,
    morale: 8,
    armor: { tier: 1, label: 'Tarred coat' },
    actions: [{ name: 'Notched cutlass', damage: 'd6' }],
    specialRules: {
      'Mostly furniture':
        'When he is hit, roll d6. On 1–2 the blow finds wood and deals nothing, and a blade sticks until its owner passes Strength DR12.',
    },
    description: 'Has been paid compensation for five limbs.',
    art: { figure: 'wooden-pegleg', palette: 'bone', backdrop: 'shore' },
  },
  {
    name: 'Galley Tyrant',
    challenge: 'Trouble',
    hp: 10,
    morale: 8,
    armor: { tier: 1, label: 'Apron, never washed' },
    actions: [
      { name: 'Cleaver', damage: 'd6' },
      { name: 'Boiling slush', damage: 'd4', note: 'Ignores armor.' },
    ],
    specialRules: {
      'Over goes the pot':
        'Once, he floods the deck with grease. For the rest of the fight, a pirate who misses in melee tests Agility DR12 or falls flat.',
    },
    description: 'The last man to complain about the stew has since improved it.',
    art: { figure: 'cook', palette: 'moss', backdrop: 'sea' },
  },
  {
    name: 'Shanty Butcher',
    challenge: 'Trouble',
    hp: 6,
    morale: 7,
    actions: [{ name: 'Iron-shod boot', damage: 'd4' }],
    specialRules: {
      'Ninety verses':
        'While he plays, his crew skips morale tests and rituals are DR14. The squeezebox has 2 HP and is DR16 to hit. Both sides cheer when it bursts.',
    },
    description: 'Takes requests, except the one everybody makes.',
    art: { figure: 'accordion', palette: 'rose', backdrop: 'shore' },
  },
  {
    name: 'Struck-Off Surgeon',
    challenge: 'Trouble',
    hp: 7,
    morale: 6,
    armor: { tier: 1, label: 'Waxed coat' },
    actions: [{ name: 'Bone saw', damage: 'd6' }],
    specialRules: {
      'Good as new':
        'Instead of attacking, he puts a fallen crewmate back up on d4 HP with one limb fewer. For 30 silver he does the same for a Broken pirate, mid-fight.',
    },
    description: 'Trained on horses. Not as a surgeon; he just sat on them.',
    art: { figure: 'plague-doctor-profile', palette: 'forest', backdrop: 'city' },
  },
  {
    name: 'Cutlery Gunner',
    challenge: 'Trouble',
    hp: 7,
    morale: 7,
    actions: [
      {
        name: 'Blunderbuss',
        damage: 'd8',
        note: 'Everyone in a 15 ft cone defends. Two actions to reload.',
      },
      { name: 'Gun butt', damage: 'd4' },
    ],
    specialRules: {
      'Whatever fits':
        'Roll d4 for each load. 1: forks, and the shot ignores armor. 2: salt, and those hit are blind for a round. 3: teeth. 4: her wages, and each wound holds d6 silver.',
    },
    description: 'Nobody aboard has eaten with a utensil since spring.',
    art: { figure: 'blunderbuss', palette: 'crimson', backdrop: 'city' },
  },
  {
    name: 'Grudge Harpooner',
    challenge: 'Dangerous',
    hp: 13,
    morale: 10,
    armor: { tier: 1, label: 'Sealskin' },
    actions: [{ name: 'Barbed harpoon', damage: 'd8' }],
    specialRules: {
      'Made fast':
        'A pirate he hits is on the line and tests Strength DR14 each round or is hauled 15 ft. Tearing the barb out deals d4.',
    },
    description: 'The whale died of old age, and all that feeling had to go somewhere.',
    art: { figure: 'harpoon-chain', palette: 'frost', backdrop: 'sea' },
  },
  {
    name: 'Disinherited Duellist',
    challenge: 'Dangerous',
    hp: 12,
    morale: 9,
    defenceDr: 14,
    actions: [{ name: 'Heirloom rapier', damage: 'd8' }],
    specialRules: {
      Riposte: 'A pirate who misses her in melee takes d4.',
      Satisfaction:
        'She cannot refuse a formal challenge, and turns on any ally who interrupts it.',
    },
    description: 'Seventh in line to a dukedom. She was twelfth at Easter.',
    art: { figure: 'fencer', palette: 'violet', backdrop: 'city' },
  },
  {
    name: 'Six-Pistol Prudence',
    challenge: 'Dangerous',
    hp: 14,
    morale: 9,
    armor: { tier: 1, label: 'Layers of holsters' },
    actions: [
      { name: 'Pistol', damage: '2d4', note: 'Fires twice a round and never reloads.' },
      { name: 'Pistol butt', damage: 'd4' },
    ],
    specialRules: {
      'Count the shots':
        'After the sixth shot she raises her hands and asks for quarter. Defence against the seventh pistol is DR16.',
    },
    description: 'Picked the nickname herself, and paid to have it spread.',
    art: { figure: 'crossed-pistols', palette: 'gold', backdrop: 'city' },
  },
  {
    name: 'Smiling Quartermaster',
    challenge: 'Deadly',
    hp: 20,
    morale: 9,
    armor: { tier: 2, label: 'Coat lined with coin' },
    actions: [
      { name: 'Boarding axe', damage: 'd8' },
      { name: 'Sleeve pistol', damage: '2d4' },
    ],
    specialRules: {
      'A word with your crew':
        'Each round he names a better wage, and one of the party’s hirelings tests morale or joins him.',
      'Loose change': 'Each armor tier he loses spills 5d10 silver.',
    },
    description: 'Has served six captains loyally, each to the very end of the plank.',
    art: { figure: 'eyepatch', palette: 'teal', backdrop: 'shore' },
  },
  {
    name: 'Admiral-by-Theft Odalie Crake',
    challenge: 'Legendary',
    hp: 36,
    morale: 11,
    armor: { tier: 2, label: 'A real admiral’s cuirass' },
    defenceDr: 14,
    actions: [
      { name: 'Gilded sabre', damage: 'd10', note: 'Attacks twice a round.' },
      { name: 'Duelling pistol', damage: '2d4' },
    ],
    specialRules: {
      'Mine now':
        'Whenever a pirate in her sight spends Devil’s Luck, she gains a point. She spends it to make a pirate reroll a passed test.',
      'Hanged twice': 'Unless the body is burned, she is back in d6 weeks with a better ship.',
    },
    description: 'Stole the hat and the beard, and the fleet simply followed them.',
    art: { figure: 'pirate-captain', palette: 'crimson', backdrop: 'sea' },
  },
]);
