import { z } from 'zod';
import { DEVICE_KINDS } from '../pairing/index.ts';
import { nameSchema } from '../validation/index.ts';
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

const deviceMessageSchema = z.discriminatedUnion('t', [
  z.object({ t: z.literal('ping') }),
  z.object({ t: z.literal('leave') }),
]);

/** The first message on a connection. */
export type HandshakeMessage = z.infer<typeof handshakeMessageSchema>;
/** A message from an authenticated device. */
export type DeviceMessage = z.infer<typeof deviceMessageSchema>;

function parseJson(text: string): unknown {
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
