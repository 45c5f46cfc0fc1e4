import {
  getSceneLayers,
  type Elements,
  type SceneEditor,
  type SceneLayers,
  type ToolStore,
} from '@tableside/core/canvas';
import { isCreature, type Combatant } from '@tableside/core/combat';
import { useMemo } from 'react';
import { useStore } from 'zustand';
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

/** Returns the combatants that can have a map token, in turn order. */
export function useCreatures(): Combatant[] {
  const combatants = useTableState(({ combat }) => combat.combatants);
  return useMemo(() => combatants.filter(isCreature), [combatants]);
}
