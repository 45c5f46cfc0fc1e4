import { saveJournalEntry } from '@tableside/core/journal';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { createActiveCampaign, type TestCore } from '@tableside/test';
import { expect, fillField, pressControl, test, VIEWPORTS } from '../support/index.ts';

async function seedLongJournal(core: TestCore) {
  const campaignId = (await createActiveCampaign(core)).id;
  for (let index = 0; index < 120; index++) {
    core.services.clock.advance(1);
    const entry = { id: `entry-${index}`, campaignId, title: `Day ${index}`, body: '' };
    await core.runCommand(saveJournalEntry, entry);
  }
}

test('a formatted journal entry survives a restart', async ({ startTable }) => {
  const table = await startTable({ seedData: createActiveCampaign, viewport: VIEWPORTS.tablet });
  const { gm } = table;
  const editor = gm.locator('[contenteditable]');
  await pressControl(gm, 'New entry');
  await fillField(gm, 'Title', 'Ambush');
  await editor.pressSequentially('Beware the ');
  await pressControl(gm, 'Bold', 'switch');
  await editor.pressSequentially('ferryman');
  await gm.getByRole('button', { name: /Beware the ferryman/ }).waitFor();

  await table.restart();
  await pressControl(gm, /^Ambush/);

  await expect(editor.locator('b')).toHaveText('ferryman');
});

test('scrolling the journal reaches the oldest of 120 entries', async ({ startTable }) => {
  const { gm } = await startTable({ seedData: seedLongJournal });
  await gm.getByText('Day 118').hover();

  await expect(async () => {
    await gm.mouse.wheel(0, 5000);
    await expect(gm.getByText('Day 0')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('a journal under another screen renders no rows outside its viewport', async ({
  startTable,
}) => {
  const { gm } = await startTable({ seedData: seedLongJournal });
  await gm.getByText('Day 119').waitFor();
  await pressControl(gm, 'All campaigns');

  // A rename renders the covered Campaign tab again.
  await pressControl(gm, /^Options for/);
  await pressControl(gm, 'Edit name and cover');
  await fillField(gm, 'Name', 'Renamed');
  await pressControl(gm, 'Save');
  await pressControl(gm, 'Save changes');
  await gm.getByRole('button', { name: 'Options for Renamed' }).waitFor();

  await expect(gm.getByText('Day 80')).toHaveCount(0);
});

test('the journal keeps its scroll offset while an entry is open', async ({ startTable }) => {
  const { gm } = await startTable({ seedData: seedLongJournal });
  const row = gm.getByRole('button', { name: /^Day 100/ });
  await gm.getByText('Day 118').hover();
  await gm.mouse.wheel(0, 1400);
  await row.click();

  await pressControl(gm, 'Back');

  await expect(row).toBeInViewport();
});

test('an exported campaign opens on a fresh install', async ({ startTable }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, 'dnd5e') });
  await pressControl(gm, 'Settings');
  const pendingDownload = gm.waitForEvent('download');
  await pressControl(gm, /Never exported/);
  const archivePath = await (await pendingDownload).path();

  const { gm: otherGm } = await startTable();
  await pressControl(otherGm, 'I’m the game master');
  const pendingChooser = otherGm.waitForEvent('filechooser');
  await pressControl(otherGm, 'Import campaign');
  await (await pendingChooser).setFiles(archivePath);
  await pressControl(otherGm, 'Import and open');
  await pressControl(otherGm, 'Campaign', 'tab');

  await expect(otherGm.getByText('Session 4: The Guard Hall')).toBeVisible();
});
