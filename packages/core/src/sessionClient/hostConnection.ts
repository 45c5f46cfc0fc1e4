import { formatHostAddress, type HostAddress } from '../pairing/index.ts';
import {
  HEARTBEAT_INTERVAL_MS,
  HEARTBEAT_TIMEOUT_MS,
  parseHostMessage,
  type DeviceMessage,
  type HandshakeMessage,
  type HostMessage,
} from '../protocol/index.ts';
import type { CancelTimer, Clock, SocketClient } from '../services/index.ts';
import { createRestartableTimer, startInterval } from '../timing/index.ts';

// After repeated failures, Chromium delays each new WebSocket by up to 5 s.
export const CONNECT_TIMEOUT_MS = 6_000;

export interface HostConnectionOptions {
  socketClient: SocketClient;
  clock: Clock;
  address: HostAddress;
  handshake: HandshakeMessage;
  onMessage(message: HostMessage): void;
  /** Called when the socket closes, times out or skips a `seq`, but not after `close()`. */
  onLost(): void;
}

export interface HostConnection {
  /** Discards `message` unless the host has accepted the handshake. */
  send(message: DeviceMessage): void;
  close(): void;
}

/** Opens one socket with its handshake and heartbeat. It does not reconnect. */
export function openHostConnection(options: HostConnectionOptions): HostConnection {
  const { socketClient, clock, address, handshake } = options;
  const timeoutTimer = createRestartableTimer(clock, handleLoss);
  let stopHeartbeat: CancelTimer | undefined;
  let isAuthenticated = false;
  let expectedSeq = 1;

  const socket = socketClient.connect(`ws://${formatHostAddress(address)}/socket`, {
    onOpen: () => socket.send(JSON.stringify(handshake)),
    onClose: handleLoss,
    onMessage(data) {
      const message = parseHostMessage(data, clock.now());
      if (message.seq !== expectedSeq) return handleLoss();
      expectedSeq += 1;
      timeoutTimer.start(HEARTBEAT_TIMEOUT_MS);

      if (message.t === 'welcome') {
        isAuthenticated = true;
        stopHeartbeat = startInterval(
          clock,
          () => sendMessage({ t: 'ping' }),
          HEARTBEAT_INTERVAL_MS,
        );
      }
      options.onMessage(message);
    },
  });
  timeoutTimer.start(CONNECT_TIMEOUT_MS);

  function sendMessage(message: DeviceMessage): void {
    if (isAuthenticated) socket.send(JSON.stringify(message));
  }

  function closeSocket(): void {
    isAuthenticated = false;
    timeoutTimer.cancel();
    stopHeartbeat?.();
    socket.close();
  }

  function handleLoss(): void {
    closeSocket();
    options.onLost();
  }

  return { send: sendMessage, close: closeSocket };
}
