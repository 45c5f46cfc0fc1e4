import { use, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { TextField, type TextFieldProps } from '../primitives/index.ts';
import { SubmitOnEnterContext } from './submitOnEnter.ts';

// The iOS number pads have no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Some decimal keypads have only a comma. Before three digits, it could also group thousands. */
const DECIMAL_COMMA_PATTERN = /,(?=\d{1,2}$)/;

/** Returns null for blank `text`, and NaN if it is not a number. */
function parseNumber(text: string): number | null {
  const normalizedText = text
    .replace(/\s/g, '')
    .replace(/^[−–]/, '-')
    .replace(DECIMAL_COMMA_PATTERN, '.');
  if (normalizedText === '') return null;
  return /^[+-]?\d+(\.\d+)?$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null;
  isSigned?: boolean;
  onChange: (value: number | null) => void;
}

export function NumberField({ value, isSigned, onChange, ...props }: NumberFieldProps): ReactNode {
  // The typed text is kept while it means `value`, so that "-" and "+2" are not reformatted.
  const [typedText, setTypedText] = useState('');
  const isTypedTextCurrent = Object.is(parseNumber(typedText), value);

  return (
    <TextField
      selectTextOnFocus
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'number-pad'}
      value={isTypedTextCurrent ? typedText : String(value ?? '')}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseNumber(text));
      }}
      {...props}
    />
  );
}

type FormNumberFieldProps = Omit<NumberFieldProps, 'value' | 'onChange'> & { name: string };

/** A `NumberField` for the value at `name` in the enclosing `FormProvider`. */
export function FormNumberField({ name, ...props }: FormNumberFieldProps): ReactNode {
  const { field, fieldState } = useController<Record<string, number | null>>({ name });
  return (
    <NumberField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onBlur={field.onBlur}
      onSubmitEditing={use(SubmitOnEnterContext)}
      {...props}
    />
  );
}
