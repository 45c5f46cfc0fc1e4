import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, restartApp } from '../../testing/index.ts';

test('a create button opens the unlock sheet after the trial expires', async () => {
  await renderApp({ trialDay: 8 });

  await pressControl('All campaigns');
  await pressControl('New campaign');

  expect(await screen.findByRole('heading', { name: 'Unlock Tableside' })).toBeOnTheScreen();
});

test('a purchased unlock survives a restart', async () => {
  const { services } = await renderApp({ trialDay: 8 });
  await pressControl('Settings');
  await pressControl(/Trial ended/);
  await pressControl('Unlock');
  await screen.findByText('Unlocked');

  await restartApp(services);
  await pressControl('Settings');

  expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
});
