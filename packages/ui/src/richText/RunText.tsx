import { removeBrackets, type TextRun } from '@tableside/core/richText';
import { use, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { Text, type TextProps } from '../primitives/index.ts';
import { applyOpacity, createStyleHook, FONT_FAMILIES } from '../theme/index.ts';
import { RichTextContext } from './richTextContext.ts';

const CHIP_FONT_RATIO = 0.8;

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    color: colors.documentAccent,
    backgroundColor: applyOpacity(colors.documentAccent, 0.11),
    borderRadius: 6,
    paddingHorizontal: 2,
    fontFamily: FONT_FAMILIES.semiBold,
  },
  link: { color: colors.documentAccent, textDecorationLine: 'underline' },
}));

function getFontFamily({ isBold, isItalic }: TextRun): string {
  if (isBold) return isItalic ? FONT_FAMILIES.documentBoldItalic : FONT_FAMILIES.documentBold;
  return isItalic ? FONT_FAMILIES.documentItalic : FONT_FAMILIES.document;
}

function Run({ run }: { run: TextRun }): ReactNode {
  const styles = useStyles();
  const { typography, onRoll, onOpenLink } = use(RichTextContext);
  const { text, roll, link } = run;
  const fontStyle = { fontFamily: getFontFamily(run) };

  if (roll && onRoll) {
    const label = removeBrackets(text);
    return (
      <NativeText
        role="button"
        aria-label={`Roll ${roll.label} ${label}`}
        style={[styles.chip, { fontSize: typography.fontSize * CHIP_FONT_RATIO }]}
        onPress={() => onRoll(roll)}
      >
        {/* Nested text has no padding on a phone. No-break spaces pad it and keep it on one line. */}
        {` ${label} `.replaceAll(' ', '\u00a0')}
      </NativeText>
    );
  }
  if (link && onOpenLink) {
    return (
      <NativeText role="link" style={[fontStyle, styles.link]} onPress={() => onOpenLink(link)}>
        {text}
      </NativeText>
    );
  }
  return <NativeText style={fontStyle}>{text}</NativeText>;
}

/** A paragraph of styled runs in the document font. */
export function RunText({
  runs,
  style,
  ...props
}: TextProps & { runs: readonly TextRun[] }): ReactNode {
  const { fontSize, lineHeight } = use(RichTextContext).typography;
  return (
    <Text
      variant="document"
      color="documentText"
      style={[{ fontSize, lineHeight }, style]}
      {...props}
    >
      {runs.map((run, index) => (
        <Run key={index} run={run} />
      ))}
    </Text>
  );
}
