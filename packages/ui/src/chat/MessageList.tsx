import Lock from 'lucide-react-native/icons/lock';
import { Fragment, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { commonStyles, IconBadge, Text } from '../primitives/index.ts';
import { SCREEN_PADDING } from '../theme/index.ts';
import { MessageBubble, type MessageActions } from './MessageBubble.tsx';
import type { ThreadItem } from './threadItem.ts';

/** A message that follows a longer pause has its time above it. */
const TIMESTAMP_GAP_MS = 15 * 60_000;

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: 8, padding: SCREEN_PADDING },
  empty: { flexGrow: 1, gap: 8, padding: 16 },
  emptyMessage: { maxWidth: 280 },
});

function formatTimestamp(
  { sentAt }: ThreadItem,
  previousItem: ThreadItem | undefined,
): string | null {
  if (sentAt === null || sentAt - (previousItem?.sentAt ?? 0) < TIMESTAMP_GAP_MS) return null;
  return new Date(sentAt).toLocaleString(undefined, {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

function EmptyThread({ message }: { message: string }): ReactNode {
  return (
    <ScrollView
      style={commonStyles.fill}
      contentContainerStyle={[commonStyles.center, styles.empty]}
    >
      <IconBadge icon={Lock} size={64} color="accent" />
      <Text role="heading" variant="heading" isCentered>
        Just between you two
      </Text>
      <Text color="textMuted" isCentered style={styles.emptyMessage}>
        {message}
      </Text>
    </ScrollView>
  );
}

interface MessageListProps extends MessageActions {
  items: readonly ThreadItem[];
  emptyMessage: string;
  /** Content above the oldest item. */
  header?: ReactNode;
}

/** Fills its parent. It scrolls to the end when a message arrives or the keyboard opens. */
export function MessageList({
  items,
  emptyMessage,
  header,
  ...actions
}: MessageListProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const shownLastId = useRef<string>(undefined);
  const lastId = items[items.length - 1]?.id;

  function scrollToEnd(): void {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  function handleContentSizeChange(): void {
    if (lastId !== shownLastId.current) scrollToEnd();
    shownLastId.current = lastId;
  }

  if (items.length === 0) return <EmptyThread message={emptyMessage} />;

  return (
    <ScrollView
      ref={scrollViewRef}
      role="list"
      aria-label="Conversation"
      keyboardShouldPersistTaps="handled"
      style={commonStyles.fill}
      contentContainerStyle={styles.content}
      onLayout={scrollToEnd}
      onContentSizeChange={handleContentSizeChange}
    >
      {header}
      {items.map((item, index) => {
        const timestamp = formatTimestamp(item, items[index - 1]);
        return (
          <Fragment key={item.id}>
            {timestamp !== null && (
              <Text variant="caption" color="textMuted" isCentered>
                {timestamp}
              </Text>
            )}
            <MessageBubble item={item} {...actions} />
          </Fragment>
        );
      })}
    </ScrollView>
  );
}
