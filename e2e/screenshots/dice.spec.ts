import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { fillField, pressControl } from '../support/index.ts';
import { defineScenario } from './capture.ts';

defineScenario('dice', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await pressControl(gm, 'Dice');
  await capturePage(gm, 'empty');
  await pressControl(gm, 'Advantage', 'switch');
  await pressControl(gm, 'Raise modifier');
  await pressControl(gm, 'Roll d20');
  await capturePage(gm, 'advantage');
  await fillField(gm, 'Dice expression', '2d4 + 2d6 + d8 + d10 + d12 + 3');
  await pressControl(gm, 'Roll');
  await fillField(gm, 'Dice expression', '2d');
  await pressControl(gm, 'Roll');
  await capturePage(gm, 'error');
  await fillField(gm, 'Dice expression', '1000d10000 x 1000');
  await pressControl(gm, 'Roll');
  await capturePage(gm, 'extreme');
  await pressControl(gm, 'History');
  await capturePage(gm, 'history');
});
