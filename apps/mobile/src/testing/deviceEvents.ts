import { jest } from '@jest/globals';
import { addCleanup } from '@tableside/test';
import { act, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Dimensions } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { create } from 'zustand';

const LAYOUT_INTERVAL_MS = 15;

export const PHONE_WINDOW = { width: 390, height: 844, scale: 1, fontScale: 1 };
export const LANDSCAPE_PHONE_WINDOW = { ...PHONE_WINDOW, width: 844, height: 390 };
export const TABLET_WINDOW = { ...PHONE_WINDOW, width: 1366, height: 900 };
/** Has two panes in landscape and one in portrait. */
export const SMALL_TABLET_WINDOW = { ...PHONE_WINDOW, width: 1180, height: 820 };

/** Jest has no layout engine. This reports the window's size once to each view with `onLayout`. */
export function startLayoutEvents(): void {
  const measuredViews = new WeakSet<object>();
  const { container } = screen;

  const intervalId = setInterval(() => {
    const { width, height } = Dimensions.get('window');
    for (const view of container.queryAll(
      (node) => node.props.onLayout !== undefined && !measuredViews.has(node),
    )) {
      measuredViews.add(view);
      const onLayout = view.props.onLayout as ((event: object) => void) | null;
      onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width, height } }, persist() {} });
    }
  }, LAYOUT_INTERVAL_MS);
  addCleanup(() => clearInterval(intervalId));
}

export async function pressHardwareBack(): Promise<void> {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

const appStateListeners = new Set<(appState: string) => void>();

/** Replaces the preset's AppState mock, which never calls its listeners. */
export function mockAppState(): void {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    const changeListener = listener as (appState: string) => void;
    appStateListeners.add(changeListener);
    return { remove: () => appStateListeners.delete(changeListener) };
  });
}

export async function emitAppState(appState: 'active' | 'inactive' | 'background'): Promise<void> {
  await act(() => appStateListeners.forEach((listener) => listener(appState)));
}

const useKeyboardStore = create(() => ({ ...KeyboardController.state(), isVisible: false }));

/** Replaces the library's mock, whose keyboard is always hidden. */
export function mockKeyboardState(): void {
  useKeyboardStore.setState({ isVisible: false });
  jest.mocked(useKeyboardState).mockImplementation(useKeyboardStore as typeof useKeyboardState);
}

export async function setKeyboardVisible(isVisible: boolean): Promise<void> {
  await act(() => useKeyboardStore.setState({ isVisible }));
}

/** Swaps the window's width and height. */
export async function rotateDevice(): Promise<void> {
  const { width, height, ...scales } = Dimensions.get('window');
  const window = { ...scales, width: height, height: width };
  await act(() => Dimensions.set({ window, screen: window }));
}
