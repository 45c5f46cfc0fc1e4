import { createBirpc } from 'birpc';
import type { WebSocket } from 'ws';
import { READY_MESSAGE, type ProcessFunctions, type WindowCallbacks } from '../control/protocol.ts';
import { RPC_OPTIONS } from '../control/rpcOptions.ts';
import { resolveValidatedFunction } from './argumentValidation.ts';
import type { ProcessServices } from './processServices.ts';
import { createSocketRelay } from './socketRelay.ts';
import { createSqliteRelay } from './sqliteRelay.ts';
import { createTcpRelay } from './tcpRelay.ts';

/** Answers a window's calls. Resolves when `socket` and everything that it opened are closed. */
export async function serveWindow(socket: WebSocket, services: ProcessServices): Promise<void> {
  const windowRpc = createBirpc<WindowCallbacks>(
    {},
    {
      ...RPC_OPTIONS,
      post: (bytes: Uint8Array) => socket.send(bytes),
      on(handleMessage) {
        socket.on('message', (bytes) => {
          // handleMessage is async, though declared void, and rejects if the message is malformed.
          Promise.resolve(handleMessage(bytes)).catch(() => socket.terminate());
        });
      },
      resolver: (name) => resolveValidatedFunction(functions, name),
    },
  );
  const sqliteRelay = createSqliteRelay(services.sqlite);
  const tcpRelay = createTcpRelay(services.tcpServer, windowRpc);
  const socketRelay = createSocketRelay(services.socketClient, windowRpc);
  const functions: ProcessFunctions = {
    ...services.fileStore,
    ...services.secureStore,
    ...services.networkInterfaces,
    ...sqliteRelay.functions,
    ...tcpRelay.functions,
    ...socketRelay.functions,
  };

  socket.send(READY_MESSAGE);
  await new Promise((resolve) => socket.once('close', resolve));
  await Promise.all([sqliteRelay.close(), tcpRelay.close(), socketRelay.close()]);
}
