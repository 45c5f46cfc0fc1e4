import { startJsonServer, startTestBackend } from '@tableside/backend/testing';
import { createActiveCampaign } from '@tableside/test';
import {
  choosePrintedPage,
  confirmCode,
  getBuildSettings,
  requestCode,
} from '../support/backend.ts';
import { expect, pressControl, test } from '../support/index.ts';

const seedData = (core) => createActiveCampaign(core);

test('the desktop app scans a sheet through the real backend', async ({ startTable }) => {
  const backend = await startTestBackend();
  const { gm } = await startTable({ seedData, buildSettings: getBuildSettings(backend) });
  await pressControl(gm, 'Party', 'tab');
  await pressControl(gm, 'Scan sheet');
  await requestCode(gm);
  await confirmCode(gm, backend);

  await choosePrintedPage(gm, ['Name: Mara Vell', 'Max HP: 21']);

  await expect(gm.getByRole('textbox', { name: 'Max HP' })).toHaveValue('21');
});

test('a paid checkout unlocks the desktop app', async ({ startTable }) => {
  const backend = await startTestBackend();
  const { gm } = await startTable({
    seedData,
    trialDay: 8,
    buildSettings: getBuildSettings(backend),
  });
  await pressControl(gm, 'NPCs', 'tab');
  await pressControl(gm, 'Add NPC');
  const paymentPage = gm.waitForEvent('popup');
  await pressControl(gm, 'Unlock for $19.99');
  await (await paymentPage).close();

  backend.stripe.payOpenSessions();

  await expect(gm.getByRole('heading', { name: 'Unlock Tableside' })).toBeHidden();
  await pressControl(gm, 'Settings');
  await expect(gm.getByText('Unlocked', { exact: true })).toBeVisible();
});

test('the desktop app reports a failure to Sentry without its message', async ({ startTable }) => {
  const envelopes = [];
  const sentryUrl = await startJsonServer((_request, body) => ({ body: envelopes.push(body) }));
  const sentryDsn = `http://key@${sentryUrl.host}/1`;
  const buildSettings = { ...getBuildSettings(await startTestBackend()), sentryDsn };
  const { gm } = await startTable({ seedData, trialDay: 8, buildSettings });
  await pressControl(gm, 'NPCs', 'tab');
  await pressControl(gm, 'Add NPC');
  await gm.evaluate(() => {
    window.open = () => {
      throw new RangeError('The innkeeper is the traitor');
    };
  });

  await pressControl(gm, 'Unlock for $19.99');

  await expect.poll(() => envelopes).toEqual([expect.stringContaining('"type":"RangeError"')]);
  expect(envelopes[0]).not.toMatch(/innkeeper|breadcrumbs|"request"|secret/);
});
