import type { Rectangle } from './geometry.ts';
import { toScreenRectangle, type ViewTransform } from './viewTransform.ts';

export const TILE_EDGE_PX = 256;

/** Encoded JPEG or PNG tiles by key. A tile that is still being cut or sent has no entry. */
export type MapTiles = Readonly<Record<string, Uint8Array>>;

/** A tile's key is its square in scene units: "x y size". */
export function formatTileKey({ x, y, width }: Rectangle): string {
  return `${x} ${y} ${width}`;
}

/** Returns the tile's position in whole pixels, so that adjacent tiles meet without a seam. */
export function getTilePixelBounds(tileKey: string, pixelTransform: ViewTransform): Rectangle {
  const [x = 0, y = 0, size = 0] = tileKey.split(' ').map(Number);
  const start = toScreenRectangle({ x, y, width: 0, height: 0 }, pixelTransform);
  const end = toScreenRectangle({ x: x + size, y: y + size, width: 0, height: 0 }, pixelTransform);
  return {
    x: Math.round(start.x),
    y: Math.round(start.y),
    width: Math.round(end.x) - Math.round(start.x),
    height: Math.round(end.y) - Math.round(start.y),
  };
}

export interface TileLayer {
  tileKeys: readonly string[];
  tiles: MapTiles;
  /** Fills a tile until its first image arrives. */
  placeholderColor: string;
}

/** Replaces a tile's pixels with an encoded image or a colour. */
export type TileContent = Uint8Array | string;

/**
 * The returned function lists the tiles to repaint since its previous call. A tile that is being
 * cut again keeps its pixels.
 */
export function createTileChangeTracker(): (layer: TileLayer) => Map<string, TileContent> {
  let painted = new Map<string, TileContent>();

  return ({ tileKeys, tiles, placeholderColor }) => {
    const next = new Map(
      tileKeys.map((key) => [key, tiles[key] ?? painted.get(key) ?? placeholderColor]),
    );
    const changes = new Map([...next].filter(([key, content]) => painted.get(key) !== content));
    for (const key of painted.keys()) {
      if (!next.has(key)) changes.set(key, 'transparent');
    }
    painted = next;
    return changes;
  };
}
