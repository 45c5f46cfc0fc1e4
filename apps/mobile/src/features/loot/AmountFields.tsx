import { parseMoney } from '@tableside/core/loot';
import { FormNumberField, FormTextField } from '@tableside/ui/forms';
import { commonStyles } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useGameSystem } from '../../hooks/index.ts';

const styles = StyleSheet.create({ fields: { flexDirection: 'row', gap: 10 } });

/** The `qty` and `value` fields of the `LootDraft` whose path in the form is `pathPrefix`. */
export function AmountFields({ pathPrefix = '' }: { pathPrefix?: string }): ReactNode {
  const { currency } = useGameSystem().party;
  const value = useWatch<Record<string, string | undefined>>({ name: `${pathPrefix}value` }) ?? '';
  const isCounted = value.trim() === '' || parseMoney(currency, value) !== null;

  return (
    <View style={styles.fields}>
      <View style={commonStyles.fill}>
        <FormNumberField name={`${pathPrefix}qty`} label="Quantity" />
      </View>
      <View style={commonStyles.fill}>
        <FormTextField
          name={`${pathPrefix}value`}
          label="Value each"
          autoCapitalize="none"
          autoCorrect={false}
          placeholder={`In ${currency.defaultUnit}`}
          hint={isCounted ? undefined : 'Not counted in totals'}
        />
      </View>
    </View>
  );
}
