import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { BackendContext } from '../context.ts';
import { getOnlyRow } from '../database/database.ts';
import { profileTable } from '../database/tables.ts';
import { registerEndpoint } from '../http/registerEndpoint.ts';
import { getTokenBalance } from '../tokens/ledger.ts';
import { createAuthSession, deleteAuthSession, requireProfileId } from './authSessions.ts';
import { findOrCreateProfile } from './profiles.ts';
import { enforceRateLimit } from './rateLimits.ts';
import { consumeSignInCode, sendSignInCode } from './signInCodes.ts';

export function registerAuthRoutes(server: FastifyInstance, context: BackendContext): void {
  const { database } = context;

  registerEndpoint(server, 'requestCode', async ({ email }, request) => {
    await enforceRateLimit(context, 'codesPerIp', request.ip);
    await enforceRateLimit(context, 'codesPerEmail', email);
    await enforceRateLimit(context, 'dailyCodesPerEmail', email);
    await sendSignInCode(context, email);
    return {};
  });

  registerEndpoint(server, 'verifyCode', async ({ email, code }, request) => {
    await enforceRateLimit(context, 'verificationsPerIp', request.ip);
    await consumeSignInCode(context, email, code);
    const profileId = await findOrCreateProfile(context, email);
    return {
      accountId: profileId,
      email,
      sessionToken: await createAuthSession(context, profileId),
      tokenBalance: await getTokenBalance(database, profileId),
    };
  });

  registerEndpoint(server, 'signOut', async (_body, request) => {
    await deleteAuthSession(context, request);
    return {};
  });

  registerEndpoint(server, 'getAccount', async (_body, request) => {
    const profileId = await requireProfileId(context, request);
    const { id, tokenBalance, unlocked } = profileTable;
    return getOnlyRow(
      await database.select({ tokenBalance, unlocked }).from(profileTable).where(eq(id, profileId)),
    );
  });

  registerEndpoint(server, 'deleteAccount', async (_body, request) => {
    const profileId = await requireProfileId(context, request);
    await database.delete(profileTable).where(eq(profileTable.id, profileId));
    return {};
  });
}
