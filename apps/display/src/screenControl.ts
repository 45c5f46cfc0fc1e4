import NoSleep from '@zakj/no-sleep';
import { createStore } from 'zustand';

// The prompt does not delay the first picture, and does not stay on a screen that has no keys.
const PROMPT_START_MS = 10_000;
const PROMPT_END_MS = 70_000;

/** The prompt for a gesture, on a page that has rejoined the table without one. */
export const gesturePromptStore = createStore(() => ({ isVisible: false }));

/**
 * A page on a LAN address has no Wake Lock API. NoSleep plays a video there instead, which needs a
 * user gesture, so it is enabled again at each one.
 */
export function keepScreenAwake(): void {
  let noSleep: InstanceType<typeof NoSleep> | undefined;

  function enableNoSleep(): void {
    // The constructor creates a video element, which would delay the first picture.
    noSleep ??= new NoSleep();
    if (!noSleep.enabled) noSleep.enable();
    gesturePromptStore.setState({ isVisible: false });
  }

  if (isSecureContext) enableNoSleep();
  setTimeout(
    () => gesturePromptStore.setState({ isVisible: noSleep === undefined }),
    PROMPT_START_MS,
  );
  setTimeout(() => gesturePromptStore.setState({ isVisible: false }), PROMPT_END_MS);
  document.addEventListener('click', enableNoSleep, { capture: true });
  document.addEventListener('keydown', enableNoSleep, { capture: true });
}

/** Call it during a user gesture. Safari on an iPhone has no full screen mode. */
export function setFullScreen(isFullScreen: boolean): void {
  if (!document.fullscreenEnabled) return;
  const transition = isFullScreen
    ? document.documentElement.requestFullscreen()
    : document.exitFullscreen();
  transition.catch(console.warn);
}
