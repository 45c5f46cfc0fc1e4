import { addTestMonsters, createTestStroke } from '@tableside/test';
import { expect, test } from 'vitest';
import { createFrame } from '../../drawing/index.ts';
import { updateGrid } from '../index.ts';
import {
  createBox,
  createImage,
  createRectangle,
  openLiveScene,
} from '../testing/sceneFixtures.ts';

const SELECT = { tool: 'select' };
const PICTURE = createImage(createRectangle(100, 100, 200, 100));

async function openWithSelection(element) {
  const scene = await openLiveScene([element]);
  await scene.applyTool(SELECT, [150, 101]);
  return scene;
}

/** The token is on the cell whose centre is (40, 40). */
async function openWithMapToken() {
  const scene = await openLiveScene(updateGrid([], { isVisible: true, isSnapping: true }));
  await addTestMonsters(scene.core, scene.campaign, ['dnd5e:goblin']);
  await scene.placeTokens({ x: 40, y: 40 });
  return scene;
}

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

test('a cancelled touch selects nothing', async () => {
  const { startTool, toolStore } = await openLiveScene([PICTURE]);

  startTool(SELECT, [150, 150]).cancel();

  expect(toolStore.getState().selectedIds).toEqual([]);
});

test('a dragged map token snaps to the centre of a cell', async () => {
  const { applyTool, getLayers } = await openWithMapToken();

  await applyTool(SELECT, [40, 40], [215, 110]);

  expect(getLayers().mapTokens[0].frame.center).toEqual({ x: 200, y: 120 });
});

test('a dragged map token is not selected', async () => {
  const { applyTool, toolStore } = await openWithMapToken();

  await applyTool(SELECT, [40, 40], [215, 110]);

  expect(toolStore.getState().selectedIds).toEqual([]);
});

test('a tapped map token is selected', async () => {
  const { applyTool, toolStore } = await openWithMapToken();

  await applyTool(SELECT, [40, 40], [42, 41]);

  expect(toolStore.getState().selectedIds).toHaveLength(1);
});
