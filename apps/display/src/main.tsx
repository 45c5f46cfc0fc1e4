import { parseInvitation } from '@tableside/core/pairing';
import { systemClock, webSocketClient } from '@tableside/core/services';
import { createSessionClient } from '@tableside/core/sessionClient';
import { createRoot } from 'react-dom/client';
import { DisplayPage } from './DisplayPage.tsx';
import { loadPairing, savePairing } from './pairingStorage.ts';
import { keepScreenAwake } from './screenControl.ts';

const client = createSessionClient({
  socketClient: webSocketClient,
  clock: systemClock,
  storedPairing: loadPairing(),
  savePairing,
});
client.start();
document.addEventListener('visibilitychange', () => client.setVisible(!document.hidden));
keepScreenAwake();

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');
createRoot(rootElement).render(
  <DisplayPage client={client} invitation={parseInvitation(location.href)} />,
);
