import type { DocumentPicker, ImagePicker } from '@tableside/core/services';
import { createExternalFile } from './externalFile.ts';

/** Resolves to an empty array if the user cancels. */
function pickFiles(attributes: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const imagePicker: ImagePicker = {
  availableSources: ['library'],
  async pickImage() {
    const [file] = await pickFiles({ accept: 'image/*' });
    return file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' };
  },
};

export const documentPicker: DocumentPicker = {
  async pickDocuments({ allowsMultiple }) {
    const files = await pickFiles({ multiple: allowsMultiple });
    return files.map(createExternalFile);
  },
};
