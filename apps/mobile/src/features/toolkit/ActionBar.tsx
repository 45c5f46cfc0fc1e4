import type { InlineRoll, TextLink } from '@tableside/core/richText';
import { useWindowLayout } from '@tableside/ui/layout';
import { Chip, commonStyles, Row } from '@tableside/ui/primitives';
import BookOpen from 'lucide-react-native/icons/book-open';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRollDice } from '../dice/useRollDice.ts';
import { usePlayerDevices } from '../session/sessionHooks.ts';
import { useOpenReference } from './toolkitContext.tsx';

export const ACTION_BAR_MAX_FONT_SCALE = 1.3;
/** The window widths that two buttons with icons and labels need at a font scale of 1. */
const MIN_WIDTHS = { withShareButton: 420, withoutShareButton: 360 };

export const actionBarStyles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
});

const styles = StyleSheet.create({
  stacked: { gap: 4 },
  singleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  chips: { gap: 6 },
});

export function useIsActionBarNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const hasShareButton = usePlayerDevices().length > 0;
  return width < MIN_WIDTHS[hasShareButton ? 'withShareButton' : 'withoutShareButton'] * fontScale;
}

interface ActionBarProps {
  rolls: readonly InlineRoll[];
  /** Shows "Scimitar +4" instead of "+4". */
  hasRollLabels?: boolean;
  links?: readonly TextLink[];
  /** The buttons. */
  children: ReactNode;
}

/**
 * The buttons under a document, with a chip for each of its rolls and links. Inside the text, those
 * are one line high, because nested text has no hitSlop, and TalkBack cannot focus a roll.
 */
export function ActionBar({
  rolls,
  hasRollLabels,
  links = [],
  children,
}: ActionBarProps): ReactNode {
  const rollDice = useRollDice();
  const openReference = useOpenReference();
  const { isShort, isWide } = useWindowLayout();
  const hasChips = rolls.length + links.length > 0;

  return (
    <View style={isShort && hasChips ? styles.singleRow : styles.stacked}>
      {hasChips && (
        <ScrollView
          horizontal
          role="toolbar"
          aria-label={links.length > 0 ? 'Rolls and links' : 'Rolls'}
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
          {links.map(({ id, name }) => (
            <Chip
              key={id}
              aria-label={`Open ${name}`}
              label={name}
              icon={BookOpen}
              onPress={() => openReference(id)}
            />
          ))}
        </ScrollView>
      )}
      <Row gap={6}>{children}</Row>
    </View>
  );
}
