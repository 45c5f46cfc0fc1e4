import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

const LOOPBACK_ADDRESS = '127.0.0.1';

export interface PageServer {
  readonly url: string;
  close(): void;
}

/** Serves one page on loopback under a random path, because the page shows the pairing code. */
export async function startPageServer(renderPage: () => Promise<string>): Promise<PageServer> {
  const pagePath = `/${randomUUID()}`;
  const server = createServer((request, response) => {
    if (request.url !== pagePath) return void response.writeHead(404).end();
    const headers = { 'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': 'no-store' };
    renderPage().then(
      (html) => response.writeHead(200, headers).end(html),
      () => response.writeHead(500).end(),
    );
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');

  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}${pagePath}`,
    close: () => server.close().closeAllConnections(),
  };
}
