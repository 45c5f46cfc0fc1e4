import { rollDice } from '../../dice/index.ts';
import { UserFacingError } from '../../errors/index.ts';
import { createDieRoller, createId, type RollDie } from '../../random/index.ts';
import type { RandomSource } from '../../services/index.ts';
import { EMPTY_COMBAT, type Combat } from '../combat.ts';
import { createCharacterFields, mergeCharacterState } from './characterState.ts';
import { assignSideInitiative, insertCombatant, rollInitiative } from './order.ts';
import type { CombatantTemplate } from './templates.ts';
import { getCombatRules } from './updateCombatants.ts';
import { getVisibilityFields, type Visibility } from './visibility.ts';

export const MAX_COMBATANT_COUNT = 200;

export interface Addition {
  templates: readonly CombatantTemplate[];
  /** Monsters with the same name share one initiative roll. */
  isGroupInitiative?: boolean;
  /** Rolls each monster's hit dice in place of taking the average. */
  isHpRolled?: boolean;
  visibility?: Visibility;
}

/**
 * Returns the `number` of a new combatant. An existing one is never renumbered, because that would
 * tell players that a hidden one has joined.
 */
function getNextNumber(combat: Combat, name: string, isInGroup: boolean): number | null {
  const usedNumbers = combat.combatants
    .filter((combatant) => combatant.name === name)
    .map((combatant) => combatant.number ?? 1);
  if (usedNumbers.length > 0) return Math.max(...usedNumbers) + 1;
  return isInGroup ? 1 : null;
}

/** A new fight uses side initiative if its system has it, until a combatant that rerolls joins. */
function selectInitiative(combat: Combat, template: CombatantTemplate, rollDie: RollDie): Combat {
  const { sideInitiative, rollsInitiativeEachRound } = getCombatRules(template);
  if (sideInitiative === null || combat.round > 0) return combat;
  if (rollsInitiativeEachRound(template.stats)) {
    return combat.sideInitiative ? assignSideInitiative(combat, null) : combat;
  }
  if (combat.combatants.length > 0) return combat;
  const roll = rollDie(sideInitiative.dieSideCount);
  return assignSideInitiative(combat, { roll, firstSide: sideInitiative.getFirstSide(roll) });
}

/** Adds a combatant for each template, except for a character that is already in the fight. */
export function addTemplates(combat: Combat, addition: Addition, random: RandomSource): Combat {
  const { isGroupInitiative, isHpRolled, visibility = 'hidden' } = addition;
  const templates = addition.templates.filter(
    ({ refType, refId }) =>
      refType !== 'pc' || combat.combatants.every((row) => row.refId !== refId),
  );
  if (combat.combatants.length + templates.length > MAX_COMBATANT_COUNT) {
    throw new UserFacingError(`A fight holds up to ${MAX_COMBATANT_COUNT} combatants.`);
  }

  const rollDie = createDieRoller(random);
  const groupInitiatives = new Map<string, number>();
  let nextCombat = combat;
  for (const { hitDice, ...template } of templates) {
    const { name, refType } = template;
    const initiative =
      template.initiative ?? groupInitiatives.get(name) ?? rollInitiative(template, rollDie);
    if (isGroupInitiative && refType === 'monster') groupInitiatives.set(name, initiative);
    const rolledHp = isHpRolled && hitDice ? Math.max(1, rollDice(hitDice, rollDie).total) : null;
    const isInGroup = templates.filter((other) => other.name === name).length > 1;

    nextCombat = insertCombatant(selectInitiative(nextCombat, template, rollDie), {
      side: 'enemies',
      tempHp: 0,
      conditions: [],
      status: null,
      alias: null,
      ...template,
      ...getVisibilityFields(refType, visibility),
      id: createId(random),
      number: getNextNumber(nextCombat, name, isInGroup),
      initiative,
      hp: rolledHp ?? template.hp,
      maxHp: rolledHp ?? template.maxHp,
    });
  }
  return nextCombat;
}

/** Starts a new fight. A character that is in both keeps what the previous fight changed. */
export function replaceCombat(combat: Combat, addition: Addition, random: RandomSource): Combat {
  const templates = addition.templates.map((template) => {
    const row = combat.combatants.find(
      ({ refType, refId }) => refType === 'pc' && refId === template.refId,
    );
    if (!row || !template.initialState) return template;
    const state = mergeCharacterState(row, template.initialState);
    const hp = Math.min(state.hp, template.maxHp);
    return { ...template, ...createCharacterFields({ ...state, hp }), tempHp: row.tempHp };
  });
  return addTemplates(EMPTY_COMBAT, { ...addition, templates }, random);
}
