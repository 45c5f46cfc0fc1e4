import type { Dnd5eHit } from '@tableside/core/gameSystems';
import { commonStyles, Text, Touchable } from '@tableside/ui/primitives';
import { createStyleHook, MIN_TOUCH_SIZE } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const APPEARANCES = {
  none: { label: 'Saved?', color: 'textMuted' },
  failed: { label: 'Failed', color: 'danger' },
  saved: { label: 'Saved', color: 'success' },
  evaded: { label: 'Saved', color: 'success' },
} as const;

const useStyles = createStyleHook(({ colors, chipRadius }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: chipRadius,
    backgroundColor: colors.surfaceRaised,
  },
}));

interface SaveResultChipProps {
  targetName: string;
  save: Dnd5eHit['save'];
  /** What the app rolled for a monster. */
  total: number | undefined;
  onChange: (hasSaved: boolean) => void;
}

export function SaveResultChip({
  targetName,
  save,
  total,
  onChange,
}: SaveResultChipProps): ReactNode {
  const styles = useStyles();
  const { label, color } = APPEARANCES[save ?? 'none'];
  const hasSaved = save === 'saved' || save === 'evaded';

  return (
    <Touchable
      role="checkbox"
      aria-label={
        total === undefined ? `${targetName} saved` : `${targetName} saved, rolled ${total}`
      }
      aria-checked={hasSaved}
      style={styles.target}
      onPress={() => onChange(!hasSaved)}
    >
      <View style={[commonStyles.center, styles.chip]}>
        <Text variant="controlSmall" color={color}>
          {total === undefined ? label : `${label} · ${total}`}
        </Text>
      </View>
    </Touchable>
  );
}
