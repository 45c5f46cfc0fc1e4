import type { SocketData } from '../services/index.ts';
import type { SequencedHostMessage } from './hostMessages.ts';
import { decodeTileMessage, encodeTileMessage } from './tileCodec.ts';

// The clocks of two devices can differ by any amount, so a message's `endsAt` is transmitted as
// `ttl`, the remaining milliseconds.

export function serializeHostMessage(message: SequencedHostMessage, now: number): SocketData {
  if (message.t === 'canvas.tile') return encodeTileMessage(message);
  if (!('endsAt' in message)) return JSON.stringify(message);
  const { endsAt, ...fields } = message;
  return JSON.stringify({ ...fields, ttl: endsAt === null ? null : Math.max(0, endsAt - now) });
}

export function parseHostMessage(data: SocketData, now: number): SequencedHostMessage {
  if (typeof data !== 'string') return decodeTileMessage(data);
  const { ttl, ...fields } = JSON.parse(data) as { ttl?: number | null };
  if (ttl === undefined) return fields as SequencedHostMessage;
  return { ...fields, endsAt: ttl === null ? null : now + ttl } as SequencedHostMessage;
}
