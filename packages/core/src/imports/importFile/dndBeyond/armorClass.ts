import { getMaximum } from '../dnd5eRules.ts';
import { findAdjustment, isDualWielding } from './adjustments.ts';
import { getStatId, type Item } from './characterSchema.ts';
import {
  filterModifiers,
  getAmount,
  hasModifier,
  listAmounts,
  sumBonuses,
  type CharacterBuild,
} from './modifiers.ts';

const ARMOR_TYPE_IDS = { light: 1, medium: 2, heavy: 3, shield: 4 };
const UNARMORED_BASE_AC = 10;
const MEDIUM_ARMOR_MAX_DEX_MODIFIER = 2;

type Armor = Item['definition'];

function listEquippedArmor(
  { character }: CharacterBuild,
  armorTypeIds: readonly number[],
): Armor[] {
  return character.inventory
    .filter(
      ({ equipped, definition }) => equipped && armorTypeIds.includes(definition.armorTypeId ?? 0),
    )
    .map(({ definition }) => definition);
}

function getArmorDexModifier(build: CharacterBuild, { armorTypeId }: Armor): number {
  if (armorTypeId === ARMOR_TYPE_IDS.heavy) return 0;
  if (armorTypeId === ARMOR_TYPE_IDS.light) return build.abilityModifiers.dex;
  const raisedLimits = listAmounts(build, 'set', 'ac-max-dex-armored-modifier');
  return Math.min(
    build.abilityModifiers.dex,
    getMaximum(raisedLimits, MEDIUM_ARMOR_MAX_DEX_MODIFIER),
  );
}

function getArmoredAc(build: CharacterBuild, bodyArmor: readonly Armor[]): number {
  const armorAcs = bodyArmor.map(
    (armor) => (armor.armorClass ?? 0) + getArmorDexModifier(build, armor),
  );
  return getMaximum(armorAcs, 0) + sumBonuses(build, 'armored-armor-class');
}

/** Natural armor, such as a shell, can limit or exclude Dexterity. */
function getUnarmoredDexModifier(build: CharacterBuild): number {
  if (hasModifier(build, 'ignore', 'unarmored-dex-ac-bonus')) return 0;
  const [limit = Infinity] = listAmounts(build, 'set', 'ac-max-dex-modifier');
  return Math.min(build.abilityModifiers.dex, limit);
}

function getUnarmoredAc(build: CharacterBuild, hasShield: boolean): number {
  const dexModifier = getUnarmoredDexModifier(build);
  const unarmoredDefenseAcs = filterModifiers(build.modifiers, 'set', 'unarmored-armor-class')
    // A monk's Unarmored Defense, which adds Wisdom, excludes a shield.
    .filter(({ statId }) => !(hasShield && statId === getStatId('wis')))
    .map((modifier) => UNARMORED_BASE_AC + dexModifier + getAmount(build, modifier));
  const naturalArmorAcs = listAmounts(build, 'set', 'minimum-base-armor').map(
    (baseAc) => baseAc + dexModifier,
  );
  const bestAc = getMaximum(
    [...unarmoredDefenseAcs, ...naturalArmorAcs],
    UNARMORED_BASE_AC + build.abilityModifiers.dex,
  );
  return bestAc + sumBonuses(build, 'unarmored-armor-class');
}

export function getArmorClass(build: CharacterBuild): number {
  const { character } = build;
  const overrideAc = findAdjustment(character, 'acOverride');
  if (overrideAc !== undefined) return overrideAc;

  const { light, medium, heavy, shield } = ARMOR_TYPE_IDS;
  const bodyArmor = listEquippedArmor(build, [light, medium, heavy]);
  const shieldAcs = listEquippedArmor(build, [shield]).map(({ armorClass }) => armorClass ?? 0);
  const baseAc =
    bodyArmor.length > 0
      ? getArmoredAc(build, bodyArmor)
      : getUnarmoredAc(build, shieldAcs.length > 0);

  return (
    (findAdjustment(character, 'baseAcOverride') ?? baseAc) +
    getMaximum(shieldAcs, 0) +
    sumBonuses(build, 'armor-class') +
    (isDualWielding(character) ? sumBonuses(build, 'dual-wield-armor-class') : 0) +
    (findAdjustment(character, 'acMagicBonus') ?? 0) +
    (findAdjustment(character, 'acMiscBonus') ?? 0)
  );
}
