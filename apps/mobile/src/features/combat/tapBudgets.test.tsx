import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../testing/index.ts';
import { pressControls, renderFight } from './testing/renderFight.ts';

const GOBLIN = 'dnd5e:goblin';

test('one tap starts the next turn', async () => {
  await renderFight([GOBLIN], { characterHp: 10 });
  await pressControl('Start fight');

  await pressControl('Next: Borin');

  expect(await screen.findByRole('button', { name: /^Borin,/, selected: true })).toBeOnTheScreen();
});

test('one tap rolls the active monster’s attack with its damage', async () => {
  await renderFight([GOBLIN]);
  await pressControl('Start fight');

  await pressControl('Scimitar +4');

  expect(await screen.findByLabelText(/Scimitar: \d+ to hit, \d+ slashing/)).toBeOnTheScreen();
});

test('four taps deal 12 damage', async () => {
  await renderFight(['dnd5e:ogre']);

  await pressControls(/^Damage or heal Ogre/, '1', '2', 'Damage');

  expect(await screen.findByLabelText(/47 of 59 HP/)).toBeOnTheScreen();
});

test('four taps add six goblins with initiative', async () => {
  await renderFight([]);

  await pressControl('Add combatants');
  await fillField('Search monsters', 'goblin');
  await pressControls(/^Goblin/, ['6', 'radio'], 'Add to combat');

  expect(await screen.findAllByLabelText(/^Goblin \d, initiative \d+/)).toHaveLength(6);
});

test('eleven taps deal 27 damage to five targets, two of whom saved', async () => {
  await renderFight(Array(5).fill('dnd5e:ogre'));
  const checkboxes = ['1', '2', '3', '4', '5', '1 saved', '2 saved'].map((label) => [
    `Ogre ${label}`,
    'checkbox',
  ]);

  await pressControls('Select targets', ...checkboxes, '2', '7', 'Damage');

  expect(await screen.findAllByLabelText(/Ogre [12], 46 of|Ogre [345], 32 of/)).toHaveLength(5);
});
