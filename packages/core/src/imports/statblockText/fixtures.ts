export const SCORE_TABLE = `STR DEX CON INT WIS CHA
18 (+4) 8 (-1) 16 (+3) 7 (-2) 12 (+1) 10 (+0)`;

export const TEXT_2014 = `Bog Warden
Large plant (fungus), neutral evil
Armor Class 15 (natural armor)
Hit Points 85 (10d10 + 30)
Speed 20 ft., swim 30 ft.
${SCORE_TABLE}
Saving Throws Str +7, Con +6
Skills Stealth +2
Damage Resistances cold; piercing from nonmagical attacks
Condition Immunities blinded
Senses blindsight 60 ft., passive Perception 11
Languages any two languages
Challenge 5 (1,800 XP)
Mire Walker. Difficult terrain never slows the warden.
Innate Spellcasting. The warden casts with Wisdom (spell save DC 12):
At will: druidcraft
1/day each: entangle, fog cloud
Actions
Slam. Melee Weapon Attack: +7 to hit, reach 10 ft., one target. Hit: 15 (2d10 + 4) bludgeoning damage.
Spores (Recharge 5-6). A 15-foot cone deals 10 (3d6) poison damage.
Bonus Actions
Sink. The warden hides in the mud.
Reactions
Lash. The warden slams a creature that flees.
Legendary Actions
The warden can take 2 legendary actions.
Root (Costs 2 Actions). The warden regains 5 hit points.`;

export const TEXT_2024 = `Ash Courier
Medium or Small Elemental (Genie), Chaotic Neutral
AC 14 Initiative +5 (15)
HP 27 (5d8 + 5)
Speed 30 ft., Fly 40 ft. (hover)
MOD SAVE MOD SAVE MOD SAVE
Str 8 −1 −1 Dex 16 +3 +5 Con 12 +1 +1
Int 10 +0 +0 Wis 13 +1 +3 Cha 9 −1 −1
Immunities Fire, Poison; Exhaustion, Poisoned
Gear Satchel
Senses Darkvision 60 ft.; Passive Perception 11
Languages None
CR 2 (XP 450; PB +2)
Traits
Smoke Body. The courier fits through any gap.
Actions
Cinder. Ranged Attack Roll: +5, range 60 ft.
Hit: 10 (2d6 + 3) Fire damage.
Choke. Constitution Saving Throw: DC 11, one creature.
Failure: 7 (2d6) Poison damage.
Success: Half damage.
Legendary Actions
Legendary Action Uses: 3 (4 in Lair).
Drift. The courier flies 20 feet.`;

export const PIRATE_BORG_TEXT = `BILGE DEACON
Preaches to the rats.
HP 9 Morale 7 Tarred cassock -d2
Censer d6 or Flintlock 2d4 (reload 2)
Last Rites. Whoever hears him tests Spirit
DR12 or takes d4 damage.
Special: Summons d6 rats.`;
