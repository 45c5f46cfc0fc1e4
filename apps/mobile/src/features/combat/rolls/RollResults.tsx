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
  rolls: { gap: 8, paddingHorizontal: 14, paddingVertical: 10 },
  title: { paddingRight: MIN_TOUCH_SIZE - 14 },
  // Below the dismiss button.
  shareButton: { alignSelf: 'flex-start', marginTop: MIN_TOUCH_SIZE - 10, marginRight: -6 },
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 22 },
  total: { fontSize: 30, lineHeight: 36 },
  dismissButton: { position: 'absolute', top: 0, right: 0, backgroundColor: 'transparent' },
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

function RollView({ roll, combat }: { roll: CombatRoll; combat: Combat }): ReactNode {
  const styles = useStyles();
  const { combatantId, title, parts, outcome, rerolls = [] } = roll;
  const combatant = findCombatant(combat, combatantId);
  const name = combatant ? formatCombatantName(combatant) : '';
  const result = useMemo(() => createRollResult(roll), [roll]);

  return (
    <Column gap={2}>
      <Row gap={4}>
        <Column
          accessible
          role="alert"
          aria-label={`${name}, ${describeRoll(roll)}`}
          gap={2}
          style={commonStyles.fill}
        >
          <Text variant="controlSmall" style={styles.title}>
            {title}
            <Text variant="caption" color="textMuted">{` · ${name}`}</Text>
          </Text>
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
        {result && (
          <View style={styles.shareButton}>
            <ShowPlayersButton result={result} />
          </View>
        )}
      </Row>
      <ActionChips combatantIds={[combatantId]} chips={rerolls} />
    </Column>
  );
}

export function RollResults({
  state: { combat, revision },
  rolls,
  onDismiss,
}: ShownRolls & { state: CombatState }): ReactNode {
  const styles = useStyles();
  const maxHeight = Math.max(ONE_ROLL_HEIGHT, useWindowDimensions().height * MAX_HEIGHT_RATIO);
  if (rolls.length === 0) return null;

  return (
    <Entrance key={revision} effect="fade" style={styles.card}>
      <ScrollView nestedScrollEnabled style={{ maxHeight }} contentContainerStyle={styles.rolls}>
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          {rolls.map((roll, index) => (
            <RollView key={index} roll={roll} combat={combat} />
          ))}
        </MaxFontScaleContext>
      </ScrollView>
      <IconButton
        label="Dismiss result"
        icon={X}
        style={styles.dismissButton}
        onPress={onDismiss}
      />
    </Entrance>
  );
}
