import type { Unsubscribe } from './system.ts';

/** Positions and distances are in screen points. */
export interface WheelInput {
  x: number;
  y: number;
  deltaX: number;
  deltaY: number;
  /** True with Ctrl or Command, and for a pinch on a trackpad. */
  isZoom: boolean;
}

export interface DesktopInputHandlers {
  onWheel(input: WheelInput): void;
  /** `shortcut` is a lower-case key after any "mod+" and "shift+". Returns whether it was used. */
  onShortcut(shortcut: string): boolean;
}

export interface DesktopInput {
  /** Reports the wheel over the view with `viewId`, and shortcuts while that view is in front. */
  subscribe(viewId: string, handlers: DesktopInputHandlers): Unsubscribe;
  /** Only the most recent subscriber is called. */
  subscribeToEscape(listener: () => void): Unsubscribe;
}
