import {
  deriveQuickRolls,
  EMPTY_DND5E_CHARACTER,
  EMPTY_PIRATE_BORG_CHARACTER,
  getGameSystem,
} from '@tableside/core/gameSystems';
import { sumLootAmounts } from '@tableside/core/loot';
import { createSeededRandom } from '@tableside/core/random';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createCompletion, getErrorCode, startModelServer } from '../testing/index.ts';
import { createAssistant } from './assistant.ts';
import { loadGameContent } from './gameContent.ts';

const gameContent = await loadGameContent();
const BLANK_PNG = await sharp({
  create: { width: 40, height: 4, channels: 3, background: 'white' },
})
  .png()
  .toBuffer();
const SCAN_REQUEST = { mode: 'scan', subject: 'character', image: BLANK_PNG.toString('base64') };

async function startAssistant(modelAnswer) {
  const model = await startModelServer();
  if (modelAnswer) model.setResponse(createCompletion(modelAnswer));
  const config = {
    MODEL_URL: model.url,
    MODEL_HAS_VISION: true,
    MODEL_CONCURRENCY: 1,
    OCR_CONCURRENCY: 1,
  };
  const { answerRequest } = createAssistant(config, gameContent, createSeededRandom(1));
  const sendRequest = (request) =>
    answerRequest({ system: 'dnd5e', prompt: '', ...request }, new AbortController().signal);
  return { model, sendRequest };
}

test.each([
  ['dnd5e', 'What happens when I am restrained?', 'Restrained'],
  ['dnd5e', 'How big is a fireball?', 'Fireball'],
  ['dnd5e', 'What bonus does half cover give?', 'Cover'],
  ['dnd5e', 'What breaks concentration on a spell?', 'Concentration'],
  ['pirateborg', 'When do enemies check morale?', 'Morale'],
])('in %s, "%s" cites %s first', async (system, prompt, expectedName) => {
  const { sendRequest } = await startAssistant();

  const { citations } = await sendRequest({ mode: 'rules', system, prompt });

  expect(citations[0].name).toBe(expectedName);
});

test('a follow-up question also retrieves the passages of the previous one', async () => {
  const { model, sendRequest } = await startAssistant();

  await sendRequest({ mode: 'rules', prompt: 'And underwater?', previousPrompt: 'Fireball' });

  expect(model.requests[0].messages[0].content).toMatch(/\[\d\] Fireball\n/);
});

test('a rules answer that cites no passage is refused', async () => {
  const { sendRequest } = await startAssistant({ passageNumbers: [], answer: 'Probably.' });

  expect(await getErrorCode(sendRequest({ mode: 'rules', prompt: 'Prone' }))).toBe(
    'noMatchingRules',
  );
});

test('no question is read as search syntax', () => {
  const fragment = fc.oneof(
    fc.constantFrom('"', '*', ' NEAR(', ' AND ', 'title:', '-'),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      expect(gameContent.dnd5e.searchPassages(`prone ${fragments.join('')}`, 1)).toHaveLength(1);
    }),
  );
});

test('an encounter uses the bestiary creatures that match the prompt', async () => {
  const answer = {
    groups: [{ creature: 'Goblin', count: 10 }],
    name: 'Raid',
    description: 'Dusk.',
  };
  const { sendRequest } = await startAssistant(answer);
  const party = Array(4).fill({ ...EMPTY_DND5E_CHARACTER, level: 3 });

  const result = await sendRequest({
    mode: 'encounter',
    prompt: 'goblins',
    difficulty: 'easy',
    party,
  });

  expect(result.entries).toEqual([{ monsterId: 'dnd5e:goblin', count: 5 }]);
});

test('an encounter with an invented creature is refused', async () => {
  const answer = {
    groups: [{ creature: 'Gloomfang', count: 1 }],
    name: 'Raid',
    description: 'Dusk.',
  };
  const { sendRequest } = await startAssistant(answer);

  const response = sendRequest({
    mode: 'encounter',
    difficulty: 'easy',
    party: [EMPTY_DND5E_CHARACTER],
  });

  expect(await getErrorCode(response)).toBe('invalidAnswer');
});

