import { listBackups, restoreDatabase, type Backup } from '@tableside/core/backups';
import { getUserMessage } from '@tableside/core/errors';
import {
  Confirmation,
  MAX_COLUMN_WIDTH,
  PortalHost,
  Screen,
  ScrollArea,
} from '@tableside/ui/layout';
import { Button, commonStyles, EmptyState, Notice, Section } from '@tableside/ui/primitives';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../hooks/index.ts';
import { BackupList } from './BackupList.tsx';
import { useReopenControl } from './reopenContext.ts';

const DEFAULT_CAUSE =
  'The file that holds your campaigns may be damaged, or this device may be out of space.';

/** Replaces the app while the database cannot be opened. It changes nothing without being asked. */
export function RecoveryScreen({ error }: { error: unknown }): ReactNode {
  const services = useServices();
  const { reopenApp, outcome } = useReopenControl();
  const [backups, setBackups] = useState<Backup[] | null>(null);
  const [isStartingOver, setIsStartingOver] = useState(false);
  const cause = getUserMessage(error, DEFAULT_CAUSE);

  useEffect(() => {
    listBackups(services.fileStore).then(setBackups, services.errorReporter.report);
  }, [services]);

  async function startOver(): Promise<string> {
    await restoreDatabase(services, null);
    return 'Tableside has started over';
  }

  return (
    <PortalHost>
      <Screen
        title="Recovery"
        subtitle="Your campaigns could not be opened"
        maxWidth={MAX_COLUMN_WIDTH}
        footer={
          <>
            <Button label="Start over" onPress={() => setIsStartingOver(true)} />
            <Button
              label="Try again"
              variant="primary"
              icon={RefreshCw}
              style={commonStyles.fill}
              onPress={() => reopenApp()}
            />
          </>
        }
      >
        <ScrollArea>
          <Notice level="warning" message={`${cause} Nothing has been deleted or replaced.`} />
          {outcome?.isError && <Notice level="danger" message={outcome.message} />}
          {backups?.length === 0 ? (
            <EmptyState
              figure="locked-chest"
              title="No backups on this device"
              message="You can start over and import a campaign that you exported."
            />
          ) : (
            <Section title="Restore a backup">
              {backups && <BackupList backups={backups} />}
            </Section>
          )}
        </ScrollArea>
        {isStartingOver && (
          <Confirmation
            isDestructive
            title="Start over?"
            message="Tableside opens with no campaigns. The current file and your backups stay on this device."
            confirmLabel="Start over"
            onConfirm={() => reopenApp(startOver)}
            onCancel={() => setIsStartingOver(false)}
          />
        )}
      </Screen>
    </PortalHost>
  );
}
