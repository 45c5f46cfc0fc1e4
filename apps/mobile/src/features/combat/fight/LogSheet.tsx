import { listLogEntries, type LogEntry } from '@tableside/core/combat';
import { Sheet } from '@tableside/ui/layout';
import {
  Button,
  commonStyles,
  EmptyState,
  IconBadge,
  LoadingState,
  Row,
  Text,
} from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Dices from 'lucide-react-native/icons/dices';
import Heart from 'lucide-react-native/icons/heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sword from 'lucide-react-native/icons/sword';
import type { ReactNode } from 'react';
import { ItemList } from '../../../components/ItemList.tsx';
import { useActiveCampaign, useTopicQuery } from '../../../hooks/index.ts';
import { listLogItems } from './logItems.ts';

const ESTIMATED_ROW_HEIGHT = 50;

const EVENT_ICONS = {
  roll: { icon: Dices, color: 'accent' },
  damage: { icon: Sword, color: 'danger' },
  healing: { icon: Heart, color: 'success' },
  change: { icon: Sparkles, color: 'condition' },
} as const;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  round: { paddingHorizontal: 4, paddingTop: 12 },
  turn: { paddingHorizontal: 4, paddingTop: 4 },
  event: { padding: 8, borderRadius, backgroundColor: colors.surfaceRaised },
}));

function LogRow({ entry: { kind, text } }: { entry: LogEntry }): ReactNode {
  const styles = useStyles();
  if (kind === 'start' || kind === 'round') {
    return (
      <Text role="heading" variant="heading" color="accent" style={styles.round}>
        {text}
      </Text>
    );
  }
  if (kind === 'turn') {
    return (
      <Text variant="overline" color="textMuted" style={styles.turn}>
        {text}
      </Text>
    );
  }
  return (
    <Row gap={10} style={styles.event}>
      <IconBadge size={28} {...EVENT_ICONS[kind]} />
      <Text style={commonStyles.fill}>{text}</Text>
    </Row>
  );
}

export function LogSheet({ onClose }: { onClose: () => void }): ReactNode {
  const campaignId = useActiveCampaign().id;
  const items = useTopicQuery(['combat', campaignId, 'log'], async ({ reader }) =>
    listLogItems(await listLogEntries(reader, campaignId)),
  );

  return (
    <Sheet
      isFullHeight
      title="Log"
      subtitle="Latest round first. Only you see it."
      onClose={onClose}
    >
      {items === undefined && <LoadingState />}
      {items?.length === 0 && (
        <EmptyState figure="scroll-unfurled" title="Nothing has happened yet">
          <Button label="Back to the tracker" onPress={onClose} />
        </EmptyState>
      )}
      {items?.[0] && (
        <ItemList
          items={items}
          estimatedItemHeight={ESTIMATED_ROW_HEIGHT}
          renderItem={(item) => <LogRow entry={item} />}
        />
      )}
    </Sheet>
  );
}
