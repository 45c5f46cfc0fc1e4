import type { CoreServices } from '@tableside/core/appCore';
import type {
  DesktopInput,
  DocumentPicker,
  Haptics,
  ImageCodec,
  ImagePicker,
  IncomingShares,
  KeepAwake,
  NetworkInterfaces,
  SecureStore,
  ShareSheet,
  SocketClient,
} from '@tableside/core/services';
import type { BackendClients } from '@tableside/core/backendClients';
import type { ComponentType } from 'react';

export interface QrScannerViewProps {
  /** Called for every camera frame that contains a QR code. */
  onScan: (text: string) => void;
}

export interface QrScanner {
  /** Prompts if the user has not decided yet. Resolves to false if the camera cannot be used. */
  requestCameraAccess(): Promise<boolean>;
  /** Like `requestCameraAccess`, but never prompts. */
  checkCameraAccess(): Promise<boolean>;
  /** A camera preview that fills its parent. */
  readonly CameraView: ComponentType<QrScannerViewProps>;
  /** Returns the text of the QR code in the image at `uri`, or null if it has none. */
  scanImage(uri: string): Promise<string | null>;
}

/** The services that differ between the phone, the desktop and tests. */
export interface DeviceServices extends CoreServices {
  secureStore: SecureStore;
  socketClient: SocketClient;
  networkInterfaces: NetworkInterfaces;
  qrScanner: QrScanner;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  imageCodec: ImageCodec;
  incomingShares: IncomingShares;
  shareSheet: ShareSheet;
  keepAwake: KeepAwake;
  haptics: Haptics;
  /** Absent on a device without a wheel and a keyboard. */
  desktopInput?: DesktopInput;
}

export type Services = DeviceServices & BackendClients;
