import type { FileStore, ShareSheet } from '@tableside/core/services';

/** The browser downloads the file from the process, so the page never holds it in memory. */
export function createShareSheet(fileStore: FileStore): ShareSheet {
  return {
    async shareFile(relativePath) {
      const link = document.createElement('a');
      link.href = fileStore.getUri(relativePath);
      link.download = relativePath.slice(relativePath.lastIndexOf('/') + 1);
      link.click();
      // No event reports whether a download was saved or cancelled.
      return 'unknown';
    },
  };
}
