import { expect, test } from 'vitest';
import { performAction, redoCombatAction, undoCombatAction } from './index.ts';
import { createTemplate, openFight } from './testing/fixtures.ts';

const DEX_SAVE = { type: 'rollSave', ability: 'dex', mode: 'normal' };

async function runAction(action, system = 'dnd5e') {
  const template = createTemplate('Mara', { system, refType: 'pc', hp: 0, maxHp: 10 });
  const fight = await openFight([template], system);
  await fight.runCommand(performAction, { combatantIds: fight.listIds('Mara'), action });
  return { ...fight, listRolls: () => fight.getCore().rollLog.store.getState().rolls };
}

test('a quick roll is added to the dice history', async () => {
  expect((await runAction(DEX_SAVE)).listRolls()).toMatchObject([
    { label: 'DEX save', parts: [{ roll: { expression: '1d20' }, caption: 'to save' }] },
  ]);
});

test('the dice history names who rolled', async () => {
  expect((await runAction(DEX_SAVE)).listRolls()).toMatchObject([{ combatantName: 'Mara' }]);
});

test('a rolled death save is added to the dice history', async () => {
  expect((await runAction({ type: 'rollDeathSave' })).listRolls()).toMatchObject([
    { label: 'Death save', parts: [{ roll: { expression: '1d20' } }] },
  ]);
});

test('the d6 of a Broken roll is added to the dice history', async () => {
  const [result] = (await runAction({ type: 'rollBroken' }, 'pirateborg')).listRolls();

  expect(result.parts[0]).toMatchObject({
    roll: { expression: '1d6' },
    caption: expect.stringMatching(/^(dead|bleeding out|head wound|maimed|knocked out|dazed)$/),
  });
});

test('Redo does not add a roll to the dice history again', async () => {
  const fight = await runAction(DEX_SAVE);
  await fight.runCommand(undoCombatAction);

  await fight.runCommand(redoCombatAction);

  expect(fight.listRolls()).toHaveLength(1);
});

test('a face that the GM entered is not added to the dice history', async () => {
  expect((await runAction({ type: 'rollDeathSave', face: 1 })).listRolls()).toEqual([]);
});
