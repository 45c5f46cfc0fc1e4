import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, scanFromURLAsync } from 'expo-camera';
import { qrScanner } from './qrScanner.tsx';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
  scanFromURLAsync: jest.fn(),
}));

test.each([true, false])('requestCameraAccess returns %s as the OS does', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await qrScanner.requestCameraAccess()).toBe(granted);
});

test.each([true, false])('checkCameraAccess returns %s as the OS does', async (granted) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await qrScanner.checkCameraAccess()).toBe(granted);
});

test('CameraView passes the text of a QR code to onScan', async () => {
  const onScan = jest.fn();
  await render(<qrScanner.CameraView onScan={onScan} />);

  await fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'http://table.test' });

  expect(onScan).toHaveBeenCalledWith('http://table.test');
});

test('scanImage returns the text of the QR code', async () => {
  scanFromURLAsync.mockResolvedValue([{ type: 'qr', data: 'http://table.test' }]);

  expect(await qrScanner.scanImage('file:///photo.jpg')).toBe('http://table.test');
});

test('scanImage returns null for an image without a QR code', async () => {
  scanFromURLAsync.mockResolvedValue([]);

  expect(await qrScanner.scanImage('file:///photo.jpg')).toBeNull();
});

test('scanImage rejects with a NativeModuleError for an unreadable image', async () => {
  scanFromURLAsync.mockRejectedValue(new Error('Could not get the image'));

  await expect(qrScanner.scanImage('file:///photo.jpg')).rejects.toMatchObject({
    name: 'NativeModuleError',
    message: 'That photo could not be scanned. Choose another.',
  });
});
