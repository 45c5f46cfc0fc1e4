import * as fc from 'fast-check';
import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';
import { createHttpRequestParser } from './httpRequestParser.ts';
import { listSplits } from './testing/clientBytes.ts';

function parseText(text) {
  return createHttpRequestParser().parse(strToU8(text));
}

test('a request parses the same wherever it is split', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (name) => {
    const text = `GET /a%20b?${new URLSearchParams({ name })} HTTP/1.1\r\nHOST: table.test\r\n\r\n`;

    for (const chunks of listSplits(strToU8(text))) {
      const parser = createHttpRequestParser();
      const results = chunks.map((chunk) => parser.parse(chunk));

      expect(results.at(-1).request).toEqual({
        method: 'GET',
        path: '/a%20b',
        query: new Map([['name', name]]),
        headers: new Map([['host', 'table.test']]),
      });
    }
  });

  fc.assert(property, { numRuns: 30 });
});

test('repeated headers are joined with commas', () => {
  const { request } = parseText('GET / HTTP/1.1\r\nAccept: a\r\nAccept: b\r\n\r\n');

  expect(request.headers.get('accept')).toBe('a, b');
});

test.each([
  ['a line that is not HTTP', 400, 'hello\r\n'],
  ['a malformed percent-encoding', 400, 'GET /?code=%zz HTTP/1.1\r\n\r\n'],
  ['a folded header', 400, 'GET / HTTP/1.1\r\nAccept: a\r\n b\r\n\r\n'],
  ['a sized body', 400, 'GET / HTTP/1.1\r\nContent-Length: 5\r\n\r\n'],
  ['a chunked body', 400, 'GET / HTTP/1.1\r\nTransfer-Encoding: chunked\r\n\r\n'],
  ['an unterminated line over 16 KiB', 431, `GET /${'a'.repeat(16_384)}`],
  ['a complete request over 16 KiB', 431, `GET / HTTP/1.1\r\n${'A: b\r\n'.repeat(3000)}\r\n`],
  ['POST', 501, 'POST / HTTP/1.1\r\n\r\n'],
])('%s gets status %i', (_description, status, text) => {
  expect(parseText(text)).toEqual({ kind: 'invalid', status });
});
