import { NativeModuleError } from '@tableside/core/errors';
import type { DocumentPicker, ExternalFile } from '@tableside/core/services';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { copyExternalFile, createExternalFile } from './externalFile.ts';

// Access to a document provider's own URI is temporary, so each file is copied. On Android the
// picker would copy it on the main thread, which freezes the app while a large file downloads.
const IS_COPIED_BY_PICKER = Platform.OS !== 'android';

async function pickFiles(allowsMultiple: boolean): Promise<ExternalFile[]> {
  const result = await getDocumentAsync({
    multiple: allowsMultiple,
    copyToCacheDirectory: IS_COPIED_BY_PICKER,
  });
  if (result.canceled) return [];

  const openFile = IS_COPIED_BY_PICKER ? createExternalFile : copyExternalFile;
  return Promise.all(
    result.assets.map(async ({ uri, name, mimeType }) => openFile(uri, name, mimeType ?? null)),
  );
}

export const documentPicker: DocumentPicker = {
  pickDocuments: ({ allowsMultiple }) =>
    pickFiles(allowsMultiple).catch((cause: unknown) => {
      throw new NativeModuleError(
        'That file could not be opened. Check that it has downloaded and that this device has free space.',
        { cause },
      );
    }),
};
