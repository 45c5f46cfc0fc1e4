import type { MessageImage } from '@tableside/core/chat';
import { createDraftStore, type ChatDraft } from '@tableside/ui/chat';
import { useState } from 'react';
import type { StoreApi } from 'zustand';

export type DraftStore = StoreApi<ChatDraft<MessageImage>>;
export type GetDraftStore = (deviceId: string) => DraftStore;

/** Keeps one unsent draft for each thread, for as long as the component is mounted. */
export function useDraftStores(): GetDraftStore {
  const [draftStores] = useState(() => new Map<string, DraftStore>());
  return (deviceId) => {
    const draftStore = draftStores.get(deviceId) ?? createDraftStore<MessageImage>();
    draftStores.set(deviceId, draftStore);
    return draftStore;
  };
}
