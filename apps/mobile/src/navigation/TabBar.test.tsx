import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../testing/index.ts';

test('a tab keeps its segment while another tab is selected', async () => {
  await renderApp();
  await pressControl('NPCs', 'tab');
  await pressControl('Combat', 'tab');

  await pressControl('Campaign', 'tab');

  expect(await screen.findByRole('tab', { name: 'NPCs' })).toBeSelected();
});
