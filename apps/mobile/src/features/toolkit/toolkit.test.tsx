import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressControl, pressHardwareBack, restartApp, TABLET_WINDOW } from '../../testing/index.ts';
import {
  findButton,
  openCustomTable,
  renderToolkit,
  searchToolkit,
} from './testing/renderToolkit.ts';

test('spell filters combine', async () => {
  await renderToolkit();
  await pressControl('Spells', 'tab');
  await pressControl('Level');
  await pressControl('9th', 'checkbox');
  await pressControl('Show 15 spells');
  await pressControl('Class');

  await pressControl('Cleric', 'checkbox');

  expect(await findButton('Show 4 spells')).toBeOnTheScreen();
});

test.each([
  ['a monster', 'owlbaer', /^Owlbear/],
  ['an NPC by its notes', 'zircon', /^Hob Quill/],
  ['a journal entry by its text', 'zircon', /^Session one/],
  ['loot', 'zircon', /^Zircon ring/],
])('the search finds %s', async (_description, query, expected) => {
  await renderToolkit();

  await searchToolkit(query);

  expect(await findButton(expected)).toBeOnTheScreen();
});

test('a category chip omits the hits of other categories', async () => {
  await renderToolkit();
  await searchToolkit('zircon');

  await pressControl('Loot 1', 'tab');

  await findButton(/^Zircon ring/);
  expect(screen.queryByRole('button', { name: /^Hob Quill/ })).toBeNull();
});

test('leaving a search returns to the pins', async () => {
  await renderToolkit();
  await searchToolkit('zircon');

  await (Platform.OS === 'android' ? pressHardwareBack() : pressControl('Clear search'));

  expect(await findButton('Cover')).toBeOnTheScreen();
});

test.each(['Bestiary', 'Encounters'])('the %s card opens its screen', async (name) => {
  await renderToolkit();

  await pressControl(name);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('a pin survives a restart', async () => {
  const { services } = await renderToolkit();
  await openCustomTable();
  await pressControl('Pin');
  await findButton('Unpin');

  await restartApp(services);
  await pressControl('Toolkit', 'tab');

  expect(await findButton('Skies')).toBeOnTheScreen();
});

test('a default pin can be removed', async () => {
  await renderToolkit({ window: TABLET_WINDOW });
  await pressControl('Cover');

  await pressControl('Unpin');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Cover' })).toBeNull());
});

test.each([
  ['in the text', 'Roll Fireball 8d6'],
  ['on their chip', '8d6'],
])('the dice of a spell roll on a tap %s', async (_description, controlName) => {
  await renderToolkit();
  await searchToolkit('firebal');
  await pressControl(/^Fireball/);

  await pressControl(controlName);

  expect(await findButton('Show players')).toBeOnTheScreen();
});

test.each([
  ['in the text', 'Exhaustion', 'link'],
  ['on its chip', 'Open Exhaustion', 'button'],
])('a condition named in a panel opens on a tap %s', async (_description, controlName, role) => {
  await renderToolkit();
  await pressControl('Conditions');

  await pressControl(controlName, role);

  expect(await screen.findByText('Level 2: speed is halved.')).toBeOnTheScreen();
});
