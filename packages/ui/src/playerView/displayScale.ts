import { createContext, use, useMemo } from 'react';
import { useTheme, type NamedStyles, type Theme } from '../theme/index.ts';

/** The display is laid out for this size, and scaled to any other. */
export const REFERENCE_SIZE = { width: 1920, height: 1080 };

/** 5% of `REFERENCE_SIZE`, which TVs with overscan may crop. */
export const DISPLAY_MARGIN = { horizontal: 96, vertical: 54 };

export const DisplayScaleContext = createContext(1);

export function useDisplayScale(): number {
  return use(DisplayScaleContext);
}

/** Like `createStyleHook`. `scale` converts a length at `REFERENCE_SIZE` to the current size. */
export function createDisplayStyleHook<const Styles extends NamedStyles>(
  createStyles: (theme: Theme, scale: number) => Styles,
): () => Styles {
  return function useDisplayStyles() {
    const theme = useTheme();
    const scale = useDisplayScale();
    return useMemo(() => createStyles(theme, scale), [theme, scale]);
  };
}
