import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createTcpServer } from './tcpServer.ts';

const FULL_BUFFER = new Uint8Array(256 * 1024);

/** Accepts one connection from a process that acknowledges writes only on request. */
async function acceptConnection() {
  const acknowledgements = [];
  let listenerId;
  let connection;
  const rpc = {
    $functions: {},
    async listenTcp(id, port) {
      listenerId = id;
      return port;
    },
    writeTcp: () => new Promise((resolve) => acknowledgements.push(resolve)),
  };
  await createTcpServer(rpc).listen(8080, (acceptedConnection) => {
    connection = acceptedConnection;
  });
  rpc.$functions.onTcpConnection(listenerId, 'connection', '127.0.0.1');

  async function acknowledgeWrites() {
    for (const acknowledge of acknowledgements) acknowledge();
    await setImmediate();
  }

  return { connection, acknowledgeWrites };
}

function getWriteStatus(write) {
  return Promise.race([write.then(() => 'resolved'), setImmediate('pending')]);
}

test('a write that fits the relay buffer resolves before it is acknowledged', async () => {
  const { connection } = await acceptConnection();

  expect(await getWriteStatus(connection.write(FULL_BUFFER))).toBe('resolved');
});

test('a write to a full relay buffer stays pending', async () => {
  const { connection } = await acceptConnection();
  await connection.write(FULL_BUFFER);

  expect(await getWriteStatus(connection.write(Uint8Array.of(1)))).toBe('pending');
});

test('an acknowledgement frees the relay buffer', async () => {
  const { connection, acknowledgeWrites } = await acceptConnection();
  await connection.write(FULL_BUFFER);

  await acknowledgeWrites();

  expect(await getWriteStatus(connection.write(FULL_BUFFER))).toBe('resolved');
});
