import { Mutex } from 'async-mutex';
import {
  authSessionSchema,
  hasErrorCode,
  type AuthSession,
  BackendError,
} from '../backendApi/index.ts';
import type { SecureStore, Unsubscribe } from '../services/index.ts';

const STORAGE_KEY = 'authSession';

type SessionListener = (authSession: AuthSession | null) => void;

/** The `AuthSession` in secure storage, shared by the three clients. */
export interface SessionCache {
  getSession(): Promise<AuthSession | null>;
  setSession(authSession: AuthSession | null): Promise<void>;
  subscribe(listener: SessionListener): Unsubscribe;
  /** Clears the session if the backend rejects its token. */
  callWithSession<Result>(call: (sessionToken: string) => Promise<Result>): Promise<Result>;
  /** Like `callWithSession`, and caches the `tokenBalance` of the result. */
  callForBalance<Result extends { tokenBalance: number }>(
    call: (sessionToken: string) => Promise<Result>,
  ): Promise<Result>;
}

export function createSessionCache(secureStore: SecureStore): SessionCache {
  const listeners = new Set<SessionListener>();
  const mutex = new Mutex();

  async function readSession(): Promise<AuthSession | null> {
    const json = await secureStore.getItem(STORAGE_KEY);
    return json === null ? null : authSessionSchema.parse(JSON.parse(json));
  }

  async function writeSession(authSession: AuthSession | null): Promise<void> {
    if (authSession === null) await secureStore.deleteItem(STORAGE_KEY);
    else await secureStore.setItem(STORAGE_KEY, JSON.stringify(authSession));
    for (const listener of listeners) listener(authSession);
  }

  /** Does nothing if the user has signed out or changed account since the request was sent. */
  function updateSession(
    sessionToken: string,
    update: (authSession: AuthSession) => AuthSession | null,
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      const authSession = await readSession();
      if (authSession?.sessionToken === sessionToken) await writeSession(update(authSession));
    });
  }

  async function callWithSession<Result>(
    call: (sessionToken: string) => Promise<Result>,
  ): Promise<Result> {
    const authSession = await mutex.runExclusive(readSession);
    if (authSession === null) throw new BackendError('signedOut');
    try {
      return await call(authSession.sessionToken);
    } catch (error) {
      if (hasErrorCode(error, 'signedOut')) {
        await updateSession(authSession.sessionToken, () => null);
      }
      throw error;
    }
  }

  return {
    getSession: () => mutex.runExclusive(readSession),
    setSession: (authSession) => mutex.runExclusive(() => writeSession(authSession)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    callWithSession,
    callForBalance: (call) =>
      callWithSession(async (sessionToken) => {
        const result = await call(sessionToken);
        const { tokenBalance } = result;
        await updateSession(sessionToken, (authSession) => ({ ...authSession, tokenBalance }));
        return result;
      }),
  };
}
