import { addCombatants, createCharacterTemplate } from '@tableside/core/combat';
import {
  addTestCharacter,
  createDndBeyondCharacter,
  createRoll20Sheet,
  createTextFile,
  DND_BEYOND_MONSTER_HTML_2014,
  formatImportFile,
  ROLL20_2014_CHARACTER_VALUES,
  ROLL20_PIRATE_NPC_VALUES,
  ROLL20_PIRATE_VALUES,
} from '@tableside/test';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestServices, fillField, pressControl, renderApp } from '../../testing/index.ts';

const createFile = (kind, data) => createTextFile('export.json', formatImportFile(kind, data));

const RANGER_FILE = createFile('character', createDndBeyondCharacter());
const CLERIC_FILE = createFile('character', createRoll20Sheet('Odo', ROLL20_2014_CHARACTER_VALUES));
const PIRATE_FILE = createFile('character', createRoll20Sheet('Meg', ROLL20_PIRATE_VALUES));
const STALKER_FILE = createFile('monster', { html: DND_BEYOND_MONSTER_HTML_2014 });
const WARDEN_FILE = createFile('monster', createRoll20Sheet('Warden', ROLL20_PIRATE_NPC_VALUES));
const DAMAGED_FILE = createTextFile('damaged.json', '{"v":1,"kind":"char');
const STALKER_TEXT = `Reed Stalker
Large beast, unaligned
AC 11
HP 9
STR 10 DEX 12 CON 10 INT 2 WIS 10 CHA 4
CR 1/8`;

const seedData = (core, campaign) => addTestCharacter(core, campaign, 'Ysolde Thorn');

function createServices(files) {
  return { ...createTestServices(), documentPicker: { pickDocuments: async () => files } };
}

async function importIntoParty(files, options = {}) {
  await renderApp({ services: createServices(files), ...options });
  await pressControl('Party', 'tab');
  await pressControl('Import file');
}

async function openBestiary(files = []) {
  await renderApp({ services: createServices(files), initialTab: 'Toolkit' });
  await pressControl(/^Bestiary/);
}

async function pasteStatblock(text) {
  await pressControl('Paste a statblock');
  await fillField('Statblock text', text);
  await pressControl('Review');
}

test('an imported character joins the party with the edits from its review', async () => {
  await importIntoParty([RANGER_FILE]);

  await fillField('Level', '6');
  await pressControl('Add to party');

  expect(await screen.findByText('Level 6 Ranger')).toBeOnTheScreen();
});

test('a cancelled review stores nothing', async () => {
  await importIntoParty([RANGER_FILE]);

  await pressControl('Close');

  expect(await screen.findByText('Who sits at your table?')).toBeOnTheScreen();
});

