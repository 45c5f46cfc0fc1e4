import {
  areOverlapping,
  listDrawnElements,
  simplifyElement,
  type DrawnElement,
  type Rectangle,
  type Shape,
  type Stroke,
  type StrokePoint,
  type Vertex,
} from '../../drawing/index.ts';
import { memoizeByReference, memoizeLastCall } from '../../memoize/index.ts';
import type { PlayerSceneContent } from '../../playerView/index.ts';
import { getElementBounds } from '../editing/elementGeometry.ts';
import { isWhollyRevealed, type FogMask } from '../fog/fogMask.ts';
import { DEFAULT_PRESSURE } from '../tools/toolContext.ts';
import { clipPolygon, clipPolyline } from './clipping.ts';

/** A part is named after its first vertex. Its element's id would link parts across the fog. */
function createPartId(vertices: readonly Vertex[] | undefined): string {
  return vertices?.[0]?.slice(0, 2).join(' ') ?? '';
}

function toStrokePoint([x, y, pressure = DEFAULT_PRESSURE]: Vertex): StrokePoint {
  return [x, y, pressure];
}

function copyStroke({ tool, color, width }: Stroke, id: string, points: StrokePoint[]): Stroke {
  return { type: 'stroke', id, tool, color, width, points };
}

function clipElement(element: DrawnElement, areas: readonly Rectangle[]): DrawnElement[] {
  if (element.type === 'stroke') {
    return clipPolyline(element.points, areas).map((run) =>
      copyStroke(element, createPartId(run), run.map(toStrokePoint)),
    );
  }

  if (element.width !== null) {
    return element.contours
      .flatMap((contour) => clipPolyline(contour, areas))
      .map((run) => ({ ...element, id: createPartId(run), contours: [run] }));
  }

  // The parts of a fill stay in one path, because separate fills would show antialiased seams.
  const contours = element.contours.flatMap((contour) => clipPolygon(contour, areas));
  return contours.length > 0 ? [{ ...element, id: createPartId(contours[0]), contours }] : [];
}

function listRevealedParts(drawing: Stroke | Shape, mask: FogMask): DrawnElement[] {
  const bounds = getElementBounds(drawing);
  if (isWhollyRevealed(mask, bounds)) return listDrawnElements(drawing);

  const areas = mask.revealedAreas.filter((area) => areOverlapping(area, bounds));
  if (areas.length === 0) return [];
  return listDrawnElements(drawing).flatMap((element) => clipElement(element, areas));
}

/** A stroke is simplified after it is cut, so that no covered point affects a revealed one. */
const getPartCache = memoizeByReference((mask: FogMask) =>
  memoizeByReference((drawing: Stroke | Shape) =>
    listRevealedParts(drawing, mask).map(simplifyElement),
  ),
);

/** Two parts can start at the same vertex, and the protocol requires unique ids. */
function makeIdsUnique(elements: readonly DrawnElement[]): DrawnElement[] {
  const countById = new Map<string, number>();
  return elements.map((element) => {
    const count = countById.get(element.id) ?? 0;
    countById.set(element.id, count + 1);
    return count === 0 ? element : { ...element, id: `${element.id} ${count}` };
  });
}

const listRevealedElements = memoizeLastCall(
  (drawings: readonly (Stroke | Shape)[], mask: FogMask) =>
    makeIdsUnique(drawings.flatMap(getPartCache(mask))),
);

/** Cuts the strokes and shapes down to the parts that `mask` reveals. */
export const createRevealedContent = memoizeLastCall(
  (
    drawings: readonly (Stroke | Shape)[],
    activeStroke: Stroke | null,
    mask: FogMask,
  ): PlayerSceneContent => {
    const elements = listRevealedElements(drawings, mask);
    const activeParts = activeStroke ? listRevealedParts(activeStroke, mask) : [];
    const growingPart = activeParts.at(-1);
    const finishedParts = activeParts
      .slice(0, -1)
      .map((part, index) => ({ ...simplifyElement(part), id: `active ${index}` }));

    return {
      elements: finishedParts.length > 0 ? [...elements, ...finishedParts] : elements,
      activeStroke: growingPart?.type === 'stroke' ? growingPart : null,
    };
  },
);
