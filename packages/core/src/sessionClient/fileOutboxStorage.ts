import { Mutex } from 'async-mutex';
import { strFromU8, strToU8 } from 'fflate';
import type { ErrorReporter, FileStore } from '../services/index.ts';
import type { OutboxEntry, OutboxStorage } from './outboxEntry.ts';

const OUTBOX_DIRECTORY = 'outbox';

/** Stores one file for each entry. If a write fails, the entry is still sent from memory. */
export async function loadFileOutboxStorage(
  fileStore: FileStore,
  errorReporter: ErrorReporter,
): Promise<OutboxStorage> {
  const storedEntries: OutboxEntry[] = [];
  for (const fileName of await fileStore.listFiles(OUTBOX_DIRECTORY)) {
    if (!fileName.endsWith('.json')) continue;
    const filePath = `${OUTBOX_DIRECTORY}/${fileName}`;
    const json = strFromU8(await fileStore.readFile(filePath));
    try {
      storedEntries.push(JSON.parse(json) as OutboxEntry);
    } catch {
      // The app was terminated while it wrote this file.
      await fileStore.deleteFile(filePath);
    }
  }

  // A deletion must not overtake the write of the same file.
  const mutex = new Mutex();
  function updateFile(requestId: string, update: (filePath: string) => Promise<void>): void {
    const filePath = `${OUTBOX_DIRECTORY}/${requestId}.json`;
    mutex.runExclusive(() => update(filePath)).catch(errorReporter.report);
  }

  return {
    storedEntries,
    saveEntry: (entry) =>
      updateFile(entry.request.id, (filePath) =>
        fileStore.writeFile(filePath, strToU8(JSON.stringify(entry))),
      ),
    deleteEntry: (requestId) => updateFile(requestId, fileStore.deleteFile),
  };
}
