import cors from '@fastify/cors';
import { BackendError, STORE_IDS } from '@tableside/core/backendApi';
import { sql } from 'drizzle-orm';
import fastify, { LogController, type FastifyError, type FastifyInstance } from 'fastify';
import type { Config } from '../config.ts';
import type { BackendContext } from '../context.ts';
import { MINUTE_MS } from '../durations.ts';
import { summarizeError } from '../monitoring/summarizeError.ts';
import { registerEndpoint } from './registerEndpoint.ts';

const MAX_BODY_BYTES = 256 * 1024;
/** The desktop app's window is the only browser page that calls the backend. */
const DESKTOP_ORIGIN_PATTERN = /^http:\/\/(?:127\.0\.0\.1|localhost):\d+$/;

export interface LogStream {
  write(line: string): void;
}

export async function createServer(config: Config, stream: LogStream): Promise<FastifyInstance> {
  const server = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: MINUTE_MS,
    trustProxy: config.TRUSTED_PROXIES ?? false,
    logger: { stream },
    // Fastify's own request log has the URL, the client's address and error messages.
    logController: new LogController({ disableRequestLogging: true }),
  });
  server.addHook(
    'onResponse',
    async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
      log.info({
        method,
        route: routeOptions.url,
        statusCode,
        durationMs: Math.round(elapsedTime),
      });
    },
  );
  await server.register(cors, {
    origin: DESKTOP_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'DELETE'],
  });
  // A keep-alive connection that is answered during shutdown would delay close() until its timeout.
  server.addHook('onSend', async (_request, reply) => {
    if (!server.server.listening) reply.header('Connection', 'close');
  });
  return server;
}

/** Tells whether Fastify itself refused the request, as for malformed JSON or an oversized body. */
function isRequestError({ code, statusCode = 500 }: FastifyError): boolean {
  return String(code).startsWith('FST_') && statusCode < 500;
}

export function registerCommonRoutes(server: FastifyInstance, context: BackendContext): void {
  server.setErrorHandler<FastifyError>((error, request, reply) => {
    if (error instanceof BackendError) {
      const level = error.statusCode < 500 ? 'info' : 'warn';
      request.log[level]({ error: summarizeError(error) }, 'request failed');
      return reply.status(error.statusCode).send({ error: error.code });
    }
    if (isRequestError(error)) {
      return reply.status(error.statusCode ?? 400).send({ error: 'invalidRequest' });
    }
    context.reportError(error);
    return reply.status(500).send({ error: 'serverError' });
  });

  server.setNotFoundHandler((_request, reply) =>
    reply.status(404).send({ error: 'invalidRequest' }),
  );

  server.get('/health', { logLevel: 'warn' }, async (_request, reply) => {
    try {
      await context.database.execute(sql`select 1`);
      return { status: 'ok' };
    } catch {
      return reply.status(503).send({ status: 'databaseUnavailable' });
    }
  });

  registerEndpoint(server, 'getCapabilities', async () => ({
    aiModes: context.assistant.availableModes,
    stores: STORE_IDS.filter((storeId) => context.stores[storeId] !== undefined),
  }));
}
