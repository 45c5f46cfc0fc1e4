import type { Character } from './characterSchema.ts';

/** The `typeId` of each manual edit that a player can make to the sheet. */
const ADJUSTMENT_TYPE_IDS = {
  acOverride: 1,
  acMagicBonus: 2,
  acMiscBonus: 3,
  baseAcOverride: 4,
  passivePerceptionOverride: 5,
  dualWield: 18,
  skillOverride: 23,
  skillMiscBonus: 24,
  skillMagicBonus: 25,
  skillProficiencyLevel: 26,
  saveOverride: 38,
  saveMiscBonus: 39,
  saveMagicBonus: 40,
  saveProficiencyLevel: 41,
};

/** `valueId` selects the ability or skill. An edit that the player has cleared holds null. */
export function findAdjustment(
  character: Character,
  type: keyof typeof ADJUSTMENT_TYPE_IDS,
  valueId?: number,
): number | undefined {
  return character.characterValues
    .filter((entry) => entry.typeId === ADJUSTMENT_TYPE_IDS[type])
    .filter((entry) => valueId === undefined || Number(entry.valueId) === valueId)
    .map((entry) => entry.value)
    .find((value) => typeof value === 'number');
}

export function isDualWielding({ characterValues, inventory }: Character): boolean {
  const equippedItemIds = new Set(inventory.filter((item) => item.equipped).map((item) => item.id));
  return characterValues.some(
    ({ typeId, value, valueId }) =>
      typeId === ADJUSTMENT_TYPE_IDS.dualWield &&
      value === true &&
      equippedItemIds.has(Number(valueId)),
  );
}
