import { expect, test } from 'vitest';
import { requestUndo, setImagesShown } from '../index.ts';
import {
  COVER_ALL,
  createImage,
  createRectangle,
  openLiveScene,
} from '../testing/sceneFixtures.ts';

const MAP = createImage(createRectangle(0, 0, 900));

test.each([
  ['covering the scene', (elements) => [...elements, COVER_ALL]],
  ['hiding an image', (elements) => setImagesShown(elements, [MAP.id], false)],
])('requestUndo sends players nothing after %s', async (_editName, update) => {
  const { editor, createToolContext, messages } = await openLiveScene([MAP]);
  await editor.applyEdit(update);
  const messageCount = messages.length;

  await requestUndo(createToolContext());

  expect(messages.slice(messageCount)).toEqual([]);
});

test('requestUndo undoes a reveal without confirmation', async () => {
  const { applyTool, createToolContext, getLayers } = await openLiveScene([COVER_ALL]);
  await applyTool({ tool: 'fogRectangle' }, [0, 0], [500, 500]);

  await requestUndo(createToolContext());

  expect(getLayers().fog).toEqual([COVER_ALL]);
});

test('requestUndo undoes a cover without confirmation if the scene is not live', async () => {
  const { createToolContext, getLayers } = await openLiveScene([COVER_ALL]);

  await requestUndo({ ...createToolContext(), isSceneLive: false });

  expect(getLayers().fog).toEqual([]);
});
