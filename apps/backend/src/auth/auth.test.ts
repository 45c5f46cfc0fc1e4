import { expect, test } from 'vitest';
import {
  getErrorCode,
  signIn,
  startSignedIn,
  startTestBackend,
  TEST_EMAIL,
} from '../testing/index.ts';
import { REJECTED_EMAIL } from '../testing/mailServer.ts';

async function startWithCode() {
  const backend = await startTestBackend();
  const requestCode = (email = TEST_EMAIL) => backend.callApi('requestCode', { email });
  await requestCode();
  const code = backend.mail.readCode(TEST_EMAIL);
  return {
    ...backend,
    code,
    wrongCode: code === '000000' ? '000001' : '000000',
    requestCode,
    verifyCode: (guess = code) => backend.callApi('verifyCode', { email: TEST_EMAIL, code: guess }),
  };
}

test('a code works just before it is 10 minutes old', async () => {
  const { advanceClock, verifyCode } = await startWithCode();

  await advanceClock(599_999);

  expect(await verifyCode()).toMatchObject({ email: 'gm@example.test', tokenBalance: 25 });
});

test('a code expires after 10 minutes', async () => {
  const { advanceClock, verifyCode } = await startWithCode();

  await advanceClock(600_000);

  expect(await getErrorCode(verifyCode())).toBe('wrongCode');
});

test('only one of several concurrent uses of a code succeeds', async () => {
  const { verifyCode } = await startWithCode();

  const errorCodes = await Promise.all([1, 2, 3].map(() => getErrorCode(verifyCode())));

  expect(errorCodes.toSorted()).toEqual([null, 'wrongCode', 'wrongCode']);
});

test('five wrong guesses invalidate the code', async () => {
  const { wrongCode, verifyCode } = await startWithCode();

  await Promise.allSettled([1, 2, 3, 4, 5].map(() => verifyCode(wrongCode)));

  expect(await getErrorCode(verifyCode())).toBe('wrongCode');
});

test('a sixth code for one address within 15 minutes is refused', async () => {
  const { requestCode } = await startWithCode();

  await Promise.all([2, 3, 4, 5].map(() => requestCode()));

  expect(await getErrorCode(requestCode())).toBe('tooManyRequests');
});

test('subaddresses share the limit on codes of their mailbox', async () => {
  const { requestCode } = await startWithCode();

  await Promise.all([2, 3, 4, 5].map((tag) => requestCode(`gm+${tag}@example.test`)));

  expect(await getErrorCode(requestCode('gm+6@example.test'))).toBe('tooManyRequests');
});

test('the limit on codes resets after 15 minutes', async () => {
  const { advanceClock, requestCode } = await startWithCode();
  await Promise.allSettled([2, 3, 4, 5, 6].map(() => requestCode()));

  await advanceClock(15 * 60_000);

  expect(await requestCode()).toEqual({});
});

test('one IP address gets 30 codes an hour', async () => {
  const { requestCode } = await startWithCode();

  await Promise.all(Array.from({ length: 29 }, (_, index) => requestCode(`${index}@example.test`)));

  expect(await getErrorCode(requestCode('last@example.test'))).toBe('tooManyRequests');
});

test.each([TEST_EMAIL, 'unknown@example.test'])(
  'the responses for %s do not tell whether it has an account',
  async (email) => {
    const { callApi } = await startSignedIn();

    expect(await getErrorCode(callApi('verifyCode', { email, code: '000000' }))).toBe('wrongCode');
    expect(await callApi('requestCode', { email })).toEqual({});
  },
);

test('an address is matched without its case or surrounding spaces', async () => {
  const { callApi, code } = await startWithCode();

  const authSession = await callApi('verifyCode', { email: ' GM@Example.test ', code });

  expect(authSession.email).toBe('gm@example.test');
});

test('an address with a line break is refused', async () => {
  const { requestCode } = await startWithCode();

  const response = requestCode('gm@example.test\r\nBcc: other@example.test');

  expect(await getErrorCode(response)).toBe('invalidRequest');
});

test('a message that the SMTP server rejects is reported to the user', async () => {
  const { requestCode } = await startWithCode();

  expect(await getErrorCode(requestCode(REJECTED_EMAIL))).toBe('mailFailed');
});

test('a code is stored only as a hash', async () => {
  const { database } = await startWithCode();

  expect(await database.queryRows('select code_hash from sign_in_codes')).toEqual([
    { code_hash: expect.stringMatching(/^[\da-f]{64}$/) },
  ]);
});

test('a session token is stored only as a hash', async () => {
  const { database, sessionToken } = await startSignedIn();

  const [row] = await database.queryRows('select * from auth_sessions');

  expect(JSON.stringify(row)).not.toContain(sessionToken);
});

test('sign-out invalidates the session token', async () => {
  const { callApi, sessionToken, getBalance } = await startSignedIn();

  await callApi('signOut', undefined, sessionToken);

  expect(await getErrorCode(getBalance())).toBe('signedOut');
});

test('a subaddress gets no second set of starter tokens', async () => {
  const backend = await startSignedIn();

  const { getBalance } = await signIn(backend, 'gm+2@example.test');

  expect(await getBalance()).toBe(0);
});

test('account deletion leaves no row of the profile', async () => {
  const { callApi, database, sessionToken, runAi } = await startSignedIn();
  await runAi();

  await callApi('deleteAccount', undefined, sessionToken);

  const tables = ['profiles', 'auth_sessions', 'ledger_entries', 'ai_charges'];
  const query = tables.map((table) => `select '${table}' from ${table}`).join(' union ');
  expect(await database.queryRows(query)).toEqual([]);
});
