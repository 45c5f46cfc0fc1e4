import type { Npc } from '@tableside/core/npcs';
import { Portrait } from '@tableside/ui/art';
import { IconButton, Text, Touchable } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Cast from 'lucide-react-native/icons/cast';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Fits a name of two lines, so that the cards of a row have the same height. */
export const MIN_CARD_HEIGHT = 158;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  card: { minHeight: MIN_CARD_HEIGHT, padding: 12, borderRadius, backgroundColor: colors.surface },
  selected: { backgroundColor: colors.activeSurface },
  name: { paddingTop: 10 },
  showButton: { position: 'absolute', top: 4, right: 4, backgroundColor: 'transparent' },
}));

interface NpcCardProps {
  npc: Npc;
  isSelected: boolean;
  onPress: () => void;
  onShow: () => void;
}

export function NpcCard({ npc, isSelected, onPress, onShow }: NpcCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        aria-selected={isSelected}
        style={[styles.card, isSelected && styles.selected]}
        onPress={onPress}
      >
        <Portrait art={npc.art} size={64} />
        <Text variant="label" numberOfLines={2} style={styles.name}>
          {npc.name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {npc.role || 'No role yet'}
        </Text>
      </Touchable>
      <IconButton
        label={`Show ${npc.name} to players`}
        icon={Cast}
        style={styles.showButton}
        onPress={onShow}
      />
    </View>
  );
}
