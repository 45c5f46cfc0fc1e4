import { addTestCharacter } from '@tableside/test';
import { expect, test } from 'vitest';
import { getCharacter, updateCharacter } from '../../party/index.ts';
import {
  addCombatants,
  addCondition,
  applyDamage,
  applyHealing,
  createCharacterTemplate,
  endCombat,
  performAction,
  runEncounter,
} from '../index.ts';
import { openFight } from '../testing/fixtures.ts';

/** Mara joins with 10 of 10 HP. */
async function openCharacterFight(system) {
  const fight = await openFight([], system);
  const core = fight.getCore();
  const character = await addTestCharacter(core, fight.campaign, 'Mara');
  const getMara = () => getCharacter(core.reader, character.id);
  await fight.runCommand(addCombatants, { templates: [createCharacterTemplate(character)] });

  function editMara({ sheet, ...fields }) {
    const draft = { ...character, ...fields, sheet: { ...character.sheet, ...sheet } };
    return core.runCommand(updateCharacter, { characterId: character.id, draft });
  }

  async function replaceFight() {
    const templates = [createCharacterTemplate(await getMara())];
    await fight.runCommand(runEncounter, { name: 'Bridge', templates, isReplacing: true });
  }
  return { ...fight, getMara, editMara, replaceFight };
}

/** Drops Mara to 0 HP, performs `action` for her and ends the fight. */
async function endFightAtZeroHp(action, system) {
  const fight = await openCharacterFight(system);
  const combatantIds = fight.listIds('Mara');
  await fight.runCommand(applyDamage, { combatantIds, amount: fight.findRow('Mara').hp });
  await fight.runCommand(performAction, { combatantIds, action });
  await fight.runCommand(endCombat);
  return fight;
}

const TWO_FAILURES = { type: 'setDeathSaves', successCount: 1, failureCount: 2 };

test('ending a fight keeps an armor tier that was edited in the party', async () => {
  const fight = await openCharacterFight('pirateborg');
  await fight.editMara({ sheet: { armorTier: 3 } });

  await fight.runCommand(endCombat);

  expect((await fight.getMara()).sheet.armorTier).toBe(3);
});

test('ending a fight keeps the edited HP of a character that it did not damage', async () => {
  const fight = await openCharacterFight();
  await fight.editMara({ hp: 4 });

  await fight.runCommand(endCombat);

  expect((await fight.getMara()).hp).toBe(4);
});

test('a condition with a duration ends with the fight', async () => {
  const fight = await openCharacterFight();
  const condition = { name: 'Poisoned', duration: { roundCount: 10 } };
  await fight.runCommand(addCondition, { combatantIds: fight.listIds('Mara'), ...condition });

  await fight.runCommand(endCombat);

  expect((await fight.getMara()).conditions).toEqual([]);
});

test('a replacing fight uses the edited sheet', async () => {
  const fight = await openCharacterFight();
  await fight.editMara({ sheet: { ac: 21, maxHp: 30 } });

  await fight.replaceFight();

  expect(fight.findRow('Mara')).toMatchObject({ maxHp: 30, stats: { ac: 21 } });
});

test('healing in a replacing fight is written to the party', async () => {
  const fight = await openCharacterFight();
  await fight.runCommand(applyDamage, { combatantIds: fight.listIds('Mara'), amount: 3 });
  await fight.replaceFight();
  await fight.runCommand(applyHealing, { combatantIds: fight.listIds('Mara'), amount: 3 });

  await fight.runCommand(endCombat);

  expect((await fight.getMara()).hp).toBe(10);
});

test.each([
  [1, 2, { status: null, stats: { deathSuccesses: 1, deathFailures: 2 } }],
  [3, 1, { status: 'stable', stats: { deathSuccesses: 3, deathFailures: 0 } }],
  [1, 3, { status: 'dead', stats: { deathSuccesses: 0, deathFailures: 3 } }],
])(
  '%i passed with %i failed death saves start the next fight as %j',
  async (successCount, failureCount, expected) => {
    const fight = await endFightAtZeroHp({ type: 'setDeathSaves', successCount, failureCount });

    await fight.replaceFight();

    expect(fight.findRow('Mara')).toMatchObject({ ...expected, conditions: [] });
  },
);

test('the party lists the death saves of a dying character', async () => {
  const fight = await endFightAtZeroHp(TWO_FAILURES);

  expect((await fight.getMara()).conditions).toEqual([
    '1 passed death save',
    '2 failed death saves',
  ]);
});

test('healing in the next fight removes the death saves from the party', async () => {
  const fight = await endFightAtZeroHp(TWO_FAILURES);
  await fight.replaceFight();
  await fight.runCommand(applyHealing, { combatantIds: fight.listIds('Mara'), amount: 3 });

  await fight.runCommand(endCombat);

  expect((await fight.getMara()).conditions).toEqual([]);
});

test('healing between fights removes the death saves from the party', async () => {
  const fight = await endFightAtZeroHp(TWO_FAILURES);

  await fight.editMara({ hp: 4, conditions: (await fight.getMara()).conditions });

  expect((await fight.getMara()).conditions).toEqual([]);
});

test.each([
  [1, { status: 'dead' }],
  [2, { status: null, stats: { broken: { face: 2, roundCount: null } } }],
  [5, { status: null, stats: { broken: { face: 5, roundCount: 0 } } }],
])('a pirate with a Broken roll of %i starts the next fight as %j', async (face, expected) => {
  const fight = await endFightAtZeroHp({ type: 'rollBroken', face }, 'pirateborg');

  await fight.replaceFight();

  expect(fight.findRow('Mara')).toMatchObject(expected);
});
