/** Lists `scores`, from Strength to Charisma, as D&D Beyond does. */
export function createDndBeyondStats(scores: (number | null)[]): object[] {
  return scores.map((value, index) => ({ id: index + 1, value }));
}

export function createDndBeyondModifier(
  type: string,
  subType: string,
  fields: object = {},
): object {
  return {
    type,
    subType,
    value: null,
    statId: null,
    bonusTypes: [],
    restriction: '',
    dice: null,
    ...fields,
  };
}

export function createDndBeyondItem(definition: object, fields: object = {}): object {
  return {
    equipped: true,
    isAttuned: false,
    definition: { canEquip: true, grantedModifiers: [], ...definition },
    ...fields,
  };
}

/** Creates a level 5 ranger without modifiers or equipment: 44 HP, AC 13 and initiative +3. */
export function createDndBeyondCharacter(fields: object = {}): object {
  return {
    id: 4100,
    name: 'Ysolde Thorn',
    stats: createDndBeyondStats([10, 16, 14, 8, 15, 12]),
    bonusStats: createDndBeyondStats([null, null, null, null, null, null]),
    overrideStats: createDndBeyondStats([null, null, null, null, null, null]),
    baseHitPoints: 34,
    bonusHitPoints: null,
    overrideHitPoints: null,
    removedHitPoints: 9,
    classes: [
      { level: 5, isStartingClass: true, definition: { name: 'Ranger' }, classFeatures: [] },
    ],
    modifiers: { race: [], class: [], background: [], feat: [], item: [], condition: [] },
    inventory: [],
    characterValues: [],
    ...fields,
  };
}
