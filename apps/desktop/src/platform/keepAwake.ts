import type { KeepAwake } from '@tableside/core/services';

/** Resolves to null if the browser refuses, as it does for a hidden page or on a low battery. */
function requestWakeLock(): Promise<WakeLockSentinel | null> {
  return navigator.wakeLock.request('screen').catch(() => null);
}

export const keepAwake: KeepAwake = {
  acquire() {
    let wakeLock = requestWakeLock();

    // The browser releases a wake lock whenever the page is hidden.
    function renewWakeLock(): void {
      if (!document.hidden) wakeLock = requestWakeLock();
    }

    document.addEventListener('visibilitychange', renewWakeLock);
    return () => {
      document.removeEventListener('visibilitychange', renewWakeLock);
      void wakeLock.then((sentinel) => sentinel?.release());
    };
  },
};
