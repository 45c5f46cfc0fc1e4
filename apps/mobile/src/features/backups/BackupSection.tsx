import { listCampaignExports } from '@tableside/core/archive';
import type { Campaign } from '@tableside/core/campaign';
import { formatRelativeDay } from '@tableside/core/text';
import { Portrait } from '@tableside/ui/art';
import { Icon, IconBadge, ListRow, Section, Text } from '@tableside/ui/primitives';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FolderInput from 'lucide-react-native/icons/folder-input';
import { useState, type ReactNode } from 'react';
import { useServices, useTopicQuery } from '../../hooks/index.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { ExportCampaignSheet } from '../campaigns/archive/ExportCampaignSheet.tsx';
import { useCampaignImport } from '../campaigns/archive/useCampaignImport.tsx';
import { useCampaigns } from '../campaigns/useCampaigns.ts';
import { useBackups } from './useBackups.ts';

export function BackupSection(): ReactNode {
  const navigation = useAppNavigation();
  const now = useServices().clock.now();
  const campaigns = useCampaigns();
  const lastBackup = useBackups()?.[0];
  const campaignExports = useTopicQuery(['campaigns', 'exports'], ({ reader }) =>
    listCampaignExports(reader),
  );
  const { pickArchive, importSheet } = useCampaignImport();
  const [exportedCampaign, setExportedCampaign] = useState<Campaign | null>(null);
  const chevron = <Icon icon={ChevronRight} color="textMuted" />;

  function describeLastExport({ id }: Campaign): string {
    const exportedAt = campaignExports?.find(({ campaignId }) => campaignId === id)?.exportedAt;
    return exportedAt ? `Last exported ${formatRelativeDay(exportedAt, now)}` : 'Never exported';
  }

  return (
    <Section title="Backups and exports">
      <ListRow
        title="Backups"
        subtitle={
          lastBackup ? `Last made ${formatRelativeDay(lastBackup.createdAt, now)}` : 'None yet'
        }
        leading={<IconBadge icon={DatabaseBackup} />}
        trailing={chevron}
        onPress={() => navigation.navigate('Backups')}
      />
      {campaignExports &&
        campaigns?.map((campaign) => (
          <ListRow
            key={campaign.id}
            title={campaign.name}
            subtitle={describeLastExport(campaign)}
            leading={<Portrait art={campaign.cover} size={44} />}
            trailing={
              <Text variant="controlSmall" color="accent">
                Export
              </Text>
            }
            onPress={() => setExportedCampaign(campaign)}
          />
        ))}
      <ListRow
        title="Import campaign"
        subtitle="From a file exported on any device"
        leading={<IconBadge icon={FolderInput} />}
        trailing={chevron}
        onPress={pickArchive}
      />
      {exportedCampaign && (
        <ExportCampaignSheet
          campaign={exportedCampaign}
          onClose={() => setExportedCampaign(null)}
        />
      )}
      {importSheet}
    </Section>
  );
}
