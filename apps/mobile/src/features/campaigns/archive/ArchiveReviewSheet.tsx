import {
  listArchiveContents,
  type CampaignArchive,
  type ImportMode,
} from '@tableside/core/archive';
import { getGameSystem } from '@tableside/core/gameSystems';
import { formatDateTime } from '@tableside/core/text';
import { Portrait } from '@tableside/ui/art';
import { Sheet } from '@tableside/ui/layout';
import { Button, commonStyles, ListRow, Notice, Row, Tag } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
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
  const { id, name, system, cover } = archive.campaign;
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
      <ListRow
        title={name}
        subtitle={`${getGameSystem(system).name} · exported ${formatDateTime(archive.file.manifest.exportedAt)}`}
        // The archive's pictures are not stored yet.
        leading={<Portrait art={{ ...cover, imagePath: null }} size={44} />}
      />
      <Row wraps gap={6}>
        {listArchiveContents(archive).map((label) => (
          <Tag key={label} label={label} color="text" />
        ))}
      </Row>
      {existingCampaign && (
        <Notice
          level="warning"
          message={`“${existingCampaign.name}” is already on this device. Keep both adds a copy. Replace makes a backup, then overwrites the campaign and the custom monsters in this file.`}
        />
      )}
    </Sheet>
  );
}
