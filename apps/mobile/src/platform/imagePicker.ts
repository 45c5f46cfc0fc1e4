import type { ImagePicker, ImagePickerResult } from '@tableside/core/services';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult as ExpoPickerResult,
} from 'expo-image-picker';

// importImage compresses the image, so the picker does not.
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function convertResult({ assets }: ExpoPickerResult): ImagePickerResult {
  const asset = assets?.[0];
  return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

async function capturePhoto(): Promise<ImagePickerResult> {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'permissionDenied' };
  try {
    return convertResult(await launchCameraAsync(OPTIONS));
  } catch (error) {
    // Before Android 10, launchCameraAsync() also prompts for the storage permission.
    if (isPermissionError(error)) return { status: 'permissionDenied' };
    throw error;
  }
}

export const imagePicker: ImagePicker = {
  availableSources: ['camera', 'library'],
  async pickImage(source) {
    if (source === 'camera') return capturePhoto();
    // The system photo picker runs in another process and needs no permission.
    return convertResult(await launchImageLibraryAsync(OPTIONS));
  },
};
