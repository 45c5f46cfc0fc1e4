import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { commonStyles } from '../primitives/index.ts';
import { SCREEN_PADDING } from '../theme/index.ts';

// Leaves room for the error message under the focused field.
const KEYBOARD_OFFSET = 40;

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: 16 },
});

/** The scrolling content of a screen. It keeps the focused field above the keyboard. */
export function ScrollArea({
  gap = 12,
  children,
}: {
  gap?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={commonStyles.fill}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
