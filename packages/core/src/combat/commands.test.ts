import { addTestCharacter, addTestMonsters, recordPlayerMessages } from '@tableside/test';
import { expect, test } from 'vitest';
import { DAY_MS } from '../entitlement/index.ts';
import { DEFAULT_DND5E_HIT } from '../gameSystems/index.ts';
import { getCharacter } from '../party/index.ts';
import {
  addCombatants,
  addCondition,
  advanceTurn,
  ANONYMOUS_ART,
  applyDamage,
  createCharacterTemplate,
  createPlayerCombat,
  endCombat,
  listLogEntries,
  moveCombatant,
  performAction,
  redoCombatAction,
  removeCombatants,
  revealOnTurn,
  runEncounter,
  setAlias,
  setRevealed,
  undoCombatAction,
} from './index.ts';
import { createTemplate, openFight } from './testing/fixtures.ts';

function openOrderedFight(...names) {
  return openFight(names.map((name, index) => createTemplate(name, { initiative: 20 - index })));
}

async function advanceTurns(fight, turnCount) {
  for (let index = 0; index < turnCount; index++) await fight.runCommand(advanceTurn);
}

/** Mara is poisoned and has 9 of her 10 HP. */
async function openWoundedFight() {
  const fight = await openFight();
  const { id } = await addTestCharacter(fight.getCore(), fight.campaign, 'Mara');
  const getMara = () => getCharacter(fight.getCore().reader, id);
  await fight.runCommand(addCombatants, { templates: [createCharacterTemplate(await getMara())] });
  await fight.runCommand(applyDamage, { combatantIds: fight.listIds('Mara'), amount: 1 });
  await fight.runCommand(addCondition, { combatantIds: fight.listIds('Mara'), name: 'Poisoned' });

  async function runOgreEncounter(isReplacing) {
    const templates = [
      createCharacterTemplate(await getMara()),
      createTemplate('Ogre', { initiative: -9 }),
    ];
    await fight.runCommand(runEncounter, { name: 'Bridge', templates, isReplacing });
  }
  return { ...fight, getMara, runOgreEncounter };
}

async function dealAreaDamage() {
  const fight = await openFight(Array(5).fill(createTemplate('Orc', { hp: 50 })));
  const combatantIds = fight.listIds('Orc');
  const hit = { ...DEFAULT_DND5E_HIT, save: 'saved' };
  const hits = { [combatantIds[3]]: hit, [combatantIds[4]]: hit };
  await fight.runCommand(applyDamage, { combatantIds, amount: 27, hits });
  return { ...fight, listHp: () => fight.getCombat().combatants.map(({ hp }) => hp) };
}

const WOUNDED_MARA = { name: 'Mara', hp: 9, conditions: [{ name: 'Poisoned' }] };

test('players receive nothing when a hidden combatant becomes active', async () => {
  const fight = await openOrderedFight('Rogue', 'Assassin', 'Cleric');
  await fight.runCommand(setRevealed, {
    combatantIds: fight.listIds('Rogue', 'Cleric'),
    revealed: true,
  });
  await fight.runCommand(advanceTurn);
  const messages = recordPlayerMessages(fight.getCore());
  messages.length = 0;

  await fight.runCommand(advanceTurn);

  expect(fight.getCombat().activeCombatantId).toBe(fight.findRow('Assassin').id);
  expect(messages).toEqual([]);
});

test('only the combatants set to reveal on their turn appear, one per turn', async () => {
  const fight = await openOrderedFight(...Array(6).fill('Goblin'), 'Stalker');
  await fight.runCommand(revealOnTurn, { combatantIds: fight.listIds('Goblin') });

  const rowCounts = [];
  for (let turn = 1; turn <= 7; turn++) {
    await fight.runCommand(advanceTurn);
    rowCounts.push(createPlayerCombat(fight.getCombat()).rows.length);
  }

  expect(rowCounts).toEqual([1, 2, 3, 4, 5, 6, 6]);
});

test('an alias keeps the real identity out of every transmitted byte', async () => {
  const fight = await openFight();
  const messages = recordPlayerMessages(fight.getCore());
  const monsterIds = ['dnd5e:doppelganger', 'dnd5e:doppelganger'];
  const [{ id, art }] = await addTestMonsters(fight.getCore(), fight.campaign, monsterIds);

  await fight.runCommand(setAlias, {
    combatantId: id,
    alias: { name: 'Innkeeper', art: ANONYMOUS_ART },
  });
  await fight.runCommand(setRevealed, { combatantIds: [id], revealed: true });

  expect(messages.join()).toContain('"name":"Innkeeper","number":null');
  expect(messages.join()).not.toMatch(new RegExp(`doppelganger|"${art.figure}"`, 'i'));
});

test('a dragged order survives an addition followed by a restart', async () => {
  const fight = await openFight(
    Object.entries({ A: 1, B: 3, C: 1 }).map(([name, initMod]) =>
      createTemplate(name, { initiative: 15, stats: { initMod } }),
    ),
  );
  expect(fight.listNames()).toEqual(['B', 'A', 'C']);

  await fight.runCommand(moveCombatant, { combatantId: fight.findRow('C').id, index: 0 });
  await fight.runCommand(addCombatants, { templates: [createTemplate('D', { initiative: 10 })] });
  await fight.restartCore();

  expect(fight.listNames()).toEqual(['C', 'B', 'A', 'D']);
});

