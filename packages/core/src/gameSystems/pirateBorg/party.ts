import { formatModifier } from '../../dice/index.ts';
import type { RollDie } from '../../random/index.ts';
import type { PartyRules, Rest, RestingCharacter, RestResult } from '../partyRules.ts';
import { formatArmorTier } from './armor.ts';
import type { PirateBorgCharacter } from './character.ts';

const CONDITIONS_WITHOUT_HEALING = ['Infected', 'Starving'];
const ABILITIES = ['strength', 'agility', 'presence', 'toughness', 'spirit'] as const;

function rollHealing(
  { sheet, conditions }: RestingCharacter<PirateBorgCharacter>,
  sideCount: number,
  rollDie: RollDie,
): RestResult<PirateBorgCharacter> {
  const condition = conditions.find((name) => CONDITIONS_WITHOUT_HEALING.includes(name));
  if (condition) return { healingAmount: 0, sheet, explanation: `${condition}: no healing` };

  const healingAmount = rollDie(sideCount);
  return { healingAmount, sheet, explanation: `Rolled ${healingAmount} on the d${sideCount}` };
}

const SHORT_REST: Rest<PirateBorgCharacter> = {
  name: 'Short rest',
  duration: 'short',
  description: 'Ten minutes. Each pirate heals d4, unless starving or infected.',
  getResult: (character, rollDie) => rollHealing(character, 4, rollDie),
};

const NIGHT_REST: Rest<PirateBorgCharacter> = {
  name: 'Night’s rest',
  duration: 'long',
  description: 'Each pirate heals d8, and an empty pool of Devil’s Luck is rolled again.',
  getResult(character, rollDie) {
    const result = rollHealing(character, 8, rollDie);
    if (character.sheet.luck > 0) return result;

    const luck = rollDie(character.sheet.luckDie);
    return {
      ...result,
      sheet: { ...character.sheet, luck },
      explanation: `${result.explanation} · ${luck} new Luck`,
    };
  },
};

export const PIRATE_BORG_PARTY_RULES: PartyRules<PirateBorgCharacter> = {
  currency: {
    defaultUnit: 'silver',
    denominations: [{ unit: 'silver', aliases: ['silver', 's', 'sp'], amount: 1, isCommon: true }],
  },
  rests: [SHORT_REST, NIGHT_REST],
  getOverview: (sheet) => ({
    keyStats: [
      { label: 'Armor', value: formatArmorTier(sheet.armorTier) },
      { label: 'Devil’s Luck', value: String(sheet.luck) },
      { label: 'Luck die', value: `d${sheet.luckDie}` },
    ],
    modifierTitle: 'Abilities',
    modifiers: ABILITIES.map((ability) => ({
      label: ability.slice(0, 3).toUpperCase(),
      value: formatModifier(sheet.abilities[ability]),
    })),
  }),
};
