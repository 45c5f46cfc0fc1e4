import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../testing/index.ts';

test('Settings leads to the required notices', async () => {
  await renderApp();

  await pressControl('Settings');
  await pressControl(/^Licences/);

  expect(await screen.findByText(/^This work includes material taken from/)).toBeOnTheScreen();
  expect(screen.getByText(/under the PIRATE BORG Third Party License/)).toBeOnTheScreen();
  expect(screen.getByText(/under the MÖRK BORG Third Party License/)).toBeOnTheScreen();
  expect(screen.getByText(/^Icons from .* under CC BY 3\.0/)).toBeOnTheScreen();
});
