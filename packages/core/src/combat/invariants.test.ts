import { recordPlayerMessages } from '@tableside/test';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addCombatants,
  addCondition,
  advanceTurn,
  ANONYMOUS_ART,
  applyDamage,
  applyHealing,
  endCombat,
  findActiveCombatant,
  getCombatRevision,
  listPrompts,
  moveCombatant,
  performAction,
  redoCombatAction,
  removeCombatants,
  revealOnTurn,
  setAlias,
  setInitiative,
  setRevealed,
  setTempHp,
  undoCombatAction,
} from './index.ts';
import { createTemplate, openFight } from './testing/fixtures.ts';

/** Each takes a row and a number from 0 to 25. Applied to a hidden row, none concerns players. */
const ROW_ACTIONS = {
  addRow: ({ stats }, value) => [
    addCombatants,
    { templates: [createTemplate('Rat', { system: stats.system, hp: value + 1 })] },
  ],
  damageRow: ({ id }, amount) => [applyDamage, { combatantIds: [id], amount }],
  healRow: ({ id }, amount) => [applyHealing, { combatantIds: [id], amount }],
  setTempHp: ({ id }, amount) => [setTempHp, { combatantIds: [id], amount }],
  moveRow: ({ id }, value) => [moveCombatant, { combatantId: id, index: value % 6 }],
  setInitiative: ({ id }, initiative) => [setInitiative, { combatantId: id, initiative }],
  setAlias: ({ id }) => [
    setAlias,
    { combatantId: id, alias: { name: 'Stranger', art: ANONYMOUS_ART } },
  ],
  revealOnTurn: ({ id }) => [revealOnTurn, { combatantIds: [id] }],
  addCondition: ({ id }, value) => [
    addCondition,
    { combatantIds: [id], name: 'Concentrating', duration: { roundCount: 1 + (value % 2) } },
  ],
  answerPrompt({ id }, value, combat) {
    const prompt = listPrompts(combat).find(({ combatants }) => combatants[0].id === id);
    const action = prompt?.choices[value % prompt.choices.length].action;
    return [performAction, { combatantIds: action ? [id] : [], action }];
  },
};

const ACTIONS = {
  ...ROW_ACTIONS,
  advanceTurn: () => [advanceTurn],
  toggleRevealed: ({ id, revealed }) => [setRevealed, { combatantIds: [id], revealed: !revealed }],
  removeRow: ({ id }, value) =>
    value === 25 ? [endCombat] : [removeCombatants, { combatantIds: [id] }],
};

const actionNames = fc.oneof(
  { arbitrary: fc.constantFrom(...Object.keys(ACTIONS)), weight: 2 },
  fc.constant('advanceTurn'),
);
const steps = fc.array(fc.tuple(actionNames, fc.nat(9), fc.nat(25)), {
  minLength: 20,
  maxLength: 40,
});

describe.each(['dnd5e', 'pirateborg'])('%s', (system) => {
  const templates = [
    createTemplate('Mara', { system, refType: 'pc', refId: 'mara', side: 'party', hp: 20 }),
    createTemplate('Guard', { system, stats: { morale: 7, armorTier: 1 } }),
    createTemplate('Sloop', { system, hp: 30, stats: { isShip: true } }),
    createTemplate('Stalker', { system, hp: 40 }),
  ];

  /** Calls `checkStep` with each step of random action sequences. It must call `runStep`. */
  function checkEveryStep(checkStep) {
    const property = fc.asyncProperty(steps, async (generatedSteps) => {
      const fight = await openFight(templates, system);
      await fight.runCommand(setRevealed, {
        combatantIds: fight.listIds('Mara', 'Sloop'),
        revealed: true,
      });
      for (const [name, index, value] of generatedSteps) {
        const combat = fight.getCombat();
        const row = combat.combatants[index % combat.combatants.length];
        if (!row) break;
        const runStep = () => fight.runCommand(...ACTIONS[name](row, value, combat));
        await checkStep({ fight, name, row, runStep });
      }
      await fight.getCore().close();
    });
    return fc.assert(property, { numRuns: 6 });
  }

  test('a started fight has exactly one active row', () =>
    checkEveryStep(async ({ fight, runStep }) => {
      await runStep();

      const { round, combatants, activeCombatantId } = fight.getCombat();
      expect(combatants.filter(({ id }) => id === activeCombatantId)).toHaveLength(
        round > 0 ? 1 : 0,
      );
    }));

  test('HP stay within their range', () =>
    checkEveryStep(async ({ fight, runStep }) => {
      await runStep();

      const isInRange = ({ hp, maxHp, tempHp }) => hp >= 0 && hp <= maxHp && tempHp >= 0;
      expect(fight.getCombat().combatants.filter((row) => !isInRange(row))).toEqual([]);
    }));

  test('Undo then Redo restores each exact state', () =>
    checkEveryStep(async ({ fight, runStep }) => {
      const getRevision = () => getCombatRevision(fight.getCore().reader, fight.campaign.id);
      const before = await getRevision();
      await runStep();
      const after = await getRevision();
      if (after.revision === before.revision) return;

      await fight.runCommand(undoCombatAction);
      expect(fight.getCombat()).toEqual(before.combat);
      await fight.runCommand(redoCombatAction);
      expect(fight.getCombat()).toEqual(after.combat);
    }));

  test('hidden state changes no transmitted byte', () =>
    checkEveryStep(async ({ fight, name, row, runStep }) => {
      const expected = [...recordPlayerMessages(fight.getCore())];

      await runStep();

      const isHiddenTurn =
        name === 'advanceTurn' && !findActiveCombatant(fight.getCombat())?.revealed;
      if (isHiddenTurn || (name in ROW_ACTIONS && !row.revealed)) {
        expect(recordPlayerMessages(fight.getCore())).toEqual(expected);
      }
    }));
});
