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

interface UnlockClaims {
  purchaseId: string;
  /** Set for a test purchase: the time, in milliseconds, from which `checkUnlock` revokes it. */
  testExpiresAt?: number;
}

/** The token has no `exp` claim, because an unlock must keep working offline. */
export function signUnlock(
  { purchaseId, testExpiresAt }: UnlockClaims,
  privateKey: KeyObject,
): Promise<string> {
  return new SignJWT({ sub: purchaseId, testExpiresAt })
    .setProtectedHeader({ alg: 'EdDSA' })
    .sign(privateKey);
}

/** Returns the claims of `signedUnlock`, or null if `privateKey` did not sign it. */
export async function verifyUnlock(
  signedUnlock: string,
  privateKey: KeyObject,
): Promise<UnlockClaims | null> {
  try {
    const { payload } = await jwtVerify<{ sub: string; testExpiresAt?: number }>(
      signedUnlock,
      createPublicKey(privateKey),
      { algorithms: ['EdDSA'] },
    );
    return { purchaseId: payload.sub, testExpiresAt: payload.testExpiresAt };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
