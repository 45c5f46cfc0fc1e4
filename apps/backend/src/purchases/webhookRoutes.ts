import { BackendError, hasErrorCode } from '@tableside/core/backendApi';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { BackendContext } from '../context.ts';
import { applyStoreEvent } from './purchases.ts';
import { requireStore } from './routes.ts';

const appleNotificationSchema = z.object({ signedPayload: z.string() });

export async function registerWebhookRoutes(
  server: FastifyInstance,
  context: BackendContext,
): Promise<void> {
  server.post('/webhooks/apple', async (request) => {
    const { data } = appleNotificationSchema.safeParse(request.body);
    if (data === undefined) throw new BackendError('invalidRequest');

    const event = await requireStore(context, 'apple').verifyNotification(data.signedPayload);
    if (event !== null) await applyStoreEvent(context, event);
    return {};
  });

  // Stripe signs the bytes of the body, so this scope does not parse it.
  await server.register(async (scope) => {
    scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    scope.post<{ Body: Buffer }>('/webhooks/stripe', async ({ body, headers }) => {
      const signature = String(headers['stripe-signature']);
      const event = requireStore(context, 'stripe').verifyWebhook(body, signature);
      try {
        if (event !== null) await applyStoreEvent(context, event);
      } catch (error) {
        // The buyer's account is deleted, so a redelivery would fail too. The app redeems the
        // checkout after its next sign-in.
        if (!hasErrorCode(error, 'signedOut')) throw error;
      }
      return {};
    });
  });
}
