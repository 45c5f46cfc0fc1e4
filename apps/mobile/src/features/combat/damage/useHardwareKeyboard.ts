import { useEffect, useEffectEvent, useId, useRef, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useServices } from '../../../hooks/index.ts';

interface HardwareKeyboard {
  viewId: string;
  viewRef: RefObject<ComponentRef<typeof View> | null>;
  /** Takes the focus from a button, which would otherwise consume Enter. */
  focusView: () => void;
}

/** Runs the action of a computer's key while the view with `viewId` and `viewRef` is in front. */
export function useHardwareKeyboard(
  findAction: (shortcut: string) => (() => void) | undefined,
): HardwareKeyboard {
  const { desktopInput } = useServices();
  const viewId = useId();
  const viewRef: HardwareKeyboard['viewRef'] = useRef(null);

  function focusView(): void {
    if (desktopInput) viewRef.current?.focus();
  }

  const handleShortcut = useEffectEvent((shortcut: string): boolean => {
    const runAction = findAction(shortcut);
    if (!runAction) return false;
    focusView();
    runAction();
    return true;
  });

  useEffect(
    () =>
      desktopInput?.subscribe(viewId, {
        onWheel() {},
        onShortcut: (shortcut) => handleShortcut(shortcut),
      }),
    [desktopInput, viewId],
  );
  return { viewId, viewRef, focusView };
}
