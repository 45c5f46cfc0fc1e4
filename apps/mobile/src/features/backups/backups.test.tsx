import { USER_DATABASE_PATH } from '@tableside/core/database';
import { addTestNpc, createActiveCampaign, openTestCore } from '@tableside/test';
import { screen } from '@testing-library/react-native';
import { createTestServices, launchApp, pressControl, renderApp } from '../../testing/index.ts';

/** The document picker returns `pickedBytes`, or else the file that was last shared. */
function createSharingServices({ pickedBytes, shareOutcomes }) {
  const services = createTestServices();
  let bytes = pickedBytes;
  const readRange = async (offset, byteCount) => bytes.slice(offset, offset + byteCount);
  return {
    ...services,
    shareSheet: {
      async shareFile(path) {
        bytes = await services.fileStore.readFile(path);
        return shareOutcomes.shift();
      },
    },
    documentPicker: {
      pickDocuments: async () => [{ name: 'a.tableside', byteLength: bytes.length, readRange }],
    },
  };
}

async function exportFromSettings(...shareOutcomes) {
  await renderApp({ services: createSharingServices({ shareOutcomes }) });
  await pressControl('Settings');
  await pressControl(/Never exported/);
}

test('Settings shows when a campaign was last exported', async () => {
  await exportFromSettings('shared');

  expect(await screen.findByText('Last exported today')).toBeOnTheScreen();
});

test.each([
  ['dismissed', 'The file has not been sent or saved.'],
  ['unknown', 'Is the file saved?'],
])('a share with the outcome "%s" is not recorded as an export', async (outcome, expectedText) => {
  await exportFromSettings(outcome);
  await screen.findByText(expectedText);

  await pressControl('Close');

  expect(await screen.findByText('Never exported')).toBeOnTheScreen();
});

test('a share that the GM confirms is recorded as an export', async () => {
  await exportFromSettings('unknown');

  await pressControl('Yes, it’s saved');

  expect(await screen.findByText('Last exported today')).toBeOnTheScreen();
});

test('Try again shares the archive after a dismissal', async () => {
  await exportFromSettings('dismissed', 'shared');
  await screen.findByText('The file has not been sent or saved.');

  await pressControl('Try again');

  expect(await screen.findByText('Last exported today')).toBeOnTheScreen();
});

test('Keep both opens a copy of an existing campaign', async () => {
  await exportFromSettings('shared');
  await screen.findByText('Last exported today');
  await pressControl(/^Import campaign/);

  await pressControl('Keep both');

  expect(await screen.findByRole('heading', { name: 'Test Campaign (copy)' })).toBeOnTheScreen();
});

test('an import names the cause when the file is not a campaign', async () => {
  await renderApp({ services: createSharingServices({ pickedBytes: Uint8Array.of(1, 2, 3) }) });
  await pressControl('Settings');

  await pressControl(/^Import campaign/);

  expect(await screen.findByText(/This is not a Tableside campaign/)).toBeOnTheScreen();
});

test('restoring a backup from Settings recovers a deleted NPC', async () => {
  await renderApp({
    async seedData(core, campaign) {
      await addTestNpc(core, campaign);
      await core.backupScheduler.backUpNow('daily');
    },
  });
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
