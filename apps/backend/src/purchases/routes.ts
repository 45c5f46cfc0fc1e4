import { BackendError, UNLOCK_PRODUCT_ID, type StoreId } from '@tableside/core/backendApi';
import type { FastifyInstance } from 'fastify';
import { findProfileId } from '../auth/authSessions.ts';
import { enforceRateLimit } from '../auth/rateLimits.ts';
import type { BackendContext } from '../context.ts';
import { registerEndpoint } from '../http/registerEndpoint.ts';
import { acknowledgePurchase } from './googleJobs.ts';
import { applyStoreEvent } from './purchases.ts';
import type { Stores } from './stores/stores.ts';
import { checkUnlock, issueUnlock } from './unlocks.ts';

const CHECKOUT_DONE_PAGE = `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Tableside</title>
  <body style="margin: 30vh 24px; background: #131116; color: #f3eee6; font: 18px system-ui; text-align: center">
    <h1 style="color: #e6b35c; font-family: Georgia, serif">Thank you</h1>
    <p>You can close this tab and go back to Tableside.</p>
  </body>
</html>`;

export function requireStore<Id extends StoreId>(
  { stores }: BackendContext,
  storeId: Id,
): NonNullable<Stores[Id]> {
  const store = stores[storeId];
  if (store === undefined) throw new BackendError('storeUnavailable');
  return store;
}

export function registerPurchaseRoutes(server: FastifyInstance, context: BackendContext): void {
  registerEndpoint(server, 'redeemPurchase', async (proof, request) => {
    await enforceRateLimit(context, 'storeRequestsPerIp', request.ip);
    const event = await requireStore(context, proof.store).verifyProof(proof);
    if (event === 'pending' || event === 'cancelled') return { status: event, signedUnlock: null };

    const profileId = await findProfileId(context, request);
    const purchase = await applyStoreEvent(context, event, profileId);
    if (purchase.revokedAt !== null || purchase.productId === null) {
      return { status: 'refunded', signedUnlock: null };
    }

    await acknowledgePurchase(context, purchase);
    const isTest = event.kind === 'payment' && event.isTest;
    const signedUnlock =
      purchase.productId === UNLOCK_PRODUCT_ID
        ? await issueUnlock(context, purchase.id, { isTest })
        : null;
    return { status: 'granted', signedUnlock };
  });

  registerEndpoint(server, 'checkUnlock', async ({ signedUnlock }, request) =>
    checkUnlock(context, signedUnlock, await findProfileId(context, request)),
  );

  registerEndpoint(server, 'listCheckoutPrices', async (_body, request) => {
    await enforceRateLimit(context, 'storeRequestsPerIp', request.ip);
    return { prices: await requireStore(context, 'stripe').listPrices() };
  });

  registerEndpoint(server, 'createCheckout', async ({ productId }, request) => {
    await enforceRateLimit(context, 'storeRequestsPerIp', request.ip);
    const profileId = await findProfileId(context, request);
    if (profileId === null && productId !== UNLOCK_PRODUCT_ID) throw new BackendError('signedOut');
    return requireStore(context, 'stripe').createCheckout(productId, profileId);
  });

  server.get('/checkout/done', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(CHECKOUT_DONE_PAGE),
  );
}
