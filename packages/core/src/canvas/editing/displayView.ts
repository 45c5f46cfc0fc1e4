import {
  createCenteredRectangle,
  getCenter,
  inflateRectangle,
  uniteRectangles,
  type Point,
  type Rectangle,
} from '../../drawing/index.ts';
import { z } from 'zod';
import { createFogMask } from '../fog/fogMask.ts';
import { DEFAULT_VIEWPORT, getSceneLayers, type Elements } from '../sceneLayers.ts';
import { updateSceneSettings } from './elementEdits.ts';
import { getElementBounds } from './elementGeometry.ts';

const DISPLAY_ASPECT_RATIO = 16 / 9;
/** The space that is left around drawings and text, in scene units. */
const CONTENT_MARGIN = 48;

const DISPLAY_WIDTH_MESSAGE = 'Enter a width from 5 to 200 inches';
export const displayWidthInchesSchema = z
  .number(DISPLAY_WIDTH_MESSAGE)
  .min(5, DISPLAY_WIDTH_MESSAGE)
  .max(200, DISPLAY_WIDTH_MESSAGE);

function createViewport(center: Point, width: number): Rectangle {
  return createCenteredRectangle(center, { width, height: width / DISPLAY_ASPECT_RATIO });
}

/** Returns the bounds of the shown images, the drawings and the text, or null if there are none. */
export function getContentBounds(elements: Elements): Rectangle | null {
  const { images, drawings, texts } = getSceneLayers(elements);
  const drawnBounds = uniteRectangles([...drawings, ...texts].map(getElementBounds));
  return uniteRectangles([
    ...images.filter(({ isShown }) => isShown).map(getElementBounds),
    ...(drawnBounds ? [inflateRectangle(drawnBounds, CONTENT_MARGIN)] : []),
  ]);
}

/** Returns the bounds of what is revealed inside `area`, or null if all of it is covered. */
export function getRevealedBounds(elements: Elements, area: Rectangle): Rectangle | null {
  return uniteRectangles(createFogMask(getSceneLayers(elements).fog, area).revealedAreas);
}

/** Returns the smallest display view that contains `area`. */
export function getEnclosingViewport(area: Rectangle): Rectangle {
  return createViewport(getCenter(area), Math.max(area.width, area.height * DISPLAY_ASPECT_RATIO));
}

/** Fitting sets the zoom, so it turns true scale off. */
function fitDisplayTo(elements: Elements, area: Rectangle): Elements {
  const viewport = getEnclosingViewport(area);
  return updateSceneSettings(elements, { viewport, displayWidthInches: null });
}

export function fitDisplayToScene(elements: Elements): Elements {
  return fitDisplayTo(elements, getContentBounds(elements) ?? DEFAULT_VIEWPORT);
}

export function fitDisplayToRevealed(elements: Elements): Elements {
  const bounds = getContentBounds(elements) ?? DEFAULT_VIEWPORT;
  const revealedBounds = getRevealedBounds(elements, bounds);
  if (revealedBounds === null) return elements;
  return fitDisplayTo(elements, inflateRectangle(revealedBounds, CONTENT_MARGIN));
}

/**
 * Shows the largest display view inside `gmView`, so players see nothing that the GM cannot. With
 * true scale on, the view only moves.
 */
export function showViewOnDisplay(elements: Elements, gmView: Rectangle): Elements {
  const { viewport, displayWidthInches } = getSceneLayers(elements).settings;
  const fittedWidth = Math.min(gmView.width, gmView.height * DISPLAY_ASPECT_RATIO);
  const width = displayWidthInches === null ? fittedWidth : viewport.width;
  return updateSceneSettings(elements, { viewport: createViewport(getCenter(gmView), width) });
}

/** Makes a grid cell one inch wide on a display of `displayWidthInches`. Null turns true scale off. */
export function setTrueScale(elements: Elements, displayWidthInches: number | null): Elements {
  const { viewport, grid } = getSceneLayers(elements).settings;
  const width = displayWidthInches === null ? viewport.width : displayWidthInches * grid.cellSize;
  return updateSceneSettings(elements, {
    displayWidthInches,
    viewport: width === viewport.width ? viewport : createViewport(getCenter(viewport), width),
  });
}
