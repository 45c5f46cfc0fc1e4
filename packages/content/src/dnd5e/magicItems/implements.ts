import { defineMagicItems } from './magicItem.ts';

const THREE_CHARGES = '3 charges; 1d3 return at dawn.';
const WAND_CHARGES = '7 charges; 1d6 + 1 return at dawn. After the last, a 1 on a d20 destroys it.';
const STAFF_CHARGES =
  '10 charges; 1d6 + 4 return at dawn. After the last, a 1 on a d20 ends its magic.';

export const RINGS = defineMagicItems(
  'Ring',
  `
  Ring of Animal Influence | rare | no | One charge casts _animal friendship_, _speak with animals_, or _fear_ on beasts of Intelligence 3 or lower (DC 13). ${THREE_CHARGES}
  Ring of Djinni Summoning | legendary | yes | Summons one obedient djinni for up to 1 hour of concentration, then rests for 24 hours. The magic ends if the djinni dies.
  Ring of Elemental Command | legendary | yes | Tied to air, earth, fire or water. You attack its elementals with advantage, they attack you at disadvantage, and 2 charges cast _dominate monster_ (DC 17) on one. You gain that element’s language and one gift, and more powers after helping to slay such an elemental. 5 charges; 1d4 + 1 return at dawn.
  Ring of Evasion | rare | yes | As a reaction, one charge turns a failed Dexterity save into a success. ${THREE_CHARGES}
  Ring of Feather Falling | rare | yes | You fall at 60 feet a round and land unhurt.
  Ring of Free Action | rare | yes | You ignore difficult terrain, and magic cannot slow, paralyze or restrain you.
  Ring of Invisibility | legendary | yes | As an action, turn invisible until you attack, cast a spell or end it.
  Ring of Jumping | uncommon | yes | Cast _jump_ on yourself at will as a bonus action.
  Ring of Mind Shielding | uncommon | yes | Magic cannot reveal your thoughts, lies, alignment or type, and telepathy needs your consent. The ring can turn invisible, and shelters your soul if you die.
  Ring of Protection | rare | yes | Adds +1 to AC and saving throws.
  Ring of Regeneration | very rare | yes | While above 0 hit points, you heal 1d6 every 10 minutes, and regrow a lost body part in 1d6 + 1 days.
  Ring of Resistance | rare | yes | You resist one damage type, which the ring’s gem shows.
  Ring of Shooting Stars | very rare | outdoors at night | In dim light or darkness, cast _dancing lights_ and _light_ at will. 6 charges; 1d6 return at dawn. They buy _faerie fire_ (1), a 15-foot cube of sparks for 5d4 fire (1 each, up to 3), or one to four lightning balls of 4d12, 5d4, 2d6 or 2d4 each (2). Dexterity saves are DC 15.
  Ring of Spell Storing | rare | yes | Holds up to 5 levels of spells cast into it. The wearer casts them with the original caster’s level, DC and bonus.
  Ring of Spell Turning | legendary | yes | You have advantage on saves against spells that target only you. A natural 20 reflects one of 7th level or lower onto its caster.
  Ring of Swimming | uncommon | no | Gives a swimming speed of 40 feet.
  Ring of Telekinesis | very rare | yes | Cast _telekinesis_ at will, on unattended objects only.
  Ring of the Ram | rare | yes | A spectral ram attacks within 60 feet at +7 to hit. Each charge spent deals 2d10 force and pushes 5 feet, or adds +5 to a check to break an object. ${THREE_CHARGES}
  Ring of Three Wishes | legendary | no | Casts _wish_ three times, then is an ordinary ring.
  Ring of Warmth | uncommon | yes | You resist cold, and are comfortable down to −50 °F.
  Ring of Water Walking | uncommon | no | You can stand and walk on any liquid.
  Ring of X-ray Vision | rare | yes | For 1 minute, see 30 feet through up to 1 foot of stone, 1 inch of metal or 3 feet of wood, but no lead. Each reuse before a long rest needs a DC 15 Constitution save against exhaustion.`,
);

export const RODS = defineMagicItems(
  'Rod',
  `
  Immovable Rod | uncommon | no | A button fixes it in place, even in midair. It bears 8,000 pounds, and a DC 30 Strength check shifts it 10 feet.
  Rod of Absorption | very rare | yes | As a reaction, cancel a spell that targets only you and store its levels, up to 50 in the rod’s life. A caster can spend them as slots of up to 5th level.
  Rod of Alertness | very rare | yes | Advantage on Perception and initiative. Casts _detect evil and good_, _detect magic_, _detect poison and disease_ and _see invisibility_. Once a day, plant it for 10 minutes: allies within 60 feet gain +1 to AC and saves and sense invisible foes.
  Rod of Lordly Might | legendary | yes | A +3 mace whose buttons make it a flame tongue, battleaxe, spear, 50-foot ladder, ram or compass. Once a day each, at DC 17, it drains life (Constitution; 4d6 necrotic, and you heal half), paralyzes (Strength) or terrifies all within 30 feet (Wisdom).
  Rod of Rulership | rare | yes | Once a day, chosen creatures within 120 feet make a DC 15 Wisdom save or are charmed and follow you as their leader for 8 hours, unless harmed or ordered against their nature.
  Rod of Security | very rare | no | Every ten days, takes up to 200 willing creatures to a private paradise for 200 days, divided among them. There they are fed, heal a Hit Die an hour and do not age.`,
);

