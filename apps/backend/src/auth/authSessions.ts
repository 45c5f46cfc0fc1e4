import { hash, randomBytes } from 'node:crypto';
import { BackendError } from '@tableside/core/backendApi';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { BackendContext } from '../context.ts';
import { authSessionTable } from '../database/tables.ts';
import { DAY_MS } from '../durations.ts';

const SESSION_LIFETIME_MS = 365 * DAY_MS;

export function getTokenHash({ headers }: FastifyRequest): string {
  return hash('sha256', headers.authorization?.replace(/^Bearer /i, '') ?? '');
}

/** Returns the new session's token. Only its hash is stored. */
export async function createAuthSession(
  { database, clock }: BackendContext,
  profileId: string,
): Promise<string> {
  const sessionToken = randomBytes(32).toString('base64url');
  await database.insert(authSessionTable).values({
    tokenHash: hash('sha256', sessionToken),
    profileId,
    expiresAt: new Date(clock.now() + SESSION_LIFETIME_MS),
  });
  return sessionToken;
}

export async function deleteAuthSession(
  { database }: BackendContext,
  request: FastifyRequest,
): Promise<void> {
  await database
    .delete(authSessionTable)
    .where(eq(authSessionTable.tokenHash, getTokenHash(request)));
}

/** Returns null unless `request` has a valid session token. */
export async function findProfileId(
  { database, clock }: BackendContext,
  request: FastifyRequest,
): Promise<string | null> {
  const { rows } = await database.$client.query<{ profile_id: string }>({
    name: 'findProfileId',
    text: 'select profile_id from auth_sessions where token_hash = $1 and expires_at > $2',
    values: [getTokenHash(request), new Date(clock.now())],
  });
  return rows[0]?.profile_id ?? null;
}

export async function requireProfileId(
  context: BackendContext,
  request: FastifyRequest,
): Promise<string> {
  const profileId = await findProfileId(context, request);
  if (profileId === null) throw new BackendError('signedOut');
  return profileId;
}
