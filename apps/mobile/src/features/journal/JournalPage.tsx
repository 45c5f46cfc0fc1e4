import { memoizeByReference } from '@tableside/core/memoize';
import {
  applyOpacity,
  createStyleHook,
  FONT_FAMILIES,
  useTheme,
  type Theme,
} from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  EnrichedTextInput,
  type EnrichedTextInputProps,
  type HtmlStyle,
  type TextShortcut,
} from 'react-native-enriched-html';
import { TitleInput, type TitleInputProps } from './TitleInput.tsx';

const PAGE_PADDING = 18;
const MAX_LINE_WIDTH = 720;
const NO_MENTION_INDICATORS: string[] = [];

const TEXT_SHORTCUTS: TextShortcut[] = [
  { trigger: '# ', style: 'h1' },
  { trigger: '## ', style: 'h2' },
  { trigger: '- ', style: 'unordered_list' },
  { trigger: '1. ', style: 'ordered_list' },
  { trigger: '> ', style: 'blockquote' },
];

const getHtmlStyle = memoizeByReference(({ colors }: Theme): HtmlStyle => ({
  h1: { fontSize: 26, bold: true },
  h2: { fontSize: 22, bold: true },
  h3: { fontSize: 19, bold: true },
  blockquote: {
    color: colors.documentAccent,
    borderColor: colors.documentAccent,
    borderWidth: 3,
    gapWidth: 12,
  },
  ul: { bulletColor: colors.documentAccent, bulletSize: 6, marginLeft: 8, gapWidth: 12 },
  ol: { markerColor: colors.documentAccent, marginLeft: 8, gapWidth: 8 },
}));

const useStyles = createStyleHook((theme) => ({
  page: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: theme.borderRadius,
    backgroundColor: theme.colors.documentBackground,
  },
  column: { flex: 1, width: '100%', maxWidth: MAX_LINE_WIDTH },
  title: {
    marginHorizontal: PAGE_PADDING,
    borderBottomWidth: 1.5,
    borderColor: applyOpacity(theme.colors.documentAccent, 0.6),
  },
  body: {
    flex: 1,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 12,
    color: theme.colors.documentText,
    fontFamily: FONT_FAMILIES.document,
    fontSize: 19,
    lineHeight: 27,
  },
}));

interface JournalPageProps {
  /** Gives the title's height to the body, above the keyboard of a phone in landscape. */
  isTitleHidden: boolean;
  titleProps: TitleInputProps;
  bodyProps: EnrichedTextInputProps;
}

/** The parchment with an entry's title and body inputs. */
export function JournalPage({ isTitleHidden, titleProps, bodyProps }: JournalPageProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const inputColors = {
    placeholderTextColor: applyOpacity(theme.colors.documentText, 0.65),
    cursorColor: theme.colors.documentAccent,
  };

  return (
    <View style={styles.page}>
      <View style={styles.column}>
        {!isTitleHidden && (
          <View style={styles.title}>
            <TitleInput {...inputColors} {...titleProps} />
          </View>
        )}
        <EnrichedTextInput
          accessibilityLabel="Entry text"
          placeholder="What happened, and what comes next?"
          htmlStyle={getHtmlStyle(theme)}
          textShortcuts={TEXT_SHORTCUTS}
          mentionIndicators={NO_MENTION_INDICATORS}
          linkRegex={null}
          style={styles.body}
          {...inputColors}
          {...bodyProps}
        />
      </View>
    </View>
  );
}
