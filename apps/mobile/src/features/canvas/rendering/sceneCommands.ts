import { createFogMask, type SceneLayers } from '@tableside/core/canvas';
import {
  createDrawCommand,
  createFogCommands,
  listDrawnElements,
  simplifyElement,
  type DrawCommand,
  type Rectangle,
} from '@tableside/core/drawing';

/** The GM sees through the fog. */
export const GM_FOG_OPACITY = 0.62;

export function createDrawingCommands(drawings: SceneLayers['drawings']): DrawCommand[] {
  return drawings.flatMap(listDrawnElements).map(simplifyElement).map(createDrawCommand);
}

export function createViewFogCommands(fog: SceneLayers['fog'], view: Rectangle): DrawCommand[] {
  return createFogCommands(createFogMask(fog, view).coveredAreas, view);
}
