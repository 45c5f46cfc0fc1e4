import type { ImageSize } from '../services/index.ts';

export const MAX_MESSAGE_LENGTH = 500;
/** The size of a JPEG file that a player sends. */
export const MAX_UPLOAD_BYTES = 400 * 1024;
export const MAX_UPLOAD_EDGE_PX = 1280;
/** The base64 characters in one `image.chunk`, which must fit in `MAX_CLIENT_MESSAGE_BYTES`. */
export const UPLOAD_CHUNK_LENGTH = 16_000;

export type MessageSender = 'gm' | 'player';
export type MessageStatus = 'sending' | 'delivered' | 'read';

export interface MessageImage extends ImageSize {
  imagePath: string;
}

/** One message of a thread, as both of its participants see it. */
export interface ChatMessage {
  id: string;
  sender: MessageSender;
  /** Empty only if the message has an image. */
  text: string;
  image: MessageImage | null;
  /** Refers to a private handout, whose name is in `text`. */
  handoutId: string | null;
  /** The host's time. */
  sentAt: number;
  status: MessageStatus;
}

export function listUnreadMessages(
  messages: readonly ChatMessage[],
  recipient: MessageSender,
): ChatMessage[] {
  return messages.filter(({ sender, status }) => sender !== recipient && status !== 'read');
}
