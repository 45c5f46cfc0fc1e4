import { defineCommand } from '@tableside/core/commands';
import { saveJournalEntry } from '@tableside/core/journal';
import { addNpc } from '@tableside/core/npcs';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  createTestServices,
  fillField,
  LANDSCAPE_PHONE_WINDOW,
  PHONE_WINDOW,
  pressControl,
  pressHardwareBack,
  renderApp,
  setKeyboardVisible,
  TABLET_WINDOW,
} from './testing/index.ts';

async function openCampaignForm() {
  await pressControl('All campaigns');
  await pressControl('New campaign');
  await screen.findByLabelText('Name');
}

/** Returns the entry's text input. */
async function openJournalEntry(window) {
  const entry = { id: 'entry', title: 'The letter', body: '<p>Leave the crown.</p>' };
  await renderApp({
    window,
    seedData: (core, campaign) =>
      core.runCommand(saveJournalEntry, { ...entry, campaignId: campaign.id }),
  });
  await pressControl(/^The letter/);
  await screen.findByRole('heading', { name: 'Journal' });
  return screen.findByLabelText('Entry text');
}

async function renderFailingScreen() {
  const services = createTestServices();
  const { openContentPack } = services.sqlite;
  const onPackQuery = jest.fn();
  services.sqlite.openContentPack = async (systemId) => {
    const pack = await openContentPack(systemId);
    async function executeQuery(sql, parameters) {
      await onPackQuery();
      return pack.execute(sql, parameters);
    }
    return { ...pack, execute: executeQuery };
  };
  await renderApp({ services });
  onPackQuery.mockRejectedValue(new Error('disk I/O error'));
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await pressControl('Toolkit', 'tab');
  await screen.findByText('Something went wrong');
  return onPackQuery;
}

test('a wide window shows the tabs in a rail', async () => {
  await renderApp({ window: TABLET_WINDOW });

  expect(screen.getByRole('tab', { name: 'Combat' })).toHaveStyle({ width: 80 });
});

test('the platform’s back action closes the sheet before the screen', async () => {
  await renderApp();
  await openCampaignForm();

  await (Platform.OS === 'android' ? pressHardwareBack() : pressControl('Close'));

  expect(await screen.findByRole('heading', { name: 'Campaigns' })).toBeOnTheScreen();
});

test('Blank is one press away while a sheet is open', async () => {
  const display = await (await renderApp()).joinTable();
  await openCampaignForm();

  await pressControl('Blank', 'switch');

  await waitFor(() => expect(display.getView().isBlanked).toBe(true));
});

test('a form keeps its values when the save fails', async () => {
  const { services } = await renderApp();
  await openCampaignForm();
  await fillField('Name', 'Unsaved');
  services.sqlite.isDiskFull = true;

  await pressControl('Create campaign');
  await screen.findByText(/could not be saved/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Unsaved');
});

test('the display bar remains when a screen fails', async () => {
  await renderFailingScreen();

  expect(screen.getByRole('switch', { name: 'Blank' })).toBeOnTheScreen();
});

test('the other segments open after one has failed', async () => {
  const corruptNpcArt = defineCommand({
    topics: ['npcs'],
    execute: ({ transaction }) => transaction.run(`UPDATE npcs SET art = 'not JSON'`),
  });
  await renderApp({
    async seedData(core, { id, cover }) {
      const draft = { name: 'Ferryman', role: '', notes: '', art: cover };
      await core.runCommand(addNpc, { campaignId: id, draft });
      await core.runCommand(corruptNpcArt, undefined);
    },
  });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await pressControl('NPCs', 'tab');
  await screen.findByText('Something went wrong');

  await pressControl('Party', 'tab');

  await waitFor(() => expect(screen.queryByText('Something went wrong')).toBeNull());
});

test('Try again renders a failed screen again', async () => {
  const onPackQuery = await renderFailingScreen();
  onPackQuery.mockReset();

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: /^Bestiary/ })).toBeOnTheScreen();
});

test('in phone landscape, the keyboard hides the journal’s header', async () => {
  await openJournalEntry(LANDSCAPE_PHONE_WINDOW);

  await setKeyboardVisible(true);

  expect(screen.queryByRole('heading', { name: 'Journal' })).toBeNull();
});

test('the header returns when the keyboard closes', async () => {
  await openJournalEntry(LANDSCAPE_PHONE_WINDOW);
  await setKeyboardVisible(true);

  await setKeyboardVisible(false);

  expect(screen.getByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
});

test('hiding the header does not remount the focused input', async () => {
  const input = await openJournalEntry(LANDSCAPE_PHONE_WINDOW);

  await setKeyboardVisible(true);

  expect(input).toBeOnTheScreen();
});

test('in portrait, the header stays above the keyboard', async () => {
  await openJournalEntry(PHONE_WINDOW);

  await setKeyboardVisible(true);

  expect(screen.getByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
});

test('in phone landscape, the keyboard hides a sheet’s header', async () => {
  await renderApp({ window: LANDSCAPE_PHONE_WINDOW });
  await pressControl('All campaigns');
  await pressControl('New campaign');
  const heading = await screen.findByRole('heading', { name: 'New campaign' });

  await setKeyboardVisible(true);

  expect(heading).not.toBeOnTheScreen();
});
