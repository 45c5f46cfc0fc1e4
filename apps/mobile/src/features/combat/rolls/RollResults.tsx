import {
  createRollResult,
  describeRoll,
  findCombatant,
  formatCombatantName,
  type Combat,
  type CombatRoll,
} from '@tableside/core/combat';
import type { RollPart } from '@tableside/core/gameSystems';
import {
  Column,
  commonStyles,
  Entrance,
  IconButton,
  MaxFontScaleContext,
  Row,
  Text,
} from '@tableside/ui/primitives';
import { createStyleHook, MIN_TOUCH_SIZE } from '@tableside/ui/theme';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ShowPlayersButton } from '../../dice/ShowPlayersButton.tsx';
import type { CombatState } from '../useCombat.ts';
import { ActionChips } from './ActionChips.tsx';
import type { ShownRolls } from './useShownRolls.ts';

const MAX_HEIGHT_RATIO = 0.28;
const ONE_ROLL_HEIGHT = 164;
// The card's height is limited, so that it leaves room for the rows.
const MAX_FONT_SCALE = 1.4;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  card: {
    borderRadius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  roll: { paddingHorizontal: 12, paddingBottom: 8 },
  // The buttons' touch targets reach the card's edge and overlap the line below.
  header: { zIndex: 1, minHeight: MIN_TOUCH_SIZE, marginRight: -12, marginBottom: -12 },
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  total: { fontSize: 30, lineHeight: 36 },
  dismissButton: { backgroundColor: 'transparent' },
  rerollChip: { paddingHorizontal: 9 },
}));

function RollPartView({
  part: { formula, total, label, isDamage },
}: {
  part: RollPart;
}): ReactNode {
  return (
    <View style={commonStyles.shrink}>
      <Text variant="numeral" color={isDamage ? 'accent' : 'text'} style={useStyles().total}>
        {total}
        <Text variant="caption">{`  ${label}`}</Text>
      </Text>
      <Text variant="caption" color="textMuted">
        {formula}
      </Text>
    </View>
  );
}

interface RollViewProps {
  roll: CombatRoll;
  combat: Combat;
  /** Adds the dismiss button. */
  onDismiss?: () => void;
}

function RollView({ roll, combat, onDismiss }: RollViewProps): ReactNode {
  const styles = useStyles();
  const { combatantId, title, parts, outcome, rerolls = [] } = roll;
  const combatant = findCombatant(combat, combatantId);
  const name = combatant ? formatCombatantName(combatant) : '';
  const result = useMemo(() => createRollResult(roll), [roll]);

  return (
    <Column gap={2} style={styles.roll}>
      <Row gap={0} style={styles.header}>
        <Text aria-hidden variant="controlSmall" numberOfLines={1} style={commonStyles.fill}>
          {title}
          <Text variant="caption" color="textMuted">{` · ${name}`}</Text>
        </Text>
        {result && <ShowPlayersButton isTransparent result={result} />}
        {onDismiss && (
          <IconButton
            label="Dismiss result"
            icon={X}
            style={styles.dismissButton}
            onPress={onDismiss}
          />
        )}
      </Row>
      <Column accessible role="alert" aria-label={`${name}, ${describeRoll(roll)}`} gap={2}>
        <View style={styles.parts}>
          {parts.map((part, index) => (
            <RollPartView key={index} part={part} />
          ))}
        </View>
        {outcome ? (
          <Text variant="caption" color="accent">
            {outcome}
          </Text>
        ) : null}
      </Column>
      <ActionChips combatantIds={[combatantId]} chips={rerolls} chipStyle={styles.rerollChip} />
    </Column>
  );
}

interface RollResultsProps extends ShownRolls {
  state: CombatState;
  /** Without it, the card is as tall as its rolls, and its parent has to scroll. */
  hasHeightLimit?: boolean;
}

export function RollResults({
  state: { combat, revision },
  rolls,
  onDismiss,
  hasHeightLimit = true,
}: RollResultsProps): ReactNode {
  const styles = useStyles();
  const maxHeight = Math.max(ONE_ROLL_HEIGHT, useWindowDimensions().height * MAX_HEIGHT_RATIO);
  if (rolls.length === 0) return null;

  return (
    <Entrance key={revision} effect="fade" style={styles.card}>
      <ScrollView nestedScrollEnabled style={hasHeightLimit && { maxHeight }}>
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          {rolls.map((roll, index) => (
            <RollView
              key={index}
              roll={roll}
              combat={combat}
              onDismiss={index === 0 ? onDismiss : undefined}
            />
          ))}
        </MaxFontScaleContext>
      </ScrollView>
    </Entrance>
  );
}
