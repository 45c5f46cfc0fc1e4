import {
  importCampaign,
  readArchive,
  type CampaignArchive,
  type ImportMode,
} from '@tableside/core/archive';
import type { ExternalFile } from '@tableside/core/services';
import { useState, type ReactNode } from 'react';
import { useAppCore, useServices } from '../../../hooks/index.ts';
import { useReopenControl } from '../../backups/reopenContext.ts';
import { ArchiveReviewSheet } from './ArchiveReviewSheet.tsx';
import { ProgressSheet } from './ProgressSheet.tsx';

interface ImportCampaignSheetProps {
  file: ExternalFile;
  onClose: () => void;
}

/** Checks `file`, asks the GM what to do with it, then imports and opens the campaign. */
export function ImportCampaignSheet({ file, onClose }: ImportCampaignSheetProps): ReactNode {
  const { sqlite, fileStore } = useServices();
  const { runCommand, backupScheduler } = useAppCore();
  const { reopenApp } = useReopenControl();
  const [archive, setArchive] = useState<CampaignArchive | null>(null);
  const [mode, setMode] = useState<ImportMode | null>(null);

  if (archive === null) {
    return (
      <ProgressSheet
        title="Import campaign"
        subtitle={file.name}
        progressLabel="Checking the file"
        runTask={(onProgress) => readArchive({ sqlite, fileStore }, file, onProgress)}
        onSuccess={setArchive}
        onClose={onClose}
      />
    );
  }

  if (mode === null) {
    return <ArchiveReviewSheet archive={archive} onImport={setMode} onClose={onClose} />;
  }

  return (
    <ProgressSheet
      title="Import campaign"
      subtitle={archive.campaign.name}
      progressLabel="Storing records and pictures"
      runTask={async (onProgress) => {
        if (mode === 'replace') await backupScheduler.backUpNow('import');
        return importCampaign({ runCommand, fileStore }, archive, mode, onProgress);
      }}
      onSuccess={({ name }) => reopenApp(async () => `“${name}” was imported`)}
      onClose={onClose}
    />
  );
}
