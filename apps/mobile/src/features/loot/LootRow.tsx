import { formatMoney, getLootAmount, isCoinItem, type LootItem } from '@tableside/core/loot';
import type { PlayerCharacter } from '@tableside/core/party';
import { Portrait } from '@tableside/ui/art';
import { IconBadge, ListRow, Text } from '@tableside/ui/primitives';
import Coins from 'lucide-react-native/icons/coins';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useGameSystem } from '../../hooks/index.ts';
import { LOOT_SOURCE_LABELS } from './lootLabels.ts';

const styles = StyleSheet.create({ value: { maxWidth: '35%', textAlign: 'right' } });

interface LootRowProps {
  item: LootItem;
  owner: PlayerCharacter | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function LootRow({ item, owner, isSelected, onPress }: LootRowProps): ReactNode {
  const { currency } = useGameSystem().party;
  const amount = getLootAmount(currency, item);

  return (
    <ListRow
      title={item.qty > 1 ? `${item.name} ×${item.qty}` : item.name}
      subtitle={`${owner?.sheet.name ?? 'Unclaimed'} · ${LOOT_SOURCE_LABELS[item.source]}`}
      leading={
        owner ? (
          <Portrait art={owner.art} size={44} />
        ) : (
          <IconBadge icon={isCoinItem(currency, item) ? Coins : Gem} color="accent" />
        )
      }
      trailing={
        <Text variant="control" color={amount === null ? 'textMuted' : 'text'} style={styles.value}>
          {amount === null ? item.value : formatMoney(currency, amount)}
        </Text>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
