import { formatModifier } from '../../dice/index.ts';
import type { PartyRules, Rest } from '../partyRules.ts';
import { DND5E_ABILITIES } from './abilities.ts';
import type { Dnd5eCharacter } from './character.ts';

const SHORT_REST: Rest<Dnd5eCharacter> = {
  name: 'Short rest',
  duration: 'short',
  description: 'One hour. Players spend Hit Dice, and you enter what they roll.',
  getResult: ({ sheet }) => ({ healingAmount: 0, sheet, explanation: 'Hit Dice' }),
};

const LONG_REST: Rest<Dnd5eCharacter> = {
  name: 'Long rest',
  duration: 'long',
  description: 'Eight hours. Everyone with at least 1 HP heals fully.',
  getResult: ({ sheet, hp }) =>
    hp === 0
      ? { healingAmount: 0, sheet, explanation: 'Needs 1 HP to rest' }
      : { healingAmount: sheet.maxHp - hp, sheet, explanation: 'Heals fully' },
};

export const DND5E_PARTY_RULES: PartyRules<Dnd5eCharacter> = {
  currency: {
    defaultUnit: 'gp',
    denominations: [
      { unit: 'pp', aliases: ['pp', 'platinum'], amount: 1000, isCommon: false },
      { unit: 'gp', aliases: ['gp', 'g', 'gold'], amount: 100, isCommon: true },
      { unit: 'ep', aliases: ['ep', 'electrum'], amount: 50, isCommon: false },
      { unit: 'sp', aliases: ['sp', 's', 'silver'], amount: 10, isCommon: true },
      { unit: 'cp', aliases: ['cp', 'c', 'copper'], amount: 1, isCommon: true },
    ],
  },
  rests: [SHORT_REST, LONG_REST],
  getOverview: (sheet) => ({
    keyStats: [
      { label: 'AC', value: String(sheet.ac) },
      { label: 'Passive Perception', value: String(sheet.passivePerception) },
      { label: 'Initiative', value: formatModifier(sheet.initMod) },
    ],
    modifierTitle: 'Saves',
    modifiers: DND5E_ABILITIES.map((ability) => ({
      label: ability.toUpperCase(),
      value: formatModifier(sheet.saves[ability]),
    })),
  }),
};
