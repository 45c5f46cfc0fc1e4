import { once } from 'node:events';
import { get } from 'node:http';
import { expect, test } from 'vitest';
import { createFileStore } from '../platform/fileStore.ts';
import { startDesktop } from '../testing/desktopHarness.ts';

const IMAGE_PATH = 'images/00000000-0000-4000-8000-000000000000.png';

async function startWithFile(relativePath) {
  const { openWindow, origin, secret } = await startDesktop();
  const fileStore = createFileStore((await openWindow()).rpc, origin, secret);
  await fileStore.writeFile(relativePath, Uint8Array.of(1, 2, 3));
  return new URL(fileStore.getUri(relativePath));
}

test('the page may load resources only from its own origin', async () => {
  const response = await fetch((await startDesktop()).url);

  expect(response.headers.get('content-security-policy')).toContain(
    "default-src 'self' blob: data:;",
  );
});

test('a request with a foreign Host gets status 403', async () => {
  const { origin } = await startDesktop();

  const [response] = await once(get(origin, { headers: { Host: 'other.test' } }), 'response');

  expect(response.statusCode).toBe(403);
});

test.each([
  ['no Origin', { origin: undefined }],
  ['a foreign Origin', { origin: 'http://other.test' }],
  ['the Origin of another local port', { origin: 'http://127.0.0.1:1' }],
  ['a foreign Host', { origin: 'http://other.test', headers: { Host: 'other.test' } }],
])('a control socket with %s gets status 403', async (_description, options) => {
  const [error] = await once((await startDesktop()).openSocket(options), 'error');

  expect(error.message).toBe('Unexpected server response: 403');
});

test("a control socket with another launch's secret closes with code 4001", async () => {
  const [desktop, { secret }] = [await startDesktop(), await startDesktop()];

  const [closeCode] = await once(desktop.openSocket({ secret }), 'close');

  expect(closeCode).toBe(4001);
});

test('a second window closes with code 4002', async () => {
  const { openWindow } = await startDesktop({ reloadTimeoutMs: 0 });
  await openWindow();

  const [closeCode] = await (await openWindow()).closed;

  expect(closeCode).toBe(4002);
});

test('a reloaded window that connects before the old one closes is accepted', async () => {
  const { openWindow, openSocket } = await startDesktop();
  const oldWindow = await openWindow();
  const socket = openSocket();
  await once(socket, 'open');

  oldWindow.socket.close();

  expect(String((await once(socket, 'message'))[0])).toBe('ready');
});

test('getUri returns a URI that serves the image', async () => {
  const response = await fetch(await startWithFile(IMAGE_PATH));

  expect(await response.bytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test('an image URI without the secret gets status 403', async () => {
  const uri = await startWithFile(IMAGE_PATH);
  uri.search = '';

  expect((await fetch(uri)).status).toBe(403);
});

test('a file that is not an image gets status 404', async () => {
  expect((await fetch(await startWithFile('notes.html'))).status).toBe(404);
});

test('getUri returns a URI that serves an exported archive', async () => {
  const response = await fetch(await startWithFile('exports/Król 2.tableside'));

  expect(await response.bytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test('an archive path that leaves the exports directory gets status 404', async () => {
  const uri = await startWithFile('notes.html');
  uri.pathname = '/files/exports/..%2Fnotes.html';

  expect((await fetch(uri)).status).toBe(404);
});

test('a data directory cannot be used by two servers', async () => {
  const { dataDirectory } = await startDesktop();

  await expect(startDesktop({ dataDirectory })).rejects.toThrow('the app is already running');
});

test('a restarted server has the previous data', async () => {
  const { dataDirectory, openWindow, close } = await startDesktop();
  await (await openWindow()).rpc.setItem('deviceToken', 'abc');
  await close();

  const { rpc } = await (await startDesktop({ dataDirectory })).openWindow();

  expect(await rpc.getItem('deviceToken')).toBe('abc');
});

test('a taken port is an error that names the flag', async () => {
  const port = Number(new URL((await startDesktop()).url).port);

  await expect(startDesktop({ port })).rejects.toThrow('is in use. Choose another with --port.');
});

test('a missing build is an error that names the command', async () => {
  await expect(startDesktop({ webDirectory: import.meta.dirname })).rejects.toThrow(
    'Run "npm run build:desktop" first.',
  );
});
