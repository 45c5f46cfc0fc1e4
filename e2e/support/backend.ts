import type { Page } from '@playwright/test';
import { TEST_EMAIL, type TestBackend } from '@tableside/backend/testing';
import type { BuildSettings } from '@tableside/core/backendClients';
import sharp from 'sharp';
import { fillField, pressControl } from './actions.ts';

export function getBuildSettings({ url, entitlementPublicKey }: TestBackend): BuildSettings {
  return { backend: { url, entitlementPublicKey }, sentryDsn: null };
}

export async function requestCode(gm: Page, email = TEST_EMAIL): Promise<void> {
  await fillField(gm, 'Email', email);
  await pressControl(gm, 'Email me a code');
  await gm.getByText('Check your email').waitFor();
}

export async function confirmCode(
  gm: Page,
  { mail }: TestBackend,
  email = TEST_EMAIL,
): Promise<void> {
  await fillField(gm, 'Six-digit code', mail.readCode(email));
  await pressControl(gm, 'Confirm code');
}

/** Answers "Choose photo" with a picture of `lines`. */
export async function choosePrintedPage(gm: Page, lines: readonly string[]): Promise<void> {
  const texts = lines.map((line, index) => `<text x="40" y="${60 + index * 40}">${line}</text>`);
  const svg = `<svg width="1000" height="400" font-size="24" font-family="sans-serif">${texts.join('')}</svg>`;
  const buffer = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg().toBuffer();

  const fileChooser = gm.waitForEvent('filechooser');
  await pressControl(gm, 'Choose photo');
  await (await fileChooser).setFiles({ name: 'page.jpg', mimeType: 'image/jpeg', buffer });
}
