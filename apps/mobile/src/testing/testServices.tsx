import { createFakeBackend, type FakeBackend } from '@tableside/dev/fakes';
import {
  createMemorySecureStore,
  createRecordingSocketClient,
  createTestCoreServices,
  LOOPBACK_HOST,
  type TestCoreServices,
} from '@tableside/test';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { QrScannerViewProps, Services } from '../services/services.ts';

export type TestServices = Services &
  TestCoreServices & { fakeBackend: FakeBackend; isKeptAwake(): boolean };

const JPEG_SIGNATURE = new Uint8Array([0xff, 0xd8, 0xff]);

/** A test scans a code with `fireEvent(screen.getByLabelText('Camera'), 'scan', text)`. */
function FakeCameraView(props: QrScannerViewProps): ReactNode {
  return <View aria-label="Camera" {...props} />;
}

/** A test replaces any of these by spreading the result. */
export function createTestServices(coreServices = createTestCoreServices()): TestServices {
  const secureStore = createMemorySecureStore();
  const fakeBackend = createFakeBackend();
  let wakeLockCount = 0;

  return {
    ...coreServices,
    ...fakeBackend.createClients({ ...coreServices, secureStore }),
    fakeBackend,
    socketClient: createRecordingSocketClient(),
    networkInterfaces: {
      listAddresses: async () => [{ interfaceName: 'en0', address: LOOPBACK_HOST }],
    },
    secureStore,
    qrScanner: {
      requestCameraAccess: async () => true,
      checkCameraAccess: async () => true,
      CameraView: FakeCameraView,
      scanImage: async () => null,
    },
    imagePicker: {
      availableSources: ['camera', 'library'],
      pickImage: async () => ({ status: 'picked', uri: 'file:///photo.jpeg' }),
    },
    imageCodec: {
      decode: async () => ({
        width: 4000,
        height: 3000,
        hasTransparency: false,
        encode: async () => JPEG_SIGNATURE,
        release() {},
      }),
    },
    documentPicker: { pickDocuments: async () => [] },
    incomingShares: { subscribe: () => () => {} },
    shareSheet: { shareFile: async () => 'shared' },
    haptics: { play() {} },
    keepAwake: {
      acquire() {
        wakeLockCount += 1;
        return () => (wakeLockCount -= 1);
      },
    },
    isKeptAwake: () => wakeLockCount > 0,
  };
}
