import { createActiveCampaign, openTestCore, recordPlayerMessages } from '@tableside/test';
import { expect, test } from 'vitest';
import { formatDicePool, formatRollDetail, resolveRollRequest, rollDice } from './index.ts';

const SCIMITAR = {
  label: 'Scimitar',
  expression: '1d20 + 4',
  caption: 'to hit',
  damage: [{ expression: '1d6 + 2', caption: 'slashing' }],
};

const createScriptedDie = (faces) => () => faces.shift();
const listTotals = ({ parts }) => parts.map(({ roll }) => roll.total);

async function openTable() {
  const core = await openTestCore();
  await createActiveCampaign(core);
  const messages = recordPlayerMessages(core);
  messages.length = 0;
  return { core, messages, result: resolveRollRequest(SCIMITAR, createScriptedDie([14, 3])) };
}

test('an attack is rolled with its damage', () => {
  expect(listTotals(resolveRollRequest(SCIMITAR, createScriptedDie([14, 3])))).toEqual([18, 5]);
});

test('a natural 20 doubles the damage dice', () => {
  expect(listTotals(resolveRollRequest(SCIMITAR, createScriptedDie([20, 3, 4])))).toEqual([24, 9]);
});

test('damage is never negative', () => {
  const request = { ...SCIMITAR, damage: [{ expression: '1d4 - 3' }] };

  expect(listTotals(resolveRollRequest(request, createScriptedDie([14, 1])))).toEqual([18, 0]);
});

test.each([
  ['2d6 - 1', '2d6 (3, 5) − 1'],
  ['d6 + d8', '1d6 + 1d8 (3, 5)'],
  ['7', '7'],
])('formatRollDetail lists the faces of %s', (expression, expected) => {
  expect(formatRollDetail(rollDice(expression, createScriptedDie([3, 5])))).toBe(expected);
});

test.each([
  ['sum', 3, '3d20 + 2'],
  ['advantage', 1, '2d20kh1 + 2'],
  ['advantage', 3, '4d20kh3 + 2'],
  ['disadvantage', 1, '2d20kl1 + 2'],
  ['keepHighest', 3, '3d20kh1 + 2'],
  ['keepLowest', 1, '2d20kl1 + 2'],
])('a pool in mode %s with count %i is %s', (mode, count, expected) => {
  expect(formatDicePool({ mode, count, modifier: 2 }, 20)).toBe(expected);
});

test('the roll log keeps the latest 50 rolls', async () => {
  const { core, result } = await openTable();

  for (let rollCount = 0; rollCount < 60; rollCount += 1) core.rollLog.addRoll(result);

  expect(core.rollLog.store.getState().rolls.at(-1).id).toBe(11);
});

test('a roll that is not shared transmits nothing', async () => {
  const { core, messages, result } = await openTable();

  core.rollLog.addRoll(result);

  expect(messages).toEqual([]);
});

test('a shared roll is removed after 8 seconds', async () => {
  const { core, messages, result } = await openTable();
  core.rollLog.shareRoll(result);

  core.services.clock.advance(8000);

  expect(messages.map((message) => JSON.parse(message).roll?.label)).toEqual([
    'Scimitar',
    undefined,
  ]);
});

test('sharing a roll is refused during Blank', async () => {
  const { core, result } = await openTable();
  await core.host.setBlanked(true);

  expect(() => core.rollLog.shareRoll(result)).toThrow('The display is blanked.');
});
