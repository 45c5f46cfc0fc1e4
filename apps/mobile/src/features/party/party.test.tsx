import { addTestCharacter } from '@tableside/test';
import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../testing/index.ts';

const seedData = (core, campaign) => addTestCharacter(core, campaign, 'Borin');

async function renderParty(options) {
  const app = await renderApp(options);
  await pressControl('Party', 'tab');
  return app;
}

test('an added character appears in the party', async () => {
  await renderParty();

  await pressControl('Add character');
  await fillField('Name', 'Mara Vell');
  await fillField('Class', 'Rogue');
  await fillField('Level', '3');
  await pressControl('Add to party');

  expect(await screen.findByText('Level 3 Rogue')).toBeOnTheScreen();
});

test('a level above 20 shows the valid range', async () => {
  await renderParty();

  await pressControl('Add character');
  await fillField('Level', '21');
  await pressControl('Add to party');

  expect(await screen.findByText('Enter a whole number from 1 to 20')).toBeOnTheScreen();
});

test('the Pirate Borg form has no AC field', async () => {
  await renderParty({ system: 'pirateborg' });

  await pressControl('Add character');
  await screen.findByLabelText('Devil’s Luck');

  expect(screen.queryByLabelText('AC')).toBeNull();
});

test('Undo restores a deleted character', async () => {
  await renderParty({ seedData });
  await pressControl(/Borin/);
  await pressControl('Delete character');

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /Borin/ })).toBeOnTheScreen();
});
