import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { addCleanup, LOOPBACK_HOST } from '@tableside/test';

export interface JsonResponse {
  status?: number;
  body: unknown;
}

/** Starts a loopback server for the current test and returns its URL. */
export async function startJsonServer(
  respond: (request: IncomingMessage, bodyText: string) => JsonResponse | Promise<JsonResponse>,
): Promise<URL> {
  const server = createServer(async (request, response) => {
    const { status = 200, body } = await respond(request, await readText(request));
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  addCleanup(() => server.close().closeAllConnections());
  return new URL(`http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`);
}
