import { createContext, use, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  createStyleHook,
  FONT_FAMILIES,
  useTheme,
  type Theme,
  type ThemeColor,
} from '../theme/index.ts';

export const MAX_FONT_SCALE = 2;

/** Limits the system font scale in a part of the screen whose height is fixed. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export function createTitleStyle(theme: Theme, fontSize: number): TextStyle {
  return {
    fontFamily: theme.titleFontFamily,
    fontSize: fontSize * theme.titleScale,
    lineHeight: fontSize * Math.max(1.3, theme.titleScale * 1.15),
  };
}

const useVariantStyles = createStyleHook((theme) => ({
  hero: createTitleStyle(theme, 40),
  title: createTitleStyle(theme, 25),
  heading: createTitleStyle(theme, 18),
  numeral: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, fontVariant: ['tabular-nums'] },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 21 },
  control: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 20 },
  controlSmall: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  document: { fontFamily: FONT_FAMILIES.document, fontSize: 17, lineHeight: 22 },
}));

export interface TextProps extends NativeTextProps {
  variant?: keyof ReturnType<typeof useVariantStyles>;
  color?: ThemeColor;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyles = useVariantStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
