import { addTestMonsters, createActiveCampaign } from '@tableside/test';
import { expect, fillField, pressControl, test } from '../support/index.ts';

async function openFight(startTable, monsterIds = ['dnd5e:ogre']) {
  const { gm } = await startTable({
    seedData: async (core) => addTestMonsters(core, await createActiveCampaign(core), monsterIds),
  });
  await pressControl(gm, 'Combat', 'tab');
  return gm;
}

/** Enters 12. The click on the keypad comes first, because it waits for the sheet to open. */
async function enterAmount(gm) {
  await pressControl(gm, /^Damage or heal/);
  await pressControl(gm, '1');
  await gm.keyboard.press('2');
}

function getHitPoints(gm) {
  return gm.getByRole('button', { name: /^Damage or heal/ });
}

test('Enter deals the typed damage', async ({ startTable }) => {
  const gm = await openFight(startTable);
  await enterAmount(gm);

  await gm.keyboard.press('Enter');

  await expect(getHitPoints(gm)).toHaveText('47 / 59');
});

test('Enter deals the damage after a click on another control', async ({ startTable }) => {
  const gm = await openFight(startTable);
  await enterAmount(gm);
  await pressControl(gm, 'Ogre saved', 'checkbox');

  await gm.keyboard.press('Enter');

  await expect(getHitPoints(gm)).toHaveText('53 / 59');
});

test('a sheet takes the focus from the button behind it', async ({ startTable }) => {
  const gm = await openFight(startTable);

  await pressControl(gm, 'Fight options');

  await expect(gm.getByLabel('Fight options')).not.toBeFocused();
});

test('Enter in a field submits its form', async ({ startTable }) => {
  const gm = await openFight(startTable, []);
  await pressControl(gm, 'Add combatants');
  await pressControl(gm, 'By name');
  await fillField(gm, 'Name', 'Cart horse');

  await gm.keyboard.press('Enter');

  await expect(gm.getByRole('button', { name: /^Cart horse, initiative/ })).toBeVisible();
});

test('Enter after each initiative sets the order', async ({ startTable }) => {
  const gm = await openFight(startTable, ['dnd5e:ogre', 'dnd5e:goblin']);
  await pressControl(gm, 'Initiative');
  const fields = gm.getByRole('textbox');
  await fields.first().fill('31');
  await gm.keyboard.press('Enter');
  await fields.last().and(gm.locator(':focus')).fill('32');

  await gm.keyboard.press('Enter');

  await expect(gm.getByRole('button', { name: /, initiative/ })).toHaveText([/^32/, /^31/]);
});
