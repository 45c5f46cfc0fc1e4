import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip, FormField, Row, type ChipOption, type FormFieldProps } from '../primitives/index.ts';

const styles = StyleSheet.create({ options: { rowGap: 0 } });

interface ChoiceFieldProps<Value> extends Omit<FormFieldProps, 'children'> {
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value>({
  options,
  value: selectedValue,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <FormField {...fieldProps}>
      <Row wraps role="radiogroup" aria-label={fieldProps.label} gap={6} style={styles.options}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={String(value)}
            role="radio"
            aria-checked={value === selectedValue}
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
            {...chipProps}
          />
        ))}
      </Row>
    </FormField>
  );
}

type FormChoiceFieldProps = Omit<ChoiceFieldProps<unknown>, 'value' | 'onChange'> & {
  name: string;
};

/** A `ChoiceField` for the value at `name` in the enclosing `FormProvider`. */
export function FormChoiceField({ name, ...props }: FormChoiceFieldProps): ReactNode {
  const { field, fieldState } = useController<Record<string, unknown>>({ name });
  return (
    <ChoiceField
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...props}
    />
  );
}
