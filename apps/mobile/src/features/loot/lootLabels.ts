import type { Currency } from '@tableside/core/gameSystems';
import { formatMoney, getLootAmount, type LootDraft, type LootSource } from '@tableside/core/loot';
import type { PlayerCharacter } from '@tableside/core/party';
import { formatNumber } from '@tableside/core/text';
import type { ChipOption } from '@tableside/ui/primitives';

export const LOOT_SOURCE_LABELS: Record<LootSource, string> = {
  manual: 'Added by hand',
  table: 'From a table',
  ai: 'From AI',
};

/** Returns the possible values of `claimedBy`. */
export function listClaimOptions(party: readonly PlayerCharacter[]): ChipOption<string | null>[] {
  return [
    { value: null, label: 'Unclaimed' },
    ...party.map(({ id, sheet }) => ({ value: id, label: sheet.name })),
  ];
}

export function formatLootName({ name, qty }: LootDraft): string {
  return qty > 1 ? `${name} ×${formatNumber(qty)}` : name;
}

/** Returns the value of all units, or the GM's own words if they are not a price. */
export function formatLootValue(currency: Currency, item: LootDraft): string {
  const amount = getLootAmount(currency, item);
  return amount === null ? item.value : formatMoney(currency, amount);
}
