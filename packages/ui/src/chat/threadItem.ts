import type { ChatMessage, MessageSender, MessageStatus } from '@tableside/core/chat';
import type { ImageSize } from '@tableside/core/services';

export interface ThreadImage extends ImageSize {
  uri: string;
}

/** A stored or unsent message, from the point of view of the device that shows it. */
export interface ThreadItem {
  id: string;
  isOwn: boolean;
  text: string;
  image: ThreadImage | null;
  handoutId: string | null;
  /** Null until the host has received the message. */
  sentAt: number | null;
  status: MessageStatus | 'rejected';
}

export function createThreadItem(
  { sender, image, ...fields }: ChatMessage,
  viewer: MessageSender,
  getImageUri: (imagePath: string) => string,
): ThreadItem {
  return {
    ...fields,
    isOwn: sender === viewer,
    image: image && { uri: getImageUri(image.imagePath), width: image.width, height: image.height },
  };
}
