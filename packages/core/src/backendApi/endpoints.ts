import { z } from 'zod';
import { aiRequestSchema } from './aiRequests.ts';
import { aiResponseSchema } from './aiResults.ts';
import { authSessionSchema, emailSchema, signInCodeSchema } from './authSchemas.ts';
import {
  productIdSchema,
  productPriceSchema,
  purchaseProofSchema,
  purchaseStatusSchema,
} from './products.ts';

const noBodySchema = z.undefined();
const emptySchema = z.object({});
const signedUnlockSchema = z.string().max(1000).nullable();

/** The contract between the app and the backend. Both validate against it. */
export const ENDPOINTS = {
  getCapabilities: {
    method: 'GET',
    path: '/capabilities',
    request: noBodySchema,
    // Strings rather than enums, so that an installed app accepts a backend that has more.
    response: z.object({ aiModes: z.array(z.string()), stores: z.array(z.string()) }),
  },
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    request: z.object({ email: emailSchema }),
    response: emptySchema,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/session',
    request: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: authSessionSchema,
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/session',
    request: noBodySchema,
    response: emptySchema,
  },
  getAccount: {
    method: 'GET',
    path: '/account',
    request: noBodySchema,
    response: z.object({ tokenBalance: z.int(), unlocked: z.boolean() }),
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    request: noBodySchema,
    response: emptySchema,
  },
  runAi: { method: 'POST', path: '/ai', request: aiRequestSchema, response: aiResponseSchema },
  redeemPurchase: {
    method: 'POST',
    path: '/purchases',
    request: purchaseProofSchema,
    response: z.object({ status: purchaseStatusSchema, signedUnlock: signedUnlockSchema }),
  },
  checkUnlock: {
    method: 'POST',
    path: '/entitlement',
    request: z.object({ signedUnlock: signedUnlockSchema }),
    response: z.object({ signedUnlock: signedUnlockSchema, isRevoked: z.boolean() }),
  },
  listCheckoutPrices: {
    method: 'GET',
    path: '/checkout/prices',
    request: noBodySchema,
    response: z.object({ prices: z.array(productPriceSchema) }),
  },
  createCheckout: {
    method: 'POST',
    path: '/checkout',
    request: z.object({ productId: productIdSchema }),
    response: z.object({ checkoutId: z.string(), url: z.url({ protocol: /^https?$/ }) }),
  },
} as const;

export type EndpointName = keyof typeof ENDPOINTS;
export type ApiRequest<Name extends EndpointName> = z.output<(typeof ENDPOINTS)[Name]['request']>;
export type ApiResponse<Name extends EndpointName> = z.output<(typeof ENDPOINTS)[Name]['response']>;

/** Calls one endpoint. Every failure is a `BackendError`. */
export type CallApi = <Name extends EndpointName>(
  name: Name,
  request: ApiRequest<Name>,
  sessionToken?: string,
) => Promise<ApiResponse<Name>>;
