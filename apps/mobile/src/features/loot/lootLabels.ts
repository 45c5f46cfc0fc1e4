import type { LootSource } from '@tableside/core/loot';
import type { PlayerCharacter } from '@tableside/core/party';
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
