import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { createActiveCampaign } from '@tableside/test';
import { fillField, pressControl, VIEWPORTS } from '../support/index.ts';
import { defineScenario } from './capture.ts';

const MONSTER_NAMES = {
  dnd5e: ['Goblin', 'Lich'],
  pirateborg: ['Bridal Jelly', 'The Infernal Kettle'],
};

async function openMonster(gm, name) {
  await fillField(gm, 'Search monsters', name);
  await gm
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

defineScenario('bestiary', async ({ system, viewport, startTable, capturePage }) => {
  const table = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  const { gm } = table;
  const [shortName, longName] = MONSTER_NAMES[system];
  await pressControl(gm, 'Toolkit', 'tab');
  await pressControl(gm, /^Bestiary/);
  await capturePage(gm, 'list');
  await pressControl(gm, /^(Challenge|Threat)$/);
  await capturePage(gm, 'filter');
  await pressControl(gm, 'Close');
  await fillField(gm, 'Search monsters', 'zzzz');
  await capturePage(gm, 'noMatch');

  await openMonster(gm, shortName);
  await capturePage(gm, 'statblock');
  await pressControl(gm, /^Roll (Scimitar \+4|Trailing veil d4)/);
  await capturePage(gm, 'statblockRoll');
  if (viewport !== VIEWPORTS.tablet) await pressControl(gm, 'Back');

  await table.joinPlayer('Player one');
  await gm.getByRole('button', { name: 'Show players' }).waitFor({ state: 'hidden' });
  await openMonster(gm, longName);
  await pressControl(gm, 'Send as handout');
  await gm
    .getByText(/^(9th level|Built from)/)
    .last()
    .scrollIntoViewIfNeeded();
  await capturePage(gm, 'statblockSent');
  await pressControl(gm, 'Monster options');
  await capturePage(gm, 'menu');
  await pressControl(gm, /^Copy and edit/);
  await capturePage(gm, 'form');
  await gm.getByLabel(/^(Action|Attack|Special rule) 1 name/).scrollIntoViewIfNeeded();
  await capturePage(gm, 'formEntries');
  await gm.getByRole('textbox').last().scrollIntoViewIfNeeded();
  await capturePage(gm, 'formEnd');
});

defineScenario('bestiaryEmpty', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createActiveCampaign(core, system) });
  await pressControl(gm, 'Toolkit', 'tab');
  await pressControl(gm, /^Bestiary/);
  await pressControl(gm, /^System:/);
  await capturePage(gm, 'systemFilter');
  await pressControl(gm, 'Close');
  await pressControl(gm, 'Mine', 'checkbox');
  await capturePage(gm, 'noCustomMonsters');

  await pressControl(gm, 'New monster');
  await fillField(gm, 'HP', '0');
  await pressControl(gm, 'Save monster');
  await capturePage(gm, 'formError');
  await fillField(gm, 'Name', 'Her Unspeakable Magnificence, the Dowager of Drowned Spires');
  await fillField(gm, 'HP', '9999');
  await pressControl(gm, 'Save monster');
  await pressControl(gm, 'Show art');
  await capturePage(gm, 'longName');
  await pressControl(gm, 'Monster options');
  await capturePage(gm, 'customMenu');
  await pressControl(gm, /^Edit monster/);
  await capturePage(gm, 'edit');
  await pressControl(gm, 'Close');
  await pressControl(gm, 'Monster options');
  await pressControl(gm, /^Delete monster/);
  await gm.getByRole('button', { name: 'Undo' }).waitFor();
  await capturePage(gm, 'deleted');
});

defineScenario('bestiaryLocked', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({
    trialDay: 8,
    seedData: (core) => createActiveCampaign(core, system),
  });
  await pressControl(gm, 'Toolkit', 'tab');
  await pressControl(gm, /^Bestiary/);
  await capturePage(gm, 'list');

  await pressControl(gm, /^System:/);
  await gm.getByRole('radio', { checked: false }).click();
  await openMonster(gm, system === 'dnd5e' ? 'The Infernal Kettle' : 'Tarrasque');
  await capturePage(gm, 'otherSystem');
});

defineScenario('licences', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await pressControl(gm, 'Settings');
  await pressControl(gm, /^Licences/);
  await capturePage(gm, 'list');
});
