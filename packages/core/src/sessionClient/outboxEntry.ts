import { UPLOAD_CHUNK_LENGTH, type UploadImage } from '../chat/index.ts';
import type { PlayerRequest } from '../protocol/index.ts';

/** The unsent messages and images of one device. A browser stores about 5 MB for each origin. */
export const MAX_UNSENT_MESSAGE_COUNT = 50;
export const MAX_UNSENT_IMAGE_COUNT = 3;

/** A request that the host has not acknowledged. */
export interface OutboxEntry {
  /** Orders the stored entries. */
  position: number;
  request: Exclude<PlayerRequest, { t: 'image.chunk' }>;
  image: UploadImage | null;
  /** The host refused it. It stays until the player discards it. */
  isRejected: boolean;
}

/** Stores each entry under its own key, so that two browser tabs never overwrite each other's. */
export interface OutboxStorage {
  readonly storedEntries: readonly OutboxEntry[];
  saveEntry(entry: OutboxEntry): void;
  deleteEntry(requestId: string): void;
}

export function canQueueMessage(entries: readonly OutboxEntry[], hasImage: boolean): boolean {
  const messageCount = entries.filter(({ request }) => request.t === 'msg').length;
  const imageCount = entries.filter(({ image }) => image !== null).length;
  if (hasImage && imageCount >= MAX_UNSENT_IMAGE_COUNT) return false;
  return messageCount < MAX_UNSENT_MESSAGE_COUNT;
}

/** Returns the chunk at `index` of the entry's image or, after the last chunk, its request. */
export function getRequestAtIndex({ request, image }: OutboxEntry, index: number): PlayerRequest {
  const data = image?.base64.slice(index * UPLOAD_CHUNK_LENGTH, (index + 1) * UPLOAD_CHUNK_LENGTH);
  return data ? { t: 'image.chunk', id: request.id, index, data } : request;
}

/** Requests of one type are sent in order. No type waits for another, so nothing delays an X-card. */
export function selectSendableEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
  const firstEntries = new Map<string, OutboxEntry>();
  for (const entry of entries) {
    if (!entry.isRejected && !firstEntries.has(entry.request.t)) {
      firstEntries.set(entry.request.t, entry);
    }
  }
  return [...firstEntries.values()];
}
