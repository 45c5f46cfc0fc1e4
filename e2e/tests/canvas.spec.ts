import { DEFAULT_VIEWPORT, setTrueScale } from '@tableside/core/canvas';
import { listCorners } from '@tableside/core/drawing';
import { showHandout } from '@tableside/core/handouts';
import { getCenter } from '../support/actions.ts';
import {
  chooseMapFile,
  createSolidImage,
  dragOnCanvas,
  transferFile,
} from '../support/canvasActions.ts';
import {
  createRedSquare,
  findRedBounds,
  listColors,
  seedLiveScene,
} from '../support/canvasFixtures.ts';
import { expect, joinAsDisplay, pressControl, test, VIEWPORTS } from '../support/index.ts';

const TEN_CELL_SQUARE = createRedSquare({ x: 560, y: 140, width: 800, height: 800 });

/** Spreads two fingers from 100 to 200 points apart around the centre of `locator`. */
async function spreadFingers(locator) {
  const { x, y } = await getCenter(locator);
  const session = await locator.page().context().newCDPSession(locator.page());
  for (let distance = 50; distance <= 100; distance += 5) {
    const touchPoints = [-distance, distance].map((offset, id) => ({ id, x: x + offset, y }));
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 50 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Drags a red circle on the phone, and resolves once the display shows it. */
async function drawRedCircle(gm, display) {
  await pressControl(gm, 'Canvas', 'tab');
  await pressControl(gm, 'Colour');
  await pressControl(gm, 'Red', 'radio');
  await gm.keyboard.press('o');
  await dragOnCanvas(gm, [-60, -60], [60, 60]);
  await expect.poll(() => findRedBounds(display)).not.toBeNull();
}

test('a circle from the phone is round on the TV', async ({ startTable }) => {
  const table = await startTable({ seedData: seedLiveScene });
  const display = await table.joinDisplay();

  await drawRedCircle(table.gm, display);

  const circle = await findRedBounds(display);
  expect(circle.width / circle.height).toBeCloseTo(1, 1);
});

test('zooming on the phone leaves the view of the TV unchanged', async ({ startTable }) => {
  const table = await startTable({ seedData: seedLiveScene });
  const { gm } = table;
  const display = await table.joinDisplay();
  await drawRedCircle(gm, display);
  const circle = await findRedBounds(display);
  const phoneHeight = (await findRedBounds(gm)).height;

  await spreadFingers(gm.getByLabel('Drawing surface'));

  await expect.poll(async () => (await findRedBounds(gm)).height).toBeGreaterThan(phoneHeight + 40);
  expect(await findRedBounds(display)).toEqual(circle);
});

test('the phone outlines the view of the TV in the accent colour', async ({ startTable }) => {
  const filledView = createRedSquare(DEFAULT_VIEWPORT);
  const { gm } = await startTable({ seedData: (core) => seedLiveScene(core, [filledView]) });

  await pressControl(gm, 'Canvas', 'tab');

  // The display bar's thumbnail is red too, but narrower.
  await expect.poll(async () => (await findRedBounds(gm))?.width).toBeGreaterThan(300);
  const topEdge = { x: 100, y: (await findRedBounds(gm)).y - 3, width: 100, height: 4 };
  expect(await listColors(gm, topEdge)).toContain('e6b35c');
});

test('true scale gives 40 px per square after a handout closes', async ({ startTable }) => {
  const table = await startTable({
    async seedData(core) {
      const campaign = await seedLiveScene(core, setTrueScale([TEN_CELL_SQUARE], 48));
      const handout = { kind: 'document', title: 'Letter', html: '<p>Come alone.</p>' };
      await core.runCommand(showHandout, { campaignId: campaign.id, handout });
    },
  });
  const display = await table.joinDisplay();

  await pressControl(table.gm, /^What players see/);
  await table.gm.getByRole('button', { name: 'Close handout' }).last().click();

  await expect
    .poll(() => findRedBounds(display))
    .toEqual({ x: 760, y: 340, width: 400, height: 400 });
});

/** Adds a red map that is too large to store, covers it, and reveals a room of 100 points squared. */
async function revealRoomOfLargeMap(gm) {
  await pressControl(gm, 'Canvas', 'tab');
  await pressControl(gm, 'Image');
  await chooseMapFile(
    gm,
    'dungeon.jpeg',
    await createSolidImage(3600, 4800, '#ff0000').jpeg().toBuffer(),
  );
  await pressControl(gm, 'Show under fog');
  await dragOnCanvas(gm, [-50, -50], [50, 50]);
}

test('an oversized map shows only its revealed room on the TV', async ({ startTable }) => {
  const table = await startTable({ seedData: seedLiveScene });
  const display = await table.joinDisplay();

  await revealRoomOfLargeMap(table.gm);

  // 100 points are 221 px on the TV, less the feathered edge.
  await expect.poll(async () => (await findRedBounds(display))?.width).toBeGreaterThan(160);
  expect((await findRedBounds(display)).width).toBeLessThan(221);
});

/** Lies inside a 16 px JPEG block. */
const FOG_EDGE_X = 108;
const SEQUENCE_NUMBER_BYTES = 4;

/** Imports a map that has `secretColor` right of the fog's edge, and returns the first tile sent. */
async function receiveFirstTile(startTable, secretColor) {
  const vertices = listCorners({ x: FOG_EDGE_X, y: 0, width: 1920, height: 1080 });
  const fog = { type: 'fog', id: 'fog', mode: 'cover', region: { kind: 'polygon', vertices } };
  const table = await startTable({ seedData: (core) => seedLiveScene(core, [fog]) });
  const display = await table.openDevice(VIEWPORTS.tv720);
  const socket = display.waitForEvent('websocket');
  await joinAsDisplay(display, await table.getInvitationUrl());
  const tileFrame = (await socket).waitForEvent('framereceived', ({ payload }) =>
    Buffer.isBuffer(payload),
  );

  const map = createSolidImage(FOG_EDGE_X, 1080, '#6f9a58').extend({
    right: 1920 - FOG_EDGE_X,
    background: secretColor,
  });
  await transferFile(table.gm, 'drop', await map.png().toBuffer());
  await pressControl(table.gm, 'Show');
  return (await tileFrame).payload.subarray(SEQUENCE_NUMBER_BYTES);
}

test('two imported maps that differ only under the fog are sent as the same bytes', async ({
  startTable,
}) => {
  const tile = await receiveFirstTile(startTable, '#ff0000');
  const otherTile = await receiveFirstTile(startTable, '#0000ff');

  expect(tile).toEqual(otherTile);
});

test('the GM’s preview draws the map’s tiles', async ({ startTable }) => {
  const { gm } = await startTable({ seedData: seedLiveScene });
  await revealRoomOfLargeMap(gm);

  await pressControl(gm, /^What players see/);

  await expect.poll(() => findRedBounds(gm.getByRole('img', { name: 'Scene' }))).not.toBeNull();
});

test('a player pinches to zoom the scene', async ({ startTable }) => {
  const table = await startTable({ seedData: (core) => seedLiveScene(core, [TEN_CELL_SQUARE]) });
  const player = await table.joinPlayer('Sam');
  await expect.poll(() => findRedBounds(player)).not.toBeNull();
  const { width } = await findRedBounds(player);

  await spreadFingers(player.getByLabel('Scene', { exact: true }));

  await expect.poll(async () => (await findRedBounds(player)).width / width).toBeCloseTo(2, 1);
});
