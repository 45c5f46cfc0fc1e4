import { hash, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  AI_TIMEOUT_MS,
  AI_TOKEN_COSTS,
  BackendError,
  hasErrorCode,
  MAX_SCAN_BASE64_LENGTH,
  type AiRequest,
  type AiResponse,
} from '@tableside/core/backendApi';
import type { FastifyInstance } from 'fastify';
import { getTokenHash } from '../auth/authSessions.ts';
import type { BackendContext } from '../context.ts';
import { registerEndpoint } from '../http/registerEndpoint.ts';
import {
  completeCharge,
  createCharge,
  findChargeResult,
  recordFailedRequest,
  refundCharge,
} from '../tokens/charges.ts';
import { getTokenBalance } from '../tokens/ledger.ts';

const RESULT_POLL_INTERVAL_MS = 200;
const MAX_AI_BODY_BYTES = MAX_SCAN_BASE64_LENGTH + 1024;

/** Covers the whole request, so that a reused `requestId` never returns another request's result. */
function createIdempotencyKey(request: AiRequest): string {
  return request.requestId === undefined ? randomUUID() : hash('sha256', JSON.stringify(request));
}

async function answerOrRefund(
  context: BackendContext,
  { chargeId, profileId }: { chargeId: string; profileId: string },
  request: AiRequest,
  signal: AbortSignal,
): Promise<AiResponse> {
  try {
    const result = await context.assistant.answerRequest(request, signal);
    const tokenBalance = await completeCharge(context, chargeId, result);
    if (tokenBalance === null) throw new BackendError('busy');
    return { ...result, tokenBalance };
  } catch (error) {
    await refundCharge(context, chargeId);
    const isOverload = hasErrorCode(error, 'busy') && !signal.aborted;
    if (!isOverload) await recordFailedRequest(context, profileId);
    throw signal.aborted ? new BackendError('busy', { cause: error }) : error;
  }
}

/** A retry waits for the first attempt. It returns that result, or runs again after a refund. */
async function chargeAndAnswer(
  context: BackendContext,
  sessionTokenHash: string,
  request: AiRequest,
  signal: AbortSignal,
): Promise<AiResponse> {
  const idempotencyKey = createIdempotencyKey(request);
  const chargeRequest = { sessionTokenHash, idempotencyKey, cost: AI_TOKEN_COSTS[request.mode] };

  while (!signal.aborted) {
    const { profileId, chargeId, isRateLimited } = await createCharge(context, chargeRequest);
    if (chargeId !== null) return answerOrRefund(context, { chargeId, profileId }, request, signal);

    const result = await findChargeResult(context, { profileId, idempotencyKey });
    if (result !== null) {
      return { ...result, tokenBalance: await getTokenBalance(context.database, profileId) };
    }
    if (isRateLimited) throw new BackendError('tooManyRequests');
    await sleep(RESULT_POLL_INTERVAL_MS);
  }
  throw new BackendError('busy');
}

export function registerAiRoutes(server: FastifyInstance, context: BackendContext): void {
  registerEndpoint(
    server,
    'runAi',
    async (body, request) => {
      if (!context.assistant.availableModes.includes(body.mode)) {
        throw new BackendError('modeUnavailable');
      }

      const controller = new AbortController();
      const cancelTimer = context.clock.setTimer(() => controller.abort(), AI_TIMEOUT_MS);
      return chargeAndAnswer(context, getTokenHash(request), body, controller.signal).finally(
        cancelTimer,
      );
    },
    { bodyLimit: MAX_AI_BODY_BYTES },
  );
}
