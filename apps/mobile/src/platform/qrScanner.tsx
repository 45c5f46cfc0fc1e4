import { NativeModuleError } from '@tableside/core/errors';
import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QrScanner, QrScannerViewProps } from '../services/services.ts';

function QrCameraView({ onScan }: QrScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const qrScanner: QrScanner = {
  CameraView: QrCameraView,
  async requestCameraAccess() {
    const permission = await Camera.requestCameraPermissionsAsync();
    return permission.granted;
  },
  async checkCameraAccess() {
    const permission = await Camera.getCameraPermissionsAsync();
    return permission.granted;
  },
  async scanImage(uri) {
    const [barcode] = await scanFromURLAsync(uri, ['qr']).catch((cause: unknown) => {
      throw new NativeModuleError('That photo could not be scanned. Choose another.', { cause });
    });
    return barcode?.data ?? null;
  },
};
