import { MAX_COLUMN_WIDTH, Screen, ScrollArea } from '@tableside/ui/layout';
import { Button, commonStyles, EmptyState, LoadingState, Notice } from '@tableside/ui/primitives';
import { useMutation } from '@tanstack/react-query';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useAppCore, useErrorHandler } from '../../hooks/index.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { BackupList } from './BackupList.tsx';
import { useBackups } from './useBackups.ts';

export function BackupsScreen({ navigation }: RootScreenProps<'Backups'>): ReactNode {
  const { backupScheduler } = useAppCore();
  const backups = useBackups();
  const hasBackups = backups !== undefined && backups.length > 0;
  const { mutate, isPending } = useMutation({
    mutationFn: () => backupScheduler.backUpNow('manual'),
    onError: useErrorHandler(),
  });

  const backUpButton = (
    <Button
      label="Back up now"
      variant="primary"
      icon={DatabaseBackup}
      isBusy={isPending}
      style={commonStyles.grow}
      onPress={() => mutate()}
    />
  );

  return (
    <Screen
      title="Backups"
      maxWidth={MAX_COLUMN_WIDTH}
      footer={hasBackups && backUpButton}
      onBack={navigation.goBack}
    >
      {backups === undefined && <LoadingState />}
      {backups?.length === 0 && (
        <EmptyState
          figure="locked-chest"
          title="No backups yet"
          message="Once you have a campaign, a backup is made on each day that you open the app."
        >
          {backUpButton}
        </EmptyState>
      )}
      {hasBackups && (
        <ScrollArea>
          <Notice
            icon={Info}
            message="The last seven daily backups are kept on this device. Export a campaign to keep a copy somewhere else."
          />
          <BackupList backups={backups} />
        </ScrollArea>
      )}
    </Screen>
  );
}
