import type { DeviceMessage } from '../protocol/index.ts';
import { markDeviceSeen, removeDevice } from '../tableSession/index.ts';
import { createPlayerView } from './createPlayerView.ts';
import type { HostContext } from './hostContext.ts';
import type { MessageChannel } from './messageChannel.ts';
import { createViewSender } from './viewSender.ts';

export interface DeviceConnection {
  sendCurrentView(): void;
  handleMessage(message: DeviceMessage): Promise<void>;
  dispose(): void;
}

/** Serves an authenticated connection. The sender of every message is `deviceId`. */
export function serveDevice(
  { services, tableStore, runCommand, presence }: HostContext,
  channel: MessageChannel,
  deviceId: string,
): DeviceConnection {
  const sendView = createViewSender(channel, services.figurePaths);
  let lastSeenAt = services.clock.now();

  function sendCurrentView(): void {
    const state = tableStore.getState();
    const device = state.devices.find(({ id }) => id === deviceId);
    if (device) sendView(createPlayerView(state, device));
    else channel.refuse('notPaired');
  }

  function saveLastSeenAt(): void {
    runCommand(markDeviceSeen, { id: deviceId, lastSeenAt }).catch(services.errorReporter.report);
  }

  async function handleMessage(message: DeviceMessage): Promise<void> {
    lastSeenAt = services.clock.now();
    switch (message.t) {
      case 'ping':
        return channel.send({ t: 'pong' });
      case 'leave':
        return runCommand(removeDevice, deviceId);
    }
  }

  const unsubscribe = tableStore.subscribe(sendCurrentView);
  const removeConnection = presence.addConnection(deviceId);
  saveLastSeenAt();

  return {
    sendCurrentView,
    handleMessage,
    dispose() {
      unsubscribe();
      removeConnection();
      saveLastSeenAt();
    },
  };
}
