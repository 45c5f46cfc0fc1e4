import type { ExternalFile } from '@tableside/core/services';
import { useState, type ReactNode } from 'react';
import { useErrorHandler, useServices, useUnlockGuard } from '../../../hooks/index.ts';
import { ImportCampaignSheet } from './ImportCampaignSheet.tsx';

interface CampaignImport {
  pickArchive: () => void;
  /** The caller renders it. It is null until a file is picked. */
  importSheet: ReactNode;
}

export function useCampaignImport(): CampaignImport {
  const { documentPicker } = useServices();
  const guardEditor = useUnlockGuard();
  const handleError = useErrorHandler();
  const [file, setFile] = useState<ExternalFile | null>(null);

  function openPicker(): void {
    documentPicker
      .pickDocuments({ allowsMultiple: false })
      .then(([pickedFile]) => setFile(pickedFile ?? null), handleError);
  }

  return {
    pickArchive: () => guardEditor(openPicker),
    importSheet: file && <ImportCampaignSheet file={file} onClose={() => setFile(null)} />,
  };
}