test('every encounter has the requested difficulty', async () => {
  const { sendRequest } = await startAssistant();
  const dnd5eSheet = fc
    .integer({ min: 1, max: 20 })
    .map((level) => ({ ...EMPTY_DND5E_CHARACTER, level }));
  const pirateBorgSheet = fc
    .integer({ min: 4, max: 25 })
    .map((maxHp) => ({ ...EMPTY_PIRATE_BORG_CHARACTER, maxHp }));
  const anyParty = fc.oneof(
    ...[dnd5eSheet, pirateBorgSheet].map((sheet) =>
      fc.array(sheet, { minLength: 1, maxLength: 7 }),
    ),
  );
  const anyDifficulty = fc.constantFrom('easy', 'medium', 'hard', 'deadly');

  await fc.assert(
    fc.asyncProperty(anyParty, anyDifficulty, async (party, difficulty) => {
      const { system } = party[0];
      const { entries } = await sendRequest({ mode: 'encounter', system, difficulty, party });

      const groups = entries.map(({ monsterId, count }) => ({
        ...gameContent[system].creatures.find(({ id }) => id === monsterId),
        count,
      }));
      expect(getGameSystem(system).rateEncounter(groups, party).difficulty).toBe(difficulty);
    }),
    { numRuns: 40 },
  );
});

test('the numbers of a 5e monster are derived from its concept', async () => {
  const { sendRequest } = await startAssistant();

  const { statblock } = await sendRequest({ mode: 'monster' });

  expect(statblock).toMatchObject({ xp: 700, hp: 60, hitDice: '8d10 + 16', ac: 13, initMod: 1 });
});

test('the actions of a 5e monster yield quick rolls', async () => {
  const { sendRequest } = await startAssistant();

  const { statblock } = await sendRequest({ mode: 'monster' });

  expect(statblock.actions.slice(1).map(deriveQuickRolls)).toMatchObject([
    { attackBonus: 5, damage: [{ dice: '2d8 + 3', type: 'necrotic' }] },
    { savingThrows: [{ ability: 'con', dc: 12 }], damage: [{ dice: '6d6' }], recharge: 5 },
  ]);
});

test('the numbers of a Pirate Borg creature follow its threat band', async () => {
  const { sendRequest } = await startAssistant();

  const { statblock } = await sendRequest({ mode: 'monster', system: 'pirateborg' });

  expect(statblock).toMatchObject({ hp: 19, actions: [{ damage: 'd8' }, { damage: 'd6' }] });
});

test.each(['dnd5e', 'pirateborg'])(
  'every %s loot item has a price in its currency',
  async (system) => {
    const { sendRequest } = await startAssistant();
    const { currency } = getGameSystem(system).party;

    const { items } = await sendRequest({ mode: 'loot', system, tierIndex: 0 });

    expect(Math.min(...items.map((item) => sumLootAmounts(currency, [item])))).toBeGreaterThan(0);
  },
);

test('a vision scan omits values that are null or out of range', async () => {
  const saves = { str: null, dex: 5, con: null, int: null, wis: null, cha: null };
  const values = { name: 'Mara Vell', class: null, level: 33, maxHp: 21, ac: null, initMod: null };
  const { sendRequest } = await startAssistant({ ...values, passivePerception: null, saves });

  expect(await sendRequest(SCAN_REQUEST)).toEqual({
    kind: 'character',
    system: 'dnd5e',
    name: 'Mara Vell',
    maxHp: 21,
    saves: { dex: 5 },
  });
});

test('a vision model receives a JPEG data URL that the backend encoded', async () => {
  const { model, sendRequest } = await startAssistant({ paragraphs: ['Imp', 'AC 13', 'HP 10'] });

  await sendRequest({ ...SCAN_REQUEST, subject: 'statblock' });

  expect(model.requests[0].messages[1].content[1].image_url.url).toMatch(
    /^data:image\/jpeg;base64,\/9j\//,
  );
});

test('a statblock of the other system is refused', async () => {
  const { sendRequest } = await startAssistant({ paragraphs: ['Crab', 'HP 4 Morale 7 Armor -d2'] });

  expect(await getErrorCode(sendRequest({ ...SCAN_REQUEST, subject: 'statblock' }))).toBe(
    'wrongSystem',
  );
});
