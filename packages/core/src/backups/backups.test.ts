import { addTestNpc, createActiveCampaign, openTestCore, writeTestImage } from '@tableside/test';
import { expect, test } from 'vitest';
import { listCampaignExports, markCampaignExported } from '../archive/index.ts';
import { listCampaigns } from '../campaign/index.ts';
import { USER_DATABASE_PATH } from '../database/index.ts';
import { DAY_MS } from '../entitlement/index.ts';
import { listStoredImages } from '../images/index.ts';
import { deleteNpc, listNpcs } from '../npcs/index.ts';
import { getSettings, updateSettings } from '../settings/index.ts';
import { getBackupDatabasePath, listBackups, prepareMigration, restoreDatabase } from './index.ts';

const CORRUPT_BYTES = new Uint8Array(4096).fill(7);

/** A device whose campaign has the NPC "Garrick", with a portrait. */
async function createDevice() {
  let core = await openTestCore();
  const { services } = core;
  const campaign = await createActiveCampaign(core);
  const imagePath = await writeTestImage(core);
  const npc = await addTestNpc(core, campaign, { art: { ...campaign.cover, imagePath } });

  async function restartApp(runWhileClosed) {
    await core.close();
    await runWhileClosed?.();
    core = await openTestCore(services);
    // Stopping waits for the daily backup.
    await core.backupScheduler.stop();
  }

  return {
    ...services,
    services,
    campaign,
    npc,
    getCore: () => core,
    restartApp,
    restartNextDay: () => restartApp(() => services.clock.advance(DAY_MS)),
    restoreLatest: () =>
      restartApp(async () => restoreDatabase(services, (await listBackups(services.fileStore))[0])),
    listNpcNames: async () => (await listNpcs(core.reader, campaign.id)).map(({ name }) => name),
    listBackupIds: async () => (await listBackups(services.fileStore)).map(({ id }) => id),
  };
}

async function createDeviceWithBackup() {
  const device = await createDevice();
  await device.getCore().backupScheduler.backUpNow('manual');
  return device;
}

async function corruptDatabase(device, bytes = CORRUPT_BYTES) {
  await device.getCore().close();
  await device.fileStore.writeFile(USER_DATABASE_PATH, bytes);
}

test('a start without a campaign makes no backup', async () => {
  const device = await createDevice();

  await device.getCore().close();

  expect(await device.listBackupIds()).toEqual([]);
});

test('a second start on the same day makes no second backup', async () => {
  const device = await createDevice();

  await device.restartApp();
  await device.restartApp();

  expect(await device.listBackupIds()).toEqual([1]);
});

test('an app that keeps running makes the next day’s backup', async () => {
  const device = await createDevice();
  const { backupScheduler } = device.getCore();
  await backupScheduler.backUpNow('daily');

  device.clock.advance(DAY_MS);
  await backupScheduler.stop();

  expect(await device.listBackupIds()).toEqual([2, 1]);
});

test('the last seven daily backups are kept', async () => {
  const device = await createDevice();
  await device.restartApp();

  for (let day = 2; day <= 9; day++) await device.restartNextDay();

  expect(await device.listBackupIds()).toEqual([9, 8, 7, 6, 5, 4, 3]);
});

test('prepareMigration backs up an existing database', async () => {
  const device = await createDevice();
  await device.getCore().close();

  await prepareMigration(device.services, 1);

  expect((await listBackups(device.fileStore))[0]).toMatchObject({
    reason: 'migration',
    campaignNames: ['Test Campaign'],
  });
});

test('a restore returns the records to the backup', async () => {
  const device = await createDeviceWithBackup();
  await addTestNpc(device.getCore(), device.campaign, { name: 'Ysolde' });

  await device.restoreLatest();

  expect(await device.listNpcNames()).toEqual(['Garrick']);
});

test('a restore can be reverted with the backup that it makes', async () => {
  const device = await createDevice();
  await device.restartApp();
  await addTestNpc(device.getCore(), device.campaign, { name: 'Ysolde' });
  await device.restoreLatest();

  await device.restoreLatest();

  expect(await device.listNpcNames()).toEqual(['Garrick', 'Ysolde']);
});

