import { definePanels } from '../../toolkit/sources.ts';

export const SURVIVAL_PANELS = definePanels('Survival and sorcery', [
  {
    name: 'Broken',
    summary: 'One d6, no death saves',
    icon: 'skull',
    keywords: 'dying death zero hp',
    markup: `
      A Broken pirate rolls once.
      | d6 | Fate |
      | 1 | Dead |
      | 2 | Bleeds to death within d2 hours without care; tests are DR 16, and DR 18 in the last hour |
      | 3 | Out for an hour, then −3 Presence for d8 days |
      | 4 | Loses a limb (1–5 on a d6 roll) or an eye (6); misses d4 rounds and returns with d4 HP |
      | 5 | Out for d4 rounds; returns with 1 HP and no Luck |
      | 6 | Out for d2 rounds; returns with d4 HP and d2 Luck |
      Tableside offers this roll at 0 HP, as MÖRK BORG does. Check your book for negative HP. A creature at 0 HP is simply defeated.`,
  },
  {
    name: 'Rest and healing',
    summary: 'd4 for a breather, d8 a night',
    icon: 'tent',
    keywords: 'sleep recover',
    markup: `
      | Rest | Heals |
      | Ten minutes | d4 |
      | A night | d8 |
      A night’s rest also refills an empty pool of Devil’s Luck. A starving or infected pirate heals nothing.`,
  },
  {
    name: 'Hunger and infection',
    summary: 'Slow ways to die',
    icon: 'heart',
    keywords: 'starvation disease food',
    markup: `
      Both stop all healing from rest.
      | Affliction | HP lost each day |
      | Hunger, after two days without food | d4 |
      | Infection | d6 |`,
  },
  {
    name: 'Grog',
    summary: 'Heals d4, if it stays down',
    icon: 'beer',
    keywords: 'rum drinking alcohol',
    markup: `
      Test Toughness against **DR 8 + the drinks of this hour**.
      - **Pass:** heal d4 HP.
      - **Fail:** vomit for d2 rounds.
      Either way, each drink is −1 Agility.`,
  },
  {
    name: 'Rituals',
    summary: 'd4 + Spirit a day',
    icon: 'wand',
    keywords: 'magic spells mishap',
    markup: `
      - You have d4 + Spirit uses each day.
      - Each use is a Spirit test at **DR 12**.
      - On a failure, roll d20 on the book’s mishap table, and that ritual is lost for the day.
      - Brutes cannot use rituals.
      Separately, a Zealot has d2 + Spirit prayers a day, and a Sorcerer as many spells.`,
  },
  {
    name: 'Relics',
    summary: 'Spirit DR 12',
    icon: 'gem',
    keywords: 'magic artifact',
    markup: `
      Using a relic calls for a Spirit test at **DR 12**.
      | Result | Outcome |
      | Pass | No ill effect |
      | Fail | You are stunned for a round, and the relic sleeps for the day |
      | Fumble | The relic is destroyed |`,
  },
]);
