import type { DrawCommand, Size, TileLayer, ViewTransform } from '@tableside/core/drawing';
import { createContext, type ComponentType } from 'react';

/** The layers are listed from back to front. One that has not changed keeps its reference. */
export interface SceneRendererProps {
  size: Size;
  transform: ViewTransform;
  backgroundColor: string;
  backdrop: readonly DrawCommand[];
  tileLayer: TileLayer;
  /** The grid, then the finished strokes and shapes. */
  drawings: readonly DrawCommand[];
  activeStroke: readonly DrawCommand[];
  fog: readonly DrawCommand[];
}

/** Supplies Skia in the app and Canvas 2D on the display page. */
export const SceneRendererContext = createContext<ComponentType<SceneRendererProps> | null>(null);
