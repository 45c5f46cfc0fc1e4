import { systemClock, webSocketClient } from '@tableside/core/services';
import { createSessionClient } from '@tableside/core/sessionClient';
import { loadPairing, savePairing } from './pairingStorage.ts';

// The user interface is a separate chunk, so the snapshot arrives while that chunk is compiled.
const pendingPageModule = import('./renderPage.tsx');

const client = createSessionClient({
  socketClient: webSocketClient,
  clock: systemClock,
  storedPairing: loadPairing(),
  savePairing,
});
client.start();
document.addEventListener('visibilitychange', () => client.setVisible(!document.hidden));

void pendingPageModule.then(({ renderPage }) => renderPage(client));
