import { formatModifier } from '@tableside/core/dice';
import { definePanels } from '../../toolkit/sources.ts';
import { PIRATE_CLASSES, type PirateClass } from '../classes.ts';
import { HOUSE_RULE_NOTE } from '../conditions.ts';

function formatClass({ name, hpDie, luckDie, adjustments, note }: PirateClass): string {
  const modifiers = Object.entries(adjustments).map(
    ([ability, modifier]) => `${ability} ${formatModifier(modifier)}`,
  );
  return `**${name}.** ${[`HP ${hpDie}`, `Luck ${luckDie}`, ...modifiers].join(', ')}. ${note && `${note}.`}`;
}

const CLASS_PARAGRAPHS = PIRATE_CLASSES.map(formatClass).join('\n');

export const CHARACTER_PANELS = definePanels('Characters', [
  {
    name: 'Tests',
    summary: 'd20 + ability vs DR',
    icon: 'target',
    keywords: 'difficulty rating dr check',
    markup: `
      Roll d20 + ability. You pass if you reach the Difficulty Rating, which is **DR 12** unless the GM says otherwise.
      ## Chance to pass
      | DR | At −2 | At +0 | At +2 |
      | 8 | 55% | 65% | 75% |
      | 10 | 45% | 55% | 65% |
      | 12 | 35% | 45% | 55% |
      | 14 | 25% | 35% | 45% |
      | 16 | 15% | 25% | 35% |
      | 18 | 5% | 15% | 25% |`,
  },
  {
    name: 'Abilities',
    summary: 'Five modifiers, −3 to +6',
    icon: 'list',
    markup: `
      There are no scores, only modifiers from −3 to +6.
      | Ability | Counts for |
      | Strength | Melee attacks, carrying, coming about |
      | Agility | Defence, individual initiative, making sail |
      | Presence | Shooting, gunnery, repairs |
      | Toughness | Starting HP, holding your grog |
      | Spirit | Rituals and relics |`,
  },
  {
    name: 'Devil’s Luck',
    summary: 'Five ways to cheat fate',
    icon: 'clover',
    keywords: 'omens',
    markup: `
      Spend one point to do one of these:
      - Reroll a die.
      - Deal maximum damage.
      - Take d6 less damage.
      - Lower one DR by 4.
      - Cancel a critical or a fumble.
      Zealots and Sorcerers roll d4 for their pool, and the other classes d2. Only an **empty** pool is rolled again, after a night’s rest.`,
  },
  {
    name: 'Making a pirate',
    summary: 'From 3d6 to a modifier',
    icon: 'dice',
    keywords: 'character creation',
    markup: `
      Roll 3d6 for each ability, and keep only the modifier.
      | Roll | Modifier |
      | 4 or less | −3 |
      | 5–6 | −2 |
      | 7–8 | −1 |
      | 9–12 | +0 |
      | 13–14 | +1 |
      | 15–16 | +2 |
      | 17 or more | +3 |
      - Apply the class’s adjustments. Nothing drops below −3.
      - HP is the class’s die + Toughness, and at least 1.
      - Roll the class’s die for Devil’s Luck.`,
  },
  {
    name: 'Classes',
    summary: 'HP, Luck and adjustments',
    icon: 'users',
    markup: `
      ${CLASS_PARAGRAPHS}
      The optional **Haunted Soul** and **Tall Tale** are each combined with a base class.`,
  },
  {
    name: 'Advancement',
    summary: 'No levels, no XP',
    icon: 'sparkles',
    keywords: 'experience improve level',
    markup: `
      The GM decides when a pirate has earned an advance.
      - Maximum HP rises by d6.
      - Roll a d6 for each ability. It **gains 1** if the roll is at least its value and is not a 1. Otherwise it **loses 1**.
      Abilities stay between −3 and +6.`,
  },
  {
    name: 'Carrying',
    summary: 'Strength + 8 items',
    icon: 'backpack',
    keywords: 'encumbrance inventory',
    markup: `
      You can carry **Strength + 8** items. With more, Strength and Agility tests are at +2 DR.
      | Strength | Items |
      | −3 | 5 |
      | −1 | 7 |
      | +0 | 8 |
      | +1 | 9 |
      | +3 | 11 |
      | +6 | 14 |`,
  },
  {
    name: 'Silver and shares',
    summary: 'One currency',
    icon: 'coins',
    keywords: 'money plunder prices',
    markup: `
      Everything is priced in silver.
      | For scale | Silver |
      | Cutlass | 25 |
      | Pistol | 50 |
      | Musket | 80 |
      ## Dividing plunder
      _${HOUSE_RULE_NOTE}_
      Pay for repairs and lost limbs first. The captain then takes two shares, each officer one and a half, and everyone else one.`,
  },
]);
