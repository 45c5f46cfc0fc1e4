import {
  createCenteredRectangle,
  createFrame,
  getCenter,
  getFitScale,
  listFrameCorners,
  snapToGrid,
  type FogRegion,
  type ImageElement,
  type Rectangle,
  type SceneSettings,
} from '../../drawing/index.ts';
import { createId } from '../../random/index.ts';
import type { RandomSource } from '../../services/index.ts';
import { fitDisplayToScene } from '../editing/displayView.ts';
import { setElementsLocked } from '../editing/elementEdits.ts';
import { updateGrid } from '../editing/gridEdits.ts';
import { addFog } from '../fog/fogEdits.ts';
import { getSceneLayers, type Elements } from '../sceneLayers.ts';
import type { ImportedMap } from './importMapFile.ts';

/** The share of the display's view that a picture takes on a scene that already has content. */
const INSET_RATIO = 0.6;

interface ImagePlacement {
  /** An image that lands on a live scene is private until the GM shows it. */
  isSceneLive: boolean;
  isCovered: boolean;
  random: RandomSource;
}

function getPictureBounds(map: ImportedMap, viewport: Rectangle, sizeRatio: number): Rectangle {
  const scale = getFitScale(map, viewport) * sizeRatio;
  const size = { width: map.width * scale, height: map.height * scale };
  return createCenteredRectangle(getCenter(viewport), size);
}

/** Scales and positions the map so that its squares coincide with the scene's. */
function getAlignedBounds(
  map: ImportedMap,
  columnCount: number,
  settings: SceneSettings,
): Rectangle {
  const width = columnCount * settings.grid.cellSize;
  const height = (width * map.originalSize.height) / map.originalSize.width;
  const bounds = createCenteredRectangle(getCenter(settings.viewport), { width, height });
  const corner = snapToGrid({ ...settings.grid, shape: 'square', isSnapping: true }, bounds);
  return { ...corner, width, height };
}

export function isEmptyScene(elements: Elements): boolean {
  const { images, drawings } = getSceneLayers(elements);
  return images.length === 0 && drawings.length === 0;
}

/** Adds `map` at the centre of the display's view. On an empty scene it fills the view and is locked. */
export function placeImage(
  elements: Elements,
  map: ImportedMap,
  placement: ImagePlacement,
): Elements {
  const { isSceneLive, isCovered, random } = placement;
  const { settings } = getSceneLayers(elements);
  const isBaseMap = isEmptyScene(elements);
  const bounds =
    map.columnCount === undefined
      ? getPictureBounds(map, settings.viewport, isBaseMap ? 1 : INSET_RATIO)
      : getAlignedBounds(map, map.columnCount, settings);

  const image: ImageElement = {
    type: 'image',
    id: createId(random),
    frame: createFrame(bounds),
    imagePath: map.imagePath,
    pixelSize: { width: map.width, height: map.height },
    isShown: !isSceneLive,
    isLocked: isBaseMap,
  };
  let nextElements: Elements = [...elements, image];

  if (map.columnCount !== undefined) {
    nextElements = updateGrid(nextElements, { shape: 'square', isVisible: true, isSnapping: true });
    const canMoveDisplay = !isSceneLive && settings.displayWidthInches === null;
    if (isBaseMap && canMoveDisplay) nextElements = fitDisplayToScene(nextElements);
  }
  return isCovered ? coverImage(nextElements, image, random) : nextElements;
}

/**
 * Covers `image` with fog, and locks it, because the fog would not move with it. If it is all that
 * the scene has, the fog hides its outline too.
 */
export function coverImage(
  elements: Elements,
  image: ImageElement,
  random: RandomSource,
): Elements {
  const { images, drawings } = getSceneLayers(elements);
  const isWholeScene = images.length === 1 && drawings.length === 0;
  const region: FogRegion = isWholeScene
    ? { kind: 'all' }
    : { kind: 'polygon', vertices: listFrameCorners(image.frame) };
  return addFog(setElementsLocked(elements, [image.id], true), { mode: 'cover', region }, random);
}
