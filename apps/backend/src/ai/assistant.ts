import {
  AI_MODES,
  aiResultSchema,
  BackendError,
  type AiMode,
  type AiRequest,
  type AiResult,
  type ScanRequest,
} from '@tableside/core/backendApi';
import { createDieRoller } from '@tableside/core/random';
import type { RandomSource } from '@tableside/core/services';
import type { Config } from '../config.ts';
import { toSharp } from '../scan/bitmap.ts';
import { decodePhoto, readPrintedPage } from '../scan/index.ts';
import { createConcurrencyLimit } from './concurrencyLimit.ts';
import type { GameContentBySystem } from './gameContent.ts';
import { MONSTER_GENERATORS } from './gameSystems/index.ts';
import { createModelClient } from './modelClient.ts';
import type { AskModel } from './modes/common.ts';
import { generateEncounter } from './modes/encounter.ts';
import { generateLoot } from './modes/loot.ts';
import { answerRulesQuestion } from './modes/rules.ts';
import { scanWithVision } from './modes/visionScan.ts';

export interface Assistant {
  readonly availableModes: AiMode[];
  /** Rejects as soon as `signal` aborts. */
  answerRequest(request: AiRequest, signal: AbortSignal): Promise<AiResult>;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(new BackendError('busy')));
  });
}

export function createAssistant(
  config: Config,
  contentBySystem: GameContentBySystem,
  random: RandomSource,
): Assistant {
  const queryModel = config.MODEL_URL ? createModelClient(config.MODEL_URL, config) : null;
  const runImageTask = createConcurrencyLimit(config.OCR_CONCURRENCY);
  const rollDie = createDieRoller(random);

  async function scanImage(request: ScanRequest, askModel: AskModel): Promise<AiResult> {
    const bytes = Buffer.from(request.image, 'base64');
    if (queryModel === null || !config.MODEL_HAS_VISION) {
      return runImageTask(async () => readPrintedPage(await decodePhoto(bytes), request));
    }
    // Encoding it again keeps the client's bytes and metadata from the model server.
    const jpeg = await runImageTask(async () =>
      toSharp(await decodePhoto(bytes))
        .jpeg()
        .toBuffer(),
    );
    return scanWithVision(request, jpeg, askModel);
  }

  async function runMode(request: AiRequest, askModel: AskModel): Promise<AiResult> {
    const content = contentBySystem[request.system];
    switch (request.mode) {
      case 'rules':
        return answerRulesQuestion(request, content, askModel);
      case 'encounter':
        return generateEncounter(request, content, askModel, rollDie);
      case 'monster':
        return {
          kind: 'monster',
          statblock: await MONSTER_GENERATORS[request.system](request.prompt, askModel),
        };
      case 'loot':
        return generateLoot(request, content, askModel, rollDie);
      case 'scan':
        return scanImage(request, askModel);
    }
  }

  return {
    availableModes: queryModel === null ? ['scan'] : [...AI_MODES],
    async answerRequest(request, signal) {
      const askModel: AskModel = (query) =>
        queryModel?.(query, signal) ?? Promise.reject(new BackendError('modeUnavailable'));
      // OCR cannot be interrupted. After an abort, it keeps its concurrency slot until it ends.
      const result = await Promise.race([runMode(request, askModel), rejectOnAbort(signal)]);

      const { data, error } = aiResultSchema.safeParse(result);
      if (error) throw new BackendError('invalidAnswer', { cause: error });
      return data;
    },
  };
}
