import {
  DEFAULT_DISPLAY_PROFILE,
  formatHostAddress,
  type Invitation,
} from '@tableside/core/pairing';
import type { PairingResult } from '@tableside/core/receiverPairing';
import type { Clock } from '@tableside/core/services';
import { createSessionClient, type Pairing } from '@tableside/core/sessionClient';
import { z } from 'zod';
import type { ReceiverServices } from './services.ts';

const STATUS_TIMEOUT_MS = 3_000;
const statusSchema = z.object({ isPaired: z.boolean() });

export type PairingFailure = Exclude<PairingResult, 'paired'>;

export function getTableUrl({ address, deviceToken }: Pairing): string {
  return `http://${formatHostAddress(address)}/#deviceToken=${encodeURIComponent(deviceToken)}`;
}

export async function fetchPairingStatus(
  clock: Clock,
  { address, deviceToken }: Pairing,
): Promise<'paired' | 'notPaired' | 'unreachable'> {
  const url = `http://${formatHostAddress(address)}/status?deviceToken=${encodeURIComponent(deviceToken)}`;
  const controller = new AbortController();
  const cancelTimeout = clock.setTimer(() => controller.abort(), STATUS_TIMEOUT_MS);
  try {
    const response = await fetch(url, { redirect: 'error', signal: controller.signal });
    return statusSchema.parse(await response.json()).isPaired ? 'paired' : 'notPaired';
  } catch {
    return 'unreachable';
  } finally {
    cancelTimeout();
  }
}

/** Joins as a display and disconnects. The browser then connects with the resulting token. */
export function joinTable(
  services: ReceiverServices,
  { host, port, sessionCode }: Invitation,
): Promise<Pairing | PairingFailure> {
  const client = createSessionClient({
    ...services,
    // A display sends no requests.
    outboxStorage: { storedEntries: [], saveEntry() {}, deleteEntry() {} },
    storedPairing: null,
    savePairing() {},
    deletePairing() {},
  });
  client.join({ address: { host, port }, sessionCode, profile: DEFAULT_DISPLAY_PROFILE });

  return new Promise<Pairing | PairingFailure>((resolve) => {
    client.store.subscribe((state) => {
      if (state.status === 'paired') resolve(state.pairing);
      if (state.status !== 'unpaired') return;
      const { failure } = state;
      resolve(
        failure === 'tableFull' || failure === 'versionMismatch' ? failure : 'hostUnreachable',
      );
    });
  }).finally(client.stop);
}
