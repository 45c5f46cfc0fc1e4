import { expect, test } from 'vitest';
import { parseConfig } from './config.ts';
import { generateEntitlementKeys } from './purchases/signedUnlock.ts';

const VARIABLES = {
  DATABASE_URL: 'postgres://127.0.0.1/tableside',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'codes@example.test',
  AUTH_SECRET: 'a'.repeat(32),
  ENTITLEMENT_PRIVATE_KEY: generateEntitlementKeys().privateKey,
};

test.each(Object.keys(VARIABLES))('an empty environment is refused for lack of %s', (name) => {
  expect(() => parseConfig({})).toThrow(`${name}: Required`);
});

test('an incomplete group of variables is refused', () => {
  expect(() => parseConfig({ ...VARIABLES, STRIPE_SECRET_KEY: 'sk_test' })).toThrow(
    'STRIPE_WEBHOOK_SECRET: Required with STRIPE_SECRET_KEY',
  );
});

test('a malformed private key is refused', () => {
  expect(() => parseConfig({ ...VARIABLES, ENTITLEMENT_PRIVATE_KEY: 'abcd' })).toThrow(
    'ENTITLEMENT_PRIVATE_KEY: Expected an Ed25519 key',
  );
});

test('an empty variable counts as absent', () => {
  expect(parseConfig({ ...VARIABLES, MODEL_URL: '' }).MODEL_URL).toBeUndefined();
});
