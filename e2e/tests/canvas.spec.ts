import { setTrueScale } from '@tableside/core/canvas';
import { createFrame } from '@tableside/core/drawing';
import { showHandout } from '@tableside/core/handouts';
import { createActiveCampaign, createTestScene } from '@tableside/test';
import sharp from 'sharp';
import { getCenter } from '../support/actions.ts';
import { chooseMapFile, createSolidImage, dragOnCanvas } from '../support/canvasActions.ts';
import { expect, pressControl, test } from '../support/index.ts';

const TEN_CELL_SQUARE = {
  type: 'shape',
  id: 'square',
  geometry: { kind: 'rectangle' },
  frame: createFrame({ x: 560, y: 140, width: 800, height: 800 }),
  color: '#00000000',
  width: 1,
  fillColor: '#ff0000',
};

async function seedLiveScene(core, elements = []) {
  const campaign = await createActiveCampaign(core);
  const editor = await createTestScene(core, campaign, { live: true });
  await editor.beginEdit().commit(elements);
  return campaign;
}

/** Returns the bounds of the red pixels on `page`, or null if it has none. */
async function findRedBounds(page) {
  const { data, info } = await sharp(await page.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const columns = new Set();
  const rows = new Set();
  for (let index = 0; index < info.width * info.height; index++) {
    const offset = index * info.channels;
    if (data[offset] < 140 || data[offset + 1] > 80) continue;
    columns.add(index % info.width);
    rows.add(Math.floor(index / info.width));
  }
  if (rows.size === 0) return null;
  return { x: Math.min(...columns), y: Math.min(...rows), width: columns.size, height: rows.size };
}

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

test('a circle from the phone stays round and still on the TV while the phone zooms', async ({
  startTable,
}) => {
  const table = await startTable({ seedData: seedLiveScene });
  const { gm } = table;
  const display = await table.joinDisplay();
  await pressControl(gm, 'Canvas', 'tab');
  await pressControl(gm, 'Colour');
  await pressControl(gm, 'Red', 'radio');
  await gm.keyboard.press('o');
  await dragOnCanvas(gm, [-60, -60], [60, 60]);
  await expect.poll(() => findRedBounds(display)).not.toBeNull();
  const circle = await findRedBounds(display);
  const phoneHeight = (await findRedBounds(gm)).height;

  await spreadFingers(gm.getByLabel('Drawing surface'));

  await expect.poll(async () => (await findRedBounds(gm)).height).toBeGreaterThan(phoneHeight + 40);
  expect(circle.width / circle.height).toBeCloseTo(1, 1);
  expect(await findRedBounds(display)).toEqual(circle);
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
