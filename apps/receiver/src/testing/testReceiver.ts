import path from 'node:path';
import { createSeededRandom } from '@tableside/core/random';
import type { ReceiverInvitation } from '@tableside/core/receiverPairing';
import { webSocketClient } from '@tableside/core/services';
import { createNodeSecureStore, createNodeTcpServer } from '@tableside/node';
import {
  addCleanup,
  createManualClock,
  createTemporaryDirectory,
  LOOPBACK_HOST,
  type ManualClock,
} from '@tableside/test';
import { startReceiver, type Receiver } from '../receiver.ts';

// It differs from the seed of a test host, so that the two have different codes.
const RANDOM_SEED = 2;

export interface TestReceiver extends Receiver {
  readonly clock: ManualClock;
  readonly dataDirectory: string;
  /** Returns the URL that the browser was last told to show. */
  getShownUrl(): string;
  /** Reads the code from the page on screen. */
  readInvitation(): Promise<ReceiverInvitation>;
}

/** Starts a receiver on loopback, with a launcher that starts no browser. */
export async function startTestReceiver(
  dataDirectory = createTemporaryDirectory(),
): Promise<TestReceiver> {
  const clock = createManualClock();
  let shownUrl = '';
  const receiver = await startReceiver(0, {
    browserLauncher: { showPage: (url) => (shownUrl = url), close() {} },
    secureStore: createNodeSecureStore(path.join(dataDirectory, 'pairing.json')),
    tcpServer: createNodeTcpServer(LOOPBACK_HOST),
    networkInterfaces: {
      listAddresses: async () => [{ interfaceName: 'eth0', address: LOOPBACK_HOST }],
    },
    socketClient: webSocketClient,
    clock,
    random: createSeededRandom(RANDOM_SEED),
    errorReporter: { report: console.error },
  });
  addCleanup(receiver.close);

  return {
    ...receiver,
    clock,
    dataDirectory,
    getShownUrl: () => shownUrl,
    async readInvitation() {
      const html = await (await fetch(shownUrl)).text();
      const receiverCode = /class="code">(\w+)</.exec(html)?.[1];
      if (!receiverCode) throw new Error(`the page at ${shownUrl} shows no code`);
      return { address: { host: LOOPBACK_HOST, port: receiver.port }, receiverCode };
    },
  };
}
