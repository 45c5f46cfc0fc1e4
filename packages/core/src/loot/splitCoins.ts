import { getCampaign } from '../campaign/index.ts';
import { defineCommand } from '../commands/index.ts';
import { getGameSystem } from '../gameSystems/index.ts';
import { createId } from '../random/index.ts';
import { storeLootChange, type LootChange } from './commands.ts';
import { MAX_LOOT_NOTES_LENGTH, type LootItem } from './lootItem.ts';
import {
  divideAmount,
  isCoinItem,
  PURSE_NAME,
  selectUnclaimedCoins,
  sumLootAmounts,
} from './lootValue.ts';
import { formatMoney } from './money.ts';
import { listLoot } from './queries.ts';

function mergeNotes(items: readonly LootItem[]): string {
  const distinctNotes = new Set(items.map(({ notes }) => notes).filter((notes) => notes !== ''));
  return [...distinctNotes].join('\n').slice(0, MAX_LOOT_NOTES_LENGTH);
}

/**
 * Adds an equal share of the unclaimed coins, and their notes, to the purse of each of
 * `characterIds`. The remainder stays unclaimed. Returns the input with which `revertLootChange`
 * reverts the split.
 */
export const splitCoins = defineCommand({
  topics: ['loot'],
  async execute(
    { transaction, now, random },
    { campaignId, characterIds }: { campaignId: string; characterIds: readonly string[] },
  ): Promise<LootChange> {
    const { currency } = getGameSystem((await getCampaign(transaction, campaignId)).system).party;
    const items = await listLoot(transaction, campaignId);
    const coinItems = selectUnclaimedCoins(currency, items);
    const shares = divideAmount(sumLootAmounts(currency, coinItems), characterIds.length);

    function createPurse(claimedBy: string | null, amount: number, notes = ''): LootItem {
      return {
        id: createId(random),
        campaignId,
        name: PURSE_NAME,
        qty: 1,
        value: formatMoney(currency, amount),
        notes,
        claimedBy,
        source: coinItems[0]?.source ?? 'manual',
        createdAt: now,
      };
    }

    const purses = items.filter((item) => item.name === PURSE_NAME && isCoinItem(currency, item));
    const removedItems = [...coinItems];
    const addedItems: LootItem[] = [];
    for (const characterId of characterIds) {
      const purse = purses.find(({ claimedBy }) => claimedBy === characterId);
      const ownedAmount = purse ? sumLootAmounts(currency, [purse]) : 0;
      if (purse) removedItems.push(purse);
      const notes = mergeNotes(purse ? [purse, ...coinItems] : coinItems);
      addedItems.push(createPurse(characterId, ownedAmount + shares.shareAmount, notes));
    }
    if (shares.remainingAmount > 0) addedItems.push(createPurse(null, shares.remainingAmount));

    await storeLootChange(transaction, { removedItems, addedItems });
    return { removedItems, addedItems };
  },
});
