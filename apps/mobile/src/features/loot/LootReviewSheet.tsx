import { zodResolver } from '@hookform/resolvers/zod';
import { addLoot, createLootDrafts, lootDraftSchema, type LootRoll } from '@tableside/core/loot';
import { formatCount } from '@tableside/core/text';
import { FormTextField } from '@tableside/ui/forms';
import { Button, Column, commonStyles, IconButton, Row, Text } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { FormSheet } from '../../components/FormSheet.tsx';
import { useActiveCampaign, useAppCore } from '../../hooks/index.ts';
import { AmountFields } from './AmountFields.tsx';
import { LOOT_SOURCE_LABELS } from './lootLabels.ts';

const reviewSchema = z.object({ drafts: z.array(lootDraftSchema) });

const useStyles = createStyleHook(({ colors }) => ({
  item: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
  nameRow: { alignItems: 'flex-end' },
}));

interface LootReviewSheetProps {
  roll: LootRoll;
  onBack: () => void;
  onClose: () => void;
}

/** The review step for every source of rolled loot. Nothing is stored before the GM confirms. */
export function LootReviewSheet({ roll, onBack, onClose }: LootReviewSheetProps): ReactNode {
  const styles = useStyles();
  const { runCommand } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const form = useForm({
    resolver: zodResolver(reviewSchema),
    defaultValues: { drafts: createLootDrafts(roll) },
  });
  const { fields, remove } = useFieldArray({ control: form.control, name: 'drafts' });

  async function saveItems({ drafts }: z.infer<typeof reviewSchema>): Promise<void> {
    await runCommand(addLoot, { campaignId, drafts });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title="Review loot"
      subtitle={`${LOOT_SOURCE_LABELS[roll.source]}. Change anything before you add it.`}
      submitLabel={`Add ${formatCount(fields.length, 'item')}`}
      secondaryAction={<Button label="Back" onPress={onBack} />}
      onSubmit={saveItems}
      onClose={onClose}
    >
      {fields.map(({ id, name, notes }, index) => (
        <Column key={id} style={styles.item}>
          <Row gap={10} style={styles.nameRow}>
            <View style={commonStyles.fill}>
              <FormTextField name={`drafts.${index}.name`} label={`Item ${index + 1}`} />
            </View>
            <IconButton
              label={`Remove ${name}`}
              icon={Trash}
              variant="secondary"
              size={48}
              onPress={fields.length > 1 ? () => remove(index) : onBack}
            />
          </Row>
          {notes !== '' && (
            <Text variant="caption" color="textMuted">
              {notes}
            </Text>
          )}
          <AmountFields pathPrefix={`drafts.${index}.`} />
        </Column>
      ))}
    </FormSheet>
  );
}
