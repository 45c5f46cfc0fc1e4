import type { Locator, Page } from '@playwright/test';
import type { Point } from '@tableside/core/drawing';
import sharp from 'sharp';

type Role = Parameters<Page['getByRole']>[0];

export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).click();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  const options = { name: label, exact: true };
  await page.getByRole('textbox', options).or(page.getByRole('searchbox', options)).fill(text);
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator ${locator.toString()} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drags the pointer horizontally through the centre of the canvas, and leaves it pressed. */
export async function dragThroughCanvasCenter(gm: Page): Promise<void> {
  const { x, y } = await getCenter(gm.getByLabel('Drawing surface'));
  await gm.mouse.move(x - 80, y);
  await gm.mouse.down();
  await gm.mouse.move(x + 80, y, { steps: 8 });
}

/** Returns the rendered colour at the centre of `locator` as "#rrggbb". */
export async function getCenterColor(locator: Locator): Promise<string> {
  const clip = { ...(await getCenter(locator)), width: 1, height: 1 };
  const pixel = await sharp(await locator.page().screenshot({ clip }))
    .raw()
    .toBuffer();
  return `#${pixel.toString('hex', 0, 3)}`;
}
