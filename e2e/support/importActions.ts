import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { createTemporaryDirectory } from '@tableside/test';
import { pressControl } from './actions.ts';

export function writeTemporaryFile(fileName: string, text: string): string {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  writeFileSync(filePath, text);
  return filePath;
}

export async function importFiles(gm: Page, filePaths: readonly string[]): Promise<void> {
  const fileChooser = gm.waitForEvent('filechooser');
  await pressControl(gm, /^Import file/);
  await (await fileChooser).setFiles(filePaths);
}
