import NoSleep from '@zakj/no-sleep';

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
  }

  if (isSecureContext) enableNoSleep();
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
