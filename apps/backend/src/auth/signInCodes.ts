import { randomInt } from 'node:crypto';
import {
  BackendError,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@tableside/core/backendApi';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { BackendContext } from '../context.ts';
import { signInCodeTable } from '../database/tables.ts';
import { MINUTE_MS } from '../durations.ts';
import { createKeyedHash } from './keyedHash.ts';

const MAX_ATTEMPT_COUNT = 5;

/** Replaces any earlier code. It reads no profile, so known and unknown addresses behave alike. */
export async function sendSignInCode(
  { config, database, clock, mailer }: BackendContext,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const row = {
    emailHash: createKeyedHash(config, email),
    codeHash: createKeyedHash(config, email, code),
    attemptCount: 0,
    expiresAt: new Date(clock.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insert(signInCodeTable)
    .values(row)
    .onConflictDoUpdate({ target: signInCodeTable.emailHash, set: row });
  await mailer.sendSignInCode(email, code);
}

/** Deletes the code, or throws if it is wrong, expired, used or has no attempts left. */
export async function consumeSignInCode(
  { config, database, clock }: BackendContext,
  email: string,
  code: string,
): Promise<void> {
  const { emailHash, codeHash, attemptCount, expiresAt } = signInCodeTable;
  const matchesEmail = eq(emailHash, createKeyedHash(config, email));

  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const attempt = await database
    .update(signInCodeTable)
    .set({ attemptCount: sql`${attemptCount} + 1` })
    .where(
      and(matchesEmail, lt(attemptCount, MAX_ATTEMPT_COUNT), gt(expiresAt, new Date(clock.now()))),
    );
  if (attempt.rowCount === 0) throw new BackendError('wrongCode');

  const deletion = await database
    .delete(signInCodeTable)
    .where(and(matchesEmail, eq(codeHash, createKeyedHash(config, email, code))));
  if (deletion.rowCount === 0) throw new BackendError('wrongCode');
}
