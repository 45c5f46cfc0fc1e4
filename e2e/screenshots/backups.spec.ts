import { getBackupDatabasePath, listBackups } from '@tableside/core/backups';
import { USER_DATABASE_PATH } from '@tableside/core/database';
import { updateSettings } from '@tableside/core/settings';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { createActiveCampaign } from '@tableside/test';
import { pressControl } from '../support/index.ts';
import { defineScenario } from './capture.ts';

const INVALID_DATABASE_BYTES = new Uint8Array(4096).fill(7);

async function chooseArchive(gm, file) {
  const pendingChooser = gm.waitForEvent('filechooser');
  await pressControl(gm, /^Import campaign/);
  await (await pendingChooser).setFiles(file);
}

defineScenario('backups', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await pressControl(gm, 'Settings');
  const pendingDownload = gm.waitForEvent('download');
  await pressControl(gm, /Never exported/);
  const archivePath = await (await pendingDownload).path();
  await capturePage(gm, 'exportConfirmation');
  await pressControl(gm, 'Yes, it’s saved');
  await gm.getByText('Last exported today').waitFor();
  await capturePage(gm, 'settings');
  await gm.getByText('was exported').waitFor({ state: 'hidden' });

  await chooseArchive(gm, {
    name: 'Old.tableside',
    mimeType: 'application/zip',
    buffer: Buffer.from('PK'),
  });
  await gm.getByRole('button', { name: 'OK', exact: true }).waitFor();
  await capturePage(gm, 'damagedArchive');
  await pressControl(gm, 'OK');
  await chooseArchive(gm, archivePath);
  await gm.getByRole('button', { name: 'Keep both' }).waitFor();
  await capturePage(gm, 'importConflict');
  await pressControl(gm, 'Replace');
  await gm.getByText('was imported').waitFor();
  await capturePage(gm, 'imported');

  await pressControl(gm, 'Campaign', 'tab');
  await pressControl(gm, 'Settings');
  await pressControl(gm, /^Backups/);
  await pressControl(gm, 'Back up now');
  await gm.getByText('Made by you').waitFor();
  await gm.getByText('was imported').waitFor({ state: 'hidden' });
  await capturePage(gm, 'list');
  await pressControl(gm, /Daily/);
  await capturePage(gm, 'restore');

  const { gm: otherGm } = await startTable({
    // With the default seed, both campaigns would have the same id.
    seed: 7,
    seedData: (core) => createActiveCampaign(core, system),
  });
  await pressControl(otherGm, 'Settings');
  await chooseArchive(otherGm, archivePath);
  await otherGm.getByRole('button', { name: 'Import and open' }).waitFor();
  await capturePage(otherGm, 'importReview');
});

/** Runs in the page. It drops every file write after the first `writeCount`, so an export stalls. */
function stallFileWrites(writeCount) {
  const { send } = WebSocket.prototype;
  let remainingCount = writeCount;
  WebSocket.prototype.send = function (bytes) {
    const isWrite = new TextDecoder().decode(bytes).includes('appendFile');
    if (!isWrite || remainingCount-- > 0) send.call(this, bytes);
  };
}

defineScenario('exportProgress', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await pressControl(gm, 'Settings');
  await gm.evaluate(stallFileWrites, 8);
  await pressControl(gm, /Never exported/);
  await gm.getByText(/^[4-9]\d%$/).waitFor();
  await capturePage(gm, 'packing');
});

defineScenario('backupsEmpty', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({
    seedData: (core) => core.runCommand(updateSettings, { role: 'gm', defaultSystem: system }),
  });
  await pressControl(gm, 'Settings');
  await pressControl(gm, /^Backups/);
  await gm.getByText('No backups yet').waitFor();
  await capturePage(gm, 'list');
});

async function createDamagedBackup(core, system) {
  const { fileStore } = core.services;
  await createSampleCampaign(core, system);
  await core.backupScheduler.backUpNow('manual');
  const [{ id }] = await listBackups(fileStore);
  await fileStore.writeFile(getBackupDatabasePath(id), INVALID_DATABASE_BYTES);
}

async function damageDatabase(core) {
  await core.close();
  await core.services.fileStore.writeFile(USER_DATABASE_PATH, INVALID_DATABASE_BYTES);
}

defineScenario('recoveryEmpty', async ({ startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: damageDatabase });
  await gm.getByText('No backups on this device').waitFor();
  await capturePage(gm, 'damagedDatabase');
});

defineScenario('recovery', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({
    async seedData(core) {
      await createDamagedBackup(core, system);
      await damageDatabase(core);
    },
  });
  await gm.getByText('Made by you').waitFor();
  await capturePage(gm, 'damagedDatabase');
  await pressControl(gm, 'Start over');
  await capturePage(gm, 'startOver');
  for (const name of ['Cancel', /Made by you/, 'Restore']) await pressControl(gm, name);
  await gm.getByText('That backup could not be restored').waitFor();
  await capturePage(gm, 'failedRestore');
});

/** Runs in the page. A failed download shows the same sheet as a dismissed share on a phone. */
function failDownloads() {
  HTMLAnchorElement.prototype.click = () => {
    throw new Error('the download failed');
  };
}

defineScenario('backupFailures', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createDamagedBackup(core, system) });
  await pressControl(gm, 'Settings');
  await gm.evaluate(failDownloads);
  await pressControl(gm, /Never exported/);
  await gm.getByText('The file has not been sent or saved').waitFor();
  await capturePage(gm, 'share');
  for (const name of ['Close', /^Backups/, /Made by you/, 'Restore']) await pressControl(gm, name);
  await gm.getByText('That backup could not be restored').waitFor();
  await capturePage(gm, 'restore');
});
