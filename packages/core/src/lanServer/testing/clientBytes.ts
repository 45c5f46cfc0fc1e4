import { strToU8 } from 'fflate';

const MASKING_KEY = [0x37, 0xfa, 0x21, 0x3d];

/** The key is the example in RFC 6455 section 1.3. */
export const UPGRADE_REQUEST =
  'GET /socket HTTP/1.1\r\nHost: table.test\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n' +
  'Sec-WebSocket-Version: 13\r\nSec-WebSocket-Key: dGhlIHNhbXBsZSBub25jZQ==\r\n\r\n';

/** Encodes a masked frame with a payload below 64 KiB. `firstByte` holds the flags and the opcode. */
export function encodeClientFrame(firstByte: number, payload: string | Iterable<number>): number[] {
  const bytes = [...(typeof payload === 'string' ? strToU8(payload) : payload)];
  const lengthBytes =
    bytes.length < 126
      ? [0x80 | bytes.length]
      : [0x80 | 126, bytes.length >> 8, bytes.length & 0xff];
  const maskedBytes = bytes.map((byte, index) => byte ^ (MASKING_KEY[index % 4] ?? 0));
  return [firstByte, ...lengthBytes, ...MASKING_KEY, ...maskedBytes];
}

/** Lists each way to split `bytes` in two, and the split into single bytes. */
export function listSplits(bytes: Uint8Array): Uint8Array[][] {
  const offsets = [...bytes.keys()];
  return [
    ...offsets.map((offset) => [bytes.subarray(0, offset), bytes.subarray(offset)]),
    offsets.map((offset) => bytes.subarray(offset, offset + 1)),
  ];
}
