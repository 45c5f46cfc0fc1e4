import { getHandoutName, type ReceivedHandout } from '@tableside/core/playerView';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ZoomArea } from '../chat/index.ts';
import { HandoutThumbnail, PersonalHandout } from '../handout/index.ts';
import {
  Column,
  commonStyles,
  Icon,
  IconBadge,
  ListRow,
  Text,
  type ListRowProps,
} from '../primitives/index.ts';
import { createStyleHook, SCREEN_PADDING } from '../theme/index.ts';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  list: { gap: 6, paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
  thumbnail: {
    width: 66,
    height: 44,
    overflow: 'hidden',
    borderRadius: borderRadius / 2,
    backgroundColor: colors.displayBackground,
  },
  emptyMessage: { flex: 1, padding: 24 },
}));

function EmptyMessage({ message }: { message: string }): ReactNode {
  return (
    <Column gap={12} style={[commonStyles.center, useStyles().emptyMessage]}>
      <IconBadge icon={ScrollText} size={64} color="accent" />
      <Text color="textMuted" isCentered>
        {message}
      </Text>
    </Column>
  );
}

type HandoutRowProps = Pick<ReceivedHandout, 'handout'> & Omit<ListRowProps, 'title' | 'leading'>;

export function HandoutRow({ handout, ...rowProps }: HandoutRowProps): ReactNode {
  const thumbnail = (
    <View aria-hidden style={useStyles().thumbnail}>
      <HandoutThumbnail handout={handout} />
    </View>
  );
  return <ListRow title={getHandoutName(handout)} leading={thumbnail} {...rowProps} />;
}

interface HandoutListProps {
  handouts: readonly ReceivedHandout[];
  onOpen: (handoutId: string) => void;
}

export function HandoutList({ handouts, onOpen }: HandoutListProps): ReactNode {
  const styles = useStyles();
  if (handouts.length === 0) return <EmptyMessage message="What the GM hands out is kept here." />;

  return (
    <ScrollView style={commonStyles.fill} contentContainerStyle={styles.list}>
      {[...handouts].reverse().map(({ id, handout, isPrivate }) => (
        <HandoutRow
          key={id}
          handout={handout}
          subtitle={isPrivate ? 'Sent to you privately' : 'Shown to the table'}
          trailing={<Icon icon={ChevronRight} color="textMuted" />}
          onPress={() => onOpen(id)}
        />
      ))}
    </ScrollView>
  );
}

/** Only an image is zoomed, because a document needs the touches for scrolling. */
export function ZoomableHandout({ handout }: Pick<ReceivedHandout, 'handout'>): ReactNode {
  const content = <PersonalHandout handout={handout} />;
  return handout.kind === 'image' ? (
    <ZoomArea key={handout.imagePath}>{content}</ZoomArea>
  ) : (
    content
  );
}

export function OpenedHandout({ received }: { received: ReceivedHandout | undefined }): ReactNode {
  if (!received) return <EmptyMessage message="This handout is not available right now." />;
  return <ZoomableHandout handout={received.handout} />;
}
