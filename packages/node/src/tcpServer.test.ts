import { connect, Server } from 'node:net';
import { text } from 'node:stream/consumers';
import { PortInUseError } from '@tableside/core/services';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createNodeTcpServer } from './tcpServer.ts';

const tcpServer = createNodeTcpServer('127.0.0.1');

async function openConnection() {
  const handlers = { onData: vi.fn(), onClose: vi.fn() };
  const accepted = Promise.withResolvers();
  const listener = await tcpServer.listen(0, (connection) => {
    accepted.resolve(connection);
    return handlers;
  });
  onTestFinished(listener.close);
  const client = connect(listener.port, '127.0.0.1');
  return { listener, handlers, client, connection: await accepted.promise };
}

test("onData receives the client's bytes", async () => {
  const { client, handlers } = await openConnection();

  client.write(Uint8Array.of(1, 2));

  await expect.poll(() => handlers.onData.mock.calls).toEqual([[Buffer.of(1, 2)]]);
});

test('end sends finalBytes after earlier writes', async () => {
  const { client, connection } = await openConnection();

  void connection.write(Buffer.from('first '));
  connection.end(Buffer.from('last'));

  expect(await text(client)).toBe('first last');
});

test('onClose is called once after a reset', async () => {
  const { client, handlers } = await openConnection();

  client.resetAndDestroy();

  await expect.poll(() => handlers.onClose.mock.calls.length).toBe(1);
});

test('write resolves on a destroyed connection', async () => {
  const { connection } = await openConnection();

  connection.destroy();

  await expect(connection.write(Uint8Array.of(1))).resolves.toBeUndefined();
});

test('close resolves after the onClose of each connection', async () => {
  const { listener, handlers } = await openConnection();

  await listener.close();

  expect(handlers.onClose).toHaveBeenCalledOnce();
});

test('listen rejects with PortInUseError if the port is taken', async () => {
  const { listener } = await openConnection();

  await expect(tcpServer.listen(listener.port, vi.fn())).rejects.toThrow(PortInUseError);
});

test('an accept error does not throw', async () => {
  const listen = vi.spyOn(Server.prototype, 'listen');
  onTestFinished(() => listen.mockRestore());
  await openConnection();
  const [server] = listen.mock.contexts;

  expect(() => server.emit('error', new Error('accept EMFILE'))).not.toThrow();
});
