import { addNpc } from '@tableside/core/npcs';
import { screen } from '@testing-library/react-native';
import { emitAppState, pressControl, renderApp, restartApp } from '../../testing/index.ts';

async function openUnlockSheet() {
  const { services } = await renderApp({ trialDay: 8 });
  await pressControl('Settings');
  await pressControl(/^Trial ended/);
  return services;
}

async function orderUnlock(orderStatus) {
  const services = await openUnlockSheet();
  services.fakeBackend.behavior.orderStatus = orderStatus;
  await pressControl('Unlock for $19.99');
  return services;
}

async function returnToForeground() {
  await emitAppState('background');
  await emitAppState('active');
}

test('acceptance 11: on day 8, Add NPC is locked while existing NPCs stay viewable', async () => {
  const seedData = (core, { id, cover }) =>
    core.runCommand(addNpc, {
      campaignId: id,
      draft: { name: 'Odo', role: '', notes: 'Owes the guild', art: cover },
    });
  await renderApp({ trialDay: 8, seedData });
  await pressControl('NPCs', 'tab');

  await pressControl('Add NPC');
  expect(await screen.findByRole('heading', { name: 'Unlock Tableside' })).toBeOnTheScreen();

  await pressControl('Close');
  await pressControl(/^Odo/);
  expect(await screen.findByText('Owes the guild')).toBeOnTheScreen();
});

test('a create button opens the unlock sheet after the trial expires', async () => {
  await renderApp({ trialDay: 8 });

  await pressControl('All campaigns');
  await pressControl('New campaign');

  expect(await screen.findByRole('heading', { name: 'Unlock Tableside' })).toBeOnTheScreen();
});

test('a purchased unlock persists across a restart during an outage', async () => {
  const services = await orderUnlock('granted');
  await screen.findByText('Unlocked');
  services.fakeBackend.behavior.isOnline = false;

  await restartApp(services);
  await pressControl('Settings');

  expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
});

test('a cancelled purchase says that nothing was charged', async () => {
  await orderUnlock('cancelled');

  expect(await screen.findByText('Purchase cancelled. You weren’t charged.')).toBeOnTheScreen();
});

test('a pending purchase unlocks once it is paid', async () => {
  const { fakeBackend } = await orderUnlock('pending');
  await screen.findByText(/^Waiting for the payment/);

  fakeBackend.completePayments();
  await returnToForeground();

  expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
});

test('a refund locks the app at the next online check', async () => {
  const { fakeBackend } = await orderUnlock('granted');
  await screen.findByText('Unlocked');

  fakeBackend.refundPurchases();
  await returnToForeground();

  expect(await screen.findByText('Trial ended')).toBeOnTheScreen();
});

test('Restore without a purchase says so', async () => {
  await openUnlockSheet();

  await pressControl('Restore');

  expect(await screen.findByText('No earlier purchase was found.')).toBeOnTheScreen();
});
