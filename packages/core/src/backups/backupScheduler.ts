import { Mutex } from 'async-mutex';
import { isSameDay } from 'date-fns/isSameDay';
import { campaignTable } from '../campaign/index.ts';
import type { ChangeBus } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import type { EntitlementMonitor } from '../entitlement/index.ts';
import { startInterval } from '../timing/index.ts';
import { listBackups, type BackupReason, type BackupServices } from './backup.ts';
import { createBackup } from './createBackup.ts';
import { writeEntitlementCopy } from './entitlementCopy.ts';

const CHECK_INTERVAL_MS = 10 * 60 * 1000;

export interface BackupScheduler {
  backUpNow(reason: BackupReason): Promise<void>;
  /** Resolves when a backup in progress has finished. */
  stop(): Promise<void>;
}

interface BackupSchedulerOptions {
  services: BackupServices;
  reader: Reader;
  changeBus: ChangeBus;
  entitlement: EntitlementMonitor;
}

/** Makes one backup on each day on which the app runs with a campaign. */
export function startBackupScheduler(options: BackupSchedulerOptions): BackupScheduler {
  const { services, reader, changeBus, entitlement } = options;
  const { fileStore, clock, errorReporter } = services;
  const mutex = new Mutex();

  async function backUpDatabase(reason: BackupReason): Promise<void> {
    await createBackup(services, reason);
    await changeBus.publish(['backups']);
  }

  async function backUpIfDue(): Promise<void> {
    if ((await reader.$count(campaignTable)) === 0) return;
    const lastBackup = (await listBackups(fileStore)).find(({ reason }) => reason === 'daily');
    if (lastBackup && isSameDay(lastBackup.createdAt, clock.now())) return;
    await backUpDatabase('daily');
  }

  /** Returns a function that queues `task`, unless it is queued already. */
  function createBackgroundTask(task: () => Promise<void>): () => void {
    let isQueued = false;
    return () => {
      if (isQueued) return;
      isQueued = true;
      mutex
        .runExclusive(() => {
          isQueued = false;
          return task();
        })
        .catch(errorReporter.report);
    };
  }

  const checkSchedule = createBackgroundTask(backUpIfDue);
  const copyEntitlement = createBackgroundTask(() =>
    writeEntitlementCopy(fileStore, entitlement.store.getState()),
  );

  checkSchedule();
  copyEntitlement();
  const unsubscribe = entitlement.store.subscribe(copyEntitlement);
  const stopInterval = startInterval(clock, checkSchedule, CHECK_INTERVAL_MS);

  return {
    backUpNow: (reason) => mutex.runExclusive(() => backUpDatabase(reason)),
    stop() {
      unsubscribe();
      stopInterval();
      return mutex.runExclusive(() => undefined);
    },
  };
}
