import { getCenter } from '../support/actions.ts';
import { createSolidImage, tapOnCanvas, transferFile } from '../support/canvasActions.ts';
import { createRedSquare, findRedBounds, seedLiveScene } from '../support/canvasFixtures.ts';
import { expect, pressControl, test } from '../support/index.ts';

const SQUARE = createRedSquare({ x: 880, y: 460, width: 160, height: 160 });

async function openCanvas(startTable, elements) {
  const { gm } = await startTable({ seedData: (core) => seedLiveScene(core, elements) });
  await pressControl(gm, 'Canvas', 'tab');
  const surface = gm.getByLabel('Drawing surface');
  const { x, y } = await getCenter(surface);
  await gm.mouse.move(x, y);
  return { gm, findSquare: () => findRedBounds(surface) };
}

async function openCanvasWithSquare(startTable) {
  const canvas = await openCanvas(startTable, [SQUARE]);
  await expect.poll(canvas.findSquare).not.toBeNull();
  return { ...canvas, square: await canvas.findSquare() };
}

test('the wheel pans the canvas', async ({ startTable }) => {
  const { gm, findSquare, square } = await openCanvasWithSquare(startTable);

  await gm.mouse.wheel(30, 50);

  await expect.poll(findSquare).toMatchObject({ x: square.x - 30, y: square.y - 50 });
});

test('the wheel zooms the canvas while Control is held', async ({ startTable }) => {
  const { gm, findSquare, square } = await openCanvasWithSquare(startTable);

  await gm.keyboard.down('Control');
  await gm.mouse.wheel(0, -100);

  await expect.poll(async () => (await findSquare()).width / square.width).toBeCloseTo(1.28, 1);
});

test('the undo shortcut restores what the Delete key removed', async ({ startTable }) => {
  const { gm, findSquare } = await openCanvasWithSquare(startTable);
  await gm.keyboard.press('v');
  await tapOnCanvas(gm, [0, 0]);
  await gm.keyboard.press('Delete');
  await expect.poll(findSquare).toBeNull();

  await gm.keyboard.press('ControlOrMeta+z');

  await expect.poll(findSquare).not.toBeNull();
});

for (const eventType of ['paste', 'drop']) {
  test(`an image lands on the scene after a ${eventType}`, async ({ startTable }) => {
    const { gm } = await openCanvas(startTable, []);

    await transferFile(gm, eventType, await createSolidImage(80, 60, '#6f9a58').webp().toBuffer());

    await expect(gm.getByText('Only you can see this picture.')).toBeVisible();
  });
}
