import { definePanels } from '../../toolkit/sources.ts';

export const HAZARD_PANELS = definePanels('Exploration', [
  {
    name: 'Vision and light',
    summary: 'Dim, dark and obscured',
    icon: 'eye',
    keywords: 'fog darkness',
    markup: `
      | Area | Such as | Effect |
      | Lightly obscured | Dim light, patchy fog, some foliage | Disadvantage on Perception by sight |
      | Heavily obscured | Darkness, thick fog, dense foliage | You count as blinded when looking into it |
      Even a gloomy day is bright light. Twilight is dim. Night is dark, unless the full moon is unusually bright.`,
  },
  {
    name: 'Special senses',
    summary: 'Darkvision to truesight',
    icon: 'eye',
    markup: `
      Each works only within its stated range.
      - **Darkvision.** Darkness looks like dim light, in shades of gray, and dim light looks bright.
      - **Blindsight.** Perceives without seeing.
      - **Tremorsense.** Pinpoints anything that moves on the same ground, but not fliers or incorporeal creatures.
      - **Truesight.** Sees through all darkness, invisibility, visual illusions and changed shapes, and into the Ethereal Plane.`,
  },
  {
    name: 'Light sources',
    summary: 'Radius and burn time',
    icon: 'flame',
    markup: `
      | Source | Bright | Lasts |
      | Candle | 5 ft. | 1 hour |
      | Torch | 20 ft. | 1 hour |
      | Lamp | 15 ft. | 6 hours a pint |
      | Hooded lantern | 30 ft. | 6 hours a pint |
      | Bullseye lantern | 60-ft. cone | 6 hours a pint |
      | _Light_ | 20 ft. | 1 hour |
      | _Daylight_ | 60 ft. | 1 hour |
      Dim light reaches as far again, or 30 feet further for a lamp.`,
  },
  {
    name: 'Falling',
    summary: '1d6 per 10 feet',
    icon: 'mountain',
    keywords: 'fall damage',
    markup: `
      Take 1d6 bludgeoning damage for every 10 feet, and land prone unless you take none.
      | Fall | Damage |
      | 20 ft. | 2d6 |
      | 30 ft. | 3d6 |
      | 40 ft. | 4d6 |
      | 60 ft. | 6d6 |
      | 100 ft. | 10d6 |
      | 200 ft. or more | 20d6 |`,
  },
  {
    name: 'Suffocating',
    summary: 'Holding your breath',
    icon: 'waves',
    keywords: 'drowning choking air',
    markup: `
      - You can hold your breath for **1 + Constitution modifier** minutes, and at least 30 seconds.
      - Out of breath or choking, you last **Constitution modifier** rounds, and at least 1.
      - When your next turn starts, you drop to 0 hit points and are dying. You cannot be healed or stabilized until you can breathe.`,
  },
  {
    name: 'Food and water',
    summary: 'Hunger and thirst',
    icon: 'beer',
    keywords: 'starvation rations dehydration',
    markup: `
      **Food:** 1 pound a day. Half rations count as half a day without. You can go 3 + Constitution modifier days (at least 1), then gain a level of exhaustion each day. One day of full meals resets the count.
      **Water:** 1 gallon a day, or 2 in heat. On half, make a DC 15 Constitution save or gain a level of exhaustion. On less, there is no save. If already exhausted, you gain two levels.
      This exhaustion stays until you eat and drink in full.`,
  },
  {
    name: 'Breaking objects',
    summary: 'AC and hit points',
    icon: 'hammer',
    keywords: 'door smash',
    markup: `
      | Material | AC |
      | Cloth, paper, rope | 11 |
      | Glass, crystal, ice | 13 |
      | Wood, bone | 15 |
      | Stone | 17 |
      | Iron, steel | 19 |
      | Mithral | 21 |
      | Adamantine | 23 |
      ## Hit points
      | Size | Fragile | Sturdy |
      | Tiny: a lock | 2 | 5 |
      | Small: a chest | 3 | 10 |
      | Medium: a barrel | 4 | 18 |
      | Large: a cart | 5 | 27 |
      Objects ignore poison and psychic damage. Split bigger things into Large sections. One with a damage threshold ignores any hit below it.`,
  },
  {
    name: 'Trap severity',
    summary: 'DCs and damage by level',
    icon: 'hazard',
    keywords: 'improvised damage',
    markup: `
      | Danger | Save DC | Attack |
      | Setback | 10–11 | +3 to +5 |
      | Dangerous | 12–15 | +6 to +8 |
      | Deadly | 16–20 | +9 to +12 |
      ## Damage
      | Level | Setback | Dangerous | Deadly |
      | 1–4 | 1d10 | 2d10 | 4d10 |
      | 5–10 | 2d10 | 4d10 | 10d10 |
      | 11–16 | 4d10 | 10d10 | 18d10 |
      | 17–20 | 10d10 | 18d10 | 24d10 |
      Perception spots a trap, Investigation works it out, and thieves’ tools disarm it. Arcana can find or disarm a magic trap.`,
  },
  {
    name: 'Sample traps',
    summary: 'Pits, darts and boulders',
    icon: 'hazard',
    markup: `
      **Collapsing roof.** Spot DC 10, disarm DC 15. 4d10 bludgeoning, DC 15 Dexterity save for half.
      **Falling net.** Spot DC 10, disarm DC 15. Victims are restrained, and prone on a failed DC 10 Strength save. A DC 10 Strength check frees one.
      **Fire-breathing statue.** Spot DC 15. A 30-foot cone of 4d10 fire, DC 13 Dexterity save for half.
      **Hidden pit.** Spot DC 15. Falling damage, plus 2d10 piercing if spiked. A locking lid needs DC 20 Strength.
      **Poison darts.** Spot DC 15. Four darts at +8 to hit: 1d4 piercing and 2d10 poison, DC 15 Constitution save for half the poison.
      **Poison needle.** Find with DC 20 Investigation, disarm DC 15. 1 piercing and 2d10 poison, and a DC 15 Constitution save or be poisoned for 1 hour.
      **Rolling sphere.** Spot DC 15. It rolls 60 feet a turn at initiative +8. DC 15 Dexterity save, or take 10d10 bludgeoning and fall prone.`,
  },
  {
    name: 'Poisons',
    summary: 'Fourteen doses, with prices',
    icon: 'flask',
    markup: `
      Each calls for a Constitution save. The effect is for a failure.
      **Assassin’s blood** (ingested, 150 gp, DC 10). 1d12 damage and poisoned for 24 hours. Half damage on a success.
      **Burnt othur fumes** (inhaled, 500 gp, DC 13). 3d6 damage, then a save each turn against 1d6 until three successes.
      **Crawler mucus** (contact, 200 gp, DC 13). Poisoned and paralyzed for 1 minute, with a save each turn.
      **Drow poison** (injury, 200 gp, DC 13). Poisoned for 1 hour, and unconscious until hurt or shaken if failed by 5 or more.
      **Essence of ether** (inhaled, 300 gp, DC 15). Poisoned for 8 hours, and unconscious until hurt or shaken.
      **Malice** (inhaled, 250 gp, DC 15). Poisoned and blinded for 1 hour.
      **Midnight tears** (ingested, 1,500 gp, DC 17). 9d6 damage at midnight, or half on a success.
      **Oil of taggit** (contact, 400 gp, DC 13). Poisoned for 24 hours, and unconscious until hurt.
      **Pale tincture** (ingested, 250 gp, DC 16). Poisoned, with 1d6 damage that cannot be healed. Save daily against more, until seven successes.
      **Purple worm poison** (injury, 2,000 gp, DC 19). 12d6 damage, or half on a success.
      **Serpent venom** (injury, 200 gp, DC 11). 3d6 damage, or half on a success.
      **Torpor** (ingested, 600 gp, DC 15). Poisoned and incapacitated for 4d6 hours.
      **Truth serum** (ingested, 150 gp, DC 11). Poisoned and unable to lie for 1 hour.
      **Wyvern poison** (injury, 1,200 gp, DC 15). 7d6 damage, or half on a success.`,
  },
  {
    name: 'Diseases',
    summary: 'Three sample plagues',
    icon: 'flask',
    keywords: 'sickness',
    markup: `
      All saves are Constitution. _Lesser restoration_ cures a disease.
      ## Cackle fever
      After 1d4 hours, one lasting level of exhaustion. Under stress, save at DC 13 or take 1d10 psychic and laugh, incapacitated, for 1 minute, with a save each turn. Humanoids within 10 feet of the laughter save at DC 10 or catch it; gnomes are immune. A successful save after a long rest lowers the DC by 1d6, and 0 is a cure. Three failures bring indefinite madness.
      ## Sewer plague
      Caught from filth or bites (DC 11). After 1d4 days, one level of exhaustion; Hit Dice heal half, and long rests heal nothing. A DC 11 save after each long rest removes or adds a level, and no exhaustion is a cure.
      ## Sight rot
      Caught from tainted water (DC 15). After a day, −1 to attacks and checks that need sight, worsening with each long rest until the victim is blinded at −5. Three doses of eyebright ointment cure it.`,
  },
  {
    name: 'Madness',
    summary: 'Short, long and indefinite',
    icon: 'brain',
    keywords: 'horror sanity',
    markup: `
      A Wisdom or Charisma save usually resists it.
      ## Short-term
      Lasts 1d10 minutes.
      | d100 | The character is |
      | 1–20 | Paralyzed until damaged |
      | 21–30 | Incapacitated by screams, laughter or tears |
      | 31–40 | Frightened, and flees |
      | 41–50 | Babbling, unable to speak or cast |
      | 51–60 | Attacking the nearest creature |
      | 61–70 | Hallucinating: disadvantage on checks |
      | 71–75 | Obedient, short of self-harm |
      | 76–80 | Craving dirt, slime or offal |
      | 81–90 | Stunned |
      | 91–100 | Unconscious |
      **Long-term** madness, such as paranoia, tremors or amnesia, lasts 1d10 × 10 hours. **Indefinite** madness is a new flaw that stays until cured.
      _Calm emotions_ suppresses madness. _Lesser restoration_ ends the first two kinds, and _greater restoration_ the third.`,
  },
]);
