import { MAX_AMOUNT } from '@tableside/core/combat';
import { Column, commonStyles, Icon, Row, Text, Touchable } from '@tableside/ui/primitives';
import { createStyleHook, MIN_TOUCH_SIZE } from '@tableside/ui/theme';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';

const DIGIT_ROWS = [[7, 8, 9], [4, 5, 6], [1, 2, 3], [0]];

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  keypad: { alignItems: 'stretch' },
  fullHeight: { minHeight: 218 },
  digits: { flex: 3.14 },
  digitRow: { flexGrow: 1, alignItems: 'stretch' },
  key: { flex: 1, minHeight: MIN_TOUCH_SIZE, borderRadius, backgroundColor: colors.surfaceRaised },
}));

interface KeyProps {
  label: string;
  onPress: () => void;
  children?: ReactNode;
}

function Key({ label, onPress, children }: KeyProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[commonStyles.center, useStyles().key]} onPress={onPress}>
      {children ?? <Text variant="numeral">{label}</Text>}
    </Touchable>
  );
}

interface KeypadProps {
  amount: number;
  isCompact: boolean;
  onChangeAmount: (amount: number) => void;
  onSetTempHp: () => void;
}

export function Keypad({ amount, isCompact, onChangeAmount, onSetTempHp }: KeypadProps): ReactNode {
  const styles = useStyles();

  function changeAmount(nextAmount: number): void {
    if (nextAmount <= MAX_AMOUNT) onChangeAmount(Math.floor(nextAmount));
  }

  return (
    <Row gap={6} style={[styles.keypad, !isCompact && styles.fullHeight]}>
      <Column gap={6} style={styles.digits}>
        {DIGIT_ROWS.map((digits) => (
          <Row key={digits.join()} gap={6} style={styles.digitRow}>
            {digits.map((digit) => (
              <Key
                key={digit}
                label={String(digit)}
                onPress={() => changeAmount(amount * 10 + digit)}
              />
            ))}
          </Row>
        ))}
      </Column>
      <Column gap={6} style={commonStyles.fill}>
        <Key label="Delete digit" onPress={() => changeAmount(amount / 10)}>
          <Icon icon={Delete} />
        </Key>
        <Key label="Double" onPress={() => changeAmount(amount * 2)}>
          <Text variant="numeral">×2</Text>
        </Key>
        <Key label="Half" onPress={() => changeAmount(amount / 2)}>
          <Text variant="numeral">½</Text>
        </Key>
        <Key label="Temporary HP" onPress={onSetTempHp}>
          <Text variant="control">Temp</Text>
        </Key>
      </Column>
    </Row>
  );
}