test('a malformed file shows its cause beneath the refusal', async () => {
  await importIntoParty([DAMAGED_FILE]);

  expect(
    await screen.findByRole('heading', { name: 'Not a recognised import file' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('The file is damaged or cut short. Export it again.')).toBeOnTheScreen();
});

test('a malformed file does not stop the review of the others', async () => {
  await importIntoParty([RANGER_FILE, DAMAGED_FILE, CLERIC_FILE]);

  await pressControl('Review 2 files');
  await pressControl('Add to party');
  await screen.findByDisplayValue('Odo');
  await pressControl('Add to party');

  expect(await screen.findByText('2 of 3 imported')).toBeOnTheScreen();
});

test('Update replaces the existing character', async () => {
  await importIntoParty([RANGER_FILE], { seedData });

  await pressControl(/^Update/);
  await pressControl('Update character');
  await screen.findByText('Level 5 Ranger');

  expect(screen.getAllByText('Ysolde Thorn')).toHaveLength(1);
});

test('Update keeps the stored value of a field that the file lacks', async () => {
  const sheet = createRoll20Sheet('Ysolde Thorn', { ...ROLL20_2014_CHARACTER_VALUES, ac: '' });
  await importIntoParty([createFile('character', sheet)], { seedData });

  await pressControl(/^Update/);
  await screen.findByText('Not read');

  expect(screen.getByLabelText('AC')).toHaveDisplayValue('10');
});

test('Update leaves the HP of a fighting character to the fight', async () => {
  await importIntoParty([RANGER_FILE], {
    async seedData(core, campaign) {
      const character = await addTestCharacter(core, campaign, 'Ysolde Thorn');
      const templates = [createCharacterTemplate(character)];
      await core.runCommand(addCombatants, { campaignId: campaign.id, templates });
    },
  });

  await pressControl(/^Update/);

  expect(await screen.findByText(/This character is in a fight/)).toBeOnTheScreen();
});

test('the confirmation names the character as it was saved', async () => {
  await importIntoParty([CLERIC_FILE]);

  await fillField('Name', 'Brother Odo');
  await pressControl('Add to party');

  expect(await screen.findByText('Brother Odo was added')).toBeOnTheScreen();
});

test('Import file is disabled while the picker is open', async () => {
  const { promise: files, resolve: closePicker } = Promise.withResolvers();

  await importIntoParty(files);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Import file' })).toBeDisabled());
  closePicker([]);
});

test('Keep both adds a second character', async () => {
  await importIntoParty([RANGER_FILE], { seedData });

  await pressControl(/^Keep both/);
  await pressControl('Add to party');

  await waitFor(() => expect(screen.getAllByText('Ysolde Thorn')).toHaveLength(2));
});

test('Skip leaves the existing character unchanged', async () => {
  await importIntoParty([RANGER_FILE], { seedData });

  await pressControl(/^Skip/);

  expect(await screen.findByText('Level 1')).toBeOnTheScreen();
});

test.each([
  ['character', PIRATE_FILE],
  ['monster', WARDEN_FILE],
])('a %s of the other game system says so', async (kind, file) => {
  await importIntoParty([file]);

  expect(await screen.findByText(`This is a Pirate Borg ${kind}`)).toBeOnTheScreen();
});

test('Import file opens the unlock sheet after the trial expires', async () => {
  await importIntoParty([RANGER_FILE], { trialDay: 8 });

  expect(await screen.findByRole('heading', { name: 'Unlock Tableside' })).toBeOnTheScreen();
});

test('Settings imports a file', async () => {
  await renderApp({ services: createServices([CLERIC_FILE]) });
  await pressControl('Settings');

  await pressControl(/^Import file/);
  await pressControl('Add to party');

  expect(await screen.findByText('Odo was added')).toBeOnTheScreen();
});

test('Update replaces a pasted monster with the imported one', async () => {
  await openBestiary([STALKER_FILE]);
  await pasteStatblock(STALKER_TEXT);
  await pressControl('Save monster');
  await screen.findByRole('button', { name: 'Add to combat' });
  await pressControl('Back');

  await pressControl('Import file');
  await pressControl(/^Update/);
  await pressControl('Save monster');
  await screen.findByText('Reed Stalker was updated');

  expect(await screen.findByText(/looks like a bed of reeds/)).toBeOnTheScreen();
});

test('a monster’s unread AC starts empty', async () => {
  await openBestiary();

  await pasteStatblock(STALKER_TEXT.replace('AC 11', ''));

  expect(await screen.findByLabelText('AC')).toHaveDisplayValue('');
});

test('saving a monster without its threat says what to do', async () => {
  await importIntoParty([WARDEN_FILE]);
  await pressControl('Add it there');

  await pressControl('Save monster');

  expect(await screen.findByText('Fill in the marked fields.')).toBeOnTheScreen();
});

test('a built-in monster cannot be updated', async () => {
  await openBestiary();

  await pasteStatblock('Goblin\nAC 11\nHP 9');
  await screen.findByText('Already built in');

  expect(screen.queryByRole('button', { name: /^Update/ })).toBeNull();
});

test('Review without text asks for a statblock', async () => {
  await openBestiary();
  await pressControl('Paste a statblock');

  await pressControl('Review');

  expect(await screen.findByText('Paste a statblock here first.')).toBeOnTheScreen();
});

test('text without a statblock says what to include', async () => {
  await openBestiary();

  await pasteStatblock('Buy rope.');

  expect(await screen.findByText(/Include its hit points/)).toBeOnTheScreen();
});
