import { useEffect, useEffectEvent } from 'react';
import { AppState, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

// The height excludes the largest phones in landscape.
const WIDE_LAYOUT_MIN_SIZE = { width: 900, height: 480 };

export interface WindowLayout {
  /** There is room for panes side by side. */
  isWide: boolean;
  /** The tabs are in a rail, which also saves height on a phone in landscape. */
  hasRail: boolean;
  /** A phone in landscape, where controls share a row to leave height for the content. */
  isShort: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isWide = width >= WIDE_LAYOUT_MIN_SIZE.width && height >= WIDE_LAYOUT_MIN_SIZE.height;
  const isShort = !isWide && width > height;
  return { isWide, hasRail: isWide || isShort, isShort };
}

/** In landscape, the keyboard leaves a phone room for the focused field but not for a header. */
export function useHasRoomForHeader(): boolean {
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  return !useWindowLayout().isShort || !isKeyboardVisible;
}

/** Calls `onChange` when the app enters the background or returns from it. */
export function useForegroundChange(onChange: (isInForeground: boolean) => void): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    let wasInForeground = true;
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS reports "inactive" for a system dialog, during which the app keeps running.
      const isInForeground = appState !== 'background';
      if (isInForeground !== wasInForeground) handleChange(isInForeground);
      wasInForeground = isInForeground;
    });
    return () => subscription.remove();
  }, []);
}
