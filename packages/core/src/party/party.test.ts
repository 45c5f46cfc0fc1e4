import {
  addTestCharacter,
  createActiveCampaign,
  openTestCore,
  openTestTable,
} from '@tableside/test';
import { expect, test } from 'vitest';
import { linkCharacter, listCharacterLinks } from '../characterLinks/index.ts';
import { getGameSystem } from '../gameSystems/index.ts';
import {
  applyRest,
  completeSheet,
  deleteCharacter,
  getCharacter,
  proposeRecovery,
  restoreCharacter,
  revertRest,
  updateCharacter,
} from './index.ts';

const rollMaximum = (sideCount) => sideCount;

function proposeRest(systemId, duration, { sheet, ...status } = {}) {
  const { emptyCharacter, party } = getGameSystem(systemId);
  const character = { hp: 1, conditions: [], ...status, sheet: { ...emptyCharacter, ...sheet } };
  return proposeRecovery(
    party.rests.find((rest) => rest.duration === duration),
    character,
    rollMaximum,
  );
}

async function createCharacter(status) {
  const core = await openTestCore();
  const character = await addTestCharacter(core, await createActiveCampaign(core), 'Borin');
  const { id: characterId, sheet } = character;
  await core.runCommand(updateCharacter, { characterId, draft: { ...character, ...status } });
  return {
    core,
    runRest: (healingAmount) => core.runCommand(applyRest, [{ characterId, sheet, healingAmount }]),
    readCharacter: () => getCharacter(core.reader, characterId),
  };
}

test('a 5e long rest heals all missing HP', () => {
  expect(proposeRest('dnd5e', 'long').healingAmount).toBe(9);
});

test('a 5e long rest does not heal a character at 0 HP', () => {
  expect(proposeRest('dnd5e', 'long', { hp: 0 }).healingAmount).toBe(0);
});

test.each([
  ['short', 4],
  ['long', 8],
])('a %s Pirate Borg rest heals d%i', (duration, sideCount) => {
  expect(proposeRest('pirateborg', duration).healingAmount).toBe(sideCount);
});

test.each(['Infected', 'Starving', 'Dead'])('a pirate who is %s does not heal', (condition) => {
  expect(proposeRest('pirateborg', 'long', { conditions: [condition] }).healingAmount).toBe(0);
});

test('a night’s rest rolls an empty Luck pool again', () => {
  expect(proposeRest('pirateborg', 'long', { sheet: { luck: 0, luckDie: 4 } }).sheet.luck).toBe(4);
});

test('a night’s rest keeps a Luck pool that is not empty', () => {
  expect(proposeRest('pirateborg', 'long', { sheet: { luck: 1, luckDie: 4 } }).sheet.luck).toBe(1);
});

test('a rest describes a character at full HP as unhurt', () => {
  const character = { hp: 8, sheet: { maxHp: 8, luck: 1 } };

  expect(proposeRest('pirateborg', 'long', character).explanation).toBe('Unhurt');
});

test('a night’s rest rolls the empty Luck pool of a pirate at full HP', () => {
  const character = { hp: 8, sheet: { maxHp: 8, luck: 0, luckDie: 4 } };

  expect(proposeRest('pirateborg', 'long', character).sheet.luck).toBe(4);
});

test('applyRest stops at maxHp', async () => {
  const { runRest, readCharacter } = await createCharacter({ hp: 8 });

  await runRest(5);

  expect((await readCharacter()).hp).toBe(10);
});

test('healing above 0 HP removes only the Stable condition', async () => {
  const { runRest, readCharacter } = await createCharacter({
    hp: 0,
    conditions: ['Stable', 'Poisoned'],
  });

  await runRest(1);

  expect((await readCharacter()).conditions).toEqual(['Poisoned']);
});

test('revertRest restores hp', async () => {
  const { core, runRest, readCharacter } = await createCharacter({ hp: 3 });

  await core.runCommand(revertRest, await runRest(5));

  expect((await readCharacter()).hp).toBe(3);
});

test('restoreCharacter links the character to its player again', async () => {
  const { core, campaign, joinPlayer } = await openTestTable();
  const { deviceId } = await joinPlayer();
  const { id: characterId } = await addTestCharacter(core, campaign, 'Borin');
  await core.runCommand(linkCharacter, { campaignId: campaign.id, deviceId, characterId });

  await core.runCommand(restoreCharacter, await core.runCommand(deleteCharacter, characterId));

  expect(await listCharacterLinks(core.reader, campaign.id)).toMatchObject([
    { deviceId, characterId },
  ]);
});

test('completeSheet lists the fields that hold a default', () => {
  const { emptyCharacter } = getGameSystem('pirateborg');
  const partialSheet = {
    ...emptyCharacter,
    luck: null,
    abilities: { strength: 0, agility: 2, spirit: 1 },
  };

  expect(completeSheet(emptyCharacter, partialSheet).unreadPaths).toEqual([
    'luck',
    'abilities.presence',
    'abilities.toughness',
  ]);
});
