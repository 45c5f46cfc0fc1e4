import { defineMagicItems } from './magicItem.ts';

function describeManual(ability: string): string {
  return `48 hours of study within 6 days raise your ${ability}, and its maximum, by 2. The book then sleeps for a century.`;
}

export const WONDROUS_ITEMS = defineMagicItems(
  'Wondrous item',
  `
  Amulet of Health | rare | yes | Raises your Constitution to 19.
  Amulet of Proof against Detection and Location | uncommon | yes | Divination cannot target you, and scrying sensors do not see you.
  Amulet of the Planes | very rare | yes | A DC 15 Intelligence check casts _plane shift_ to a place you know. A failure throws everything within 15 feet to a random destination.
  Apparatus of the Crab | legendary | no | An iron barrel that unfolds into a clawed, two-seat submarine worked by ten levers. AC 20, 200 hit points, walks and swims 30 feet, dives to 900 feet and holds 10 hours of air for one.
  Bag of Beans | rare | no | Holds 3d4 beans. Dumped out, they explode for 5d4 fire within 10 feet (DC 15 Dexterity save for half). One that is planted and watered sprouts something unpredictable, from a geyser to a mummy lord’s pyramid.
  Bag of Devouring | very rare | no | A mouth that looks like a bag of holding. Half of those who reach in are pulled inside, and are eaten if they start a turn there. Escaping is Strength DC 15, and a rescue DC 20.
  Bag of Holding | uncommon | no | Holds 500 pounds or 64 cubic feet, weighs 15 pounds and has 10 minutes of air. Taking an item out is an action. Inside another extradimensional space, it rips a gate to the Astral Plane.
  Bag of Tricks | uncommon | no | Three times a day, throw a ball of fur up to 20 feet. It becomes a random friendly beast until dawn, which you command as a bonus action.
  Bead of Force | rare | no | Thrown up to 60 feet, it bursts in a 10-foot radius. Creatures that fail a DC 15 Dexterity save take 5d4 force and are sealed in a sphere for 1 minute.
  Belt of Dwarvenkind | rare | yes | Gives +2 Constitution (up to 20), advantage to persuade dwarves, and often a beard. Non-dwarves also gain Dwarvish, 60 feet of darkvision, poison resistance and advantage on saves against poison.
  Belt of Giant Strength | rare, very rare, legendary | yes | Sets Strength: hill 21 (rare), stone or frost 23 (very rare), fire 25 (very rare), cloud 27 (legendary), storm 29 (legendary).
  Boots of Elvenkind | uncommon | no | Your steps are silent, giving advantage on Stealth checks to move quietly.
  Boots of Levitation | rare | yes | Cast _levitate_ on yourself at will.
  Boots of Speed | rare | yes | A bonus action doubles your walking speed and gives opportunity attacks on you disadvantage, for a total of 10 minutes per long rest.
  Boots of Striding and Springing | uncommon | yes | You walk at least 30 feet, whatever your load or armor, and jump three times as far.
  Boots of the Winterlands | uncommon | yes | You resist cold, ignore difficult terrain of ice or snow, and are comfortable down to −50 °F.
  Bowl of Commanding Water Elementals | rare | no | Once a day, while full of water, it summons a water elemental as _conjure elemental_ does.
  Bracers of Archery | uncommon | yes | You are proficient with longbows and shortbows, and deal +2 damage with them.
  Bracers of Defense | rare | yes | Adds +2 to AC while you use no armor or shield.
  Brazier of Commanding Fire Elementals | rare | no | Once a day, while lit, it summons a fire elemental as _conjure elemental_ does.
  Brooch of Shielding | uncommon | yes | You resist force damage, and _magic missile_ cannot hurt you.
  Broom of Flying | uncommon | no | Flies at 50 feet with up to 200 pounds, or 30 feet with up to 400. It can be sent or called within a mile.
  Candle of Invocation | very rare | yes | Burns for 4 hours. Within 30 feet, creatures of its alignment have advantage on attacks, saves and checks, and such clerics and druids cast prepared 1st-level spells freely. Its first lighting can instead spend it on _gate_.
  Cape of the Mountebank | rare | no | Once a day, cast _dimension door_, with a puff of smoke at each end.
  Carpet of Flying | very rare | no | Obeys spoken orders within 30 feet. By size, it carries 200, 400, 600 or 800 pounds at 80, 60, 40 or 30 feet, or twice the load at half speed.
  Censer of Controlling Air Elementals | rare | no | Once a day, while incense burns in it, it summons an air elemental as _conjure elemental_ does.
  Chime of Opening | rare | no | Each strike opens one lock or latch within 120 feet. It cracks after ten uses.
  Circlet of Blasting | uncommon | no | Once a day, cast _scorching ray_ at +5 to hit.
  Cloak of Arachnida | very rare | yes | You resist poison, walk on walls and ceilings, and never stick in webs. Once a day, cast _web_ (DC 13) over twice its area.
  Cloak of Displacement | rare | yes | Attacks on you have disadvantage. Damage stops this until your next turn, as does being unable to move.
  Cloak of Elvenkind | uncommon | yes | With the hood up, you have advantage to hide, and Perception checks to see you have disadvantage.
  Cloak of Protection | uncommon | yes | Adds +1 to AC and saving throws.
  Cloak of the Bat | rare | yes | Advantage on Stealth. In dim light or darkness, grip it with both hands to fly 40 feet, and once a day _polymorph_ into a bat.
  Cloak of the Manta Ray | uncommon | no | With the hood up, you breathe water and swim 60 feet.
  Crystal Ball | very rare, legendary | yes | Casts _scrying_ (DC 17). Legendary versions add _detect thoughts_, telepathy with a daily _suggestion_, or 120 feet of truesight through the sensor.
  Cube of Force | rare | yes | 36 charges; 1d20 return at dawn. For 1 minute, a 15-foot cube around you blocks gases (1 charge), nonliving matter (2), living matter (3), spells (4) or everything (5).
  Cubic Gate | legendary | no | Each face leads to a different plane. One charge casts _gate_ or _plane shift_ (DC 17) there. 3 charges; 1d3 return at dawn.
  Decanter of Endless Water | uncommon | no | Pours 1, 5 or 30 gallons a round, fresh or salt. The strongest jet reaches 30 feet: DC 13 Strength save or take 1d4 bludgeoning and fall prone.
  Deck of Illusions | uncommon | no | Each of up to 34 cards, drawn at random and thrown, creates one harmless illusory creature. Touch or a DC 15 Investigation check exposes it.
  Deck of Many Things | legendary | no | 13 or 22 cards. Declare how many you will draw. Each takes effect at once, and may bring wishes, wealth or a keep, or ruin, imprisonment or the loss of your soul.
  Dimensional Shackles | rare | no | Placed on an incapacitated creature, they stop teleportation and planar travel. The prisoner can try a DC 30 Athletics check every 30 days.
  Dust of Disappearance | uncommon | no | One use. Everything within 10 feet is invisible for 2d4 minutes. A creature reappears if it attacks or casts a spell.
  Dust of Dryness | uncommon | no | 1d6 + 4 pinches. Each shrinks a 15-foot cube of water into a pellet that releases it when smashed, or deals 10d6 necrotic to a watery elemental (DC 13 Constitution save for half).
  Dust of Sneezing and Choking | uncommon | no | Passes for dust of disappearance. Everyone within 30 feet makes a DC 15 Constitution save or is incapacitated and suffocating. They save again each turn.
  Efficient Quiver | uncommon | no | Holds 60 arrows, 18 javelins and 6 long items, and weighs 2 pounds.
  Efreeti Bottle | very rare | no | When first opened, roll a d100. The efreeti attacks for 5 rounds (1–10), serves for an hour on three occasions (11–90), or grants three wishes (91–100).
  Elemental Gem | uncommon | no | Break it to summon an elemental as _conjure elemental_ does: air (blue), earth (yellow), fire (red) or water (green).
  Eversmoking Bottle | uncommon | no | While open, it heavily obscures a 60-foot radius, growing 10 feet a minute to 120 feet.
  Eyes of Charming | uncommon | yes | Three times a day, cast _charm person_ (DC 13) on a humanoid within 30 feet while you see each other.
  Eyes of Minute Seeing | uncommon | no | Advantage on Investigation checks to examine things within 1 foot.
  Eyes of the Eagle | uncommon | yes | Advantage on Perception checks that use sight. In clear air, you make out 2-foot details at any distance.
  Feather Token | rare | no | One use, by kind: an anchor that holds a ship for a day, a giant bird to ride, a fan that fills sails for 8 hours, a swan boat for a day, a 60-foot oak, or a floating whip (+9 to hit, 1d6 + 5 force).
  Figurine of Wondrous Power | uncommon, rare, very rare | no | A statuette that becomes a loyal creature for some hours, then rests for days: silver raven (uncommon); bronze griffon, ebony fly, golden lions, ivory goats, marble elephant, onyx dog or serpentine owl (rare); obsidian steed (very rare).
  Folding Boat | rare | no | A 4-pound box that unfolds into a 10-foot boat for four or a 24-foot ship for fifteen.
  Gauntlets of Ogre Power | uncommon | yes | Raise your Strength to 19.
  Gem of Brightness | uncommon | no | Gives 30 feet of bright light freely. Its 50 charges blind one creature within 60 feet (1) or a 30-foot cone (5) for 1 minute, with a DC 15 Constitution save at once and each turn.
  Gem of Seeing | rare | yes | One charge gives 120 feet of truesight through the gem for 10 minutes. 3 charges; 1d3 return at dawn.
  Gloves of Missile Snaring | uncommon | yes | With a free hand and a reaction, lower a ranged weapon hit’s damage by 1d10 + your Dexterity modifier. At 0, you can catch the missile.
  Gloves of Swimming and Climbing | uncommon | yes | Climbing and swimming cost no extra movement, and Athletics checks for them gain +5.
  Goggles of Night | uncommon | no | Give 60 feet of darkvision, or add 60 feet to yours.
  Handy Haversack | rare | no | Holds 120 pounds in three pouches and weighs 5. What you reach for, as an action, is always on top.
  Hat of Disguise | uncommon | yes | Cast _disguise self_ at will.
  Headband of Intellect | uncommon | yes | Raises your Intelligence to 19.
  Helm of Brilliance | very rare | yes | Each gem casts one spell (DC 18): 1d10 diamonds for _prismatic spray_, 2d10 rubies for _wall of fire_, 3d10 fire opals for _fireball_, 4d10 opals for _daylight_. While they last, nearby undead take 1d6 radiant, you resist fire and a weapon can deal an extra 1d6 fire. A fire spell can make it explode.
  Helm of Comprehending Languages | uncommon | no | Cast _comprehend languages_ at will.
  Helm of Telepathy | uncommon | yes | Cast _detect thoughts_ (DC 13) and trade messages with its subject as a bonus action. Once a day, cast _suggestion_ on that creature.
  Helm of Teleportation | rare | yes | One charge casts _teleport_. 3 charges; 1d3 return at dawn.
  Horn of Blasting | rare | no | A 30-foot cone takes 5d6 thunder and is deafened for 1 minute (DC 15 Constitution save for half and no deafness). Each blast has a 20% chance to destroy the horn and deal you 10d6 fire.
  Horn of Valhalla | rare, very rare, legendary | no | Once a week, summons berserkers for 1 hour: silver 2d4 + 2 (rare); brass 3d4 + 3 (rare, needs all simple weapons); bronze 4d4 + 4 (very rare, medium armor); iron 5d4 + 5 (legendary, all martial weapons). Without that proficiency, they attack you.
  Horseshoes of a Zephyr | very rare | no | The mount floats 4 inches up, crosses water and lava, ignores difficult terrain, leaves no tracks and travels 12 hours without tiring.
  Horseshoes of Speed | rare | no | A set of four adds 30 feet to a mount’s walking speed.
  Instant Fortress | rare | no | A 1-inch cube that becomes an adamantine tower, 20 feet square and 30 high, with 100 hit points per wall. Creatures in its way take 10d10 bludgeoning (DC 15 Dexterity save for half).
  Ioun Stone | rare, very rare, legendary | yes | Orbits your head (AC 24) and gives one benefit, such as +1 AC or no surprise (rare), +2 to an ability or spell absorption (very rare), or +1 proficiency or 15 hit points an hour (legendary).
  Iron Bands of Binding | rare | no | Once a day, a proficient ranged attack within 60 feet restrains a Huge or smaller creature. One DC 20 Strength check a day can break them for good.
  Iron Flask | legendary | no | Traps one creature from another plane that fails a DC 17 Wisdom save within 60 feet. When released, it obeys you for 1 hour. It may already be occupied.
  Lantern of Revealing | uncommon | no | Invisible things show in its 30 feet of bright light. A pint of oil lasts 6 hours.
  Mantle of Spell Resistance | rare | yes | Gives advantage on saves against spells.
  Manual of Bodily Health | very rare | no | ${describeManual('Constitution')}
  Manual of Gainful Exercise | very rare | no | ${describeManual('Strength')}
  Manual of Golems | very rare | no | Builds one golem: clay (30 days, 65,000 gp), flesh (60, 50,000), stone (90, 80,000) or iron (120, 100,000). A reader without two 5th-level slots takes 6d6 psychic.
  Manual of Quickness of Action | very rare | no | ${describeManual('Dexterity')}
  Marvelous Pigments | very rare | no | 1d4 pots, each covering 1,000 square feet. Objects and terrain that you paint become real, though none is worth over 25 gp.
  Medallion of Thoughts | uncommon | yes | One charge casts _detect thoughts_ (DC 13). 3 charges; 1d3 return at dawn.
  Mirror of Life Trapping | very rare | no | A creature that sees itself within 30 feet makes a DC 15 Charisma save or is held in one of twelve cells. You can talk to or free prisoners, and breaking it (AC 11, 10 hit points) frees them all.
  Necklace of Adaptation | uncommon | yes | You breathe anywhere, with advantage on saves against gases and vapors.
  Necklace of Fireballs | rare | no | 1d6 + 3 beads. One thrown up to 60 feet is a _fireball_ (DC 15), and each further bead in the throw adds a level.
  Necklace of Prayer Beads | rare | by a cleric, druid or paladin | 1d4 + 2 beads, each casting its spell once a day as a bonus action: _bless_, _cure wounds_ or _lesser restoration_, _greater restoration_, _branding smite_, _planar ally_ or _wind walk_.
  Orb of Dragonkind | artifact | yes | A DC 15 Charisma check masters it; otherwise it charms you. It calls evil dragons within 40 miles and casts _detect magic_. 7 charges; 1d4 + 3 return at dawn. They cast _daylight_ (1), _death ward_ (2), _scrying_ or a 5th-level _cure wounds_ (3), at DC 18.
  Pearl of Power | uncommon | by a spellcaster | Once a day, an action restores one spell slot of up to 3rd level.
  Periapt of Health | uncommon | no | You catch no disease, and any that you have is suppressed.
  Periapt of Proof against Poison | rare | no | You are immune to poison damage and the poisoned condition.
  Periapt of Wound Closure | uncommon | yes | When dying, you stabilize as your turn starts. Hit Dice heal you twice as much.
  Pipes of Haunting | uncommon | no | For one charge, a proficient player frightens listeners within 30 feet for 1 minute, with a DC 15 Wisdom save at once and each turn. 3 charges; 1d3 return at dawn.
  Pipes of the Sewers | uncommon | yes | Rats leave you alone. Each charge calls a swarm of rats within half a mile, which obeys a proficient player who wins Charisma against its Wisdom and keeps playing. 3 charges; 1d3 return at dawn.
  Portable Hole | rare | no | A cloth that opens into a pit 6 feet wide and 10 deep, and folds up with its contents and 10 minutes of air. Inside another extradimensional space, it rips a gate to the Astral Plane.
  Restorative Ointment | uncommon | no | 1d4 + 1 doses. Each heals 2d8 + 2 and ends poisoning and disease.
  Robe of Eyes | rare | yes | You see all around, with advantage on sight Perception, and 120 feet of darkvision that shows invisible and ethereal things. _Light_ or _daylight_ on the robe blinds you.
  Robe of Scintillating Colors | very rare | yes | For one charge, until your next turn ends, attackers who see you have disadvantage, and those within 30 feet make a DC 15 Wisdom save or are stunned. 3 charges; 1d3 return at dawn.
  Robe of Stars | very rare | yes | Adds +1 to saves. Each of six stars casts a 5th-level _magic missile_, and 1d6 return at dusk. As an action, step into or out of the Astral Plane.
  Robe of the Archmagi | legendary | by a sorcerer, warlock or wizard | For a wearer of its alignment: unarmored AC 15 + Dexterity, advantage on saves against magic, and +2 to spell attacks and spell save DC.
  Robe of Useful Items | uncommon | no | Its patches peel off as real things: two each of dagger, lantern, mirror, pole, rope and sack, and 4d4 surprises such as a door, a rowboat or two mastiffs.
  Rope of Climbing | uncommon | no | 60 feet of rope that moves 10 feet a turn, and ties or knots itself on command. It bears 3,000 pounds.
  Rope of Entanglement | rare | no | A creature within 20 feet makes a DC 15 Dexterity save or is restrained. Escape is a DC 15 Strength or Dexterity check. Cutting it takes 20 damage against AC 20.
  Scarab of Protection | legendary | yes | Gives advantage on saves against spells. Twelve times, a reaction turns a failed save against necromancy or undead into a success; then it crumbles.
  Slippers of Spider Climbing | uncommon | yes | You walk on walls and ceilings hands-free, unless they are slick.
  Sovereign Glue | legendary | no | 1d6 + 1 ounces, each bonding a square foot after 1 minute. Only universal solvent, oil of etherealness or _wish_ undoes it.
  Sphere of Annihilation | legendary | no | A 2-foot void that erases what it engulfs and deals 4d10 force on a touch (DC 13 Dexterity save to dodge). Steering it within 60 feet is a DC 25 Arcana check, and a failure draws it 10 feet toward you.
  Stone of Controlling Earth Elementals | rare | no | Once a day, while on the ground, it summons an earth elemental as _conjure elemental_ does.
  Stone of Good Luck (Luckstone) | uncommon | yes | Adds +1 to ability checks and saving throws.
  Talisman of Pure Good | legendary | by a good creature | Gives a good cleric or paladin +2 to spell attacks. Its touch deals 6d6 radiant to the neutral and 8d6 to the evil. Seven times, an evil creature on the ground within 120 feet makes a DC 20 Dexterity save or is destroyed.
  Talisman of the Sphere | legendary | yes | Doubles your proficiency bonus to control a sphere of annihilation, and moves it 10 feet plus 10 per point of Intelligence modifier.
  Talisman of Ultimate Evil | legendary | by an evil creature | Gives an evil cleric or paladin +2 to spell attacks. Its touch deals 6d6 necrotic to the neutral and 8d6 to the good. Six times, a good creature on the ground within 120 feet makes a DC 20 Dexterity save or is destroyed.
  Tome of Clear Thought | very rare | no | ${describeManual('Intelligence')}
  Tome of Leadership and Influence | very rare | no | ${describeManual('Charisma')}
  Tome of Understanding | very rare | no | ${describeManual('Wisdom')}
  Universal Solvent | legendary | no | Dissolves a square foot of any adhesive, even sovereign glue.
  Well of Many Worlds | legendary | no | A cloth that opens a two-way portal to a world or plane of the GM’s choice, then rests for 1d8 hours.
  Wind Fan | uncommon | no | Casts _gust of wind_ (DC 13). Each further use before dawn adds a 20% chance that it tears apart.
  Winged Boots | uncommon | yes | You fly at your walking speed for up to 4 hours. Every 12 hours unused restores 2.
  Wings of Flying | rare | yes | A cloak that becomes wings with a 60-foot flying speed for 1 hour, then rests for 1d12 hours.`,
);
