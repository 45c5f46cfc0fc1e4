import type { Currency, Denomination } from '../gameSystems/index.ts';
import { formatNumber } from '../text/index.ts';

// Digits grouped in threes or ungrouped, up to two decimals, then the unit: "1,250 gp", "2,5 gp".
const TERM_PATTERN = /^([1-9]\d{0,2}(?:[,. ']\d{3})+|\d+)(?:[.,](\d{1,2}))?\s*([a-z ]*)$/;
const TERM_BOUNDARY_PATTERN = /([a-z])[\s,+]*(?:and\s)?(?=\d)/g;

export function findDenomination(currency: Currency, unitText: string): Denomination | undefined {
  const alias = unitText
    .toLowerCase()
    .replace(/\s(pieces?|coins?)\s*$/, '')
    .trim();
  return currency.denominations.find(({ aliases }) => aliases.includes(alias));
}

function parseTerm(currency: Currency, term: string): number | null {
  const [, digits, decimals = '0', unitText = ''] = TERM_PATTERN.exec(term) ?? [];
  const denomination = findDenomination(currency, unitText || currency.defaultUnit);
  if (digits === undefined || denomination === undefined) return null;
  return Math.round(Number(`${digits.replace(/\D/g, '')}.${decimals}`) * denomination.amount);
}

/** Returns the amount in `text` in the smallest denomination, or null if `text` is not a price. */
export function parseMoney(currency: Currency, text: string): number | null {
  const terms = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/( each)?\.?$/, '')
    .replace(TERM_BOUNDARY_PATTERN, '$1\n')
    .split('\n');

  let totalAmount = 0;
  for (const term of terms) {
    const amount = parseTerm(currency, term);
    if (amount === null) return null;
    totalAmount += amount;
  }
  return totalAmount;
}

/** Formats `amount` of the smallest denomination in the common coins: 1250 is "12 gp 5 sp". */
export function formatMoney(currency: Currency, amount: number): string {
  const terms: string[] = [];
  let remainingAmount = amount;
  for (const denomination of currency.denominations.filter(({ isCommon }) => isCommon)) {
    const coinCount = Math.floor(remainingAmount / denomination.amount);
    remainingAmount %= denomination.amount;
    if (coinCount > 0) terms.push(`${formatNumber(coinCount)} ${denomination.unit}`);
  }
  return terms.length > 0 ? terms.join(' ') : `0 ${currency.defaultUnit}`;
}
