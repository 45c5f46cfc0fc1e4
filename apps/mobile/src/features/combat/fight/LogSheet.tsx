import { listLogEntries, type LogEntry } from '@tableside/core/combat';
import { Sheet } from '@tableside/ui/layout';
import {
  Button,
  commonStyles,
  EmptyState,
  Icon,
  LoadingState,
  Row,
  Text,
} from '@tableside/ui/primitives';
import Dices from 'lucide-react-native/icons/dices';
import Dot from 'lucide-react-native/icons/dot';
import Heart from 'lucide-react-native/icons/heart';
import Sword from 'lucide-react-native/icons/sword';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ItemList } from '../../../components/ItemList.tsx';
import { useActiveCampaign, useTopicQuery } from '../../../hooks/index.ts';

const ENTRY_ICONS = {
  roll: { icon: Dices, color: 'accent' },
  damage: { icon: Sword, color: 'danger' },
  healing: { icon: Heart, color: 'success' },
  change: { icon: Dot, color: 'textMuted' },
} as const;

const styles = StyleSheet.create({
  round: { paddingHorizontal: 4, paddingTop: 12 },
  turn: { paddingHorizontal: 4, paddingTop: 4 },
  entry: { paddingHorizontal: 4 },
});

/** Puts the latest round first. Each round still reads from top to bottom. */
function sortLatestRoundFirst(entries: readonly LogEntry[]): (LogEntry & { id: string })[] {
  const rounds: (LogEntry & { id: string })[][] = [[]];
  for (const [index, entry] of entries.entries()) {
    if (entry.kind === 'round') rounds.unshift([]);
    rounds[0]?.push({ ...entry, id: String(index) });
  }
  return rounds.flat();
}

function renderEntry({ kind, text }: LogEntry): ReactNode {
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
    <Row gap={10} style={styles.entry}>
      <Icon size={16} {...ENTRY_ICONS[kind]} />
      <Text style={commonStyles.fill}>{text}</Text>
    </Row>
  );
}

export function LogSheet({ onClose }: { onClose: () => void }): ReactNode {
  const campaignId = useActiveCampaign().id;
  const entries = useTopicQuery(['combat', campaignId, 'log'], async ({ reader }) =>
    sortLatestRoundFirst(await listLogEntries(reader, campaignId)),
  );

  return (
    <Sheet
      isFullHeight
      title="Log"
      subtitle="Latest round first. Only you see it."
      onClose={onClose}
    >
      {entries === undefined && <LoadingState />}
      {entries?.length === 0 && (
        <EmptyState figure="scroll-unfurled" title="Nothing has happened yet">
          <Button label="Back to the tracker" onPress={onClose} />
        </EmptyState>
      )}
      {entries?.[0] && <ItemList items={entries} renderItem={renderEntry} />}
    </Sheet>
  );
}
