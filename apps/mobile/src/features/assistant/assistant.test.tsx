import { addExchange } from '@tableside/core/assistant';
import { createHttpBackendClients } from '@tableside/core/backendClients';
import { getCannedResult } from '@tableside/dev/fakes';
import { addTestCharacter } from '@tableside/test';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createTestServices,
  emitAppState,
  fillField,
  pressControl,
  renderApp,
  restartApp,
} from '../../testing/index.ts';
import { createSignedInServices, openAssistant, sendMessage } from './testing/assistantActions.ts';

async function scanSheet(services, options = {}) {
  await renderApp({ services, ...options });
  await pressControl('Party', 'tab');
  await pressControl('Scan sheet');
  await pressControl('Take photo');
}

test('a citation opens its panel', async () => {
  await openAssistant(await createSignedInServices());
  await sendMessage('Rules', 'How does grappling work?');

  await pressControl('Open Grappled');

  expect(await screen.findByRole('button', { name: 'Send to display' })).toBeOnTheScreen();
});

test('the chat persists across a restart', async () => {
  const services = await openAssistant(await createSignedInServices());
  await sendMessage('Rules', 'How does grappling work?');
  await screen.findByText(/has a speed of 0/);

  await restartApp(services);
  await pressControl('Toolkit', 'tab');
  await pressControl('AI assistant');

  expect(await screen.findByText(/has a speed of 0/)).toBeOnTheScreen();
});

test('Try again after "AI busy" repeats the same requestId', async () => {
  const { fakeBackend } = await openAssistant(
    await createSignedInServices({ aiErrorCode: 'busy' }),
  );
  await sendMessage('Rules', 'How does grappling work?');
  await screen.findByText('AI busy, try again');
  fakeBackend.behavior.aiErrorCode = null;

  await pressControl('Try again');

  expect(await screen.findByText('24 tokens')).toBeOnTheScreen();
  expect(new Set(fakeBackend.aiRequests.map(({ requestId }) => requestId)).size).toBe(1);
});

test('a failed request is still in the chat after the screen is reopened', async () => {
  await openAssistant(await createSignedInServices({ aiErrorCode: 'busy' }));
  await sendMessage('Rules', 'Can a horse climb?');
  await screen.findByText('AI busy, try again');

  await pressControl('Back');
  await pressControl('AI assistant');

  expect(await screen.findByText('Can a horse climb?')).toBeOnTheScreen();
});

test('Try again is disabled while offline', async () => {
  const { fakeBackend } = await openAssistant(
    await createSignedInServices({ aiErrorCode: 'busy' }),
  );
  await sendMessage('Rules', 'How does grappling work?');
  await screen.findByText('AI busy, try again');
  fakeBackend.behavior.isOnline = false;

  await emitAppState('background');
  await emitAppState('active');

  expect(
    await screen.findByRole('button', { name: 'Try again', disabled: true }),
  ).toBeOnTheScreen();
});

test('Edit message restores a question that matched no rule', async () => {
  await openAssistant(await createSignedInServices({ aiErrorCode: 'noMatchingRules' }));
  await sendMessage('Rules', 'How does grapling work?');

  await pressControl('Edit message');

  expect(await screen.findByDisplayValue('How does grapling work?')).toBeOnTheScreen();
});

test('a server error does not claim that no tokens were spent', async () => {
  await openAssistant(await createSignedInServices({ aiErrorCode: 'serverError' }));

  await sendMessage('Rules', 'How does grappling work?');

  expect(await screen.findByText('Trying again never charges twice.')).toBeOnTheScreen();
});

