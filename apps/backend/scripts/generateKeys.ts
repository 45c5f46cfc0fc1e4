// Prints new secrets for the backend, and the public key that the app is built with.
import { randomBytes } from 'node:crypto';
import { generateEntitlementKeys } from '../src/purchases/signedUnlock.ts';

const { privateKey, publicKey } = generateEntitlementKeys();
console.log(`AUTH_SECRET=${randomBytes(32).toString('hex')}`);
console.log(`ENTITLEMENT_PRIVATE_KEY=${privateKey}`);
console.log(`EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY=${publicKey}`);