export const STAFFS = defineMagicItems(
  'Staff',
  `
  Staff of Charming | rare | by a bard, cleric, druid, sorcerer, warlock or wizard | One charge casts _charm person_, _command_ or _comprehend languages_, or reflects an enchantment aimed only at you that you saved against. Once a day, it turns such a failed save into a success. 10 charges; 1d8 + 2 return at dawn.
  Staff of Fire | very rare | by a druid, sorcerer, warlock or wizard | You resist fire. Charges cast _burning hands_ (1), _fireball_ (3) or _wall of fire_ (4). ${STAFF_CHARGES}
  Staff of Frost | very rare | by a druid, sorcerer, warlock or wizard | You resist cold. Charges cast _fog cloud_ (1), _ice storm_ (4), _wall of ice_ (4) or _cone of cold_ (5). ${STAFF_CHARGES}
  Staff of Healing | rare | by a bard, cleric or druid | Charges cast _cure wounds_ (1 per level, up to 4th), _lesser restoration_ (2) or _mass cure wounds_ (5). ${STAFF_CHARGES}
  Staff of Power | very rare | by a sorcerer, warlock or wizard | A +2 quarterstaff that adds +2 to AC, saves and spell attacks. 20 charges; 2d8 + 4 return at dawn. They add 1d6 force to a hit (1), or cast _magic missile_ or _ray of enfeeblement_ (1), _levitate_ (2), _cone of cold_, _hold monster_, _wall of force_, or a 5th-level _fireball_ or _lightning bolt_ (5), or _globe of invulnerability_ (6). Breaking it releases the rest as a 30-foot blast.
  Staff of Striking | very rare | yes | A +3 quarterstaff. On a hit, up to 3 charges add 1d6 force each. ${STAFF_CHARGES}
  Staff of Swarming Insects | rare | by a bard, cleric, druid, sorcerer, warlock or wizard | Charges cast _giant insect_ (4) or _insect plague_ (5), or heavily obscure 30 feet around you for 10 minutes, for others only (1). ${STAFF_CHARGES}
  Staff of the Magi | legendary | by a sorcerer, warlock or wizard | A +2 quarterstaff that adds +2 to spell attacks and gives advantage on saves against spells. As a reaction, it absorbs a spell aimed only at you as charges. 50 charges; 4d6 + 2 return at dawn. They cast thirteen spells, from _web_ (2) to _plane shift_ and a 7th-level _fireball_ (7). If broken or overfilled, it explodes.
  Staff of the Python | uncommon | by a cleric, druid or warlock | Becomes a giant constrictor snake that you command within 60 feet. It heals on turning back, and is destroyed if the snake dies.
  Staff of the Woodlands | rare | by a druid | A +2 quarterstaff that adds +2 to spell attacks and casts _pass without trace_ freely. Charges turn it into a tree (1), or cast _animal friendship_ or _speak with animals_ (1), _barkskin_ or _locate animals or plants_ (2), _speak with plants_ (3), _awaken_ (5) or _wall of thorns_ (6). ${STAFF_CHARGES}
  Staff of Thunder and Lightning | very rare | yes | A +2 quarterstaff. Once a day each, with DC 17 saves: an extra 2d6 lightning on a hit; a stunning hit (Constitution); a 120-foot line of 9d6 lightning (Dexterity); a deafening 60-foot clap of 2d6 thunder (Constitution); and the last two together.
  Staff of Withering | rare | by a cleric, druid or warlock | On a hit, one charge adds 2d10 necrotic, and the target makes a DC 15 Constitution save or has disadvantage on Strength and Constitution checks and saves for 1 hour. ${THREE_CHARGES}`,
);

export const WANDS = defineMagicItems(
  'Wand',
  `
  Wand of Binding | rare | by a spellcaster | Charges cast _hold person_ (2) or _hold monster_ (5) at DC 17, or give advantage against paralysis, restraint or a grapple (1). ${WAND_CHARGES}
  Wand of Enemy Detection | rare | yes | For one charge, it points to the nearest hostile creature within 60 feet for 1 minute, however hidden. ${WAND_CHARGES}
  Wand of Fear | rare | yes | Casts _command_ to flee or grovel (1 charge), or sends a 60-foot cone of creatures fleeing, frightened, for 1 minute (2). Wisdom saves are DC 15. ${WAND_CHARGES}
  Wand of Fireballs | rare | by a spellcaster | One charge casts _fireball_ (DC 15), and each further charge adds a level. ${WAND_CHARGES}
  Wand of Lightning Bolts | rare | by a spellcaster | One charge casts _lightning bolt_ (DC 15), and each further charge adds a level. ${WAND_CHARGES}
  Wand of Magic Detection | uncommon | no | One charge casts _detect magic_. ${THREE_CHARGES}
  Wand of Magic Missiles | uncommon | no | One charge casts _magic missile_, and each further charge adds a level. ${WAND_CHARGES}
  Wand of Paralysis | rare | by a spellcaster | For one charge, a creature within 60 feet makes a DC 15 Constitution save or is paralyzed for 1 minute. It saves again each turn. ${WAND_CHARGES}
  Wand of Polymorph | very rare | by a spellcaster | One charge casts _polymorph_ (DC 15). ${WAND_CHARGES}
  Wand of Secrets | uncommon | no | For one charge, it points to the nearest secret door or trap within 30 feet. ${THREE_CHARGES}
  Wand of the War Mage, +1, +2, or +3 | uncommon, rare, very rare | by a spellcaster | Spell attacks ignore half cover and gain +1 (uncommon), +2 (rare) or +3 (very rare).
  Wand of Web | uncommon | by a spellcaster | One charge casts _web_ (DC 15). ${WAND_CHARGES}
  Wand of Wonder | rare | by a spellcaster | One charge aims a random effect at a target within 120 feet (DC 15): anything from _fireball_ to butterflies, sudden rain or a rhinoceros. ${WAND_CHARGES}`,
);
