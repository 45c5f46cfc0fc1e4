// The explicit file selects the npm package, since Hermes has no built-in Buffer.
import { Buffer } from 'buffer/index.js';
import { HTTPParser, type OnHeadersCompleteParser } from 'http-parser-js';
import { HttpStatus } from './httpResponse.ts';
import { MAX_HEADER_BYTES } from './limits.ts';
import type { HttpRequest } from './types.ts';

type HeaderInfo = Parameters<OnHeadersCompleteParser>[0];

/** The library declares `chunk` as Node's Buffer, but uses only indexing and `toString`. */
interface PortableParser extends Omit<InstanceType<typeof HTTPParser>, 'execute'> {
  execute(chunk: Uint8Array): number | Error;
}

export interface ParsedRequest {
  kind: 'request';
  request: HttpRequest;
  isUpgrade: boolean;
  shouldKeepAlive: boolean;
  /** The input that follows the request's headers. */
  remainingBytes: Uint8Array;
}

export type ParseResult =
  ParsedRequest | { kind: 'incomplete' } | { kind: 'invalid'; status: number };

export interface HttpRequestParser {
  parse(bytes: Uint8Array): ParseResult;
}

/** The kOnHeadersComplete result that makes http-parser-js skip the body. */
const STOP_AFTER_HEADERS = 2;
const LINE_FEED = 0x0a;
const SPACE = 0x20;
const TAB = 0x09;

function splitOnce(text: string, separator: string): [string, string] {
  const index = text.indexOf(separator);
  return index === -1 ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
}

/** Returns null if `queryString` has a malformed percent-encoding. */
function parseQuery(queryString: string): Map<string, string> | null {
  const query = new Map<string, string>();
  for (const parameter of queryString.split('&').filter(Boolean)) {
    const [name, value] = splitOnce(parameter.replaceAll('+', ' '), '=');
    try {
      query.set(decodeURIComponent(name), decodeURIComponent(value));
    } catch {
      return null;
    }
  }
  return query;
}

function collectHeaders(namesAndValues: readonly string[]): Map<string, string> {
  const headers = new Map<string, string>();
  for (let index = 0; index < namesAndValues.length; index += 2) {
    const [name = '', value = ''] = namesAndValues.slice(index, index + 2);
    const previousValue = headers.get(name.toLowerCase());
    headers.set(name.toLowerCase(), previousValue ? `${previousValue}, ${value}` : value);
  }
  return headers;
}

function createResult(info: HeaderInfo, remainingBytes: Uint8Array): ParseResult {
  const method = HTTPParser.methods[info.method];
  if (method !== 'GET' && method !== 'HEAD') {
    return { kind: 'invalid', status: HttpStatus.notImplemented };
  }

  const [path, queryString] = splitOnce(info.url, '?');
  const query = parseQuery(queryString);
  const headers = collectHeaders(info.headers);
  const hasBody =
    headers.has('transfer-encoding') || (headers.get('content-length') ?? '0') !== '0';
  if (!query || hasBody) return { kind: 'invalid', status: HttpStatus.badRequest };

  return {
    kind: 'request',
    request: { method, path, query, headers },
    isUpgrade: info.upgrade,
    shouldKeepAlive: info.shouldKeepAlive,
    remainingBytes,
  };
}

/** Creates a parser for one GET or HEAD request, which may arrive in any number of chunks. */
export function createHttpRequestParser(): HttpRequestParser {
  const parser: PortableParser = new HTTPParser(HTTPParser.REQUEST);
  let headerInfo: HeaderInfo | undefined;
  let headerBytes = 0;
  let isLineStart = true;

  parser[HTTPParser.kOnHeadersComplete] = (info): number => {
    headerInfo = info;
    return STOP_AFTER_HEADERS;
  };

  /** Returns the error status, or null if `line` is valid. `line` may be part of a line. */
  function parseLine(line: Uint8Array): number | null {
    // RFC 9112 section 5.2 permits rejecting folded lines, which the parser reads in quadratic time.
    if (isLineStart && (line[0] === SPACE || line[0] === TAB)) return HttpStatus.badRequest;
    isLineStart = line[line.length - 1] === LINE_FEED;
    headerBytes += line.length;
    if (headerBytes > MAX_HEADER_BYTES) return HttpStatus.headersTooLarge;
    const result = parser.execute(Buffer.from(line));
    return typeof result === 'number' ? null : HttpStatus.badRequest;
  }

  return {
    parse(bytes) {
      for (let offset = 0; offset < bytes.length;) {
        const lineFeedIndex = bytes.indexOf(LINE_FEED, offset);
        const lineEnd = lineFeedIndex === -1 ? bytes.length : lineFeedIndex + 1;
        const status = parseLine(bytes.subarray(offset, lineEnd));
        if (status !== null) return { kind: 'invalid', status };
        if (headerInfo) return createResult(headerInfo, bytes.subarray(lineEnd));
        offset = lineEnd;
      }
      return { kind: 'incomplete' };
    },
  };
}
