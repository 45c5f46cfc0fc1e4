import { createStore, type StoreApi } from 'zustand/vanilla';
import { TrialLockedError, type RunCommand } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import type { CanvasElement, SceneContent } from '../drawing/index.ts';
import { openElementStorage, type ElementStorage } from './elementStorage.ts';

const MAX_UNDO_COUNT = 200;

type Elements = readonly CanvasElement[];

export interface SceneEditorState {
  /** What screens draw, including the edit in progress. */
  content: SceneContent;
  /** The committed versions of the elements, oldest first. */
  history: readonly Elements[];
  historyIndex: number;
}

/** One gesture. Its previews stream from memory; `commit` stores it as one undo step. */
export interface SceneEdit {
  readonly baseElements: Elements;
  preview(content: SceneContent): void;
  /** If storing fails, this rejects and `elements` stay in memory until a later save succeeds. */
  commit(elements: Elements): Promise<void>;
  cancel(): void;
}

export interface SceneEditor {
  readonly store: StoreApi<SceneEditorState>;
  /** Throws `TrialLockedError` after the trial. */
  beginEdit(): SceneEdit;
  undo(): Promise<void>;
  redo(): Promise<void>;
}

function createSceneEditor(storage: ElementStorage, isLocked: () => boolean): SceneEditor {
  const store = createStore<SceneEditorState>(() => ({
    content: { elements: storage.initialElements, activeStroke: null },
    history: [storage.initialElements],
    historyIndex: 0,
  }));

  async function applyVersion(history: readonly Elements[], historyIndex: number): Promise<void> {
    const elements = history[historyIndex];
    if (elements === undefined) return;
    store.setState({ content: { elements, activeStroke: null }, history, historyIndex });
    await storage.saveElements(elements);
  }

  function beginEdit(): SceneEdit {
    if (isLocked()) throw new TrialLockedError();
    const { content: baseContent, history, historyIndex } = store.getState();

    return {
      baseElements: baseContent.elements,
      preview: (content) => store.setState({ content }),
      cancel: () => store.setState({ content: baseContent }),
      commit(elements) {
        const earlierVersions = history.slice(0, historyIndex + 1).slice(-MAX_UNDO_COUNT);
        return applyVersion([...earlierVersions, elements], earlierVersions.length);
      },
    };
  }

  return {
    store,
    beginEdit,
    undo: () => applyVersion(store.getState().history, store.getState().historyIndex - 1),
    redo: () => applyVersion(store.getState().history, store.getState().historyIndex + 1),
  };
}

export type OpenSceneEditor = (sceneId: string) => Promise<SceneEditor>;

/** The returned function yields one editor for each scene, which the screens and the host share. */
export function createSceneEditorCache(
  reader: Reader,
  runCommand: RunCommand,
  isLocked: () => boolean,
): OpenSceneEditor {
  const editors = new Map<string, SceneEditor>();

  return async (sceneId) => {
    const cachedEditor = editors.get(sceneId);
    if (cachedEditor) return cachedEditor;

    const storage = await openElementStorage(reader, runCommand, sceneId);
    // A concurrent call may have created the editor while the rows were read.
    const editor = editors.get(sceneId) ?? createSceneEditor(storage, isLocked);
    editors.set(sceneId, editor);
    return editor;
  };
}
