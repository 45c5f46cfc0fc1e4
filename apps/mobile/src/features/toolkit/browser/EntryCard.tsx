import type { EntrySummary } from '@tableside/core/toolkit';
import { commonStyles, Icon, ListRow, Text, Touchable } from '@tableside/ui/primitives';
import { createStyleHook, MIN_TOUCH_SIZE } from '@tableside/ui/theme';
import Cast from 'lucide-react-native/icons/cast';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EntryBadge } from '../EntryBadge.tsx';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  card: { flexGrow: 1, borderRadius, backgroundColor: colors.surface },
  selected: { backgroundColor: colors.activeSurface },
  content: { flexGrow: 1, padding: 12 },
  name: { marginTop: 10 },
  corner: { position: 'absolute', top: 12, right: 0 },
  sendButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
}));

/** What a list of entries does with one of them. */
export interface EntryListProps {
  selectedId: string | undefined;
  onOpen: (entryId: string) => void;
  onSend: (entryId: string) => void;
}

type EntryProps = EntryListProps & { entry: EntrySummary };

function SendButton({ entry: { id, kind, name }, onSend }: EntryProps): ReactNode {
  const styles = useStyles();
  const isRolled = kind === 'table' || kind === 'generator';
  return (
    <Touchable
      aria-label={`Send ${isRolled ? `a result of ${name}` : name} to display`}
      style={[commonStyles.center, styles.sendButton]}
      onPress={() => onSend(id)}
    >
      <Icon icon={Cast} size={18} color="textMuted" />
    </Touchable>
  );
}

export function EntryCard(props: EntryProps): ReactNode {
  const styles = useStyles();
  const { id, name, summary, icon } = props.entry;
  const isSelected = id === props.selectedId;

  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        aria-label={name}
        accessibilityHint={summary}
        aria-selected={isSelected}
        style={styles.content}
        onPress={() => props.onOpen(id)}
      >
        <EntryBadge icon={icon} />
        <Text variant="control" style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={3}>
          {summary}
        </Text>
      </Touchable>
      <View style={styles.corner}>
        <SendButton {...props} />
      </View>
    </View>
  );
}

export function EntryRow(props: EntryProps): ReactNode {
  const { id, name, summary, icon } = props.entry;
  return (
    <ListRow
      title={name}
      subtitle={summary}
      leading={<EntryBadge icon={icon} />}
      actions={<SendButton {...props} />}
      isSelected={id === props.selectedId}
      onPress={() => props.onOpen(id)}
    />
  );
}
