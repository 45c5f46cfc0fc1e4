import { FAKE_SIGN_IN_CODE } from '@tableside/dev/fakes';
import { screen } from '@testing-library/react-native';
import { createTestServices, fillField, pressControl, renderApp } from '../../../testing/index.ts';

export const EMAIL = 'gm@example.test';

export async function createSignedInServices(behavior = {}) {
  const services = createTestServices();
  await services.authClient.requestCode(EMAIL);
  await services.authClient.verifyCode(EMAIL, FAKE_SIGN_IN_CODE);
  Object.assign(services.fakeBackend.behavior, behavior);
  return services;
}

export async function openAssistant(services, options = {}) {
  await renderApp({ initialTab: 'Toolkit', services, ...options });
  await pressControl('AI assistant');
  return services;
}

export async function sendMessage(modeLabel, text) {
  await pressControl(modeLabel, 'tab');
  await fillField('Message', text);
  await screen.findByRole('button', { name: 'Send for 1 token', disabled: false });
  await pressControl('Send for 1 token');
}
