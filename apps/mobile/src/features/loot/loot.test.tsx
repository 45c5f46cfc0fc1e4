import { updateCharacter } from '@tableside/core/party';
import { addTestCharacter, addTestLoot } from '@tableside/test';
import { screen } from '@testing-library/react-native';
import {
  fillField,
  PHONE_WINDOW,
  pressControl,
  renderApp,
  TABLET_WINDOW,
} from '../../testing/index.ts';

async function seedData(core, campaign) {
  const mara = await addTestCharacter(core, campaign, 'Mara');
  await addTestCharacter(core, campaign, 'Borin');
  await addTestLoot(
    core,
    campaign,
    { name: 'Gold', qty: 25 },
    { name: 'Ruby', qty: 2, value: '50 gp', claimedBy: mara.id },
  );
}

async function renderLoot(options) {
  const app = await renderApp({ seedData, ...options });
  await pressControl('Loot', 'tab');
  return app;
}

/** Every roll has coins, gems, an art object and a magic item. */
async function openLootReview() {
  await renderLoot({ seedData: undefined });
  await pressControl('Roll loot');
  await pressControl(/0–4/);
}

test('a search without a match shows the empty state', async () => {
  await renderLoot();

  await fillField('Search loot', 'zeppelin');

  expect(await screen.findByText('Nothing here matches “zeppelin”.')).toBeOnTheScreen();
});

test('a row shows its value in the subtitle at fontScale 2', async () => {
  await renderLoot({ window: { ...PHONE_WINDOW, fontScale: 2 } });

  expect(await screen.findByText(/^100 gp · Mara/)).toBeOnTheScreen();
});

test('Add loot opens the unlock sheet after the trial', async () => {
  await renderLoot({ seedData: undefined, trialDay: 8 });

  await pressControl('Add loot');

  expect(await screen.findByRole('heading', { name: 'Unlock Tableside' })).toBeOnTheScreen();
});

test('Undo restores a deleted item', async () => {
  await renderLoot();
  await pressControl(/^Ruby/);
  await pressControl('Delete loot');

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /^Ruby/ })).toBeOnTheScreen();
});

test('added loot counts towards the party total', async () => {
  await renderLoot();
  await pressControl('Add loot');
  await fillField('Name', 'Pearl');
  await fillField('Quantity', '3');
  await fillField('Value each', '100');

  await pressControl('Save');

  expect(await screen.findByText('425 gp')).toBeOnTheScreen();
});

test('a claim moves the value to the character’s total', async () => {
  await renderLoot({ window: TABLET_WINDOW });
  await pressControl(/^Ruby/);

  await pressControl('Borin', 'radio');

  expect(await screen.findByRole('button', { name: 'Borin 100 gp' })).toBeOnTheScreen();
});

test('the detail of a single priced item omits Value each', async () => {
  await renderLoot({ seedData: (core, campaign) => addTestLoot(core, campaign, { value: '50' }) });

  await pressControl(/^Ruby/);
  await screen.findByText('Total');

  expect(screen.queryByText('Value each')).toBeNull();
});

test('the detail shows a bare Value each with its unit', async () => {
  await renderLoot({
    seedData: (core, campaign) => addTestLoot(core, campaign, { qty: 2, value: '50' }),
  });

  await pressControl(/^Ruby/);

  expect(await screen.findByText('50 gp')).toBeOnTheScreen();
});

test('the filter of a character without loot shows the empty message', async () => {
  await renderLoot();

  await pressControl('Borin 0 gp');

  expect(await screen.findByText('Borin has no loot yet.')).toBeOnTheScreen();
});

test('Split coins adds a share to each character’s total', async () => {
  await renderLoot();
  await pressControl('Split coins');

  await pressControl('Split into 2 shares');

  expect(await screen.findByRole('button', { name: 'Mara 112 gp 5 sp' })).toBeOnTheScreen();
});

test('a dead character starts without a share', async () => {
  async function seedDeadCharacter(core, campaign) {
    await seedData(core, campaign);
    const crow = await addTestCharacter(core, campaign, 'Crow');
    const draft = { ...crow, hp: 0, conditions: ['Dead'] };
    await core.runCommand(updateCharacter, { characterId: crow.id, draft });
  }
  await renderLoot({ seedData: seedDeadCharacter });

  await pressControl('Split coins');

  expect(await screen.findByRole('button', { name: 'Split into 2 shares' })).toBeOnTheScreen();
});

test('rolled loot is added with the changes from its review', async () => {
  await openLootReview();
  await pressControl(/^\w+ pieces/);
  await fillField('Name', 'Cursed coins');

  await pressControl('Add 4 items');

  expect(
    await screen.findByRole('button', { name: /^Cursed coins.*From a table/ }),
  ).toBeOnTheScreen();
});

test('an item that is removed in the review is not added', async () => {
  await openLootReview();
  await pressControl(/^\w+ pieces/);
  await pressControl(/^Remove \w+ pieces/);

  await pressControl('Add 3 items');
  await screen.findByText('Party total');

  expect(screen.queryByText(/ pieces/)).toBeNull();
});

test('adding rolled loot shows a toast with the item count', async () => {
  await openLootReview();

  await pressControl('Add 4 items');

  expect(await screen.findByText('4 items added to Loot')).toBeOnTheScreen();
});

test('Roll again replaces the reviewed items', async () => {
  await openLootReview();
  await pressControl(/^Remove \w+ pieces/);
  await screen.findByRole('button', { name: 'Add 3 items' });

  await pressControl('Roll again');

  expect(await screen.findByRole('button', { name: /^Remove \w+ pieces/ })).toBeOnTheScreen();
});

test('a rolled magic item has its type and rarity as notes', async () => {
  await openLootReview();

  expect(await screen.findByText(/^[\w ]+, (common|uncommon|rare)/)).toBeOnTheScreen();
});
