import {
  ARCHIVE_MIME_TYPE,
  exportCampaign,
  markCampaignExported,
  type ProgressListener,
} from '@tableside/core/archive';
import type { Campaign } from '@tableside/core/campaign';
import { useToast } from '@tableside/ui/layout';
import type { ReactNode } from 'react';
import { useAppCore, useServices } from '../../../hooks/index.ts';
import { ProgressSheet } from './ProgressSheet.tsx';

interface ExportCampaignSheetProps {
  campaign: Campaign;
  onClose: () => void;
}

export function ExportCampaignSheet({ campaign, onClose }: ExportCampaignSheetProps): ReactNode {
  const { runCommand, journalAutosave } = useAppCore();
  const { fileStore, clock, shareSheet } = useServices();
  const showToast = useToast();

  async function shareArchive(onProgress: ProgressListener): Promise<void> {
    await journalAutosave.saveDrafts();
    const path = await exportCampaign({ runCommand, fileStore, clock }, campaign, onProgress);
    await shareSheet.shareFile(path, ARCHIVE_MIME_TYPE);
    await runCommand(markCampaignExported, campaign.id);
  }

  return (
    <ProgressSheet
      title="Export campaign"
      subtitle={campaign.name}
      progressLabel="Packing records and pictures"
      runTask={shareArchive}
      onSuccess={() => {
        onClose();
        showToast({ message: `“${campaign.name}” was exported` });
      }}
      onClose={onClose}
    />
  );
}
