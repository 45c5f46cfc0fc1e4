import { createBirpc, type BirpcReturn } from 'birpc';
import { READY_MESSAGE, type ProcessFunctions, type WindowCallbacks } from '../control/protocol.ts';
import { RPC_OPTIONS } from '../control/rpcOptions.ts';

/** Each adapter adds the callbacks that it handles to `$functions`. */
export type ProcessRpc = BirpcReturn<ProcessFunctions, Partial<WindowCallbacks>>;

/**
 * Resolves to null if `socket` closes before the process accepts this window. Calls stay pending
 * after `socket` closes, because the window then replaces the app with a status page.
 */
export async function connectProcessRpc(socket: WebSocket): Promise<ProcessRpc | null> {
  socket.binaryType = 'arraybuffer';
  const isAccepted = await new Promise<boolean>((resolve) => {
    socket.addEventListener('message', ({ data }) => resolve(data === READY_MESSAGE), {
      once: true,
    });
    socket.addEventListener('close', () => resolve(false));
  });
  if (!isAccepted) return null;

  return createBirpc<ProcessFunctions, Partial<WindowCallbacks>>(
    {},
    {
      ...RPC_OPTIONS,
      post(bytes: Uint8Array<ArrayBuffer>) {
        if (socket.readyState === socket.OPEN) socket.send(bytes);
      },
      on: (handleMessage) =>
        socket.addEventListener('message', ({ data }) => void handleMessage(data)),
    },
  );
}
