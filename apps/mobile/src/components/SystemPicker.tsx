import { listGameSystems, type GameSystem, type GameSystemId } from '@tableside/core/gameSystems';
import { Illustration } from '@tableside/ui/art';
import {
  commonStyles,
  FormField,
  Icon,
  MaxFontScaleContext,
  Row,
  Section,
  Text,
  Touchable,
} from '@tableside/ui/primitives';
import { createStyleHook, ThemeProvider } from '@tableside/ui/theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Larger text would leave a card of half a phone's width one word a line. */
const MAX_CARD_FONT_SCALE = 1.3;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  card: {
    flex: 1,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accent },
  artwork: { height: 92, alignItems: 'flex-end', padding: 6 },
  check: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.accent },
  caption: { padding: 10 },
}));

interface SystemCardProps {
  gameSystem: GameSystem;
  isSelected: boolean;
  onPress: () => void;
}

function SystemCard({ gameSystem, isSelected, onPress }: SystemCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={gameSystem.name}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      onPress={onPress}
    >
      <View style={styles.artwork}>
        <Illustration art={gameSystem.emblem} style={StyleSheet.absoluteFill} />
        {isSelected && (
          <View style={[commonStyles.center, styles.check]}>
            <Icon icon={Check} size={16} color="onAccent" />
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <MaxFontScaleContext value={MAX_CARD_FONT_SCALE}>
          <Text variant="heading">{gameSystem.name}</Text>
          <Text variant="caption" color="textMuted">
            {gameSystem.tagline}
          </Text>
        </MaxFontScaleContext>
      </View>
    </Touchable>
  );
}

interface SystemPickerProps {
  label: string;
  /** Shows `label` as a section's heading, not as a field's label. */
  isSection?: boolean;
  systemId: GameSystemId;
  onChange: (systemId: GameSystemId) => void;
}

/** Offers each game system as a card in that system's own theme. */
export function SystemPicker({
  label,
  isSection,
  systemId,
  onChange,
}: SystemPickerProps): ReactNode {
  const cards = (
    <Row role="radiogroup" aria-label={label} gap={10}>
      {listGameSystems().map((gameSystem) => (
        <ThemeProvider key={gameSystem.id} systemId={gameSystem.id}>
          <SystemCard
            gameSystem={gameSystem}
            isSelected={gameSystem.id === systemId}
            onPress={() => onChange(gameSystem.id)}
          />
        </ThemeProvider>
      ))}
    </Row>
  );
  if (isSection) return <Section title={label}>{cards}</Section>;
  return <FormField label={label}>{cards}</FormField>;
}
