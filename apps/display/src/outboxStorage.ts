import type { OutboxEntry, OutboxStorage } from '@tableside/core/sessionClient';

const KEY_PREFIX = 'tableside.outbox.';

export function loadOutboxStorage(): OutboxStorage {
  return {
    storedEntries: Object.entries<string>(localStorage)
      .filter(([key]) => key.startsWith(KEY_PREFIX))
      .map(([, json]) => JSON.parse(json) as OutboxEntry),
    saveEntry(entry) {
      try {
        localStorage.setItem(KEY_PREFIX + entry.request.id, JSON.stringify(entry));
      } catch (error) {
        // The storage quota is exhausted. The entry is still sent from memory.
        console.warn(error);
      }
    },
    deleteEntry: (requestId) => localStorage.removeItem(KEY_PREFIX + requestId),
  };
}
