import { and, eq, isNotNull, lte, ne } from 'drizzle-orm';
import {
  MAX_MESSAGE_LENGTH,
  type MessageImage,
  type MessageSender,
  type MessageStatus,
} from '../chat/index.ts';
import { defineCommand } from '../commands/index.ts';
import { createId } from '../random/index.ts';
import { pairedDeviceTable } from '../tableSession/index.ts';
import { createTextSchema } from '../validation/index.ts';
import { messageTable } from './tables.ts';

const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH);

export interface MessageDraft {
  deviceId: string;
  text: string;
  image: MessageImage | null;
}

function parseDraft({ deviceId, text, image }: MessageDraft): MessageDraft {
  return {
    deviceId,
    text: messageTextSchema.min(image ? 0 : 1).parse(text),
    image: image && { imagePath: image.imagePath, width: image.width, height: image.height },
  };
}

export const sendGmMessage = defineCommand({
  topics: ['messages'],
  async execute({ transaction, now, random }, draft: MessageDraft): Promise<void> {
    await transaction.insert(messageTable).values({
      ...parseDraft(draft),
      id: createId(random),
      sender: 'gm',
      sentAt: now,
      status: 'sending',
    });
  },
});

/** Does nothing if the thread already has a message with this `id`. */
export const storePlayerMessage = defineCommand({
  topics: ['messages'],
  isAllowedWhenLocked: true,
  async execute({ transaction, now }, input: MessageDraft & { id: string }): Promise<void> {
    await transaction
      .insert(messageTable)
      .values({
        ...parseDraft(input),
        id: input.id,
        sender: 'player',
        sentAt: now,
        status: 'delivered',
      })
      .onConflictDoNothing();
  },
});

export interface MessageReceipt {
  deviceId: string;
  sender: MessageSender;
  lastMessageId: string;
  status: Exclude<MessageStatus, 'sending'>;
}

/** Advances the messages from `sender`, up to and including `lastMessageId`, to `status`. */
export const markMessages = defineCommand({
  topics: ['messages'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, receipt: MessageReceipt): Promise<void> {
    const isInThread = eq(messageTable.deviceId, receipt.deviceId);
    const lastPosition = transaction
      .select({ position: messageTable.position })
      .from(messageTable)
      .where(and(isInThread, eq(messageTable.id, receipt.lastMessageId)));
    await transaction
      .update(messageTable)
      .set({ status: receipt.status })
      .where(
        and(
          isInThread,
          eq(messageTable.sender, receipt.sender),
          ne(messageTable.status, 'read'),
          lte(messageTable.position, lastPosition),
        ),
      );
  },
});

/** Deletes a device that has left the table, with its thread. */
export const deleteRemovedDevice = defineCommand({
  topics: ['messages'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, deviceId: string): Promise<void> {
    await transaction
      .delete(pairedDeviceTable)
      .where(and(eq(pairedDeviceTable.id, deviceId), isNotNull(pairedDeviceTable.removedAt)));
  },
});
