import type { ConditionSource } from '../toolkit/sources.ts';

export const HOUSE_RULE_NOTE = 'A Tableside suggestion, not a rule from the book.';

export const PIRATE_BORG_CONDITIONS: readonly ConditionSource[] = [
  {
    name: 'Bleeding out',
    summary: 'Dead within d2 hours without care',
    rules: [
      'From a 2 on the Broken roll. Without care, the character dies within d2 hours.',
      'Tests are DR 16, and DR 18 in the final hour.',
    ],
  },
  {
    name: 'Blinded',
    summary: 'House rule: +4 DR on tests that need sight',
    rules: ['Attack, defence and any other test that needs sight is at +4 DR.', HOUSE_RULE_NOTE],
  },
  {
    name: 'Burning',
    summary: 'House rule: d4 damage a round until put out',
    rules: [
      'Take d4 damage each round. Water ends it, as does an action and an Agility test at DR 12.',
      HOUSE_RULE_NOTE,
    ],
  },
  {
    name: 'Drunk',
    summary: '−1 Agility for each drink',
    rules: [
      'Each drink of grog lowers Agility by 1.',
      'Each also needs a Toughness test at DR 8 + the drinks of this hour. A pass heals d4 HP.',
    ],
  },
  {
    name: 'Grabbed',
    summary: 'House rule: cannot move; +2 DR to defend',
    rules: [
      'The character cannot move away and defends at +2 DR. Breaking free takes an action and a Strength test at DR 12.',
      HOUSE_RULE_NOTE,
    ],
  },
  {
    name: 'Infected',
    summary: 'No healing; loses d6 HP a day',
    rules: ['Rest heals nothing.', 'Lose d6 HP every day that the infection lasts.'],
  },
  {
    name: 'Overloaded',
    summary: '+2 DR on Strength and Agility tests',
    rules: ['With more than Strength + 8 items, Strength and Agility tests are at +2 DR.'],
  },
  {
    name: 'Poisoned',
    summary: 'House rule: +2 DR on every test',
    rules: [
      'Every test is at +2 DR until an antidote, or a Toughness test at DR 12 after a rest.',
      HOUSE_RULE_NOTE,
    ],
  },
  {
    name: 'Reloading',
    summary: 'Two actions before the gun fires again',
    rules: ['Reloading a firearm takes 2 actions. A Buccaneer needs only 1.'],
  },
  {
    name: 'Starving',
    summary: 'No healing; loses d4 HP a day after two days',
    rules: ['Rest heals nothing.', 'After two days without food, lose d4 HP every day.'],
  },
  {
    name: 'Stunned',
    summary: 'Out of action for a round',
    rules: ['A failed Spirit test with a relic stuns its user for one round.'],
  },
  {
    name: 'Terrified',
    summary: 'House rule: +2 DR to attack; will not approach',
    rules: [
      'The character will not approach the horror and attacks at +2 DR. A Spirit test at DR 12, once a round, ends it.',
      HOUSE_RULE_NOTE,
    ],
  },
  {
    name: 'Unconscious',
    summary: 'Out for as long as the Broken roll says',
    rules: ['A Broken roll of 3 means an hour, a 4 or 5 means d4 rounds, and a 6 means d2 rounds.'],
  },
  {
    name: 'Vomiting',
    summary: 'For d2 rounds after a failed grog test',
    rules: ['A failed Toughness test for grog brings d2 rounds of vomiting and no healing.'],
  },
];
