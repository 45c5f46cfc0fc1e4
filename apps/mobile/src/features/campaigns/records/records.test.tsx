import {
  AUTOSAVE_DELAY_MS,
  MAX_JOURNAL_BODY_LENGTH,
  saveJournalEntry,
} from '@tableside/core/journal';
import { addTestCharacter, addTestLoot, addTestNpc } from '@tableside/test';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  createTestServices,
  emitAppState,
  fillField,
  PHONE_WINDOW,
  pressControl,
  renderApp,
  restartApp,
  TABLET_WINDOW,
} from '../../../testing/index.ts';

async function seedData(core, campaign) {
  const entry = {
    id: 'entry',
    campaignId: campaign.id,
    title: 'The letter',
    body: '<p>Leave the <b>crown</b>.</p>',
  };
  await core.runCommand(saveJournalEntry, entry);
  await addTestNpc(core, campaign, {
    name: 'Ysolde',
    role: 'Cult leader',
    notes: 'Drowned the king',
  });
  const mara = await addTestCharacter(core, campaign, 'Mara');
  await addTestCharacter(core, campaign, 'Borin');
  await addTestLoot(
    core,
    campaign,
    { name: 'Gold', qty: 25 },
    { name: 'Ruby', qty: 2, value: '50 gp', claimedBy: mara.id },
  );
}

async function renderSegment(segmentName, options) {
  const app = await renderApp({ seedData, ...options });
  await pressControl(segmentName, 'tab');
  return app;
}

/** Sends the event with which the native editor reports its content. */
async function emitBodyChange(html) {
  const editor = await screen.findByLabelText('Entry text');
  await fireEvent(editor, 'changeHtml', { nativeEvent: { value: `<html>${html}</html>` } });
}

async function typeBody(html) {
  await fireEvent(await screen.findByLabelText('Entry text'), 'inputFocus');
  await emitBodyChange(html);
}

/** `pauseDatabase` delays every statement until the function that it returns is called. */
function createPausableServices() {
  const services = createTestServices();
  const openDatabase = services.sqlite.openDatabase.bind(services.sqlite);
  let pendingResume;
  services.sqlite.openDatabase = async (path) => {
    const executor = await openDatabase(path);
    async function execute(sql, parameters) {
      await pendingResume;
      return executor.execute(sql, parameters);
    }
    return { ...executor, execute };
  };

  function pauseDatabase() {
    const { promise, resolve } = Promise.withResolvers();
    pendingResume = promise;
    return resolve;
  }

  return { services, pauseDatabase };
}

const findStoredExcerpt = (text) => screen.findByText(text, { includeHiddenElements: true });

test.each([
  ['Journal', 'Search the journal'],
  ['NPCs', 'Search NPCs'],
  ['Loot', 'Search loot'],
])('%s says when a search has no match', async (segmentName, searchLabel) => {
  await renderSegment(segmentName);

  await fillField(searchLabel, 'zeppelin');

  expect(await screen.findByText('Nothing here matches “zeppelin”.')).toBeOnTheScreen();
});

test.each([
  ['Journal', 'New entry'],
  ['NPCs', 'Add NPC'],
  ['Loot', 'Add loot'],
  ['Party', 'Add character'],
])(
  'an empty %s opens the unlock sheet from "%s" after the trial',
  async (segmentName, buttonName) => {
    await renderSegment(segmentName, { seedData: undefined, trialDay: 8 });

    await pressControl(buttonName);

    expect(await screen.findByRole('heading', { name: 'Unlock Tableside' })).toBeOnTheScreen();
  },
);

test.each([
  ['Journal', /^The letter/, 'Delete entry'],
  ['NPCs', /^Ysolde/, 'Delete NPC'],
  ['Loot', /^Ruby/, 'Delete loot'],
])('Undo restores a record that was deleted from %s', async (segmentName, rowName, buttonName) => {
  await renderSegment(segmentName);
  await pressControl(rowName);
  await pressControl(buttonName);

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: rowName })).toBeOnTheScreen();
});

