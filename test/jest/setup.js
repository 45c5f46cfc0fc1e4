/* global jest */

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Gesture Handler's own setup omits this module, which calls into the native UI runtime.
jest.mock(
  'react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings',
  () => ({ installUIRuntimeBindings() {} }),
);

// The factory runs on first import, so only suites with property tests load fast-check.
jest.mock('fast-check', () => {
  const fastCheck = jest.requireActual('fast-check');
  fastCheck.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 1) });
  return fastCheck;
});
