import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import type { AiRequest, AiResponse, CallApi } from '@tableside/core/backendApi';
import { createHttpApi } from '@tableside/core/backendClients';
import { createSeededRandom } from '@tableside/core/random';
import { addCleanup, createManualClock, type ManualClock } from '@tableside/test';
import { loadGameContent } from '../ai/gameContent.ts';
import { parseConfig } from '../config.ts';
import { generateEntitlementKeys } from '../purchases/signedUnlock.ts';
import type { Stores } from '../purchases/stores/stores.ts';
import { startBackend } from '../startBackend.ts';
import { startMailServer, type MailServer } from './mailServer.ts';
import { startModelServer, type ModelServer } from './modelServer.ts';
import { startStripeServer, type StripeServer } from './stripeServer.ts';
import { createTestDatabase, type TestDatabase } from './testDatabase.ts';

export const TEST_EMAIL = 'gm@example.test';
export const RULES_REQUEST: AiRequest = {
  mode: 'rules',
  system: 'dnd5e',
  prompt: 'What does grappled do?',
};

const MAIN_PATH = path.join(import.meta.dirname, '..', 'main.ts');
const gameContent = await loadGameContent();

type Variables = Record<string, string>;

/** A database, an SMTP server and a model server, with the variables that point an instance at them. */
export interface TestEnvironment {
  variables: Variables;
  entitlementPublicKey: string;
  database: TestDatabase;
  mail: MailServer;
  model: ModelServer;
}

export async function startTestEnvironment(variables: Variables = {}): Promise<TestEnvironment> {
  const database = await createTestDatabase();
  const mail = await startMailServer();
  const model = await startModelServer();
  const { privateKey, publicKey } = generateEntitlementKeys();
  return {
    variables: {
      PORT: '0',
      DATABASE_URL: database.url,
      SMTP_URL: mail.url,
      MAIL_FROM: 'Tableside <codes@example.test>',
      AUTH_SECRET: 'a'.repeat(32),
      ENTITLEMENT_PRIVATE_KEY: privateKey,
      MODEL_URL: model.url,
      MODEL_NAME: 'test',
      ...variables,
    },
    entitlementPublicKey: publicKey,
    database,
    mail,
    model,
  };
}

interface Instance extends TestEnvironment {
  url: string;
  callApi: CallApi;
  readLog(): string;
}

export interface TestBackend extends Instance {
  clock: ManualClock;
  /** Advances `clock` and waits for the maintenance jobs that become due. */
  advanceClock(durationMs: number): Promise<void>;
  stripe: StripeServer;
  close(): Promise<void>;
}

function createApiWithoutTimeout(url: string): CallApi {
  return createHttpApi(url, createManualClock());
}

interface TestBackendOptions {
  variables?: Variables;
  /** Shares the servers of another instance. */
  environment?: TestEnvironment;
  stores?: Stores;
}

/** Starts an instance in this process, with a manual clock. No job runs until it advances. */
export async function startTestBackend(options: TestBackendOptions = {}): Promise<TestBackend> {
  const environment = options.environment ?? (await startTestEnvironment(options.variables));
  const stripe = await startStripeServer();
  const clock = createManualClock(Date.now());
  let log = '';

  const backend = await startBackend(parseConfig(environment.variables), {
    clock,
    random: createSeededRandom(1),
    gameContent,
    stores: { stripe: stripe.store, ...options.stores },
    errorReporter: { report() {} },
    logStream: { write: (line) => (log += line) },
  });
  let pendingClose: Promise<void> | undefined;
  const close = (): Promise<void> => (pendingClose ??= backend.close());
  addCleanup(close);
  await backend.waitForJobs();

  function advanceClock(durationMs: number): Promise<void> {
    clock.advance(durationMs);
    return backend.waitForJobs();
  }

  const { url } = backend;
  const callApi = createApiWithoutTimeout(url);
  return { ...environment, url, callApi, readLog: () => log, clock, advanceClock, stripe, close };
}

/** Starts an instance from the production entry point. */
export async function startBackendProcess(
  environment: TestEnvironment,
): Promise<Instance & { childProcess: ChildProcess }> {
  const childProcess = spawn(process.execPath, [MAIN_PATH], { env: environment.variables });
  addCleanup(() => void childProcess.kill('SIGKILL'));
  let log = '';

  const url = await new Promise<string>((resolve, reject) => {
    childProcess.on('exit', () => reject(new Error(`The backend exited: ${log}`)));
    childProcess.stderr.on('data', (chunk) => (log += chunk));
    childProcess.stdout.on('data', (chunk) => {
      log += chunk;
      const listeningUrl = /listening at ([^"]+)"/.exec(log)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
  });
  const callApi = createApiWithoutTimeout(url);
  return { ...environment, url, callApi, readLog: () => log, childProcess };
}

export interface TestAccount {
  accountId: string;
  sessionToken: string;
  runAi(request?: AiRequest): Promise<AiResponse>;
  getBalance(): Promise<number>;
}

export async function signIn(
  { callApi, mail }: Instance,
  email = TEST_EMAIL,
): Promise<TestAccount> {
  await callApi('requestCode', { email });
  const { accountId, sessionToken } = await callApi('verifyCode', {
    email,
    code: mail.readCode(email),
  });
  return {
    accountId,
    sessionToken,
    runAi: (request = RULES_REQUEST) => callApi('runAi', request, sessionToken),
    getBalance: async () => (await callApi('getAccount', undefined, sessionToken)).tokenBalance,
  };
}

export async function startSignedIn(
  options?: TestBackendOptions,
): Promise<TestBackend & TestAccount> {
  const backend = await startTestBackend(options);
  return { ...backend, ...(await signIn(backend)) };
}

/** Returns the `code` with which `response` rejects, or null if it resolves. */
export function getErrorCode(response: Promise<unknown>): Promise<unknown> {
  return response.then(
    () => null,
    (error) => error.code ?? error,
  );
}