describe('journal', () => {
  test('an entry is saved as the GM types', async () => {
    const { services } = await renderSegment('Journal', { window: TABLET_WINDOW });
    await pressControl('New entry');

    await typeBody('<h1>Ambush</h1>');
    services.clock.advance(AUTOSAVE_DELAY_MS);

    expect(await findStoredExcerpt('Ambush')).toBeOnTheScreen();
  });

  test('an entry is saved when the app enters the background', async () => {
    await renderSegment('Journal');
    await pressControl(/^The letter/);
    await typeBody('<p>Last words</p>');

    await emitAppState('background');

    expect(await findStoredExcerpt('Last words')).toBeOnTheScreen();
  });

  test('the empty document that the editor reports while it loads is not saved', async () => {
    const { services } = await renderSegment('Journal');
    await pressControl(/^The letter/);

    await emitBodyChange('<br>');
    await restartApp(services);

    expect(await findStoredExcerpt('Leave the crown.')).toBeOnTheScreen();
  });

  test('text that failed to save is still there after leaving the editor', async () => {
    const { services } = await renderSegment('Journal');
    await pressControl('New entry');
    services.sqlite.isDiskFull = true;
    await fillField('Title', 'Unsaved');

    await pressControl('Back');
    await pressControl('Open');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Unsaved');
  });

  test('Undo restores an entry after a double tap on Delete', async () => {
    const { services, pauseDatabase } = createPausableServices();
    await renderSegment('Journal', { services });
    await pressControl(/^The letter/);
    const button = await screen.findByRole('button', { name: 'Delete entry' });
    const resumeDatabase = pauseDatabase();
    await fireEvent.press(button);
    await fireEvent.press(button);
    resumeDatabase();

    await pressControl('Undo');

    expect(await findStoredExcerpt('Leave the crown.')).toBeOnTheScreen();
  });

  test('Undo restores the changes that had failed to save', async () => {
    await renderSegment('Journal');
    await pressControl(/^The letter/);
    await typeBody('x'.repeat(MAX_JOURNAL_BODY_LENGTH + 1));
    await fillField('Title', 'Unsaved');
    await pressControl('Delete entry');

    await pressControl('Undo');
    await pressControl(/^The letter/);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Unsaved');
  });

  test('rotating a tablet does not open an entry in two editors', async () => {
    await renderSegment('Journal', { window: TABLET_WINDOW });
    await pressControl(/^The letter/);
    await screen.findByLabelText('Title');
    Dimensions.set({ window: PHONE_WINDOW });
    await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
    await pressControl(/^The letter/);

    Dimensions.set({ window: TABLET_WINDOW });

    expect(
      await screen.findByText('Choose an entry to read or edit', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('a search finds an entry that the list has not loaded', async () => {
    async function seedManyEntries(core, campaign) {
      await seedData(core, campaign);
      core.services.clock.advance(1);
      for (let index = 0; index < 60; index++) {
        const entry = { id: `later-${index}`, campaignId: campaign.id, title: 'Later', body: '' };
        await core.runCommand(saveJournalEntry, entry);
      }
    }
    await renderSegment('Journal', { seedData: seedManyEntries });

    await fillField('Search the journal', 'crown');

    expect(await screen.findByText('The letter')).toBeOnTheScreen();
  });

  test('Send as handout shows the formatted entry on the display', async () => {
    const display = await (await renderSegment('Journal')).joinTable();
    await pressControl(/^The letter/);

    await pressControl('Send as handout');

    await waitFor(() =>
      expect(display.getView().handout?.html).toBe('<p>Leave the <b>crown</b>.</p>'),
    );
  });
});

describe('NPCs', () => {
  async function openPortraitWithoutPermission() {
    const imagePicker = {
      availableSources: ['camera', 'library'],
      pickImage: async () => ({ status: 'permissionDenied' }),
    };
    await renderSegment('NPCs', { services: { ...createTestServices(), imagePicker } });
    await pressControl('Add NPC');
    await pressControl('Change portrait');
  }

  test('a generated NPC is added after its review', async () => {
    await renderSegment('NPCs');
    await pressControl('Generate');
    const name = (await screen.findByLabelText('Name')).props.value;

    await pressControl('Save');

    expect(
      await screen.findByRole('button', { name: `Show ${name} to players` }),
    ).toBeOnTheScreen();
  });

  test('showing an NPC transmits neither the role nor the notes', async () => {
    const display = await (await renderSegment('NPCs')).joinTable();

    await pressControl('Show Ysolde to players');
    await waitFor(() => expect(display.getView().handout?.title).toBe('Ysolde'));

    expect(display.receivedData.join()).not.toMatch(/Cult leader|Drowned/);
  });

  test('an NPC’s notes stay readable after the trial', async () => {
    await renderSegment('NPCs', { trialDay: 8 });

    await pressControl(/^Ysolde/);

    expect(await screen.findByText('Drowned the king')).toBeOnTheScreen();
  });

  test('a camera refusal offers to choose a photo instead', async () => {
    await openPortraitWithoutPermission();

    await pressControl('Take photo');

    expect(await screen.findByRole('button', { name: 'Choose photo instead' })).toBeOnTheScreen();
  });

  test('a photo refusal links to the settings', async () => {
    await openPortraitWithoutPermission();

    await pressControl('Choose photo');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('loot', () => {
  test('added loot counts towards the party total', async () => {
    await renderSegment('Loot');
    await pressControl('Add loot');
    await fillField('Name', 'Pearl');
    await fillField('Quantity', '3');
    await fillField('Value each', '100');

    await pressControl('Save');

    expect(await screen.findByText('425 gp')).toBeOnTheScreen();
  });

  test('a claim moves the value to the character’s total', async () => {
    await renderSegment('Loot', { window: TABLET_WINDOW });
    await pressControl(/^Ruby/);

    await pressControl('Borin', 'radio');

    expect(await screen.findByRole('button', { name: 'Borin 100 gp' })).toBeOnTheScreen();
  });

  test('Split coins adds a share to each character’s total', async () => {
    await renderSegment('Loot');
    await pressControl('Split coins');

    await pressControl('Split into 2 shares');

    expect(await screen.findByRole('button', { name: 'Mara 112 gp 5 sp' })).toBeOnTheScreen();
  });

  test('rolled loot is added with the changes from its review', async () => {
    await renderSegment('Loot', { seedData: undefined });
    await pressControl('Roll loot');
    await pressControl(/0–4/);
    await pressControl(/^\w+ pieces/);
    await fillField('Name', 'Cursed coins');

    await pressControl(/^Add \d items?$/);

    expect(
      await screen.findByRole('button', { name: /^Cursed coins.*From a table/ }),
    ).toBeOnTheScreen();
  });

  test('an item that is removed in the review is not added', async () => {
    await renderSegment('Loot', { seedData: undefined });
    await pressControl('Roll loot');
    await pressControl(/17\+/);
    await pressControl(/^\w+ pieces/);
    await pressControl(/^Remove \w+ pieces/);

    await pressControl(/^Add \d items?$/);
    await screen.findByText('Party total');

    expect(screen.queryByText(/ pieces/)).toBeNull();
  });
});
