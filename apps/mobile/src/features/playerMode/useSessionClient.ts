import {
  createSessionClient,
  loadFileOutboxStorage,
  type Pairing,
  type SessionClient,
} from '@tableside/core/sessionClient';
import { useForegroundChange } from '@tableside/ui/layout';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../hooks/index.ts';
import type { Services } from '../../services/services.ts';

const PAIRING_KEY = 'pairing';

async function loadSessionClient({
  secureStore,
  fileStore,
  random,
  socketClient,
  clock,
  errorReporter,
}: Services): Promise<SessionClient> {
  const storedJson = await secureStore.getItem(PAIRING_KEY);

  return createSessionClient({
    socketClient,
    clock,
    random,
    outboxStorage: await loadFileOutboxStorage(fileStore, errorReporter),
    storedPairing: storedJson === null ? null : (JSON.parse(storedJson) as Pairing),
    savePairing(pairing) {
      secureStore.setItem(PAIRING_KEY, JSON.stringify(pairing)).catch(errorReporter.report);
    },
    deletePairing() {
      secureStore.deleteItem(PAIRING_KEY).catch(errorReporter.report);
    },
  });
}

/** Returns this device's client, which stays connected while the component is mounted. */
export function useSessionClient(): SessionClient | undefined {
  const services = useServices();
  const client = useQuery({
    queryKey: ['sessionClient'],
    queryFn: () => loadSessionClient(services),
  }).data;

  useEffect(() => {
    client?.start();
    return () => client?.stop();
  }, [client]);
  useForegroundChange((isInForeground) => client?.setVisible(isInForeground));

  return client;
}
