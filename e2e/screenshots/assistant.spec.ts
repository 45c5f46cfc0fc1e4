import { expect } from '@playwright/test';
import { createCompletion, startTestBackend } from '@tableside/backend/testing';
import { addExchange, describeRequest } from '@tableside/core/assistant';
import { getCannedResult } from '@tableside/dev/fakes';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { addTestCharacter, createActiveCampaign } from '@tableside/test';
import {
  choosePrintedPage,
  confirmCode,
  getBuildSettings,
  requestCode,
} from '../support/backend.ts';
import { fillField, pressControl } from '../support/index.ts';
import { defineScenario } from './capture.ts';

const LONG_EMAIL = 'thursday.evening.dungeon.masters.guild@subdomain.example.test';
const LONG_NAME = 'The Lantern Widow of the Nine Drowned Parishes of Saltmarrow';

async function startWithBackend({ system, startTable, capturePage }, options = {}) {
  const backend = await startTestBackend();
  const { gm } = await startTable({
    seedData: (core) => createSampleCampaign(core, system),
    buildSettings: getBuildSettings(backend),
    ...options,
  });

  async function captureWithText(text, name) {
    await gm.getByText(text).last().waitFor();
    await capturePage(gm, name);
  }

  return { backend, gm, captureWithText };
}

async function openAssistant(gm) {
  await pressControl(gm, 'Toolkit', 'tab');
  await pressControl(gm, 'AI assistant');
}

/** A mode is a chip on a phone and a row on a tablet. */
async function selectMode(gm, modeLabel) {
  await gm.getByText(modeLabel, { exact: true }).last().click();
}

async function sendMessage(gm, modeLabel, text) {
  await selectMode(gm, modeLabel);
  await fillField(gm, 'Message', text);
  await pressControl(gm, 'Send for 1 token');
}

defineScenario('assistant', async (context) => {
  async function seedData(core) {
    const campaign = await createActiveCampaign(core, context.system);
    for (const name of ['Mara', 'Borin', 'Elowen']) await addTestCharacter(core, campaign, name);
  }
  const { backend, gm, captureWithText } = await startWithBackend(context, { seedData });
  await openAssistant(gm);
  await captureWithText('25 free tokens', 'signedOut');
  await selectMode(gm, 'Scan');
  await captureWithText('Photograph a page', 'emptyScan');
  await pressControl(gm, 'Sign in');
  await captureWithText('Email me a code', 'signInEmail');
  await requestCode(gm);
  await captureWithText('Confirm code', 'signInCode');
  await pressControl(gm, 'Send a new code');
  await captureWithText('A new code is on its way', 'signInResent');
  await confirmCode(gm, backend);

  await sendMessage(gm, 'Rules', 'What happens at 0 HP?');
  await captureWithText('Check the source', 'rules');
  const releaseResponses = backend.model.holdResponses();
  await sendMessage(gm, 'Encounter', 'Undead in a flooded crypt');
  await captureWithText('Thinking…', 'thinking');
  releaseResponses();
  await captureWithText('Save encounter', 'encounter');
  // The difficulty field makes the composer taller, which must not cover the latest answer.
  await selectMode(gm, 'Rules');
  await selectMode(gm, 'Encounter');
  await expect(gm.getByText('Save encounter')).toBeInViewport();
  await sendMessage(gm, 'Monster', 'Something drowned that lures travellers');
  await captureWithText('Review and save', 'monster');
  await pressControl(gm, /^View /);
  await captureWithText('Statblock', 'monsterStatblock');
  await pressControl(gm, 'Close');
  await pressControl(gm, 'Save encounter');
  await pressControl(gm, 'Review and save');
  await captureWithText('Save monster', 'monsterReview');
  await pressControl(gm, 'Save monster');
  await captureWithText('In your Bestiary', 'saved');

  await selectMode(gm, 'Scan');
  await pressControl(gm, 'Scan sheet');
  await captureWithText('Choose photo', 'scan');
  const scanGate = Promise.withResolvers();
  await gm.route('**/ai', (route) => scanGate.promise.then(() => route.continue()));
  await choosePrintedPage(gm, ['Eggs, flour and two lemons']);
  await captureWithText('Reading the page', 'scanReading');
  scanGate.resolve();
  await captureWithText('Nothing could be read', 'scanFailed');
  await choosePrintedPage(gm, ['Name: Juno Pike', 'Class: Sorcerer', 'Level: 3', 'Max HP: 17']);
  await captureWithText('Review character', 'scanReview');
  await pressControl(gm, 'Close');
  await pressControl(gm, 'Discard');

  backend.model.setResponse(createCompletion({ passageNumbers: [], answer: 'Unknown.' }));
  await sendMessage(gm, 'Rules', 'Can a resting character who is also a teapot do it? '.repeat(4));
  await captureWithText('Edit message', 'noMatchingRules');
  backend.model.setResponse({ status: 503, body: {} });
  await sendMessage(gm, 'Rules', 'How does resting work?');
  await captureWithText('AI busy, try again', 'busy');
  await backend.database.queryRows('update profiles set token_balance = 0');
  await pressControl(gm, 'Try again');
  await gm.getByText('You’re out of tokens').waitFor();
  await sendMessage(gm, 'Rules', 'How does resting work?');
  await captureWithText('$1.99', 'outOfTokens');
  await pressControl(gm, 'Buy 50 tokens for $1.99');
  await captureWithText('Waiting for the payment', 'purchasePending');
  backend.stripe.payOpenSessions();
  await captureWithText('Purchase complete', 'purchaseComplete');
  await pressControl(gm, 'Close');

  await backend.close();
  await captureWithText('You’re offline', 'offline');
});

