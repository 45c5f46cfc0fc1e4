import { MAX_AMOUNT } from '@tableside/core/combat';
import { formatDamage, listDamageParts, type TypedDamage } from '@tableside/core/gameSystems';
import { useWindowLayout } from '@tableside/ui/layout';
import { Column, commonStyles, Text } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/index.ts';
import { Keypad, type KeypadProps } from './Keypad.tsx';
import { appendDigit, deleteDigit } from './keypadInput.ts';
import { useHardwareKeyboard } from './useHardwareKeyboard.ts';

const styles = StyleSheet.create({
  rows: { gap: 4 },
  columns: { flexDirection: 'row', gap: 16 },
  amountRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  amount: { fontSize: 52, lineHeight: 60 },
  action: { flex: 1, alignItems: 'flex-end' },
  landscapeKeypad: { flex: 0.75 },
});

/** Lists the parts of `damage` if it has several, or else a computer's shortcuts. */
function AmountCaption({ damage }: { damage: TypedDamage }): ReactNode {
  const { desktopInput } = useServices();
  const { isWide } = useWindowLayout();

  if (listDamageParts(damage).length > 1) {
    return (
      <Text variant="controlSmall" color="accent" maxFontSizeMultiplier={1.3}>
        {formatDamage(damage)}
      </Text>
    );
  }
  if (!desktopInput || !isWide) return null;
  return (
    <Text variant="caption" color="textMuted">
      {'Enter to damage\nShift+Enter to heal'}
    </Text>
  );
}

interface AmountEntryProps extends KeypadProps {
  /** A button beside the amount. */
  action?: ReactNode;
  onDamage: () => void;
  onHeal: () => void;
  /** Content above the amount. */
  children: ReactNode;
}

/** The amount, which the keypad and a computer's keyboard edit. */
export function AmountEntry({
  damage,
  action,
  onChange,
  onDamage,
  onHeal,
  children,
  ...keypadProps
}: AmountEntryProps): ReactNode {
  const isLandscape = useWindowLayout().isShort;

  function changeDamage(nextDamage: TypedDamage): void {
    if (nextDamage.amount <= MAX_AMOUNT) onChange(nextDamage);
  }

  const { viewId, viewRef, focusView } = useHardwareKeyboard((shortcut) => {
    if (/^\d$/.test(shortcut)) return () => changeDamage(appendDigit(damage, Number(shortcut)));
    if (shortcut === 'backspace') return () => changeDamage(deleteDigit(damage));
    if (shortcut === 'enter') return onDamage;
    if (shortcut === 'shift+enter') return onHeal;
    return undefined;
  });

  return (
    <View style={isLandscape ? styles.columns : styles.rows} onPointerUp={focusView}>
      <Column gap={4} style={isLandscape && commonStyles.fill}>
        {children}
        <View ref={viewRef} id={viewId} tabIndex={-1} style={styles.amountRow}>
          <View style={commonStyles.fill}>
            <AmountCaption damage={damage} />
          </View>
          <Text
            aria-live="polite"
            variant="numeral"
            color={damage.amount === 0 ? 'textMuted' : 'text'}
            maxFontSizeMultiplier={1}
            style={styles.amount}
          >
            {damage.amount}
          </Text>
          <View style={styles.action}>{action}</View>
        </View>
      </Column>
      <View style={isLandscape && styles.landscapeKeypad}>
        <Keypad {...keypadProps} damage={damage} onChange={changeDamage} />
      </View>
    </View>
  );
}
