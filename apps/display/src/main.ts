import { systemClock } from '@tableside/core/services';
import { createSessionClient } from '@tableside/core/sessionClient';
import { loadOutboxStorage } from './outboxStorage.ts';
import { deletePairing, loadPairing, savePairing } from './pairingStorage.ts';
import { createProbingSocketClient } from './probingSocketClient.ts';
import { reloadWhenReachable } from './hostReachability.ts';

// The user interface is a separate chunk, so the snapshot arrives while that chunk is compiled.
const pendingPageModule = import('./renderPage.tsx');

const client = createSessionClient({
  socketClient: createProbingSocketClient(),
  clock: systemClock,
  random: { getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)) },
  outboxStorage: loadOutboxStorage(),
  storedPairing: loadPairing(),
  savePairing,
  deletePairing,
});
client.start();
document.addEventListener('visibilitychange', () => client.setVisible(!document.hidden));
// Scanning a new code into an open tab changes only the fragment.
window.addEventListener('hashchange', () => location.reload());

pendingPageModule.then(({ renderPage }) => renderPage(client), reloadWhenReachable);
