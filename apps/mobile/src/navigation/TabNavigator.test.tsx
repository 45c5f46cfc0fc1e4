import { markCampaignPlayed } from '@tableside/core/campaign';
import { advanceTurn } from '@tableside/core/combat';
import { addTestMonsters } from '@tableside/test';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, restartApp } from '../testing/index.ts';

test('a tab keeps its segment while another tab is selected', async () => {
  await renderApp();
  await pressControl('NPCs', 'tab');
  await pressControl('Combat', 'tab');

  await pressControl('Campaign', 'tab');

  expect(await screen.findByRole('tab', { name: 'NPCs' })).toBeSelected();
});

test('a campaign that was left during a fight opens on Combat', async () => {
  const { services } = await renderApp({
    async seedData(core, campaign) {
      await addTestMonsters(core, campaign, ['dnd5e:goblin']);
      await core.runCommand(advanceTurn, { campaignId: campaign.id });
      await core.runCommand(markCampaignPlayed, campaign.id);
    },
  });

  await restartApp(services);

  expect(await screen.findByRole('tab', { name: 'Combat' })).toBeSelected();
});
