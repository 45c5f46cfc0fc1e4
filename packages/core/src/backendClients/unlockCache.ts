import { ed25519 } from '@noble/curves/ed25519.js';
import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { toByteArray } from 'base64-js';
import type { SecureStore, Unsubscribe } from '../services/index.ts';

const STORAGE_KEY = 'signedUnlock';
/** A compact JWS whose signature has the 64 bytes of Ed25519. */
const JWS_PATTERN = /^([\w-]+\.[\w-]+)\.([\w-]{86})$/;

/** The key signs nothing but unlocks, so a valid signature is sufficient. */
function isSignatureValid(signedUnlock: string, publicKey: string): boolean {
  const [, signedText, signature] = JWS_PATTERN.exec(signedUnlock) ?? [];
  if (signedText === undefined) return false;
  return ed25519.verify(
    toByteArray(`${signature}==`),
    utf8ToBytes(signedText),
    hexToBytes(publicKey),
  );
}

export interface UnlockCache {
  /** Returns null unless an unlock with a valid signature is cached. */
  getSignedUnlock(): Promise<string | null>;
  setSignedUnlock(signedUnlock: string | null): Promise<void>;
  subscribe(listener: (isUnlocked: boolean) => void): Unsubscribe;
}

export function createUnlockCache(secureStore: SecureStore, publicKey: string): UnlockCache {
  const listeners = new Set<(isUnlocked: boolean) => void>();
  // Verification is slow without a JIT compiler, so each value is verified once.
  let verifiedUnlock: string | null = null;

  function verifyUnlock(signedUnlock: string): boolean {
    const isValid = signedUnlock === verifiedUnlock || isSignatureValid(signedUnlock, publicKey);
    if (isValid) verifiedUnlock = signedUnlock;
    return isValid;
  }

  return {
    async getSignedUnlock() {
      const signedUnlock = await secureStore.getItem(STORAGE_KEY);
      return signedUnlock !== null && verifyUnlock(signedUnlock) ? signedUnlock : null;
    },
    async setSignedUnlock(signedUnlock) {
      if (signedUnlock === null) await secureStore.deleteItem(STORAGE_KEY);
      else if (verifyUnlock(signedUnlock)) await secureStore.setItem(STORAGE_KEY, signedUnlock);
      else throw new Error(`signedUnlock does not match entitlementPublicKey ${publicKey}`);

      for (const listener of listeners) listener(signedUnlock !== null);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
