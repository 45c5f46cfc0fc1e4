import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createCompletion,
  getErrorCode,
  RULES_REQUEST,
  startBackendProcess,
  startSignedIn,
  startTestBackend,
} from '../testing/index.ts';

const RETRIED_REQUEST = { ...RULES_REQUEST, requestId: randomUUID() };
const UNANSWERABLE_REQUEST = { ...RULES_REQUEST, prompt: 'zzzz' };

/** Sends `requests` at once, alternating between two instances. */
async function sendToTwoInstances(requests) {
  const first = await startSignedIn({ variables: { MODEL_CONCURRENCY: '100' } });
  const instances = [first, await startTestBackend({ environment: first })];
  const errorCodes = await Promise.all(
    requests.map((request, index) =>
      getErrorCode(instances[index % 2].callApi('runAi', request, first.sessionToken)),
    ),
  );
  const [ledger] = await first.database.queryRows('select sum(amount)::int from ledger_entries');
  return {
    answerCount: errorCodes.filter((code) => code === null).length,
    refusalCount: errorCodes.filter((code) => code === 'outOfTokens').length,
    modelRequestCount: first.model.requests.length,
    balance: await first.getBalance(),
    ledgerSum: ledger.sum,
  };
}

test('a request without a session is refused', async () => {
  const { callApi } = await startTestBackend();

  expect(await getErrorCode(callApi('runAi', RULES_REQUEST))).toBe('signedOut');
});

test('a request with an expired session is refused', async () => {
  const { clock, runAi } = await startSignedIn();

  clock.setTime(clock.now() + 365 * 24 * 3_600_000);

  expect(await getErrorCode(runAi())).toBe('signedOut');
});

test('the token is debited before the model answers', async () => {
  const { model, runAi, getBalance } = await startSignedIn();
  const releaseResponses = model.holdResponses();

  const response = runAi();
  await expect.poll(() => model.requests).toHaveLength(1);

  expect(await getBalance()).toBe(24);
  releaseResponses();
  await response;
});

test('100 concurrent requests across two instances spend exactly the 25 tokens', async () => {
  expect(await sendToTwoInstances(Array(100).fill(RULES_REQUEST))).toEqual({
    answerCount: 25,
    refusalCount: 75,
    modelRequestCount: 25,
    balance: 0,
    ledgerSum: 0,
  });
});

test('concurrent refunds across two instances lose no token', async () => {
  const requests = Array.from({ length: 100 }, (_, index) =>
    index % 5 === 0 ? RULES_REQUEST : UNANSWERABLE_REQUEST,
  );

  const { answerCount, balance, ledgerSum } = await sendToTwoInstances(requests);

  expect([answerCount + balance, answerCount + ledgerSum]).toEqual([25, 25]);
});

test('concurrent retries across two instances are charged once', async () => {
  expect(await sendToTwoInstances(Array(10).fill(RETRIED_REQUEST))).toMatchObject({
    answerCount: 10,
    modelRequestCount: 1,
    balance: 24,
  });
});

test('a reused requestId with another prompt is charged again', async () => {
  const { runAi } = await startSignedIn();
  await runAi(RETRIED_REQUEST);

  const response = await runAi({ ...RETRIED_REQUEST, prompt: 'What does prone do?' });

  expect(response.tokenBalance).toBe(23);
});

test.each([
  ['an overloaded server', { status: 503, body: {} }, 'busy'],
  ['a crashed runner', { status: 500, body: {} }, 'busy'],
  ['an answer that ignores the schema', createCompletion({ text: 'Hello' }), 'invalidAnswer'],
  [
    'a truncated answer',
    createCompletion({ passageNumbers: [1], answer: 'It' }, 'length'),
    'invalidAnswer',
  ],
])('%s costs no token', async (_title, response, expectedCode) => {
  const { model, runAi, getBalance } = await startSignedIn();
  model.setResponse(response);

  expect(await getErrorCode(runAi())).toBe(expectedCode);
  expect(await getBalance()).toBe(25);
});

async function runUntilTimeout(durationMs) {
  const backend = await startSignedIn();
  backend.model.holdResponses();
  const pendingErrorCode = getErrorCode(backend.runAi());
  await expect.poll(() => backend.model.requests).toHaveLength(1);
  await backend.advanceClock(durationMs);
  return { ...backend, errorCode: await pendingErrorCode };
}

test('a request is refunded as busy after 30 s', async () => {
  const { errorCode, getBalance } = await runUntilTimeout(30_000);

  expect([errorCode, await getBalance()]).toEqual(['busy', 25]);
});

test('a timeout closes the connection to the model server', async () => {
  const { model } = await runUntilTimeout(30_000);

  await expect.poll(() => model.requests[0].socket.destroyed).toBe(true);
});

test('a charge that another instance has refunded is not refunded again', async () => {
  const backend = await startSignedIn();
  const other = await startTestBackend({ environment: backend });
  const releaseResponses = backend.model.holdResponses();
  const pendingErrorCode = getErrorCode(backend.runAi());
  await expect.poll(() => backend.model.requests).toHaveLength(1);
  other.clock.setTime(backend.clock.now());
  await other.advanceClock(40_000);
  expect(await backend.getBalance()).toBe(25);

  releaseResponses();

  expect([await pendingErrorCode, await backend.getBalance()]).toEqual(['busy', 25]);
});

test('a request beyond MODEL_CONCURRENCY is refused as busy', async () => {
  const { model, runAi } = await startSignedIn({ variables: { MODEL_CONCURRENCY: '1' } });
  const releaseResponses = model.holdResponses();
  const firstResponse = runAi();
  await expect.poll(() => model.requests).toHaveLength(1);

  expect(await getErrorCode(runAi())).toBe('busy');
  releaseResponses();
  await firstResponse;
});

test('without MODEL_URL, a rules question is unavailable at no cost', async () => {
  const { runAi, getBalance } = await startSignedIn({
    variables: { MODEL_URL: '', MODEL_NAME: '' },
  });

  expect([await getErrorCode(runAi()), await getBalance()]).toEqual(['modeUnavailable', 25]);
});

test('the surviving instance refunds the request of a killed one', async () => {
  const survivor = await startSignedIn();
  const { callApi, childProcess } = await startBackendProcess(survivor);
  survivor.model.holdResponses();
  const pendingErrorCode = getErrorCode(callApi('runAi', RULES_REQUEST, survivor.sessionToken));
  await expect.poll(() => survivor.model.requests).toHaveLength(1);

  childProcess.kill('SIGKILL');
  expect([await pendingErrorCode, await survivor.getBalance()]).toEqual(['unreachable', 24]);
  survivor.clock.setTime(Date.now() + 40_000);
  await survivor.advanceClock(5000);

  expect(await survivor.getBalance()).toBe(25);
});

test('a stored result is deleted after a day', async () => {
  const { advanceClock, database, runAi } = await startSignedIn();
  await runAi();

  await advanceClock(24 * 3_600_000);

  expect(await database.queryRows('select * from ai_charges')).toEqual([]);
});
