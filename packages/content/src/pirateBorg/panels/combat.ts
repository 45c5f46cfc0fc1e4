import { definePanels } from '../../toolkit/sources.ts';

export const COMBAT_PANELS = definePanels('Combat', [
  {
    name: 'Initiative',
    summary: 'One d6 for the fight',
    icon: 'clock',
    keywords: 'turn order',
    markup: `
      Roll once for the whole fight.
      | d6 | First to act |
      | 1–3 | The enemy |
      | 4–6 | The players |
      For an individual order, each pirate rolls d6 + Agility.`,
  },
  {
    name: 'Attacking',
    summary: 'DR 12 to hit',
    icon: 'swords',
    keywords: 'melee ranged',
    markup: `
      The player rolls d20 + ability against **DR 12**.
      | Attack | Ability |
      | Melee | Strength |
      | Ranged | Presence |
      On a hit, roll the weapon’s damage and subtract the target’s armor die.
      For a thrown weapon, Tableside suggests Agility.`,
  },
  {
    name: 'Defending',
    summary: 'Players roll to dodge',
    icon: 'shield',
    keywords: 'defence defense',
    markup: `
      Creatures never roll to hit. The player rolls d20 + Agility against **DR 12**.
      | Result | Outcome |
      | Natural 20 | Unhurt, with a counterattack |
      | Pass | Unhurt |
      | Fail | Take the creature’s damage, less your armor die |
      | Natural 1 | Double damage, and your armor drops a tier |
      Medium and heavy armor raise the DR by 2.`,
  },
  {
    name: 'Criticals and fumbles',
    summary: 'Natural 20, natural 1',
    icon: 'zap',
    keywords: 'crit',
    markup: `
      | Roll | Outcome |
      | Attack, 20 | Double damage, and the target’s armor drops a tier |
      | Attack, 1 | The weapon is dropped or ruined; a firearm misfires |
      | Defence, 20 | You get a counterattack |
      | Defence, 1 | You take double damage, and your armor drops a tier |
      One point of Devil’s Luck cancels any of them.`,
  },
  {
    name: 'Weapon damage',
    summary: 'From fists to muskets',
    icon: 'swords',
    markup: `
      | Weapon | Damage | Range |
      | Unarmed | d2 | Melee |
      | Knife | d4 | Melee |
      | Cutlass | d6 | Melee |
      | The heaviest melee weapons | d10 | Melee |
      | Pistol | 2d4 | 30 ft. |
      | Musket | 2d6 | 150 ft. |`,
  },
  {
    name: 'Firearms',
    summary: 'Reloading and misfires',
    icon: 'bomb',
    keywords: 'gun pistol musket black powder',
    markup: `
      Shoot with Presence. Reloading takes **2 actions**, or 1 for a Buccaneer.
      ## Misfire
      On a natural 1:
      | d6 | Outcome |
      | 1–2 | The shooter takes d2 damage |
      | 3–4 | The gun is ruined |
      | 5–6 | Both |`,
  },
  {
    name: 'Armor',
    summary: '−d2, −d4, −d6',
    icon: 'shield',
    keywords: 'armour tier',
    markup: `
      Roll the armor die and subtract it from each hit.
      | Tier | Die | Agility DR | Defence DR |
      | 1, light | d2 | +0 | +0 |
      | 2, medium | d4 | +2 | +2 |
      | 3, heavy | d6 | +4 | +2 |
      Armor drops a tier when its wearer suffers a critical hit or fumbles a defence.`,
  },
  {
    name: 'Morale',
    summary: '2d6 over the score breaks',
    icon: 'flag',
    keywords: 'flee surrender',
    markup: `
      Roll 2d6. If it is **higher** than the creature’s morale, its nerve fails.
      | d6 | It then |
      | 1–3 | Runs |
      | 4–6 | Yields |
      A creature without a score never tests.
      **When to test.** Tableside suggests the moments that MÖRK BORG uses: the leader falls, half the group is down, or a lone foe is at a third of its HP.`,
  },
  {
    name: 'Reaction',
    summary: '2d6, hostile to helpful',
    icon: 'speech',
    keywords: 'attitude parley',
    markup: `
      When you do not know how a stranger takes to the crew:
      | 2d6 | They are |
      | 2–3 | Out for blood |
      | 4–6 | Looking for an excuse |
      | 7–8 | Unmoved |
      | 9–10 | Open to an offer |
      | 11–12 | Alarmingly helpful |`,
  },
]);
