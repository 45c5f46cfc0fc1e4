import { readFileSync } from 'node:fs';
import type { Config } from '../../config.ts';
import type { Stores } from './stores.ts';

const STORE_TIMEOUT_MS = 10_000;

/** Loads the SDK of each configured store. */
export async function createStores(config: Config): Promise<Stores> {
  const stores: Stores = {};

  if (config.APPLE_APP_ID && config.APPLE_ROOT_CERTIFICATE_FILES) {
    const { createAppleStore } = await import('./appleStore.ts');
    stores.apple = createAppleStore({
      rootCertificates: config.APPLE_ROOT_CERTIFICATE_FILES.map((path) => readFileSync(path)),
      enableOnlineChecks: true,
      bundleId: config.APPLICATION_ID,
      appAppleId: config.APPLE_APP_ID,
    });
  }

  if (config.GOOGLE_SERVICE_ACCOUNT_FILE) {
    const { auth } = await import('@googleapis/androidpublisher');
    const { createGoogleStore } = await import('./googleStore.ts');
    stores.google = createGoogleStore({
      auth: new auth.GoogleAuth({
        keyFile: config.GOOGLE_SERVICE_ACCOUNT_FILE,
        scopes: 'https://www.googleapis.com/auth/androidpublisher',
      }),
      packageName: config.APPLICATION_ID,
      requestOptions: { timeout: STORE_TIMEOUT_MS },
    });
  }

  if (config.STRIPE_SECRET_KEY && config.STRIPE_WEBHOOK_SECRET && config.PUBLIC_URL) {
    const { createStripeStore } = await import('./stripeStore.ts');
    stores.stripe = createStripeStore({
      secretKey: config.STRIPE_SECRET_KEY,
      webhookSecret: config.STRIPE_WEBHOOK_SECRET,
      publicUrl: config.PUBLIC_URL.replace(/\/$/, ''),
      clientOptions: { timeout: STORE_TIMEOUT_MS },
    });
  }

  return stores;
}
