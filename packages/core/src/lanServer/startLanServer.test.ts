import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { createNodeTcpServer } from '@tableside/node';
import { createManualClock } from '@tableside/test';
import { strToU8 } from 'fflate';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { startLanServer } from './index.ts';

function throwError() {
  throw new Error('handler failed');
}

/** By default the server answers each request with its path and echoes each message. */
async function startServer({ onMessage = (socket, data) => socket.send(data), ...options } = {}) {
  const errorMessages = [];
  const onClose = vi.fn();
  const agent = new Agent({ keepAlive: true });
  const { port, close } = await startLanServer({
    tcpServer: createNodeTcpServer('127.0.0.1'),
    clock: createManualClock(),
    errorReporter: { report: (error) => errorMessages.push(error.message) },
    preferredPort: 0,
    maxMessageBytes: 100_000,
    handleRequest: async ({ path }) => ({ status: 200, headers: {}, body: strToU8(path) }),
    acceptWebSocket: (socket) => ({
      onMessage: (data) => onMessage(socket, data),
      onDrain() {},
      onClose,
    }),
    ...options,
  });
  onTestFinished(close);

  async function sendRequest(path, requestOptions) {
    const clientRequest = request({
      host: '127.0.0.1',
      port,
      path,
      agent,
      ...requestOptions,
    }).end();
    const [response] = await once(clientRequest, 'response');
    const { statusCode, headers } = response;
    return {
      statusCode,
      headers,
      body: await text(response),
      isReused: clientRequest.reusedSocket,
    };
  }

  async function connect({ path = '/socket', ...clientOptions } = {}) {
    const client = new WebSocket(`ws://127.0.0.1:${port}${path}`, clientOptions);
    await once(client, 'open');
    return client;
  }

  return { port, errorMessages, onClose, sendRequest, connect };
}

async function sendAndReceive(client, data) {
  client.send(data);
  const [reply] = await once(client, 'message');
  return reply.toString();
}

async function sendAndGetCloseCode(client, data) {
  client.send(data);
  const [closeCode] = await once(client, 'close');
  return closeCode;
}

test('GET returns the response of handleRequest', async () => {
  const { sendRequest } = await startServer();

  expect(await sendRequest('/map?size=2')).toMatchObject({ statusCode: 200, body: '/map' });
});

test('HEAD returns the length without the body', async () => {
  const { sendRequest } = await startServer();

  expect(await sendRequest('/map', { method: 'HEAD' })).toMatchObject({
    headers: { 'content-length': '4' },
    body: '',
  });
});

test('a second request reuses the connection', async () => {
  const { sendRequest } = await startServer();
  await sendRequest('/first');

  expect(await sendRequest('/second')).toMatchObject({ body: '/second', isReused: true });
});

test('a 3 MB body arrives whole before Connection: close takes effect', async () => {
  const { sendRequest } = await startServer({
    handleRequest: async () => ({ status: 200, headers: {}, body: new Uint8Array(3_000_000) }),
  });

  const { body } = await sendRequest('/', { headers: { Connection: 'close' } });

  expect(body.length).toBe(3_000_000);
});

test('a throwing handleRequest gives status 500', async () => {
  const { sendRequest } = await startServer({ handleRequest: throwError });

  expect(await sendRequest('/')).toMatchObject({ statusCode: 500 });
});

test('a header value with a line break is reported instead of sent', async () => {
  const { sendRequest, errorMessages } = await startServer({
    handleRequest: async () => ({ status: 200, headers: { ETag: 'a\nB: c' }, body: strToU8('') }),
  });

  expect((await sendRequest('/')).headers).toEqual({ 'content-length': '0', connection: 'close' });
  expect(errorMessages).toEqual(['header "ETag: a\\nB: c" contains a line break']);
});

test.each([0, 125, 126, 65_535, 65_536])('a message of %i bytes is echoed', async (length) => {
  const client = await (await startServer()).connect();

  expect(await sendAndReceive(client, 'a'.repeat(length))).toBe('a'.repeat(length));
});

test('a binary message stays binary', async () => {
  const client = await (await startServer()).connect();

  client.send(Uint8Array.of(0, 255));

  expect(await once(client, 'message')).toEqual([Buffer.of(0, 255), true]);
});

test('a fragmented message is reassembled', async () => {
  const client = await (await startServer()).connect();

  client.send('dra', { fin: false });

  expect(await sendAndReceive(client, 'gon 🐉')).toBe('dragon 🐉');
});

test('a ping is answered with its payload', async () => {
  const client = await (await startServer()).connect();

  client.ping('42');

  expect(await once(client, 'pong')).toEqual([Buffer.from('42')]);
});

test('close sends the queued messages first', async () => {
  const { connect } = await startServer({
    onMessage(socket) {
      socket.send(new Uint8Array(500_000));
      socket.close(4000);
    },
  });
  const client = await connect();
  const lengths = [];
  client.on('message', (data) => lengths.push(data.length));

  const closeCode = await sendAndGetCloseCode(client, 'go');

  expect({ lengths, closeCode }).toEqual({ lengths: [500_000], closeCode: 4000 });
});

test.each(['close', 'terminate'])(
  "onClose is called once after the client's %s()",
  async (method) => {
    const { connect, onClose } = await startServer();

    (await connect())[method]();

    await expect.poll(() => onClose.mock.calls.length).toBe(1);
  },
);

test('a message over maxMessageBytes closes with code 1009', async () => {
  const client = await (await startServer()).connect();

  expect(await sendAndGetCloseCode(client, new Uint8Array(100_001))).toBe(1009);
});

test('a throwing onMessage closes only its own connection', async () => {
  const { connect } = await startServer({
    onMessage: (socket, data) => (data === 'fail' ? throwError() : socket.send(data)),
  });
  const [failingClient, otherClient] = [await connect(), await connect()];

  expect(await sendAndGetCloseCode(failingClient, 'fail')).toBe(1011);
  expect(await sendAndReceive(otherClient, 'hello')).toBe('hello');
});

test('an error in acceptWebSocket is reported', async () => {
  const { connect, errorMessages } = await startServer({ acceptWebSocket: throwError });

  await connect();

  expect(errorMessages).toEqual(['handler failed']);
});

test('an upgrade whose Origin matches Host is accepted', async () => {
  const { connect, port } = await startServer();

  const client = await connect({ origin: `http://127.0.0.1:${port}` });

  expect(await sendAndReceive(client, 'hello')).toBe('hello');
});

test.each([
  [{ origin: 'http://other.test' }, 403],
  [{ origin: 'http://127.0.0.1:1' }, 403],
  [{ origin: 'null' }, 403],
  [{ path: '/other' }, 404],
  [{ protocolVersion: 8 }, 400],
])('an upgrade with %j gets status %i', async (clientOptions, status) => {
  const { connect } = await startServer();

  await expect(connect(clientOptions)).rejects.toThrow(`Unexpected server response: ${status}`);
});