describe('an encounter', () => {
  async function generateEncounter() {
    const seedData = (core, campaign) => addTestCharacter(core, campaign, 'Mara Vell');
    const services = await openAssistant(await createSignedInServices(), { seedData });
    await sendMessage('Encounter', 'Goblins');
    await screen.findByText('4 × Goblin');
    return services;
  }

  test('is requested without the names of the party', async () => {
    const { fakeBackend } = await generateEncounter();

    expect(fakeBackend.aiRequests).toMatchObject([{ party: [{ name: 'Character' }] }]);
  });

  test('is requested at the selected difficulty', async () => {
    const { fakeBackend } = await generateEncounter();

    await pressControl('Deadly', 'radio');
    await sendMessage('Encounter', 'Ogres');

    await waitFor(() => expect(fakeBackend.aiRequests[1]).toMatchObject({ difficulty: 'deadly' }));
  });

  test('has no difficulty badge while the party is empty', async () => {
    function seedData(core, { id: campaignId, system }) {
      const result = getCannedResult({
        mode: 'encounter',
        system,
        prompt: '',
        difficulty: 'medium',
      });
      return core.runCommand(addExchange, { campaignId, requestText: 'Goblins', result });
    }

    await openAssistant(await createSignedInServices(), { seedData });
    await screen.findByText('4 × Goblin');

    expect(screen.queryByText('Add party')).not.toBeOnTheScreen();
  });

  test('is saved from its card', async () => {
    await generateEncounter();

    await pressControl('Save encounter');

    expect(await screen.findByText('In your Encounters')).toBeOnTheScreen();
  });

  test('runs from its card', async () => {
    await generateEncounter();

    await pressControl('Run');

    expect(await screen.findByText('Goblin 4')).toBeOnTheScreen();
  });
});

test('a generated monster is saved through the review form', async () => {
  await openAssistant(await createSignedInServices(), { system: 'pirateborg' });
  await sendMessage('Monster', 'A drowned chaplain');

  await pressControl('Review and save');
  await pressControl('Save monster');

  expect(await screen.findByText('In your Bestiary')).toBeOnTheScreen();
});

test('a generated statblock can be sent as a handout before it is saved', async () => {
  const app = await renderApp({ initialTab: 'Toolkit', services: await createSignedInServices() });
  const display = await app.joinTable();
  await pressControl('AI assistant');
  await sendMessage('Monster', 'A swamp spirit');
  await pressControl('View Bog Lantern');

  await pressControl('Send as handout');

  await waitFor(() => expect(display.getView().handout).toMatchObject({ title: 'Bog Lantern' }));
});

test('a field that a sheet scan did not read is empty in the review form', async () => {
  await scanSheet(await createSignedInServices());

  expect(await screen.findByText('Not read')).toBeOnTheScreen();
  expect(screen.getByLabelText('Initiative')).toHaveDisplayValue('');
});

test('a field that a statblock scan did not read is empty in the review form', async () => {
  await openAssistant(await createSignedInServices());

  await pressControl('Scan', 'tab');
  await pressControl('Scan statblock');
  await pressControl('Choose photo');

  expect(await screen.findByLabelText('AC')).toHaveDisplayValue('');
});

test('a scanned character joins the party after its review', async () => {
  await scanSheet(await createSignedInServices(), { system: 'pirateborg' });

  await fillField('Devil’s Luck', '2');
  await pressControl('Add to party');

  expect(await screen.findByRole('button', { name: /Salt Annie/ })).toBeOnTheScreen();
});

describe('AI loot', () => {
  async function addAiLoot() {
    await renderApp({ services: await createSignedInServices() });
    await pressControl('Loot', 'tab');
    await pressControl('Roll loot');
    await pressControl(/Describe the treasure/);
    await pressControl('Generate for 1 token');
    await pressControl('Add 2 items');
  }

  test('is added through the review form', async () => {
    await addAiLoot();

    expect(await screen.findByText('Silver reliquary')).toBeOnTheScreen();
  });

  test('is marked as added in the chat', async () => {
    await addAiLoot();

    await pressControl('Toolkit', 'tab');
    await pressControl('AI assistant');

    expect(await screen.findByText('Added to your loot')).toBeOnTheScreen();
  });
});

test('the assistant shows a signed-out user that it is offline', async () => {
  const services = createTestServices();
  services.fakeBackend.behavior.isOnline = false;

  await openAssistant(services);

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});

test('Scan sheet is disabled with a note while offline', async () => {
  await renderApp({ services: await createSignedInServices({ isOnline: false }) });

  await pressControl('Party', 'tab');

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan sheet' })).toBeDisabled();
});

test('a mode that the backend cannot serve has Send disabled', async () => {
  await openAssistant(await createSignedInServices({ aiModes: ['scan'] }));
  await screen.findByText('The server doesn’t offer this at the moment.');

  await fillField('Message', 'How does grappling work?');

  expect(screen.getByRole('button', { name: 'Send for 1 token' })).toBeDisabled();
});

test('a build without a backend says that the assistant is unavailable', async () => {
  const services = createTestServices();

  await openAssistant({ ...services, ...createHttpBackendClients(services, { backend: null }) });

  expect(await screen.findByText('The assistant is unavailable')).toBeOnTheScreen();
});
