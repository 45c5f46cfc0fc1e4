import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { addTestCharacter, addTestLoot, addTestNpc, createActiveCampaign } from '@tableside/test';
import { fillField, pressControl } from '../support/index.ts';
import { defineScenario } from './capture.ts';

const SEGMENT_NAMES = ['Journal', 'NPCs', 'Loot', 'Party'];
const ENTRY_NAME = /^(Session 4|Boarding at dusk Just now)/;
const LONG_NAME = 'Archchancellor Maximiliana Featherstonehaugh of the Low Fens';

defineScenario('journal', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await fillField(gm, 'Search the journal', 'zeppelin');
  await gm.getByText('No matches').waitFor();
  await capturePage(gm, 'noMatch');
  await pressControl(gm, 'Show all');
  await capturePage(gm, 'list');
  await pressControl(gm, ENTRY_NAME);
  await gm.locator('[contenteditable] li').first().click();
  await capturePage(gm, 'editor');
  await pressControl(gm, 'Send as handout');
  await capturePage(gm, 'sendConfirmation');
  await pressControl(gm, 'Cancel');
  await fillField(gm, 'Title', 'The long and unhappy account of how the crown went to the river');
  await gm.keyboard.press('Enter');
  await gm.locator('[contenteditable]:focus').waitFor();
  await gm.keyboard.insertText('Too long. '.repeat(21_000));
  await gm.getByRole('button', { name: 'Retry' }).waitFor();
  await capturePage(gm, 'saveFailure');
});

defineScenario('npcs', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({
    async seedData(core) {
      const role = 'Keeper of the seals, the tolls and the last dry cellar in the city';
      await addTestNpc(core, await createSampleCampaign(core, system), { name: LONG_NAME, role });
    },
  });
  await pressControl(gm, 'NPCs', 'tab');
  await capturePage(gm, 'list');
  await fillField(gm, 'Search NPCs', 'zeppelin');
  await gm.getByText('No matches').waitFor();
  await capturePage(gm, 'noMatch');
  await pressControl(gm, 'Show all');
  await pressControl(gm, 'Generate');
  await capturePage(gm, 'generated');
  await pressControl(gm, 'Save');
  await pressControl(gm, /^(Abbess Ysolde|Captain Marrow)/);
  await capturePage(gm, 'detail');
  await pressControl(gm, 'Edit NPC');
  await capturePage(gm, 'edit');
});

defineScenario('loot', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await pressControl(gm, 'Loot', 'tab');
  await capturePage(gm, 'list');
  await fillField(gm, 'Search loot', 'zeppelin');
  await gm.getByText('No matches').waitFor();
  await capturePage(gm, 'noMatch');
  await pressControl(gm, 'Show all');
  await pressControl(gm, 'Add loot');
  await capturePage(gm, 'form');
  await pressControl(gm, 'Save');
  await capturePage(gm, 'formError');
  await pressControl(gm, 'Close');
  await pressControl(gm, 'Split coins');
  await capturePage(gm, 'split');
  await pressControl(gm, 'Close');
  await pressControl(gm, 'Roll loot');
  await capturePage(gm, 'roll');
  await gm.getByRole('dialog').getByRole('button').nth(2).click();
  await gm.getByRole('dialog', { name: 'Review loot' }).getByRole('button').nth(1).click();
  await capturePage(gm, 'review');
  await pressControl(gm, 'Close');
  await pressControl(gm, /^(The king’s signet|Barnacled pistol)/);
  await capturePage(gm, 'detail');
  await pressControl(gm, 'Edit');
  await capturePage(gm, 'edit');
});

defineScenario('lootExtreme', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({
    async seedData(core) {
      const campaign = await createActiveCampaign(core, system);
      const { id: claimedBy } = await addTestCharacter(core, campaign, LONG_NAME);
      const item = { name: `Bond signed by ${LONG_NAME}`, qty: 9_999_999, value: '125', claimedBy };
      await addTestLoot(core, campaign, item);
    },
  });
  await pressControl(gm, 'Loot', 'tab');
  await pressControl(gm, /^Unclaimed/);
  await capturePage(gm, 'emptyFilter');
  await pressControl(gm, /^Unclaimed/);
  await capturePage(gm, 'list');
  await pressControl(gm, /^Bond/);
  await capturePage(gm, 'detail');
});

defineScenario('recordsEmpty', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createActiveCampaign(core, system) });
  for (const segmentName of SEGMENT_NAMES) {
    await pressControl(gm, segmentName, 'tab');
    await capturePage(gm, segmentName);
  }
  await pressControl(gm, 'Journal', 'tab');
  await pressControl(gm, 'New entry');
  await gm.locator('[contenteditable]').waitFor();
  await capturePage(gm, 'editor');
});

defineScenario('recordsLocked', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({
    seedData: (core) => createSampleCampaign(core, system),
    trialDay: 8,
  });
  for (const segmentName of SEGMENT_NAMES.toReversed()) {
    await pressControl(gm, segmentName, 'tab');
    await capturePage(gm, segmentName);
  }
  await pressControl(gm, /The tide is out|drifts with no lights/);
  await capturePage(gm, 'editor');
});
