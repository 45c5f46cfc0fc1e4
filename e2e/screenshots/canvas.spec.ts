import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { pressControl } from '../support/index.ts';
import { defineScenario } from './capture.ts';

defineScenario('canvas', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await pressControl(gm, 'Canvas', 'tab');
  await pressControl(gm, 'Colour');
  await capturePage(gm, 'palette');
  await pressControl(gm, /^What players see/);
  await capturePage(gm, 'preview');
  await pressControl(gm, 'Blank', 'switch');
  await capturePage(gm, 'previewBlanked');
});
