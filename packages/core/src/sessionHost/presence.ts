import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Presence {
  /** The ids of the devices that have an open connection. Every other paired device is lost. */
  readonly store: StoreApi<ReadonlySet<string>>;
  /** Registers one connection, and returns the function that unregisters it. */
  addConnection(deviceId: string): () => void;
}

export function createPresence(): Presence {
  // A device has one connection for each browser tab.
  const connections = new Set<{ deviceId: string }>();
  const store = createStore<ReadonlySet<string>>(() => new Set());

  function publishDeviceIds(): void {
    store.setState(new Set([...connections].map(({ deviceId }) => deviceId)), true);
  }

  return {
    store,
    addConnection(deviceId) {
      const connection = { deviceId };
      connections.add(connection);
      publishDeviceIds();
      return () => {
        connections.delete(connection);
        publishDeviceIds();
      };
    },
  };
}
