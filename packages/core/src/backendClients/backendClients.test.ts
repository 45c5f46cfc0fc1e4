import { createFakeBackend } from '@tableside/dev/fakes';
import { createMemorySecureStore } from '@tableside/test';
import { expect, test } from 'vitest';
import { parseBuildSettings } from './buildSettings.ts';

test('build settings without variables name no host', () => {
  expect(parseBuildSettings({ EXPO_PUBLIC_SENTRY_DSN: '' })).toEqual({
    backend: null,
    sentryDsn: null,
  });
});

test('a backend address requires the public key', () => {
  expect(() => parseBuildSettings({ EXPO_PUBLIC_BACKEND_URL: 'https://api.example.test' })).toThrow(
    'EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY',
  );
});

test('an unencrypted backend address outside loopback is refused', () => {
  expect(() =>
    parseBuildSettings({ EXPO_PUBLIC_BACKEND_URL: 'http://localhost.example.test' }),
  ).toThrow('Expected https');
});

test('syncPurchases makes no request without an account or a purchase', async () => {
  const backend = createFakeBackend();
  backend.behavior.isOnline = false;
  const { entitlementClient } = backend.createClients({ secureStore: createMemorySecureStore() });

  expect(await entitlementClient.syncPurchases()).toEqual({});
});
