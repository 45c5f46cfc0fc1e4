import { zodResolver } from '@hookform/resolvers/zod';
import { createRandomArt, type Art } from '@tableside/core/art';
import { campaignDraftSchema, createCampaign, type CampaignDraft } from '@tableside/core/campaign';
import { getGameSystem, type GameSystemId } from '@tableside/core/gameSystems';
import { updateSettings } from '@tableside/core/settings';
import { FormTextField } from '@tableside/ui/forms';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '../../components/FormSheet.tsx';
import { SystemPicker } from '../../components/SystemPicker.tsx';
import { useAppCore, useServices, useWorkspace } from '../../hooks/index.ts';
import { CoverField } from './CoverField.tsx';
import { useSingleFlight } from './records/useSingleFlight.ts';

export function CreateCampaignSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { random } = useServices();
  const { runCommand } = useAppCore();
  const { defaultSystem } = useWorkspace().settings;
  const [defaultValues] = useState(() => ({
    name: '',
    system: defaultSystem,
    cover: createCover(defaultSystem),
  }));
  const form = useForm({ resolver: zodResolver(campaignDraftSchema), defaultValues });
  const submitForm = useSingleFlight(form.handleSubmit(createAndSelectCampaign));
  const systemId = form.watch('system');

  function createCover(coverSystemId: GameSystemId): Art {
    return createRandomArt(random, getGameSystem(coverSystemId).coverArtOptions);
  }

  function changeSystem(nextSystemId: GameSystemId): void {
    form.setValue('system', nextSystemId);
    form.setValue('cover', {
      ...createCover(nextSystemId),
      imagePath: form.getValues('cover.imagePath'),
    });
  }

  async function createAndSelectCampaign(draft: CampaignDraft): Promise<void> {
    const campaign = await runCommand(createCampaign, draft);
    await runCommand(updateSettings, { activeCampaignId: campaign.id });
  }

  return (
    <FormSheet
      title="New campaign"
      form={form}
      submitLabel="Create campaign"
      onSubmit={createAndSelectCampaign}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        name="name"
        label="Name"
        autoCapitalize="words"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SystemPicker label="System" systemId={systemId} onChange={changeSystem} />
      <CoverField systemId={systemId} />
    </FormSheet>
  );
}
