import type { LootDraft } from '@tableside/core/loot';
import { FormTextField } from '@tableside/ui/forms';
import { Column, Icon, IconButton, ListRow } from '@tableside/ui/primitives';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useGameSystem } from '../../hooks/index.ts';
import { AmountFields } from './AmountFields.tsx';
import { formatLootName, formatLootValue } from './lootLabels.ts';
import { LootBadge } from './LootRow.tsx';

const styles = StyleSheet.create({ fields: { paddingBottom: 10 } });

export interface LootReview {
  drafts: LootDraft[];
}

/** One draft of the `LootReview` in the enclosing `FormProvider`. A press shows its fields. */
export function ReviewedLootRow({
  index,
  onRemove,
}: {
  index: number;
  onRemove: () => void;
}): ReactNode {
  const { currency } = useGameSystem().party;
  // The sheet's portal renders a removed row once more.
  const draft = useWatch<LootReview, 'drafts'>({ name: 'drafts' })[index];
  const isInvalid = useFormState<LootReview>().errors.drafts?.[index] !== undefined;
  const [isExpanded, setIsExpanded] = useState(false);
  if (isInvalid && !isExpanded) setIsExpanded(true);
  if (draft === undefined) return null;

  return (
    <Column>
      <ListRow
        title={formatLootName(draft)}
        subtitle={
          [formatLootValue(currency, draft), draft.notes].filter(Boolean).join(' · ') || undefined
        }
        leading={<LootBadge item={draft} />}
        trailing={<Icon icon={isExpanded ? ChevronUp : Pencil} size={18} color="textMuted" />}
        actions={
          <IconButton
            label={`Remove ${draft.name}`}
            icon={Trash}
            variant="secondaryDanger"
            onPress={onRemove}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column style={styles.fields}>
          <FormTextField name={`drafts.${index}.name`} label="Name" />
          <AmountFields pathPrefix={`drafts.${index}.`} />
        </Column>
      )}
    </Column>
  );
}
