import { addTestCharacter, addTestLoot, createActiveCampaign, openTestCore } from '@tableside/test';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getGameSystem } from '../gameSystems/index.ts';
import { deleteCharacter, restoreCharacter } from '../party/index.ts';
import {
  formatMoney,
  getLootAmount,
  isCoinItem,
  listLoot,
  parseMoney,
  revertLootChange,
  splitCoins,
} from './index.ts';

const { currency } = getGameSystem('dnd5e').party;

async function createParty(...items) {
  const core = await openTestCore();
  const campaign = await createActiveCampaign(core);
  const characterIds = [];
  for (const name of ['Mara', 'Borin', 'Elowen']) {
    characterIds.push((await addTestCharacter(core, campaign, name)).id);
  }
  await addTestLoot(core, campaign, ...items);

  async function listClaims(claimedBy) {
    const loot = await listLoot(core.reader, campaign.id);
    return loot
      .filter((item) => item.claimedBy === claimedBy)
      .map(({ name, value }) => `${name}: ${value}`);
  }

  const runSplit = () => core.runCommand(splitCoins, { campaignId: campaign.id, characterIds });
  return { core, campaign, characterId: characterIds[0], listClaims, runSplit };
}

test.each([
  ['50 gp', 5000],
  ['50', 5000],
  [' 50GP. ', 5000],
  ['50 gold pieces', 5000],
  ['50 gp each', 5000],
  ['1,250 gp', 125_000],
  ['1.250 gp', 125_000],
  ['1\u00a0250 gp', 125_000],
  ['2.5 gp', 250],
  ['2,5 gp', 250],
  ['3 gp, 5 sp and 2 cp', 352],
  ['2pp1ep', 2050],
])('parseMoney reads "%s" as %i copper', (text, expectedAmount) => {
  expect(parseMoney(currency, text)).toBe(expectedAmount);
});

test.each(['', 'priceless', '2d6 gp', '10-20 gp', '-5 gp', '5 camels', '5k gp', '0.125 gp'])(
  'parseMoney returns null for "%s"',
  (text) => {
    expect(parseMoney(currency, text)).toBeNull();
  },
);

test('parseMoney reads back every formatted amount', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom('dnd5e', 'pirateborg'), (amount, systemId) => {
      const systemCurrency = getGameSystem(systemId).party.currency;
      expect(parseMoney(systemCurrency, formatMoney(systemCurrency, amount))).toBe(amount);
    }),
  );
});

test.each([
  [{ name: 'Ruby', qty: 3, value: '50 gp' }, 15_000],
  [{ name: 'Silver pieces', qty: 30, value: '' }, 300],
  [{ name: '120 gp', qty: 1, value: '' }, 12_000],
])('getLootAmount of %o is %i copper', (item, expectedAmount) => {
  expect(getLootAmount(currency, item)).toBe(expectedAmount);
});

test('a gold ring is not a coin', () => {
  expect(isCoinItem(currency, { name: 'Gold ring', qty: 1, value: '25 gp' })).toBe(false);
});

test('splitCoins gives a character an equal share in the common coins', async () => {
  const { characterId, listClaims, runSplit } = await createParty({ name: '100 gp' });

  await runSplit();

  expect(await listClaims(characterId)).toEqual(['Coins: 33 gp 3 sp 3 cp']);
});

test('splitCoins leaves unclaimed only what it cannot divide', async () => {
  const { listClaims, runSplit } = await createParty({ name: '100 gp' }, { value: '50 gp' });

  await runSplit();

  expect(await listClaims(null)).toEqual(['Coins: 1 cp', 'Ruby: 50 gp']);
});

test('splitCoins copies the notes of the coins to each share', async () => {
  const { core, campaign, runSplit } = await createParty({ name: '30 gp', notes: 'Counterfeit' });

  await runSplit();

  const items = await listLoot(core.reader, campaign.id);
  expect(items.map(({ notes }) => notes)).toEqual(['Counterfeit', 'Counterfeit', 'Counterfeit']);
});

test('splitCoins copies the source of the coins to each share', async () => {
  const { core, campaign, runSplit } = await createParty({ name: '30 gp', source: 'table' });

  await runSplit();

  const items = await listLoot(core.reader, campaign.id);
  expect(items.map(({ source }) => source)).toEqual(['table', 'table', 'table']);
});

test('a second split adds to the same purse', async () => {
  const { core, campaign, characterId, listClaims, runSplit } = await createParty({
    name: '30 gp',
  });
  await runSplit();
  await addTestLoot(core, campaign, { name: '6 gp' });

  await runSplit();

  expect(await listClaims(characterId)).toEqual(['Coins: 12 gp']);
});

test('revertLootChange restores the coins of a split', async () => {
  const { core, campaign, runSplit } = await createParty({ name: 'Gold', qty: 100 });

  await core.runCommand(revertLootChange, await runSplit());

  expect(await listLoot(core.reader, campaign.id)).toMatchObject([{ name: 'Gold', qty: 100 }]);
});

test('deleteCharacter unclaims the character’s loot', async () => {
  const { core, campaign, characterId, listClaims } = await createParty();
  await addTestLoot(core, campaign, { value: '50 gp', claimedBy: characterId });

  await core.runCommand(deleteCharacter, characterId);

  expect(await listClaims(null)).toEqual(['Ruby: 50 gp']);
});

test('restoreCharacter restores the character’s claims', async () => {
  const { core, campaign, characterId, listClaims } = await createParty();
  await addTestLoot(core, campaign, { value: '50 gp', claimedBy: characterId });

  await core.runCommand(restoreCharacter, await core.runCommand(deleteCharacter, characterId));

  expect(await listClaims(characterId)).toEqual(['Ruby: 50 gp']);
});
