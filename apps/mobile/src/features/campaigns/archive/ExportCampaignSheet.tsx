import { exportCampaign, type ProgressListener } from '@tableside/core/archive';
import type { Campaign } from '@tableside/core/campaign';
import { useState, type ReactNode } from 'react';
import { useAppCore, useServices } from '../../../hooks/index.ts';
import { ProgressSheet } from './ProgressSheet.tsx';
import { ShareArchiveSheet } from './ShareArchiveSheet.tsx';

interface ExportCampaignSheetProps {
  campaign: Campaign;
  onClose: () => void;
}

/** Writes the archive of `campaign`, then shares it. */
export function ExportCampaignSheet({ campaign, onClose }: ExportCampaignSheetProps): ReactNode {
  const { runCommand, journalAutosave } = useAppCore();
  const { fileStore, clock } = useServices();
  const [archivePath, setArchivePath] = useState<string | null>(null);

  async function writeArchive(onProgress: ProgressListener): Promise<string> {
    await journalAutosave.saveDrafts();
    return exportCampaign({ runCommand, fileStore, clock }, campaign, onProgress);
  }

  if (archivePath !== null) {
    return <ShareArchiveSheet campaign={campaign} archivePath={archivePath} onClose={onClose} />;
  }

  return (
    <ProgressSheet
      title="Export campaign"
      subtitle={campaign.name}
      progressLabel="Packing records and pictures"
      runTask={writeArchive}
      onSuccess={setArchivePath}
      onClose={onClose}
    />
  );
}
