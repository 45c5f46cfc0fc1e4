import type { Size } from '@tableside/core/drawing';
import { createContext, use, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme, type NamedStyles, type Theme } from '../theme/index.ts';

/** The display is laid out for this size, and scaled to any other. */
export const REFERENCE_SIZE = { width: 1920, height: 1080 };

/** 5% of `REFERENCE_SIZE`, which TVs with overscan may crop. */
export const DISPLAY_MARGIN = { horizontal: 96, vertical: 54 };

/** At `REFERENCE_SIZE`, this enlarges a phone's 13 px captions to more than 28 px. */
const CONTROL_SCALE = 2.2;

export function getDisplayScale({ width, height }: Size): number {
  return Math.min(width / REFERENCE_SIZE.width, height / REFERENCE_SIZE.height);
}

/** Returns the factor that enlarges a phone's controls on a TV. It is 1 on a phone. */
export function useControlScale(): number {
  return Math.max(1, CONTROL_SCALE * getDisplayScale(useWindowDimensions()));
}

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
