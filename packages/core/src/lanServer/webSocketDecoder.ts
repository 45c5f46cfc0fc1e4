import { concatBytes } from '@noble/hashes/utils.js';
import { strFromU8, strToU8 } from 'fflate';
import type { SocketData } from '../services/index.ts';
import { MAX_FRAGMENT_COUNT } from './limits.ts';
import { CloseCode } from './types.ts';
import {
  createDataView,
  MAX_7_BIT_LENGTH,
  MAX_FRAME_HEADER_BYTES,
  Opcode,
  parseFrameHeader,
  unmaskPayload,
  type FrameHeader,
} from './webSocketFrame.ts';

export type WebSocketEvent =
  | { kind: 'message'; data: SocketData }
  | { kind: 'ping'; payload: Uint8Array }
  /** The client sent a close frame or invalid input. `closeCode` is the code to answer with. */
  | { kind: 'close'; closeCode: number };

export interface WebSocketDecoder {
  /** Emits the events that `bytes` completes. Input after a close event is ignored. */
  decode(bytes: Uint8Array): void;
}

interface PartialFrame {
  header: FrameHeader;
  maskedPayload: Uint8Array;
  receivedBytes: number;
}

interface PartialMessage {
  isText: boolean;
  fragments: Uint8Array[];
  byteCount: number;
}

const CONTROL_OPCODES: readonly number[] = [Opcode.close, Opcode.ping, Opcode.pong];
const DATA_OPCODES: readonly number[] = [Opcode.text, Opcode.binary];

function decodeText(payload: Uint8Array): WebSocketEvent {
  const text = strFromU8(payload);
  // Invalid UTF-8 decodes to U+FFFD. Encoding again tells it from a U+FFFD that the client sent.
  const isValid =
    !text.includes('\uFFFD') || strToU8(text).every((byte, index) => byte === payload[index]);
  return isValid
    ? { kind: 'message', data: text }
    : { kind: 'close', closeCode: CloseCode.invalidPayload };
}

function readCloseCode(payload: Uint8Array): number {
  if (payload.length === 0) return CloseCode.normal;
  if (payload.length === 1) return CloseCode.protocolError;
  const code = createDataView(payload).getUint16(0);
  // RFC 6455 section 7.4 reserves every other code.
  const isValid =
    (code >= 1000 && code <= 1003) ||
    (code >= 1007 && code <= 1014) ||
    (code >= 3000 && code <= 4999);
  return isValid ? code : CloseCode.protocolError;
}

/** Decodes the byte stream that a client sends after the handshake. */
export function createWebSocketDecoder(
  maxMessageBytes: number,
  onEvent: (event: WebSocketEvent) => void,
): WebSocketDecoder {
  let partialHeader: Uint8Array = new Uint8Array(0);
  let frame: PartialFrame | null = null;
  let message: PartialMessage | null = null;
  let isClosed = false;

  function emitEvent(event: WebSocketEvent): void {
    isClosed = event.kind === 'close';
    onEvent(event);
  }

  /** Returns the close code for an invalid `header`, or null if it is valid. */
  function findHeaderError(header: FrameHeader): number | null {
    const { opcode, payloadLength } = header;
    if (header.hasReservedBits || header.maskingKey.length === 0) return CloseCode.protocolError;
    if (CONTROL_OPCODES.includes(opcode)) {
      return header.isFinal && payloadLength <= MAX_7_BIT_LENGTH ? null : CloseCode.protocolError;
    }

    const isExpected = message ? opcode === Opcode.continuation : DATA_OPCODES.includes(opcode);
    if (!isExpected) return CloseCode.protocolError;
    const isTooBig =
      (message?.byteCount ?? 0) + payloadLength > maxMessageBytes ||
      message?.fragments.length === MAX_FRAGMENT_COUNT;
    return isTooBig ? CloseCode.messageTooBig : null;
  }

  function appendFragment(header: FrameHeader, payload: Uint8Array): void {
    message ??= { isText: header.opcode === Opcode.text, fragments: [], byteCount: 0 };
    message.fragments.push(payload);
    message.byteCount += payload.length;
    if (!header.isFinal) return;

    const { isText, fragments } = message;
    const data = concatBytes(...fragments);
    message = null;
    emitEvent(isText ? decodeText(data) : { kind: 'message', data });
  }

  function completeFrame({ header, maskedPayload }: PartialFrame): void {
    const payload = unmaskPayload(maskedPayload, header.maskingKey);
    switch (header.opcode) {
      case Opcode.close:
        return emitEvent({ kind: 'close', closeCode: readCloseCode(payload) });
      case Opcode.ping:
        return emitEvent({ kind: 'ping', payload });
      case Opcode.pong:
        return;
      default:
        return appendFragment(header, payload);
    }
  }

  /** Returns the part of `bytes` that follows the payload. */
  function readPayload(currentFrame: PartialFrame, bytes: Uint8Array): Uint8Array {
    const { maskedPayload, receivedBytes } = currentFrame;
    const chunk = bytes.subarray(0, maskedPayload.length - receivedBytes);
    maskedPayload.set(chunk, receivedBytes);
    currentFrame.receivedBytes += chunk.length;
    if (currentFrame.receivedBytes === maskedPayload.length) {
      frame = null;
      completeFrame(currentFrame);
    }
    return bytes.subarray(chunk.length);
  }

  /** Returns the part of `bytes` that follows the frame. */
  function startFrame(bytes: Uint8Array): Uint8Array {
    const previousLength = partialHeader.length;
    partialHeader = concatBytes(partialHeader, bytes.subarray(0, MAX_FRAME_HEADER_BYTES));
    const header = parseFrameHeader(partialHeader);
    if (!header) return new Uint8Array(0);

    const closeCode = findHeaderError(header);
    if (closeCode !== null) {
      emitEvent({ kind: 'close', closeCode });
      return new Uint8Array(0);
    }

    partialHeader = new Uint8Array(0);
    frame = { header, maskedPayload: new Uint8Array(header.payloadLength), receivedBytes: 0 };
    return readPayload(frame, bytes.subarray(header.headerLength - previousLength));
  }

  return {
    decode(bytes) {
      let remainingBytes = bytes;
      while (remainingBytes.length > 0 && !isClosed) {
        remainingBytes = frame ? readPayload(frame, remainingBytes) : startFrame(remainingBytes);
      }
    },
  };
}
