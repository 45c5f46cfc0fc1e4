import {
  formatMoney,
  selectUnclaimedCoins,
  sumLootAmounts,
  type LootItem,
} from '@tableside/core/loot';
import type { PlayerCharacter } from '@tableside/core/party';
import { useWindowLayout } from '@tableside/ui/layout';
import {
  Card,
  Chip,
  commonStyles,
  MAX_HEADER_FONT_SCALE,
  MaxFontScaleContext,
  Row,
  Text,
} from '@tableside/ui/primitives';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useGameSystem } from '../../hooks/index.ts';
import { ChipGroup } from '../campaigns/records/ChipGroup.tsx';
import { GuardedButton } from '../campaigns/records/GuardedButton.tsx';
import { listClaimOptions } from './lootLabels.ts';

/** On a phone, the wrapped chips of a larger party would push the items out of view. */
const MAX_WRAPPED_PARTY_SIZE = 5;

const styles = StyleSheet.create({
  card: { gap: 8, paddingBottom: 10 },
  chipRow: { gap: 6 },
  splitButton: { flexGrow: 0 },
});

/** Limits the list to the items with this `claimedBy`. */
export type ClaimFilter = Pick<LootItem, 'claimedBy'>;

function describeEmptyFilter(
  { claimedBy }: ClaimFilter,
  party: readonly PlayerCharacter[],
): string {
  const owner = party.find(({ id }) => id === claimedBy);
  return owner ? `${owner.sheet.name} has no loot yet.` : 'Everything has been claimed.';
}

interface LootTotalsProps {
  items: readonly LootItem[];
  party: readonly PlayerCharacter[];
  filter: ClaimFilter | null;
  onChangeFilter: (filter: ClaimFilter | null) => void;
  onSplitCoins: () => void;
}

export function LootTotals(props: LootTotalsProps): ReactNode {
  const { items, party, filter, onChangeFilter, onSplitCoins } = props;
  const { currency } = useGameSystem().party;
  const { isWide } = useWindowLayout();
  const canSplit = party.length > 0 && selectUnclaimedCoins(currency, items).length > 0;

  function formatTotal(summedItems: readonly LootItem[]): string {
    return formatMoney(currency, sumLootAmounts(currency, summedItems));
  }

  const chips = listClaimOptions(party).map(({ value: claimedBy, label }) => {
    const isSelected = filter?.claimedBy === claimedBy;
    return (
      <Chip
        key={claimedBy}
        label={label}
        detail={formatTotal(items.filter((item) => item.claimedBy === claimedBy))}
        isSelected={isSelected}
        onPress={() => onChangeFilter(isSelected ? null : { claimedBy })}
      />
    );
  });

  return (
    <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
      <Card style={styles.card}>
        <Row wraps>
          <View accessible style={[commonStyles.grow, commonStyles.shrink]}>
            <Text variant="overline" color="textMuted">
              Party total
            </Text>
            <Text variant="numeral" color="accent">
              {formatTotal(items)}
            </Text>
          </View>
          {canSplit && (
            <GuardedButton
              isCompact
              label="Split coins"
              icon={Split}
              style={styles.splitButton}
              onPress={onSplitCoins}
            />
          )}
        </Row>
        {isWide || party.length <= MAX_WRAPPED_PARTY_SIZE ? (
          <ChipGroup>{chips}</ChipGroup>
        ) : (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.chipRow}
          >
            {chips}
          </ScrollView>
        )}
        {filter && items.every(({ claimedBy }) => claimedBy !== filter.claimedBy) && (
          <Text color="textMuted">{describeEmptyFilter(filter, party)}</Text>
        )}
      </Card>
    </MaxFontScaleContext>
  );
}
