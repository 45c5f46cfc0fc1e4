import { expect, test } from 'vitest';
import { requestHistoryStep, setImagesShown } from '../index.ts';
import {
  COVER_ALL,
  createFog,
  createImage,
  createRectangle,
  openLiveScene,
} from '../testing/sceneFixtures.ts';

const MAP = createImage(createRectangle(0, 0, 900));

test.each([
  ['covering the scene', (elements) => [...elements, COVER_ALL]],
  ['hiding an image', (elements) => setImagesShown(elements, [MAP.id], false)],
  ['deleting an image', () => []],
])('an undo request sends players nothing after %s', async (_editName, update) => {
  const { editor, createToolContext, messages } = await openLiveScene([MAP]);
  await editor.applyEdit(update);
  const messageCount = messages.length;

  await requestHistoryStep(createToolContext(), 'undo');

  expect(messages.slice(messageCount)).toEqual([]);
});

test.each([
  ['clearing the fog', [MAP, COVER_ALL]],
  ['showing an image', [{ ...MAP, isShown: false }]],
  ['adding an image', []],
])('a request to redo %s sends players nothing', async (_editName, initialElements) => {
  const { editor, createToolContext, messages } = await openLiveScene(initialElements);
  await editor.applyEdit(() => [MAP]);
  await editor.undo();
  const messageCount = messages.length;

  await requestHistoryStep(createToolContext(), 'redo');

  expect(messages.slice(messageCount)).toEqual([]);
});

test('a request to redo a reveal leaves the area covered', async () => {
  const { editor, applyTool, createToolContext, getLayers } = await openLiveScene([COVER_ALL]);
  await applyTool({ tool: 'fogRectangle' }, [0, 0], [500, 500]);
  await editor.undo();

  await requestHistoryStep(createToolContext(), 'redo');

  expect(getLayers().fog).toEqual([COVER_ALL]);
});

test('a reveal is undone without confirmation', async () => {
  const { applyTool, createToolContext, getLayers } = await openLiveScene([COVER_ALL]);
  await applyTool({ tool: 'fogRectangle' }, [0, 0], [500, 500]);

  await requestHistoryStep(createToolContext(), 'undo');

  expect(getLayers().fog).toEqual([COVER_ALL]);
});

test('clearing the fog of a partly revealed scene is undone without confirmation', async () => {
  const fog = [COVER_ALL, createFog('reveal', createRectangle(0, 0, 500))];
  const { editor, createToolContext, getLayers } = await openLiveScene(fog);
  await editor.applyEdit(() => []);

  await requestHistoryStep(createToolContext(), 'undo');

  expect(getLayers().fog).toMatchObject([{ mode: 'cover' }, { mode: 'reveal' }]);
});

test('covering the whole scene again is redone without confirmation', async () => {
  const { editor, createToolContext, getLayers } = await openLiveScene([COVER_ALL]);
  await editor.applyEdit(() => [{ ...COVER_ALL, id: 'second cover' }]);
  await editor.undo();

  await requestHistoryStep(createToolContext(), 'redo');

  expect(getLayers().fog).toMatchObject([{ id: 'second cover' }]);
});

test('a cover is undone without confirmation if the scene is not live', async () => {
  const { createToolContext, getLayers } = await openLiveScene([COVER_ALL]);

  await requestHistoryStep({ ...createToolContext(), isSceneLive: false }, 'undo');

  expect(getLayers().fog).toEqual([]);
});
