import { isCoinItem, type LootDraft, type LootItem } from '@tableside/core/loot';
import type { PlayerCharacter } from '@tableside/core/party';
import { Portrait } from '@tableside/ui/art';
import { IconBadge, ListRow, Text } from '@tableside/ui/primitives';
import Coins from 'lucide-react-native/icons/coins';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useGameSystem } from '../../hooks/index.ts';
import { formatLootName, formatLootValue, LOOT_SOURCE_LABELS } from './lootLabels.ts';

/** Above this, a name beside the value would break inside a word. */
const MAX_TRAILING_VALUE_FONT_SCALE = 1.4;

const styles = StyleSheet.create({ value: { maxWidth: '35%', textAlign: 'right' } });

export function LootBadge({ item }: { item: LootDraft }): ReactNode {
  const { currency } = useGameSystem().party;
  return <IconBadge icon={isCoinItem(currency, item) ? Coins : Gem} color="accent" />;
}

interface LootRowProps {
  item: LootItem;
  owner: PlayerCharacter | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function LootRow({ item, owner, isSelected, onPress }: LootRowProps): ReactNode {
  const { currency } = useGameSystem().party;
  const isValueInSubtitle = useWindowDimensions().fontScale > MAX_TRAILING_VALUE_FONT_SCALE;
  const value = formatLootValue(currency, item);
  const details = `${owner?.sheet.name ?? 'Unclaimed'} · ${LOOT_SOURCE_LABELS[item.source]}`;

  return (
    <ListRow
      title={formatLootName(item)}
      subtitle={isValueInSubtitle && value !== '' ? `${value} · ${details}` : details}
      leading={owner ? <Portrait art={owner.art} size={44} /> : <LootBadge item={item} />}
      trailing={
        !isValueInSubtitle && (
          <Text variant="control" style={styles.value}>
            {value}
          </Text>
        )
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
