import { MAX_JOURNAL_TITLE_LENGTH } from '@tableside/core/journal';
import { createTitleStyle } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { StyleSheet, Text, TextInput, View, type TextInputProps } from 'react-native';

const MAX_TITLE_FONT_SCALE = 1.4;

const useStyles = createStyleHook((theme) => ({
  text: { ...createTitleStyle(theme, 20), paddingHorizontal: 0, paddingTop: 16, paddingBottom: 8 },
  hidden: { opacity: 0 },
  input: {
    overflow: 'hidden',
    color: theme.colors.documentAccent,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

export interface TitleInputProps extends TextInputProps {
  value: string;
  onChangeText: (title: string) => void;
  onReturn: () => void;
}

/** An input whose text wraps but has no line breaks. A hidden copy of the text sets its height. */
export function TitleInput({ onChangeText, onReturn, ...props }: TitleInputProps): ReactNode {
  const styles = useStyles();

  function changeText(text: string): void {
    if (text.replace('\n', '') === props.value) onReturn();
    else onChangeText(text.replaceAll('\n', ' '));
  }

  return (
    <View>
      <Text
        aria-hidden
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={[styles.text, styles.hidden]}
      >
        {`${props.value} `}
      </Text>
      <TextInput
        multiline
        aria-label="Title"
        placeholder="Title"
        maxLength={MAX_JOURNAL_TITLE_LENGTH}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={[StyleSheet.absoluteFill, styles.text, styles.input]}
        onChangeText={changeText}
        {...props}
      />
    </View>
  );
}
