import {
  impactAsync,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import { createHaptics } from './haptics.ts';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test.each([
  Platform.select({
    ios: ['selection', selectionAsync, []],
    android: ['selection', performAndroidHapticsAsync, ['virtual-key']],
  }),
  ['impact', impactAsync, ['medium']],
  ['success', notificationAsync, ['success']],
  ['warning', notificationAsync, ['warning']],
])('play triggers the %s feedback', (pattern, expectedFunction, expectedArguments) => {
  createHaptics({ report: jest.fn() }).play(pattern);

  expect(expectedFunction).toHaveBeenLastCalledWith(...expectedArguments);
});

test('a failed feedback is reported', async () => {
  impactAsync.mockRejectedValueOnce(new Error('no vibrator'));

  const error = await new Promise((report) => createHaptics({ report }).play('impact'));

  expect(error).toEqual(new Error('no vibrator'));
});
