import { BackendError, type BackendClients } from './backendClients.ts';

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new BackendError('unreachable'));
}

/** The clients of a build that has no backend address. */
export function createUnavailableBackendClients(): BackendClients {
  return {
    authClient: {
      requestCode: rejectAsUnreachable,
      verifyCode: rejectAsUnreachable,
      getSession: () => Promise.resolve(null),
      onSessionChange: () => () => {},
      signOut: () => Promise.resolve(),
    },
    aiClient: { getTokenBalance: rejectAsUnreachable, sendRequest: rejectAsUnreachable },
    entitlementClient: { purchaseUnlock: rejectAsUnreachable, restoreUnlock: rejectAsUnreachable },
  };
}
