import { definePanels } from '../../toolkit/sources.ts';

export const DAMAGE_PANELS = definePanels('Damage and healing', [
  {
    name: 'Critical hits',
    summary: 'Roll the dice twice',
    icon: 'zap',
    keywords: 'crit natural',
    markup: `
      - A natural 20 on an attack roll hits any AC.
      - Double the number of **every** damage die, including extras such as Sneak Attack. Add modifiers once.
      - Any hit from within 5 feet on a paralyzed or unconscious creature is critical.
      - A critical hit on a creature at 0 hit points counts as two failed death saves.`,
  },
  {
    name: 'Damage types',
    summary: 'Thirteen kinds of harm',
    icon: 'flame',
    markup: `
      | Type | Think of |
      | Acid | Corrosive spray, oozes |
      | Bludgeoning | Hammers, falls, crushing coils |
      | Cold | Frost and icy breath |
      | Fire | Flame and heat |
      | Force | Raw magic |
      | Lightning | Bolts and shocks |
      | Necrotic | Withering and undeath |
      | Piercing | Spears, arrows, bites |
      | Poison | Venom and toxic gas |
      | Psychic | Assaults on the mind |
      | Radiant | Searing holy light |
      | Slashing | Swords, axes, claws |
      | Thunder | Concussive sound |`,
  },
  {
    name: 'Resistance and vulnerability',
    summary: 'Half, double, in that order',
    icon: 'shield',
    keywords: 'immunity',
    markup: `
      Apply these in order:
      - **Modifiers.** Every bonus and reduction.
      - **Resistance.** Halve the damage, rounding down.
      - **Vulnerability.** Double it.
      Several resistances to the same damage count once, as do several vulnerabilities. Immunity means no damage.
      An effect that hits several targets at once rolls its damage once for all of them.`,
  },
  {
    name: 'Dropping to 0 hit points',
    summary: 'Unconscious, or dead outright',
    icon: 'heart',
    keywords: 'dying massive nonlethal',
    markup: `
      - **Instant death.** You die if the damage left over after reaching 0 is at least your hit point maximum.
      - Otherwise you fall unconscious and begin making death saves. Any healing wakes you.
      - **Knocking out.** An attacker who drops a creature with a melee attack can leave it unconscious and stable instead.
      - **Monsters** usually die at 0. Important ones can follow the characters’ rules.`,
  },
  {
    name: 'Death saves',
    summary: '10 or higher, three of a kind',
    icon: 'skull',
    keywords: 'dying saving throws',
    markup: `
      When your turn starts at 0 hit points, roll a d20 with no ability modifier.
      | Event | Result |
      | Natural 20 | Regain 1 hit point |
      | 10 or higher | One success |
      | 9 or lower | One failure |
      | Natural 1 | Two failures |
      | You take damage | One failure, or two from a critical hit |
      | Damage of your maximum or more | Death |
      Three successes make you stable, and three failures kill you. Both counts reset when you are healed or stabilized.`,
  },
  {
    name: 'Stabilizing',
    summary: 'Medicine DC 10',
    icon: 'heart',
    keywords: 'first aid stable',
    markup: `
      - As an action, make a **DC 10 Wisdom (Medicine)** check. One use of a healer’s kit, or _spare the dying_, needs no check.
      - A stable creature stays unconscious at 0 hit points but makes no death saves.
      - Any damage starts the death saves again.
      - Left alone, it regains 1 hit point after 1d4 hours.`,
  },
  {
    name: 'Temporary hit points',
    summary: 'Lost first, never stacked',
    icon: 'shield',
    keywords: 'temp hp',
    markup: `
      - Damage comes off them first, and the rest carries over.
      - They do not add together. When you gain more, keep either the old or the new.
      - They can take you past your maximum, and healing does not restore them.
      - At 0 hit points they absorb damage, but neither wake nor stabilize you.
      - Without a stated duration, they last until a long rest.`,
  },
  {
    name: 'Resting',
    summary: 'Short and long',
    icon: 'tent',
    keywords: 'sleep hit dice',
    markup: `
      ## Short rest
      At least 1 quiet hour. At its end, spend Hit Dice one at a time. Each heals its roll + your Constitution modifier.
      ## Long rest
      At least 8 hours of sleep and light activity, with no more than 2 on watch.
      - Regain all hit points, and half your total Hit Dice (at least one).
      - An hour of walking, fighting or casting means starting over.
      - You need at least 1 hit point when it starts, and benefit only once in 24 hours.`,
  },
]);
