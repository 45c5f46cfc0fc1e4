import { rateEncounter, type Roster } from '@tableside/core/encounters';
import { capitalizeText } from '@tableside/core/text';
import { useWindowLayout } from '@tableside/ui/layout';
import {
  commonStyles,
  Icon,
  MaxFontScaleContext,
  Row,
  Text,
  Touchable,
  useItemColor,
} from '@tableside/ui/primitives';
import { createStyleHook, SCREEN_PADDING } from '@tableside/ui/theme';
import Info from 'lucide-react-native/icons/info';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useUnlockGuard } from '../../../hooks/index.ts';
import { usePartyName } from '../../combat/usePartyName.ts';
import { AddCharacterSheet } from '../../party/AddCharacterSheet.tsx';
import { CalculationSheet } from './CalculationSheet.tsx';
import { DifficultyBadge } from './DifficultyBadge.tsx';
import { DifficultyMeter } from './DifficultyMeter.tsx';

// The card does not scroll, so it has to leave room for the list below it.
const MAX_FONT_SCALE = 1.3;

const useStyles = createStyleHook(({ borderRadius }) => ({
  card: { gap: 10, marginHorizontal: SCREEN_PADDING, marginBottom: 8, padding: 12, borderRadius },
}));

/** The live badge. It opens the calculation, or a new character while nobody takes part. */
export function DifficultyCard({ roster }: { roster: Roster }): ReactNode {
  const styles = useStyles();
  const backgroundColor = useItemColor();
  const isLandscape = useWindowLayout().isShort;
  const partyName = usePartyName();
  const guardEditor = useUnlockGuard();
  const [sheetName, setSheetName] = useState<'calculation' | 'character' | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const rating = rateEncounter(roster);

  return (
    <>
      <Touchable
        aria-label={
          rating
            ? `Difficulty: ${capitalizeText(rating.difficulty)}, ${rating.scoreLabel}`
            : `Add ${partyName}`
        }
        aria-live="polite"
        style={[styles.card, { backgroundColor }]}
        onPress={() =>
          rating ? setSheetName('calculation') : guardEditor(() => setSheetName('character'))
        }
      >
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          <Row gap={10}>
            <DifficultyBadge difficulty={rating?.difficulty} />
            <Text color={rating ? 'text' : 'textMuted'} style={commonStyles.fill}>
              {rating?.scoreLabel ?? 'Difficulty depends on who fights'}
            </Text>
            <Icon icon={rating ? Info : UserPlus} color="textMuted" />
          </Row>
        </MaxFontScaleContext>
        {rating && !isLandscape && <DifficultyMeter rating={rating} />}
      </Touchable>
      {sheetName === 'calculation' && rating && (
        <CalculationSheet rating={rating} onClose={closeSheet} />
      )}
      {sheetName === 'character' && <AddCharacterSheet onClose={closeSheet} />}
    </>
  );
}
