import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressControl,
  rotateDevice,
  SMALL_TABLET_WINDOW,
} from '../../../testing/index.ts';
import { findButton, openCustomTable, renderToolkit } from '../testing/renderToolkit.ts';

test('rolling a table selects a row', async () => {
  await renderToolkit();
  await openCustomTable();

  await pressControl('Roll d4');

  expect(await screen.findByRole('button', { name: /Rain|Sun/, selected: true })).toBeOnTheScreen();
});

test('pasted lines become a table', async () => {
  await renderToolkit();
  await pressControl('Tables', 'tab');
  await pressControl('New table');
  await fillField('Name', 'Moods');
  await fillField('Results', '2-6 Sour\r\n7-12 Merry');

  await pressControl('Save table');

  expect(await findButton('Roll 2d6')).toBeOnTheScreen();
});

test('a gap in an edited table names its line', async () => {
  await renderToolkit();
  await openCustomTable();
  await pressControl('Edit table');
  await fillField('Results', '1-2. Rain\n4. Sun');

  await pressControl('Save table');

  expect(await screen.findByText(/Line 2 starts at 4, but 3 comes next/)).toBeOnTheScreen();
});

test('an edited table shows its new rows', async () => {
  await renderToolkit();
  await openCustomTable();
  await pressControl('Edit table');
  await fillField('Results', 'Hail\nFog');

  await pressControl('Save table');

  expect(await findButton('2: Fog')).toBeOnTheScreen();
});

test('a rotation keeps the text of an open table form', async () => {
  await renderToolkit({ window: SMALL_TABLET_WINDOW });
  await openCustomTable();
  await pressControl('Edit table');
  await fillField('Name', 'Storms');

  await rotateDevice();

  expect(screen.getByDisplayValue('Storms')).toBeOnTheScreen();
});

test('Undo restores a deleted table', async () => {
  await renderToolkit();
  await openCustomTable();
  await pressControl('Delete table');

  await pressControl('Undo');

  expect(await findButton('Skies')).toBeOnTheScreen();
});

test('New table opens the unlock sheet after the trial', async () => {
  await renderToolkit({ trialDay: 8 });
  await pressControl('Tables', 'tab');

  await pressControl('New table');

  expect(await screen.findByRole('heading', { name: 'Unlock Tableside' })).toBeOnTheScreen();
});
