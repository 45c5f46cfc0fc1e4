import { zodResolver } from '@hookform/resolvers/zod';
import {
  campaignDraftSchema,
  updateCampaign,
  type Campaign,
  type CampaignDraft,
} from '@tableside/core/campaign';
import { getGameSystem } from '@tableside/core/gameSystems';
import { FormTextField } from '@tableside/ui/forms';
import { Confirmation } from '@tableside/ui/layout';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '../../components/FormSheet.tsx';
import { useCommand } from '../../hooks/index.ts';
import { CoverField } from './CoverField.tsx';

interface EditCampaignSheetProps {
  campaign: Campaign;
  onClose: () => void;
}

export function EditCampaignSheet({ campaign, onClose }: EditCampaignSheetProps): ReactNode {
  const saveCampaign = useCommand(updateCampaign);
  const form = useForm({ resolver: zodResolver(campaignDraftSchema), defaultValues: campaign });
  const [pendingDraft, setPendingDraft] = useState<CampaignDraft | null>(null);

  return (
    <>
      <FormSheet
        title="Edit campaign"
        subtitle={getGameSystem(campaign.system).name}
        form={form}
        submitLabel="Save"
        onSubmit={setPendingDraft}
        onClose={onClose}
      >
        <FormTextField name="name" label="Name" autoCapitalize="words" />
        <CoverField systemId={campaign.system} />
      </FormSheet>
      {pendingDraft && (
        <Confirmation
          title="Save changes?"
          message={`Your players will see “${pendingDraft.name}” and its cover on the display.`}
          confirmLabel="Save changes"
          onConfirm={() => saveCampaign({ ...pendingDraft, id: campaign.id }, onClose)}
          onCancel={() => setPendingDraft(null)}
        />
      )}
    </>
  );
}
