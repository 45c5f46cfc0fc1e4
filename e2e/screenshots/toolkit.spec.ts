import { listDefaultPinIds, setPin } from '@tableside/core/toolkit';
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

defineScenario('toolkit', async ({ system, viewport, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  const names = ENTRY_NAMES[system];
  const openEntry = (name) => pressControl(gm, new RegExp(`^${name}`));
  const closeEntry = async () => viewport.width < 900 && (await pressControl(gm, 'Back'));
  const fillSearchField = (query) =>
    gm.getByRole('searchbox', { name: /^Search rules/ }).fill(query);

  await pressControl(gm, 'Toolkit', 'tab');
  await capturePage(gm, '01pinned');
  await openEntry(names.panel);
  await capturePage(gm, '02panel');
  await closeEntry();
  await openEntry(names.generator);
  await capturePage(gm, '03generator');
  await closeEntry();
  await openEntry(names.table);
  await pressControl(gm, 'Roll d20');
  await capturePage(gm, '04table');
  await closeEntry();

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
  await openEntry('Treasure generator');
  await capturePage(gm, '08treasure');
  await closeEntry();

  await fillSearchField('drown');
  await capturePage(gm, '09search');
  await fillSearchField('xyzzy');
  await capturePage(gm, '10noMatch');
  await fillSearchField(names.document);
  await openEntry(names.document);
  await capturePage(gm, '11document');
  await closeEntry();
  await fillSearchField('Conditions');
  await openEntry('Conditions');
  await pressControl(gm, 'Blinded', 'link');
  await capturePage(gm, '12reference');
  await pressControl(gm, 'Close');
  await closeEntry();
  await fillSearchField('');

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
});

defineScenario('toolkitEmpty', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({
    async seedData(core) {
      await createActiveCampaign(core, system);
      for (const entryId of await listDefaultPinIds(core.contentPacks[system])) {
        await core.runCommand(setPin, { system, entryId, isPinned: false });
      }
    },
  });
  await pressControl(gm, 'Toolkit', 'tab');
  await capturePage(gm, 'pinned');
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
      await table.gm.getByRole('searchbox', { name: /^Search rules/ }).fill(name);
      await pressControl(table.gm, new RegExp(`^Send (a result of )?${name} to display`));
      const shownText = kind === 'generator' ? /^(Ancestry|Class):$/ : name;
      await display.getByText(shownText, { exact: true }).waitFor();
      await capturePage(display, kind);
    }
  },
  TV_VIEWPORT_NAMES,
);
