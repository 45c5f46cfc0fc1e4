import type { TypedDamage } from '@tableside/core/gameSystems';
import { useEffect, useEffectEvent, useId } from 'react';
import { useServices } from '../../../hooks/index.ts';
import { appendDigit, deleteDigit } from './keypadInput.ts';

/** Applies a computer's digit and Backspace keys while the view with the returned id is in front. */
export function useHardwareKeyboard(
  damage: TypedDamage,
  onChange: (damage: TypedDamage) => void,
): string {
  const { desktopInput } = useServices();
  const viewId = useId();

  const handleShortcut = useEffectEvent((shortcut: string): boolean => {
    const isDigit = /^\d$/.test(shortcut);
    if (!isDigit && shortcut !== 'backspace') return false;
    onChange(isDigit ? appendDigit(damage, Number(shortcut)) : deleteDigit(damage));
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
  return viewId;
}
