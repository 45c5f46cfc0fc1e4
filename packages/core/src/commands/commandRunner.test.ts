import { addTestCharacter, createActiveCampaign, openTestCore } from '@tableside/test';
import { expect, test } from 'vitest';
import { deleteCampaign, listCampaigns } from '../campaign/index.ts';
import { EMPTY_COMBAT } from '../combat/index.ts';
import { DAY_MS } from '../entitlement/index.ts';
import { defineCommand, TrialLockedError } from './index.ts';

async function openExpiredCore() {
  const core = await openTestCore();
  const campaign = await createActiveCampaign(core);
  core.services.clock.setTime(core.services.clock.now() + 7 * DAY_MS);
  return { core, campaign };
}

test('a create command is refused after the trial', async () => {
  const { core, campaign } = await openExpiredCore();

  await expect(addTestCharacter(core, campaign, 'Borin')).rejects.toThrow(TrialLockedError);
});

test('a delete command runs after the trial', async () => {
  const { core, campaign } = await openExpiredCore();

  await core.runCommand(deleteCampaign, campaign.id);

  expect(await listCampaigns(core.reader)).toEqual([]);
});

test('a create command runs after an unlock', async () => {
  const { core, campaign } = await openExpiredCore();

  await core.entitlement.setUnlocked(true);

  expect(await addTestCharacter(core, campaign, 'Borin')).toMatchObject({
    sheet: { name: 'Borin' },
  });
});

test('a change listener that rejects does not fail the command', async () => {
  const core = await openTestCore();
  core.changeBus.subscribe(() => Promise.reject(new Error('listener failed')));

  expect(await createActiveCampaign(core)).toMatchObject({ name: 'Test Campaign' });
});

const writeFight = defineCommand({
  topics: [],
  async execute({ written, previouslyWritten }, revision) {
    written.fight = { campaignId: 'campaign', revision, combat: EMPTY_COMBAT };
    return previouslyWritten.fight?.revision;
  },
});

test('a command receives what the previous command committed', async () => {
  const { runCommand } = await openTestCore();
  await runCommand(writeFight, 1);

  expect(await runCommand(writeFight, 2)).toEqual(1);
});

test('a command receives nothing from one that was rolled back', async () => {
  const { runCommand, services } = await openTestCore();
  services.sqlite.isDiskFull = true;
  await Promise.allSettled([runCommand(writeFight, 1)]);
  services.sqlite.isDiskFull = false;

  expect(await runCommand(writeFight, 1)).toBeUndefined();
});
