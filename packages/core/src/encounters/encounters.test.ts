import { createActiveCampaign, openTestCore } from '@tableside/test';
import { expect, test } from 'vitest';
import { EMPTY_DND5E_CHARACTER } from '../gameSystems/index.ts';
import {
  changeMonsterCount,
  createRoster,
  duplicateEncounter,
  listEncounters,
  rateEncounter,
  saveEncounter,
} from './index.ts';

function rateMonsters(statblock, count, sheet, partySize = 4, absentCharacterIds = []) {
  const party = Array.from({ length: partySize }, (_, index) => ({ id: String(index), sheet }));
  const encounter = { entries: [{ monsterId: 'monster', count }], absentCharacterIds };
  return rateEncounter(createRoster(encounter, [{ id: 'monster', statblock }], party));
}

function rateGoblins(count, ...partyOptions) {
  return rateMonsters(
    { name: 'Goblin', xp: 50 },
    count,
    { system: 'dnd5e', level: 3 },
    ...partyOptions,
  );
}

test('six goblins reach the inclusive medium threshold of four level-3 characters', () => {
  expect(rateGoblins(6)).toMatchObject({
    score: 600,
    difficulty: 'medium',
    thresholds: [300, 600, 900, 1600],
  });
});

test.each([
  [1, 50],
  [2, 150],
  [3, 300],
  [7, 875],
  [10, 1250],
  [11, 1650],
  [14, 2100],
  [15, 3000],
])('%i goblins are %i adjusted XP', (count, expected) => {
  expect(rateGoblins(count).score).toBe(expected);
});

test.each([
  [2, ['Adjusted XP: Hard', 'Adjusted for a party of 2: Hard', '2024 budget: Low']],
  [4, ['Adjusted XP: Easy', '2024 budget: Low']],
  [6, ['Adjusted XP: Easy', 'Adjusted for a party of 6: Trivial', '2024 budget: Low']],
])('five goblins against a party of %i read %j', (partySize, expected) => {
  expect(
    rateGoblins(5, partySize).readings.map(({ title, result }) => `${title}: ${result}`),
  ).toEqual(expected);
});

test('absent characters do not count towards the thresholds', () => {
  expect(rateGoblins(6, 4, ['0', '1']).difficulty).toBe('hard');
});

test('a dead character is left out of the roster', () => {
  const character = { id: 'mara', sheet: EMPTY_DND5E_CHARACTER, hp: 0, conditions: ['Dead'] };

  expect(createRoster({ entries: [] }, [], [character]).characters).toEqual([]);
});

test('an empty party has no rating', () => {
  expect(rateGoblins(6, 0)).toBeNull();
});

test.each([
  [19, 'trivial'],
  [20, 'easy'],
  [40, 'medium'],
  [60, 'hard'],
  [99, 'hard'],
  [100, 'deadly'],
])('%i monster HP against a crew with 40 HP is %s', (hp, expected) => {
  expect(rateMonsters({ name: 'Eel', hp }, 1, { system: 'pirateborg', maxHp: 10 }).difficulty).toBe(
    expected,
  );
});

test('an entry is removed when its count reaches 0', () => {
  expect(changeMonsterCount([{ monsterId: 'rat', count: 1 }], 'rat', -1)).toEqual([]);
});

test('the copy of an encounter with the longest name still fits the limit', async () => {
  const core = await openTestCore();
  const campaignId = (await createActiveCampaign(core)).id;
  const draft = { name: 'a'.repeat(60), entries: [] };

  await core.runCommand(
    duplicateEncounter,
    await core.runCommand(saveEncounter, { campaignId, draft }),
  );

  expect(await listEncounters(core.reader, campaignId)).toMatchObject([
    { name: `${'a'.repeat(53)} (copy)` },
    draft,
  ]);
});
