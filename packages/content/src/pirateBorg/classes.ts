export const ABILITY_NAMES = ['Strength', 'Agility', 'Presence', 'Toughness', 'Spirit'] as const;
export type AbilityName = (typeof ABILITY_NAMES)[number];

export interface PirateClass {
  name: string;
  hpDie: string;
  luckDie: string;
  adjustments: Partial<Record<AbilityName, number>>;
  /** The dice that are rolled for each ability, if not 3d6. */
  abilityDice?: string;
  note: string;
}

// prettier-ignore
export const PIRATE_CLASSES: readonly PirateClass[] = [
  { name: 'Brute', hpDie: 'd12', luckDie: 'd2', note: 'Cannot use rituals',
    adjustments: { Strength: 1, Toughness: 1, Presence: -1, Spirit: -1 } },
  { name: 'Rapscallion', hpDie: 'd8', luckDie: 'd2', note: 'Plays with a deck of cards',
    adjustments: { Agility: 2, Strength: -1, Toughness: -1 } },
  { name: 'Buccaneer', hpDie: 'd8', luckDie: 'd2', note: 'Reloads in 1 action',
    adjustments: { Presence: 2, Agility: -1, Spirit: -1 } },
  { name: 'Swashbuckler', hpDie: 'd10', luckDie: 'd2', note: '',
    adjustments: { Strength: 1, Agility: 1, Presence: -1, Spirit: -1 } },
  { name: 'Zealot', hpDie: 'd8', luckDie: 'd4', note: 'd2 + Spirit prayers a day',
    adjustments: { Spirit: 2, Agility: -1, Toughness: -1 } },
  { name: 'Sorcerer', hpDie: 'd8', luckDie: 'd4', note: 'd2 + Spirit spells a day',
    adjustments: { Spirit: 2, Strength: -1, Toughness: -1 } },
  { name: 'Landlubber', hpDie: 'd10', luckDie: 'd2', note: 'No class; rolls 4d6 for abilities and drops the lowest',
    adjustments: {}, abilityDice: '4d6kh3' },
];

/** Converts an ability roll, from 3 upward. `span` is the number of totals with that modifier. */
export const ABILITY_ROLL_BANDS = [
  { span: 2, modifier: -3 },
  { span: 2, modifier: -2 },
  { span: 2, modifier: -1 },
  { span: 4, modifier: 0 },
  { span: 2, modifier: 1 },
  { span: 2, modifier: 2 },
  { span: 2, modifier: 3 },
] as const;
