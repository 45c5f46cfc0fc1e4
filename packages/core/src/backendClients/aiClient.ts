import { AI_MODES, hasErrorCode, type CallApi } from '../backendApi/index.ts';
import type { AiClient } from './backendClients.ts';
import type { SessionCache } from './sessionCache.ts';

export function createAiClient(callApi: CallApi, sessionCache: SessionCache): AiClient {
  async function getTokenBalance(): Promise<number> {
    const { tokenBalance } = await sessionCache.callForBalance((sessionToken) =>
      callApi('getAccount', undefined, sessionToken),
    );
    return tokenBalance;
  }

  return {
    async listAvailableModes() {
      const { aiModes } = await callApi('getCapabilities', undefined);
      return AI_MODES.filter((mode) => aiModes.includes(mode));
    },
    getTokenBalance,
    async sendRequest(request) {
      try {
        return await sessionCache.callForBalance((sessionToken) =>
          callApi('runAi', request, sessionToken),
        );
      } catch (error) {
        // Another device has spent the tokens that the cached balance still includes.
        if (hasErrorCode(error, 'outOfTokens')) await getTokenBalance();
        throw error;
      }
    },
  };
}
