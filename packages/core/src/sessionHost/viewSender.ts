import type { FigurePaths } from '../art/index.ts';
import type { PlayerView } from '../playerView/index.ts';
import {
  applyViewMessage,
  createSnapshot,
  getMaxViewMessageCount,
  getNextViewMessage,
  type ViewReplica,
} from '../protocol/index.ts';
import type { MessageChannel } from './messageChannel.ts';

export type SendView = (view: PlayerView) => void;

/**
 * The returned function sends messages until the client has `view` or the socket is full; call it
 * again on drain. Nothing is queued, so a slow client skips states that are no longer current.
 * It throws if the replica does not converge, counting across calls with the same `view` object.
 */
export function createViewSender(
  channel: Pick<MessageChannel, 'isWritable' | 'send'>,
  figurePaths: FigurePaths,
): SendView {
  let replica: ViewReplica | undefined;
  let isSynced = false;
  let targetView: PlayerView | undefined;
  let messageCount = 0;

  return (view) => {
    if (view !== targetView) {
      targetView = view;
      messageCount = 0;
    }
    if (replica === undefined) {
      replica = createSnapshot(view, figurePaths);
      channel.send({ t: 'snapshot', ...replica });
    }

    while (channel.isWritable()) {
      const message = getNextViewMessage(replica, view, figurePaths);
      if (message === null) {
        // The views are equal by value. Sharing references makes the next comparison cheap.
        replica = { ...replica, view };
        if (!isSynced) channel.send({ t: 'synced' });
        isSynced = true;
        return;
      }
      if (messageCount >= getMaxViewMessageCount(view)) {
        throw new Error(
          `replica differs from view after ${messageCount} messages: message.t is "${message.t}"`,
        );
      }
      messageCount += 1;
      replica = applyViewMessage(replica, message);
      channel.send(message);
    }
  };
}
