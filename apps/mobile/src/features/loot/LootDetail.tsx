import {
  deleteLootItem,
  formatMoney,
  getLootAmount,
  revertLootChange,
  updateLootItem,
  type LootItem,
} from '@tableside/core/loot';
import type { PlayerCharacter } from '@tableside/core/party';
import { formatNumber } from '@tableside/core/text';
import { ChoiceField } from '@tableside/ui/forms';
import { FormField, Row, Text } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCommand, useGameSystem } from '../../hooks/index.ts';
import { DeleteButton } from '../campaigns/records/DeleteButton.tsx';
import { GuardedButton } from '../campaigns/records/GuardedButton.tsx';
import { RecordDetail } from '../campaigns/records/RecordDetail.tsx';
import { formatLootValue, listClaimOptions, LOOT_SOURCE_LABELS } from './lootLabels.ts';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  stat: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: 12,
    borderRadius,
    backgroundColor: colors.surfaceRaised,
  },
}));

function LootStat({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={useStyles().stat}>
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <Text variant="numeral">{value}</Text>
    </View>
  );
}

interface LootDetailProps {
  item: LootItem;
  party: readonly PlayerCharacter[];
  onEdit: () => void;
  onClose: () => void;
}

export function LootDetail({ item, party, onEdit, onClose }: LootDetailProps): ReactNode {
  const { currency } = useGameSystem().party;
  const runUpdate = useCommand(updateLootItem);
  const amount = getLootAmount(currency, item);
  const hasDistinctValue = item.value !== '' && (item.qty > 1 || amount === null);

  return (
    <RecordDetail
      title={item.name}
      subtitle={LOOT_SOURCE_LABELS[item.source]}
      footer={
        <>
          <DeleteButton
            label="Delete loot"
            recordId={item.id}
            recordName={`“${item.name}”`}
            deleteCommand={deleteLootItem}
            restoreCommand={revertLootChange}
            onDeleted={onClose}
          />
          <GuardedButton label="Edit" icon={Pencil} onPress={onEdit} />
        </>
      }
      onClose={onClose}
    >
      <Row wraps gap={6}>
        <LootStat label="Quantity" value={formatNumber(item.qty)} />
        {hasDistinctValue && (
          <LootStat label="Value each" value={formatLootValue(currency, { ...item, qty: 1 })} />
        )}
        {amount !== null && <LootStat label="Total" value={formatMoney(currency, amount)} />}
      </Row>
      <ChoiceField
        label="Claimed by"
        options={listClaimOptions(party)}
        value={item.claimedBy}
        onChange={(claimedBy) => runUpdate({ itemId: item.id, draft: { ...item, claimedBy } })}
      />
      {item.notes !== '' && (
        <FormField label="Notes">
          <Text selectable>{item.notes}</Text>
        </FormField>
      )}
    </RecordDetail>
  );
}
