import type { Difficulty } from '@tableside/core/gameSystems';
import { capitalizeText } from '@tableside/core/text';
import { Text } from '@tableside/ui/primitives';
import { applyOpacity, createStyleHook, useTheme, type ThemeColor } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePartyName } from '../../combat/usePartyName.ts';

export const DIFFICULTY_COLORS: Record<Difficulty, ThemeColor> = {
  trivial: 'info',
  easy: 'success',
  medium: 'accent',
  hard: 'warning',
  deadly: 'danger',
};

const useStyles = createStyleHook(({ chipRadius }) => ({
  badge: { paddingHorizontal: 12, paddingVertical: 5, borderRadius: chipRadius },
}));

/** Without a `difficulty`, it asks for the party that a rating needs. */
export function DifficultyBadge({ difficulty }: { difficulty: Difficulty | undefined }): ReactNode {
  const partyName = usePartyName();
  const color = difficulty ? DIFFICULTY_COLORS[difficulty] : 'text';
  const backgroundColor = applyOpacity(useTheme().colors[color], 0.12);
  return (
    <View style={[useStyles().badge, { backgroundColor }]}>
      <Text variant="control" color={color}>
        {difficulty ? capitalizeText(difficulty) : `Add ${partyName}`}
      </Text>
    </View>
  );
}
