import { createStatblockHandout, findMonster } from '@tableside/core/bestiary';
import { resolveRollRequest } from '@tableside/core/dice';
import { showHandout, turnHandoutPage } from '@tableside/core/handouts';
import { saveJournalEntry } from '@tableside/core/journal';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { hostTable } from '../support/hostedTable.ts';
import { joinAsDisplay, joinAsPlayer, pressControl, VIEWPORTS } from '../support/index.ts';
import { defineScenario, TV_VIEWPORT_NAMES } from './capture.ts';

const MONSTER_IDS = {
  dnd5e: ['dnd5e:goblin', 'dnd5e:vampire'],
  pirateborg: ['pirateborg:bridal-jelly', 'pirateborg:the-infernal-kettle'],
};

const LONG_TITLE = 'Her Unspeakable Magnificence, the Dowager of Drowned Spires';

const LETTER = {
  kind: 'document',
  title: 'A water-stained letter',
  html: `<p>Come to the old lighthouse at <b>low tide</b>, and bring:</p>
    <ul><li>The silver key</li><li>A lantern with <i>green</i> glass</li></ul>
    <table><tr><th>Bell<th>Meaning<tr><td>Once<td>The way is clear<tr><td>Twice<td>Run</table>
    <blockquote>Burn this when you have read it.</blockquote>`,
};

const ATTACK = {
  label: 'Cutlass',
  expression: 'd20 + 4',
  caption: 'to hit',
  damage: [{ expression: 'd6 + 2', caption: 'slashing' }],
};

defineScenario(
  'handouts',
  async ({ system, viewport, startTable, capturePage }) => {
    const { core, campaign, invitationUrl } = await hostTable(system);
    const page = await (await startTable()).openDevice(viewport);
    if (viewport === VIEWPORTS.phone) await joinAsPlayer(page, invitationUrl, 'Player one');
    else await joinAsDisplay(page, invitationUrl);
    const [shortMonster, longMonster] = await Promise.all(
      MONSTER_IDS[system].map((id) => findMonster(core, id)),
    );

    async function captureHandout(name, handout) {
      await core.runCommand(showHandout, { campaignId: campaign.id, handout });
      await page.getByRole('heading', { name: handout.title ?? handout.name }).waitFor();
      await capturePage(page, name);
    }

    await captureHandout('letter', LETTER);
    await captureHandout('statblockLong', createStatblockHandout(longMonster));
    await core.runCommand(turnHandoutPage, { campaignId: campaign.id, step: 1 });
    await capturePage(page, 'statblockLongTurned');
    await captureHandout('longTitle', { ...LETTER, title: LONG_TITLE });
    await captureHandout('statblock', createStatblockHandout(shortMonster));
    await captureHandout('artLongName', { kind: 'art', name: LONG_TITLE, art: shortMonster.art });
    await captureHandout('art', { kind: 'art', name: longMonster.name, art: longMonster.art });
    core.rollLog.shareRoll(resolveRollRequest(ATTACK, (sideCount) => sideCount - 3));
    await capturePage(page, 'roll');
  },
  [...TV_VIEWPORT_NAMES, 'phone'],
);

defineScenario('handoutControls', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await pressControl(gm, 'Toolkit', 'tab');
  await gm
    .getByRole('button', { name: /^Send .* to display$/ })
    .first()
    .click();
  await gm.getByRole('button', { name: 'Close handout' }).waitFor();
  await capturePage(gm, 'banner');
  await pressControl(gm, /^What players see/);
  await capturePage(gm, 'preview');
});

defineScenario('handoutPages', async ({ system, viewport, startTable, capturePage }) => {
  const { gm } = await startTable({
    async seedData(core) {
      const campaign = await createSampleCampaign(core, system);
      const body = '<p>Come to the lighthouse at <b>low tide</b>.</p>'.repeat(80);
      const entry = { id: 'letter', campaignId: campaign.id, title: LETTER.title, body };
      await core.runCommand(saveJournalEntry, entry);
    },
  });
  await pressControl(gm, /^A water-stained letter/);
  for (const name of ['Send as handout', 'Show entry']) await pressControl(gm, name);
  await gm.getByRole('button', { name: 'Next page' }).waitFor();
  await capturePage(gm, 'banner');
  await pressControl(gm, 'Next page');
  // A tablet edits the entry in a pane.
  if (viewport !== VIEWPORTS.tablet) await pressControl(gm, 'Back');
  await pressControl(gm, /^What players see/);
  await capturePage(gm, 'preview');
});
