import type { Unsubscribe } from '@tableside/core/services';

/** The returned function subscribes to Escape. Only the most recent subscriber is called. */
export function createEscapeSubscriber(): (listener: () => void) => Unsubscribe {
  const listeners = new Set<() => void>();

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape' && !event.isComposing) [...listeners].at(-1)?.();
  }

  return (listener) => {
    listeners.add(listener);
    // React Native's TextInput stops the propagation of key events. A repeated add has no effect.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => listeners.delete(listener);
  };
}
