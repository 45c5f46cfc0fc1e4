import {
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
  type KeyObject,
} from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';

const RAW_PUBLIC_KEY_BYTES = 32;

/** Returns the private key as base64 PKCS #8, and the raw public key as hexadecimal. */
export function generateEntitlementKeys(): { privateKey: string; publicKey: string } {
  const { privateKey, publicKey } = generateKeyPairSync('ed25519', {
    privateKeyEncoding: { type: 'pkcs8', format: 'der' },
    publicKeyEncoding: { type: 'spki', format: 'der' },
  });
  return {
    privateKey: privateKey.toString('base64'),
    publicKey: publicKey.subarray(-RAW_PUBLIC_KEY_BYTES).toString('hex'),
  };
}

export function parsePrivateKey(base64: string): KeyObject {
  const key = createPrivateKey({
    key: Buffer.from(base64, 'base64'),
    type: 'pkcs8',
    format: 'der',
  });
  if (key.asymmetricKeyType !== 'ed25519') {
    throw new TypeError(`asymmetricKeyType is "${key.asymmetricKeyType}", expected "ed25519"`);
  }
  return key;
}

/** The token has no expiry, because an unlock must keep working offline. */
export function signUnlock(purchaseId: string, privateKey: KeyObject): Promise<string> {
  return new SignJWT().setProtectedHeader({ alg: 'EdDSA' }).setSubject(purchaseId).sign(privateKey);
}

/** Returns the purchase id in `signedUnlock`, or null if `privateKey` did not sign it. */
export async function verifyUnlock(
  signedUnlock: string,
  privateKey: KeyObject,
): Promise<string | null> {
  try {
    const publicKey = createPublicKey(privateKey);
    const { payload } = await jwtVerify(signedUnlock, publicKey, { algorithms: ['EdDSA'] });
    return payload.sub ?? null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
