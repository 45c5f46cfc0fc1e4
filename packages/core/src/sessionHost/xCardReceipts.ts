import type { SafetySignalLog } from '../safetySignals/index.ts';
import type { Unsubscribe } from '../services/index.ts';
import type { MessageChannel } from './messageChannel.ts';

/** Tells `deviceId`, and no other device, when the GM acknowledges its latest X-card. */
export function sendXCardReceipts(
  log: SafetySignalLog,
  channel: MessageChannel,
  deviceId: string,
): Unsubscribe {
  let reportedId: string | undefined;

  function sendReceipt(): void {
    const signal = log.store.getState().find((candidate) => candidate.deviceId === deviceId);
    if (!signal?.acknowledged || signal.id === reportedId) return;
    reportedId = signal.id;
    channel.send({ t: 'xcard.read', id: signal.id });
  }

  // The GM may have acknowledged it while the device was disconnected.
  sendReceipt();
  return log.store.subscribe(sendReceipt);
}
