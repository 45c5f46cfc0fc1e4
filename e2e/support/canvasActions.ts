import type { Page } from '@playwright/test';
import type { Vertex } from '@tableside/core/drawing';
import sharp from 'sharp';
import { getCenter, pressControl } from './actions.ts';

/** Drags between two positions, measured from the centre of the GM's canvas. */
export async function dragOnCanvas(
  gm: Page,
  [startX, startY]: Vertex,
  [endX, endY]: Vertex,
): Promise<void> {
  const { x, y } = await getCenter(gm.getByLabel('Drawing surface'));
  await gm.mouse.move(x + startX, y + startY);
  await gm.mouse.down();
  await gm.mouse.move(x + endX, y + endY, { steps: 4 });
  await gm.mouse.up();
}

export function tapOnCanvas(gm: Page, position: Vertex): Promise<void> {
  return dragOnCanvas(gm, position, position);
}

/** Picks a file in the open "Add a map or picture" sheet. */
export async function chooseMapFile(gm: Page, name: string, buffer: Buffer): Promise<void> {
  const fileChooser = gm.waitForEvent('filechooser');
  await pressControl(gm, 'Choose file');
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Pastes an image file into the GM's window, or drops one on it. */
export async function transferFile(
  gm: Page,
  eventType: 'paste' | 'drop',
  buffer: Buffer,
): Promise<void> {
  await gm.evaluate(
    ({ type, bytes }) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([Uint8Array.from(bytes)], 'map', { type: 'image/*' }));
      document.dispatchEvent(
        type === 'paste'
          ? new ClipboardEvent(type, { clipboardData: dataTransfer })
          : new DragEvent(type, { dataTransfer }),
      );
    },
    { type: eventType, bytes: [...buffer] },
  );
}

export function createSolidImage(
  width: number,
  height: number,
  background: string,
): ReturnType<typeof sharp> {
  return sharp({ create: { width, height, channels: 4, background } });
}