test('area damage is halved for the targets that saved', async () => {
  expect((await dealAreaDamage()).listHp()).toEqual([23, 23, 23, 37, 37]);
});

test('one Undo restores every target of area damage', async () => {
  const fight = await dealAreaDamage();

  await fight.runCommand(undoCombatAction);

  expect(fight.listHp()).toEqual([50, 50, 50, 50, 50]);
});

test('a new action discards what could be redone', async () => {
  const fight = await dealAreaDamage();
  await fight.runCommand(undoCombatAction);
  await fight.runCommand(advanceTurn);

  await fight.runCommand(redoCombatAction);

  expect(fight.listHp()).toEqual([50, 50, 50, 50, 50]);
});

test('Undo restores the turn with the condition that Next had expired', async () => {
  const fight = await openOrderedFight('A', 'B');
  await advanceTurns(fight, 2);
  const duration = { boundary: 'start', combatantId: null };
  await fight.runCommand(addCondition, {
    combatantIds: fight.listIds('A'),
    name: 'Prone',
    duration,
  });
  await fight.runCommand(advanceTurn);
  expect(fight.findRow('A').conditions).toEqual([]);

  await fight.runCommand(undoCombatAction);

  expect(fight.getCombat()).toMatchObject({
    round: 1,
    activeCombatantId: fight.findRow('B').id,
    combatants: [{ conditions: [{ name: 'Prone' }] }, {}],
  });
});

test('Undo stops at the oldest retained state', async () => {
  const fight = await openOrderedFight('A');
  await advanceTurns(fight, 199);

  for (let index = 0; index < 110; index++) await fight.runCommand(undoCombatAction);

  expect(fight.getCombat().round).toBe(99);
});

test('a character starts the next encounter as it ended the last', async () => {
  const fight = await openWoundedFight();
  await fight.runCommand(endCombat);

  await fight.runOgreEncounter(false);

  expect(fight.getCombat().combatants).toMatchObject([WOUNDED_MARA, { name: 'Ogre' }]);
});

test.each([false, true])(
  'a character in both fights is present once, with isReplacing %s',
  async (isReplacing) => {
    const fight = await openWoundedFight();

    await fight.runOgreEncounter(isReplacing);

    expect(fight.getCombat().combatants).toMatchObject([WOUNDED_MARA, { name: 'Ogre' }]);
  },
);

test('undoing the end of a fight reverts what it wrote to the party', async () => {
  const fight = await openWoundedFight();
  await fight.runCommand(endCombat);

  await fight.runCommand(undoCombatAction);

  expect(await fight.getMara()).toMatchObject({ hp: 10, conditions: [] });
});

test('removing a character writes it back to the party', async () => {
  const fight = await openWoundedFight();

  await fight.runCommand(removeCombatants, { combatantIds: fight.listIds('Mara') });

  expect(await fight.getMara()).toMatchObject({ hp: 9, conditions: ['Poisoned'] });
});

test('a pirate keeps the Devil’s Luck that it ended the fight with', async () => {
  const fight = await openFight([], 'pirateborg');
  const pirate = await addTestCharacter(fight.getCore(), fight.campaign, 'Annie');
  await fight.runCommand(addCombatants, { templates: [createCharacterTemplate(pirate)] });
  await fight.runCommand(performAction, {
    combatantIds: fight.listIds('Annie'),
    action: { type: 'setLuck', luck: 0 },
  });

  await fight.runCommand(endCombat);

  expect((await getCharacter(fight.getCore().reader, pirate.id)).sheet.luck).toBe(0);
});

test('replacing a fight after a restart can be undone', async () => {
  const fight = await openWoundedFight();
  await advanceTurns(fight, 3);
  await fight.restartCore();
  await fight.runOgreEncounter(true);

  await fight.runCommand(undoCombatAction);

  expect(fight.getCombat()).toMatchObject({ round: 3, combatants: [WOUNDED_MARA] });
});

test('the log describes each action that has not been undone', async () => {
  const fight = await openWoundedFight();
  await advanceTurns(fight, 2);
  await fight.runCommand(undoCombatAction);

  const entries = await listLogEntries(fight.getCore().reader, fight.campaign.id);

  expect(entries.map(({ text }) => text)).toEqual([
    'A new fight',
    'Mara joins the fight',
    'Mara loses 1 HP (10 → 9)',
    'Mara is now Poisoned',
    'Round 1',
    'Mara’s turn',
  ]);
});

test('no encounter can be added to a fight after the trial', async () => {
  const fight = await openWoundedFight();
  fight.getCore().services.clock.setTime(fight.getCore().services.clock.now() + 8 * DAY_MS);

  await expect(fight.runOgreEncounter(false)).rejects.toMatchObject({ name: 'TrialLockedError' });
});
