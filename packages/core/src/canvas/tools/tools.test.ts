import { createTestStroke } from '@tableside/test';
import { expect, test } from 'vitest';
import { getFrameBounds } from '../../drawing/index.ts';
import { updateGrid } from '../index.ts';
import {
  COVER_ALL,
  createImage,
  createRectangle,
  createText,
  openLiveScene,
} from '../testing/sceneFixtures.ts';

const SNAPPING_GRID = updateGrid([], { isVisible: true, isSnapping: true });
const PICTURE = createImage(createRectangle(100, 100, 200, 100));

test.each([
  [NaN, 0.5],
  [1.7, 1],
])('a stylus pressure of %d is stored as %d', async (pressure, expectedPressure) => {
  const { applyTool, getLayers } = await openLiveScene();

  await applyTool({ tool: 'pen' }, [10, 20, pressure]);

  expect(getLayers().drawings[0].points).toEqual([[10, 20, expectedPressure]]);
});

test.each([
  ['pen', 1, 8],
  ['pen', 4, 32],
  ['highlighter', 1, 32],
  ['line', 2, 16],
])('the %s at size %d is %d units wide', async (tool, size, expectedWidth) => {
  const { applyTool, getLayers } = await openLiveScene();

  await applyTool({ tool, size }, [100, 100], [300, 100]);

  expect(getLayers().drawings[0].width).toBe(expectedWidth);
});

test('a rectangle snaps its corners to the grid', async () => {
  const { applyTool, getLayers } = await openLiveScene(SNAPPING_GRID);

  await applyTool({ tool: 'rectangle' }, [70, 90], [250, 150]);

  expect(getFrameBounds(getLayers().drawings[0].frame)).toEqual(createRectangle(80, 80, 160, 80));
});

test('an arrow points at the end of its drag', async () => {
  const { applyTool, getPlayerScene } = await openLiveScene();

  await applyTool({ tool: 'arrow' }, [100, 100], [100, 300]);

  expect(getPlayerScene().content.elements[0].contours[1]).toEqual([
    [124, 260],
    [100, 300],
    [76, 260],
  ]);
});

test('a tap with a shape tool adds nothing', async () => {
  const { applyTool, editor } = await openLiveScene();

  await applyTool({ tool: 'ellipse' }, [100, 100], [101, 101]);

  expect(editor.getElements()).toEqual([]);
});

test('the eraser leaves a locked stroke', async () => {
  const { applyTool, editor } = await openLiveScene([
    { ...createTestStroke('wall'), isLocked: true },
  ]);

  await applyTool({ tool: 'eraser' }, [150, 50], [150, 150]);

  expect(editor.getElements()).toHaveLength(1);
});

test('the eraser leaves an image', async () => {
  const { applyTool, editor } = await openLiveScene([PICTURE]);

  await applyTool({ tool: 'eraser' }, [150, 50], [150, 150]);

  expect(editor.getElements()).toHaveLength(1);
});

test('tapping the first corner again reveals a polygon', async () => {
  const { applyTool, getPlayerScene } = await openLiveScene([COVER_ALL, createTestStroke('wall')]);

  for (const corner of [
    [0, 0],
    [500, 0],
    [0, 500],
    [5, 5],
  ])
    await applyTool({ tool: 'fogPolygon' }, corner);

  expect(getPlayerScene().content.elements).toMatchObject([{ id: 'wall' }]);
});

test('the fog brush covers what it passes over', async () => {
  const { applyTool, getPlayerScene } = await openLiveScene([createTestStroke('wall')]);

  await applyTool({ tool: 'fogBrush', fogMode: 'cover' }, [100, 110], [200, 110]);

  expect(getPlayerScene().content.elements).toEqual([]);
});

test('Undo covers a revealed room again', async () => {
  const { applyTool, editor, getPlayerScene } = await openLiveScene([COVER_ALL]);
  await applyTool({ tool: 'fogRectangle' }, [0, 0], [500, 500]);

  await editor.undo();

  expect(getPlayerScene().properties.coveredAreas).toEqual([createRectangle(0, 0, 1920, 1080)]);
});

test.each([
  ['square', '20 ft'],
  ['hexRows', '30 ft'],
])('the ruler counts steps on a %s grid', async (shape, expectedText) => {
  const { applyTool, toolStore } = await openLiveScene(updateGrid([], { shape, isVisible: true }));

  await applyTool({ tool: 'ruler' }, [40, 40], [360, 317]);

  expect(toolStore.getState().guide.label.text).toBe(expectedText);
});

test('dragging across three squares aligns the grid', async () => {
  const { applyTool, getLayers } = await openLiveScene();

  await applyTool({ tool: 'alignGrid' }, [10, 20], [160, 168]);

  expect(getLayers().settings.grid).toMatchObject({ cellSize: 50, origin: { x: 10, y: 20 } });
});

test('dragging three steps between hexagon centres aligns the grid', async () => {
  const { applyTool, getLayers } = await openLiveScene(updateGrid([], { shape: 'hexColumns' }));

  await applyTool({ tool: 'alignGrid' }, [100, 100], [100, 250]);

  expect(getLayers().settings.grid).toMatchObject({ cellSize: 50, origin: { x: 75, y: 75 } });
});

test('the text tool starts a new text over a locked one', async () => {
  const lockedText = { ...createText('Crypt', createRectangle(100, 100, 200)), isLocked: true };
  const { applyTool, toolStore } = await openLiveScene([lockedText]);

  await applyTool({ tool: 'text' }, [150, 150]);

  expect(toolStore.getState().editedText.text).toBe('');
});

test('a ping reaches players', async () => {
  const { applyTool, getPlayerScene } = await openLiveScene();

  await applyTool({ tool: 'pointer' }, [300, 200]);

  expect(getPlayerScene().pointer).toMatchObject({ x: 300, y: 200 });
});

test('a ping disappears after 1.5 s', async () => {
  const { core, applyTool, getPlayerScene } = await openLiveScene();
  await applyTool({ tool: 'pointer' }, [300, 200]);

  core.services.clock.advance(1_500);

  expect(getPlayerScene().pointer).toBeNull();
});
