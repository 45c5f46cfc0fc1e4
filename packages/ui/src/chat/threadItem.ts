import type { ChatMessage, MessageSender, MessageStatus } from '@tableside/core/chat';
import type { ReceivedHandout } from '@tableside/core/playerView';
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
  /** Null unless the message is a handout that can still be opened. */
  attachedHandout: ReceivedHandout | null;
  /** Null until the host has received the message. */
  sentAt: number | null;
  status: MessageStatus | 'rejected';
}

export interface ThreadContext {
  viewer: MessageSender;
  handouts: readonly ReceivedHandout[];
  getImageUri: (imagePath: string) => string;
}

export function createThreadItem(
  { sender, image, handoutId, ...fields }: ChatMessage,
  { viewer, handouts, getImageUri }: ThreadContext,
): ThreadItem {
  return {
    ...fields,
    isOwn: sender === viewer,
    attachedHandout: handouts.find(({ id }) => id === handoutId) ?? null,
    image: image && { uri: getImageUri(image.imagePath), width: image.width, height: image.height },
  };
}
