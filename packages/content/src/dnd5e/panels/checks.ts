import { definePanels } from '../../toolkit/sources.ts';

export const CHECK_PANELS = definePanels('Checks', [
  {
    name: 'Difficulty classes',
    summary: '5 to 30',
    icon: 'target',
    keywords: 'dc ability check',
    markup: `
      Roll d20 + ability modifier, plus proficiency if it applies. Meeting the DC succeeds.
      | Task | DC |
      | Very easy | 5 |
      | Easy | 10 |
      | Medium | 15 |
      | Hard | 20 |
      | Very hard | 25 |
      | Nearly impossible | 30 |
      A failure means no progress, or progress with a setback. Call for a roll only when the outcome is in doubt.`,
  },
  {
    name: 'Skills',
    summary: 'Which ability, and when',
    icon: 'list',
    markup: `
      | Skill | Use it to |
      | Acrobatics (Dex) | Balance, tumble, slip a grapple |
      | Animal Handling (Wis) | Calm, read or steer an animal |
      | Arcana (Int) | Recall spells, items and planes |
      | Athletics (Str) | Climb, jump, swim, grapple |
      | Deception (Cha) | Hide the truth |
      | History (Int) | Recall events, people and realms |
      | Insight (Wis) | Read intentions and lies |
      | Intimidation (Cha) | Sway by threat |
      | Investigation (Int) | Deduce from clues |
      | Medicine (Wis) | Stabilize or diagnose |
      | Nature (Int) | Recall terrain, wildlife and weather |
      | Perception (Wis) | Notice something |
      | Performance (Cha) | Entertain |
      | Persuasion (Cha) | Sway in good faith |
      | Religion (Int) | Recall gods, rites and cults |
      | Sleight of Hand (Dex) | Palm, plant or pick a pocket |
      | Stealth (Dex) | Go unnoticed |
      | Survival (Wis) | Track, hunt and find the way |
      The GM can pair a skill with another ability, such as Strength (Intimidation).`,
  },
  {
    name: 'Advantage and disadvantage',
    summary: 'Two dice, keep one',
    icon: 'dice',
    markup: `
      - **Advantage:** roll two d20s and keep the higher: 2d20kh1.
      - **Disadvantage:** keep the lower: 2d20kl1.
      - Several sources never add more dice.
      - Any advantage and any disadvantage cancel completely, however many there are of each.
      - A feature that rerolls the die rerolls only one of the two.`,
  },
  {
    name: 'Ability modifiers',
    summary: 'Scores 1 to 30',
    icon: 'list',
    markup: `
      Subtract 10 from the score, halve it and round down.
      | Score | Mod. | Score | Mod. |
      | 1 | −5 | 16–17 | +3 |
      | 2–3 | −4 | 18–19 | +4 |
      | 4–5 | −3 | 20–21 | +5 |
      | 6–7 | −2 | 22–23 | +6 |
      | 8–9 | −1 | 24–25 | +7 |
      | 10–11 | +0 | 26–27 | +8 |
      | 12–13 | +1 | 28–29 | +9 |
      | 14–15 | +2 | 30 | +10 |`,
  },
  {
    name: 'Saving throws',
    summary: 'Which save for what',
    icon: 'shield',
    markup: `
      Roll d20 + ability modifier, plus proficiency if you have it in that save. The effect sets the DC.
      | Save | Typically resists |
      | Strength | Being pushed, held or knocked down |
      | Dexterity | Blasts, traps and falling things |
      | Constitution | Poison, disease, cold and fatigue |
      | Intelligence | Illusions and attacks on reason |
      | Wisdom | Charm, fear and compulsion |
      | Charisma | Banishment and possession |
      A natural 1 or 20 has no special effect, except on a death save.`,
  },
  {
    name: 'Passive checks',
    summary: '10 + modifiers',
    icon: 'eye',
    keywords: 'perception',
    markup: `
      A passive score is **10 + every modifier** that the check would have.
      | Situation | Change |
      | Advantage | +5 |
      | Disadvantage | −5 |
      | Dim light, for sight | −5 |
      | Fast travel pace, for Perception | −5 |
      Use it for something done over and over, or when asking for a roll would give the secret away.`,
  },
  {
    name: 'Contests',
    summary: 'Opposed checks and ties',
    icon: 'scale',
    markup: `
      Each side makes the check that suits its effort, and the higher total wins.
      **A tie changes nothing.** The door stays shut, the grapple holds, and nobody grabs the ring.
      | Attempt | Opposed by |
      | Stealth | Perception |
      | Deception | Insight |
      | Grapple or shove (Athletics) | Athletics or Acrobatics |
      | Force a held door (Strength) | Strength |`,
  },
  {
    name: 'Helping and group checks',
    summary: 'Advantage, or half must pass',
    icon: 'users',
    keywords: 'working together teamwork',
    markup: `
      **Helping.** One character leads and rolls with advantage. The helper must be able to try the task alone, and it must be one where help is useful. In combat this takes the Help action.
      **Group check.** Everyone rolls. The whole group succeeds if at least half of its members do. Use it when all succeed or fail together.`,
  },
  {
    name: 'Hiding',
    summary: 'Stealth against Perception',
    icon: 'moon',
    keywords: 'sneak stealth',
    markup: `
      - Make a Dexterity (Stealth) check. The total stands until you are found or stop hiding.
      - Compare it with each creature’s passive Perception, or with the Perception check of one that searches.
      - You cannot hide from a creature that sees you clearly. An invisible creature can always try.
      - Noise gives you away, and so does an attack, hit or miss.
      - In combat, a creature usually spots you as you leave cover, unless the GM rules that it is distracted.`,
  },
  {
    name: 'Inspiration',
    summary: 'Spend it for advantage',
    icon: 'sparkles',
    markup: `
      - The GM awards it, usually for playing to a trait, ideal, bond or flaw.
      - You have it or you do not. It does not stack.
      - Spend it for advantage on one attack roll, saving throw or ability check.
      - You can give yours to another player’s character as a reward for good play.`,
  },
]);
