import type { InlineRoll } from '@tableside/core/richText';
import { useWindowLayout } from '@tableside/ui/layout';
import { Chip, commonStyles, Row } from '@tableside/ui/primitives';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRollDice } from '../dice/useRollDice.ts';

export const ACTION_BAR_MAX_FONT_SCALE = 1.3;

export const actionBarStyles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
});

const styles = StyleSheet.create({
  stacked: { gap: 4 },
  singleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  chips: { gap: 6 },
});

interface ActionBarProps {
  rolls: readonly InlineRoll[];
  /** Shows "Scimitar +4" instead of "+4". */
  hasRollLabels?: boolean;
  /** The buttons. */
  children: ReactNode;
}

/**
 * The buttons under a document, with a chip for each of its rolls. A roll inside the text is
 * smaller than a touch target, and TalkBack cannot focus it.
 */
export function ActionBar({ rolls, hasRollLabels, children }: ActionBarProps): ReactNode {
  const rollDice = useRollDice();
  const { isShort, isWide } = useWindowLayout();
  const hasRolls = rolls.length > 0;

  return (
    <View style={isShort && hasRolls ? styles.singleRow : styles.stacked}>
      {hasRolls && (
        <ScrollView
          horizontal
          role="toolbar"
          aria-label="Rolls"
          // A mouse has no horizontal swipe.
          showsHorizontalScrollIndicator={isWide}
          style={isShort && commonStyles.fill}
          contentContainerStyle={styles.chips}
        >
          {rolls.map(({ text, roll }) => (
            <Chip
              key={`${roll.label} ${text}`}
              {...(hasRollLabels
                ? { label: roll.label, detail: text }
                : { label: text, icon: Dices })}
              accessibilityHint="Rolls the dice"
              onPress={() => rollDice(roll)}
            />
          ))}
        </ScrollView>
      )}
      <Row gap={6}>{children}</Row>
    </View>
  );
}
