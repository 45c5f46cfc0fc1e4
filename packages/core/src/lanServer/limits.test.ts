import { createManualClock } from '@tableside/test';
import { strFromU8, strToU8 } from 'fflate';
import { expect, test, vi } from 'vitest';
import { PortInUseError } from '../services/index.ts';
import { startLanServer } from './index.ts';
import { encodeClientFrame, listSplits, UPGRADE_REQUEST } from './testing/clientBytes.ts';

const GET_REQUEST = 'GET / HTTP/1.1\r\n\r\n';

function flushPromises() {
  return new Promise(setImmediate);
}

/** An in-memory client. The server's writes stay in flight until `completeWrites`. */
function connectClient(acceptConnection, remoteAddress) {
  const pendingWrites = [];
  const client = {
    state: 'open',
    receivedText: '',
    send: (data) =>
      handlers.onData(typeof data === 'string' ? strToU8(data) : Uint8Array.from(data)),
    close: () => handlers.onClose(),
    async completeWrites() {
      await flushPromises();
      for (const resolve of pendingWrites.splice(0)) resolve();
      await flushPromises();
    },
  };
  const handlers = acceptConnection({
    remoteAddress,
    write(bytes) {
      client.receivedText += strFromU8(bytes, true);
      return new Promise((resolve) => pendingWrites.push(resolve));
    },
    end(bytes) {
      client.receivedText += strFromU8(bytes, true);
      client.state = 'ended';
    },
    destroy: () => (client.state = 'destroyed'),
  });
  return client;
}

async function startServer({ isPortTaken = () => false } = {}) {
  const clock = createManualClock();
  const sockets = [];
  const handlers = { onMessage: vi.fn(), onDrain: vi.fn(), onClose: vi.fn() };
  let acceptConnection;
  const { port } = await startLanServer({
    tcpServer: {
      async listen(port, accept) {
        if (isPortTaken(port)) throw new PortInUseError(port);
        acceptConnection = accept;
        return { port };
      },
    },
    clock,
    errorReporter: { report: (error) => expect.unreachable(error) },
    preferredPort: 4747,
    maxMessageBytes: 1000,
    handleRequest: async ({ path }) => ({ status: 200, headers: {}, body: strToU8(`<${path}>`) }),
    acceptWebSocket(socket) {
      sockets.push(socket);
      return handlers;
    },
  });
  const connect = (address = '192.0.2.1') => connectClient(acceptConnection, address);

  async function openWebSocket() {
    const client = connect();
    client.send(UPGRADE_REQUEST);
    await client.completeWrites();
    client.receivedText = '';
    return { client, socket: sockets.at(-1) };
  }

  return { port, clock, handlers, connect, openWebSocket };
}

async function startWithWebSocket() {
  const server = await startServer();
  return { ...server, ...(await server.openWebSocket()) };
}

test('the server listens on the next free port', async () => {
  const { port } = await startServer({ isPortTaken: (port) => port < 4749 });

  expect(port).toBe(4749);
});

test('startLanServer rejects after 100 ports that are in use', async () => {
  await expect(startServer({ isPortTaken: () => true })).rejects.toThrow('port 4846 is in use');
});

test('a message after the handshake arrives wherever the stream is split', async () => {
  const bytes = Uint8Array.of(...strToU8(UPGRADE_REQUEST), ...encodeClientFrame(0x81, 'join'));

  for (const chunks of listSplits(bytes)) {
    const { connect, handlers } = await startServer();
    chunks.forEach(connect().send);

    expect(handlers.onMessage.mock.calls).toEqual([['join']]);
  }
});

test('pipelined requests are answered in order', async () => {
  const client = (await startServer()).connect();

  client.send('GET /first HTTP/1.1\r\n\r\nGET /sec');
  client.send('ond HTTP/1.1\r\n\r\n');
  await flushPromises();

  expect(client.receivedText.match(/<.+?>/g)).toEqual(['</first>', '</second>']);
});

test('more than 16 KiB of pipelined requests disconnects the client', async () => {
  const client = (await startServer()).connect();

  client.send(GET_REQUEST);
  client.send(GET_REQUEST.repeat(1000));

  expect(client.state).toBe('destroyed');
});

test('a request that is incomplete after 10 s gets status 408', async () => {
  const { connect, clock } = await startServer();
  const client = connect();

  client.send('GET / HTTP/1.1\r\n');
  clock.advance(9999);
  client.send('Host');
  clock.advance(1);

  expect(client.receivedText).toMatch(/^HTTP\/1.1 408 /);
});

