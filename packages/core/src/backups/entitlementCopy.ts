import { z } from 'zod';
import type { Entitlement } from '../entitlement/index.ts';
import type { FileStore } from '../services/index.ts';
import { readJsonFile, writeJsonFile } from './jsonFile.ts';

// With this copy, a restore keeps the trial and the unlock even if the database is unreadable.
const ENTITLEMENT_COPY_PATH = 'entitlement.json';

const entitlementSchema: z.ZodType<Entitlement> = z.object({
  trialStartedAt: z.number(),
  trialElapsedMs: z.number(),
  lastObservedAt: z.number(),
  maxObservedAt: z.number(),
  unlocked: z.boolean(),
});

export function readEntitlementCopy(fileStore: FileStore): Promise<Entitlement | null> {
  return readJsonFile(fileStore, ENTITLEMENT_COPY_PATH, entitlementSchema);
}

export function writeEntitlementCopy(
  fileStore: FileStore,
  entitlement: Entitlement,
): Promise<void> {
  return writeJsonFile(fileStore, ENTITLEMENT_COPY_PATH, entitlement);
}
