import { createStore, type StoreApi } from 'zustand/vanilla';
import { TrialLockedError, type RunCommand } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import type { SceneContent, ScenePointer, Stroke } from '../drawing/index.ts';
import { hasSameItems } from '../memoize/index.ts';
import { rebaseElements } from './editing/elementEdits.ts';
import { openElementStorage, type ElementStorage } from './elementStorage.ts';
import { EMPTY_SCENE_CONTENT, type Elements } from './sceneLayers.ts';

const MAX_UNDO_COUNT = 200;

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
  previewStroke(activeStroke: Stroke): void;
  previewElements(elements: Elements): void;
  /** If storing fails, this rejects and `elements` stay in memory until a later save succeeds. */
  commit(elements: Elements): Promise<void>;
  cancel(): void;
}

export interface SceneEditor {
  readonly store: StoreApi<SceneEditorState>;
  /** Returns the committed elements, without the edit in progress. */
  getElements(): Elements;
  /** Throws `TrialLockedError` after the trial. */
  beginEdit(): SceneEdit;
  /** Begins and commits an edit in one step. */
  applyEdit(update: (elements: Elements) => Elements): Promise<void>;
  setPointer(pointer: ScenePointer | null): void;
  undo(): Promise<void>;
  redo(): Promise<void>;
}

function createSceneEditor(storage: ElementStorage, isLocked: () => boolean): SceneEditor {
  const store = createStore<SceneEditorState>(() => ({
    content: { ...EMPTY_SCENE_CONTENT, elements: storage.initialElements },
    history: [storage.initialElements],
    historyIndex: 0,
  }));

  function getElements(): Elements {
    const { history, historyIndex } = store.getState();
    return history[historyIndex] ?? [];
  }

  function updateContent(changes: Partial<SceneContent>): void {
    store.setState(({ content }) => ({ content: { ...content, ...changes } }));
  }

  async function applyVersion(history: readonly Elements[], historyIndex: number): Promise<void> {
    const elements = history[historyIndex];
    if (elements === undefined) return;
    const content = { ...store.getState().content, elements, activeStroke: null };
    store.setState({ content, history, historyIndex });
    await storage.saveElements(elements);
  }

  function beginEdit(): SceneEdit {
    if (isLocked()) throw new TrialLockedError();
    const baseElements = getElements();
    const cancel = (): void => updateContent({ elements: getElements(), activeStroke: null });
    // An import can finish, or another finger can press a button, while a gesture is in progress.
    const rebaseEdit = (editedElements: Elements): Elements =>
      rebaseElements(baseElements, editedElements, getElements());

    return {
      baseElements,
      previewStroke: (activeStroke) => updateContent({ activeStroke }),
      previewElements: (editedElements) => updateContent({ elements: rebaseEdit(editedElements) }),
      cancel,
      async commit(editedElements) {
        if (hasSameItems(editedElements, baseElements)) return cancel();
        const elements = rebaseEdit(editedElements);
        const { history, historyIndex } = store.getState();
        const earlierVersions = history.slice(0, historyIndex + 1).slice(-MAX_UNDO_COUNT);
        return applyVersion([...earlierVersions, elements], earlierVersions.length);
      },
    };
  }

  return {
    store,
    getElements,
    beginEdit,
    applyEdit: async (update) => beginEdit().commit(update(getElements())),
    setPointer: (pointer) => updateContent({ pointer }),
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
