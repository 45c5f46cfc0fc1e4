import { createTestCoreServices } from '@tableside/test';
import * as fc from 'fast-check';
import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';
import { getFrameBounds } from '../../drawing/index.ts';
import {
  formatMapName,
  getSceneLayers,
  importMapFile,
  placeImage,
  setTrueScale,
} from '../index.ts';
import { createBox, createRectangle } from '../testing/sceneFixtures.ts';
import { parseUniversalVtt } from './universalVtt.ts';

const UNIVERSAL_VTT = {
  format: 0.3,
  resolution: { map_origin: { x: 2, y: 1 }, map_size: { x: 10, y: 5 }, pixels_per_grid: 256 },
  line_of_sight: [],
  image: 'AQID',
};

function createServices(width, height) {
  const image = {
    width,
    height,
    hasTransparency: false,
    encode: async () => Uint8Array.of(1),
    release() {},
  };
  return { ...createTestCoreServices(), imageCodec: { decode: async () => image } };
}

function createFile(name, text = '', byteLength = text.length) {
  return {
    uri: `file:///${name}`,
    name,
    mimeType: null,
    byteLength,
    readBytes: async () => strToU8(text),
  };
}

async function importOntoScene(file, { elements = [], ...placement } = {}) {
  const services = createServices(2560, 1280);
  const map = await importMapFile(services, file);
  const defaults = { isSceneLive: false, isCovered: false, random: services.random };
  return getSceneLayers(placeImage(elements, map, { ...defaults, ...placement }));
}

test('a 12,000 × 16,000 px map is downscaled to 4,096 px', async () => {
  const map = await importMapFile(createServices(12_000, 16_000), createFile('dungeon.png'));

  expect(map).toMatchObject({ width: 3072, height: 4096 });
});

test('a file over 150 MB is refused with its size', async () => {
  const file = createFile('dungeon.png', '', 200 * 1024 * 1024);

  await expect(importMapFile(createServices(1, 1), file)).rejects.toThrow('This file is 200 MB');
});

test('a Universal VTT map lands on the scene’s grid', async () => {
  const { images, settings } = await importOntoScene(
    createFile('Crypt.DD2VTT', JSON.stringify(UNIVERSAL_VTT)),
  );

  expect(settings.grid).toMatchObject({ cellSize: 80, origin: { x: 0, y: 0 }, isVisible: true });
  expect(getFrameBounds(images[0].frame)).toEqual(createRectangle(560, 320, 800, 400));
});

test('a Universal VTT import stores one file', async () => {
  const services = createServices(2560, 1280);

  await importMapFile(services, createFile('crypt.uvtt', JSON.stringify(UNIVERSAL_VTT)));

  expect(await services.fileStore.listFiles('images')).toHaveLength(1);
});

test('a Universal VTT file with a byte order mark and CRLF is read', async () => {
  const text = `\uFEFF${JSON.stringify(UNIVERSAL_VTT, null, '\t').replaceAll('\n', '\r\n')}`;

  expect(await parseUniversalVtt(strToU8(text))).toEqual({
    imageBytes: Uint8Array.of(1, 2, 3),
    columnCount: 10,
  });
});

test('a Universal VTT image of several base64 chunks is decoded whole', async () => {
  const image = Buffer.alloc(1_000_000, 'dungeon');
  const text = JSON.stringify({ ...UNIVERSAL_VTT, image: image.toString('base64') });

  const { imageBytes } = await parseUniversalVtt(strToU8(text));

  expect(image.equals(imageBytes)).toBe(true);
});

test('any truncated Universal VTT file gets a clear message', async () => {
  const bytes = strToU8(JSON.stringify(UNIVERSAL_VTT));
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async (length) => {
      await expect(parseUniversalVtt(bytes.slice(0, length))).rejects.toThrow(
        'not a complete Universal VTT map',
      );
    }),
  );
});

test('a Universal VTT map leaves true scale on', async () => {
  const file = createFile('crypt.uvtt', JSON.stringify(UNIVERSAL_VTT));

  const { settings } = await importOntoScene(file, { elements: setTrueScale([], 48) });

  expect(settings.displayWidthInches).toBe(48);
});

test('an image that lands on a live scene is not shown', async () => {
  const { images } = await importOntoScene(createFile('map.png'), { isSceneLive: true });

  expect(images).toMatchObject([{ isShown: false }]);
});

test('a map that is added covered puts the whole scene under fog', async () => {
  const { fog } = await importOntoScene(createFile('map.png'), { isCovered: true });

  expect(fog).toMatchObject([{ mode: 'cover', region: { kind: 'all' } }]);
});

test('a picture that is added covered is locked under its fog', async () => {
  const elements = [createBox('room', createRectangle(0, 0, 100))];

  const { images } = await importOntoScene(createFile('map.png'), { elements, isCovered: true });

  expect(images).toMatchObject([{ isLocked: true }]);
});

test.each([
  ['Barrow_Level_1.jpg', 'Barrow Level 1'],
  ['Imperial Docks.dd2vtt', 'Imperial Docks'],
  ['Подземелье.png', 'Подземелье'],
  ['IMG_2041.HEIC', undefined],
  ['image.png', undefined],
  ['Screenshot 2026-03-01 at 10.15.02.png', undefined],
  ['3f2504e0-4f89-11d3-9a0c-0305e82c3301.webp', undefined],
  ['_.png', undefined],
])('formatMapName converts %s to %s', (fileName, expectedName) => {
  expect(formatMapName(fileName)).toBe(expectedName);
});
