import type { DocumentPicker } from '@tableside/core/services';
import { getDocumentAsync } from 'expo-document-picker';
import { createExternalFile } from './files.ts';

export const documentPicker: DocumentPicker = {
  async pickDocuments({ allowsMultiple }) {
    // Access to a document provider's own URI can end when the picker closes.
    const result = await getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: true });
    if (result.canceled) return [];
    return result.assets.map(({ uri, name, mimeType }) =>
      createExternalFile(uri, name, mimeType ?? null),
    );
  },
};
