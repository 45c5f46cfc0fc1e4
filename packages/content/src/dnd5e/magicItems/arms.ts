import { defineMagicItems } from './magicItem.ts';

export const ARMOR = defineMagicItems(
  'Armor',
  `
  Adamantine Armor | uncommon | no | Medium or heavy armor, except hide. Critical hits on the wearer count as ordinary hits.
  Animated Shield | very rare | yes | As a bonus action, the shield floats and guards you hands-free for 1 minute.
  Armor, +1, +2, or +3 | rare, very rare, legendary | no | Any armor. Adds +1 (rare), +2 (very rare) or +3 (legendary) to AC.
  Armor of Invulnerability | legendary | yes | Plate. You resist nonmagical damage. Once a day, an action makes you immune to it for 10 minutes.
  Armor of Resistance | rare | yes | Any armor. You resist one damage type: acid, cold, fire, force, lightning, necrotic, poison, psychic, radiant or thunder.
  Armor of Vulnerability | rare | yes | Plate. You resist one of bludgeoning, piercing and slashing. **Cursed:** you are vulnerable to the other two, even with the armor off.
  Arrow-Catching Shield | rare | yes | A further +2 AC against ranged attacks. As a reaction, you become the target of a ranged attack aimed at anyone within 5 feet.
  Demon Armor | very rare | yes | Plate with +1 AC. You know Abyssal, and its claws are +1 magic weapons that deal 1d8 slashing. **Cursed:** it will not come off, and you have disadvantage to attack demons and to save against them.
  Dragon Scale Mail | very rare | yes | Scale mail with +1 AC, resistance to its dragon’s damage type, and advantage on saves against dragons’ breath and Frightful Presence. Once a day, locate the nearest dragon of its kind within 30 miles.
  Dwarven Plate | very rare | no | Plate with +2 AC. As a reaction, shorten forced movement along the ground by up to 10 feet.
  Elven Chain | rare | no | A chain shirt with +1 AC. Anyone who wears it counts as proficient.
  Glamoured Studded Leather | rare | no | Studded leather with +1 AC. As a bonus action, it looks like any clothing or armor.
  Mithral Armor | uncommon | no | Medium or heavy armor, except hide, with no Strength requirement and no Stealth disadvantage. A chain shirt or breastplate fits under clothes.
  Plate Armor of Etherealness | legendary | yes | Once a day, an action gives you _etherealness_ for up to 10 minutes.
  Shield, +1, +2, or +3 | uncommon, rare, very rare | no | Adds a further +1 (uncommon), +2 (rare) or +3 (very rare) to AC.
  Shield of Missile Attraction | rare | yes | You resist damage from ranged weapon attacks. **Cursed:** such attacks on anyone within 10 feet target you instead.
  Spellguard Shield | very rare | yes | You have advantage on saves against magic, and spell attacks on you have disadvantage.`,
);

