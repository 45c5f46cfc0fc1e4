import { sha1 } from '@noble/hashes/legacy.js';
import { fromByteArray } from 'base64-js';
import { strToU8 } from 'fflate';
import { encodeResponseHead, HttpStatus } from './httpResponse.ts';
import type { HttpRequest } from './types.ts';

const WEB_SOCKET_PATH = '/socket';
/** Defined by RFC 6455 section 1.3. */
const ACCEPT_GUID = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11';
/** 16 bytes in base64. */
const KEY_PATTERN = /^[A-Za-z0-9+/]{22}==$/;

/** Browsers always send Origin. Native clients omit it or send the target's own origin. */
function isCrossOrigin({ headers }: HttpRequest): boolean {
  const origin = headers.get('origin')?.toLowerCase();
  if (origin === undefined) return false;
  return origin.replace(/^(http|ws):\/\//, '') !== headers.get('host')?.toLowerCase();
}

/** Returns the status that refuses `request`, or null if it is a valid WebSocket handshake. */
export function findUpgradeErrorStatus(request: HttpRequest): number | null {
  const { method, path, headers } = request;
  if (path !== WEB_SOCKET_PATH) return HttpStatus.notFound;
  if (isCrossOrigin(request)) return HttpStatus.forbidden;

  const isValid =
    method === 'GET' &&
    headers.get('upgrade')?.toLowerCase() === 'websocket' &&
    headers.get('sec-websocket-version') === '13' &&
    KEY_PATTERN.test(headers.get('sec-websocket-key') ?? '');
  return isValid ? null : HttpStatus.badRequest;
}

export function encodeUpgradeResponse({ headers }: HttpRequest): Uint8Array {
  const digest = sha1(strToU8(`${headers.get('sec-websocket-key')}${ACCEPT_GUID}`));
  return encodeResponseHead(HttpStatus.switchingProtocols, {
    Upgrade: 'websocket',
    Connection: 'Upgrade',
    'Sec-WebSocket-Accept': fromByteArray(digest),
  });
}
