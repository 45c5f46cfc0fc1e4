import * as fc from 'fast-check';
import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';
import { encodeClientFrame, listSplits } from './testing/clientBytes.ts';
import { createWebSocketDecoder } from './webSocketDecoder.ts';

const FINAL = 0x80;
const [CONTINUATION, TEXT, BINARY, CLOSE, PING, PONG] = [0, 1, 2, 8, 9, 10];
const MAX_MESSAGE_BYTES = 1000;

function decodeChunks(...chunks) {
  const events = [];
  const decoder = createWebSocketDecoder(MAX_MESSAGE_BYTES, (event) => events.push(event));
  for (const chunk of chunks) decoder.decode(Uint8Array.from(chunk));
  return events;
}

const messageArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.uint8Array({ maxLength: 4 }),
  fc.uint8Array({ minLength: 124, maxLength: 128 }),
);

test('messages decode the same wherever the stream is split', () => {
  const property = fc.property(fc.array(messageArbitrary, { maxLength: 3 }), (messages) => {
    const bytes = messages.flatMap((data) =>
      encodeClientFrame(FINAL | (typeof data === 'string' ? TEXT : BINARY), data),
    );

    for (const chunks of listSplits(Uint8Array.from(bytes))) {
      expect(decodeChunks(...chunks).map((event) => event.data)).toEqual(messages);
    }
  });

  fc.assert(property, { numRuns: 30 });
});

test('text decodes the same wherever it is fragmented', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (text) => {
      for (const [first, ...others] of listSplits(strToU8(text))) {
        const events = decodeChunks(
          encodeClientFrame(TEXT, first),
          ...others.map((fragment) => encodeClientFrame(CONTINUATION, fragment)),
          encodeClientFrame(FINAL | CONTINUATION, []),
        );

        expect(events).toEqual([{ kind: 'message', data: text }]);
      }
    }),
  );
});

test('arbitrary bytes give the same events wherever they are split', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 40, size: 'max' }), (bytes) => {
      for (const chunks of listSplits(bytes)) {
        expect(decodeChunks(...chunks)).toEqual(decodeChunks(bytes));
      }
    }),
  );
});

test('the masked example of RFC 6455 decodes to Hello', () => {
  const frame = [0x81, 0x85, 0x37, 0xfa, 0x21, 0x3d, 0x7f, 0x9f, 0x4d, 0x51, 0x58];

  expect(decodeChunks(frame)).toEqual([{ kind: 'message', data: 'Hello' }]);
});

test('a ping may come between two fragments', () => {
  const events = decodeChunks(
    encodeClientFrame(TEXT, 'gob'),
    encodeClientFrame(FINAL | PING, [7]),
    encodeClientFrame(FINAL | CONTINUATION, 'lin'),
  );

  expect(events).toEqual([
    { kind: 'ping', payload: Uint8Array.of(7) },
    { kind: 'message', data: 'goblin' },
  ]);
});

test('an unsolicited pong is ignored', () => {
  expect(decodeChunks(encodeClientFrame(FINAL | PONG, [7]))).toEqual([]);
});

test('an encoded replacement character is valid text', () => {
  expect(decodeChunks(encodeClientFrame(FINAL | TEXT, 'a\uFFFD'))).toEqual([
    { kind: 'message', data: 'a\uFFFD' },
  ]);
});

test('a message of exactly maxMessageBytes is accepted', () => {
  const [event] = decodeChunks(encodeClientFrame(FINAL | TEXT, 'a'.repeat(1000)));

  expect(event.data).toHaveLength(1000);
});

test.each([
  ['a close frame with a code', encodeClientFrame(FINAL | CLOSE, [0x03, 0xe9]), 1001],
  ['an empty close frame', encodeClientFrame(FINAL | CLOSE, []), 1000],
  ['a truncated close code', encodeClientFrame(FINAL | CLOSE, [0x03]), 1002],
  ['a reserved close code', encodeClientFrame(FINAL | CLOSE, [0x03, 0xed]), 1002],
  ['an unmasked frame', [FINAL | TEXT, 0], 1002],
  ['a reserved bit', encodeClientFrame(FINAL | 0x40 | TEXT, 'a'), 1002],
  ['a reserved opcode', encodeClientFrame(FINAL | 3, 'a'), 1002],
  ['a continuation without a start', encodeClientFrame(FINAL | CONTINUATION, 'a'), 1002],
  ['an unfinished message', encodeClientFrame(TEXT, 'a'), 1002],
  ['a fragmented ping', encodeClientFrame(PING, 'a'), 1002],
  ['a ping of 126 bytes', encodeClientFrame(FINAL | PING, 'a'.repeat(126)), 1002],
  ['invalid UTF-8', encodeClientFrame(FINAL | TEXT, [0x61, 0xff]), 1007],
])('%s ends the stream before the next message', (_description, bytes, closeCode) => {
  expect(decodeChunks(bytes, encodeClientFrame(FINAL | TEXT, 'next'))).toEqual([
    { kind: 'close', closeCode },
  ]);
});

test.each([
  ['a header that declares 1001 bytes', [FINAL | TEXT, 0xfe, 0x03, 0xe9, 0, 0, 0, 0]],
  ['a header that declares 2^32 bytes', [FINAL | TEXT, 0xff, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0]],
  [
    'a fragmented message of 1001 bytes',
    [...encodeClientFrame(TEXT, 'a'.repeat(1000)), ...encodeClientFrame(CONTINUATION, 'a')],
  ],
  [
    'a message of 1025 fragments',
    [encodeClientFrame(TEXT, ''), ...Array(1024).fill(encodeClientFrame(CONTINUATION, ''))].flat(),
  ],
])('%s is too big', (_description, bytes) => {
  expect(decodeChunks(bytes)).toEqual([{ kind: 'close', closeCode: 1009 }]);
});
