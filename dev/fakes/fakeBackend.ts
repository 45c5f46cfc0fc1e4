import {
  AI_MODES,
  AI_TOKEN_COSTS,
  BackendError,
  ENDPOINTS,
  type AiMode,
  type AiRequest,
  type AiResponse,
  type ApiRequest,
  type ApiResponse,
  type BackendErrorCode,
  type CallApi,
  type EndpointName,
  type PurchaseStatus,
} from '@tableside/core/backendApi';
import {
  createBackendClients,
  type BackendClients,
  type ClientServices,
} from '@tableside/core/backendClients';
import { getCannedResult } from './cannedResults.ts';
import { createFakeAccounts, type FakeAccount } from './fakeAccounts.ts';
import { createFakePurchases, FAKE_PUBLIC_KEY } from './fakePurchases.ts';

type Handlers = {
  [Name in EndpointName]: (
    request: ApiRequest<Name>,
    account: FakeAccount | null,
  ) => ApiResponse<Name>;
};

export interface FakeBehavior {
  isOnline: boolean;
  aiModes: AiMode[];
  /** Makes every AI request fail with this code. */
  aiErrorCode: BackendErrorCode | null;
  /** The outcome of each new order. */
  orderStatus: PurchaseStatus;
}

/** An in-memory backend and store, with canned AI results. */
export interface FakeBackend {
  /** A test assigns to its fields. */
  readonly behavior: FakeBehavior;
  readonly aiRequests: AiRequest[];
  createClients(services: ClientServices): BackendClients;
  completePayments(): void;
  refundPurchases(): void;
}

function requireAccount(account: FakeAccount | null): FakeAccount {
  if (account === null) throw new BackendError('signedOut');
  return account;
}

function refuseCheckout(): never {
  throw new BackendError('storeUnavailable');
}

export function createFakeBackend(): FakeBackend {
  const behavior: FakeBehavior = {
    isOnline: true,
    aiModes: [...AI_MODES],
    aiErrorCode: null,
    orderStatus: 'granted',
  };
  const accounts = createFakeAccounts();
  const purchases = createFakePurchases(() => behavior.orderStatus);
  const aiRequests: AiRequest[] = [];
  const chargedRequestIds = new Set<string | undefined>();

  function runAi(request: AiRequest, account: FakeAccount): AiResponse {
    aiRequests.push(request);
    if (request.requestId === undefined || !chargedRequestIds.has(request.requestId)) {
      const cost = AI_TOKEN_COSTS[request.mode];
      if (account.tokenBalance < cost) throw new BackendError('outOfTokens');
      if (behavior.aiErrorCode !== null) throw new BackendError(behavior.aiErrorCode);
      account.tokenBalance -= cost;
      chargedRequestIds.add(request.requestId);
    }
    return { ...getCannedResult(request), tokenBalance: account.tokenBalance };
  }

  const handlers: Handlers = {
    getCapabilities: () => ({ aiModes: behavior.aiModes, stores: ['apple'] }),
    requestCode({ email }) {
      accounts.requestCode(email);
      return {};
    },
    verifyCode: ({ email, code }) => accounts.verifyCode(email, code),
    signOut: () => ({}),
    getAccount: (_request, account) => ({
      tokenBalance: requireAccount(account).tokenBalance,
      unlocked: purchases.checkUnlock(false, account).signedUnlock !== null,
    }),
    deleteAccount(_request, account) {
      accounts.deleteAccount(requireAccount(account));
      return {};
    },
    runAi: (request, account) => runAi(request, requireAccount(account)),
    redeemPurchase: purchases.redeemPurchase,
    checkUnlock: ({ signedUnlock }, account) =>
      purchases.checkUnlock(signedUnlock !== null, account),
    listCheckoutPrices: refuseCheckout,
    createCheckout: refuseCheckout,
  };

  const callApi: CallApi = async (name, request, sessionToken) => {
    if (!behavior.isOnline) throw new BackendError('unreachable');
    const validRequest = ENDPOINTS[name].request.parse(request) as typeof request;
    return handlers[name](validRequest, accounts.findAccount(sessionToken));
  };

  return {
    behavior,
    aiRequests,
    createClients: (services) =>
      createBackendClients(services, {
        callApi,
        purchaseStore: purchases.createStore(),
        entitlementPublicKey: FAKE_PUBLIC_KEY,
      }),
    completePayments: () => purchases.changeStatuses('pending', 'granted'),
    refundPurchases: () => purchases.changeStatuses('granted', 'refunded'),
  };
}
