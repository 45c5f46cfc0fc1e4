import { z } from 'zod';

export const STARTER_TOKEN_COUNT = 25;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an email address such as name@example.com';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the email');

export const authSessionSchema = z.object({
  accountId: z.string(),
  email: z.string(),
  sessionToken: z.string(),
  /** The balance in the backend's most recent response. */
  tokenBalance: z.int(),
});
export type AuthSession = z.infer<typeof authSessionSchema>;
