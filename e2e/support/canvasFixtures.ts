import type { Locator, Page } from '@playwright/test';
import type { Campaign } from '@tableside/core/campaign';
import type { Elements } from '@tableside/core/canvas';
import { createFrame, type Rectangle, type Shape } from '@tableside/core/drawing';
import { createActiveCampaign, createTestScene, type TestCore } from '@tableside/test';
import sharp from 'sharp';

export function createRedSquare(bounds: Rectangle): Shape {
  return {
    type: 'shape',
    id: 'square',
    geometry: { kind: 'rectangle' },
    frame: createFrame(bounds),
    color: '#00000000',
    width: 1,
    fillColor: '#ff0000',
  };
}

export async function seedLiveScene(core: TestCore, elements: Elements = []): Promise<Campaign> {
  const campaign = await createActiveCampaign(core);
  const editor = await createTestScene(core, campaign, { live: true });
  await editor.beginEdit().commit(elements);
  return campaign;
}

/** Returns the bounds of the red pixels in `view`, or null if it has none. */
export async function findRedBounds(view: Page | Locator): Promise<Rectangle | null> {
  const { data, info } = await sharp(await view.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const columns = new Set<number>();
  const rows = new Set<number>();
  for (let index = 0; index < info.width * info.height; index++) {
    const offset = index * info.channels;
    if (data.readUint8(offset) < 140 || data.readUint8(offset + 1) > 80) continue;
    columns.add(index % info.width);
    rows.add(Math.floor(index / info.width));
  }
  if (rows.size === 0) return null;
  return { x: Math.min(...columns), y: Math.min(...rows), width: columns.size, height: rows.size };
}

/** Returns the colour of each pixel in `clip`, as six hexadecimal digits. */
export async function listColors(page: Page, clip: Rectangle): Promise<string[]> {
  const pixels = await sharp(await page.screenshot({ clip }))
    .removeAlpha()
    .raw()
    .toBuffer();
  return pixels.toString('hex').match(/.{6}/g) ?? [];
}
