import {
  areOverlapping,
  formatTileKey,
  getFrameBounds,
  inflateRectangle,
  intersectRectangles,
  listFrameCorners,
  TILE_EDGE_PX,
  type FogElement,
  type ImageElement,
  type Rectangle,
} from '../../drawing/index.ts';
import { MAX_IMAGE_EDGE_PX } from '../../images/index.ts';
import { memoizeLastCall } from '../../memoize/index.ts';
import { createFogMask, isWhollyRevealed, type FogMask } from '../fog/fogMask.ts';
import { getSceneLayers, type Elements } from '../sceneLayers.ts';
import { clipPolygon } from './clipping.ts';

/** Tile pixels along a mask cell: about 4K across the view for a detailed map, otherwise 1080p. */
const PIXELS_PER_CELL = { fine: 8, coarse: 4 };
/** How far a source pixel spreads when a map is downscaled on import and then drawn, in stored pixels. */
const DOWNSCALING_SPREAD_PX = 4;

export interface TileImage extends Pick<ImageElement, 'imagePath' | 'frame'> {
  /** False if the image's pixels are so large that a linear filter would read covered ones. */
  canInterpolate: boolean;
}

/** Everything that determines the pixels of one map tile. */
export interface TilePlan {
  /** The tile's square in scene units. Tiles align to the scene, so they show no image's extent. */
  bounds: Rectangle;
  /** From back to front. */
  images: readonly TileImage[];
  /** The parts of `bounds` in which images are drawn. */
  revealedAreas: readonly Rectangle[];
}

export type TilePlans = ReadonlyMap<string, TilePlan>;

function isVisibleIn({ frame }: ImageElement, areas: readonly Rectangle[]): boolean {
  const corners = listFrameCorners(frame);
  const bounds = getFrameBounds(frame);
  return areas.some(
    (area) => areOverlapping(area, bounds) && clipPolygon(corners, [area]).length > 0,
  );
}

function createTileImage(
  image: ImageElement,
  tileBounds: Rectangle,
  mask: FogMask,
  hasFog: boolean,
): TileImage {
  const { imagePath, frame, pixelSize } = image;
  const filterRadius = (Math.SQRT1_2 * frame.width) / pixelSize.width;
  const filteredBounds = inflateRectangle(tileBounds, filterRadius);
  const canInterpolate =
    !hasFog || filterRadius <= mask.cellSize / 2 || isWhollyRevealed(mask, filteredBounds);
  return { imagePath, frame, canInterpolate };
}

/** Returns the distance, in scene units, over which the stored pixels of `image` mix source pixels. */
function getSourceSpread({ frame, pixelSize }: ImageElement): number {
  const mayBeDownscaled = Math.max(pixelSize.width, pixelSize.height) >= MAX_IMAGE_EDGE_PX.map;
  return mayBeDownscaled ? (DOWNSCALING_SPREAD_PX * frame.width) / pixelSize.width : 0;
}

function getTileSize(images: readonly ImageElement[], cellSize: number): number {
  const hasFineImage = images.some(
    ({ frame, pixelSize }) => (pixelSize.width / frame.width) * cellSize > PIXELS_PER_CELL.coarse,
  );
  return (cellSize * TILE_EDGE_PX) / PIXELS_PER_CELL[hasFineImage ? 'fine' : 'coarse'];
}

function listTileBounds(view: Rectangle, size: number): Rectangle[] {
  const tiles: Rectangle[] = [];
  for (let y = Math.floor(view.y / size) * size; y < view.y + view.height; y += size) {
    for (let x = Math.floor(view.x / size) * size; x < view.x + view.width; x += size) {
      tiles.push({ x, y, width: size, height: size });
    }
  }
  return tiles;
}

const planTiles = memoizeLastCall(
  (allImages: readonly ImageElement[], fog: readonly FogElement[], mask: FogMask): TilePlans => {
    const plans = new Map<string, TilePlan>();
    const visibleImages = allImages.filter(
      (image) => image.isShown && isVisibleIn(image, mask.revealedAreas),
    );
    if (visibleImages.length === 0) return plans;

    const spread = Math.max(...visibleImages.map(getSourceSpread));
    const imageMask = spread > mask.cellSize ? createFogMask(fog, mask.bounds, spread) : mask;

    for (const bounds of listTileBounds(mask.bounds, getTileSize(visibleImages, mask.cellSize))) {
      const revealedAreas = mergeStackedAreas(
        imageMask.revealedAreas.flatMap((area) => intersectRectangles(area, bounds) ?? []),
      );
      const images = visibleImages
        .filter((image) => isVisibleIn(image, revealedAreas))
        .map((image) => createTileImage(image, bounds, imageMask, fog.length > 0));
      if (images.length === 0) continue;
      plans.set(formatTileKey(bounds), { bounds, images, revealedAreas });
    }
    return plans;
  },
);

/** Fog elsewhere in the same rows splits an area. Merging keeps the plan of an untouched tile equal. */
function mergeStackedAreas(areas: readonly Rectangle[]): Rectangle[] {
  const mergedAreas: Rectangle[] = [];
  for (const area of areas) {
    const areaAbove = mergedAreas.find(
      ({ x, y, width, height }) => x === area.x && width === area.width && y + height === area.y,
    );
    if (areaAbove) areaAbove.height = area.y + area.height - areaAbove.y;
    else mergedAreas.push({ ...area });
  }
  return mergedAreas;
}

const createCachedFogMask = memoizeLastCall(createFogMask);

/** Returns the fog inside the display's view. */
export function getDisplayFogMask(elements: Elements): FogMask {
  const { fog, settings } = getSceneLayers(elements);
  return createCachedFogMask(fog, settings.viewport);
}

/** Returns a plan, by tile key, for each tile in which players may see part of an image. */
export function getTilePlans(elements: Elements): TilePlans {
  const { images, fog } = getSceneLayers(elements);
  return planTiles(images, fog, getDisplayFogMask(elements));
}
