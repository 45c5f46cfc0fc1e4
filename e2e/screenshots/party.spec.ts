import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { pressControl } from '../support/index.ts';
import { defineScenario } from './capture.ts';

defineScenario('party', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await pressControl(gm, 'Party', 'tab');
  await capturePage(gm, 'overview');
  await pressControl(gm, /^(Long|Night’s) rest/);
  await capturePage(gm, 'restDuringFight');
  await pressControl(gm, 'End and rest');
  await capturePage(gm, 'rest');
  await pressControl(gm, 'Close');
  await pressControl(gm, /Mara Vell|Salt Annie/);
  await capturePage(gm, 'form');
  await pressControl(gm, 'Unconscious', 'checkbox');
  await capturePage(gm, 'conditions');
  await pressControl(gm, 'Change portrait');
  await capturePage(gm, 'portrait');
  await pressControl(gm, 'Done');
  await pressControl(gm, 'Delete character');
  await capturePage(gm, 'undoToast');
});
