import { CloseCode } from '../lanServer/index.ts';
import { memoizeLastCall } from '../memoize/index.ts';
import { markMessages } from '../messages/index.ts';
import type { DeviceMessage } from '../protocol/index.ts';
import {
  findDeviceByToken,
  formatDeviceName,
  hashDeviceToken,
  markDeviceSeen,
  markSessionStarted,
  removeDevice,
  type DeviceCredentials,
  type PairedDevice,
} from '../tableSession/index.ts';
import { createPlayerView } from './createPlayerView.ts';
import type { HostContext } from './hostContext.ts';
import type { MessageChannel } from './messageChannel.ts';
import { createRequestHandler } from './playerRequests.ts';
import type { TableState } from './tableState.ts';
import { createViewSender } from './viewSender.ts';
import { sendXCardReceipts } from './xCardReceipts.ts';

export interface DeviceConnection {
  sendCurrentView(): void;
  handleMessage(message: DeviceMessage): Promise<void>;
  dispose(): void;
}

/** Serves an authenticated connection. The sender of every message is `deviceId`. */
export function serveDevice(
  context: HostContext,
  channel: MessageChannel,
  { deviceId, deviceToken }: DeviceCredentials,
): DeviceConnection {
  const { services, tableStore, runCommand, presence } = context;
  const handleRequest = createRequestHandler(context, deviceId);
  const sendView = createViewSender(channel, services.figurePaths);
  // sendView counts its messages for each view object, so a drain must pass the same one.
  const getPlayerView = memoizeLastCall(createPlayerView);
  const deviceTokenHash = hashDeviceToken(deviceToken);
  let lastSeenAt = services.clock.now();

  /** Returns undefined once the device has been removed or its token has been replaced. */
  function findDevice(): PairedDevice | undefined {
    const device = tableStore.getState().devices.find(({ id }) => id === deviceId);
    return device?.deviceTokenHash === deviceTokenHash ? device : undefined;
  }

  /** An error closes this connection alone, and never reaches the store's other listeners. */
  function sendDeviceView(state: TableState, device: PairedDevice): void {
    try {
      sendView(getPlayerView(state, device));
    } catch (error) {
      services.errorReporter.report(error);
      channel.close(CloseCode.internalError);
    }
  }

  function sendCurrentView(): void {
    const state = tableStore.getState();
    const device = findDevice();
    if (device) return sendDeviceView(state, device);

    // After a reattachment the token belongs to another row, as which the client reconnects.
    if (findDeviceByToken(state.devices, deviceToken)) channel.close(CloseCode.goingAway);
    else channel.refuse('notPaired');
  }

  function saveLastSeenAt(): void {
    runCommand(markDeviceSeen, { id: deviceId, lastSeenAt }).catch(services.errorReporter.report);
  }

  async function handleMessage(message: DeviceMessage): Promise<void> {
    lastSeenAt = services.clock.now();
    if (message.t === 'ping') return channel.send({ t: 'pong' });
    if (message.t === 'leave') return runCommand(removeDevice, deviceId);

    const device = findDevice();
    if (device?.kind !== 'player') return channel.close(CloseCode.policyViolation);
    if (message.t === 'receipt') {
      const { lastMessageId, status } = message;
      // A receipt that cannot be stored is repeated on the next connection.
      return runCommand(markMessages, { deviceId, sender: 'gm', lastMessageId, status }).catch(
        services.errorReporter.report,
      );
    }
    const senderName = formatDeviceName(device, tableStore.getState().devices);
    const result = await handleRequest(message, senderName);
    channel.send({ t: 'ack', id: message.id, result });
  }

  if (presence.store.getState().size === 0) {
    runCommand(markSessionStarted, undefined).catch(services.errorReporter.report);
  }
  const unsubscribe = tableStore.subscribe(sendCurrentView);
  const stopReceipts = sendXCardReceipts(context.safetySignalLog, channel, deviceId);
  const removeConnection = presence.addConnection(deviceId);
  saveLastSeenAt();

  return {
    sendCurrentView,
    handleMessage,
    dispose() {
      unsubscribe();
      stopReceipts();
      removeConnection();
      saveLastSeenAt();
    },
  };
}
