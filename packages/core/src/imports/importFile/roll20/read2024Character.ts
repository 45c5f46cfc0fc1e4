import { sumValues } from '../../../math/index.ts';
import {
  createDnd5eSheetDraft,
  type CharacterSheetDraft,
} from '../../drafts/characterSheetDraft.ts';
import {
  ABILITY_NAMES,
  formatClasses,
  getProficiencyBonus,
  mapAbilities,
  PASSIVE_SCORE_BASE,
  type AbilityValues,
} from '../dnd5eRules.ts';
import { findInitiative } from './read2014Character.ts';
import { findMaximum, findNumber, getText, type Sheet } from './sheet.ts';
import {
  findFixedValue,
  findProficientBonus,
  getModifier,
  listIntegrants,
  listMaxHpIntegrants,
  type Store,
} from './store.ts';

interface RollTotals {
  initMod?: number;
  passivePerception?: number;
  saves?: AbilityValues;
}

/** The store holds one "Class Level" for each level, as a child of its "Class". */
function listClasses(store: Store): { name: string; level: number }[] {
  const classesById = new Map(
    listIntegrants(store, 'Class').map(({ id, name }) => [id, { name, level: 0 }]),
  );
  for (const { parentID } of listIntegrants(store, 'Class Level')) {
    const characterClass = classesById.get(parentID);
    if (characterClass) characterClass.level += 1;
  }
  return [...classesById.values()].filter(({ level }) => level > 0);
}

/** Returns no totals if the store has a roll bonus, whose formula only the sheet can evaluate. */
function deriveRollTotals(store: Store, level: number | undefined): RollTotals {
  if (level === undefined || listIntegrants(store, 'Roll Bonus').length > 0) return {};
  const getBonus = (name: string): number =>
    findProficientBonus(store, name, getProficiencyBonus(level)) ?? getModifier(store, name);
  return {
    initMod: getModifier(store, 'Dexterity') + getBonus('Initiative'),
    passivePerception: PASSIVE_SCORE_BASE + getBonus('Perception'),
    saves: mapAbilities((ability) => getBonus(ABILITY_NAMES[ability])),
  };
}

/** Prefers the totals that the sheet computed, which the extension saves beside the store. */
export function read2024Character(sheet: Sheet, store: Store): CharacterSheetDraft {
  const classes = listClasses(store);
  const level = sumValues(classes.map((entry) => entry.level)) || findNumber(sheet, 'level');
  const derivedTotals = deriveRollTotals(store, level);
  const saves = mapAbilities((ability) =>
    findNumber(sheet, `${ABILITY_NAMES[ability]}_save_bonus`),
  );

  return createDnd5eSheetDraft({
    name: sheet.name,
    class: formatClasses(classes) || getText(sheet, 'class'),
    level,
    maxHp: findMaximum(sheet, 'hp') ?? findFixedValue(listMaxHpIntegrants(store)),
    ac: findNumber(sheet, 'ac') ?? findFixedValue(listIntegrants(store, 'Armor Class')),
    initMod: findInitiative(sheet) ?? derivedTotals.initMod,
    passivePerception: findNumber(sheet, 'passive_wisdom') ?? derivedTotals.passivePerception,
    saves: Object.values(saves).includes(undefined) ? derivedTotals.saves : saves,
  });
}