defineScenario('account', async (context) => {
  const { backend, gm, captureWithText } = await startWithBackend(context, { trialDay: 5 });
  await pressControl(gm, 'Loot', 'tab');
  await pressControl(gm, 'Roll loot');
  await captureWithText('Describe the treasure', 'lootSources');
  await pressControl(gm, /Describe the treasure/);
  await requestCode(gm, LONG_EMAIL);
  await fillField(gm, 'Six-digit code', '12');
  await pressControl(gm, 'Confirm code');
  await captureWithText('Enter the six digits', 'signInError');
  await confirmCode(gm, backend, LONG_EMAIL);
  await captureWithText('Whose treasure is it?', 'aiLoot');
  await pressControl(gm, 'Generate for 1 token');
  await captureWithText('Review loot', 'aiLootReview');
  await pressControl(gm, 'Close');

  await backend.database.queryRows('update profiles set token_balance = 123456');
  await pressControl(gm, 'Settings');
  await gm.getByText('Delete account').scrollIntoViewIfNeeded();
  await captureWithText('Delete account', 'settings');
  await pressControl(gm, 'Delete account');
  await captureWithText('Delete your account?', 'deletion');
  await pressControl(gm, 'Cancel');
  await pressControl(gm, /^Trial/);
  await captureWithText('Unlock for $19.99', 'unlock');
  await pressControl(gm, 'Unlock for $19.99');
  await gm.getByText('Waiting for the payment').waitFor();
  backend.stripe.sessions[0].status = 'expired';
  await captureWithText('Purchase cancelled', 'unlockCancelled');
  await pressControl(gm, 'Unlock for $19.99');
  await gm.getByText('Waiting for the payment').waitFor();
  backend.stripe.payOpenSessions();
  await captureWithText('Every feature is yours', 'unlocked');
});

/** Stores the results of every mode but Rules, with the longest names. */
async function addExtremeExchanges(core, { id: campaignId, system }) {
  async function addResult(fields, getOverrides) {
    const request = { system, prompt: LONG_NAME, difficulty: 'deadly', ...fields };
    const result = getCannedResult(request);
    await core.runCommand(addExchange, {
      campaignId,
      requestText: describeRequest(request),
      result: { ...result, ...getOverrides(result) },
    });
  }
  const name = LONG_NAME;
  await addResult({ mode: 'encounter' }, ({ entries }) => ({
    name,
    entries: entries.map((entry) => ({ ...entry, count: 12 })),
  }));
  await addResult({ mode: 'monster' }, ({ statblock }) => ({
    statblock: { ...statblock, name, hp: 999 },
  }));
  await addResult({ mode: 'scan', subject: 'statblock' }, () => ({
    draft: { system, hp: 12, unreadFields: ['name'], unreadText: [] },
  }));
  await addResult({ mode: 'scan', subject: 'character' }, () => ({ name }));
  await addResult({ mode: 'loot' }, ({ items }) => ({
    items: [{ name, qty: 6, value: '1,250,000 silver', notes: '' }, ...items],
  }));
}

defineScenario('assistantLocked', async (context) => {
  const { gm, captureWithText } = await startWithBackend(context, {
    trialDay: 8,
    seedData: async (core) =>
      addExtremeExchanges(core, await createActiveCampaign(core, context.system)),
  });

  // The card moves when the font scale changes, so the scroll is repeated.
  async function captureCard(locator, name) {
    const intervalId = await locator.evaluate((element) =>
      setInterval(() => element.scrollIntoView({ block: 'center' }), 50),
    );
    await context.capturePage(gm, name);
    await gm.evaluate((id) => clearInterval(id), intervalId);
  }

  await openAssistant(gm);
  await captureWithText('1,250,000', 'loot');
  await captureCard(gm.getByText('Name not read'), 'scans');
  await captureCard(gm.getByText(LONG_NAME, { exact: true }).last(), 'character');
  await captureCard(gm.getByRole('button', { name: /^View / }), 'monster');
  await selectMode(gm, 'Encounter');
  await captureWithText('Add your party', 'noParty');
  await captureCard(gm.getByText(/^12 × /).first(), 'encounter');
  await captureCard(gm.getByText(LONG_NAME, { exact: true }).first(), 'encounterName');
  await selectMode(gm, 'Rules');
  await fillField(gm, 'Message', LONG_NAME.repeat(9));
  await captureWithText('characters or fewer', 'tooLong');
  await pressControl(gm, 'Save encounter');
  await pressControl(gm, 'Restore');
  await captureWithText('No earlier purchase', 'restore');
});

defineScenario('noBackend', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await openAssistant(gm);
  await capturePage(gm, 'assistant');
  await pressControl(gm, 'Back to the Toolkit');
  await pressControl(gm, 'Campaign', 'tab');
  await pressControl(gm, 'Party', 'tab');
  await pressControl(gm, 'Scan sheet');
  await capturePage(gm, 'scan');
  await pressControl(gm, 'Close');
  await pressControl(gm, 'Settings');
  await pressControl(gm, /^Trial/);
  await capturePage(gm, 'unlock');
});
