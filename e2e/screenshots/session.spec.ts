import { createActiveCampaign } from '@tableside/test';
import { startTestReceiver } from '../../apps/receiver/src/testing/testReceiver.ts';
import { fillField, pressControl } from '../support/index.ts';
import { openSampleSession, selectCharacter, submitTypedAddress } from '../support/session.ts';
import { defineScenario } from './capture.ts';

defineScenario('sessionEmpty', async ({ system, startTable, capturePage }) => {
  const addresses = [{ interfaceName: 'en0', address: 'table.test' }];
  const { gm, joinPlayer } = await startTable({
    addresses,
    seedData: (core) => createActiveCampaign(core, system),
  });
  await pressControl(gm, 'Session', 'tab');
  for (const segment of ['Messages', 'Alerts', 'X-card', 'Pairing']) {
    await pressControl(gm, segment, 'tab');
    await capturePage(gm, segment.toLowerCase());
  }
  await pressControl(gm, 'Share an image');
  await capturePage(gm, 'share');
  await pressControl(gm, 'Close');
  await pressControl(gm, 'Blank', 'switch');
  await pressControl(gm, /^What players see/);
  await capturePage(gm, 'previewBlanked');
  await pressControl(gm, 'Pair a display');
  await pressControl(gm, 'Blank', 'switch');
  await pressControl(gm, 'Pair a Raspberry Pi');
  await capturePage(gm, 'receiver');
  const { address } = await (await startTestReceiver()).readInvitation();
  await submitTypedAddress(gm, address, '000000');
  await gm.getByText('That is not the code on the TV').waitFor();
  await capturePage(gm, 'receiverRefused');
  await pressControl(gm, 'Close');

  await (await joinPlayer('Player one')).close();
  addresses[0].address = '192.0.2.20';
  await gm.getByText('Your address has changed').waitFor();
  await capturePage(gm, 'addressChanged');
  await pressControl(gm, 'Show the code');
  await joinPlayer('Player one');
  await gm.getByRole('button', { name: 'End session' }).scrollIntoViewIfNeeded();
  await capturePage(gm, 'reattach');
  await pressControl(gm, /^Player one \(2\)/);
  await capturePage(gm, 'reattachSheet');
  await pressControl(gm, 'Close');
  await pressControl(gm, 'End session');
  await capturePage(gm, 'end');
  addresses.pop();
  await pressControl(gm, 'End session');
  await gm.getByText('Join a local network or hotspot').waitFor();
  await capturePage(gm, 'noNetwork');
});

defineScenario('session', async (context) => {
  const { viewport, capturePage } = context;
  const { gm, joinPlayer } = await openSampleSession(context);
  const player = await joinPlayer('Player one', viewport);
  await joinPlayer('Player two');
  await selectCharacter(gm, 'Player two', 1);
  await pressControl(gm, 'Save');
  await selectCharacter(gm, 'Player one', 2);
  await capturePage(gm, 'device');
  await pressControl(gm, 'Save');
  await pressControl(gm, 'Combat', 'tab');
  await capturePage(player, 'playerLinked');
  do {
    await pressControl(gm, /^Next: /);
    await capturePage(player, 'playerNext');
  } while (await player.getByText('You’re next').isHidden());
  do {
    await pressControl(gm, /^Next: /);
    await capturePage(player, 'playerTurn');
  } while (await player.getByText('Your turn').isHidden());
  await pressControl(gm, 'Session', 'tab');
  await pressControl(gm, /^Ask for initiative/);
  await capturePage(gm, 'devices');
  await capturePage(player, 'playerInitiative');
  await pressControl(player, 'Send initiative');
  await capturePage(player, 'playerInitiativeError');
  await pressControl(gm, 'Stop asking');

  await pressControl(gm, 'Alerts', 'tab');
  await capturePage(gm, 'alertPresets');
  await gm
    .getByRole('button', { name: /^Edit: / })
    .first()
    .click();
  await capturePage(gm, 'alertPreset');
  await pressControl(gm, 'Close');
  await pressControl(gm, 'New alert');
  await fillField(gm, 'Text', 'Turn back while the water is still.');
  await fillField(gm, 'Speaker', 'A voice from the pool');
  await pressControl(gm, 'Warning', 'radio');
  await pressControl(gm, '30 s', 'radio');
  await capturePage(gm, 'alertComposer');
  await pressControl(gm, 'Push');
  await capturePage(gm, 'alertPushed');

  await pressControl(gm, 'Take a break');
  await capturePage(gm, 'breakStart');
  await pressControl(gm, 'Start break');
  await pressControl(player, 'Ready', 'radio');
  await gm.getByText('1 of 2 ready').last().waitFor();
  await capturePage(gm, 'breakRunning');
  await pressControl(player, 'X-card');
  await capturePage(player, 'playerBreak');
  await pressControl(gm, 'Acknowledge');
  await pressControl(gm, 'End break');
  await capturePage(gm, 'breakOver');
  await pressControl(gm, 'Play on');
  await pressControl(gm, 'X-card', 'tab');
  await pressControl(gm, 'Show sender');
  await pressControl(player, 'X-card');
  await capturePage(gm, 'xCard');
  await pressControl(gm, 'Acknowledge');
  await pressControl(gm, 'Clear log');
  await capturePage(gm, 'xCardClear');
});

defineScenario('sessionLocked', async (context) => {
  const { capturePage } = context;
  const { gm, joinPlayer } = await openSampleSession(context, { trialDay: 8 });
  await joinPlayer('Player one');
  await capturePage(gm, 'pairing');
  await pressControl(gm, 'Alerts', 'tab');
  await capturePage(gm, 'alerts');
  await pressControl(gm, 'Take a break');
  await gm.getByRole('dialog', { name: 'Unlock Tableside' }).waitFor();
  await capturePage(gm, 'unlock');
  await pressControl(gm, 'Close');
  await pressControl(gm, /^Messages/, 'tab');
  await pressControl(gm, /^Player one/);
  await capturePage(gm, 'thread');
});
