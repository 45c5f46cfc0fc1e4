import { createMonsters } from './createMonsters.ts';

export const SEA_HORRORS = createMonsters('Sea horror', [
  {
    name: 'Gossip Barnacles',
    challenge: 'Fodder',
    hp: 5,
    morale: null,
    armor: { tier: 2, label: 'Shell' },
    actions: [{ name: 'Rasping tongues', damage: 'd2' }],
    specialRules: {
      'Heard through the hull':
        'Each night they whisper what the crew say about each other, and crew morale drops by 1. Scraping them off takes a day on a beach, during which they tell everything.',
    },
    description: 'They are only saying it because they think you ought to know.',
    art: { figure: 'ceiling-barnacle', palette: 'bone', backdrop: 'cavern' },
  },
  {
    name: 'Face Star',
    challenge: 'Fodder',
    hp: 3,
    morale: null,
    actions: [{ name: 'Wet slap', damage: 'd2' }],
    specialRules: {
      'A perfect fit':
        'On a hit it covers the face: the pirate is blind and takes d2 a round until peeled with Strength DR12. Cut it and there are two.',
    },
    description: 'The wearer can breathe underwater. Nobody has stayed calm enough to find out.',
    art: { figure: 'sea-star', palette: 'rose', backdrop: 'shore' },
  },
  {
    name: 'Gill Cousin',
    challenge: 'Fodder',
    hp: 6,
    morale: 7,
    armor: { tier: 1, label: 'Scales' },
    actions: [{ name: 'Oyster knife', damage: 'd4' }],
    specialRules: {
      'Family resemblance':
        'It greets one pirate by a childhood nickname. That pirate tests Spirit DR12 before first attacking it, and on a failure loses the action and starts to itch behind the ears.',
    },
    description: 'It has your grandmother’s eyes, and her brooch.',
    art: { figure: 'triton-head', palette: 'moss', backdrop: 'swamp' },
  },
  {
    name: 'Bridal Jelly',
    challenge: 'Trouble',
    hp: 9,
    morale: null,
    actions: [{ name: 'Trailing veil', damage: 'd4', note: 'Ignores armor. Reaches 20 ft.' }],
    specialRules: {
      'To have and to hold':
        'A stung pirate tests Toughness DR12 or loses the use of a random limb for d6 rounds. On windless nights it drifts through the air at deck height.',
    },
    description: 'You can make out the previous grooms, if the moon is behind it.',
    art: { figure: 'jellyfish', palette: 'violet', backdrop: 'reef' },
  },
  {
    name: 'Strongbox Clam',
    challenge: 'Trouble',
    hp: 12,
    morale: null,
    armor: { tier: 3, label: 'Shell' },
    actions: [{ name: 'Slam shut', damage: 'd8' }],
    specialRules: {
      'Security deposit':
        'The pearl is worth 300 silver. Snatching it is Agility DR16, and failure traps the arm. The clam opens for anything shinier, and has no armor while open.',
    },
    description: 'Owns one pearl and fourteen right arms.',
    art: { figure: 'oyster-pearl', palette: 'frost', backdrop: 'reef' },
  },
  {
    name: 'Hermit Chest',
    challenge: 'Trouble',
    hp: 12,
    morale: 8,
    armor: { tier: 2, label: 'Oak and iron' },
    actions: [{ name: 'Lid', damage: 'd8' }],
    specialRules: {
      Upsizing:
        'Defence against its first bite is DR16. Offered a roomier container, it spends two rounds naked and unarmored while moving, and leaves 6d10 silver behind.',
    },
    description: 'Draws the maps itself.',
    art: { figure: 'mimic-chest', palette: 'gold', backdrop: 'cavern' },
  },
  {
    name: 'Tone-Deaf Siren',
    challenge: 'Trouble',
    hp: 10,
    morale: 7,
    actions: [
      { name: 'High note', damage: 'd6', note: 'Everyone within 30 ft defends with Toughness.' },
      { name: 'Nails', damage: 'd4' },
    ],
    specialRules: {
      'Anywhere but here':
        'Whoever has the helm tests Spirit DR14 or steers directly away from her. She sits opposite the rocks. Sincere applause, Presence DR16, wins her for life.',
    },
    description:
      'Has sunk more ships than all her sisters, and believes it is for the same reason.',
    art: { figure: 'mermaid', palette: 'teal', backdrop: 'shore' },
  },
  {
    name: 'Sargasso Bailiff',
    challenge: 'Dangerous',
    hp: 18,
    morale: null,
    armor: { tier: 1, label: 'Matted wreckage' },
    actions: [{ name: 'Wet rope arms', damage: 'd6', note: 'Attacks twice a round.' }],
    specialRules: {
      'Seizure of goods':
        'A melee weapon that hits it stays in it unless the wielder passes Strength DR12. It deals 1 more damage for each weapon held. Fire does nothing until it has dried for an hour.',
    },
    description: 'A heap of weed wearing the best parts of nine ships.',
    art: { figure: 'shambling-mound', palette: 'forest', backdrop: 'sea' },
  },
  {
    name: 'Tavern-Light Angler',
    challenge: 'Dangerous',
    hp: 20,
    morale: 8,
    armor: { tier: 1, label: 'Slime' },
    actions: [{ name: 'Front door', damage: 'd12' }],
    specialRules: {
      'Open all night':
        'In fog its lure is a lit window, with fiddle music. Anyone sober for a week tests Spirit DR14 or rows straight in, and defends at DR16.',
    },
    description: 'Nobody who has been there has a bad word to say about it.',
    art: { figure: 'angler-fish', palette: 'shadow', backdrop: 'reef' },
  },
  {
    name: 'Understudy Octopus',
    challenge: 'Dangerous',
    hp: 14,
    morale: 8,
    defenceDr: 14,
    actions: [{ name: 'Borrowed knives', damage: 'd4', note: 'Attacks three times a round.' }],
    specialRules: {
      'Going on tonight':
        'It has replaced one of the crew, clothes and all. Noticing is Presence DR14. It can leave through any gap wider than a coin.',
    },
    description: 'Frankly a better sailor than the man it ate.',
    art: { figure: 'octopus', palette: 'copper', backdrop: 'reef' },
  },
  {
    name: 'Rogue Wave with a Grudge',
    challenge: 'Dangerous',
    hp: 16,
    morale: null,
    actions: [{ name: 'Breaker', damage: 'd8', note: 'Everyone on the open deck defends.' }],
    specialRules: {
      'It remembers':
        'It follows one pirate from sea to sea. Those it hits test Strength DR12 or go overboard. Only explosions harm it, but a barrel of oil calms it for a day.',
    },
    description: 'Somebody relieved himself over the wrong rail.',
    art: { figure: 'big-wave', palette: 'azure', backdrop: 'sea' },
  },
  {
    name: 'Bishop of the Trench',
    challenge: 'Deadly',
    hp: 26,
    morale: 10,
    armor: { tier: 2, label: 'Mitre and mantle' },
    actions: [
      { name: 'Crozier of whalebone', damage: 'd10' },
      { name: 'Weight of the deep', damage: 'd8', note: 'Defend with Toughness. Ignores armor.' },
    ],
    specialRules: {
      'Full immersion':
        'Seawater rises one foot a round in any room he occupies, whatever the doors are doing. Those who drown in it get up as Gill Cousins.',
    },
    description: 'Regards dry land as a heresy that will be corrected in time.',
    art: { figure: 'squid-head', palette: 'violet', backdrop: 'cavern' },
  },
  {
    name: 'Girdle Serpent',
    challenge: 'Deadly',
    hp: 38,
    morale: 9,
    armor: { tier: 2, label: 'Plate-sized scales' },
    actions: [{ name: 'Bite', damage: '2d6' }],
    specialRules: {
      'Three turns':
        'Each round it throws one coil around the ship, and each coil deals the ship d4 a round. Dealing it 8 damage in one round loosens a coil. At three coils the ship cannot move.',
    },
    description: 'It is not attacking. It is the mating season, and you have a lovely hull.',
    art: { figure: 'sea-serpent', palette: 'crimson', backdrop: 'sea' },
  },
  {
    name: 'Uncharted Island',
    challenge: 'Legendary',
    hp: 70,
    morale: 9,
    armor: { tier: 3, label: 'Topsoil and blubber' },
    actions: [
      { name: 'Flukes', damage: '3d6', note: 'Deals d8 to a ship.' },
      { name: 'Blowhole', damage: 'd8', note: 'Throws the target 30 ft.' },
    ],
    specialRules: {
      'Do not light a fire':
        'It wakes d4 rounds after anyone digs or cooks, and dives three rounds later, taking any anchored ship along. Its eye has no armor.',
    },
    description: 'Fresh water, ripe fruit, and the remains of a surprising number of campfires.',
    art: { figure: 'sperm-whale', palette: 'slate', backdrop: 'sea' },
  },
  {
    name: 'Mother of Wrecks',
    challenge: 'Legendary',
    hp: 80,
    morale: 11,
    armor: { tier: 2, label: 'Hulls worn as bracelets' },
    defenceDr: 14,
    actions: [
      { name: 'Arm', damage: 'd10', note: 'Attacks up to four pirates a round.' },
      { name: 'Beak', damage: '3d6', note: 'Deals d8 to a ship.' },
    ],
    specialRules: {
      'The collection':
        'Every third round she pulls off a mast, and the ship loses 1 speed. A single blow of 8 or more damage severs an arm.',
      'Already has one':
        'Prove that your ship is a common type, Presence DR16, and she drops it in disgust.',
    },
    description: 'Keeps them on a shelf, two miles down, in order of size.',
    art: { figure: 'kraken-tentacle', palette: 'teal', backdrop: 'sea' },
  },
]);
