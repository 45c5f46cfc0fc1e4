import type { Currency } from '../gameSystems/index.ts';
import type { LootDraft } from './lootItem.ts';
import { findDenomination, parseMoney } from './money.ts';

/** The name of an item whose `value` is a sum of mixed coins. */
export const PURSE_NAME = 'Coins';

type ValuedItem = Pick<LootDraft, 'name' | 'qty' | 'value'>;

/** Returns the amount that a name such as "Gold pieces" or "120 gp" states, or null. */
function parseCoinName(currency: Currency, name: string): number | null {
  return findDenomination(currency, name)?.amount ?? parseMoney(currency, name);
}

/** Returns the value of all units of `item` in the smallest denomination, or null if it has none. */
export function getLootAmount(currency: Currency, { name, qty, value }: ValuedItem): number | null {
  const unitAmount = value === '' ? parseCoinName(currency, name) : parseMoney(currency, value);
  return unitAmount === null ? null : unitAmount * qty;
}

export function sumLootAmounts(currency: Currency, items: readonly ValuedItem[]): number {
  return items.reduce((sum, item) => sum + (getLootAmount(currency, item) ?? 0), 0);
}

export function isCoinItem(currency: Currency, item: ValuedItem): boolean {
  const hasCoinName =
    item.name.toLowerCase() === PURSE_NAME.toLowerCase() ||
    parseCoinName(currency, item.name) !== null;
  return hasCoinName && getLootAmount(currency, item) !== null;
}

export function selectUnclaimedCoins<Item extends LootDraft>(
  currency: Currency,
  items: readonly Item[],
): Item[] {
  return items.filter((item) => item.claimedBy === null && isCoinItem(currency, item));
}

export interface Shares {
  shareAmount: number;
  remainingAmount: number;
}

export function divideAmount(amount: number, shareCount: number): Shares {
  const shareAmount = shareCount === 0 ? 0 : Math.floor(amount / shareCount);
  return { shareAmount, remainingAmount: amount - shareAmount * shareCount };
}
