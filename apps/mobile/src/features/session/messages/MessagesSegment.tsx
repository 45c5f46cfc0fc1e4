import { useIsFocused } from '@react-navigation/native';
import { listRemovedDevicesWithThread } from '@tableside/core/messages';
import { formatTimeAgo } from '@tableside/core/text';
import { CountBadge } from '@tableside/ui/chat';
import { ScrollArea, useWindowLayout } from '@tableside/ui/layout';
import {
  Button,
  Column,
  commonStyles,
  EmptyState,
  IconBadge,
  ListRow,
  LoadingState,
  Section,
} from '@tableside/ui/primitives';
import Archive from 'lucide-react-native/icons/archive';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime, useTopicQuery } from '../../../hooks/index.ts';
import { RELATIVE_TIME_INTERVAL_MS, useOpenPairing, usePlayerDevices } from '../sessionHooks.ts';
import { ThreadFrame } from './ThreadFrame.tsx';
import { ThreadRow } from './ThreadRow.tsx';
import { ThreadView } from './ThreadView.tsx';
import type { GetDraftStore } from './useDraftStores.ts';

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: 400 },
});

export function MessagesSegment({ getDraftStore }: { getDraftStore: GetDraftStore }): ReactNode {
  const players = usePlayerDevices();
  const formerPlayers = useTopicQuery(['messages'], ({ reader }) =>
    listRemovedDevicesWithThread(reader),
  );
  const now = useCurrentTime(RELATIVE_TIME_INTERVAL_MS);
  const { isWide } = useWindowLayout();
  const isFocused = useIsFocused();
  const openPairing = useOpenPairing();
  const [openedId, setOpenedId] = useState<string | null>(null);
  if (!formerPlayers) return <LoadingState />;

  if (players.length + formerPlayers.length === 0) {
    return (
      <EmptyState
        figure="chat-bubble"
        title="Pass a secret note"
        message="Each player who joins with a phone gets a private thread with you."
      >
        <Button label="Invite players" variant="primary" icon={QrCode} onPress={openPairing} />
      </EmptyState>
    );
  }

  const openedDevice = [...players, ...formerPlayers].find(({ id }) => id === openedId);
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : commonStyles.fill}>
        <ScrollArea>
          <Column gap={6}>
            {players.map((device) => (
              <ThreadRow
                key={device.id}
                device={device}
                now={now}
                isSelected={device.id === openedId}
                onPress={() => setOpenedId(device.id)}
              />
            ))}
          </Column>
          {formerPlayers.length > 0 && (
            <Section title="No longer at the table">
              {formerPlayers.map(({ id, displayName, removedAt, unreadCount }) => (
                <ListRow
                  key={id}
                  title={displayName}
                  subtitle={`Left ${formatTimeAgo(removedAt ?? now, now)}`}
                  leading={<IconBadge icon={Archive} color="textMuted" />}
                  trailing={<CountBadge count={unreadCount} />}
                  isSelected={id === openedId}
                  onPress={() => setOpenedId(id)}
                />
              ))}
            </Section>
          )}
        </ScrollArea>
      </View>
      {/* A thread on an inactive tab must not mark its messages as read. */}
      {openedDevice && isFocused && (
        <ThreadFrame key={openedDevice.id} device={openedDevice} onClose={() => setOpenedId(null)}>
          <ThreadView device={openedDevice} draftStore={getDraftStore(openedDevice.id)} />
        </ThreadFrame>
      )}
      {!openedDevice && isWide && (
        <EmptyState
          figure="chat-bubble"
          title="Choose a player"
          message="Nobody else sees what you write to them."
        />
      )}
    </View>
  );
}
