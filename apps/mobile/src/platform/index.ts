import figurePaths from '@tableside/content/figures';
import dnd5ePackAssetId from '@tableside/content/packs/dnd5e.db';
import pirateBorgPackAssetId from '@tableside/content/packs/pirateborg.db';
import { systemClock, webSocketClient } from '@tableside/core/services';
import displayAssets from '@tableside/display/assets';
import TcpSockets from 'react-native-tcp-socket';
import type { DeviceServices } from '../services/services.ts';
import { documentPicker } from './documentPicker.ts';
import { startErrorReporter } from './errorReporter.ts';
import { deleteTemporaryFiles } from './files.ts';
import { fileStore } from './fileStore.ts';
import { createHaptics } from './haptics.ts';
import { imageCodec } from './imageCodec.ts';
import { imagePicker } from './imagePicker.ts';
import { createIncomingShares } from './incomingShares.ts';
import { createKeepAwake } from './keepAwake.ts';
import { createNetworkInterfaces } from './networkInterfaces.ts';
import { qrScanner } from './qrScanner.tsx';
import { random } from './random.ts';
import { secureStore } from './secureStore.ts';
import { shareSheet } from './shareSheet.ts';
import { createSqliteDriver } from './sqlite.ts';
import { createTcpServer } from './tcpServer.ts';

export function createDeviceServices(sentryDsn: string | null = null): DeviceServices {
  const errorReporter = startErrorReporter(sentryDsn);
  try {
    deleteTemporaryFiles();
  } catch (error) {
    errorReporter.report(error);
  }

  return {
    clock: systemClock,
    displayAssets,
    documentPicker,
    errorReporter,
    figurePaths,
    fileStore,
    haptics: createHaptics(errorReporter),
    imageCodec,
    imagePicker,
    incomingShares: createIncomingShares(errorReporter),
    keepAwake: createKeepAwake(errorReporter),
    networkInterfaces: createNetworkInterfaces(),
    qrScanner,
    random,
    secureStore,
    shareSheet,
    socketClient: webSocketClient,
    sqlite: createSqliteDriver({ dnd5e: dnd5ePackAssetId, pirateborg: pirateBorgPackAssetId }),
    tcpServer: createTcpServer(TcpSockets.createServer),
  };
}
