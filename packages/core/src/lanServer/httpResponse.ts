import { strToU8 } from 'fflate';

export const HttpStatus = {
  switchingProtocols: 101,
  noContent: 204,
  notModified: 304,
  badRequest: 400,
  forbidden: 403,
  notFound: 404,
  requestTimeout: 408,
  headersTooLarge: 431,
  internalServerError: 500,
  notImplemented: 501,
} as const;

/** A reason phrase is optional (RFC 9112 section 4), so other statuses are sent without one. */
const REASON_PHRASES: Record<number, string> = { 101: 'Switching Protocols', 200: 'OK' };

export function allowsBody(status: number): boolean {
  return status !== HttpStatus.noContent && status !== HttpStatus.notModified;
}

export function encodeResponseHead(status: number, headers: Record<string, string>): Uint8Array {
  const headerLines = Object.entries(headers).map(([name, value]) => {
    const line = `${name}: ${value}`;
    if (/[\r\n]/.test(line)) {
      throw new RangeError(`header ${JSON.stringify(line)} contains a line break`);
    }
    return `${line}\r\n`;
  });
  const statusLine = `HTTP/1.1 ${status} ${REASON_PHRASES[status] ?? ''}\r\n`;
  return strToU8(`${statusLine}${headerLines.join('')}\r\n`);
}
