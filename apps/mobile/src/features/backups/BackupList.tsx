import { restoreDatabase, type Backup, type BackupReason } from '@tableside/core/backups';
import { formatDateTime } from '@tableside/core/text';
import { Confirmation } from '@tableside/ui/layout';
import { Column, IconBadge, ListRow, Text } from '@tableside/ui/primitives';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../hooks/index.ts';
import { useReopenControl } from './reopenContext.ts';

const REASON_LABELS: Record<BackupReason, string> = {
  daily: 'Daily',
  manual: 'Made by you',
  migration: 'Before an app update',
  import: 'Before an import',
  restore: 'Before a restore',
};

function describeBackup({ reason, campaignNames }: Backup): string {
  return `${REASON_LABELS[reason]} · ${campaignNames.join(', ') || 'No campaigns'}`;
}

/** Lists `backups`, and restores one after a confirmation. It works without an open database. */
export function BackupList({ backups }: { backups: readonly Backup[] }): ReactNode {
  const services = useServices();
  const { reopenApp } = useReopenControl();
  const [selectedBackup, setSelectedBackup] = useState<Backup | null>(null);

  async function restoreBackup(backup: Backup): Promise<string> {
    await restoreDatabase(services, backup);
    return 'The backup was restored';
  }

  return (
    <Column gap={6}>
      {backups.map((backup) => (
        <ListRow
          key={backup.id}
          title={formatDateTime(backup.createdAt)}
          subtitle={describeBackup(backup)}
          leading={<IconBadge icon={DatabaseBackup} />}
          trailing={
            <Text variant="controlSmall" color="accent">
              Restore
            </Text>
          }
          onPress={() => setSelectedBackup(backup)}
        />
      ))}
      {selectedBackup && (
        <Confirmation
          title="Restore this backup?"
          message={`All campaigns return to how they were on ${formatDateTime(selectedBackup.createdAt)}. A copy of what you have now is kept, and your trial or unlock stays as it is.`}
          confirmLabel="Restore"
          onConfirm={() => reopenApp(() => restoreBackup(selectedBackup))}
          onCancel={() => setSelectedBackup(null)}
        />
      )}
    </Column>
  );
}