test('an HTTP connection closes 30 s after its last response', async () => {
  const { connect, clock } = await startServer();
  const client = connect();
  clock.advance(20_000);
  client.send(GET_REQUEST);
  await client.completeWrites();

  clock.advance(29_999);
  expect(client.state).toBe('open');
  clock.advance(1);
  expect(client.state).toBe('ended');
});

test('a WebSocket outlives the HTTP timeouts', async () => {
  const { client, clock } = await startWithWebSocket();

  clock.advance(600_000);

  expect(client.state).toBe('open');
});

test('a client that ignores the close is destroyed after 5 s', async () => {
  const { client, socket, clock } = await startWithWebSocket();

  socket.close(1000);
  clock.advance(5000);

  expect(client.state).toBe('destroyed');
});

test('no message is delivered after close', async () => {
  const { client, socket, handlers } = await startWithWebSocket();
  handlers.onMessage.mockImplementation(() => socket.close(1008));

  client.send([...encodeClientFrame(0x81, 'first'), ...encodeClientFrame(0x81, 'second')]);

  expect(handlers.onMessage.mock.calls).toEqual([['first']]);
});

test('the connection limit of 64 applies to each address separately', async () => {
  const { connect } = await startServer();
  for (let index = 0; index < 63; index += 1) connect();

  const states = [connect(), connect(), connect('192.0.2.2')].map((client) => client.state);

  expect(states).toEqual(['open', 'destroyed', 'open']);
});

test('a closed connection no longer counts towards the limit', async () => {
  const { connect } = await startServer();
  for (let index = 0; index < 64; index += 1) connect().close();

  expect(connect().state).toBe('open');
});

test('the 257th connection is refused', async () => {
  const { connect } = await startServer();
  for (let index = 0; index < 256; index += 1) connect(`192.0.2.${index}`);

  expect(connect('198.51.100.1').state).toBe('destroyed');
});

test('send on an idle socket writes synchronously', async () => {
  const { client, socket } = await startWithWebSocket();

  socket.send('blank');

  expect(client.receivedText).toBe('\x81\x05blank');
});

test('at most 16 KiB are in flight', async () => {
  const { client, socket } = await startWithWebSocket();

  socket.send(new Uint8Array(10_000));
  socket.send(new Uint8Array(100_000));

  expect(client.receivedText).toHaveLength(16_384);
});

test('onDrain is called when the socket becomes writable again', async () => {
  const { client, socket, handlers } = await startWithWebSocket();
  socket.send(new Uint8Array(40_000));

  await client.completeWrites();
  expect([socket.isWritable(), handlers.onDrain.mock.calls.length]).toEqual([false, 0]);
  await client.completeWrites();
  expect([socket.isWritable(), handlers.onDrain.mock.calls.length]).toEqual([true, 1]);
});

test('a client that reads nothing for 15 s is disconnected', async () => {
  const { client, socket, clock } = await startWithWebSocket();

  socket.send(new Uint8Array(100_000));
  clock.advance(10_000);
  socket.send('more');
  clock.advance(5000);

  expect(client.state).toBe('destroyed');
});

test('a slow client stays connected while it makes progress', async () => {
  const { client, socket, clock } = await startWithWebSocket();

  socket.send(new Uint8Array(100_000));
  clock.advance(14_000);
  await client.completeWrites();
  clock.advance(14_000);

  expect(client.state).toBe('open');
});

test('a client with more than 16 MiB queued is disconnected', async () => {
  const { client, socket } = await startWithWebSocket();

  for (let index = 0; index < 18; index += 1) socket.send(new Uint8Array(1024 * 1024));

  expect(client.state).toBe('destroyed');
});

test('a stalled client does not delay another', async () => {
  const { socket: stalledSocket, openWebSocket } = await startWithWebSocket();
  const { client, socket } = await openWebSocket();

  stalledSocket.send(new Uint8Array(1_000_000));
  socket.send('blank');

  expect(client.receivedText).toBe('\x81\x05blank');
});

test('only the latest ping is answered after a stall', async () => {
  const { client, socket } = await startWithWebSocket();
  socket.send(new Uint8Array(20_000));

  client.send([...encodeClientFrame(0x89, 'first'), ...encodeClientFrame(0x89, 'latest')]);
  await client.completeWrites();

  expect(client.receivedText.match(/first|latest/g)).toEqual(['latest']);
});
