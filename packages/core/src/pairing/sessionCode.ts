import { pickRandomItem } from '../random/index.ts';
import type { RandomSource } from '../services/index.ts';

export const SESSION_CODE_LENGTH = 6;

// Omits 0, O, 1, I and L, and the letters B, S, Z and U, which resemble 8, 5, 2 and V.
const SESSION_CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTVWXY';

export function createSessionCode(random: RandomSource): string {
  const pickCharacter = (): string => pickRandomItem(random, SESSION_CODE_ALPHABET.split(''));
  return Array.from({ length: SESSION_CODE_LENGTH }, pickCharacter).join('');
}

/** Returns the code without case, spaces or hyphens, or null if `text` does not have its form. */
export function parseSessionCode(text: string): string | null {
  const sessionCode = text.replace(/[\s-]/g, '').toUpperCase();
  const isValid = sessionCode.length === SESSION_CODE_LENGTH && /^[0-9A-Z]+$/.test(sessionCode);
  return isValid ? sessionCode : null;
}
