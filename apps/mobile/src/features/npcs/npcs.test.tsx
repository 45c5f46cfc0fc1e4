import { NativeModuleError } from '@tableside/core/errors';
import { addTestNpc } from '@tableside/test';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createTestServices,
  emitAppState,
  fillField,
  pressControl,
  renderApp,
  rotateDevice,
  SMALL_TABLET_WINDOW,
} from '../../testing/index.ts';

const seedData = (core, campaign) =>
  addTestNpc(core, campaign, { name: 'Ysolde', role: 'Cult leader', notes: 'Drowned the king' });

async function renderNpcs(options) {
  const app = await renderApp({ seedData, ...options });
  await pressControl('NPCs', 'tab');
  return app;
}

async function openPortraitPicker(pickImage) {
  const imagePicker = { availableSources: ['camera', 'library'], pickImage };
  const app = await renderNpcs({ services: { ...createTestServices(), imagePicker } });
  await pressControl('Add NPC');
  await pressControl('Change portrait');
  return app;
}

function openPortraitWithoutPermission() {
  return openPortraitPicker(async () => ({ status: 'permissionDenied' }));
}

test('a search without a match shows the empty state', async () => {
  await renderNpcs();

  await fillField('Search NPCs', 'zeppelin');

  expect(await screen.findByText('Nothing here matches “zeppelin”.')).toBeOnTheScreen();
});

test('acceptance 11: Add NPC opens the unlock sheet after the trial', async () => {
  await renderNpcs({ seedData: undefined, trialDay: 8 });

  await pressControl('Add NPC');

  expect(await screen.findByRole('heading', { name: 'Unlock Tableside' })).toBeOnTheScreen();
});

test('Undo restores a deleted NPC', async () => {
  await renderNpcs();
  await pressControl(/^Ysolde/);
  await pressControl('Delete NPC');

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /^Ysolde/ })).toBeOnTheScreen();
});

test('a search does not match a similar word in the notes', async () => {
  await renderNpcs();

  await fillField('Search NPCs', 'drowsed');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('the selected NPC stays open when the loaded pages lack it', async () => {
  async function seedManyNpcs(core, campaign) {
    await seedData(core, campaign);
    for (let index = 0; index < 60; index++) await addTestNpc(core, campaign);
  }
  await renderNpcs({ seedData: seedManyNpcs, window: SMALL_TABLET_WINDOW });
  await fillField('Search NPCs', 'cult');
  await pressControl(/^Ysolde/);

  await fillField('Search NPCs', '');

  expect(await screen.findByText('Drowned the king')).toBeOnTheScreen();
});

test('rotating a tablet does not open the selected NPC over another screen', async () => {
  await renderNpcs({ window: SMALL_TABLET_WINDOW });
  await pressControl(/^Ysolde/);
  await pressControl('Settings');
  await screen.findByRole('heading', { name: 'Settings' });

  await rotateDevice();

  expect(screen.queryByText('Drowned the king')).toBeNull();
});

test('a generated NPC is added after its review', async () => {
  await renderNpcs();
  await pressControl('Generate');
  const name = (await screen.findByLabelText('Name')).props.value;

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: `Show ${name} to players` })).toBeOnTheScreen();
});

test('showing an NPC transmits neither the role nor the notes', async () => {
  const display = await (await renderNpcs()).joinTable();

  await pressControl('Show Ysolde to players');
  await waitFor(() => expect(display.getView().handout?.title).toBe('Ysolde'));

  expect(display.receivedData.join()).not.toMatch(/Cult leader|Drowned/);
});

test('acceptance 11: an NPC’s notes stay readable after the trial', async () => {
  await renderNpcs({ trialDay: 8 });

  await pressControl(/^Ysolde/);

  expect(await screen.findByText('Drowned the king')).toBeOnTheScreen();
});

test('a camera refusal offers to choose a photo instead', async () => {
  await openPortraitWithoutPermission();

  await pressControl('Take photo');

  expect(await screen.findByRole('button', { name: 'Choose photo instead' })).toBeOnTheScreen();
});

test('a camera refusal hides Take photo', async () => {
  await openPortraitWithoutPermission();

  await pressControl('Take photo');
  await screen.findByRole('button', { name: 'Open Settings' });

  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('Take photo returns after access is granted in Settings', async () => {
  await openPortraitWithoutPermission();
  await pressControl('Take photo');
  await screen.findByRole('button', { name: 'Open Settings' });

  await emitAppState('background');
  await emitAppState('active');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('the cause of a native picker failure is reported', async () => {
  const cause = new Error('no activity handles the intent');
  const error = new NativeModuleError('No photo.', { cause });
  const { services } = await openPortraitPicker(() => Promise.reject(error));

  await pressControl('Take photo');
  await screen.findByText('No photo.');

  expect(services.reportedErrors).toEqual([cause]);
});
