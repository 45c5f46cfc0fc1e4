import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { EMPTY_SCENE_CONTENT, type OpenSceneEditor } from '../canvas/index.ts';
import type { ChangeBus, ChangeTopic, WrittenRecords } from '../commands/index.ts';
import type { Reader } from '../database/index.ts';
import type { Unsubscribe } from '../services/index.ts';
import { getTableSession } from '../tableSession/index.ts';
import { INITIAL_TABLE_STATE, loadTableChanges } from './tableLoaders.ts';
import type { TableState } from './tableState.ts';

export type TableStore = StoreApi<TableState>;

/** Loads the `TableState` and keeps it current with the database and the live scene's editor. */
export async function openTableStore(
  reader: Reader,
  changeBus: ChangeBus,
  openSceneEditor: OpenSceneEditor,
): Promise<TableStore> {
  // isBlanked is read once. Afterwards the value in memory is authoritative.
  const { isBlanked } = await getTableSession(reader);
  const store = createStore<TableState>(() => ({ ...INITIAL_TABLE_STATE, isBlanked }));
  const mutex = new Mutex();
  let unsubscribeFromEditor: Unsubscribe | undefined;

  async function reloadState(
    topics: readonly ChangeTopic[],
    written: WrittenRecords,
  ): Promise<void> {
    const changes = await loadTableChanges(reader, store.getState(), topics, written);
    if (Object.keys(changes).length === 0) return;

    const { liveScene } = { ...store.getState(), ...changes };
    const editorStore = liveScene ? (await openSceneEditor(liveScene.id)).store : undefined;
    unsubscribeFromEditor?.();
    unsubscribeFromEditor = editorStore?.subscribe(({ content }) =>
      store.setState({ liveSceneContent: content }),
    );
    const liveSceneContent = editorStore?.getState().content ?? EMPTY_SCENE_CONTENT;
    store.setState({ ...changes, liveSceneContent });
  }

  await reloadState(['settings'], {});
  changeBus.subscribe((topics, written) => mutex.runExclusive(() => reloadState(topics, written)));
  return store;
}
