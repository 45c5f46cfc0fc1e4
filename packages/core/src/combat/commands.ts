import { dequal } from 'dequal/lite';
import { z } from 'zod';
import { artSchema } from '../art/index.ts';
import type { CombatantAction } from '../gameSystems/index.ts';
import { createDieRoller } from '../random/index.ts';
import { nameSchema } from '../validation/index.ts';
import {
  EMPTY_COMBAT,
  findCombatant,
  type Alias,
  type Side,
  type SideInitiative,
} from './combat.ts';
import { defineCombatCommand } from './history/commands.ts';
import { addTemplates, replaceCombat, type Addition } from './rules/adding.ts';
import { applyCondition } from './rules/conditions.ts';
import { assignTempHp, dealDamage, healCombatants, type Damage } from './rules/damage.ts';
import {
  assignInitiatives,
  assignSideInitiative,
  insertCombatant,
  moveToIndex,
} from './rules/order.ts';
import { excludeCombatants, startNextTurn } from './rules/turns.ts';
import { getCombatRules, updateCombatants } from './rules/updateCombatants.ts';
import { getVisibilityFields } from './rules/visibility.ts';

interface Targets {
  combatantIds: readonly string[];
}

export const aliasSchema = z.object({ name: nameSchema, art: artSchema });

export const addCombatants = defineCombatCommand(addTemplates, { isAllowedWhenLocked: false });

export const runEncounter = defineCombatCommand(
  (combat, input: Addition & { name: string; isReplacing: boolean }, random) => {
    const nextCombat = (input.isReplacing ? replaceCombat : addTemplates)(combat, input, random);
    return { ...nextCombat, name: nextCombat.name ?? input.name };
  },
  { isAllowedWhenLocked: false, topics: ['combat', 'party'] },
);

export const endCombat = defineCombatCommand(() => EMPTY_COMBAT, { topics: ['combat', 'party'] });

export const removeCombatants = defineCombatCommand(
  (combat, { combatantIds }: Targets, random) =>
    excludeCombatants(combat, combatantIds, createDieRoller(random)),
  { topics: ['combat', 'party'] },
);

export const advanceTurn = defineCombatCommand((combat, _input: object, random) =>
  startNextTurn(combat, createDieRoller(random)),
);

export const applyDamage = defineCombatCommand((combat, damage: Damage, random) =>
  dealDamage(combat, damage, createDieRoller(random)),
);

export const applyHealing = defineCombatCommand(healCombatants);

export const setTempHp = defineCombatCommand(assignTempHp);

/** Runs one of the game system's own actions, such as an attack roll or a death save. */
export const performAction = defineCombatCommand(
  (combat, { combatantIds, action }: Targets & { action: CombatantAction }, random) =>
    updateCombatants(combat, combatantIds, (combatant) =>
      getCombatRules(combatant).performAction(combatant, action, createDieRoller(random)),
    ),
);

export const addCondition = defineCombatCommand(applyCondition);

export const removeCondition = defineCombatCommand(
  (combat, { combatantIds, name }: Targets & { name: string }) =>
    updateCombatants(combat, combatantIds, ({ conditions }) => ({
      conditions: conditions.filter((condition) => condition.name !== name),
    })),
);

export const setRevealed = defineCombatCommand(
  (combat, { combatantIds, revealed }: Targets & { revealed: boolean }) =>
    updateCombatants(combat, combatantIds, ({ refType }) =>
      getVisibilityFields(refType, revealed ? 'revealed' : 'hidden'),
    ),
);

/** It leaves a combatant that is already revealed as it is. */
export const revealOnTurn = defineCombatCommand((combat, { combatantIds }: Targets) =>
  updateCombatants(combat, combatantIds, ({ refType, revealed }) =>
    revealed ? {} : getVisibilityFields(refType, 'onTurn'),
  ),
);

export const setAlias = defineCombatCommand(
  (combat, { combatantId, alias }: { combatantId: string; alias: Alias | null }) =>
    updateCombatants(combat, [combatantId], () => ({ alias: alias && aliasSchema.parse(alias) })),
);

export const setSide = defineCombatCommand(
  (combat, { combatantId, side }: { combatantId: string; side: Side }) => {
    const combatant = findCombatant(combat, combatantId);
    if (combatant && combat.sideInitiative) return insertCombatant(combat, { ...combatant, side });
    return updateCombatants(combat, [combatantId], () => ({ side }));
  },
);

export const setInitiative = defineCombatCommand(
  (combat, { combatantId, initiative }: { combatantId: string; initiative: number }) =>
    assignInitiatives(combat, { [combatantId]: initiative }),
);

export interface TurnOrder {
  sideInitiative: SideInitiative | null;
  /** By combatant id. */
  initiatives: Record<string, number>;
}

export const setTurnOrder = defineCombatCommand(
  (combat, { sideInitiative, initiatives }: TurnOrder) => {
    const nextCombat = assignInitiatives(combat, initiatives);
    if (dequal(sideInitiative, combat.sideInitiative)) return nextCombat;
    return assignSideInitiative(nextCombat, sideInitiative);
  },
);

export const moveCombatant = defineCombatCommand(
  (combat, { combatantId, index }: { combatantId: string; index: number }) =>
    moveToIndex(combat, combatantId, index),
);
