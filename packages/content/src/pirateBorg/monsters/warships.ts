import { createMonsters } from './createMonsters.ts';

export const WARSHIPS = createMonsters('Ship', [
  {
    name: 'Privateer Schooner',
    challenge: 'Dangerous',
    hp: 35,
    morale: 8,
    armor: { tier: 1, label: 'Coppered hull' },
    ship: {
      agility: 2,
      speed: 6,
      crewSkill: 2,
      broadsides: { count: 1, damage: 'd8' },
      smallArms: { count: 1, damage: 'd6' },
      ram: 'd6',
      minCrew: 10,
      maxCrew: 40,
      cargo: 3,
    },
    specialRules: {
      'Chain shot':
        'A broadside may deal no damage and take 1 speed from its target until repaired. Her captain holds papers from every crown, so sinking her offends them all.',
    },
    description: 'Exactly like a pirate, but with a receipt.',
    art: { figure: 'shooner-sailboat', palette: 'rose', backdrop: 'sea' },
  },
  {
    name: 'Debtors’ Galley',
    challenge: 'Dangerous',
    hp: 40,
    morale: 6,
    armor: { tier: 2, label: 'Bronze-shod prow' },
    ship: {
      agility: 1,
      speed: 4,
      crewSkill: 0,
      broadsides: { count: 1, damage: 'd6' },
      smallArms: { count: 2, damage: 'd4' },
      ram: '2d6',
      minCrew: 30,
      maxCrew: 90,
      cargo: 3,
    },
    specialRules: {
      'Paid by the stroke':
        'She ignores the wind and can move backward. Burn the ledger in the stern cabin and every rower changes sides.',
    },
    description: 'Each day at the oar pays off four silver. Bed and board are five.',
    art: { figure: 'trireme', palette: 'copper', backdrop: 'shore' },
  },
  {
    name: 'Very Late Longship',
    challenge: 'Dangerous',
    hp: 32,
    morale: null,
    armor: { tier: 1, label: 'Grave ice' },
    ship: {
      agility: 2,
      speed: 4,
      crewSkill: 2,
      broadsides: null,
      smallArms: { count: 2, damage: 'd6' },
      ram: 'd10',
      minCrew: 12,
      maxCrew: 40,
      cargo: 2,
    },
    specialRules: {
      'What is that noise':
        'The dead crew have never met gunpowder, and lose their next action after the first broadside. The sea freezes behind them: a ship that crosses their wake stops.',
    },
    description:
      'Set out to sack a monastery seven hundred years ago. Nobody will ask for directions.',
    art: { figure: 'drakkar', palette: 'frost', backdrop: 'sea' },
  },
  {
    name: 'Pirate-Hunting Frigate',
    challenge: 'Deadly',
    hp: 60,
    morale: 10,
    armor: { tier: 2, label: 'Seasoned oak' },
    ship: {
      agility: 1,
      speed: 5,
      crewSkill: 2,
      broadsides: { count: 2, damage: 'd8' },
      smallArms: { count: 2, damage: 'd6' },
      ram: 'd8',
      minCrew: 24,
      maxCrew: 90,
      cargo: 4,
    },
    specialRules: {
      'Drilled at dawn':
        'She fires one extra broadside in the first round. Her captain fights by the manual, so anyone who has served in a navy may test Presence DR12 to learn her next move.',
    },
    description: 'Carries more rope than her rigging could possibly need.',
    art: { figure: 'galley', palette: 'crimson', backdrop: 'sea' },
  },
  {
    name: 'Overladen Treasure Galleon',
    challenge: 'Deadly',
    hp: 75,
    morale: 8,
    armor: { tier: 3, label: 'Teak and gilding' },
    ship: {
      agility: -2,
      speed: 2,
      crewSkill: 1,
      broadsides: { count: 2, damage: 'd10' },
      smallArms: { count: 2, damage: 'd6' },
      ram: 'd12',
      minCrew: 30,
      maxCrew: 120,
      cargo: 10,
    },
    specialRules: {
      'Low in the water':
        'Each hit of 6 or more damage spills 1 cargo, worth 1,000 silver, into the deep. If she turns twice in one round her gunports flood for d10.',
    },
    description: 'The viceroy was told to choose between the lifeboats and a second marble bath.',
    art: { figure: 'galleon', palette: 'gold', backdrop: 'shore' },
  },
  {
    name: 'The Infernal Kettle',
    challenge: 'Legendary',
    hp: 90,
    morale: 11,
    armor: { tier: 3, label: 'Riveted iron' },
    ship: {
      agility: -1,
      speed: 4,
      crewSkill: 3,
      broadsides: { count: 3, damage: 'd10' },
      smallArms: { count: 2, damage: 'd6' },
      ram: '2d10',
      minCrew: 20,
      maxCrew: 66,
      cargo: 5,
    },
    specialRules: {
      'Full boil':
        'She ignores the wind, and gains 2 speed for a round by feeding one of her crew to the furnace.',
      'Down the funnel':
        'A shot at the funnel is DR18, ignores her hull and stops her for a round.',
    },
    description:
      'Built from plans that a shipwright screamed in his sleep. It will never catch on.',
    art: { figure: 'iron-hulled-warship', palette: 'violet', backdrop: 'sea' },
  },
]);
