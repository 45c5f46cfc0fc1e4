import { NativeModuleError } from '@tableside/core/errors';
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
  try {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'permissionDenied' };
    return convertResult(await launchCameraAsync(OPTIONS));
  } catch (cause) {
    // Before Android 10, launchCameraAsync() also prompts for the storage permission.
    if (isPermissionError(cause)) return { status: 'permissionDenied' };
    throw new NativeModuleError('The photo could not be taken. Try again, or choose a photo.', {
      cause,
    });
  }
}

/** The system photo picker runs in another process and needs no permission. */
async function pickLibraryPhoto(): Promise<ImagePickerResult> {
  try {
    return convertResult(await launchImageLibraryAsync(OPTIONS));
  } catch (cause) {
    throw new NativeModuleError('That photo could not be opened. Try again, or choose another.', {
      cause,
    });
  }
}

export const imagePicker: ImagePicker = {
  availableSources: ['camera', 'library'],
  pickImage: (source) => (source === 'camera' ? capturePhoto() : pickLibraryPhoto()),
};
