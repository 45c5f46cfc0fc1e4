import type { Art } from '../art/index.ts';
import type { SceneBackground } from './backgrounds.ts';
import type { Frame } from './frames.ts';
import type { Point, Rectangle, Size, Vertex } from './geometry.ts';
import type { Grid } from './grid.ts';

/** `x` and `y` are in scene units; `pressure` is 0 to 1. */
export type StrokePoint = [x: number, y: number, pressure: number];

interface Lockable {
  /** A locked element cannot be moved, erased or deleted. */
  isLocked?: boolean;
}

export interface Stroke extends Lockable {
  type: 'stroke';
  id: string;
  tool: 'pen' | 'highlighter';
  color: string;
  /** The diameter at half pressure, in scene units. */
  width: number;
  points: StrokePoint[];
}

/** A line or an arrow runs along its frame's horizontal axis. `unitVertices` range from -0.5 to 0.5. */
export type ShapeGeometry =
  | { kind: 'line' | 'arrow' | 'rectangle' | 'ellipse' }
  | { kind: 'polygon'; unitVertices: readonly Vertex[] };

export interface Shape extends Lockable {
  type: 'shape';
  id: string;
  geometry: ShapeGeometry;
  frame: Frame;
  color: string;
  width: number;
  fillColor: string | null;
}

export interface TextElement extends Lockable {
  type: 'text';
  id: string;
  frame: Frame;
  text: string;
  color: string;
}

export interface ImageElement extends Lockable {
  type: 'image';
  id: string;
  frame: Frame;
  imagePath: string;
  pixelSize: Size;
  /** False while the image is private to the GM. */
  isShown: boolean;
}

export interface MapTokenElement extends Lockable {
  type: 'mapToken';
  id: string;
  frame: Frame;
  combatantId: string;
}

export type FogRegion =
  | { kind: 'all' }
  | { kind: 'polygon'; vertices: readonly Vertex[] }
  | { kind: 'brush'; vertices: readonly Vertex[]; radius: number };

/** Covers or reveals `region`. A later fog element overrides an earlier one. */
export interface FogElement {
  type: 'fog';
  id: string;
  mode: 'cover' | 'reveal';
  region: FogRegion;
}

/** A scene has at most one. It is an element so that it shares their undo history and storage. */
export interface SceneSettings {
  type: 'settings';
  id: 'settings';
  background: SceneBackground;
  grid: Grid;
  /** The part of the scene that players' screens show. */
  viewport: Rectangle;
  /** The physical width of the display while true scale is on, otherwise null. */
  displayWidthInches: number | null;
}

export type SelectableElement = Stroke | Shape | TextElement | ImageElement | MapTokenElement;

/** Elements are immutable: an edit replaces the object, and consumers compare references. */
export type CanvasElement = SelectableElement | FogElement | SceneSettings;

/** The outline or the fill of a shape, or the part of either that players may see. */
export interface PathElement {
  type: 'path';
  id: string;
  color: string;
  /** The line width, or null for a fill. */
  width: number | null;
  contours: readonly (readonly Vertex[])[];
}

export type DrawnElement = Stroke | PathElement;

/** The position that the GM points at. `id` changes with each touch. */
export interface ScenePointer extends Point {
  id: string;
}

export interface SceneContent {
  /** From back to front within each type. */
  elements: readonly CanvasElement[];
  /** The stroke that is being drawn. */
  activeStroke: Stroke | null;
  pointer: ScenePointer | null;
}

/** A map token joined with its combatant. */
export interface MapTokenView {
  id: string;
  frame: Frame;
  name: string;
  number: number | null;
  art: Art;
  isActive: boolean;
  isDown: boolean;
}
