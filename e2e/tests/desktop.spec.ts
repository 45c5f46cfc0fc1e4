import { createActiveCampaign } from '@tableside/test';
import sharp from 'sharp';
import { expect, pressControl, test } from '../support/index.ts';

const EXIF_ROTATE_90 = 6;

async function chooseCoverFile(gm, buffer) {
  await pressControl(gm, 'I’m the game master');
  await pressControl(gm, 'New campaign');
  const pendingChooser = gm.waitForEvent('filechooser');
  await pressControl(gm, 'Choose photo');
  await (await pendingChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Imports a landscape photo whose EXIF data says that it was taken upright. */
async function importRotatedPhoto(gm) {
  const photo = await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: 'teal' },
  })
    .withMetadata({ orientation: EXIF_ROTATE_90 })
    .jpeg()
    .toBuffer();
  await chooseCoverFile(gm, photo);

  const imageUrl = await gm
    .getByRole('dialog')
    .locator('img')
    .evaluate((image) => image.src);
  return sharp(await (await gm.request.get(imageUrl)).body()).metadata();
}

test('an imported photo is stored upright at the size limit', async ({ startTable }) => {
  const { gm } = await startTable();

  expect(await importRotatedPhoto(gm)).toMatchObject({ width: 1536, height: 2048 });
});

test('an imported photo is stored without EXIF data', async ({ startTable }) => {
  const { gm } = await startTable();

  expect((await importRotatedPhoto(gm)).exif).toBeUndefined();
});

test('a file that is not an image gets a clear message', async ({ startTable }) => {
  const { gm } = await startTable();

  await chooseCoverFile(gm, Buffer.from('plain text'));

  await expect(gm.getByText('This picture could not be opened')).toBeVisible();
});

test('a second window is told that the app is already open', async ({ startTable }) => {
  const table = await startTable({ seedData: createActiveCampaign });
  await table.getAddress();
  const secondWindow = await table.gm.context().newPage();

  await secondWindow.goto(table.getAppUrl());

  await expect(secondWindow.getByText('Already open')).toBeVisible();
});

test('Escape closes only the front sheet', async ({ startTable }) => {
  const { gm } = await startTable();
  await pressControl(gm, 'I’m the game master');
  await pressControl(gm, 'New campaign');
  await gm.getByLabel('Name').fill('Unsaved');
  await pressControl(gm, 'Close');
  await gm.getByRole('dialog', { name: 'Discard changes?' }).waitFor();

  await gm.keyboard.press('Escape');

  await expect(gm.getByRole('dialog')).toHaveAccessibleName('New campaign');
});
