import { clamp } from '@tableside/core/math';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { HandoutThumbnail } from '../handout/index.ts';
import {
  Button,
  Chip,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
  type IconComponent,
} from '../primitives/index.ts';
import { createStyleHook, type ThemeColor } from '../theme/index.ts';
import type { ThreadItem } from './threadItem.ts';

const ASPECT_RATIO_RANGE = { min: 0.75, max: 2.5 };

interface StatusAppearance {
  label: string;
  icon: IconComponent;
  color: ThemeColor;
}

const STATUS_APPEARANCES: Record<ThreadItem['status'], StatusAppearance> = {
  sending: { label: 'Sending', icon: Clock, color: 'textMuted' },
  delivered: { label: 'Delivered', icon: Check, color: 'textMuted' },
  read: { label: 'Read', icon: CheckCheck, color: 'accent' },
  rejected: { label: 'The GM’s device did not accept this', icon: CircleAlert, color: 'danger' },
};

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  received: { alignItems: 'flex-start' },
  own: { alignItems: 'flex-end' },
  bubble: { maxWidth: '84%', overflow: 'hidden', borderRadius: borderRadius * 1.2 },
  receivedBubble: { borderBottomLeftRadius: 4, backgroundColor: colors.surfaceRaised },
  ownBubble: { borderBottomRightRadius: 4, backgroundColor: colors.accent },
  attachmentBubble: { width: 240 },
  text: { paddingHorizontal: 13, paddingVertical: 9, fontSize: 16, lineHeight: 22 },
  handoutPicture: { aspectRatio: 3 / 2, backgroundColor: colors.displayBackground },
  handoutLabel: { paddingHorizontal: 13, paddingTop: 10 },
  handoutButton: { margin: 8, marginTop: 0 },
  status: { flexShrink: 1, fontSize: 12 },
}));

export interface MessageActions {
  onOpenImage: (uri: string) => void;
  onOpenHandout?: (handoutId: string) => void;
  /** Offered on a rejected message. */
  onDiscard?: (messageId: string) => void;
}

export function MessageBubble({
  item,
  ...actions
}: MessageActions & { item: ThreadItem }): ReactNode {
  const { id, isOwn, text, image, attachedHandout } = item;
  const { onOpenImage, onOpenHandout, onDiscard } = actions;
  const styles = useStyles();
  const status = STATUS_APPEARANCES[item.status];
  const { min, max } = ASPECT_RATIO_RANGE;

  return (
    <Column role="listitem" gap={2} style={isOwn ? styles.own : styles.received}>
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.receivedBubble,
          (image ?? attachedHandout) && styles.attachmentBubble,
        ]}
      >
        {image && (
          <Touchable aria-label="Open picture" onPress={() => onOpenImage(image.uri)}>
            <Image
              source={{ uri: image.uri }}
              style={{ aspectRatio: clamp(image.width / image.height, min, max) }}
            />
          </Touchable>
        )}
        {attachedHandout && attachedHandout.handout.kind !== 'document' && (
          <View aria-hidden style={styles.handoutPicture}>
            <HandoutThumbnail handout={attachedHandout.handout} />
          </View>
        )}
        {attachedHandout && (
          <Row gap={6} style={styles.handoutLabel}>
            <Icon icon={ScrollText} size={14} color={isOwn ? 'onAccent' : 'accent'} />
            <Text variant="overline" color={isOwn ? 'onAccent' : 'accent'}>
              Handout
            </Text>
          </Row>
        )}
        {text !== '' && (
          <Text selectable color={isOwn ? 'onAccent' : 'text'} style={styles.text}>
            {text}
          </Text>
        )}
        {attachedHandout && onOpenHandout && (
          <Button
            isCompact
            label="Open"
            aria-label={`Open ${text}`}
            variant="primary"
            style={styles.handoutButton}
            onPress={() => onOpenHandout(attachedHandout.id)}
          />
        )}
      </View>
      {isOwn && (
        <Row gap={4}>
          <Icon icon={status.icon} size={13} color={status.color} />
          <Text variant="caption" color={status.color} style={styles.status}>
            {status.label}
          </Text>
        </Row>
      )}
      {item.status === 'rejected' && onDiscard && (
        <Chip label="Discard" onPress={() => onDiscard(id)} />
      )}
    </Column>
  );
}
