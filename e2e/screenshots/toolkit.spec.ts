import {
  listDefaultPinIds,
  parseTableText,
  saveCustomTable,
  setPin,
} from '@tableside/core/toolkit';
import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { createActiveCampaign } from '@tableside/test';
import { fillField, joinAsDisplay, pressControl, VIEWPORTS } from '../support/index.ts';
import { defineScenario, TV_VIEWPORT_NAMES } from './capture.ts';

const ENTRY_NAMES = {
  dnd5e: {
    panel: 'Cover',
    longPanel: 'Poisons',
    table: 'Tavern rumours',
    generator: 'NPC generator',
    document: 'Confusion',
  },
  pirateborg: {
    panel: 'Broken',
    longPanel: 'Conditions',
    table: 'Dockside rumours',
    generator: 'Pirate generator',
    document: 'Grenado',
  },
};

const LONG_TABLE_NAME = 'Everything that has ever washed ashore below the Widow’s Inn';
const LONG_TABLE_TEXT = Array.from(
  { length: 100 },
  (_, index) =>
    `${index * 10 + 1}-${index * 10 + 10} ${'A cask that holds 2d6 crabs. '.repeat(index === 0 ? 12 : 1)}`,
).join('\n');

function searchToolkit(gm, query) {
  return gm.getByRole('searchbox', { name: /^Search rules/ }).fill(query);
}

function openEntry(gm, name) {
  return pressControl(gm, new RegExp(`^${name}`));
}

async function closeEntry(gm) {
  if (gm.viewportSize().width < VIEWPORTS.tablet.width) await pressControl(gm, 'Back');
}

defineScenario('toolkit', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  const names = ENTRY_NAMES[system];

  await pressControl(gm, 'Toolkit', 'tab');
  await capturePage(gm, '01pinned');
  await openEntry(gm, names.panel);
  await capturePage(gm, '02panel');
  await closeEntry(gm);
  await openEntry(gm, names.generator);
  await capturePage(gm, '03generator');
  await closeEntry(gm);
  await openEntry(gm, names.table);
  await pressControl(gm, 'Roll d20');
  await capturePage(gm, '04table');
  await closeEntry(gm);

  await pressControl(gm, 'Rules', 'tab');
  await capturePage(gm, '05rules');
  await pressControl(gm, system === 'dnd5e' ? 'Spells' : 'Items', 'tab');
  await capturePage(gm, '06list');
  await pressControl(gm, 'Items', 'tab');
  await pressControl(gm, 'Type');
  await pressControl(gm, 'Weapon', 'checkbox');
  await capturePage(gm, '07filter');
  await pressControl(gm, /^Show \d+ items/);
  await pressControl(gm, 'Generators', 'tab');
  await openEntry(gm, 'Treasure generator');
  await capturePage(gm, '08treasure');
  await closeEntry(gm);

  await searchToolkit(gm, 'drown');
  await capturePage(gm, '09search');
  await searchToolkit(gm, 'xyzzy');
  await capturePage(gm, '10noMatch');
  await searchToolkit(gm, names.document);
  await openEntry(gm, names.document);
  await capturePage(gm, '11document');
  await closeEntry(gm);
  await searchToolkit(gm, 'Conditions');
  await openEntry(gm, 'Conditions');
  await pressControl(gm, 'Blinded', 'link');
  await capturePage(gm, '12reference');
  await pressControl(gm, 'Close');
  await closeEntry(gm);
  await searchToolkit(gm, '');

  await pressControl(gm, 'Tables', 'tab');
  await capturePage(gm, '13tables');
  await pressControl(gm, 'New table');
  await fillField(gm, 'Name', 'Things that the ferryman says when the fog comes off the bay');
  await fillField(gm, 'Results', '1-3 Nothing\n5-6 “Hands inside the boat.”');
  await pressControl(gm, 'Save table');
  await capturePage(gm, '14formError');
  await fillField(gm, 'Results', '1-4 Nothing\n5-6 “Hands inside the boat.”');
  await capturePage(gm, '15formPreview');
  await pressControl(gm, 'Save table');
  await capturePage(gm, '16customTable');
  await pressControl(gm, 'Edit table');
  await capturePage(gm, '17editTable');
  await pressControl(gm, 'Close');
  await pressControl(gm, 'Delete table');
  await gm.getByRole('button', { name: 'Undo' }).waitFor();
  await capturePage(gm, '18deletedTable');
});

defineScenario('toolkitSent', async ({ system, startTable, capturePage }) => {
  const table = await startTable({
    async seedData(core) {
      const { id: campaignId } = await createActiveCampaign(core, system);
      const content = parseTableText(LONG_TABLE_TEXT).table;
      await core.runCommand(saveCustomTable, { campaignId, name: LONG_TABLE_NAME, content });
    },
  });
  const { gm } = table;
  await table.joinPlayer('Player one');
  await pressControl(gm, 'Toolkit', 'tab');
  await pressControl(gm, 'Generators', 'tab');
  await capturePage(gm, 'generators');

  const entryNames = {
    longPanel: ENTRY_NAMES[system].longPanel,
    longTable: LONG_TABLE_NAME,
    encounter: 'Random encounter',
  };
  for (const [kind, name] of Object.entries(entryNames)) {
    await searchToolkit(gm, name);
    await openEntry(gm, name);
    if (kind === 'longTable') await pressControl(gm, /^1–10:/);
    await pressControl(gm, 'Send to display');
    await gm.getByRole('button', { name: 'Close handout' }).waitFor();
    await capturePage(gm, kind);
    await closeEntry(gm);
  }
});

defineScenario('toolkitEmpty', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({
    trialDay: 8,
    async seedData(core) {
      await createActiveCampaign(core, system);
      for (const entryId of await listDefaultPinIds(core.contentPacks[system])) {
        await core.runCommand(setPin, { system, entryId, isPinned: false });
      }
    },
  });
  await pressControl(gm, 'Toolkit', 'tab');
  await capturePage(gm, 'pinned');
  await pressControl(gm, 'Tables', 'tab');
  await capturePage(gm, 'locked');

  // Only D&D 5e has a list with two filters, which can exclude each other.
  if (system !== 'dnd5e') return;
  await pressControl(gm, 'Spells', 'tab');
  for (const [filter, option] of Object.entries({ Level: '9th', Class: 'Ranger' })) {
    await pressControl(gm, filter);
    await pressControl(gm, option, 'checkbox');
    await pressControl(gm, /^Show \d+ spells/);
  }
  await capturePage(gm, 'noFilterMatch');
});

defineScenario(
  'toolkitDisplay',
  async ({ system, viewport, startTable, capturePage }) => {
    const table = await startTable({
      viewport: VIEWPORTS.tablet,
      seedData: (core) => createActiveCampaign(core, system),
    });
    const display = await joinAsDisplay(
      await table.openDevice(viewport),
      await table.getInvitationUrl(),
    );
    await pressControl(table.gm, 'Toolkit', 'tab');

    for (const [kind, name] of Object.entries(ENTRY_NAMES[system])) {
      await searchToolkit(table.gm, name);
      await pressControl(table.gm, new RegExp(`^Send (a result of )?${name} to display`));
      const shownText = kind === 'generator' ? /^(Ancestry|Class):$/ : name;
      await display.getByText(shownText, { exact: true }).first().waitFor();
      await capturePage(display, kind);
    }
  },
  TV_VIEWPORT_NAMES,
);
