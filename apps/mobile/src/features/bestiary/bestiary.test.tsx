import { addCustomMonster, findMonster } from '@tableside/core/bestiary';
import { screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App.tsx';
import {
  createTestServices,
  fillField,
  pressControl,
  renderApp,
  renderOnDevice,
  rotateDevice,
  SMALL_TABLET_WINDOW,
  TABLET_WINDOW,
} from '../../testing/index.ts';
import { NewMonsterSheet } from './NewMonsterSheet.tsx';

async function openBestiary(options = {}) {
  const app = await renderApp({ initialTab: 'Toolkit', ...options });
  await pressControl(/^Bestiary/);
  return app;
}

async function openMonster(name, options = {}) {
  const app = await openBestiary(options);
  await fillField('Search monsters', name);
  await pressControl(new RegExp(`^${name}`));
  return app;
}

async function seedData(core) {
  const { statblock, art } = await findMonster(core, 'dnd5e:goblin');
  await core.runCommand(addCustomMonster, { statblock: { ...statblock, name: 'Snagtooth' }, art });
}

test('acceptance 12: a monster found in airplane mode opens with its statblock and art', async () => {
  const networkInterfaces = { listAddresses: async () => [] };

  await openMonster('Owlbear', { services: { ...createTestServices(), networkInterfaces } });

  expect(await screen.findByLabelText('HP 59')).toBeOnTheScreen();
  const art = screen.getByRole('img', { name: 'Art of Owlbear' });
  await waitFor(() => expect(art.queryAll(({ type }) => type === 'RNSVGPath')).not.toEqual([]));
});

test('a search with a typo finds the monster', async () => {
  await openBestiary();

  await fillField('Search monsters', 'TARASQUÉ');

  expect(await screen.findByRole('button', { name: /^Tarrasque/ })).toBeOnTheScreen();
});

test('the type filter counts its matches', async () => {
  await openBestiary();

  await pressControl('Type');
  await pressControl('Ooze', 'checkbox');

  expect(await screen.findByRole('button', { name: 'Show 4 monsters' })).toBeOnTheScreen();
});

test('a monster of the other system cannot be added to combat', async () => {
  await openBestiary();
  await pressControl('System: D&D 5e');
  await pressControl('Pirate Borg', 'radio');

  await fillField('Search monsters', 'Bridal Jelly');
  await pressControl(/^Bridal Jelly/);

  expect(await screen.findByRole('button', { name: 'Add to combat' })).toBeDisabled();
});

test('a tablet keeps the list beside the statblock', async () => {
  await openMonster('Goblin', { window: TABLET_WINDOW });

  await screen.findByLabelText('AC 15');

  expect(screen.getByLabelText('Search monsters')).toBeOnTheScreen();
});

test('a change of system closes the other system’s statblock', async () => {
  await openMonster('Goblin', { window: TABLET_WINDOW });
  await screen.findByLabelText('AC 15');
  await pressControl('System: D&D 5e');

  await pressControl('Pirate Borg', 'radio');

  await waitFor(() => expect(screen.queryByLabelText('AC 15')).toBeNull());
});

test.each([
  ['in the text', 'Roll Scimitar +4'],
  ['on its chip', 'Scimitar +4'],
])('one tap %s rolls an attack with its damage', async (_description, controlName) => {
  const random = { getBytes: (byteCount) => new Uint8Array(byteCount).fill(2, -1) };
  await openMonster('Goblin', { services: { ...createTestServices(), random } });

  await pressControl(controlName);

  expect(await screen.findByLabelText('Scimitar: 7 to hit, 5 slashing')).toBeOnTheScreen();
});

test.each([
  ['in the text', 'sacred flame', 'link'],
  ['on its chip', 'Open Sacred Flame', 'button'],
])('a spell opens on a tap %s', async (_description, controlName, role) => {
  await openMonster('Acolyte');

  await pressControl(controlName, role);

  expect(await screen.findByRole('heading', { name: 'Sacred Flame' })).toBeOnTheScreen();
});

test('a condition name opens its entry', async () => {
  await openMonster('Mastiff');

  await pressControl('prone', 'link');

  expect(await screen.findByRole('heading', { name: 'Prone' })).toBeOnTheScreen();
});

test('a new monster gets the XP of its challenge', async () => {
  await openBestiary();

  await pressControl('New monster');
  await fillField('Name', 'Bog Lurker');
  await fillField('Challenge', '5');
  await pressControl('Save monster');

  expect(await screen.findByText('5 (1,800 XP)')).toBeOnTheScreen();
});

test('a cleared saving throw is left out of a copy', async () => {
  await openMonster('Zombie');
  await pressControl('Monster options');
  await pressControl(/^Copy and edit/);

  await fillField('Name', 'Witless Zombie');
  await fillField('WIS save', '');
  await pressControl('Save monster');

  await screen.findByRole('heading', { name: 'Witless Zombie' });
  expect(screen.queryByText(/Saving Throws/)).toBeNull();
});

test('an added Pirate Borg attack can be rolled', async () => {
  await openBestiary({ system: 'pirateborg' });
  await pressControl('New monster');
  await fillField('Name', 'Bilge Eel');

  await pressControl('Add attack');
  await fillField('Attack 1 name', 'Bite');
  await pressControl('Save monster');

  expect(await screen.findByRole('button', { name: 'Roll Bite d6' })).toBeOnTheScreen();
});

test('a custom ship has its guns', async () => {
  await openBestiary({ system: 'pirateborg' });
  await pressControl('New monster');
  await fillField('Name', 'The Leaky Promise');

  await pressControl('It is a ship', 'switch');
  await pressControl('Save monster');

  expect(await screen.findByRole('button', { name: 'Roll Broadsides d6' })).toBeOnTheScreen();
});

test('a copied ship can be turned into a creature', async () => {
  await openMonster('The Infernal Kettle', { system: 'pirateborg' });
  await pressControl('Monster options');
  await pressControl(/^Copy and edit/);

  await pressControl('It is a ship', 'switch');
  await pressControl('Save monster');

  expect(await screen.findByRole('button', { name: 'Roll Armor −d6' })).toBeOnTheScreen();
});

test('an edit shows in the open statblock', async () => {
  await openMonster('Snagtooth', { seedData });
  await pressControl('Monster options');
  await pressControl(/^Edit monster/);

  await fillField('HP', '21');
  await pressControl('Save monster');

  expect(await screen.findByLabelText('HP 21')).toBeOnTheScreen();
});

test('a rotation keeps the text of an open monster form', async () => {
  await openMonster('Snagtooth', { seedData, window: SMALL_TABLET_WINDOW });
  await screen.findByRole('heading', { name: 'Snagtooth' });
  await pressControl('Monster options');
  await pressControl(/^Edit monster/);
  await fillField('Name', 'Gaptooth');

  await rotateDevice();

  expect(screen.getByDisplayValue('Gaptooth')).toBeOnTheScreen();
});

test('Undo restores a deleted monster', async () => {
  await openMonster('Snagtooth', { seedData });
  await pressControl('Monster options');
  await pressControl(/^Delete monster/);

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /^Snagtooth/ })).toBeOnTheScreen();
});

test('New monster opens the unlock sheet after the trial', async () => {
  await openBestiary({ trialDay: 8 });

  await pressControl('New monster');

  expect(await screen.findByRole('heading', { name: 'Unlock Tableside' })).toBeOnTheScreen();
});

test('NewMonsterSheet saves no default in place of an unread field', async () => {
  const draft = { system: 'dnd5e', name: 'Bog Lurker', unreadFields: ['ac', 'abilities'] };
  const campaignListFooter = <NewMonsterSheet draft={draft} onClose={() => {}} />;
  await renderOnDevice(<App services={createTestServices()} slots={{ campaignListFooter }} />);
  await pressControl('I’m the game master');
  await screen.findAllByText('Not read');

  await pressControl('Save monster');

  expect(await screen.findByText('Enter a whole number from 1 to 40')).toBeOnTheScreen();
});
