import { FAKE_SIGN_IN_CODE } from '@tableside/dev/fakes';
import { screen } from '@testing-library/react-native';
import { createTestServices, fillField, pressControl, renderApp } from '../../testing/index.ts';
import {
  createSignedInServices,
  EMAIL,
  openAssistant,
  sendMessage,
} from '../assistant/testing/assistantActions.ts';

test('acceptance 10: an AI action while signed out prompts for sign-in at no cost', async () => {
  const { fakeBackend } = await openAssistant(createTestServices());

  await sendMessage('Rules', 'How does grappling work?');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  expect(fakeBackend.aiRequests).toEqual([]);
});

test('signing in with the emailed code shows the starter tokens', async () => {
  await openAssistant(createTestServices());
  await pressControl('Sign in');

  await fillField('Email', ' GM@example.test ');
  await pressControl('Email me a code');
  await fillField('Six-digit code', '123 456');
  await pressControl('Confirm code');

  expect(await screen.findByText('25 tokens')).toBeOnTheScreen();
});

test('the message that prompted a sign-in is sent after it', async () => {
  await openAssistant(createTestServices());
  await sendMessage('Rules', 'How does grappling work?');

  await fillField('Email', EMAIL);
  await pressControl('Email me a code');
  await fillField('Six-digit code', FAKE_SIGN_IN_CODE);
  await pressControl('Confirm code');

  expect(await screen.findByText(/has a speed of 0/)).toBeOnTheScreen();
});

test('a wrong code is explained beside its field', async () => {
  await openAssistant(createTestServices());
  await pressControl('Sign in');
  await fillField('Email', EMAIL);
  await pressControl('Email me a code');

  await fillField('Six-digit code', '000000');
  await pressControl('Confirm code');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

test('Try again after a rejected session prompts for sign-in', async () => {
  await openAssistant(await createSignedInServices({ aiErrorCode: 'signedOut' }));
  await sendMessage('Rules', 'How does grappling work?');
  await screen.findByText('25 free tokens to start');

  await pressControl('Try again');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an action without enough tokens opens the store', async () => {
  const services = await createSignedInServices();
  for (let count = 0; count < 24; count++) {
    await services.aiClient.sendRequest({ mode: 'rules', system: 'dnd5e', prompt: 'Prone' });
  }
  await openAssistant(services);

  await pressControl('Scan', 'tab');
  await pressControl('Scan statblock');

  expect(await screen.findByText('Not enough tokens. That costs 2 tokens.')).toBeOnTheScreen();
});

test('a token pack raises the balance', async () => {
  await openAssistant(await createSignedInServices());

  await pressControl('Buy tokens');
  await pressControl('Buy 50 tokens for $1.99');

  expect(await screen.findByText('You have 75 tokens')).toBeOnTheScreen();
});

test('deleting the account in Settings signs out', async () => {
  await renderApp({ services: await createSignedInServices() });
  await pressControl('Settings');

  await pressControl('Delete account');
  await pressControl('Delete');

  expect(await screen.findByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
});
