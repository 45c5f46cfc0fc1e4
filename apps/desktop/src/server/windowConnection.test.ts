import { startLanServer } from '@tableside/core/lanServer';
import { PortInUseError } from '@tableside/core/services';
import { createManualClock } from '@tableside/test';
import { expect, test, vi } from 'vitest';
import { createSocketClient } from '../platform/socketClient.ts';
import { createSqliteDriver } from '../platform/sqlite.ts';
import { createTcpServer } from '../platform/tcpServer.ts';
import { startDesktop } from '../testing/desktopHarness.ts';

async function startWithWindow() {
  const desktop = await startDesktop();
  const firstWindow = await desktop.openWindow();

  async function reloadWindow() {
    firstWindow.socket.terminate();
    return (await desktop.openWindow()).rpc;
  }

  return { ...firstWindow, reloadWindow };
}

function startEchoServer(tcpServer, preferredPort = 0) {
  return startLanServer({
    tcpServer,
    clock: createManualClock(),
    errorReporter: { report: vi.fn() },
    preferredPort,
    maxMessageBytes: 1000,
    handleRequest: async () => ({ status: 200, headers: {}, body: new Uint8Array(200_000) }),
    acceptWebSocket: (socket) => ({ onMessage: socket.send, onDrain() {}, onClose() {} }),
  });
}

test('SQL values keep their types through the relay', async () => {
  const { rpc } = await startWithWindow();
  const database = await createSqliteDriver(rpc).openDatabase('user.sqlite');

  const rows = await database.execute('SELECT ?, ?, ?, ?', ['Zoë 🐉', 1799521200000, 0.1, null]);

  expect(rows).toEqual([['Zoë 🐉', 1799521200000, 0.1, null]]);
});

test("an SQL error rejects with SQLite's message", async () => {
  const { rpc } = await startWithWindow();
  const database = await createSqliteDriver(rpc).openDatabase('user.sqlite');

  await expect(database.execute('SELECT * FROM npcs', [])).rejects.toThrow('no such table: npcs');
});

test('a reload rolls back the open transaction', async () => {
  const { rpc, reloadWindow } = await startWithWindow();
  const database = await createSqliteDriver(rpc).openDatabase('user.sqlite');
  await database.execute('CREATE TABLE npcs AS SELECT 7 AS hp', []);
  await database.execute('BEGIN EXCLUSIVE', []);
  await database.execute('UPDATE npcs SET hp = 0', []);

  const reopenedDatabase = await createSqliteDriver(await reloadWindow()).openDatabase(
    'user.sqlite',
  );

  expect(await reopenedDatabase.execute('SELECT hp FROM npcs', [])).toEqual([[7]]);
});

test("a reload frees the listener's port", async () => {
  const { rpc, reloadWindow } = await startWithWindow();
  const { port } = await startEchoServer(createTcpServer(rpc));

  const listener = await startEchoServer(createTcpServer(await reloadWindow()), port);

  expect(listener.port).toBe(port);
});

test('the LAN server answers HTTP through the relay', async () => {
  const { rpc } = await startWithWindow();
  const { port } = await startEchoServer(createTcpServer(rpc));

  const response = await fetch(`http://127.0.0.1:${port}/`);

  expect((await response.bytes()).length).toBe(200_000);
});

test('listen rejects with PortInUseError through the relay', async () => {
  const tcpServer = createTcpServer((await startWithWindow()).rpc);
  const { port } = await startEchoServer(tcpServer);

  await expect(tcpServer.listen(port, vi.fn())).rejects.toThrow(PortInUseError);
});

test('the socket client exchanges messages with a LAN server', async () => {
  const { rpc } = await startWithWindow();
  const { port } = await startEchoServer(createTcpServer(rpc));
  const messages = [];

  const socket = createSocketClient(rpc).connect(`ws://127.0.0.1:${port}/socket`, {
    onOpen: () => ['join', Uint8Array.of(1)].forEach((data) => socket.send(data)),
    onMessage: (data) => messages.push(data),
    onClose() {},
  });

  await expect.poll(() => messages).toEqual(['join', Uint8Array.of(1)]);
});

test('the socket client reports an invalid URL as a close', async () => {
  const { rpc } = await startWithWindow();
  const onClose = vi.fn();

  createSocketClient(rpc).connect('not a URL', { onClose });

  await expect.poll(() => onClose.mock.calls.length).toBe(1);
});

test('listAddresses returns the addresses of the networkInterfaces option', async () => {
  const { rpc } = await startWithWindow();

  expect(await rpc.listAddresses()).toEqual([{ interfaceName: 'en0', address: '192.0.2.1' }]);
});

test('a call with an invalid argument rejects', async () => {
  const { rpc } = await startWithWindow();

  await expect(createSqliteDriver(rpc).openContentPack('unknown')).rejects.toThrow(
    'invalid arguments for openContentPack',
  );
});

test('a malformed message closes the control socket', async () => {
  const { socket, closed } = await startWithWindow();

  socket.send('not MessagePack');

  expect((await closed)[0]).toBe(1006);
});
