/** `x` and `y` are in scene units; `pressure` is 0 to 1. */
export type StrokePoint = [x: number, y: number, pressure: number];

export interface Stroke {
  type: 'stroke';
  id: string;
  tool: 'pen';
  color: string;
  /** The diameter at half pressure, in scene units. */
  width: number;
  points: StrokePoint[];
}

/** Elements are immutable: an edit replaces the object, and consumers compare references. */
export type CanvasElement = Stroke;

export interface SceneContent {
  /** From back to front. */
  elements: readonly CanvasElement[];
  /** The stroke that is being drawn. */
  activeStroke: Stroke | null;
}

export type SceneBackground = 'parchment' | 'dark' | 'seaChart';
