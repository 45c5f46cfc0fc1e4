import { saveJournalEntry } from '@tableside/core/journal';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { createActiveCampaign } from '@tableside/test';
import { expect, fillField, pressControl, test, VIEWPORTS } from '../support/index.ts';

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
  const { gm } = await startTable({
    async seedData(core) {
      const campaignId = (await createActiveCampaign(core)).id;
      for (let index = 0; index < 120; index++) {
        core.services.clock.advance(1);
        const entry = { id: `entry-${index}`, campaignId, title: `Day ${index}`, body: '' };
        await core.runCommand(saveJournalEntry, entry);
      }
    },
  });
  await gm.getByText('Day 118').hover();

  await expect(async () => {
    await gm.mouse.wheel(0, 5000);
    await expect(gm.getByText('Day 0')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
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
