import type { PlayerView } from '@tableside/core/playerView';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactNode } from 'react';
import { commonStyles, Entrance, Icon, Text } from '../primitives/index.ts';
import { createStyleHook } from '../theme/index.ts';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderRadius,
    backgroundColor: colors.activeSurface,
  },
  ownTurn: { paddingVertical: 16, backgroundColor: colors.accent },
}));

/** Returns null during a break, and while a requested initiative can still change the order. */
export function getTurnTitle({ character, tableBreak }: PlayerView): string | null {
  if (!character || character.initiativeRequestId !== null || tableBreak !== null) return null;
  if (character.turnsUntilActive === 0) return 'Your turn';
  return character.turnsUntilActive === 1 ? 'You’re next' : null;
}

export function TurnBanner({ title, isOwnTurn }: { title: string; isOwnTurn: boolean }): ReactNode {
  const styles = useStyles();
  const color = isOwnTurn ? 'onAccent' : 'accent';
  return (
    <Entrance
      accessible
      role="alert"
      effect="slideUp"
      style={[commonStyles.center, styles.banner, isOwnTurn && styles.ownTurn]}
    >
      <Icon icon={Swords} color={color} />
      <Text variant={isOwnTurn ? 'title' : 'heading'} color={color}>
        {title}
      </Text>
    </Entrance>
  );
}
