import {
  createSessionCode,
  rankNetworkAddresses,
  selectHost,
  type Invitation,
} from '@tableside/core/pairing';
import type { PairingResult } from '@tableside/core/receiverPairing';
import type { Pairing } from '@tableside/core/sessionClient';
import { createRestartableTimer } from '@tableside/core/timing';
import { fetchPairingStatus, getTableUrl, joinTable } from './hostAccess.ts';
import { startPageServer } from './pageServer.ts';
import { renderPairingPage } from './pairingPage.ts';
import { startPairingServer } from './pairingServer.ts';
import type { ReceiverServices } from './services.ts';

export const HOST_CHECK_INTERVAL_MS = 5_000;
/** The time for which the last picture stays on screen while the host does not answer. */
export const HOST_TIMEOUT_MS = 5 * 60_000;
const PAIRING_KEY = 'pairing';

export interface Receiver {
  readonly port: number;
  close(): Promise<void>;
}

/** Shows the remembered table while its host answers, and otherwise a QR code. */
export async function startReceiver(port: number, services: ReceiverServices): Promise<Receiver> {
  const { browserLauncher, secureStore, networkInterfaces, clock, random, errorReporter } =
    services;
  let pairing = JSON.parse((await secureStore.getItem(PAIRING_KEY)) ?? 'null') as Pairing | null;
  /** Null unless the pairing page is on screen. */
  let receiverCode: string | null = null;
  let isClosed = false;

  const hostTimeoutTimer = createRestartableTimer(clock, showPairingPage);
  const hostCheckTimer = createRestartableTimer(
    clock,
    () => void checkHost().catch(errorReporter.report),
  );
  const pairingServer = await startPairingServer(port, services, {
    getReceiverCode: () => receiverCode,
    acceptInvitation,
  });
  const pageServer = await startPageServer(async () => {
    const host = selectHost(rankNetworkAddresses(await networkInterfaces.listAddresses()), null);
    if (host === null || receiverCode === null) return renderPairingPage(null);
    return renderPairingPage({ address: { host, port: pairingServer.port }, receiverCode });
  });

  function showPairingPage(): void {
    receiverCode ??= createSessionCode(random);
    browserLauncher.showPage(pageServer.url);
  }

  function showTable(currentPairing: Pairing): void {
    receiverCode = null;
    hostTimeoutTimer.start(HOST_TIMEOUT_MS);
    browserLauncher.showPage(getTableUrl(currentPairing));
  }

  async function setPairing(nextPairing: Pairing | null): Promise<void> {
    if (isClosed) return;
    pairing = nextPairing;
    if (pairing) showTable(pairing);
    else showPairingPage();
    await secureStore.setItem(PAIRING_KEY, JSON.stringify(pairing)).catch(errorReporter.report);
  }

  async function acceptInvitation(invitation: Invitation): Promise<PairingResult> {
    // If only the host's address has changed, the receiver keeps its row.
    const movedPairing = pairing && {
      ...pairing,
      address: { host: invitation.host, port: invitation.port },
    };
    const isKnown = movedPairing && (await fetchPairingStatus(clock, movedPairing)) === 'paired';
    const result = isKnown ? movedPairing : await joinTable(services, invitation);
    if (typeof result === 'string') return result;
    await setPairing(result);
    return 'paired';
  }

  /** Resolves to true if the remembered host has confirmed the pairing. */
  async function checkHost(): Promise<boolean> {
    const checkedPairing = pairing;
    const status = checkedPairing && (await fetchPairingStatus(clock, checkedPairing));
    if (isClosed) return false;
    hostCheckTimer.start(HOST_CHECK_INTERVAL_MS);
    if (pairing === null || pairing !== checkedPairing) return false;

    if (status === 'paired') showTable(pairing);
    if (status === 'notPaired') await setPairing(null);
    return status === 'paired';
  }

  if (!(await checkHost())) showPairingPage();

  return {
    port: pairingServer.port,
    async close() {
      if (isClosed) return;
      isClosed = true;
      hostCheckTimer.cancel();
      hostTimeoutTimer.cancel();
      browserLauncher.close();
      pageServer.close();
      await pairingServer.close();
    },
  };
}
