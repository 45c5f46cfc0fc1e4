import { deleteExports } from '../archive/index.ts';
import {
  deleteUnusedImages,
  prepareMigration,
  startBackupScheduler,
  type BackupScheduler,
} from '../backups/index.ts';
import { createSceneEditorCache, type OpenSceneEditor } from '../canvas/index.ts';
import { logCombatRolls } from '../combat/index.ts';
import {
  createChangeBus,
  createCommandRunner,
  type ChangeBus,
  type RunCommand,
} from '../commands/index.ts';
import { createDatabase, openUserDatabase, type Reader } from '../database/index.ts';
import { createRollLog, type RollLog } from '../dice/index.ts';
import { startEntitlementMonitor, type EntitlementMonitor } from '../entitlement/index.ts';
import type { GameSystemId } from '../gameSystems/index.ts';
import { createJournalAutosave, type JournalAutosave } from '../journal/index.ts';
import { openSafetySignalLog } from '../safetySignals/index.ts';
import { createSessionHost, openTableStore, type SessionHost } from '../sessionHost/index.ts';
import { initializeTableSession } from '../tableSession/index.ts';
import type { CoreServices } from './coreServices.ts';

/** The running app without its user interface. */
export interface AppCore {
  readonly reader: Reader;
  readonly contentPacks: Record<GameSystemId, Reader>;
  readonly runCommand: RunCommand;
  readonly changeBus: ChangeBus;
  readonly entitlement: EntitlementMonitor;
  readonly openSceneEditor: OpenSceneEditor;
  readonly backupScheduler: BackupScheduler;
  readonly journalAutosave: JournalAutosave;
  readonly host: SessionHost;
  readonly rollLog: RollLog;
  close(): Promise<void>;
}

type Cleanup = () => void | Promise<void>;

async function startAppCore(services: CoreServices, failureCleanups: Cleanup[]): Promise<AppCore> {
  const { sqlite, clock, random, errorReporter } = services;
  const database = await openUserDatabase(sqlite, (version) => prepareMigration(services, version));
  failureCleanups.push(database.close);
  const dnd5ePack = createDatabase(await sqlite.openContentPack('dnd5e'));
  failureCleanups.push(dnd5ePack.close);
  const pirateBorgPack = createDatabase(await sqlite.openContentPack('pirateborg'));
  failureCleanups.push(pirateBorgPack.close);
  const { reader } = database;

  const entitlement = await startEntitlementMonitor(database, clock, errorReporter);
  failureCleanups.push(entitlement.stop);
  const { isLocked } = entitlement;
  const changeBus = createChangeBus(errorReporter);
  const runCommand = createCommandRunner({ database, changeBus, clock, random, isLocked });
  await runCommand(initializeTableSession, undefined);

  const journalAutosave = createJournalAutosave(runCommand, clock);
  const openSceneEditor = createSceneEditorCache(reader, runCommand, isLocked);
  const tableStore = await openTableStore(reader, changeBus, openSceneEditor);
  const safetySignalLog = await openSafetySignalLog(reader, runCommand);
  const host = createSessionHost({ services, reader, runCommand, tableStore, safetySignalLog });
  const rollLog = createRollLog(tableStore, clock);
  logCombatRolls(changeBus, rollLog);

  await deleteUnusedImages(services.fileStore, reader).catch(errorReporter.report);
  await deleteExports(services.fileStore).catch(errorReporter.report);
  const backupScheduler = startBackupScheduler({ services, reader, changeBus, entitlement });

  return {
    reader,
    contentPacks: { dnd5e: dnd5ePack.reader, pirateborg: pirateBorgPack.reader },
    runCommand,
    changeBus,
    entitlement,
    openSceneEditor,
    backupScheduler,
    journalAutosave,
    host,
    rollLog,
    async close() {
      await journalAutosave.saveDrafts();
      await backupScheduler.stop();
      entitlement.stop();
      await host.stop();
      changeBus.unsubscribeAll();
      await Promise.all([database.close(), dnd5ePack.close(), pirateBorgPack.close()]);
    },
  };
}

/** If it rejects, the database is closed, so that a backup can be restored in its place. */
export async function openAppCore(services: CoreServices): Promise<AppCore> {
  const failureCleanups: Cleanup[] = [];
  try {
    return await startAppCore(services, failureCleanups);
  } catch (error) {
    for (const cleanUp of failureCleanups) await cleanUp();
    throw error;
  }
}
