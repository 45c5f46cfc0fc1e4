import type { TypedDamage } from '@tableside/core/gameSystems';
import { Column, commonStyles, Icon, Row, Text, Touchable } from '@tableside/ui/primitives';
import { createStyleHook, MIN_TOUCH_SIZE } from '@tableside/ui/theme';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { appendDigit, deleteDigit, multiplyDamage } from './keypadInput.ts';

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
  disabled?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

function Key({ label, children, ...props }: KeyProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[commonStyles.center, useStyles().key]} {...props}>
      {children ?? <Text variant="numeral">{label}</Text>}
    </Touchable>
  );
}

export interface KeypadProps {
  damage: TypedDamage;
  isCompact: boolean;
  hasTargets: boolean;
  onChange: (damage: TypedDamage) => void;
  onSetTempHp: () => void;
}

export function Keypad({
  damage,
  isCompact,
  hasTargets,
  onChange,
  onSetTempHp,
}: KeypadProps): ReactNode {
  const styles = useStyles();

  return (
    <Row gap={6} style={[styles.keypad, !isCompact && styles.fullHeight]}>
      <Column gap={6} style={styles.digits}>
        {DIGIT_ROWS.map((digits) => (
          <Row key={digits.join()} gap={6} style={styles.digitRow}>
            {digits.map((digit) => (
              <Key
                key={digit}
                label={String(digit)}
                onPress={() => onChange(appendDigit(damage, digit))}
              />
            ))}
          </Row>
        ))}
      </Column>
      <Column gap={6} style={commonStyles.fill}>
        <Key label="Delete digit" onPress={() => onChange(deleteDigit(damage))}>
          <Icon icon={Delete} />
        </Key>
        <Key label="Double" onPress={() => onChange(multiplyDamage(damage, 2))}>
          <Text variant="numeral">×2</Text>
        </Key>
        <Key label="Half" onPress={() => onChange(multiplyDamage(damage, 0.5))}>
          <Text variant="numeral">½</Text>
        </Key>
        <Key label="Temporary HP" disabled={!hasTargets} onPress={onSetTempHp}>
          <Text variant="control" maxFontSizeMultiplier={1.4}>
            Temp
          </Text>
        </Key>
      </Column>
    </Row>
  );
}
