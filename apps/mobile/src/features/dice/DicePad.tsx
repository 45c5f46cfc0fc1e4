import {
  DEFAULT_DICE_POOL,
  formatDicePool,
  formatModifier,
  type PoolMode,
} from '@tableside/core/dice';
import { formatCount } from '@tableside/core/text';
import { DieShape } from '@tableside/ui/dice';
import {
  Chip,
  Column,
  commonStyles,
  IconButton,
  Row,
  Text,
  Touchable,
  type ChipOption,
} from '@tableside/ui/primitives';
import { createStyleHook, MIN_TOUCH_SIZE } from '@tableside/ui/theme';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

const SIDE_COUNTS = [2, 4, 6, 8, 10, 12, 20, 100];
const MAX_POOL_VALUE = 99;

const MODE_OPTIONS: readonly ChipOption<PoolMode>[] = [
  { value: 'advantage', label: 'Advantage' },
  { value: 'disadvantage', label: 'Disadvantage' },
  { value: 'keepHighest', label: 'Keep highest' },
  { value: 'keepLowest', label: 'Keep lowest' },
];

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  counter: { flexGrow: 1, flexBasis: 150, borderRadius, backgroundColor: colors.surfaceRaised },
  modes: { rowGap: 0 },
  // Two fit in a line on a phone, and all four in a wider sheet.
  mode: { flexGrow: 1, flexBasis: 126 },
  die: {
    flexGrow: 1,
    flexBasis: '22%',
    paddingVertical: 6,
    borderRadius,
    backgroundColor: colors.surfaceRaised,
  },
  singleRowDie: { flexBasis: '10%', minWidth: MIN_TOUCH_SIZE },
}));

interface PoolCounterProps {
  text: string;
  value: number;
  min: number;
  decreaseLabel: string;
  increaseLabel: string;
  onChange: (value: number) => void;
}

function PoolCounter({
  text,
  value,
  min,
  decreaseLabel,
  increaseLabel,
  onChange,
}: PoolCounterProps): ReactNode {
  return (
    <Row gap={0} style={useStyles().counter}>
      <IconButton
        label={decreaseLabel}
        icon={Minus}
        variant="secondary"
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        isCentered
        variant="label"
        maxFontSizeMultiplier={1.3}
        aria-live="polite"
        style={commonStyles.fill}
      >
        {text}
      </Text>
      <IconButton
        label={increaseLabel}
        icon={Plus}
        variant="secondary"
        disabled={value >= MAX_POOL_VALUE}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

interface DicePadProps {
  /** Puts all dice in one row, for a low window. */
  isSingleRow: boolean;
  onRoll: (expression: string) => void;
}

/** One tap on a die rolls it with the chosen count, modifier and mode. */
export function DicePad({ isSingleRow, onRoll }: DicePadProps): ReactNode {
  const styles = useStyles();
  const [pool, setPool] = useState(DEFAULT_DICE_POOL);

  return (
    <Column gap={6}>
      <Row wraps gap={6}>
        <PoolCounter
          text={formatCount(pool.count, 'die', 'dice')}
          value={pool.count}
          min={1}
          decreaseLabel="Fewer dice"
          increaseLabel="More dice"
          onChange={(count) => setPool({ ...pool, count })}
        />
        <PoolCounter
          text={formatModifier(pool.modifier)}
          value={pool.modifier}
          min={-MAX_POOL_VALUE}
          decreaseLabel="Lower modifier"
          increaseLabel="Raise modifier"
          onChange={(modifier) => setPool({ ...pool, modifier })}
        />
      </Row>
      <Row wraps gap={6} style={styles.modes}>
        {MODE_OPTIONS.map(({ value, label }) => (
          <View key={value} style={styles.mode}>
            <Chip
              role="switch"
              label={label}
              aria-checked={pool.mode === value}
              isSelected={pool.mode === value}
              onPress={() => setPool({ ...pool, mode: pool.mode === value ? 'sum' : value })}
            />
          </View>
        ))}
      </Row>
      <Row wraps gap={6}>
        {SIDE_COUNTS.map((sideCount) => (
          <Touchable
            key={sideCount}
            aria-label={`Roll d${sideCount}`}
            style={[commonStyles.center, styles.die, isSingleRow && styles.singleRowDie]}
            onPress={() => onRoll(formatDicePool(pool, sideCount))}
          >
            <DieShape sideCount={sideCount} label="" size={32} />
            <Text variant="controlSmall">{`d${sideCount}`}</Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}
