import { BackendError, type CallApi } from '../backendApi/index.ts';
import type { Clock, ErrorReporter, SecureStore } from '../services/index.ts';
import { createAiClient } from './aiClient.ts';
import { createAuthClient } from './authClient.ts';
import type { BackendClients, PurchaseStore } from './backendClients.ts';
import type { BuildSettings } from './buildSettings.ts';
import { createEntitlementClient } from './entitlementClient.ts';
import { createHttpApi } from './httpApi.ts';
import { createSessionCache } from './sessionCache.ts';
import { createUnlockCache } from './unlockCache.ts';

export interface ClientServices {
  secureStore: SecureStore;
  clock: Clock;
  errorReporter: ErrorReporter;
}

export interface BackendConnection {
  callApi: CallApi;
  purchaseStore: PurchaseStore;
  entitlementPublicKey: string;
}

export function createBackendClients(
  { secureStore, clock, errorReporter }: ClientServices,
  { callApi, purchaseStore, entitlementPublicKey }: BackendConnection,
): BackendClients {
  const sessionCache = createSessionCache(secureStore);
  const authClient = createAuthClient(callApi, sessionCache);
  const aiClient = createAiClient(callApi, sessionCache);
  const entitlementClient = createEntitlementClient({
    callApi,
    authClient,
    aiClient,
    unlockCache: createUnlockCache(secureStore, entitlementPublicKey),
    purchaseStore,
    clock,
    errorReporter,
  });
  return { hasBackend: true, authClient, aiClient, entitlementClient };
}

function rejectAsNotConfigured(): Promise<never> {
  return Promise.reject(new BackendError('notConfigured'));
}

const UNCONFIGURED_CLIENTS: BackendClients = {
  hasBackend: false,
  authClient: {
    requestCode: rejectAsNotConfigured,
    verifyCode: rejectAsNotConfigured,
    getSession: async () => null,
    onSessionChange: () => () => {},
    signOut: rejectAsNotConfigured,
    deleteAccount: rejectAsNotConfigured,
  },
  aiClient: {
    listAvailableModes: rejectAsNotConfigured,
    getTokenBalance: rejectAsNotConfigured,
    sendRequest: rejectAsNotConfigured,
  },
  entitlementClient: {
    hasUnlock: rejectAsNotConfigured,
    onUnlockChange: () => () => {},
    listPrices: rejectAsNotConfigured,
    purchaseProduct: rejectAsNotConfigured,
    syncPurchases: rejectAsNotConfigured,
    restorePurchases: rejectAsNotConfigured,
  },
};

/** Creates the clients of a production build. Without `backend`, they contact no host or store. */
export function createHttpBackendClients(
  services: ClientServices,
  { backend }: BuildSettings,
  createPurchaseStore: (callApi: CallApi) => PurchaseStore,
): BackendClients {
  if (backend === null) return UNCONFIGURED_CLIENTS;

  const callApi = createHttpApi(backend.url, services.clock);
  return createBackendClients(services, {
    callApi,
    purchaseStore: createPurchaseStore(callApi),
    entitlementPublicKey: backend.entitlementPublicKey,
  });
}
