import { addTestMonsters, createTestStroke } from '@tableside/test';
import { expect, test } from 'vitest';
import { createFrame, getFrameBounds } from '../../drawing/index.ts';
import { placeMapTokens, updateGrid } from '../index.ts';
import {
  COVER_ALL,
  createBox,
  createImage,
  createRectangle,
  createText,
  openLiveScene,
} from '../testing/sceneFixtures.ts';

const SELECT = { tool: 'select' };
const SNAPPING_GRID = updateGrid([], { isVisible: true, isSnapping: true });
const PICTURE = createImage(createRectangle(100, 100, 200, 100));

async function openWithSelection(element) {
  const scene = await openLiveScene([element]);
  await scene.applyTool(SELECT, [150, 101]);
  return scene;
}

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

test('dragging a stroke moves its points', async () => {
  const { applyTool, getLayers } = await openLiveScene([createTestStroke('wall')]);

  await applyTool(SELECT, [150, 100], [170, 150]);

  expect(getLayers().drawings[0].points).toEqual([
    [120, 150, 0.5],
    [220, 150, 0.5],
  ]);
});

test('dragging a locked image does not move it', async () => {
  const { applyTool, getLayers } = await openWithSelection({ ...PICTURE, isLocked: true });

  await applyTool(SELECT, [150, 150], [250, 250]);

  expect(getLayers().images[0].frame.center).toEqual({ x: 200, y: 150 });
});

test('the resize handle keeps an image’s proportions', async () => {
  const { applyTool, getLayers } = await openWithSelection(PICTURE);

  await applyTool(SELECT, [314, 214], [564, 214]);

  expect(getLayers().images[0].frame).toEqual(createFrame(createRectangle(100, 100, 400, 200)));
});

test('the resize handle stretches a rectangle freely', async () => {
  const { applyTool, getLayers } = await openWithSelection(
    createBox('room', createRectangle(100, 100, 200, 100)),
  );

  await applyTool(SELECT, [314, 214], [564, 214]);

  expect(getLayers().drawings[0].frame).toEqual(createFrame(createRectangle(100, 100, 450, 100)));
});

test('the rotation handle snaps to a right angle', async () => {
  const { applyTool, getLayers } = await openWithSelection(PICTURE);

  await applyTool(SELECT, [200, 66], [400, 153]);

  expect(getLayers().images[0].frame.rotation).toBeCloseTo(Math.PI / 2, 9);
});

test('a marquee selects the elements inside it', async () => {
  const boxes = [100, 300, 900].map((x) => createBox(`box ${x}`, createRectangle(x, 100, 50)));
  const { applyTool, toolStore } = await openLiveScene(boxes);

  await applyTool(SELECT, [50, 50], [500, 300]);

  expect(toolStore.getState().selectedIds).toEqual(['box 300', 'box 100']);
});

test('a dragged map token snaps to the centre of a cell', async () => {
  const { core, campaign, editor, applyTool, getLayers } = await openLiveScene(SNAPPING_GRID);
  const combatants = await addTestMonsters(core, campaign, ['dnd5e:goblin']);
  const placement = { combatants, center: { x: 40, y: 40 }, random: core.services.random };
  await editor.applyEdit((elements) => placeMapTokens(elements, placement));

  await applyTool(SELECT, [40, 40], [215, 110]);

  expect(getLayers().mapTokens[0].frame.center).toEqual({ x: 200, y: 120 });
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
