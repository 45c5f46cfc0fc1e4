import type { Npc } from '@tableside/core/npcs';
import { Portrait } from '@tableside/ui/art';
import { IconButton, ListRow, Text, Touchable } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import Cast from 'lucide-react-native/icons/cast';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Fits two lines each of name and role, so that the cards of a row have the same height. */
export const MIN_CARD_HEIGHT = 168;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  card: { minHeight: MIN_CARD_HEIGHT, padding: 12, borderRadius, backgroundColor: colors.surface },
  selected: { backgroundColor: colors.activeSurface },
  name: { paddingTop: 10 },
  corner: { position: 'absolute', top: 4, right: 4 },
  showButton: { backgroundColor: 'transparent' },
}));

interface NpcCardProps {
  npc: Npc;
  /** Puts the portrait beside the text, for a low window or large text. */
  isRow: boolean;
  isSelected: boolean;
  onPress: () => void;
  onShow: () => void;
}

export function NpcCard({ npc, isRow, isSelected, onPress, onShow }: NpcCardProps): ReactNode {
  const styles = useStyles();
  const role = npc.role || 'No role yet';
  const showButton = (
    <IconButton
      label={`Show ${npc.name} to players`}
      icon={Cast}
      style={styles.showButton}
      onPress={onShow}
    />
  );

  if (isRow) {
    return (
      <ListRow
        title={npc.name}
        subtitle={role}
        leading={<Portrait art={npc.art} size={44} />}
        actions={showButton}
        isSelected={isSelected}
        onPress={onPress}
      />
    );
  }

  return (
    <View>
      <Touchable
        aria-selected={isSelected}
        style={[styles.card, isSelected && styles.selected]}
        onPress={onPress}
      >
        <Portrait art={npc.art} size={56} />
        <Text variant="label" numberOfLines={2} style={styles.name}>
          {npc.name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {role}
        </Text>
      </Touchable>
      <View style={styles.corner}>{showButton}</View>
    </View>
  );
}
