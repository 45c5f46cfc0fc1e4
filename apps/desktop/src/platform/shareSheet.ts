import type { FileStore, ShareSheet } from '@tableside/core/services';

/** No event reports that the browser has finished reading a download's URL. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export function createShareSheet(fileStore: FileStore): ShareSheet {
  return {
    async shareFile(relativePath, mimeType) {
      const bytes = await fileStore.readFile(relativePath);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mimeType }));
      link.download = relativePath.slice(relativePath.lastIndexOf('/') + 1);
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    },
  };
}
