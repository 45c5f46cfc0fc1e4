import { defineCommand } from '@tableside/core/commands';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { createActiveCampaign } from '@tableside/test';
import { pressControl } from '../support/index.ts';
import { attachPicture, sendMessage } from '../support/session.ts';
import { defineScenario } from './capture.ts';

const corruptNpcArt = defineCommand({
  topics: ['npcs'],
  execute: ({ transaction }) => transaction.run(`UPDATE npcs SET art = 'not JSON'`),
});

/** Runs in the page. It drops every request to the desktop process, so no query completes. */
function stallRequests() {
  WebSocket.prototype.send = () => {};
}

/** Runs in the page. It encodes each upload as a PNG file, which the host rejects. */
function encodeUploadsAsPng() {
  const { toBlob } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.toBlob = function (callback) {
    toBlob.call(this, callback, 'image/png');
  };
}

defineScenario('failures', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({
    async seedData(core) {
      await createSampleCampaign(core, system);
      await core.runCommand(corruptNpcArt, undefined);
      core.services.tcpServer.listen = () => Promise.reject(new Error('listen EACCES'));
    },
  });
  await pressControl(gm, 'Session', 'tab');
  await gm.getByText('The table could not be opened').waitFor();
  await capturePage(gm, 'listener');

  await pressControl(gm, 'Campaign', 'tab');
  await pressControl(gm, 'NPCs', 'tab');
  await gm.getByText('Something went wrong').waitFor();
  await capturePage(gm, 'screen');

  await gm.evaluate(stallRequests);
  await pressControl(gm, 'Session', 'tab');
  await pressControl(gm, 'Alerts', 'tab');
  await gm.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await capturePage(gm, 'loading');
});

defineScenario('rejectedMessage', async ({ system, viewport, startTable, capturePage }) => {
  const table = await startTable({ seedData: (core) => createActiveCampaign(core, system) });
  const player = await table.joinPlayer('Player one', viewport);
  await player.evaluate(encodeUploadsAsPng);
  await pressControl(player, 'Message the GM');
  await attachPicture(player);
  await sendMessage(player, 'Is this where we are?');
  await player.getByRole('button', { name: 'Discard' }).waitFor();
  await capturePage(player, 'thread');
  await pressControl(player, 'Open picture');
  await capturePage(player, 'picture');
});

defineScenario(
  'desktopStatus',
  async ({ viewport, startTable, capturePage }) => {
    async function captureStatus(page, name, title) {
      await page.getByRole('heading', { name: title }).waitFor();
      await capturePage(page, name);
    }

    const { gm, getAppUrl, openDevice } = await startTable();
    await gm.getByRole('button', { name: 'I’m the game master' }).waitFor();
    const secondWindow = await openDevice(viewport);
    await secondWindow.goto(new URL(getAppUrl()).origin);
    await captureStatus(secondWindow, 'invalidSecret', 'Use the latest link');
    await secondWindow.goto('about:blank');
    await secondWindow.goto(getAppUrl());
    await captureStatus(secondWindow, 'alreadyOpen', 'Already open');

    // A routed socket does not reach the process, so the window keeps loading.
    const pendingSocket = Promise.withResolvers();
    await secondWindow.routeWebSocket(/./, pendingSocket.resolve);
    await secondWindow.reload();
    await capturePage(secondWindow, 'loading');
    await (await pendingSocket.promise).close();
    await captureStatus(secondWindow, 'stopped', 'Tableside has stopped');

    await gm.route('**/DesktopApp-*.js', (route) => route.abort());
    await gm.reload();
    await captureStatus(gm, 'failed', 'Tableside could not load');
  },
  ['tablet'],
);
