import { formatDamage, listDamageParts, type TypedDamage } from '@tableside/core/gameSystems';
import { commonStyles, Row, Text } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  amount: { fontSize: 52, lineHeight: 60 },
  action: { flex: 1, alignItems: 'flex-end' },
});

interface AmountRowProps {
  damage: TypedDamage;
  action?: ReactNode;
}

/** The total above the keypad, beside its parts if it has several. */
export function AmountRow({ damage, action }: AmountRowProps): ReactNode {
  return (
    <Row>
      <View style={commonStyles.fill}>
        {listDamageParts(damage).length > 1 && (
          <Text variant="controlSmall" color="accent" maxFontSizeMultiplier={1.3}>
            {formatDamage(damage)}
          </Text>
        )}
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
    </Row>
  );
}
