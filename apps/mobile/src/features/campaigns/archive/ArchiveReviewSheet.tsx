import {
  listArchiveContents,
  type CampaignArchive,
  type ImportMode,
} from '@tableside/core/archive';
import { getGameSystem } from '@tableside/core/gameSystems';
import { formatDateTime } from '@tableside/core/text';
import { Portrait } from '@tableside/ui/art';
import { Sheet, useWindowLayout } from '@tableside/ui/layout';
import { Button, commonStyles, ListRow, Notice, Row, Tag } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { CampaignCover } from '../CampaignCover.tsx';
import { useCampaigns } from '../useCampaigns.ts';

interface ArchiveReviewSheetProps {
  archive: CampaignArchive;
  onImport: (mode: ImportMode) => void;
  onClose: () => void;
}

export function ArchiveReviewSheet({
  archive,
  onImport,
  onClose,
}: ArchiveReviewSheetProps): ReactNode {
  const campaigns = useCampaigns();
  const { isShort } = useWindowLayout();
  const { id, name, system } = archive.campaign;
  // The archive's pictures are not stored yet.
  const cover = { ...archive.campaign.cover, imagePath: null };
  const details = `${getGameSystem(system).name} · exported ${formatDateTime(archive.file.manifest.exportedAt)}`;
  const existingCampaign = campaigns?.find((campaign) => campaign.id === id);

  return (
    <Sheet
      title="Import campaign"
      footer={
        <>
          {existingCampaign && (
            <Button
              label="Replace"
              variant="secondaryDanger"
              style={commonStyles.fill}
              onPress={() => onImport('replace')}
            />
          )}
          <Button
            label={existingCampaign ? 'Keep both' : 'Import and open'}
            variant="primary"
            isBusy={campaigns === undefined}
            style={commonStyles.fill}
            onPress={() => onImport(existingCampaign ? 'keepBoth' : 'add')}
          />
        </>
      }
      onClose={onClose}
    >
      {isShort ? (
        <ListRow title={name} subtitle={details} leading={<Portrait art={cover} size={44} />} />
      ) : (
        <CampaignCover campaign={{ name, system, cover }} details={details} />
      )}
      {existingCampaign && (
        <Notice
          level="warning"
          message={`“${existingCampaign.name}” is already on this device. “Keep both” adds a copy. “Replace” makes a backup, then loads the file’s campaign and custom monsters over yours.`}
        />
      )}
      <Row wraps gap={6}>
        {listArchiveContents(archive).map((label) => (
          <Tag key={label} label={label} color="text" />
        ))}
      </Row>
    </Sheet>
  );
}
