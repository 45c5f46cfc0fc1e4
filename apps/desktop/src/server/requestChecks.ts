import { timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { SECRET_PARAMETER } from '../control/protocol.ts';

export const LOOPBACK_ADDRESS = '127.0.0.1';

function parseTarget(request: IncomingMessage): URL | null {
  return URL.parse(request.url ?? '', `http://${LOOPBACK_ADDRESS}`);
}

export function getPath(request: IncomingMessage): string {
  return parseTarget(request)?.pathname ?? '';
}

/** Refuses DNS rebinding, in which a web page's own host name resolves to this computer. */
export function hasLoopbackHost({ headers }: IncomingMessage): boolean {
  const hostName = headers.host?.replace(/:\d+$/, '');
  return hostName === LOOPBACK_ADDRESS || hostName === 'localhost';
}

export function hasSameOrigin({ headers }: IncomingMessage): boolean {
  return headers.origin === `http://${headers.host}`;
}

export function hasSecret(request: IncomingMessage, secret: string): boolean {
  const expected = Buffer.from(secret);
  const actual = Buffer.from(parseTarget(request)?.searchParams.get(SECRET_PARAMETER) ?? '');
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
