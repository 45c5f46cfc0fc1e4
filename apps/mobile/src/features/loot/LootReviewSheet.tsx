import { zodResolver } from '@hookform/resolvers/zod';
import {
  addLoot,
  createLootDrafts,
  lootDraftSchema,
  type LootItem,
  type LootRoll,
} from '@tableside/core/loot';
import { formatCount } from '@tableside/core/text';
import { useToast } from '@tableside/ui/layout';
import { Button, Column, IconButton } from '@tableside/ui/primitives';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '../../components/FormSheet.tsx';
import { useActiveCampaign, useAppCore } from '../../hooks/index.ts';
import { LOOT_SOURCE_LABELS } from './lootLabels.ts';
import { ReviewedLootRow, type LootReview } from './ReviewedLootRow.tsx';

const reviewSchema = z.object({ drafts: z.array(lootDraftSchema) });

interface LootReviewSheetProps {
  roll: LootRoll;
  /** Adds a button that replaces the items with another roll. */
  rollLoot?: () => LootRoll;
  onAdded?: (firstItem: LootItem) => void;
  onBack: () => void;
  onClose: () => void;
}

/** The review step for every source of rolled loot. Nothing is stored before the GM confirms. */
export function LootReviewSheet({
  roll,
  rollLoot,
  onAdded,
  onBack,
  onClose,
}: LootReviewSheetProps): ReactNode {
  const { runCommand } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(reviewSchema),
    defaultValues: { drafts: createLootDrafts(roll) },
  });
  const { fields, remove } = useFieldArray({ control: form.control, name: 'drafts' });

  async function saveItems({ drafts }: LootReview): Promise<void> {
    const [firstItem] = await runCommand(addLoot, { campaignId, drafts });
    if (firstItem) onAdded?.(firstItem);
    onClose();
    showToast({ message: `${formatCount(drafts.length, 'item')} added to Loot` });
  }

  return (
    <FormSheet
      form={form}
      title="Review loot"
      subtitle={`${LOOT_SOURCE_LABELS[roll.source]}. Tap an item to change it.`}
      submitLabel={`Add ${formatCount(fields.length, 'item')}`}
      secondaryAction={
        <>
          <Button label="Back" onPress={onBack} />
          {rollLoot && (
            <IconButton
              label="Roll again"
              icon={Dices}
              variant="secondary"
              size={48}
              onPress={() => form.reset({ drafts: createLootDrafts(rollLoot()) })}
            />
          )}
        </>
      }
      onSubmit={saveItems}
      onClose={onClose}
    >
      <Column gap={6}>
        {fields.map(({ id }, index) => (
          <ReviewedLootRow
            key={id}
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : onBack}
          />
        ))}
      </Column>
    </FormSheet>
  );
}
