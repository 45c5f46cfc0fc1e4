import figurePaths from '@tableside/content/figures';
import { systemClock } from '@tableside/core/services';
import displayAssets from '@tableside/display/assets';
import type { DeviceServices } from '@tableside/mobile/app';
import { desktopInput } from './desktopInput.ts';
import { createFileStore } from './fileStore.ts';
import { imageCodec } from './imageCodec.ts';
import { createIncomingShares } from './incomingShares.ts';
import { keepAwake } from './keepAwake.ts';
import { documentPicker, imagePicker } from './pickers.ts';
import type { ProcessRpc } from './processRpc.ts';
import { qrScanner } from './qrScanner.tsx';
import { createShareSheet } from './shareSheet.ts';
import { createSocketClient } from './socketClient.ts';
import { createSqliteDriver } from './sqlite.ts';
import { createTcpServer } from './tcpServer.ts';

export function createDeviceServices(rpc: ProcessRpc, secret: string): DeviceServices {
  const fileStore = createFileStore(rpc, location.origin, secret);

  return {
    sqlite: createSqliteDriver(rpc),
    fileStore,
    secureStore: {
      getItem: (key) => rpc.getItem(key),
      setItem: (key, value) => rpc.setItem(key, value),
      deleteItem: (key) => rpc.deleteItem(key),
    },
    tcpServer: createTcpServer(rpc),
    socketClient: createSocketClient(rpc),
    networkInterfaces: { listAddresses: () => rpc.listAddresses() },
    clock: systemClock,
    random: { getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)) },
    errorReporter: { report: (error) => console.error(error) },
    displayAssets,
    figurePaths,
    qrScanner,
    imagePicker,
    documentPicker,
    imageCodec,
    incomingShares: createIncomingShares(),
    shareSheet: createShareSheet(fileStore),
    keepAwake,
    desktopInput,
    // A computer has no haptic actuator.
    haptics: { play() {} },
  };
}
