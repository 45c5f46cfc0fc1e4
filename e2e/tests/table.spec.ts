import { addTestMonsters, createActiveCampaign, createTestScene } from '@tableside/test';
import {
  dragThroughCanvasCenter,
  expect,
  fillField,
  getCenterColor,
  pressControl,
  test,
  VIEWPORTS,
} from '../support/index.ts';

const INK_COLOR = '#2a1f16';

async function createCampaignAsNewUser(gm, name, systemName) {
  await pressControl(gm, 'I’m the game master');
  await pressControl(gm, 'New campaign');
  await fillField(gm, 'Name', name);
  await pressControl(gm, systemName, 'radio');
  await pressControl(gm, 'Create campaign');
}

async function openLiveCanvas(startTable) {
  const table = await startTable({
    seedData: async (core) =>
      createTestScene(core, await createActiveCampaign(core), { live: true }),
  });
  await pressControl(table.gm, 'Canvas', 'tab');
  return { gm: table.gm, display: await table.joinDisplay() };
}

async function expectInkOnScene(display) {
  await expect.poll(() => getCenterColor(display.getByLabel('Scene'))).toBe(INK_COLOR);
}

test('acceptance 1: a new Pirate Borg campaign is listed in the Pirate Borg theme', async ({
  startTable,
}) => {
  const { gm } = await startTable();

  await createCampaignAsNewUser(gm, 'The Drowned Bell', 'Pirate Borg');
  await pressControl(gm, 'All campaigns');

  await expect(gm.getByRole('button', { name: /^The Drowned Bell, Pirate Borg/ })).toBeVisible();
  await expect(gm.getByRole('button', { name: 'New campaign' })).toHaveCSS(
    'background-color',
    'rgb(79, 224, 192)',
  );
});

test('acceptance 2: a stroke appears on the display before pen-up', async ({ startTable }) => {
  const { gm, display } = await openLiveCanvas(startTable);

  await dragThroughCanvasCenter(gm);

  await expectInkOnScene(display);
});

test('acceptance 3: Blank shows black until it is turned off', async ({ startTable }) => {
  const { gm, display } = await openLiveCanvas(startTable);
  await dragThroughCanvasCenter(gm);
  await gm.mouse.up();

  await pressControl(gm, 'Blank', 'switch');
  await expect.poll(() => getCenterColor(display.locator('body'))).toBe('#000000');

  await pressControl(gm, 'Blank', 'switch');
  await expectInkOnScene(display);
});

test('acceptance 4: a revealed goblin has a health band in place of HP', async ({ startTable }) => {
  const table = await startTable({
    seedData: async (core) =>
      addTestMonsters(core, await createActiveCampaign(core), ['dnd5e:goblin']),
  });
  const player = await table.joinPlayer('Player one');

  await pressControl(table.gm, 'Combat', 'tab');
  await pressControl(table.gm, /^Goblin, initiative/);
  await expect(player.getByText('Goblin')).toHaveCount(0);
  await pressControl(table.gm, 'Reveal to players', 'switch');

  await expect(player.getByRole('listitem')).toHaveText(['GoblinHealthy']);
});

test('the display page runs outside a secure context', async ({ startTable }) => {
  const { display } = await openLiveCanvas(startTable);

  expect(await display.evaluate(() => window.isSecureContext)).toBe(false);
});

test('a browser can correct a mistyped code', async ({ startTable }) => {
  const table = await startTable({ seedData: createActiveCampaign });
  const display = await table.openDevice(VIEWPORTS.tv720);
  await display.goto(new URL(await table.getInvitationUrl()).origin);
  await fillField(display, 'Code', '000000');
  await pressControl(display, 'Continue');
  await pressControl(display, /This is the table display/);
  await expect(display.getByRole('alert')).toContainText('That code is not this table’s');

  await fillField(display, 'Code', (await table.getAddress()).sessionCode);
  await pressControl(display, 'Continue');

  await expect(display.getByRole('heading', { name: 'Test Campaign' })).toBeVisible();
});

test('a first session is unchanged after a restart', async ({ startTable }) => {
  const table = await startTable();
  const { gm } = table;
  await createCampaignAsNewUser(gm, 'The Sunken Crown', 'D&D 5e');
  const display = await table.joinDisplay();
  await pressControl(gm, 'Canvas', 'tab');
  await pressControl(gm, 'New scene');
  await pressControl(gm, 'Live', 'switch');
  await dragThroughCanvasCenter(gm);
  await gm.mouse.up();
  await pressControl(gm, 'Blank', 'switch');
  await pressControl(gm, 'Combat', 'tab');
  await pressControl(gm, 'Add combatants');
  await fillField(gm, 'Search monsters', 'goblin');
  for (const name of [
    /^Goblin/,
    'Add to combat',
    'Start fight',
    /^Damage or heal/,
    '4',
    'Damage',
    'Reveal all',
  ]) {
    await pressControl(gm, name);
  }
  await expect(gm.getByText('all revealed')).toBeVisible();

  await table.restart();
  await expect(gm.getByRole('switch', { name: 'Blank' })).toBeChecked();
  await pressControl(gm, 'Blank', 'switch');

  await expect(display.getByLabel('Goblin, Bloodied, active')).toBeVisible();
  await expectInkOnScene(display);
});

for (const chunkName of ['renderPage', 'documentRenderer']) {
  test(`the display downloads ${chunkName} again after a failure`, async ({ startTable }) => {
    const table = await startTable({ seedData: createActiveCampaign });
    const display = await table.openDevice(VIEWPORTS.tv720);
    const chunkUrl = `**/${chunkName}-*.js`;
    await display.route(chunkUrl, (route) => route.abort(), { times: 1 });
    const pendingResponse = display.waitForResponse(chunkUrl);

    await display.goto(await table.getInvitationUrl(), { waitUntil: 'commit' });

    expect((await pendingResponse).status()).toBe(200);
  });
}
