import type { SafetySignal } from '@tableside/core/safetySignals';
import { capitalizeText, formatTimeAgo } from '@tableside/core/text';
import { Confirmation, MAX_COLUMN_WIDTH } from '@tableside/ui/layout';
import {
  Chip,
  commonStyles,
  EmptyState,
  IconBadge,
  ListRow,
  Row,
  Text,
} from '@tableside/ui/primitives';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ItemList } from '../../../components/ItemList.tsx';
import { useAppCore, useCurrentTime, useErrorHandler } from '../../../hooks/index.ts';
import { RELATIVE_TIME_INTERVAL_MS } from '../sessionHooks.ts';

const styles = StyleSheet.create({
  column: { flex: 1, maxWidth: MAX_COLUMN_WIDTH },
  header: { paddingLeft: 4 },
});

function SignalRow({ signal, now }: { signal: SafetySignal; now: number }): ReactNode {
  const [isSenderShown, setIsSenderShown] = useState(false);
  const status = signal.acknowledged ? 'Seen' : 'New';
  return (
    <ListRow
      title={capitalizeText(formatTimeAgo(signal.sentAt, now))}
      subtitle={isSenderShown ? `From ${signal.senderName}` : status}
      leading={<IconBadge icon={X} color="condition" />}
      actions={
        <Chip
          label={isSenderShown ? 'Hide sender' : 'Show sender'}
          onPress={() => setIsSenderShown(!isSenderShown)}
        />
      }
    />
  );
}

export function XCardSegment(): ReactNode {
  const { safetySignalLog } = useAppCore().host;
  const signals = useStore(safetySignalLog.store);
  const now = useCurrentTime(RELATIVE_TIME_INTERVAL_MS);
  const handleError = useErrorHandler();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function clearLog(): void {
    setIsConfirmingClear(false);
    safetySignalLog.clearAcknowledgedSignals().catch(handleError);
  }

  if (signals.length === 0) {
    return (
      <EmptyState
        figure="shaking-hands"
        title="Nobody has raised the X-card"
        message="Every player’s phone has one. When it is tapped you get a quiet banner that names nobody, and no one else is told."
      />
    );
  }

  return (
    <View style={styles.column}>
      <ItemList
        items={signals}
        header={
          <Row style={styles.header}>
            <Text variant="overline" color="textMuted" style={commonStyles.fill}>
              Only you see this log
            </Text>
            <Chip label="Clear log" onPress={() => setIsConfirmingClear(true)} />
          </Row>
        }
        renderItem={(signal) => <SignalRow signal={signal} now={now} />}
      />
      {isConfirmingClear && (
        <Confirmation
          isDestructive
          title="Clear the log?"
          message="Every X-card that you have acknowledged is deleted, with its sender."
          confirmLabel="Clear"
          onConfirm={clearLog}
          onCancel={() => setIsConfirmingClear(false)}
        />
      )}
    </View>
  );
}
