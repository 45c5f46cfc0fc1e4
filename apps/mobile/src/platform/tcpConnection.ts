import type { AcceptConnection, TcpConnection } from '@tableside/core/services';
import { strFromU8 } from 'fflate';
import type TcpSockets from 'react-native-tcp-socket';

type Socket = InstanceType<typeof TcpSockets.Socket>;

/** "ending" flushes queued writes before it closes the socket; "closing" awaits the close event. */
type ConnectionState = 'open' | 'ending' | 'closing' | 'closed';

// Hermes and Node define this global; the app compiles without the DOM type library.
declare function btoa(latin1Text: string): string;

// Each byte becomes a call argument, and longer argument lists cause long garbage collections.
const DECODE_CHUNK_BYTES = 4096;

/** Both steps are native code. An encoder written in JavaScript blocks an interpreter for milliseconds. */
function encodeBase64(bytes: Uint8Array): string {
  const isLatin1 = true;
  let latin1Text = '';
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTES) {
    latin1Text += strFromU8(bytes.subarray(offset, offset + DECODE_CHUNK_BYTES), isLatin1);
  }
  return btoa(latin1Text);
}

/** Wraps `socket` as a `TcpConnection` and passes it to `acceptConnection`. */
export function attachSocket(socket: Socket, acceptConnection: AcceptConnection): TcpConnection {
  const pendingWriteResolvers = new Set<() => void>();
  let lastWrite = Promise.resolve();
  let state: ConnectionState = 'open';

  function writeBytes(bytes: Uint8Array): Promise<void> {
    // Android crashes on a write to a closed socket, and iOS never acknowledges an empty write.
    if (state !== 'open' || bytes.length === 0) return lastWrite;

    lastWrite = new Promise((resolve) => {
      pendingWriteResolvers.add(resolve);
      // The library forwards base64 unchanged, but encodes bytes with the slow `buffer` package.
      socket.write(encodeBase64(bytes), 'base64', () => {
        pendingWriteResolvers.delete(resolve);
        resolve();
      });
    });
    return lastWrite;
  }

  function markClosing(): void {
    if (state !== 'closed') state = 'closing';
  }

  function handleClose(): void {
    if (state === 'closed') return;
    state = 'closed';
    // The library never calls the callback of a write that is pending when the socket closes.
    for (const resolveWrite of pendingWriteResolvers) resolveWrite();
    handlers.onClose();
  }

  const connection: TcpConnection = {
    remoteAddress: socket.remoteAddress ?? '',
    write: writeBytes,
    end(finalBytes) {
      if (state !== 'open') return;
      // Android discards queued writes on end(), so it is called after the last acknowledgement.
      void writeBytes(finalBytes).then(() => {
        if (state === 'ending') socket.end();
      });
      state = 'ending';
    },
    destroy() {
      if (state === 'closed') return;
      markClosing();
      socket.destroy();
    },
  };
  const handlers = acceptConnection(connection);

  socket.on('data', (chunk) => {
    if (state !== 'open') return;
    // Without setEncoding(), `chunk` is a Buffer, whose slice() differs from a Uint8Array's.
    const { buffer, byteOffset, byteLength } = chunk as Uint8Array;
    handlers.onData(new Uint8Array(buffer, byteOffset, byteLength));
  });
  // When the peer ends the stream, the library closes the native socket before it emits "close".
  socket.on('end', markClosing);
  // The library destroys the socket before it emits "error".
  socket.on('error', handleClose);
  socket.on('close', handleClose);
  return connection;
}
