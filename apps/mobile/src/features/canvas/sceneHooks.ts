import {
  getSceneLayers,
  listMapTokenOwners,
  type Elements,
  type MapTokenOwner,
  type SceneEditor,
  type SceneLayers,
  type ToolStore,
} from '@tableside/core/canvas';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useErrorHandler, useTopicQuery } from '../../hooks/index.ts';
import { useTableState } from '../displayBar/tableHooks.ts';

/** The scene that a canvas edits, and the state of that canvas's tools. */
export interface EditingProps {
  editor: SceneEditor;
  toolStore: ToolStore;
}

export function useSceneEditor(sceneId: string): SceneEditor | undefined {
  return useTopicQuery(['scenes', 'editor', sceneId], (core) => core.openSceneEditor(sceneId));
}

export function useSceneLayer<Name extends keyof SceneLayers>(
  editor: SceneEditor,
  name: Name,
): SceneLayers[Name] {
  return useStore(editor.store, ({ content }) => getSceneLayers(content.elements)[name]);
}

/** The returned function makes one undoable edit and shows the user any failure. */
export function useSceneEdit(
  editor: SceneEditor,
): (update: (elements: Elements) => Elements) => void {
  const handleError = useErrorHandler();
  return (update) => void editor.applyEdit(update).catch(handleError);
}

export function useMapTokenOwners(): MapTokenOwner[] {
  const combat = useTableState((state) => state.combat);
  const characters = useTableState((state) => state.characters);
  return useMemo(() => listMapTokenOwners(combat, characters), [combat, characters]);
}

/** Keeps its reference across combat actions, so that they do not render the caller. */
export function useMapTokenOwnerIds(): string[] {
  return useTableState(
    useShallow(({ combat, characters }) =>
      listMapTokenOwners(combat, characters).flatMap(({ ids }) => ids),
    ),
  );
}
