import type { ExternalFile, IncomingShares } from '@tableside/core/services';
import { createExternalFile } from './externalFile.ts';

/** Word processors copy a picture of the selection along with its text. */
function isTextPaste({ target, clipboardData }: ClipboardEvent): boolean {
  const isEditable = target instanceof Element && target.matches(':read-write');
  return isEditable && clipboardData !== null && clipboardData.types.includes('text/plain');
}

/** A desktop receives a share when files are pasted into the window or dropped on it. */
export function createIncomingShares(): IncomingShares {
  const listeners = new Set<(files: ExternalFile[]) => void>();

  function receiveFiles(event: Event, dataTransfer: DataTransfer | null): void {
    if (!dataTransfer?.files.length) return;
    // By default the browser navigates to a dropped file, which would close the app.
    event.preventDefault();
    const files = [...dataTransfer.files].map(createExternalFile);
    for (const listener of listeners) listener(files);
  }

  document.addEventListener('paste', (event) => {
    if (!isTextPaste(event)) receiveFiles(event, event.clipboardData);
  });
  document.addEventListener('dragover', (event) => {
    if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
  });
  document.addEventListener('drop', (event) => receiveFiles(event, event.dataTransfer));

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
