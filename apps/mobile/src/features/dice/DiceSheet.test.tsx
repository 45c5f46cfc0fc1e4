import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../testing/index.ts';

async function reopenAfterRoll(expression) {
  await renderApp();
  await pressControl('Dice');
  await fillField('Dice expression', expression);
  for (const name of ['Roll', 'Close', 'Dice']) await pressControl(name);
}

test('the history keeps a roll after the sheet closes', async () => {
  await reopenAfterRoll('2d1 + 5');

  await pressControl('History');

  expect(await screen.findByText('Roll: 7')).toBeOnTheScreen();
});

test('the field keeps its expression after the sheet closes', async () => {
  await reopenAfterRoll('8d6');

  expect(await screen.findByLabelText('Dice expression')).toHaveDisplayValue('8d6');
});
