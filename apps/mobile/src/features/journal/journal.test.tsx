import {
  AUTOSAVE_DELAY_MS,
  MAX_JOURNAL_BODY_LENGTH,
  saveJournalEntry,
} from '@tableside/core/journal';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createTestServices,
  emitAppState,
  fillField,
  pressControl,
  renderApp,
  restartApp,
  rotateDevice,
  SMALL_TABLET_WINDOW,
  TABLET_WINDOW,
} from '../../testing/index.ts';

function seedData(core, campaign, body = '<p>Leave the <b>crown</b>.</p>') {
  const entry = { id: 'entry', campaignId: campaign.id, title: 'The letter', body };
  return core.runCommand(saveJournalEntry, entry);
}

const renderJournal = (options) => renderApp({ seedData, ...options });

/** Returns the event with which the native editor reports its content. */
const createChangeEvent = (html) => ({ nativeEvent: { value: `<html>${html}</html>` } });

async function emitBodyChange(html) {
  await fireEvent(
    await screen.findByLabelText('Entry text'),
    'changeHtml',
    createChangeEvent(html),
  );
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

test('a search without a match shows the empty state', async () => {
  await renderJournal();

  await fillField('Search the journal', 'zeppelin');

  expect(await screen.findByText('Nothing here matches “zeppelin”.')).toBeOnTheScreen();
});

test('New entry opens the unlock sheet after the trial', async () => {
  await renderJournal({ seedData: undefined, trialDay: 8 });

  await pressControl('New entry');

  expect(await screen.findByRole('heading', { name: 'Unlock Tableside' })).toBeOnTheScreen();
});

test('a new campaign leads from the empty journal to the party', async () => {
  await renderJournal({ seedData: undefined });

  await pressControl('Set up the party');

  expect(await screen.findByText('Who sits at your table?')).toBeOnTheScreen();
});

test('Undo restores a deleted entry', async () => {
  await renderJournal();
  await pressControl(/^The letter/);
  await pressControl('Delete entry');

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /^The letter/ })).toBeOnTheScreen();
});

test('an entry is saved as the GM types', async () => {
  const { services } = await renderJournal({ window: TABLET_WINDOW });
  await pressControl('New entry');

  await typeBody('<h1>Ambush</h1>');
  services.clock.advance(AUTOSAVE_DELAY_MS);

  expect(await findStoredExcerpt('Ambush')).toBeOnTheScreen();
});

test('an entry is saved when the app enters the background', async () => {
  await renderJournal();
  await pressControl(/^The letter/);
  await typeBody('<p>Last words</p>');

  await emitAppState('background');

  expect(await findStoredExcerpt('Last words')).toBeOnTheScreen();
});

test('the last of two changes in one frame is saved', async () => {
  await renderJournal();
  await pressControl(/^The letter/);
  await typeBody('<p>Ambush</p>');
  const { onChangeHtml } = screen.getByLabelText('Entry text').props;

  await act(() => {
    onChangeHtml(createChangeEvent('<p>Ambushx</p>'));
    onChangeHtml(createChangeEvent('<p>Ambush</p>'));
  });
  await emitAppState('background');

  expect(await findStoredExcerpt('Ambush')).toBeOnTheScreen();
});

test('the empty document that the editor reports while it loads is not saved', async () => {
  const { services } = await renderJournal();
  await pressControl(/^The letter/);

  await emitBodyChange('<br>');
  await restartApp(services);

  expect(await findStoredExcerpt('Leave the crown.')).toBeOnTheScreen();
});

test('text that failed to save persists after leaving the editor', async () => {
  const { services } = await renderJournal();
  await pressControl('New entry');
  services.sqlite.isDiskFull = true;
  await fillField('Title', 'Unsaved');

  await pressControl('Back');
  await pressControl('Open');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Unsaved');
});

test('Undo restores an entry after a double tap on Delete', async () => {
  const { services, pauseDatabase } = createPausableServices();
  await renderJournal({ services });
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
  await renderJournal();
  await pressControl(/^The letter/);
  await typeBody('x'.repeat(MAX_JOURNAL_BODY_LENGTH + 1));
  await fillField('Title', 'Unsaved');
  await pressControl('Delete entry');

  await pressControl('Undo');
  await pressControl(/^The letter/);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Unsaved');
});

test('rotating a tablet does not open an entry in two editors', async () => {
  await renderJournal({ window: SMALL_TABLET_WINDOW });
  await pressControl(/^The letter/);
  await screen.findByLabelText('Title');
  await rotateDevice();
  await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
  await pressControl(/^The letter/);

  await rotateDevice();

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
  await renderJournal({ seedData: seedManyEntries });

  await fillField('Search the journal', 'crown');

  expect(await screen.findByText('The letter')).toBeOnTheScreen();
});

test('a search result shows the line that matches', async () => {
  const body = '<p>The tide is out.</p><p>The ferryman lies.</p>';
  await renderJournal({ seedData: (core, campaign) => seedData(core, campaign, body) });

  await fillField('Search the journal', 'ferryman');

  expect(await screen.findByText('The ferryman lies.')).toBeOnTheScreen();
});

test('a confirmed Send as handout shows the formatted entry on the display', async () => {
  const display = await (await renderJournal()).joinTable();
  await pressControl(/^The letter/);
  await pressControl('Send as handout');

  await pressControl('Show entry');

  await waitFor(() =>
    expect(display.getView().handout?.html).toBe('<p>Leave the <b>crown</b>.</p>'),
  );
});
