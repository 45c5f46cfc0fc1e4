import {
  ARCHIVE_MIME_TYPE,
  getArchiveFileName,
  markCampaignExported,
} from '@tableside/core/archive';
import type { Campaign } from '@tableside/core/campaign';
import { Sheet, useToast } from '@tableside/ui/layout';
import { Button, commonStyles, IconBadge, ListRow, Notice, Text } from '@tableside/ui/primitives';
import { useMutation } from '@tanstack/react-query';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { useEffect, type ReactNode } from 'react';
import { useCommand, useServices } from '../../../hooks/index.ts';

interface ShareArchiveSheetProps {
  campaign: Campaign;
  archivePath: string;
  onClose: () => void;
}

/**
 * Opens the system's share sheet for `archivePath`. It records the export only if the platform
 * reports the share or, on a platform that reports nothing, the GM confirms it.
 */
export function ShareArchiveSheet(props: ShareArchiveSheetProps): ReactNode {
  const { campaign, archivePath, onClose } = props;
  const { shareSheet, errorReporter } = useServices();
  const markExported = useCommand(markCampaignExported);
  const showToast = useToast();

  function recordExport(): void {
    markExported(campaign.id, () => {
      onClose();
      showToast({ message: `“${campaign.name}” was exported` });
    });
  }

  const {
    mutate: shareArchive,
    data: outcome,
    isError,
  } = useMutation({
    mutationFn: () => shareSheet.shareFile(archivePath, ARCHIVE_MIME_TYPE),
    onSuccess(shareOutcome) {
      if (shareOutcome === 'shared') recordExport();
    },
    onError: (error) => errorReporter.report(error),
  });
  useEffect(() => shareArchive(), [shareArchive]);

  const hasFailed = isError || outcome === 'dismissed';
  const needsConfirmation = outcome === 'unknown';

  return (
    <Sheet
      title={needsConfirmation ? 'Is the file saved?' : 'Export campaign'}
      footer={
        <>
          <Button
            label="Try again"
            variant={hasFailed ? 'primary' : 'secondary'}
            style={commonStyles.fill}
            onPress={() => shareArchive()}
          />
          {needsConfirmation && (
            <Button
              label="Yes, it’s saved"
              variant="primary"
              style={commonStyles.fill}
              onPress={recordExport}
            />
          )}
        </>
      }
      onClose={onClose}
    >
      <ListRow
        title={getArchiveFileName(campaign.name)}
        subtitle="Includes your private notes"
        leading={<IconBadge icon={FileArchive} color="accent" />}
      />
      {hasFailed && <Notice level="warning" message="The file has not been sent or saved." />}
      {needsConfirmation && (
        <Text color="textMuted">
          Tableside cannot see where the file went. Check that it has arrived before you rely on it.
        </Text>
      )}
    </Sheet>
  );
}
