import { zodResolver } from '@hookform/resolvers/zod';
import { addLoot, lootDraftSchema, updateLootItem, type LootDraft } from '@tableside/core/loot';
import type { PlayerCharacter } from '@tableside/core/party';
import { FormChoiceField, FormTextField } from '@tableside/ui/forms';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '../../components/FormSheet.tsx';
import { useActiveCampaign, useAppCore, useGameSystem } from '../../hooks/index.ts';
import { AmountFields } from './AmountFields.tsx';
import { listClaimOptions } from './lootLabels.ts';

/** A draft with an `id` edits that item. */
export type EditedLoot = LootDraft & { id?: string };

interface LootFormSheetProps {
  item: EditedLoot;
  party: readonly PlayerCharacter[];
  onClose: () => void;
}

export function LootFormSheet({ item, party, onClose }: LootFormSheetProps): ReactNode {
  const { runCommand } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const { currency } = useGameSystem().party;
  const form = useForm({ resolver: zodResolver(lootDraftSchema), defaultValues: item });

  async function saveItem(draft: LootDraft): Promise<void> {
    if (item.id) await runCommand(updateLootItem, { itemId: item.id, draft });
    else await runCommand(addLoot, { campaignId, drafts: [draft] });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={item.id ? 'Edit loot' : 'New loot'}
      submitLabel="Save"
      onSubmit={saveItem}
      onClose={onClose}
    >
      <FormTextField
        name="name"
        label="Name"
        autoFocus={item.name === ''}
        placeholder={`An item, or 120 ${currency.defaultUnit}`}
      />
      <AmountFields />
      <FormChoiceField name="claimedBy" label="Claimed by" options={listClaimOptions(party)} />
      <FormTextField multiline name="notes" label="Notes" />
    </FormSheet>
  );
}
