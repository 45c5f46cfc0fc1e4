import type { ErrorReporter, ExternalFile, IncomingShares } from '@tableside/core/services';
import { Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
  type SharePayload,
} from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import { copyExternalFile } from './externalFile.ts';

interface ShareListener {
  onFiles(files: ExternalFile[]): void;
  onFailure(): void;
}

/** clearSharedPayloads() deletes the library's files, so listeners receive copies. */
async function copySharedFile(payload: ResolvedSharePayload): Promise<ExternalFile> {
  const uri = payload.contentUri ?? payload.value;
  const name = payload.originalName ?? Paths.basename(uri);
  return copyExternalFile(uri, name, payload.contentMimeType);
}

function isFilePayload({ shareType }: SharePayload): boolean {
  return shareType !== 'text' && shareType !== 'url';
}

function getShareKey(payloads: SharePayload[]): string {
  return payloads.map((payload) => payload.value).join('\n');
}

export function createIncomingShares(errorReporter: ErrorReporter): IncomingShares {
  const listeners = new Set<ShareListener>();
  let lastDelivery = Promise.resolve();

  /** Reports and omits each file that cannot be read. */
  async function copySharedFiles(): Promise<ExternalFile[]> {
    const payloads = await getResolvedSharedPayloadsAsync().catch((error: unknown) => {
      errorReporter.report(error);
      return [];
    });
    const files: ExternalFile[] = [];
    for (const result of await Promise.allSettled(payloads.map(copySharedFile))) {
      if (result.status === 'fulfilled') files.push(result.value);
      else errorReporter.report(result.reason);
    }
    return files;
  }

  async function deliverPendingShare(): Promise<void> {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return;

    // The library resolves a shared URL by requesting it, so only files are resolved.
    const isFileShare = payloads.every(isFilePayload);
    const files = isFileShare ? await copySharedFiles() : [];
    // The share stays pending for the next subscriber.
    if (listeners.size === 0) return;

    const hasNewerShare = getShareKey(getSharedPayloads()) !== getShareKey(payloads);
    if (!hasNewerShare) clearSharedPayloads();
    for (const listener of listeners) {
      if (files.length > 0) listener.onFiles(files);
      if (isFileShare && files.length < payloads.length) listener.onFailure();
    }
  }

  // One share emits both a URL event and an app state event, so deliveries run in sequence.
  function scheduleDelivery(): void {
    lastDelivery = lastDelivery.then(deliverPendingShare).catch(errorReporter.report);
  }

  return {
    subscribe(onFiles, onFailure) {
      const listener = { onFiles, onFailure };
      listeners.add(listener);
      const urlSubscription = Linking.addEventListener('url', scheduleDelivery);
      // The iOS share extension stores its payloads even if it fails to open the app's URL.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') scheduleDelivery();
      });
      scheduleDelivery();

      return () => {
        listeners.delete(listener);
        urlSubscription.remove();
        appStateSubscription.remove();
      };
    },
  };
}
