// Run by `npm run test:model`. It checks that the server at MODEL_URL obeys every production schema.
import { AI_TIMEOUT_MS, hasErrorCode } from '@tableside/core/backendApi';
import { GAME_SYSTEM_IDS, getGameSystem } from '@tableside/core/gameSystems';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { loadGameContent } from './gameContent.ts';
import { MONSTER_GENERATORS } from './gameSystems/index.ts';
import { createModelClient } from './modelClient.ts';
import { generateEncounter } from './modes/encounter.ts';
import { generateLoot } from './modes/loot.ts';
import { answerRulesQuestion } from './modes/rules.ts';
import { scanWithVision } from './modes/visionScan.ts';

const { MODEL_URL, MODEL_NAME, MODEL_API_KEY, MODEL_HAS_VISION = 'false' } = process.env;
if (!MODEL_URL) throw new Error('MODEL_URL is not set. It is the address of the server to check.');

const hasVision = z.stringbool().parse(MODEL_HAS_VISION);
const queryModel = createModelClient(MODEL_URL, {
  MODEL_NAME,
  MODEL_API_KEY,
  MODEL_CONCURRENCY: 1,
});
const gameContent = await loadGameContent();
const PAGE_JPEG = await sharp({ text: { text: 'Mara Vell\nAC 14\nHP 21', dpi: 300 } })
  .negate()
  .jpeg()
  .toBuffer();

describe.each(GAME_SYSTEM_IDS)('%s', (system) => {
  const content = gameContent[system];
  const party = Array(4).fill(getGameSystem(system).emptyCharacter);
  const request = { system, prompt: 'Poison in a swamp', party, difficulty: 'hard', tierIndex: 0 };

  test.each([
    ['rules', (askModel) => answerRulesQuestion(request, content, askModel)],
    ['encounter', (askModel) => generateEncounter(request, content, askModel, () => 1)],
    ['monster', (askModel) => MONSTER_GENERATORS[system](request.prompt, askModel)],
    ['loot', (askModel) => generateLoot(request, content, askModel, () => 1)],
    [
      'character scan',
      (askModel) => scanWithVision({ system, subject: 'character' }, PAGE_JPEG, askModel),
    ],
    [
      'statblock scan',
      (askModel) => scanWithVision({ system, subject: 'statblock' }, PAGE_JPEG, askModel),
    ],
  ])('the %s answer satisfies its schema within 30 s', async (_mode, runMode) => {
    const validAnswers = [];
    async function askModel(query) {
      const imageJpeg = hasVision ? query.imageJpeg : undefined;
      validAnswers.push(
        await queryModel({ ...query, imageJpeg }, AbortSignal.timeout(AI_TIMEOUT_MS)),
      );
      return validAnswers.at(-1);
    }

    await runMode(askModel).catch((error) => {
      // These judge the meaning of a valid answer, which this check does not.
      if (!hasErrorCode(error, 'noMatchingRules', 'unreadableImage', 'wrongSystem')) throw error;
    });

    expect(validAnswers).toHaveLength(1);
  });
});
