import { definePanels } from '../../toolkit/sources.ts';

export const MAGIC_PANELS = definePanels('Magic', [
  {
    name: 'Casting a spell',
    summary: 'DC, attack bonus and timing',
    icon: 'wand',
    keywords: 'spellcasting',
    markup: `
      - **Save DC:** 8 + proficiency + spellcasting modifier.
      - **Attack bonus:** proficiency + spellcasting modifier.
      - **Bonus action spells.** The only other spell you can cast that turn is a 1-action cantrip.
      - **Long castings** take your action every turn and need concentration. If it breaks, the spell fails but the slot is kept.
      - **Armor.** You cannot cast in armor that you are not proficient with.
      - **Targets** need a clear path. An area aimed beyond an unseen wall starts on the near side of it.`,
  },
  {
    name: 'Concentration',
    summary: 'DC 10 or half the damage',
    icon: 'brain',
    markup: `
      Each time you take damage, make a Constitution save to keep the spell. The DC is 10 or half the damage, whichever is higher.
      | Damage | DC |
      | Up to 21 | 10 |
      | 24 | 12 |
      | 30 | 15 |
      | 40 | 20 |
      | 60 | 30 |
      It also ends if you cast another concentration spell, are incapacitated or die. You can drop it at any time. A violent distraction may call for a DC 10 save.`,
  },
  {
    name: 'Spell components',
    summary: 'Verbal, somatic, material',
    icon: 'hand',
    keywords: 'focus pouch',
    markup: `
      - **Verbal.** You must speak aloud. A gag or _silence_ prevents it.
      - **Somatic.** You need a free hand.
      - **Material.** You need a hand for the materials, which can also be the somatic hand. A component pouch or focus replaces them, unless they have a price or are consumed.`,
  },
  {
    name: 'Areas of effect',
    summary: 'Cone, cube, line, sphere',
    icon: 'ruler',
    keywords: 'aoe template',
    markup: `
      | Shape | Starts from | Size |
      | Cone | Its tip | As wide as it is far from the tip |
      | Cube | A point on one face | Length of a side |
      | Cylinder | The center of its top or base | Radius and height |
      | Line | One end | Length and width |
      | Sphere | Its center | Radius |
      A sphere or cylinder includes its origin. For the others, the caster chooses. The effect spreads in straight lines, and only total cover blocks it.`,
  },
  {
    name: 'Spell slots',
    summary: 'By caster level',
    icon: 'list',
    keywords: 'upcast',
    markup: `
      Slots are listed from 1st level upward.
      | Level | Slots |
      | 1 | 2 |
      | 2 | 3 |
      | 3 | 4, 2 |
      | 4 | 4, 3 |
      | 5 | 4, 3, 2 |
      | 6 | 4, 3, 3 |
      | 7 | 4, 3, 3, 1 |
      | 8 | 4, 3, 3, 2 |
      | 9 | 4, 3, 3, 3, 1 |
      | 10 | 4, 3, 3, 3, 2 |
      | 11–12 | 4, 3, 3, 3, 2, 1 |
      | 13–14 | 4, 3, 3, 3, 2, 1, 1 |
      | 15–16 | 4, 3, 3, 3, 2, 1, 1, 1 |
      | 17 | 4, 3, 3, 3, 2, 1, 1, 1, 1 |
      | 18 | 4, 3, 3, 3, 3, 1, 1, 1, 1 |
      | 19 | 4, 3, 3, 3, 3, 2, 1, 1, 1 |
      | 20 | 4, 3, 3, 3, 3, 2, 2, 1, 1 |
      This is for bards, clerics, druids, sorcerers and wizards. A multiclass caster adds those levels to half of any paladin and ranger levels, rounded down.`,
  },
  {
    name: 'Rituals and stacking',
    summary: 'No slot, and no doubling up',
    icon: 'scroll',
    keywords: 'combining effects',
    markup: `
      **Rituals.** A spell with the ritual tag can be cast without a slot by taking 10 minutes longer. It is cast at its lowest level. The caster needs a ritual feature and must have the spell prepared or known, though a wizard needs only the spellbook.
      **Stacking.** Different spells add together. Two castings of the same spell do not: only the stronger applies while they overlap.`,
  },
  {
    name: 'Schools of magic',
    summary: 'What an aura means',
    icon: 'sparkles',
    markup: `
      | School | Deals in |
      | Abjuration | Wards, barriers and banishing |
      | Conjuration | Summoning and teleporting |
      | Divination | Secrets and foresight |
      | Enchantment | Swaying minds |
      | Evocation | Raw energy, and healing |
      | Illusion | Fooling the senses |
      | Necromancy | Life, death and undeath |
      | Transmutation | Changing form and substance |
      _Detect magic_ shows the school of a visible creature’s or object’s magic.`,
  },
  {
    name: 'Attunement',
    summary: 'Three items at most',
    icon: 'gem',
    keywords: 'magic items',
    markup: `
      - Attuning takes a short rest spent with the item, separate from the rest that identifies it.
      - A creature can be attuned to three items, and to only one copy of each. An item has one owner at a time.
      - Without attunement, an item that needs it gives only its nonmagical benefits.
      It ends if you die, stop meeting the prerequisites or spend 24 hours over 100 feet from the item, or if someone else attunes to it. You can end it in a short rest, unless the item is cursed.`,
  },
  {
    name: 'Spell scrolls',
    summary: 'DC and rarity by level',
    icon: 'scroll',
    markup: `
      | Level | Rarity | DC | Attack |
      | Cantrip, 1st | Common | 13 | +5 |
      | 2nd | Uncommon | 13 | +5 |
      | 3rd | Uncommon | 15 | +7 |
      | 4th | Rare | 15 | +7 |
      | 5th | Rare | 17 | +9 |
      | 6th | Very rare | 17 | +9 |
      | 7th, 8th | Very rare | 18 | +10 |
      | 9th | Legendary | 19 | +11 |
      The spell must be on your class list. If it is above your level, make a spellcasting ability check at DC 10 + its level or lose it. Copying it into a spellbook is an Arcana check at that DC, and destroys the scroll either way.`,
  },
]);
