import { fillField, getCenter, pressControl, VIEWPORTS } from '../support/index.ts';
import {
  attachPicture,
  choosePicture,
  LONGEST_ALERT,
  LONGEST_NAME,
  openSampleSession,
  selectCharacter,
  sendMessage,
} from '../support/session.ts';
import { defineScenario } from './capture.ts';

async function zoomWithTwoFingers(locator) {
  const { x, y } = await getCenter(locator);
  const session = await locator.page().context().newCDPSession(locator.page());
  for (const [type, offsets] of [
    ['touchStart', [-30, 30]],
    ['touchMove', [-50, 50]],
    ['touchEnd', []],
  ]) {
    const touchPoints = offsets.map((offset, id) => ({ x: x + offset, y, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

defineScenario('messages', async (context) => {
  const { viewport, capturePage } = context;
  const { gm, joinPlayer } = await openSampleSession(context);
  const player = await joinPlayer('Player one', viewport);
  await (await joinPlayer('Player two')).close();
  await selectCharacter(gm, 'Player one', 1);
  await pressControl(gm, 'Save');
  await pressControl(player, 'Message the GM');
  await capturePage(player, 'playerEmpty');

  await pressControl(gm, 'Share an image');
  await choosePicture(gm, 'Choose photo');
  await pressControl(gm, 'Player one', 'switch');
  await capturePage(gm, 'recipients');
  await pressControl(gm, 'Send to 1 player');
  await capturePage(gm, 'shared');
  await pressControl(gm, 'Close');

  await sendMessage(player, 'While the others argue, I pocket the smallest gem.');
  await attachPicture(player);
  await sendMessage(player, 'Is this where we are?');
  await pressControl(gm, 'Messages 2', 'tab');
  await capturePage(gm, 'list');
  await pressControl(gm, /^Player one/);
  await sendMessage(gm, 'Close. The gem is warm to the touch.');
  await capturePage(gm, 'thread');
  await attachPicture(gm);
  await fillField(gm, 'Message', LONGEST_ALERT.text.repeat(3).slice(0, 480));
  await capturePage(gm, 'draft');
  await pressControl(gm, 'Open picture');
  await capturePage(gm, 'picture');
  await capturePage(player, 'playerThread');
  await pressControl(player, 'Back');
  await pressControl(player, 'Handouts');
  await capturePage(player, 'playerHandouts');
  await pressControl(player, /^Picture/);
  await gm.close();
  await capturePage(player, 'playerOffline');
  await zoomWithTwoFingers(player.getByLabel('Shared picture'));
  await capturePage(player, 'playerZoomed');
  for (const name of ['Back', 'Back', 'Message the GM']) await pressControl(player, name);
  await sendMessage(player, 'I put it back.');
  await capturePage(player, 'playerUnsent');
});

defineScenario('privateHandout', async (context) => {
  const { viewport, capturePage } = context;
  const { gm, joinPlayer } = await openSampleSession(context);
  const player = await joinPlayer(LONGEST_NAME, viewport);
  await capturePage(gm, 'longName');
  await pressControl(gm, 'Campaign', 'tab');
  await pressControl(gm, 'NPCs', 'tab');
  await pressControl(gm, /^(Abbess Ysolde|Captain Marrow)/);
  await capturePage(gm, 'button');
  await pressControl(gm, 'Send to chosen players');
  await pressControl(gm, LONGEST_NAME, 'switch');
  await capturePage(gm, 'recipients');
  await pressControl(gm, 'Send to 1 player');
  await player.getByText('1 new message').waitFor();
  await capturePage(player, 'playerUnread');
  await pressControl(player, '1 new message');
  await sendMessage(player, LONGEST_ALERT.text);
  await capturePage(player, 'playerThread');

  // A tablet shows the NPC in a pane.
  if (viewport !== VIEWPORTS.tablet) await pressControl(gm, 'Close');
  await pressControl(gm, 'Session', 'tab');
  await pressControl(gm, 'Messages 1', 'tab');
  await capturePage(gm, 'longThreadRow');
  for (const name of ['Back', 'Menu', 'Leave table']) await pressControl(player, name);
  await pressControl(gm, /Left just now/);
  await capturePage(gm, 'formerThread');
  await pressControl(gm, 'Delete conversation');
  await capturePage(gm, 'deleteThread');
});
