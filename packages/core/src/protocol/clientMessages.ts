import { z } from 'zod';
import { MAX_MESSAGE_LENGTH } from '../chat/index.ts';
import { DEVICE_KINDS } from '../pairing/index.ts';
import { INITIATIVE_RANGE } from '../playerView/index.ts';
import { createIntegerSchema, createTextSchema, nameSchema } from '../validation/index.ts';
import { PROTOCOL_VERSION } from './constants.ts';

const handshakeMessageSchema = z.discriminatedUnion('t', [
  z.object({
    t: z.literal('join'),
    v: z.literal(PROTOCOL_VERSION),
    sessionCode: z.string(),
    kind: z.enum(DEVICE_KINDS),
    displayName: nameSchema,
  }),
  z.object({ t: z.literal('resume'), v: z.literal(PROTOCOL_VERSION), deviceToken: z.string() }),
]);

// Only `v` is stable between protocol versions, so nothing else in such a message is read.
const otherVersionSchema = z.object({ v: z.number().refine((v) => v !== PROTOCOL_VERSION) });

const idSchema = z.uuid();

const playerRequestSchema = z.discriminatedUnion('t', [
  z.object({ t: z.literal('msg'), id: idSchema, text: createTextSchema(MAX_MESSAGE_LENGTH) }),
  z.object({ t: z.literal('image.chunk'), id: idSchema, index: z.int().min(0), data: z.base64() }),
  z.object({ t: z.literal('xcard'), id: idSchema }),
  z.object({ t: z.literal('ready'), id: idSchema, breakId: idSchema, ok: z.boolean() }),
  z.object({
    t: z.literal('initiative'),
    id: idSchema,
    requestId: idSchema,
    initiative: createIntegerSchema(INITIATIVE_RANGE.min, INITIATIVE_RANGE.max),
  }),
]);

const deviceMessageSchema = z.discriminatedUnion('t', [
  z.object({ t: z.literal('ping') }),
  z.object({ t: z.literal('leave') }),
  z.object({
    t: z.literal('receipt'),
    lastMessageId: idSchema,
    status: z.enum(['delivered', 'read']),
  }),
  playerRequestSchema,
]);

/** The first message on a connection. */
export type HandshakeMessage = z.infer<typeof handshakeMessageSchema>;
/** A message from an authenticated device. */
export type DeviceMessage = z.infer<typeof deviceMessageSchema>;
export type ReceiptMessage = Extract<DeviceMessage, { t: 'receipt' }>;
/** A message that only a player may send, and that the host answers with `ack`. */
export type PlayerRequest = z.infer<typeof playerRequestSchema>;
export type PlayerRequestOf<Type> = Extract<PlayerRequest, { t: Type }>;

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function parseHandshakeMessage(text: string): HandshakeMessage | 'versionMismatch' | null {
  const value = parseJson(text);
  if (otherVersionSchema.safeParse(value).success) return 'versionMismatch';
  return handshakeMessageSchema.safeParse(value).data ?? null;
}

export function parseDeviceMessage(text: string): DeviceMessage | null {
  return deviceMessageSchema.safeParse(parseJson(text)).data ?? null;
}
