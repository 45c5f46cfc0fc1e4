import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RunCommand } from '../commands/index.ts';
import type { CancelTimer, Clock } from '../services/index.ts';
import { saveJournalEntry } from './commands.ts';
import type { JournalDraft } from './journalEntry.ts';

/** The longest time between an edit and the start of its save, also during continuous typing. */
export const AUTOSAVE_DELAY_MS = 300;

export interface UnsavedDraft {
  draft: JournalDraft;
  /** Why the last save failed, or null if none has failed. */
  error: unknown;
}

/** Holds each edit until it is stored, so that a failed save outlives the editor's screen. */
export interface JournalAutosave {
  /** The unsaved drafts by entry id. */
  readonly store: StoreApi<ReadonlyMap<string, UnsavedDraft>>;
  editEntry(draft: JournalDraft): void;
  /** Saves now. It never rejects: a draft whose save fails stays in `store` with its error. */
  saveDrafts(): Promise<void>;
  discardDraft(entryId: string): void;
}

export function createJournalAutosave(runCommand: RunCommand, clock: Clock): JournalAutosave {
  const store = createStore<ReadonlyMap<string, UnsavedDraft>>(() => new Map());
  const mutex = new Mutex();
  let cancelTimer: CancelTimer | null = null;

  function setDraft(draft: JournalDraft, error: unknown): void {
    store.setState((drafts) => new Map(drafts).set(draft.id, { draft, error }), true);
  }

  function discardDraft(entryId: string): void {
    store.setState((drafts) => new Map([...drafts].filter(([id]) => id !== entryId)), true);
  }

  function recordOutcome(savedDraft: JournalDraft, error: unknown): void {
    const latestDraft = store.getState().get(savedDraft.id)?.draft;
    if (latestDraft === savedDraft && error === null) discardDraft(savedDraft.id);
    else if (latestDraft) setDraft(latestDraft, error);
  }

  function saveDrafts(): Promise<void> {
    cancelTimer?.();
    cancelTimer = null;
    return mutex.runExclusive(async () => {
      for (const { draft } of store.getState().values()) {
        await runCommand(saveJournalEntry, draft).then(
          () => recordOutcome(draft, null),
          (error: unknown) => recordOutcome(draft, error),
        );
      }
    });
  }

  return {
    store,
    editEntry(draft) {
      setDraft(draft, store.getState().get(draft.id)?.error ?? null);
      cancelTimer ??= clock.setTimer(() => void saveDrafts(), AUTOSAVE_DELAY_MS);
    },
    saveDrafts,
    discardDraft,
  };
}
