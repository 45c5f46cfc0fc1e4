import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';
import { DEFAULT_SCENE_SETTINGS, getTilePlans } from '@tableside/core/canvas';
import { createFrame, fromFrameOffset } from '@tableside/core/drawing';
import { decodeImage } from './skiaDrawing.ts';
import { createSkiaTileCutter } from './skiaTileCutter.ts';

const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
const MAP_FRAME = createFrame({ x: 0, y: 0, width: 256, height: 256 });
const ROOM = { x: 101, y: 127, radius: 61 };
const COVER_ALL = { type: 'fog', id: 'all', mode: 'cover', region: { kind: 'all' } };
const REVEAL_ROOM = {
  type: 'fog',
  id: 'room',
  mode: 'reveal',
  region: { kind: 'brush', vertices: [[ROOM.x, ROOM.y]], radius: ROOM.radius },
};
const RED = [255, 0, 0, 255];
const GREEN = [0, 160, 0, 255];
const TRANSPARENT = [0, 0, 0, 0];

/** Returns a PNG in which each pixel that lies wholly outside the room has `secretColor`. */
function encodeMap(edgePx, frame, roomColor, secretColor) {
  const pixelSize = frame.width / edgePx;
  const pixels = new Uint8Array(edgePx * edgePx * 4);
  for (let row = 0; row < edgePx; row++) {
    for (let column = 0; column < edgePx; column++) {
      const offset = {
        x: (column + 0.5 - edgePx / 2) * pixelSize,
        y: (row + 0.5 - edgePx / 2) * pixelSize,
      };
      const { x, y } = fromFrameOffset(frame, offset);
      const isCovered =
        (x - ROOM.x) ** 2 + (y - ROOM.y) ** 2 > (ROOM.radius + pixelSize * 0.71) ** 2;
      pixels.set(isCovered ? secretColor : roomColor, (row * edgePx + column) * 4);
    }
  }
  const info = { width: edgePx, height: edgePx, ...PIXEL_FORMAT };
  return Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), edgePx * 4).encodeToBytes(
    ImageFormat.PNG,
  );
}

async function cutTiles({
  edgePx = 256,
  rotation = 0,
  roomColor = GREEN,
  secretColor = RED,
  fog = [COVER_ALL, REVEAL_ROOM],
}) {
  const frame = { ...MAP_FRAME, rotation };
  const bytes = encodeMap(edgePx, frame, roomColor, secretColor);
  const pixelSize = { width: edgePx, height: edgePx };
  const plans = getTilePlans([
    { type: 'image', id: 'map', imagePath: 'map', frame, pixelSize, isShown: true },
    ...fog,
  ]);
  const cutter = createSkiaTileCutter({ readFile: async () => bytes });
  return Promise.all([...plans.values()].map(cutter.cutTile));
}

function readPixel(tile, x, y) {
  return [...decodeImage(tile).readPixels(x, y, { width: 1, height: 1, ...PIXEL_FORMAT })];
}

function toHex(tiles) {
  return tiles.map((tile) => Buffer.from(tile).toString('hex'));
}

test.each([
  ['at its own resolution', { edgePx: 256 }],
  ['reduced', { edgePx: 1100 }],
  ['enlarged', { edgePx: 100 }],
  ['greatly enlarged', { edgePx: 16 }],
  ['rotated', { edgePx: 300, rotation: 0.6 }],
])('two maps that differ only under the fog produce the same tiles: %s', async (_name, map) => {
  const tiles = await cutTiles({ ...map, secretColor: RED });
  const otherTiles = await cutTiles({ ...map, secretColor: TRANSPARENT });

  expect(tiles).not.toEqual([]);
  expect(toHex(tiles)).toEqual(toHex(otherTiles));
});

test('a covered pixel just outside a zoomed view does not change the tiles', async () => {
  // The room ends at x = 162 and the first wholly covered pixel starts at x = 170.7.
  const viewport = { x: 129, y: 122, width: 32, height: 10 };
  const map = { edgePx: 6, fog: [COVER_ALL, REVEAL_ROOM, { ...DEFAULT_SCENE_SETTINGS, viewport }] };

  const tiles = await cutTiles({ ...map, secretColor: RED });
  const otherTiles = await cutTiles({ ...map, secretColor: GREEN });

  expect(toHex(tiles)).toEqual(toHex(otherTiles));
});

test('a tile has the map’s pixels where it is revealed', async () => {
  const [tile] = await cutTiles({ roomColor: [255, 255, 255, 255] });

  expect(readPixel(tile, ROOM.x, ROOM.y)).toEqual([255, 255, 255, 255]);
});

test('an opaque tile is a JPEG', async () => {
  const [tile] = await cutTiles({});

  expect([...tile.slice(0, 2)]).toEqual([0xff, 0xd8]);
});

test('a tile keeps the transparency of its map', async () => {
  const [tile] = await cutTiles({ roomColor: TRANSPARENT, fog: [] });

  expect(readPixel(tile, ROOM.x, ROOM.y)).toEqual([0, 0, 0, 0]);
});
