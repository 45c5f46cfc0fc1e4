import type { CallApi } from '../backendApi/index.ts';
import type { AuthClient } from './backendClients.ts';
import type { SessionCache } from './sessionCache.ts';

export function createAuthClient(callApi: CallApi, sessionCache: SessionCache): AuthClient {
  return {
    async requestCode(email) {
      await callApi('requestCode', { email });
    },
    async verifyCode(email, code) {
      const authSession = await callApi('verifyCode', { email, code });
      await sessionCache.setSession(authSession);
      return authSession;
    },
    getSession: sessionCache.getSession,
    onSessionChange: sessionCache.subscribe,
    async signOut() {
      const authSession = await sessionCache.getSession();
      if (authSession === null) return;
      await sessionCache.setSession(null);
      // The only copy of the token is deleted, so sign-out also succeeds offline.
      await Promise.allSettled([callApi('signOut', undefined, authSession.sessionToken)]);
    },
    async deleteAccount() {
      await sessionCache.callWithSession((sessionToken) =>
        callApi('deleteAccount', undefined, sessionToken),
      );
      await sessionCache.setSession(null);
    },
  };
}