export const WEAPONS = defineMagicItems(
  'Weapon',
  `
  Ammunition, +1, +2, or +3 | uncommon, rare, very rare | no | Adds +1 (uncommon), +2 (rare) or +3 (very rare) to attack and damage. A piece loses its magic when it hits.
  Arrow of Slaying | very rare | no | Made for one kind of creature, which takes an extra 6d10 piercing (DC 17 Constitution save for half). It works once.
  Berserker Axe | rare | yes | A +1 axe that adds 1 maximum hit point per level. **Cursed:** other weapons have disadvantage, and when a foe damages you, make a DC 15 Wisdom save or attack the nearest creature until you sense none within 60 feet.
  Dagger of Venom | rare | no | A +1 dagger. Once a day, an action poisons it for 1 minute: the next creature hit makes a DC 15 Constitution save or takes 2d10 poison and is poisoned for 1 minute.
  Dancing Sword | very rare | yes | As a bonus action, the sword flies up to 30 feet and attacks with your modifiers. It must stay within 30 feet, and returns after its fourth attack.
  Defender | legendary | yes | A +3 sword. On your first attack each turn, you can move any of that bonus to your AC until your next turn.
  Dragon Slayer | rare | no | A +1 sword that deals an extra 3d6 to any creature of the dragon type.
  Dwarven Thrower | very rare | by a dwarf | A +3 warhammer that can be thrown (20/60) and returns. A thrown hit deals an extra 1d8, or 2d8 to a giant.
  Flame Tongue | rare | yes | A sword that ignites as a bonus action. While burning, it deals an extra 2d6 fire and gives 40 feet of bright light.
  Frost Brand | very rare | yes | A sword that deals an extra 1d6 cold and lets you resist fire. It glows in freezing air. Once an hour, drawing it can put out nonmagical flames within 30 feet.
  Giant Slayer | rare | no | A +1 axe or sword. A giant that it hits takes an extra 2d6 and makes a DC 15 Strength save or falls prone.
  Hammer of Thunderbolts | legendary | no | A +1 maul. Attuning needs a belt of giant strength and gauntlets of ogre power, and gives +4 Strength (up to 30). Then a natural 20 kills a giant that fails a DC 17 Constitution save. Of its 5 charges (1d4 + 1 return at dawn), one throws it (20/60): on a hit, all within 30 feet of the target make that save or are stunned until your next turn ends.
  Holy Avenger | legendary | by a paladin | A +3 sword that deals an extra 2d10 radiant to fiends and undead. While it is drawn, you and allies within 10 feet (30 at paladin level 17) have advantage on saves against magic.
  Javelin of Lightning | uncommon | no | Once a day, throw it up to 120 feet as a bolt. Those in between take 4d6 lightning (DC 13 Dexterity save for half), and a hit on the target deals an extra 4d6 lightning.
  Luck Blade | legendary | yes | A +1 sword that adds +1 to saves and rerolls one attack, check or save a day. It holds 1d4 - 1 castings of _wish_, usable one a day.
  Mace of Disruption | rare | yes | Deals an extra 2d6 radiant to fiends and undead. One left with 25 hit points or fewer makes a DC 15 Wisdom save: destroyed on a failure, frightened until your next turn ends on a success. Gives 20 feet of bright light.
  Mace of Smiting | rare | no | A +1 mace, or +3 against constructs. A natural 20 deals an extra 2d6, or 4d6 to a construct, and destroys a construct left with 25 hit points or fewer.
  Mace of Terror | rare | yes | 3 charges; 1d3 return at dawn. For an action and a charge, chosen creatures within 30 feet make a DC 15 Wisdom save or flee, frightened, for 1 minute. They save again each turn.
  Nine Lives Stealer | very rare | yes | A +2 sword with 1d8 + 1 charges. A critical hit on a creature with under 100 hit points forces a DC 15 Constitution save against death, and a kill spends a charge. Constructs and undead are immune.
  Oathbow | very rare | yes | A longbow. Name one sworn enemy for up to seven days: you attack it with advantage, ignore long range and all but total cover, and deal an extra 3d6 piercing. Until it dies, other weapons have disadvantage.
  Scimitar of Speed | very rare | yes | A +2 scimitar that can make one attack as a bonus action each turn.
  Sun Blade | rare | yes | A +2 finesse longsword of radiant damage, lit as a bonus action. It deals an extra 1d8 to undead and gives 10 to 30 feet of true sunlight.
  Sword of Life Stealing | rare | yes | A natural 20 deals an extra 3d6 necrotic, and you gain that many temporary hit points. Constructs and undead are immune.
  Sword of Sharpness | very rare | yes | Deals maximum damage to objects. A natural 20 on a creature deals an extra 4d6 slashing, and a second 20 on a d20 severs a limb. It glows on command.
  Sword of Wounding | rare | yes | Only a rest heals its damage. Once a turn, a hit adds a wound that deals 1d4 necrotic as each of the victim’s turns starts. A DC 15 Constitution save then, or a DC 15 Medicine check, closes all wounds.
  Trident of Fish Command | uncommon | yes | 3 charges; 1d3 return at dawn. One casts _dominate beast_ (DC 15) on a beast with a natural swimming speed.
  Vicious Weapon | rare | no | Any weapon. A natural 20 deals an extra 2d6.
  Vorpal Sword | legendary | yes | A +3 sword that ignores slashing resistance. A natural 20 beheads the target. One that is legendary, headless, too large or immune to slashing takes an extra 6d8 slashing instead.
  Weapon, +1, +2, or +3 | uncommon, rare, very rare | no | Any weapon. Adds +1 (uncommon), +2 (rare) or +3 (very rare) to attack and damage.`,
);
