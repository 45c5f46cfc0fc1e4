export interface Roll20Sheet {
  name: string;
  attribs: { name: string; current: unknown; max: unknown }[];
}

/** A value of `values` is an attribute's `current`, or the pair `[current, max]`. */
export function createRoll20Sheet(name: string, values: Record<string, unknown>): Roll20Sheet {
  const attribs = Object.entries(values).map(([attributeName, value]) => {
    const [current, max = '']: unknown[] = [value].flat();
    return { name: attributeName, current, max };
  });
  return { name, attribs };
}

export const ROLL20_2014_CHARACTER_VALUES = {
  class: 'Cleric',
  base_level: '4',
  level: 20,
  hp: [12, '31'],
  ac: 18,
  initiative_bonus: -0.92,
  passive_wisdom: 15,
  strength_save_bonus: 2,
  dexterity_save_bonus: -1,
  constitution_save_bonus: '2',
  intelligence_save_bonus: 0,
  wisdom_save_bonus: 5,
  charisma_save_bonus: 3,
  death_save_bonus: 9,
};

export const ROLL20_2014_NPC_VALUES = {
  npc: '1',
  npc_type: 'Medium construct, unaligned',
  npc_ac: '16',
  npc_actype: 'brass plates',
  hp: ['', 39],
  npc_hpformula: '6d8+12',
  npc_speed: '25 ft.',
  npc_challenge: '2',
  npc_xp: '450',
  strength: 16,
  dexterity: '8',
  constitution: 15,
  npc_con_save: 4,
  npc_con_save_flag: 2,
  npc_wis_save: 0,
  npc_wis_save_flag: 0,
  npc_sleight_of_hand: '1',
  npc_immunities: 'poison',
  npc_senses: 'passive Perception 10',
  npc_languages: 'Common',
  'repeating_npctrait_-Ta_name': 'Wound Tight',
  'repeating_npctrait_-Ta_desc': 'It stops at dawn.',
  'repeating_npcaction_-Aa_name': 'Mallet',
  'repeating_npcaction_-Aa_attack_flag': 'on',
  'repeating_npcaction_-Aa_attack_range': '5 ft.',
  'repeating_npcaction_-Aa_attack_target': 'one target',
  'repeating_npcaction_-Aa_attack_tohit': '5',
  'repeating_npcaction_-Aa_attack_damage': '1d10+3',
  'repeating_npcaction_-Aa_attack_damagetype': 'bludgeoning',
  'repeating_npcaction_-Aa_attack_damage2': '1d4',
  'repeating_npcaction_-Aa_attack_damagetype2': 'Thunder',
  'repeating_npcaction_-Ab_name': 'Multiattack',
  'repeating_npcaction_-Ab_description': 'It strikes twice.',
  _reporder_repeating_npcaction: '-Ab,-Deleted,-Aa',
  'repeating_npcaction-l_-La_name': 'Toll',
  'repeating_npcaction-l_-La_description': 'Each listener takes [[1d6]] thunder damage.',
};

function createValueIntegrant(
  type: string,
  calculation: string,
  flatValue: number,
  fields: object = {},
): object {
  return { type, calculation, valueFormula: { flatValue }, _enabled: true, ...fields };
}

export const ROLL20_2024_CHARACTER_STORE = {
  integrants: {
    integrants: {
      class: { type: 'Class', name: 'Rogue' },
      level1: { type: 'Class Level', parentID: 'class' },
      level2: { type: 'Class Level', parentID: 'class' },
      dexterity: createValueIntegrant('Ability Score', 'Set Base', 15, { ability: 'Dexterity' }),
      increase: createValueIntegrant('Ability Score', 'Modify', 2, { ability: 'Dexterity' }),
      potion: createValueIntegrant('Ability Score', 'Set Value', 25, {
        ability: 'Strength',
        _enabled: false,
      }),
      hp: createValueIntegrant('Hit Points', 'Modify', 8, { hitpointType: 'Maximum' }),
      save: { type: 'Proficiency', proficiency: 'Dexterity', proficiencyLevel: 'Proficient' },
      skill: { type: 'Proficiency', proficiency: 'Perception', proficiencyLevel: 'Expertise' },
    },
  },
};

export const ROLL20_2024_NPC_STORE = {
  about: { characteristics: { size: 'Small', creatureType: 'Fey', alignment: 'Chaotic Neutral' } },
  npc: { challengeRating: '1/2', rollHP: '4d6+4' },
  integrants: {
    integrants: {
      dexterity: createValueIntegrant('Ability Score', 'Set Base', 16, { ability: 'Dexterity' }),
      hp: createValueIntegrant('Hit Points', 'Set Value', 18, { hitpointType: 'Maximum' }),
      ac: createValueIntegrant('Armor Class', 'Set Base', 13),
      walk: createValueIntegrant('Speed', 'Set Base', 20, { name: 'Walking' }),
      fly: createValueIntegrant('Speed', 'Set Base', 40, { name: 'Flying' }),
      sense: createValueIntegrant('Sense', 'Set Base', 60, { name: 'Darkvision' }),
      skill: { type: 'Proficiency', proficiency: 'Stealth', proficiencyLevel: 'Proficient' },
      language: { type: 'Language', name: 'Sylvan' },
      defense: { type: 'Defense', defense: 'Resistance', damage: 'Poison' },
      trait: { type: 'Features', name: 'Burr', description: 'It clings to wool.' },
      attack: {
        type: 'Attack',
        name: 'Thorn',
        actionType: 'Action',
        range: '30 ft.',
        attack: { type: 'Ranged', abilityBonus: 'Dexterity', proficiencyLevel: 'Proficient' },
      },
      damage: {
        type: 'Damage',
        parentID: 'attack',
        ability: 'auto',
        diceSize: 'd6',
        damageType: 'Piercing',
      },
      reaction: {
        type: 'Action',
        name: 'Curl',
        actionType: 'Reaction',
        description: 'It rolls up.',
      },
    },
  },
};

export const ROLL20_PIRATE_VALUES = {
  class: 'Rapscallion',
  hp: ['3', '7'],
  agility: '2',
  presence: '-1',
  luck_dr: '4',
  armortier: 'd2',
};

export const ROLL20_PIRATE_NPC_VALUES = {
  sheetTab: 'npc',
  npc_name: 'Tide Warden',
  npc_hp: ['4', '11'],
  npc_morale: '8',
  npc_armor: 'd4',
  npc_armor_desc: 'Barnacles',
  npc_attack1_desc: 'Boat hook',
  npc_attack2: '2d4',
  npc_attack2_desc: 'Pistol',
  npc_special: 'Cannot leave the shore.\nUndertow: Test Strength DR12 or fall.',
};
