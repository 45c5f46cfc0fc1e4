import { updateSettings } from '@tableside/core/settings';
import { createActiveCampaign, startFaultProxy } from '@tableside/test';
import { startTestReceiver } from '../../apps/receiver/src/testing/testReceiver.ts';
import { pressControl } from '../support/index.ts';
import { submitTypedAddress } from '../support/session.ts';
import { defineScenario } from './capture.ts';

/** Runs in the page. It provides a camera whose picture is a gradient from dark to light. */
function installCamera() {
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d');
    const stream = canvas.captureStream();
    const gradient = context.createLinearGradient(0, 0, 0, canvas.height);
    gradient.addColorStop(0, '#2b2622');
    gradient.addColorStop(1, '#c9b79c');
    context.fillStyle = gradient;
    context.fillRect(0, 0, canvas.width, canvas.height);
    return stream;
  };
}

defineScenario('camera', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({
    async seedData(core) {
      await createActiveCampaign(core, system);
      await core.runCommand(updateSettings, { defaultSystem: system });
    },
  });
  await gm.evaluate(installCamera);
  await pressControl(gm, 'Session', 'tab');
  await pressControl(gm, 'Pair a Raspberry Pi');
  await gm.getByLabel('QR scanner').waitFor();
  await capturePage(gm, 'receiver');

  const { address, receiverCode } = await (await startTestReceiver()).readInvitation();
  const stalledProxy = await startFaultProxy(address.port);
  stalledProxy.setStalled(true);
  await submitTypedAddress(gm, { ...address, port: stalledProxy.port }, receiverCode);
  await gm.getByText('Pairing the TV').waitFor();
  await capturePage(gm, 'receiverPairing');
  await pressControl(gm, 'Close');

  await pressControl(gm, 'Campaign', 'tab');
  for (const name of ['Settings', /^Switch to Player Mode/, 'Switch']) await pressControl(gm, name);
  await gm.getByLabel('QR scanner').waitFor();
  await capturePage(gm, 'join');
  await pressControl(gm, 'Settings');
  await capturePage(gm, 'playerSettings');
});
