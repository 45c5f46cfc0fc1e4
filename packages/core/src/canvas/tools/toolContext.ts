import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getDistance,
  type Grid,
  type Point,
  type SelectableElement,
  type TextElement,
  type Vertex,
} from '../../drawing/index.ts';
import type { Clock, RandomSource } from '../../services/index.ts';
import type { SceneEditor } from '../sceneEditor.ts';
import { getSceneLayers } from '../sceneLayers.ts';
import type { ToolSettings } from './toolSettings.ts';

/** The pressure of a finger or a mouse. */
export const DEFAULT_PRESSURE = 0.5;

const TAP_TOLERANCE_POINTS = 6;

/** A pointer position in scene units. */
export interface PointerSample extends Point {
  pressure: number;
}

/** Receives the samples of one pointer after pointer-down, until pointer-up. */
export interface ToolGesture {
  move(sample: PointerSample): void;
  finish(): Promise<void>;
  cancel(): void;
}

/** A temporary line that shows what a gesture measures or will affect. */
export interface Guide {
  contours: readonly (readonly Vertex[])[];
  /** In scene units. By default the line is thin at any zoom. */
  brushWidth?: number;
  label?: { text: string; position: Point };
}

export type HistoryStep = 'undo' | 'redo';

/** The state of the tools on one screen. It is neither stored nor transmitted. */
export interface ToolState {
  selectedIds: readonly string[];
  /** Elements that are being created or transformed. They replace those with the same id. */
  draftElements: readonly SelectableElement[];
  guide: Guide | null;
  /** The corners of an unfinished polygon. */
  polygonVertices: readonly Vertex[];
  /** The text that the GM is typing. It is empty if it is new. */
  editedText: TextElement | null;
  /** The undo or redo that waits for the GM's confirmation. */
  unconfirmedStep: HistoryStep | null;
}

export const INITIAL_TOOL_STATE: ToolState = {
  selectedIds: [],
  draftElements: [],
  guide: null,
  polygonVertices: [],
  editedText: null,
  unconfirmedStep: null,
};

export type ToolStore = StoreApi<ToolState>;

export function createToolStore(): ToolStore {
  return createStore(() => INITIAL_TOOL_STATE);
}

export interface ToolContext {
  editor: SceneEditor;
  toolStore: ToolStore;
  settings: ToolSettings;
  isSceneLive: boolean;
  /** Screen points per scene unit. */
  scale: number;
  /** A map token with any other `combatantId` is not drawn, so it cannot be selected. */
  combatantIds: readonly string[];
  random: RandomSource;
  clock: Clock;
}

export function getGrid({ editor }: ToolContext): Grid {
  return getSceneLayers(editor.getElements()).settings.grid;
}

export function clearDraft({ toolStore }: ToolContext): void {
  toolStore.setState({ draftElements: INITIAL_TOOL_STATE.draftElements, guide: null });
}

/** Returns whether the pointer has moved further than a tap allows. */
export function isDrag({ scale }: ToolContext, start: Point, end: Point): boolean {
  return getDistance(start, end) * scale > TAP_TOLERANCE_POINTS;
}

/** Base sizes are relative to a grid cell, so that marks suit the map that they are drawn on. */
export function getToolSize(context: ToolContext, cellRatio: number): number {
  return getGrid(context).cellSize * cellRatio * context.settings.size;
}
