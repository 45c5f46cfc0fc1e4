import { addCleanup, joinTestClient, recordPlayerMessages, startTestHost } from '@tableside/test';
import { expect, test } from 'vitest';
import { parseHostMessage } from '../../protocol/index.ts';
import { getImageUrl } from '../../sessionClient/index.ts';
import {
  DEFAULT_SCENE_SETTINGS,
  DEFAULT_VIEWPORT,
  getTilePlans,
  setImagesShown,
  startTileCutting,
} from '../index.ts';
import {
  COVER_ALL,
  createFog,
  createImage,
  createRectangle,
  openLiveScene,
} from '../testing/sceneFixtures.ts';

const MAP = createImage(DEFAULT_VIEWPORT);
const ONE_TILE_REVEALED = [MAP, COVER_ALL, createFog('reveal', createRectangle(20, 20, 200))];

/** Cuts tiles whose one byte counts the calls, and waits until all are cut. */
async function openCutScene(elements) {
  const scene = await openLiveScene(elements);
  let cutCount = 0;
  const cutter = { cutTile: async () => Uint8Array.of(++cutCount) };
  addCleanup(
    startTileCutting(scene.core.host.tableStore, cutter, scene.core.services.errorReporter.report),
  );

  async function waitUntilCut() {
    const { tileKeys } = scene.getPlayerScene().properties;
    await expect.poll(() => Object.keys(scene.getPlayerScene().tiles)).toEqual(tileKeys);
  }

  await waitUntilCut();
  return { ...scene, cutter, waitUntilCut };
}

function listTileKeys(messages) {
  return messages.map((data) => parseHostMessage(data, 0)).flatMap(({ tileKey }) => tileKey ?? []);
}

test('a fully covered tile is not sent', async () => {
  const { messages } = await openCutScene(ONE_TILE_REVEALED);

  expect(listTileKeys(messages)).toEqual(['0 0 256']);
});

test('a reveal sends only the tiles that it touches', async () => {
  const { editor, messages, waitUntilCut } = await openCutScene(ONE_TILE_REVEALED);

  await editor.applyEdit((elements) => [
    ...elements,
    createFog('reveal', createRectangle(700, 100, 100)),
  ]);
  await waitUntilCut();

  expect(listTileKeys(messages)).toEqual(['0 0 256', '512 0 256', '768 0 256']);
});

test('a tile from before a cover is not sent to a device that joins afterwards', async () => {
  const { core, editor, cutter } = await openCutScene(ONE_TILE_REVEALED);
  cutter.cutTile = () => new Promise(() => {});

  await editor.applyEdit((elements) => [
    ...elements,
    createFog('cover', createRectangle(50, 50, 20)),
  ]);

  expect(listTileKeys(recordPlayerMessages(core))).toEqual([]);
});

test('an image that is not shown has no tiles', async () => {
  const { getPlayerScene } = await openCutScene([{ ...MAP, isShown: false }]);

  expect(getPlayerScene().properties.tileKeys).toEqual([]);
});

test('an image can no longer be fetched once it is not shown', async () => {
  const { core, editor } = await openCutScene(ONE_TILE_REVEALED);

  await editor.applyEdit((elements) => setImagesShown(elements, [MAP.id], false));

  expect(listTileKeys(recordPlayerMessages(core))).toEqual([]);
});

test('a client discards the tiles of an image that is no longer shown', async () => {
  const { core, editor } = await openCutScene(ONE_TILE_REVEALED);
  const client = await joinTestClient(await startTestHost(core));
  await expect.poll(() => client.getView().scene.tiles).toEqual({ '0 0 256': Uint8Array.of(1) });

  await editor.applyEdit((elements) => setImagesShown(elements, [MAP.id], false));

  await expect.poll(() => client.getView().scene.tiles).toEqual({});
});

test('the file of a shown map cannot be downloaded', async () => {
  const { core } = await openCutScene([MAP]);
  await core.services.fileStore.writeFile(MAP.imagePath, Uint8Array.of(1));
  const client = await joinTestClient(await startTestHost(core));

  const response = await fetch(getImageUrl(client.getPairedState().pairing, MAP.imagePath));

  expect(response.status).toBe(404);
});

test('no tile is sent during Blank', async () => {
  const { core } = await openCutScene([MAP]);

  await core.host.setBlanked(true);

  expect(listTileKeys(recordPlayerMessages(core))).toEqual([]);
});

test('a zoomed view of a downscaled map ends four stored pixels before the fog', () => {
  const map = createImage(createRectangle(0, 0, 4096));
  const settings = { ...DEFAULT_SCENE_SETTINGS, viewport: createRectangle(0, 0, 512) };

  const plans = getTilePlans([
    settings,
    map,
    COVER_ALL,
    createFog('reveal', createRectangle(8, 8, 40)),
  ]);

  expect([...plans.values()].flatMap(({ revealedAreas }) => revealedAreas)).toEqual([
    { x: 12, y: 12, width: 32, height: 32 },
  ]);
});
