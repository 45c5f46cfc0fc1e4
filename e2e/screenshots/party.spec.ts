import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { pressControl } from '../support/index.ts';
import { defineScenario } from './capture.ts';

defineScenario('party', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await pressControl(gm, 'Party', 'tab');
  await pressControl(gm, /Mara Vell|Salt Annie/);
  await capturePage(gm, 'form');
  await pressControl(gm, 'Change portrait');
  await capturePage(gm, 'portrait');
  await pressControl(gm, 'Done');
  await pressControl(gm, 'Delete character');
  await capturePage(gm, 'undoToast');
});
