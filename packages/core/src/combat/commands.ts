import { defineCommand, type Command } from '../commands/index.ts';
import { UserFacingError } from '../errors/index.ts';
import { getGameSystem } from '../gameSystems/index.ts';
import { createDieRoller, createId } from '../random/index.ts';
import type { RandomSource } from '../services/index.ts';
import { EMPTY_COMBAT, type Combat } from './combat.ts';
import {
  excludeCombatant,
  getNextNumber,
  insertCombatant,
  updateCombatants,
} from './combatants.ts';
import type { CombatantTemplate } from './combatantTemplates.ts';
import { restoreHitPoints, subtractHitPoints } from './hitPoints.ts';
import { deleteCombatRevision, getCombatRevision, insertCombatRevision } from './storage.ts';
import { startNextTurn, updatePlayerTurn } from './turns.ts';

export const MAX_COMBATANT_COUNT = 200;

type CombatRule<Input> = (combat: Combat, input: Input, random: RandomSource) => Combat;

/** Stores the result of `applyRule` as one revision. A fight can be finished after the trial. */
function defineCombatCommand<Input = object>(
  applyRule: CombatRule<Input>,
  { isAllowedWhenLocked = true } = {},
): Command<Input & { campaignId: string }> {
  return defineCommand({
    topics: ['combat'],
    isAllowedWhenLocked,
    async execute({ transaction, random }, input): Promise<void> {
      const { revision, combat } = await getCombatRevision(transaction, input.campaignId);
      await insertCombatRevision(transaction, {
        campaignId: input.campaignId,
        revision: revision + 1,
        combat: updatePlayerTurn(applyRule(combat, input, random)),
      });
    },
  });
}

function addTemplates(
  combat: Combat,
  { templates }: { templates: readonly CombatantTemplate[] },
  random: RandomSource,
): Combat {
  if (combat.combatants.length + templates.length > MAX_COMBATANT_COUNT) {
    throw new UserFacingError(`A fight holds up to ${MAX_COMBATANT_COUNT} combatants.`);
  }

  let nextCombat = combat;
  for (const template of templates) {
    const isInGroup = templates.filter(({ name }) => name === template.name).length > 1;
    const gameSystem = getGameSystem(template.stats.system);
    nextCombat = insertCombatant(nextCombat, {
      ...template,
      id: createId(random),
      number: getNextNumber(nextCombat, template.name, isInGroup),
      initiative: gameSystem.rollInitiative(template.stats, createDieRoller(random)),
      tempHp: 0,
      revealed: false,
    });
  }
  return nextCombat;
}

export interface HitPointChange {
  combatantIds: readonly string[];
  amount: number;
}

export const addCombatants = defineCombatCommand(addTemplates, { isAllowedWhenLocked: false });

export const advanceTurn = defineCombatCommand(startNextTurn);

export const endCombat = defineCombatCommand(() => EMPTY_COMBAT);

export const removeCombatant = defineCombatCommand((combat, input: { combatantId: string }) =>
  excludeCombatant(combat, input.combatantId),
);

export const applyDamage = defineCombatCommand((combat, input: HitPointChange) =>
  updateCombatants(combat, input.combatantIds, (target) => subtractHitPoints(target, input.amount)),
);

export const applyHealing = defineCombatCommand((combat, input: HitPointChange) =>
  updateCombatants(combat, input.combatantIds, (target) => restoreHitPoints(target, input.amount)),
);

export const setTempHp = defineCombatCommand((combat, input: HitPointChange) =>
  updateCombatants(combat, input.combatantIds, () => ({ tempHp: input.amount })),
);

export const setRevealed = defineCombatCommand(
  (combat, { combatantIds, revealed }: { combatantIds: readonly string[]; revealed: boolean }) =>
    updateCombatants(combat, combatantIds, () => ({ revealed })),
);

export const setInitiative = defineCombatCommand(
  (combat, { combatantId, initiative }: { combatantId: string; initiative: number }) => {
    const combatant = combat.combatants.find(({ id }) => id === combatantId);
    return combatant ? insertCombatant(combat, { ...combatant, initiative }) : combat;
  },
);

export const undoCombatAction = defineCommand({
  topics: ['combat'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, { campaignId }: { campaignId: string }): Promise<void> {
    const { revision, canUndo } = await getCombatRevision(transaction, campaignId);
    if (canUndo) await deleteCombatRevision(transaction, campaignId, revision);
  },
});
