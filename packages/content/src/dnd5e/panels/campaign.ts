import { DND5E_CHALLENGES, getChallengeXp, XP_THRESHOLDS } from '@tableside/core/gameSystems';
import { definePanels } from '../../toolkit/sources.ts';

const MAX_LEVEL = 20;

function formatXpRow(label: string | number, xpValues: readonly number[]): string {
  return `| ${label} | ${xpValues.map((xp) => xp.toLocaleString('en-US')).join(' | ')} |`;
}

const CHALLENGE_ROWS = DND5E_CHALLENGES.map((challenge) =>
  formatXpRow(challenge, [getChallengeXp(challenge)]),
).join('\n');
const THRESHOLD_ROWS = Array.from({ length: MAX_LEVEL }, (_, index) =>
  formatXpRow(
    index + 1,
    XP_THRESHOLDS.flatMap((thresholds) => thresholds[index] ?? []),
  ),
).join('\n');

export const CAMPAIGN_PANELS = definePanels('Running the game', [
  {
    name: 'Character advancement',
    summary: 'XP and proficiency by level',
    icon: 'list',
    keywords: 'experience levelling',
    markup: `
      | Level | XP | Proficiency |
      | 1 | 0 | +2 |
      | 2 | 300 | +2 |
      | 3 | 900 | +2 |
      | 4 | 2,700 | +2 |
      | 5 | 6,500 | +3 |
      | 6 | 14,000 | +3 |
      | 7 | 23,000 | +3 |
      | 8 | 34,000 | +3 |
      | 9 | 48,000 | +4 |
      | 10 | 64,000 | +4 |
      | 11 | 85,000 | +4 |
      | 12 | 100,000 | +4 |
      | 13 | 120,000 | +5 |
      | 14 | 140,000 | +5 |
      | 15 | 165,000 | +5 |
      | 16 | 195,000 | +5 |
      | 17 | 225,000 | +6 |
      | 18 | 265,000 | +6 |
      | 19 | 305,000 | +6 |
      | 20 | 355,000 | +6 |
      Each level adds a Hit Die, and its roll (or average, rounded up) + Constitution modifier to maximum hit points.`,
  },
  {
    name: 'XP by challenge',
    summary: 'CR 0 to 30',
    icon: 'target',
    keywords: 'experience rating cr',
    markup: `
      | Challenge | XP |
      ${CHALLENGE_ROWS}
      A challenge 0 creature with no real attack is worth nothing.`,
  },
  {
    name: 'Encounter difficulty',
    summary: 'Thresholds and multipliers',
    icon: 'scale',
    keywords: 'budget balance',
    markup: `
      Add up each character’s threshold. Then compare the monsters’ total XP, multiplied for their number.
      | Monsters | Multiplier |
      | 1 | × 1 |
      | 2 | × 1.5 |
      | 3–6 | × 2 |
      | 7–10 | × 2.5 |
      | 11–14 | × 3 |
      | 15 or more | × 4 |
      With fewer than three characters, use the next multiplier up, to × 5. With six or more, use the next one down, to × 0.5.
      ## Thresholds
      | Level | Easy | Medium | Hard | Deadly |
      ${THRESHOLD_ROWS}`,
  },
  {
    name: 'Legendary creatures',
    summary: 'Legendary, lair and recharge',
    icon: 'castle',
    keywords: 'boss',
    markup: `
      - **Legendary actions** are taken one at a time, at the end of another creature’s turn. They return when the monster’s turn starts.
      - **Lair actions** happen on initiative 20, losing ties.
      - Neither is possible while incapacitated, or when surprised until after the monster’s first turn.
      - **Legendary Resistance** turns a failed save into a success, a set number of times a day.
      - **Recharge 5–6.** Roll a d6 as the monster’s turn starts; a 5 or 6 restores the ability. So does a rest.`,
  },
  {
    name: 'Downtime',
    summary: 'Craft, work, research, train',
    icon: 'hammer',
    markup: `
      A day counts if 8 hours go to the activity.
      - **Crafting.** With the right tools, make 5 gp of market value a day, paying half in materials. Each proficient helper adds 5 gp.
      - **Working** pays for a modest lifestyle: comfortable within a guild or temple, or wealthy with Performance.
      - **Recuperating.** After 3 days, a DC 15 Constitution save ends one effect that blocks healing, or gives a day’s advantage against one disease or poison.
      - **Researching** costs 1 gp a day, for as long as the GM decides.
      - **Training** in a language or tool takes a teacher and 250 days at 1 gp each.`,
  },
  {
    name: 'Languages',
    summary: 'Speakers and scripts',
    icon: 'speech',
    markup: `
      | Language | Spoken by | Script |
      | Common | Humans | Common |
      | Dwarvish | Dwarves | Dwarvish |
      | Elvish | Elves | Elvish |
      | Giant | Giants, ogres | Dwarvish |
      | Gnomish | Gnomes | Dwarvish |
      | Goblin | Goblinoids | Dwarvish |
      | Halfling | Halflings | Common |
      | Orc | Orcs | Dwarvish |
      ## Exotic
      | Language | Spoken by | Script |
      | Abyssal | Demons | Infernal |
      | Celestial | Celestials | Celestial |
      | Deep Speech | Aboleths, cloakers | None |
      | Draconic | Dragons, dragonborn | Draconic |
      | Infernal | Devils | Infernal |
      | Primordial | Elementals | Dwarvish |
      | Sylvan | Fey | Elvish |
      | Undercommon | Underworld traders | Elvish |`,
  },
  {
    name: 'Multiclassing',
    summary: 'Prerequisites',
    icon: 'users',
    markup: `
      You need a 13 in the abilities of both your current class and the new one.
      | Class | Ability |
      | Barbarian | Strength |
      | Bard, sorcerer, warlock | Charisma |
      | Cleric, druid | Wisdom |
      | Fighter | Strength or Dexterity |
      | Monk, ranger | Dexterity and Wisdom |
      | Paladin | Strength and Charisma |
      | Rogue | Dexterity |
      | Wizard | Intelligence |
      XP and proficiency bonus follow your total level. Extra Attack and Unarmored Defense do not stack.`,
  },
]);
