import { createSolidImage, transferFile } from '../support/canvasActions.ts';
import { createRedSquare, findRedBounds, seedLiveScene } from '../support/canvasFixtures.ts';
import { expect, joinAsDisplay, pressControl, test, VIEWPORTS } from '../support/index.ts';

// Enough shapes for the display's workers. Each is one pixel narrower than the one beneath it, and
// the last 80 are green, so the red width is right only if the workers' bitmaps keep their order.
const NESTED_RECTANGLES = Array.from({ length: 480 }, (_, index) => ({
  ...createRedSquare({ x: 100 + index, y: 100, width: 480 - index, height: 10 }),
  id: `rectangle${index}`,
  fillColor: index < 400 ? '#ff0000' : '#00ff00',
}));
const EXPECTED_RED_BOUNDS = { x: 100, y: 100, width: 400, height: 10 };

test('the display draws a large scene in workers, in order', async ({ startTable }) => {
  const table = await startTable({ seedData: (core) => seedLiveScene(core, NESTED_RECTANGLES) });
  const display = await table.openDevice(VIEWPORTS.tv1080);
  await display.addInitScript(() => (CanvasRenderingContext2D.prototype.fill = () => undefined));

  await joinAsDisplay(display, await table.getInvitationUrl());

  await expect.poll(() => findRedBounds(display)).toEqual(EXPECTED_RED_BOUNDS);
});

test('the display draws a large scene when its workers fail', async ({ startTable }) => {
  const table = await startTable({ seedData: (core) => seedLiveScene(core, NESTED_RECTANGLES) });
  const display = await table.openDevice(VIEWPORTS.tv1080);
  await display.context().route(/rasterWorker/, (route) => route.abort());
  const workerRequest = display.context().waitForEvent('requestfailed');

  await joinAsDisplay(display, await table.getInvitationUrl());

  await workerRequest;
  await expect.poll(() => findRedBounds(display)).toEqual(EXPECTED_RED_BOUNDS);
});

test('a map is not visible before the drawings that cover it', async ({ startTable }) => {
  const table = await startTable({ seedData: (core) => seedLiveScene(core, NESTED_RECTANGLES) });
  const display = await table.openDevice(VIEWPORTS.tv720);
  await display.addInitScript(() => (Worker.prototype.postMessage = () => undefined));
  await joinAsDisplay(display, await table.getInvitationUrl());

  await transferFile(
    table.gm,
    'drop',
    await createSolidImage(480, 270, '#ff0000').png().toBuffer(),
  );
  await pressControl(table.gm, 'Show');
  await display.waitForFunction(() => {
    const tileContext = document.querySelector('canvas')?.getContext('2d');
    return tileContext?.getImageData(640, 360, 1, 1).data[0] > 200;
  });

  expect(await findRedBounds(display)).toBeNull();
});
