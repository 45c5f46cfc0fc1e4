import type { Page } from '@playwright/test';
import type { AlertContent } from '@tableside/core/alerts';
import type { GameSystemId } from '@tableside/core/gameSystems';
import { formatHostAddress, type HostAddress } from '@tableside/core/pairing';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import sharp from 'sharp';
import { fillField, pressControl } from './actions.ts';
import type { Table, TableOptions } from './table.ts';

export const LONGEST_NAME = 'The player in the armchair by the window, beside the teapots';

export const LONGEST_ALERT: AlertContent = {
  level: 'danger',
  speaker: 'The drowned herald of the queen beneath the black salt marsh',
  text: 'The floor tilts, the bell tolls thirteen times, and black water pours in through every window. Drop whatever you carry, take hold of the nearest rope, and tell me at once what you do to save yourself.',
  dismissSeconds: 0,
};

const MAP_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="2400" height="1600" viewBox="0 0 120 80">
  <rect width="120" height="80" fill="#2f5d6b"/>
  <path d="M18 44Q16 18 46 14T92 20Q112 34 96 58T44 68Q20 66 18 44Z" fill="#e9d9ae"/>
  <path d="M32 52Q44 26 58 44T82 34" fill="none" stroke="#5a4630" stroke-dasharray="2 2"/>
  <path d="M81 27l8 8m0-8l-8 8" stroke="#a3201a" stroke-width="2"/>
</svg>`;

interface SampleSessionContext {
  system: GameSystemId;
  startTable: (options: TableOptions) => Promise<Table>;
}

/** Starts the sample campaign, and opens the Session tab. */
export async function openSampleSession(
  { system, startTable }: SampleSessionContext,
  options: TableOptions = {},
): Promise<Table> {
  const table = await startTable({
    seedData: (core) => createSampleCampaign(core, system),
    ...options,
  });
  await pressControl(table.gm, 'Session', 'tab');
  return table;
}

export async function selectCharacter(
  gm: Page,
  playerName: string,
  optionIndex: number,
): Promise<void> {
  await pressControl(gm, new RegExp(`^${playerName}`));
  await gm.getByRole('radio').nth(optionIndex).click();
}

/** Presses the button named `buttonName`, and gives its file chooser a drawn map. */
export async function choosePicture(page: Page, buttonName: string): Promise<void> {
  const buffer = await sharp(Buffer.from(MAP_SVG)).png().toBuffer();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, buttonName),
  ]);
  await fileChooser.setFiles({ name: 'map.png', mimeType: 'image/png', buffer });
}

export async function attachPicture(page: Page): Promise<void> {
  await choosePicture(page, 'Attach a picture');
  await page.getByRole('button', { name: 'Remove picture' }).waitFor();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await fillField(page, 'Message', text);
  await pressControl(page, 'Send');
}

export async function submitTypedAddress(
  page: Page,
  address: HostAddress,
  code: string,
): Promise<void> {
  await pressControl(page, 'Type the address');
  await fillField(page, 'Address', formatHostAddress(address));
  await fillField(page, 'Code', code);
  await pressControl(page, 'Continue');
}
