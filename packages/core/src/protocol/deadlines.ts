import type { SequencedHostMessage } from './hostMessages.ts';

// The clocks of two devices can differ by any amount, so a message's `endsAt` is transmitted as
// `ttl`, the remaining milliseconds.

export function serializeHostMessage(message: SequencedHostMessage, now: number): string {
  if (!('endsAt' in message)) return JSON.stringify(message);
  const { endsAt, ...fields } = message;
  return JSON.stringify({ ...fields, ttl: endsAt === null ? null : Math.max(0, endsAt - now) });
}

export function parseHostMessage(text: string, now: number): SequencedHostMessage {
  const { ttl, ...fields } = JSON.parse(text) as { ttl?: number | null };
  if (ttl === undefined) return fields as SequencedHostMessage;
  return { ...fields, endsAt: ttl === null ? null : now + ttl } as SequencedHostMessage;
}