test('a restore keeps an unlock that was bought after the backup', async () => {
  const device = await createDeviceWithBackup();
  await device.getCore().entitlement.setUnlocked(true);

  await device.restoreLatest();

  expect(device.getCore().entitlement.store.getState().unlocked).toBe(true);
});

test('a restore keeps the current role', async () => {
  const device = await createDevice();
  await device.getCore().runCommand(updateSettings, { role: 'player' });
  await device.getCore().backupScheduler.backUpNow('daily');
  await device.getCore().runCommand(updateSettings, { role: 'gm' });

  await device.restoreLatest();

  expect((await getSettings(device.getCore().reader)).role).toBe('gm');
});

test('a restore with the clock set back does not extend the trial', async () => {
  const device = await createDeviceWithBackup();
  const [firstBackup] = await listBackups(device.fileStore);
  await device.restartApp(() => device.clock.advance(8 * DAY_MS));
  device.clock.setTime(firstBackup.createdAt);

  await device.restartApp(() => restoreDatabase(device.services, firstBackup));

  expect(device.getCore().entitlement.isLocked()).toBe(true);
});

test('a restore drops the device rows of a campaign that the backup lacks', async () => {
  const device = await createDeviceWithBackup();
  const laterCampaign = await createActiveCampaign(device.getCore());
  await device.getCore().runCommand(markCampaignExported, laterCampaign.id);

  await device.restoreLatest();

  expect(await listCampaignExports(device.getCore().reader)).toEqual([]);
});

test('a damaged backup leaves the current records', async () => {
  const device = await createDeviceWithBackup();
  const [backupId] = await device.listBackupIds();
  await device.fileStore.writeFile(getBackupDatabasePath(backupId), CORRUPT_BYTES);

  await expect(device.restoreLatest()).rejects.toThrow('could not be restored');
  await device.restartApp();

  expect(await device.listNpcNames()).toEqual(['Garrick']);
});

test('a database that fails to open is left as it is', async () => {
  const device = await createDeviceWithBackup();
  await corruptDatabase(device);

  await expect(device.restartApp()).rejects.toThrow('not a database');

  expect(await device.fileStore.readFile(USER_DATABASE_PATH)).toEqual(CORRUPT_BYTES);
});

test('an emptied database is not replaced with a new one', async () => {
  const device = await createDeviceWithBackup();
  await corruptDatabase(device, new Uint8Array());

  await expect(device.restartApp()).rejects.toThrow('missing or empty');
});

test('a restore keeps a copy of the damaged database', async () => {
  const device = await createDeviceWithBackup();
  await corruptDatabase(device);

  await device.restoreLatest();

  const copyPath = `damaged/${device.clock.now()}/${USER_DATABASE_PATH}`;
  expect(await device.fileStore.readFile(copyPath)).toEqual(CORRUPT_BYTES);
});

test('a restore over a damaged database keeps the unlock', async () => {
  const device = await createDeviceWithBackup();
  await device.getCore().entitlement.setUnlocked(true);
  await corruptDatabase(device);

  await device.restoreLatest();

  expect(device.getCore().entitlement.store.getState().unlocked).toBe(true);
});

test('starting over opens a database without campaigns', async () => {
  const device = await createDeviceWithBackup();
  await corruptDatabase(device);

  await device.restartApp(() => restoreDatabase(device.services, null));

  expect(await listCampaigns(device.getCore().reader)).toEqual([]);
});

test('a start deletes only the images that no record refers to', async () => {
  const device = await createDevice();
  await writeTestImage(device.getCore());

  await device.restartApp();

  expect(await listStoredImages(device.fileStore)).toEqual([device.npc.art.imagePath]);
});

test('an image is kept while a backup refers to it', async () => {
  const device = await createDeviceWithBackup();
  await device.getCore().runCommand(deleteNpc, device.npc.id);

  await device.restartApp();

  expect(await listStoredImages(device.fileStore)).toEqual([device.npc.art.imagePath]);
});

test('an image is deleted after its last backup has expired', async () => {
  const device = await createDevice();
  await device.restartNextDay();
  await device.getCore().runCommand(deleteNpc, device.npc.id);

  for (let day = 1; day <= 8; day++) await device.restartNextDay();

  expect(await listStoredImages(device.fileStore)).toEqual([]);
});
