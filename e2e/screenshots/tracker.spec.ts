import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { createActiveCampaign } from '@tableside/test';
import { fillField, getCenter, pressControl } from '../support/index.ts';
import { defineScenario } from './capture.ts';

defineScenario('tracker', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await pressControl(gm, 'Combat', 'tab');
  // Pirate Borg has no death saves.
  if (system === 'dnd5e') {
    for (const name of [/^Damage or heal Borin/, '1', '2', 'Damage']) await pressControl(gm, name);
    await pressControl(gm, 'Next: Goblin 2');
    await pressControl(gm, 'Next: Borin');
    await gm.getByText('Death save', { exact: true }).waitFor();
    await capturePage(gm, 'deathSavePrompt');
  }

  const row = gm.getByRole('button', { name: /^(Goblin 2|Mismatched Skeleton 1), / });
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await row.hover();
  const { x, y } = await getCenter(row);
  await gm.mouse.down();
  // A capture takes longer than the long press that starts the drag.
  await capturePage(gm, 'heldRow');
  await gm.mouse.move(x, y + 50, { steps: 4 });
  await capturePage(gm, 'draggedRow');
});

defineScenario('borrowedStatblock', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createActiveCampaign(core, system) });
  await pressControl(gm, 'Combat', 'tab');
  await pressControl(gm, 'Add combatants');
  await pressControl(gm, 'By name');
  await fillField(gm, 'Name', 'The harbour master');
  await pressControl(gm, /^Borrow a statblock/);
  const monsterRow = gm
    .getByRole('dialog', { name: 'Borrow a statblock' })
    .getByRole('button', { name: /CR |Trouble/ })
    .first();
  await monsterRow.waitFor();
  await capturePage(gm, 'list');
  await monsterRow.click();
  await gm.getByText('Fights as').waitFor();
  await capturePage(gm, 'form');

  for (const name of ['Add to combat', 'Undo', 'Last fight’s log']) await pressControl(gm, name);
  await gm.getByText('Nothing has happened yet').waitFor();
  await capturePage(gm, 'emptyLog');
});
