import { once } from 'node:events';
import { expect, test } from 'vitest';
import {
  getErrorCode,
  RULES_REQUEST,
  signIn,
  startBackendProcess,
  startJsonServer,
  startSignedIn,
  startTestBackend,
  startTestEnvironment,
} from './testing/index.ts';
import { REJECTED_EMAIL } from './testing/mailServer.ts';

/** Makes a sign-in fail in a query that has the address as a parameter. */
async function causeQueryError(backend) {
  await backend.database.queryRows('alter table profiles add check (false) not valid');
  expect(await getErrorCode(signIn(backend, 'secret@example.test'))).toBe('serverError');
}

test('instances that start together on an empty database all become healthy', async () => {
  const environment = await startTestEnvironment();

  const instances = await Promise.all([1, 2, 3].map(() => startTestBackend({ environment })));

  const responses = await Promise.all(instances.map(({ url }) => fetch(`${url}/health`)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('an instance recovers after PostgreSQL closes its connections', async () => {
  const { url, database } = await startSignedIn();

  await database.queryRows(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);

  await expect.poll(async () => (await fetch(`${url}/health`)).status).toBe(200);
});

test('repeated SIGTERM signals let a running request finish before a clean exit', async () => {
  const backend = await startBackendProcess(await startTestEnvironment());
  const { runAi } = await signIn(backend);
  const releaseResponses = backend.model.holdResponses();
  const response = runAi();
  await expect.poll(() => backend.model.requests).toHaveLength(1);
  const exit = once(backend.childProcess, 'exit');

  backend.childProcess.kill('SIGTERM');
  await expect.poll(() => getErrorCode(backend.callApi('getCapabilities'))).toBe('unreachable');
  backend.childProcess.kill('SIGTERM');
  releaseResponses();

  expect((await response).tokenBalance).toBe(24);
  expect(await exit).toEqual([0, null]);
});

test('malformed JSON gets status 400', async () => {
  const { url } = await startTestBackend();
  const headers = { 'Content-Type': 'application/json' };

  const response = await fetch(`${url}/auth/code`, { method: 'POST', headers, body: '{"email' });

  expect([response.status, await response.json()]).toEqual([400, { error: 'invalidRequest' }]);
});

test('the log holds no user content', async () => {
  const backend = await startSignedIn();

  await backend.runAi({ ...RULES_REQUEST, prompt: 'Is the secret door prone?' });
  await fetch(`${backend.url}/secret?secret`);
  await getErrorCode(backend.callApi('requestCode', { email: REJECTED_EMAIL }));
  await causeQueryError(backend);

  expect(backend.readLog()).toContain('"code":"23514"');
  expect(backend.readLog()).not.toMatch(
    new RegExp(`secret|example\\.test|${backend.sessionToken}`),
  );
});

test('the event that Sentry receives holds no user content', async () => {
  const envelopes = [];
  const sentryUrl = await startJsonServer((_request, body) => ({ body: envelopes.push(body) }));
  const environment = await startTestEnvironment({ SENTRY_DSN: `http://key@${sentryUrl.host}/1` });

  await causeQueryError(await startBackendProcess(environment));

  await expect.poll(() => envelopes).toHaveLength(1);
  const event = JSON.parse(envelopes[0].split('\n')[2]);
  expect(Object.keys(event).toSorted().join(' ')).toBe(
    'environment event_id exception level platform sdk timestamp',
  );
  expect(envelopes[0]).toContain('profiles.ts');
  expect(envelopes[0]).not.toMatch(/secret|example\.test|insert into/);
});
