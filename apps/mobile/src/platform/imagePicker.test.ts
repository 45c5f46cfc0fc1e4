import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { imagePicker } from './imagePicker.ts';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///camera.jpg' }] })),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///library.png' }] })),
  requestCameraPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('pickImage returns the photo from the camera', async () => {
  const result = await imagePicker.pickImage('camera');

  expect(result).toEqual({ status: 'picked', uri: 'file:///camera.jpg' });
});

test('the library needs no camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  const result = await imagePicker.pickImage('library');

  expect(result).toEqual({ status: 'picked', uri: 'file:///library.png' });
});

test('pickImage returns cancelled if the user closes the picker', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await imagePicker.pickImage('library')).toEqual({ status: 'cancelled' });
});

test('pickImage returns permissionDenied without the camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'permissionDenied' });
});

test('pickImage returns permissionDenied without the storage permission of Android 9', async () => {
  const error = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  launchCameraAsync.mockRejectedValueOnce(error);

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'permissionDenied' });
});

test.each([
  ['camera', launchCameraAsync, 'The photo could not be taken. Try again, or choose a photo.'],
  [
    'library',
    launchImageLibraryAsync,
    'That photo could not be opened. Try again, or choose another.',
  ],
])(
  'a failure of the %s rejects with a NativeModuleError',
  async (source, launchPicker, message) => {
    launchPicker.mockRejectedValueOnce(new Error('Failed to write a file'));

    await expect(imagePicker.pickImage(source)).rejects.toMatchObject({
      name: 'NativeModuleError',
      message,
    });
  },
);
