import { getAbilityModifier, type Dnd5eAbility } from '../../../gameSystems/index.ts';
import { sumValues } from '../../../math/index.ts';
import { capitalizeText } from '../../../text/index.ts';
import {
  createDnd5eSheetDraft,
  type CharacterSheetDraft,
} from '../../drafts/characterSheetDraft.ts';
import {
  ABILITY_NAMES,
  DEFAULT_ABILITY_SCORE,
  formatClasses,
  mapAbilities,
  PASSIVE_SCORE_BASE,
} from '../dnd5eRules.ts';
import { findMaximum, findNumber, getNumberOrText, getText, type Sheet } from './sheet.ts';

const MULTICLASS_ATTRIBUTES = ['multiclass1', 'multiclass2', 'multiclass3'];

/** Reads each class from its own inputs, since the sheet's `level` and `class_display` go stale. */
function listClasses(sheet: Sheet): { name: string; level: number }[] {
  const otherClasses = MULTICLASS_ATTRIBUTES.filter(
    (name) => getText(sheet, `${name}_flag`) === '1',
  ).map((name) => ({
    name: capitalizeText(getText(sheet, name)),
    level: findNumber(sheet, `${name}_lvl`) ?? 1,
  }));
  const isCustomClass = getText(sheet, 'custom_class') === '1';
  const singleClassLevel = otherClasses.length === 0 ? findNumber(sheet, 'level') : undefined;
  const firstClass = {
    name: capitalizeText(getText(sheet, isCustomClass ? 'cust_classname' : 'class')),
    level: findNumber(sheet, 'base_level') ?? singleClassLevel ?? 1,
  };
  return [firstClass, ...otherClasses];
}

function getModifier(sheet: Sheet, ability: Dnd5eAbility): number {
  return getAbilityModifier(findNumber(sheet, ABILITY_NAMES[ability]) ?? DEFAULT_ABILITY_SCORE);
}

/** The sheet can add a tiebreaker of Dexterity / 100, which turns -1 into -0.92. */
export function findInitiative(sheet: Sheet): number | undefined {
  const initiativeBonus = findNumber(sheet, 'initiative_bonus');
  return initiativeBonus === undefined ? undefined : Math.floor(initiativeBonus);
}

export function get2014Initiative(sheet: Sheet): number {
  return findInitiative(sheet) ?? getModifier(sheet, 'dex');
}

export function read2014Character(sheet: Sheet): CharacterSheetDraft {
  const classes = listClasses(sheet);
  const perception = findNumber(sheet, 'perception_bonus') ?? getModifier(sheet, 'wis');
  return createDnd5eSheetDraft({
    name: sheet.name,
    class: formatClasses(classes.filter(({ name }) => name !== '')),
    level: sumValues(classes.map(({ level }) => level)),
    maxHp: findMaximum(sheet, 'hp'),
    ac: getNumberOrText(sheet, 'ac'),
    initMod: get2014Initiative(sheet),
    passivePerception: getNumberOrText(sheet, 'passive_wisdom', PASSIVE_SCORE_BASE + perception),
    saves: mapAbilities((ability) =>
      getNumberOrText(sheet, `${ABILITY_NAMES[ability]}_save_bonus`, getModifier(sheet, ability)),
    ),
  });
}
