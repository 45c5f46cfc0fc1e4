import { readFile } from 'node:fs/promises';
import { request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect } from 'node:net';
import path from 'node:path';
import { pipeline, type Duplex } from 'node:stream';
import {
  createStaticFileHandler,
  PUBLIC_DIRECTORY,
  type WebHandler,
} from '@tableside/desktop/server';
import { LOOPBACK_ADDRESS } from './metroProcess.ts';

/** Metro resolves the path from the repository's root. */
const BUNDLE_URL = '/dev/desktop.bundle?platform=web&dev=true';

async function sendPage(response: ServerResponse): Promise<void> {
  const template = await readFile(path.join(PUBLIC_DIRECTORY, 'index.html'), 'utf8');
  response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' });
  response.end(template.replace('</body>', `<script src="${BUNDLE_URL}" defer></script></body>`));
}

/** Serves Metro's bundle and its fast refresh sockets from the control server's origin. */
export function createMetroProxy(metroPort: number): WebHandler {
  const servePublicFile = createStaticFileHandler(PUBLIC_DIRECTORY);

  function forwardRequest(request: IncomingMessage, response: ServerResponse): void {
    const { method, url, headers } = request;
    const metroRequest = sendRequest({
      host: LOOPBACK_ADDRESS,
      port: metroPort,
      method,
      path: url,
      headers,
    });
    metroRequest.on('response', (metroResponse) => {
      response.writeHead(metroResponse.statusCode ?? 502, metroResponse.headers);
      pipeline(metroResponse, response, () => metroRequest.destroy());
    });
    metroRequest.on('error', () => response.destroy());
    request.pipe(metroRequest);
  }

  function forwardUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void {
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${String(value)}\r\n`,
    );
    const metroSocket = connect(metroPort, LOOPBACK_ADDRESS);
    metroSocket.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    metroSocket.write(head);
    pipeline(socket, metroSocket, socket, () => socket.destroy());
  }

  return {
    handleRequest(request, response) {
      if (request.url === '/') void sendPage(response);
      else servePublicFile(request, response, () => forwardRequest(request, response));
    },
    handleUpgrade: forwardUpgrade,
  };
}
