import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { pressControl } from '../support/index.ts';
import { defineScenario } from './capture.ts';

defineScenario('combat', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await pressControl(gm, 'Combat', 'tab');
  await pressControl(gm, /^Next: /);
  await capturePage(gm, 'tracker');
  await pressControl(gm, / 1, initiative/);
  await capturePage(gm, 'combatant');
  await pressControl(gm, 'Close');
  await pressControl(gm, /^Damage or heal .* 1,/);
  await pressControl(gm, '4');
  await capturePage(gm, 'damage');
  await pressControl(gm, 'Damage');
  await pressControl(gm, 'Fight options');
  await capturePage(gm, 'menu');
  await pressControl(gm, 'Close');
  await pressControl(gm, 'Add combatants');
  await capturePage(gm, 'addFromBestiary');
  await gm
    .getByRole('button', { name: /CR |Trouble/ })
    .first()
    .click();
  await capturePage(gm, 'addMonster');
});
