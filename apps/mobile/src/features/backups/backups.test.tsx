import { USER_DATABASE_PATH } from '@tableside/core/database';
import { addTestNpc, createActiveCampaign, openTestCore } from '@tableside/test';
import { screen } from '@testing-library/react-native';
import { createTestServices, launchApp, pressControl, renderApp } from '../../testing/index.ts';

/** The document picker returns `pickedBytes`, or else the file that was last shared. */
function createSharingServices(pickedBytes) {
  const services = createTestServices();
  let bytes = pickedBytes;
  return {
    ...services,
    shareSheet: {
      async shareFile(path) {
        bytes = await services.fileStore.readFile(path);
      },
    },
    documentPicker: {
      pickDocuments: async () => [
        { name: 'a.tableside', byteLength: bytes.length, readBytes: async () => bytes },
      ],
    },
  };
}

async function exportFromSettings() {
  await renderApp({ services: createSharingServices() });
  await pressControl('Settings');
  await pressControl(/Never exported/);
  await screen.findByText('“Test Campaign” was exported');
}

test('Settings shows when a campaign was last exported', async () => {
  await exportFromSettings();

  expect(await screen.findByText('Last exported today')).toBeOnTheScreen();
});

test('Keep both opens a copy of a campaign that is already there', async () => {
  await exportFromSettings();
  await pressControl(/^Import campaign/);

  await pressControl('Keep both');

  expect(await screen.findByRole('heading', { name: 'Test Campaign (copy)' })).toBeOnTheScreen();
});

test('an import names the cause when the file is not a campaign', async () => {
  await renderApp({ services: createSharingServices(Uint8Array.of(1, 2, 3)) });
  await pressControl('Settings');

  await pressControl(/^Import campaign/);

  expect(await screen.findByText(/This is not a Tableside campaign/)).toBeOnTheScreen();
});

test('a backup from Settings brings back a deleted NPC', async () => {
  await renderApp({ seedData: (core, campaign) => addTestNpc(core, campaign) });
  await pressControl('NPCs', 'tab');
  await pressControl(/^Garrick/);
  await pressControl('Delete NPC');
  await pressControl('Settings');
  await pressControl(/^Backups/);

  await pressControl(/Daily · Test Campaign/);
  await pressControl('Restore');
  await screen.findByText('The backup was restored');
  await pressControl('NPCs', 'tab');

  expect(await screen.findByText('Garrick')).toBeOnTheScreen();
});

test('a database that fails to open can be restored from the recovery screen', async () => {
  const services = createTestServices();
  const core = await openTestCore(services);
  await createActiveCampaign(core);
  await core.backupScheduler.backUpNow('manual');
  await core.close();
  await services.fileStore.writeFile(USER_DATABASE_PATH, new Uint8Array(4096).fill(7));
  await launchApp(services);

  await pressControl(/Made by you/);
  await pressControl('Restore');

  expect(await screen.findByRole('heading', { name: 'Test Campaign' })).toBeOnTheScreen();
});
