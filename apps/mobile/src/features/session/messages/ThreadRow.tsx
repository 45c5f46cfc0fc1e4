import { listUnreadMessages, type ChatMessage } from '@tableside/core/chat';
import type { PairedDevice } from '@tableside/core/tableSession';
import { capitalizeText, formatTimeAgo } from '@tableside/core/text';
import { CountBadge } from '@tableside/ui/chat';
import { Column, ListRow, Text, type ListRowProps } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTableState } from '../../displayBar/tableHooks.ts';
import { DeviceAvatar } from '../DeviceAvatar.tsx';
import { useDeviceName } from '../sessionHooks.ts';

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-end' } });

function formatPreview({ sender, text }: ChatMessage): string {
  const preview = text.replace(/\s+/g, ' ') || 'Picture';
  return sender === 'gm' ? `You: ${preview}` : preview;
}

interface ThreadRowProps extends Pick<ListRowProps, 'isSelected' | 'onPress'> {
  device: PairedDevice;
  now: number;
}

export function ThreadRow({ device, now, ...rowProps }: ThreadRowProps): ReactNode {
  const name = useDeviceName(device);
  const messages = useTableState((state) => state.threads.get(device.id)) ?? [];
  const lastMessage = messages.at(-1);

  return (
    <ListRow
      {...rowProps}
      title={name}
      subtitle={lastMessage ? formatPreview(lastMessage) : 'No messages yet'}
      leading={<DeviceAvatar deviceId={device.id} />}
      trailing={
        lastMessage && (
          <Column gap={4} style={styles.trailing}>
            <Text variant="caption" color="textMuted">
              {capitalizeText(formatTimeAgo(lastMessage.sentAt, now))}
            </Text>
            <CountBadge count={listUnreadMessages(messages, 'gm').length} />
          </Column>
        )
      }
    />
  );
}
