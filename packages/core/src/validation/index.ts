import { z } from 'zod';

export const MAX_NAME_LENGTH = 60;

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);
}

export function createIntegerSchema(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name');
export const maxHpSchema = createIntegerSchema(1, 9999);
