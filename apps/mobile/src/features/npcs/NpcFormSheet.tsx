import { zodResolver } from '@hookform/resolvers/zod';
import { addNpc, npcDraftSchema, updateNpc, type NpcDraft } from '@tableside/core/npcs';
import { FormTextField } from '@tableside/ui/forms';
import { Button } from '@tableside/ui/primitives';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormSheet } from '../../components/FormSheet.tsx';
import { useActiveCampaign, useAppCore } from '../../hooks/index.ts';
import { PortraitField } from '../campaigns/records/PortraitField.tsx';
import { useNpcGenerator } from './useNpcGenerator.ts';

const styles = StyleSheet.create({ notes: { minHeight: 168 } });

/** A draft with an `id` edits that NPC. */
export type EditedNpc = NpcDraft & { id?: string };

interface NpcFormSheetProps {
  npc: EditedNpc;
  onAdded?: (npcId: string) => void;
  onClose: () => void;
}

export function NpcFormSheet({ npc, onAdded, onClose }: NpcFormSheetProps): ReactNode {
  const { runCommand } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const generateNpc = useNpcGenerator();
  const form = useForm({ resolver: zodResolver(npcDraftSchema), defaultValues: npc });
  // Another roll would overwrite what the GM has typed.
  const canReroll = !form.formState.isDirty && !npc.id && generateNpc !== null;

  async function saveNpc(draft: NpcDraft): Promise<void> {
    if (npc.id) {
      await runCommand(updateNpc, { npcId: npc.id, draft });
    } else {
      const { id } = await runCommand(addNpc, { campaignId, draft });
      onAdded?.(id);
    }
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={npc.id ? 'Edit NPC' : 'New NPC'}
      submitLabel="Save"
      secondaryAction={
        canReroll && (
          <Button
            label={form.formState.defaultValues?.name ? 'Regenerate' : 'Generate'}
            icon={Dices}
            onPress={() => form.reset(generateNpc())}
          />
        )
      }
      onSubmit={saveNpc}
      onClose={onClose}
    >
      <PortraitField />
      <FormTextField name="name" label="Name" autoFocus={npc.name === ''} autoCapitalize="words" />
      <FormTextField name="role" label="Role" placeholder="Innkeeper, rival, patron" />
      <FormTextField
        multiline
        name="notes"
        label="Private notes"
        hint="Players never see the role or the notes."
        style={styles.notes}
      />
    </FormSheet>
  );
}
