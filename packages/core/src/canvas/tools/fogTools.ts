import {
  closeContour,
  getBounds,
  getDistance,
  listCorners,
  toVertex,
  type FogRegion,
  type Point,
} from '../../drawing/index.ts';
import { addFog } from '../fog/fogEdits.ts';
import { clearDraft, isDrag, type ToolContext, type ToolGesture } from './toolContext.ts';

const BRUSH_RADIUS_POINTS = 28;
/** A brush keeps a sample once it has moved this far, relative to its radius. */
const BRUSH_SPACING = 0.3;

/** Fog changes on pointer-up only, so that players see nothing of a gesture that is cancelled. */
function createFogGesture(
  context: ToolContext,
  start: Point,
  getRegion: (sample: Point) => Exclude<FogRegion, { kind: 'all' }> | null,
): ToolGesture {
  const edit = context.editor.beginEdit();
  let region: FogRegion | null = null;

  function move(sample: Point): void {
    region = getRegion(sample);
    if (region === null) return clearDraft(context);
    const guide =
      region.kind === 'brush'
        ? { contours: [region.vertices], brushWidth: 2 * region.radius }
        : { contours: [closeContour(region.vertices)] };
    context.toolStore.setState({ guide });
  }

  move(start);
  return {
    move,
    async finish() {
      clearDraft(context);
      if (region === null) return;
      const mode = context.settings.fogMode;
      await edit.commit(addFog(edit.baseElements, { mode, region }, context.random));
    },
    cancel: () => clearDraft(context),
  };
}

export function startFogBrush(context: ToolContext, start: Point): ToolGesture {
  const radius = (BRUSH_RADIUS_POINTS * context.settings.size) / context.scale;
  const keptSamples = [start];

  return createFogGesture(context, start, (sample) => {
    const vertices = [...keptSamples, sample].map(toVertex);
    const distance = getDistance(keptSamples.at(-1) ?? start, sample);
    if (distance >= radius * BRUSH_SPACING) keptSamples.push(sample);
    return { kind: 'brush', vertices, radius };
  });
}

export function startFogRectangle(context: ToolContext, start: Point): ToolGesture {
  return createFogGesture(context, start, (sample) => {
    if (!isDrag(context, start, sample)) return null;
    return { kind: 'polygon', vertices: listCorners(getBounds([start, sample].map(toVertex))) };
  });
}
