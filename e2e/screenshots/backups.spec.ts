import { USER_DATABASE_PATH } from '@tableside/core/database';
import { updateSettings } from '@tableside/core/settings';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { pressControl } from '../support/index.ts';
import { defineScenario } from './capture.ts';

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

async function damageDatabase(core) {
  await core.close();
  await core.services.fileStore.writeFile(USER_DATABASE_PATH, new Uint8Array(4096).fill(7));
}

defineScenario('recoveryEmpty', async ({ startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: damageDatabase });
  await gm.getByText('No backups on this device').waitFor();
  await capturePage(gm, 'damagedDatabase');
});

defineScenario('recovery', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({
    async seedData(core) {
      await createSampleCampaign(core, system);
      await core.backupScheduler.backUpNow('manual');
      await damageDatabase(core);
    },
  });
  await gm.getByText('Made by you').waitFor();
  await capturePage(gm, 'damagedDatabase');
  await pressControl(gm, 'Start over');
  await capturePage(gm, 'startOver');
});
