import { useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { createStyleHook, FONT_FAMILIES, useTheme } from '../theme/index.ts';
import { FormField, type FormFieldProps } from './FormField.tsx';
import { useItemColor } from './ListRow.tsx';
import { MAX_FONT_SCALE } from './Text.tsx';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  leading: { paddingLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 12,
    paddingVertical: 10,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    // Safari zooms the page when an input with a smaller font is focused.
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));

export interface TextBoxProps extends ComponentProps<typeof TextInput> {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** A text input without a visible label. The caller sets `aria-label`. */
export function TextBox({
  leading,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...props
}: TextBoxProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const backgroundColor = useItemColor();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        { backgroundColor },
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {leading !== undefined && <View style={styles.leading}>{leading}</View>}
      <TextInput
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = TextBoxProps & Omit<FormFieldProps, 'children'>;

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactNode {
  return (
    <FormField label={label} hint={hint} error={error}>
      <TextBox aria-label={label} isInvalid={error !== undefined} {...props} />
    </FormField>
  );
}
