import {
  getDistance,
  snapToGrid,
  toPoint,
  toVertex,
  type Point,
  type Vertex,
} from '../../drawing/index.ts';
import { createPolygonGeometry } from '../editing/elementGeometry.ts';
import { addFog } from '../fog/fogEdits.ts';
import { createShape } from './drawingTools.ts';
import { getGrid, isDrag, type ToolContext, type ToolGesture } from './toolContext.ts';

export const MIN_POLYGON_VERTEX_COUNT = 3;
/** A tap this close to the first corner closes the polygon. A longer drag traces an outline. */
const CLOSING_RADIUS_POINTS = 22;

/** Turns the corners that were tapped or traced into fog or a shape, according to the selected tool. */
export async function finishPolygon(context: ToolContext): Promise<void> {
  const { editor, toolStore, settings, random } = context;
  const vertices = toolStore.getState().polygonVertices;
  toolStore.setState({ polygonVertices: [] });
  if (vertices.length < MIN_POLYGON_VERTEX_COUNT) return;

  await editor.applyEdit((elements) =>
    settings.tool === 'fogPolygon'
      ? addFog(elements, { mode: settings.fogMode, region: { kind: 'polygon', vertices } }, random)
      : [...elements, createShape(context, createPolygonGeometry(vertices))],
  );
}

/** A tap adds one corner. A drag that starts a polygon traces all of it. */
export function startPolygon(context: ToolContext, start: Point): ToolGesture {
  const { toolStore, settings, scale } = context;
  const earlierVertices = toolStore.getState().polygonVertices;
  const tracedPoints = [start];
  let isTracing = false;

  function isNearStart(point: Point): boolean {
    return getDistance(start, point) * scale <= CLOSING_RADIUS_POINTS;
  }

  function appendVertices(vertices: readonly Vertex[]): void {
    toolStore.setState({ polygonVertices: [...earlierVertices, ...vertices] });
  }

  return {
    move(sample) {
      if (isDrag(context, tracedPoints.at(-1) ?? start, sample)) tracedPoints.push(sample);
      isTracing ||= !isNearStart(sample);
      if (isTracing) appendVertices(tracedPoints.map(toVertex));
    },
    async finish() {
      const [firstVertex] = earlierVertices;
      if (isTracing) return firstVertex ? undefined : finishPolygon(context);

      const canClose = firstVertex && earlierVertices.length >= MIN_POLYGON_VERTEX_COUNT;
      if (canClose && isNearStart(toPoint(firstVertex))) return finishPolygon(context);
      // Fog does not snap: it would end on the centre line of a wall and hide it.
      const corner = settings.tool === 'polygon' ? snapToGrid(getGrid(context), start) : start;
      appendVertices([toVertex(corner)]);
    },
    cancel: () => appendVertices([]),
  };
}
