import type { SafetySignalLog } from '../safetySignals/index.ts';
import type { Unsubscribe } from '../services/index.ts';
import type { MessageChannel } from './messageChannel.ts';

/** Tells `deviceId`, and no other device, when the GM acknowledges its latest X-card. */
export function sendXCardReceipts(
  log: SafetySignalLog,
  channel: MessageChannel,
  deviceId: string,
): Unsubscribe {
  return log.store.subscribe((signals, previousSignals) => {
    const signal = signals.find((candidate) => candidate.deviceId === deviceId);
    const previousSignal = previousSignals.find(({ id }) => id === signal?.id);
    if (signal?.acknowledged && !previousSignal?.acknowledged) {
      channel.send({ t: 'xcard.read', id: signal.id });
    }
  });
}
