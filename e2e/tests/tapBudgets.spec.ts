import { addTestMonsters, createActiveCampaign } from '@tableside/test';
import { expect, fillField, getCenterColor, pressControl, test } from '../support/index.ts';

/** Opens `tabName` on a phone, in a campaign whose fight has `monsterIds`. */
async function openTab(startTable, tabName, monsterIds = []) {
  const table = await startTable({
    hasSafeAreas: true,
    async seedData(core) {
      const campaign = await createActiveCampaign(core);
      if (monsterIds.length > 0) await addTestMonsters(core, campaign, monsterIds);
    },
  });
  await pressControl(table.gm, tabName, 'tab');
  return table;
}

/** Returns the number of pointer presses that `page` receives during `performAction`. */
async function countTaps(page, performAction) {
  const counterHandle = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    addEventListener('pointerdown', () => counter.tapCount++, { capture: true });
    return counter;
  });
  await performAction();
  return counterHandle.evaluate(({ tapCount }) => tapCount);
}

test('Blank takes one tap from any tab', async ({ startTable }) => {
  const { gm, joinDisplay } = await openTab(startTable, 'Session');
  const displayBody = (await joinDisplay()).locator('body');
  const tapCounts = [];

  for (const tabName of ['Canvas', 'Combat', 'Toolkit', 'Campaign', 'Session']) {
    await pressControl(gm, tabName, 'tab');
    await expect.poll(() => getCenterColor(displayBody)).not.toBe('#000000');
    tapCounts.push(await countTaps(gm, () => pressControl(gm, 'Blank', 'switch')));
    await expect.poll(() => getCenterColor(displayBody)).toBe('#000000');
    await pressControl(gm, 'Blank', 'switch');
  }

  expect(tapCounts).toEqual([1, 1, 1, 1, 1]);
});

test('the next turn takes one tap', async ({ startTable }) => {
  const { gm } = await openTab(startTable, 'Combat', ['dnd5e:goblin', 'dnd5e:ogre']);
  const secondRow = gm.getByRole('button', { name: /, initiative/ }).nth(1);
  await pressControl(gm, 'Start fight');

  const tapCount = await countTaps(gm, () => pressControl(gm, /^Next: /));

  await expect(secondRow).toHaveAttribute('aria-selected', 'true');
  expect(tapCount).toBe(1);
});

test('the active monster’s attack with its damage takes one tap', async ({ startTable }) => {
  const { gm } = await openTab(startTable, 'Combat', ['dnd5e:goblin']);
  await pressControl(gm, 'Start fight');

  const tapCount = await countTaps(gm, () => pressControl(gm, 'Scimitar +4'));

  await expect(gm.getByLabel(/Scimitar: \d+ to hit, \d+ slashing/)).toBeVisible();
  expect(tapCount).toBe(1);
});

test('sending a panel to the display takes one tap', async ({ startTable }) => {
  const { gm, joinDisplay } = await openTab(startTable, 'Toolkit');
  const display = await joinDisplay();

  const tapCount = await countTaps(gm, () => pressControl(gm, 'Send Cover to display'));

  await expect(display.getByRole('article', { name: 'Cover' })).toBeVisible();
  expect(tapCount).toBe(1);
});

test('sending an open statblock to the display takes one tap', async ({ startTable }) => {
  const { gm, joinDisplay } = await openTab(startTable, 'Toolkit');
  const display = await joinDisplay();
  await pressControl(gm, /^Bestiary/);
  await fillField(gm, 'Search monsters', 'goblin');
  await pressControl(gm, /^Goblin/);

  const tapCount = await countTaps(gm, () => pressControl(gm, 'Send as handout'));

  await expect(display.getByRole('article', { name: 'Goblin' })).toBeVisible();
  expect(tapCount).toBe(1);
});

test('12 damage to one combatant takes at most four taps', async ({ startTable }) => {
  const { gm } = await openTab(startTable, 'Combat', ['dnd5e:ogre']);

  const tapCount = await countTaps(gm, async () => {
    for (const name of [/^Damage or heal Ogre/, '1', '2', 'Damage']) await pressControl(gm, name);
  });

  await expect(gm.getByLabel(/47 of 59 HP/)).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(4);
});

test('adding six goblins with initiative takes at most five taps', async ({ startTable }) => {
  const { gm } = await openTab(startTable, 'Combat');

  const tapCount = await countTaps(gm, async () => {
    await pressControl(gm, 'Add combatants');
    await gm.getByLabel('Search monsters', { exact: true }).click();
    await gm.keyboard.type('goblin');
    await pressControl(gm, /^Goblin/);
    await pressControl(gm, '6', 'radio');
    await pressControl(gm, 'Add to combat');
  });

  await expect(gm.getByLabel(/^Goblin \d, initiative \d+/)).toHaveCount(6);
  expect(tapCount).toBeLessThanOrEqual(5);
});

test('27 damage to five targets, two of whom saved, takes at most eleven taps', async ({
  startTable,
}) => {
  const { gm } = await openTab(startTable, 'Combat', Array(5).fill('dnd5e:ogre'));

  const tapCount = await countTaps(gm, async () => {
    await pressControl(gm, 'Select targets');
    for (const suffix of ['1', '2', '3', '4', '5', '1 saved', '2 saved']) {
      await pressControl(gm, `Ogre ${suffix}`, 'checkbox');
    }
    for (const name of ['2', '7', 'Damage']) await pressControl(gm, name);
  });

  await expect(gm.getByLabel(/Ogre [12], 46 of|Ogre [345], 32 of/)).toHaveCount(5);
  expect(tapCount).toBeLessThanOrEqual(11);
});
