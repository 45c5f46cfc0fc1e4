import { THEMES } from '@tableside/ui/theme';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createTestServices,
  fillField,
  launchApp,
  pressControl,
  renderApp,
} from '../../testing/index.ts';

async function openCampaignMenu() {
  await pressControl('All campaigns');
  await pressControl('Options for Test Campaign');
}

async function openCreateForm(services = createTestServices()) {
  await launchApp(services);
  await pressControl('I’m the game master');
  await pressControl('New campaign');
}

test('acceptance 1: a new Pirate Borg campaign is listed in the Pirate Borg theme', async () => {
  await openCreateForm();

  await fillField('Name', 'The Drowned Bell');
  await pressControl('Pirate Borg', 'radio');
  await pressControl('Create campaign');
  await pressControl('All campaigns');

  expect(
    await screen.findByRole('button', { name: /^The Drowned Bell, Pirate Borg/ }),
  ).toBeSelected();
  expect(screen.getByRole('heading', { name: 'Campaigns' })).toHaveStyle({
    fontFamily: THEMES.pirateborg.titleFontFamily,
  });
});

test('an open campaign is listed as played today', async () => {
  const { services } = await renderApp();
  services.clock.advance(1000);

  await pressControl('All campaigns');

  expect(await screen.findByText(/played today/)).toBeOnTheScreen();
});

test('a fresh install starts with seven trial days', async () => {
  await launchApp();

  await pressControl('I’m the game master');

  expect(await screen.findByText('Trial · 7 days left')).toBeOnTheScreen();
});

test('the campaign form rejects a blank name', async () => {
  await openCreateForm();

  await fillField('Name', '   ');
  await pressControl('Create campaign');

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
});

test('Enter in the name field creates the campaign', async () => {
  await openCreateForm();
  await fillField('Name', 'Amber');

  await fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  expect(await screen.findByRole('heading', { name: 'Amber' })).toBeOnTheScreen();
});

test('closing a changed form asks for confirmation', async () => {
  await openCreateForm();

  await fillField('Name', 'Unsaved');
  await pressControl('Close');

  expect(await screen.findByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

test('a refused camera permission offers the system settings', async () => {
  const services = createTestServices();
  services.imagePicker.pickImage = async () => ({ status: 'permissionDenied' });
  await openCreateForm(services);

  await pressControl('Take photo');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a confirmed edit renames the campaign on the display', async () => {
  const display = await (await renderApp()).joinTable();
  await openCampaignMenu();

  await pressControl('Edit name and cover');
  await fillField('Name', 'Renamed');
  await pressControl('Save');
  await pressControl('Save changes');

  await waitFor(() => expect(display.getView().campaign.name).toBe('Renamed'));
});

test('a confirmed delete of the only campaign shows the empty state', async () => {
  await renderApp();
  await openCampaignMenu();

  await pressControl('Delete campaign');
  await pressControl('Delete');

  expect(await screen.findByText('Where does the story begin?')).toBeOnTheScreen();
});

test('a cancelled delete keeps the campaign', async () => {
  await renderApp();
  await openCampaignMenu();

  await pressControl('Delete campaign');
  await pressControl('Cancel');

  expect(await screen.findByRole('button', { name: /^Test Campaign/ })).toBeOnTheScreen();
});
