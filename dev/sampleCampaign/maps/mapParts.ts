import {
  createDraggedFrame,
  createPolygonGeometry,
  DEFAULT_SCENE_SETTINGS,
  PEN_COLORS,
  setElementText,
} from '@tableside/core/canvas';
import {
  closeContour,
  getAngle,
  getDistance,
  listCorners,
  listSegments,
  toPoint,
  toVertex,
  type CanvasElement,
  type FogElement,
  type Frame,
  type SceneBackground,
  type SceneSettings,
  type SelectableElement,
  type Shape,
  type TextElement,
  type Vertex,
} from '@tableside/core/drawing';

// Positions and sizes in the sample maps are in grid cells. Ids are assigned when a map is stored.

const { cellSize } = DEFAULT_SCENE_SETTINGS.grid;

export interface SampleMap {
  name: string;
  elements: CanvasElement[];
  /** The centres of the map tokens, in turn order. */
  tokenPositions: Record<'party' | 'enemies' | 'hidden', Vertex[]>;
}

type ShapeStyle = Partial<Pick<Shape, 'color' | 'width' | 'fillColor'>>;

export function toSceneVertex([x, y]: Vertex): Vertex {
  return toVertex({ x: x * cellSize, y: y * cellSize });
}

export function createCellFrame(center: Vertex, width: number, height = width): Frame {
  const size = { width: width * cellSize, height: height * cellSize };
  return { center: toPoint(toSceneVertex(center)), ...size, rotation: 0 };
}

export function listBoxCorners(left: number, top: number, right: number, bottom: number): Vertex[] {
  return listCorners({ x: left, y: top, width: right - left, height: bottom - top });
}

function createShape(
  outline: Pick<Shape, 'geometry' | 'frame'>,
  style: ShapeStyle,
): SelectableElement {
  const defaults = { color: PEN_COLORS.Ink, width: 5, fillColor: null };
  return { type: 'shape', id: '', isLocked: true, ...outline, ...defaults, ...style };
}

export function createPolygon(vertices: readonly Vertex[], style: ShapeStyle): SelectableElement {
  return createShape(createPolygonGeometry(vertices.map(toSceneVertex)), style);
}

export function createCircle(
  center: Vertex,
  diameter: number,
  style: ShapeStyle,
): SelectableElement {
  return createShape(
    { geometry: { kind: 'ellipse' }, frame: createCellFrame(center, diameter) },
    style,
  );
}

export function createArrow(from: Vertex, to: Vertex): SelectableElement {
  const frame = createDraggedFrame(
    'arrow',
    toPoint(toSceneVertex(from)),
    toPoint(toSceneVertex(to)),
  );
  const arrow = createShape(
    { geometry: { kind: 'arrow' }, frame },
    { color: PEN_COLORS.Red, width: 10 },
  );
  return { ...arrow, isLocked: false };
}

export function createLabel(center: Vertex, text: string, color: string): TextElement {
  const frame = createCellFrame(center, 0, 0.75);
  return setElementText({ type: 'text', id: '', frame, text: '', color }, text);
}

/** Returns a rounded, irregular outline. */
export function listBlobVertices([x, y]: Vertex, radius: number): Vertex[] {
  return Array.from({ length: 72 }, (_, index) => {
    const angle = (index * Math.PI) / 36;
    const distance = radius * (1 + 0.07 * Math.sin(2 * angle) + 0.05 * Math.cos(3 * angle + x));
    return [x + distance * Math.cos(angle), y + distance * Math.sin(angle)];
  });
}

/** Returns one path that follows a clockwise `outline`, with slanted strokes on its outer side. */
export function listHatchingVertices(outline: readonly Vertex[]): Vertex[] {
  return listSegments(closeContour(outline)).flatMap(([start, end]) => {
    const angle = getAngle(toPoint(start), toPoint(end));
    const strokeCount = Math.round(getDistance(toPoint(start), toPoint(end)) / 0.2);

    return Array.from({ length: strokeCount }, (_, index): Vertex[] => {
      const x = start[0] + ((end[0] - start[0]) * index) / strokeCount;
      const y = start[1] + ((end[1] - start[1]) * index) / strokeCount;
      const tip: Vertex = [x + 0.46 * Math.cos(angle - 0.95), y + 0.46 * Math.sin(angle - 0.95)];
      return [[x, y], tip, [x, y]];
    }).flat();
  });
}

export const COVER_ALL: FogElement = {
  type: 'fog',
  id: '',
  mode: 'cover',
  region: { kind: 'all' },
};

export function createReveal(vertices: readonly Vertex[]): FogElement {
  const region = { kind: 'polygon', vertices: vertices.map(toSceneVertex) } as const;
  return { type: 'fog', id: '', mode: 'reveal', region };
}

/** The display shows 22 cells across. */
export function createSettings(background: SceneBackground): SceneSettings {
  return {
    ...DEFAULT_SCENE_SETTINGS,
    background,
    grid: { ...DEFAULT_SCENE_SETTINGS.grid, isVisible: true, isSnapping: true },
    viewport: { x: 0, y: 0, width: 22 * cellSize, height: (22 * cellSize * 9) / 16 },
  };
}
