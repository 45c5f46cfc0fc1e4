import type { SocketData } from '@tableside/core/services';
import {
  createMessageChannel,
  createPlayerView,
  createViewSender,
  type Recipient,
} from '@tableside/core/sessionHost';
import type { TestCore } from './testCore.ts';

const PLAYER: Recipient = { id: 'player', kind: 'player', displayName: 'Player one' };

/** Returns an array that receives, synchronously, every payload that the host sends to `recipient`. */
export function recordPlayerMessages(core: TestCore, recipient = PLAYER): SocketData[] {
  const messages: SocketData[] = [];
  const channel = createMessageChannel(
    {
      remoteAddress: '',
      isWritable: () => true,
      send: (data) => messages.push(data),
      close() {},
    },
    core.services.clock,
  );
  const sendView = createViewSender(channel, core.services.figurePaths);

  sendView(createPlayerView(core.host.tableStore.getState(), recipient));
  core.host.tableStore.subscribe((state) => sendView(createPlayerView(state, recipient)));
  return messages;
}
