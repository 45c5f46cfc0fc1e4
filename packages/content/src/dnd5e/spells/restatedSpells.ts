import type { Spell } from './srdSpells.ts';

/** Spells whose text in the package is too garbled to correct clause by clause. */
export const RESTATED_SPELLS: Readonly<Record<string, Partial<Spell>>> = {
  Confusion: {
    material: 'three nut shells',
    markup: `
      Delusions flood a 10-foot-radius sphere around a point within range. Each creature there when you cast the spell is affected unless it succeeds on a Wisdom saving throw.
      An affected creature cannot take reactions, and starts each of its turns by rolling a d10.
      | d10 | This turn |
      | 1 | It spends all its movement in a random direction, chosen with a d8, and takes no action. |
      | 2–6 | It neither moves nor acts. |
      | 7–8 | It uses its action for a melee attack on a random creature in reach. With nobody in reach, it does nothing. |
      | 9–10 | It acts and moves normally. |
      It repeats the Wisdom saving throw at the end of each of its turns, and a success frees it.`,
    higherLevels: 'Each slot level above 4th adds 5 feet to the radius.',
  },
  'Detect Thoughts': {
    material: 'a copper piece',
    markup: `
      As you cast the spell, and as an action on later turns, focus on one creature you can see within 30 feet. You hear its surface thoughts. A creature with Intelligence 3 or lower, or with no language, can be neither read nor detected.
      **Probing.** As an action, move to another mind or dig into this one. If you dig, the target makes a Wisdom saving throw. On a failure you learn its reasoning, its mood and something that weighs on it, such as a worry, a love or a hatred. On a success the spell ends. In both cases it notices you. Until you turn to another mind, it can use its action for an Intelligence check contested by yours, and ends the spell if it wins.
      Spoken questions steer the target’s thoughts, which makes the spell useful in an interrogation.
      **Searching.** As you cast the spell, or as an action, you can instead sense unseen thinking creatures within 30 feet. The search is stopped by 2 feet of rock, 2 inches of metal or a thin sheet of lead. You can go on to read a creature found this way without seeing it, while it stays in range.`,
  },
  'Divine Word': {
    markup: `
      You speak one word from the making of the world. Choose any number of creatures you can see within range. Each that can hear you makes a Charisma saving throw, and on a failure suffers according to its current hit points.
      | Hit points | Effect |
      | 50 or fewer | Deafened for 1 minute |
      | 40 or fewer | Deafened and blinded for 10 minutes |
      | 30 or fewer | Blinded, deafened and stunned for 1 hour |
      | 20 or fewer | Dies at once |
      Whatever its hit points, a celestial, elemental, fey or fiend that fails is sent to its home plane, unless already there. For 24 hours only a wish spell can return it to your current plane.`,
  },
  'Enlarge/Reduce': {
    material: 'a pinch of powdered iron',
    markup: `
      One creature, or one object that is not worn or carried, grows or shrinks. You must see it within range. An unwilling target negates the spell with a successful Constitution saving throw. A creature’s gear changes with it, and reverts as soon as it is dropped.
      **Enlarge.** Every dimension doubles, weight is multiplied by eight, and size rises one category, or as far as the space allows. The target has advantage on Strength checks and Strength saving throws, and its enlarged weapons deal 1d4 extra damage.
      **Reduce.** Every dimension halves, weight falls to one eighth, and size drops one category. The target has disadvantage on Strength checks and Strength saving throws, and its reduced weapons deal 1d4 less damage, to a minimum of 1.`,
  },
  'Fire Shield': {
    markup: `
      Pale flames wrap you, giving bright light for 10 feet and dim light for 10 feet more. You can dismiss them as an action. Choose one shield:
      - **Warm.** You resist cold damage. A creature within 5 feet that hits you with a melee attack takes 2d8 fire damage.
      - **Chill.** You resist fire damage. A creature within 5 feet that hits you with a melee attack takes 2d8 cold damage.`,
  },
  'Glyph of Warding': {
    duration: 'Until dispelled or triggered',
    material: 'incense and powdered diamond worth 200 gp or more, which are consumed',
    markup: `
      You draw a harmful glyph on a surface, up to 10 feet across, or inside an object that closes, such as a book or a chest. Moving that object more than 10 feet from where you cast the spell breaks the glyph without triggering it. Finding the glyph takes an Intelligence (Investigation) check against your spell save DC.
      **Trigger.** You set it: touching, standing on, uncovering, opening, reading or coming near, for example. You can limit it by circumstance, physical traits, creature kind or alignment, and exempt creatures, such as those who give a password. The spell ends once triggered. Choose one effect as you draw the glyph.
      **Explosive runes.** Energy fills a 20-foot-radius sphere around the glyph and spreads around corners. Each creature in it makes a Dexterity saving throw, and takes 5d8 damage on a failure or half on a success. You choose acid, cold, fire, lightning or thunder when you draw the glyph.
      **Spell glyph.** While drawing, you cast a prepared spell of 3rd level or lower that targets one creature or an area. It has no effect until the trigger, and then targets, or is centered on, the triggering creature. Hostile creatures, harmful objects or traps that it creates appear as near the intruder as they can and attack it. A concentration spell lasts its full duration.`,
    higherLevels:
      'Each slot level above 3rd adds 1d8 to explosive runes. A spell glyph can hold a spell of up to the level of the slot.',
  },
  'Hold Monster': {
    material: 'a small, straight piece of iron',
    markup: `
      One creature you can see within range is paralyzed for the duration unless it succeeds on a Wisdom saving throw. Undead are unaffected. The target repeats the saving throw at the end of each of its turns, and a success frees it.`,
    higherLevels:
      'Each slot level above 5th adds one target. The targets must be within 30 feet of each other when you choose them.',
  },
  'Magic Mouth': {
    material: 'a little honeycomb, and jade dust worth 10 gp or more, which is consumed',
    markup: `
      You store a message of up to 25 words, spoken over at most 10 minutes, in an object you can see within range that no other creature wears or carries. When a trigger of your choice occurs, a mouth appears on the object and repeats the message in your voice and at your volume. If the object has something like a mouth, the words come from there.
      As you cast the spell, decide whether it ends after one delivery or speaks at every trigger.
      The trigger can be as broad or as exact as you like, but it must be something seen or heard within 30 feet of the object.`,
  },
  'Mirror Image': {
    markup: `
      Three illusory copies of you share your space and mimic you. You can dismiss them as an action. Whenever a creature attacks you, roll a d20 to see whether it targets a copy instead.
      | Copies left | A copy is targeted on |
      | Three | 6 or higher |
      | Two | 8 or higher |
      | One | 11 or higher |
      A copy has AC 10 + your Dexterity modifier. An attack that hits destroys it, and it ignores all other damage and effects. The spell ends with the last copy.
      The spell does not fool a creature that cannot see, relies on another sense such as blindsight, or sees through illusions, as with truesight.`,
  },
  'Scorching Ray': {
    markup: `
      You hurl three rays of fire at one or more targets within range. Each ray is a separate ranged spell attack that deals 2d6 fire damage on a hit.`,
    higherLevels: 'Each slot level above 2nd adds one ray.',
  },
  'See Invisibility': {
    markup: `
      For the duration, invisible creatures and objects are visible to you. You also see into the Ethereal Plane, whose creatures and objects look ghostly and translucent.`,
  },
  Shatter: {
    material: 'a chip of mica',
    markup: `
      A painfully loud ringing bursts from a point within range. Each creature in a 10-foot-radius sphere around it makes a Constitution saving throw, and takes 3d8 thunder damage on a failure or half on a success. A creature of stone, crystal, metal or other inorganic material saves with disadvantage.
      Nonmagical objects in the area that are not worn or carried take the damage too.`,
    higherLevels: 'Each slot level above 2nd adds 1d8 damage.',
  },
  'Spike Growth': {
    material: 'seven sharp thorns, or seven sharpened twigs',
    markup: `
      Spikes and thorns cover the ground in a 20-foot radius around a point within range, making it difficult terrain for the duration. A creature takes 2d4 piercing damage for every 5 feet that it moves into or within the area.
      The ground looks natural. A creature that could not see the area as you cast the spell spots the hazard before entering only with a Wisdom (Perception) check against your spell save DC.`,
  },
  'Water Breathing': {
    markup: `
      Up to ten willing creatures you can see within range can breathe underwater for the duration. They can still breathe as they normally do.`,
  },
};
