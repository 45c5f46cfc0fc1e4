import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { getErrorCode, RULES_REQUEST, signIn, startSignedIn } from '../testing/index.ts';

const UNANSWERABLE_REQUEST = { ...RULES_REQUEST, prompt: 'zzzz' };

async function sendFailingRequests({ runAi }, requestCount, request = UNANSWERABLE_REQUEST) {
  const errorCodes = [];
  while (errorCodes.length < requestCount) errorCodes.push(await getErrorCode(runAi(request)));
  return errorCodes;
}

test.each([
  ['noMatchingRules', UNANSWERABLE_REQUEST],
  ['unreadableImage', { mode: 'scan', image: '/9j/AAAA' }],
])('an account is rate-limited after 30 refunds for %s', async (expectedCode, request) => {
  const errorCodes = await sendFailingRequests(await startSignedIn(), 31, request);

  expect(errorCodes.slice(29)).toEqual([expectedCode, 'tooManyRequests']);
});

test('a timeout counts towards the limit', async () => {
  const backend = await startSignedIn();
  await sendFailingRequests(backend, 29);
  backend.model.holdResponses();
  const pendingErrorCode = getErrorCode(backend.runAi());
  await expect.poll(() => backend.model.requests).toHaveLength(1);

  await backend.advanceClock(30_000);
  await pendingErrorCode;

  expect(await sendFailingRequests(backend, 1)).toEqual(['tooManyRequests']);
});

test('an overload does not count towards the limit', async () => {
  const backend = await startSignedIn();
  backend.model.setResponse({ status: 503, body: {} });

  const errorCodes = await sendFailingRequests(backend, 31, RULES_REQUEST);

  expect(errorCodes.at(-1)).toBe('busy');
});

test('the limit resets after an hour, with the balance intact', async () => {
  const backend = await startSignedIn();
  await sendFailingRequests(backend, 31);

  backend.clock.setTime(backend.clock.now() + 3_600_000);

  expect((await backend.runAi()).tokenBalance).toBe(24);
});

test('the limit does not affect another account', async () => {
  const backend = await startSignedIn();
  await sendFailingRequests(backend, 30);

  const { runAi } = await signIn(backend, 'other@example.test');

  expect((await runAi()).kind).toBe('rules');
});

test('a rate-limited account still receives a result that it has paid for', async () => {
  const backend = await startSignedIn();
  const request = { ...RULES_REQUEST, requestId: randomUUID() };
  await backend.runAi(request);

  await sendFailingRequests(backend, 30);

  expect((await backend.runAi(request)).kind).toBe('rules');
});
