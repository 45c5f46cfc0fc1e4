import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  createTestServices,
  fillField,
  pressControl,
  pressHardwareBack,
  renderApp,
  TABLET_WINDOW,
} from './testing/index.ts';

async function openCampaignForm() {
  await pressControl('All campaigns');
  await pressControl('New campaign');
  await screen.findByLabelText('Name');
}

async function renderFailingScreen() {
  const services = createTestServices();
  const pack = await services.sqlite.openContentPack('dnd5e');
  const { openContentPack } = services.sqlite;
  services.sqlite.openContentPack = async (id) => (id === 'dnd5e' ? pack : openContentPack(id));
  await renderApp({ services });
  const packQuery = jest.spyOn(pack, 'execute').mockRejectedValue(new Error('disk I/O error'));
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await pressControl('Toolkit', 'tab');
  await screen.findByText('Something went wrong');
  return packQuery;
}

test('a wide window shows the tabs in a rail', async () => {
  await renderApp({ window: TABLET_WINDOW });

  expect(screen.getByRole('tab', { name: 'Combat' })).toHaveStyle({ width: 80 });
});

test('the platform’s back action closes the sheet before the screen', async () => {
  await renderApp();
  await openCampaignForm();

  await (Platform.OS === 'android' ? pressHardwareBack() : pressControl('Close'));

  expect(await screen.findByRole('heading', { name: 'Campaigns' })).toBeOnTheScreen();
});

test('Blank is one press away while a sheet is open', async () => {
  const display = await (await renderApp()).joinTable();
  await openCampaignForm();

  await pressControl('Blank', 'switch');

  await waitFor(() => expect(display.getView().isBlanked).toBe(true));
});

test('a form keeps its values when the save fails', async () => {
  const { services } = await renderApp();
  await openCampaignForm();
  await fillField('Name', 'Unsaved');
  services.sqlite.isDiskFull = true;

  await pressControl('Create campaign');
  await screen.findByText(/could not be saved/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Unsaved');
});

test('the display bar remains when a screen fails', async () => {
  await renderFailingScreen();

  expect(screen.getByRole('switch', { name: 'Blank' })).toBeOnTheScreen();
});

test('Try again renders a failed screen again', async () => {
  const packQuery = await renderFailingScreen();
  packQuery.mockRestore();

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: /^Bestiary/ })).toBeOnTheScreen();
});
