import { CloseCode, type WebSocketConnection, type WebSocketHandlers } from '../lanServer/index.ts';
import {
  CLIENT_MESSAGE_RATE_LIMIT,
  HEARTBEAT_TIMEOUT_MS,
  parseDeviceMessage,
  parseHandshakeMessage,
} from '../protocol/index.ts';
import type { SocketData } from '../services/index.ts';
import { createRateLimiter, createRestartableTimer } from '../timing/index.ts';
import { authenticateDevice } from './authenticateDevice.ts';
import { serveDevice, type DeviceConnection } from './deviceConnection.ts';
import type { HostContext } from './hostContext.ts';
import { createMessageChannel } from './messageChannel.ts';

type ConnectionState =
  | { status: 'awaitingHandshake' | 'authenticating' | 'closed' }
  | { status: 'serving'; device: DeviceConnection };

/** Validates, rate-limits and authenticates one connection. A violation closes it alone. */
export function acceptClient(
  context: HostContext,
  connection: WebSocketConnection,
): WebSocketHandlers {
  const { clock, errorReporter } = context.services;
  const channel = createMessageChannel(connection, clock);
  const rateLimiter = createRateLimiter(clock, CLIENT_MESSAGE_RATE_LIMIT);
  const heartbeatTimer = createRestartableTimer(clock, () => connection.close(CloseCode.goingAway));
  let state: ConnectionState = { status: 'awaitingHandshake' };

  async function handleHandshake(text: string): Promise<void> {
    const message = parseHandshakeMessage(text);
    if (message === null) return connection.close(CloseCode.invalidPayload);
    if (message === 'versionMismatch') return channel.refuse(message);

    state = { status: 'authenticating' };
    const result = await authenticateDevice(context, message, connection.remoteAddress);
    if (state.status === 'closed') return;
    if (typeof result === 'string') return channel.refuse(result);

    channel.send({ t: 'welcome', deviceToken: result.deviceToken });
    const device = serveDevice(context, channel, result);
    state = { status: 'serving', device };
    device.sendCurrentView();
  }

  async function handleData(data: SocketData): Promise<void> {
    if (rateLimiter.isExhausted()) return connection.close(CloseCode.policyViolation);
    rateLimiter.recordEvent();
    heartbeatTimer.start(HEARTBEAT_TIMEOUT_MS);

    if (typeof data !== 'string') return connection.close(CloseCode.invalidPayload);
    if (state.status === 'awaitingHandshake') return handleHandshake(data);
    if (state.status !== 'serving') return connection.close(CloseCode.policyViolation);

    const message = parseDeviceMessage(data);
    if (message === null) return connection.close(CloseCode.invalidPayload);
    return state.device.handleMessage(message);
  }

  heartbeatTimer.start(HEARTBEAT_TIMEOUT_MS);

  return {
    onMessage(data) {
      handleData(data).catch((error: unknown) => {
        errorReporter.report(error);
        connection.close(CloseCode.internalError);
      });
    },
    onDrain() {
      if (state.status === 'serving') state.device.sendCurrentView();
    },
    onClose() {
      heartbeatTimer.cancel();
      if (state.status === 'serving') state.device.dispose();
      state = { status: 'closed' };
    },
  };
}
