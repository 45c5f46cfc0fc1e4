export const DND5E_CONCEPT = {
  name: 'Bog Lantern',
  size: 'Large',
  type: 'Undead',
  alignment: 'neutral evil',
  challenge: '3',
  abilities: { str: 16, dex: 12, con: 14, int: 6, wis: 12, cha: 8 },
  naturalArmorBonus: 2,
  extraMovement: 'swim',
  hasDarkvision: true,
  languages: 'understands Common',
  traits: [{ name: 'False Light', text: 'From afar, it looks like a traveller with a lamp.' }],
  attacks: [{ name: 'Grasp', range: 'Melee', damageType: 'necrotic' }],
  areaAttack: { name: 'Marsh Gas', savingThrow: 'Constitution', damageType: 'poison' },
};

export const PIRATE_BORG_CONCEPT = {
  name: 'Bilge Saint',
  type: 'Undead',
  challenge: 'Dangerous',
  description: 'A drowned chaplain who still takes confessions below the waterline.',
  build: 'tough',
  morale: 9,
  armorTier: 1,
  armorLabel: 'Barnacles',
  attackNames: ['Anchor censer', 'Cold hands'],
  specialRules: [{ name: 'Last rites', text: 'Test Spirit DR12 or kneel for a round.' }],
};

export interface AnswerSchema {
  properties: { groups?: { items: { properties: { creature: { enum: string[] } } } } };
}

/** Returns a plausible answer for the production schema that has these `properties`. */
export function createDefaultAnswer({ properties }: AnswerSchema): unknown {
  if (properties.groups) {
    const creatures = properties.groups.items.properties.creature.enum.slice(0, 2);
    return {
      groups: creatures.map((creature) => ({ creature, count: 2 })),
      name: 'Ambush at the Ford',
      description: 'They wait in the reeds and strike when the party is halfway across.',
    };
  }
  if ('naturalArmorBonus' in properties) return DND5E_CONCEPT;
  if ('attackNames' in properties) return PIRATE_BORG_CONCEPT;
  if ('items' in properties) {
    return {
      items: [
        { name: 'Silver reliquary', notes: 'Something inside it ticks.', qty: 1, relativeValue: 8 },
        { name: 'Black pearl', notes: 'Cold even beside a fire.', qty: 2, relativeValue: 2 },
      ],
    };
  }
  return {
    passageNumbers: [1, 2],
    answer:
      'It takes an action and a successful test. On a failure, nothing changes until next turn.',
  };
}
