import { isFightWon, listPrompts } from '@tableside/core/combat';
import { useWindowLayout } from '@tableside/ui/layout';
import { Button, MaxFontScaleContext } from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RollResults } from '../rolls/RollResults.tsx';
import { useShownRolls } from '../rolls/useShownRolls.ts';
import type { CombatState } from '../useCombat.ts';
import { PromptCard } from './PromptCard.tsx';

// The cards have to leave room for the rows.
const MAX_FONT_SCALE = 1.3;

const styles = StyleSheet.create({
  belowRows: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  besideRows: { flexGrow: 0, flexShrink: 0, width: '49%' },
  cards: { gap: 6, paddingHorizontal: SCREEN_PADDING, paddingTop: 4 },
  cardsBesideRows: { paddingLeft: 0 },
});

interface TrackerCardsProps {
  state: CombatState;
  showsRolls: boolean;
  onEndFight: () => void;
}

/** The latest rolls, the first prompt and the offer to end a won fight. It takes no space if empty. */
export function TrackerCards({ state, showsRolls, onEndFight }: TrackerCardsProps): ReactNode {
  const isLandscape = useWindowLayout().isShort;
  const shownRolls = useShownRolls(state);
  const prompts = listPrompts(state.combat);
  const hasRolls = showsRolls && shownRolls.rolls.length > 0;
  const isWon = isFightWon(state.combat);
  // The limit leaves room for the rows above the rolls, or for a prompt below them.
  const hasHeightLimit = !isLandscape || prompts.length > 0;
  if (!hasRolls && prompts.length === 0 && !isWon) return null;

  return (
    <ScrollView
      aria-label="Rolls and prompts"
      style={isLandscape ? styles.besideRows : styles.belowRows}
      contentContainerStyle={[styles.cards, isLandscape && styles.cardsBesideRows]}
    >
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        {isWon && (
          <Button
            label="No enemies left: end fight"
            variant="secondarySuccess"
            icon={Flag}
            onPress={onEndFight}
          />
        )}
        {hasRolls && <RollResults state={state} hasHeightLimit={hasHeightLimit} {...shownRolls} />}
        <PromptCard prompts={prompts} />
      </MaxFontScaleContext>
    </ScrollView>
  );
}
