// The frame layout is defined by RFC 6455 section 5.2.

export const Opcode = { continuation: 0, text: 1, binary: 2, close: 8, ping: 9, pong: 10 } as const;

export const MAX_FRAME_HEADER_BYTES = 14;
export const MAX_7_BIT_LENGTH = 125;

const FINAL_BIT = 0x80;
const RESERVED_BITS = 0x70;
const OPCODE_BITS = 0x0f;
const MASK_BIT = 0x80;
const LENGTH_BITS = 0x7f;
const LENGTH_CODE_16_BIT = 126;
const LENGTH_CODE_64_BIT = 127;
const BASE_HEADER_BYTES = 2;
const MASKING_KEY_BYTES = 4;

export interface FrameHeader {
  isFinal: boolean;
  hasReservedBits: boolean;
  opcode: number;
  /** Empty if the frame is not masked. */
  maskingKey: Uint8Array;
  headerLength: number;
  payloadLength: number;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getLengthCode(payloadLength: number): number {
  if (payloadLength <= MAX_7_BIT_LENGTH) return payloadLength;
  return payloadLength <= 0xffff ? LENGTH_CODE_16_BIT : LENGTH_CODE_64_BIT;
}

function getUnmaskedHeaderLength(lengthCode: number): number {
  if (lengthCode <= MAX_7_BIT_LENGTH) return BASE_HEADER_BYTES;
  return BASE_HEADER_BYTES + (lengthCode === LENGTH_CODE_16_BIT ? 2 : 8);
}

function readPayloadLength(view: DataView, lengthCode: number): number {
  if (lengthCode <= MAX_7_BIT_LENGTH) return lengthCode;
  if (lengthCode === LENGTH_CODE_16_BIT) return view.getUint16(BASE_HEADER_BYTES);
  return view.getUint32(BASE_HEADER_BYTES) * 2 ** 32 + view.getUint32(BASE_HEADER_BYTES + 4);
}

/** Returns null if `bytes` ends before the header does. */
export function parseFrameHeader(bytes: Uint8Array): FrameHeader | null {
  if (bytes.length < BASE_HEADER_BYTES) return null;
  const view = createDataView(bytes);
  const firstByte = view.getUint8(0);
  const secondByte = view.getUint8(1);
  const lengthCode = secondByte & LENGTH_BITS;
  const maskOffset = getUnmaskedHeaderLength(lengthCode);
  const headerLength = maskOffset + (secondByte & MASK_BIT ? MASKING_KEY_BYTES : 0);
  if (bytes.length < headerLength) return null;

  return {
    isFinal: (firstByte & FINAL_BIT) !== 0,
    hasReservedBits: (firstByte & RESERVED_BITS) !== 0,
    opcode: firstByte & OPCODE_BITS,
    maskingKey: bytes.subarray(maskOffset, headerLength),
    headerLength,
    payloadLength: readPayloadLength(view, lengthCode),
  };
}

export function unmaskPayload(payload: Uint8Array, maskingKey: Uint8Array): Uint8Array {
  return payload.map((byte, index) => byte ^ (maskingKey[index % MASKING_KEY_BYTES] ?? 0));
}

/** Encodes an unfragmented, unmasked frame, as a server sends it. */
export function encodeFrame(opcode: number, payload: Uint8Array): Uint8Array {
  const lengthCode = getLengthCode(payload.length);
  const headerLength = getUnmaskedHeaderLength(lengthCode);
  const frame = new Uint8Array(headerLength + payload.length);
  const view = createDataView(frame);
  view.setUint8(0, FINAL_BIT | opcode);
  view.setUint8(1, lengthCode);
  if (lengthCode === LENGTH_CODE_16_BIT) view.setUint16(BASE_HEADER_BYTES, payload.length);
  if (lengthCode === LENGTH_CODE_64_BIT) view.setUint32(BASE_HEADER_BYTES + 4, payload.length);
  frame.set(payload, headerLength);
  return frame;
}

export function encodeCloseFrame(closeCode: number): Uint8Array {
  return encodeFrame(Opcode.close, Uint8Array.of(closeCode >> 8, closeCode & 0xff));
}
