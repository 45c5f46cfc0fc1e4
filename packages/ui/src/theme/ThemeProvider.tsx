import type { GameSystemId } from '@tableside/core/gameSystems';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { memoizeByReference } from '@tableside/core/memoize';
import { THEMES, type Theme } from './themes.ts';

const ThemeContext = createContext<Theme>(THEMES.dnd5e);

interface ThemeProviderProps {
  systemId: GameSystemId;
  children: ReactNode;
}

export function ThemeProvider({ systemId, children }: ThemeProviderProps): ReactNode {
  return <ThemeContext value={THEMES[systemId]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that yields `createStyles(theme)`, computed once for each theme. */
export function createStyleHook<const Styles extends NamedStyles>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoizeByReference((theme: Theme) => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
