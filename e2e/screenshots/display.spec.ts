import { pushAlert } from '@tableside/core/alerts';
import { startBreak } from '@tableside/core/breaks';
import { updateCampaign } from '@tableside/core/campaign';
import { setLiveScene } from '@tableside/core/canvas';
import { updateSettings } from '@tableside/core/settings';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { renderPairingPage } from '../../apps/receiver/src/pairingPage.ts';
import { startTestReceiver } from '../../apps/receiver/src/testing/testReceiver.ts';
import { hostTable } from '../support/hostedTable.ts';
import { fillField, joinAsDisplay, pressControl, VIEWPORTS } from '../support/index.ts';
import { LONGEST_ALERT, openSampleSession } from '../support/session.ts';
import { defineScenario, TV_VIEWPORT_NAMES } from './capture.ts';

const LONGEST_CAMPAIGN_NAME = 'The Long and Lamentable Voyage to the Isles Beyond the Chart';

defineScenario(
  'display',
  async ({ system, viewport, startTable, capturePage }) => {
    const table = await startTable({
      viewport: VIEWPORTS.phone,
      async seedData(core) {
        const campaign = await createSampleCampaign(core, system);
        await core.runCommand(setLiveScene, { campaignId: campaign.id, sceneId: null });
      },
    });
    const { gm } = table;
    const display = await table.openDevice(viewport);
    await display.goto(await table.getInvitationUrl());
    await display.getByText('Join the table').waitFor();
    await capturePage(display, 'join');
    await pressControl(display, /^This is the table display/);
    await display.getByLabel('Display menu').waitFor();
    await capturePage(display, 'combat');
    await pressControl(gm, 'Canvas', 'tab');
    await pressControl(gm, 'Live', 'switch');
    await capturePage(display, 'scene');
    await pressControl(gm, 'Live', 'switch');
    await pressControl(gm, 'Combat', 'tab');
    await pressControl(gm, 'Fight options');
    await pressControl(gm, 'Hide');
    await capturePage(display, 'idle');
    await display.reload();
    await display.getByText('Press any key').waitFor();
    await capturePage(display, 'keepAwake');
    await gm.close();
    await capturePage(display, 'reconnecting');

    const { core, campaign, invitationUrl } = await hostTable(system);
    await core.runCommand(updateCampaign, { ...campaign, name: LONGEST_CAMPAIGN_NAME });
    await core.runCommand(updateSettings, { activeCampaignId: null, defaultSystem: system });
    await display.goto(new URL(invitationUrl).origin);
    await display.getByLabel('Code').waitFor();
    await capturePage(display, 'code');
    await display.goto('about:blank');
    await joinAsDisplay(display, invitationUrl);
    await capturePage(display, 'noCampaign');
    await core.runCommand(updateSettings, { activeCampaignId: campaign.id });
    await capturePage(display, 'longName');
    await core.runCommand(pushAlert, LONGEST_ALERT);
    await capturePage(display, 'alertOverCover');
    await core.runCommand(startBreak, 180);
    await capturePage(display, 'alertOverBreak');
  },
  TV_VIEWPORT_NAMES,
);

defineScenario(
  'sessionDisplay',
  async (context) => {
    const { viewport, capturePage } = context;
    const { gm, joinDisplay, joinPlayer } = await openSampleSession(context, {
      viewport: VIEWPORTS.phone,
    });
    const display = await joinDisplay(viewport);
    await joinPlayer('Player one');
    await pressControl(gm, 'Alerts', 'tab');
    for (const [index, level] of ['info', 'warning', 'danger'].entries()) {
      const pushButton = gm.getByRole('button', { name: /^Push: / }).nth(index);
      const alertText = (await pushButton.getAttribute('aria-label')).replace('Push: ', '');
      await pushButton.click();
      await display.getByText(alertText).waitFor();
      await capturePage(display, level);
    }
    await pressControl(gm, 'New alert');
    await fillField(gm, 'Text', LONGEST_ALERT.text);
    await fillField(gm, 'Speaker', LONGEST_ALERT.speaker);
    await pressControl(gm, 'Until dismissed', 'radio');
    await pressControl(gm, 'Push');
    await capturePage(display, 'longAlert');
    for (const name of ['Dismiss alert', 'Take a break', 'Start break'])
      await pressControl(gm, name);
    await display.getByText('0 of 1 ready').waitFor();
    await capturePage(display, 'break');
    await pressControl(display, 'Display menu');
    await capturePage(display, 'menu');
    await display.goto((await startTestReceiver()).getShownUrl());
    await capturePage(display, 'receiver');
    await display.route('**/*', (route) =>
      route.fulfill({ contentType: 'text/html; charset=utf-8', body: renderPairingPage(null) }),
    );
    await display.reload();
    await capturePage(display, 'receiverOffline');
  },
  TV_VIEWPORT_NAMES,
);
