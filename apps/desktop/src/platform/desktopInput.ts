import type { DesktopInput } from '@tableside/core/services';
import { createEscapeSubscriber } from './escapeKey.ts';

const WHEEL_LINE_HEIGHT_PX = 16;

/** False while the view is in an inactive tab or behind a sheet. */
function isInFront(view: HTMLElement): boolean {
  const { x, y, width, height } = view.getBoundingClientRect();
  const frontElement = document.elementFromPoint(x + width / 2, y + height / 2);
  return width > 0 && view.parentElement?.contains(frontElement) === true;
}

function formatShortcut({ key, ctrlKey, metaKey, shiftKey }: KeyboardEvent): string {
  // Shift is already part of a symbol such as "+".
  const hasShift = shiftKey && /^[a-z]/i.test(key);
  return `${ctrlKey || metaKey ? 'mod+' : ''}${hasShift ? 'shift+' : ''}${key.toLowerCase()}`;
}

export const desktopInput: DesktopInput = {
  subscribeToEscape: createEscapeSubscriber(),
  subscribe(viewId, { onWheel, onShortcut }) {
    const view = document.getElementById(viewId);
    if (!view) throw new RangeError(`no element has viewId ${viewId}`);

    const handleWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const bounds = view.getBoundingClientRect();
      const unit = event.deltaMode === WheelEvent.DOM_DELTA_LINE ? WHEEL_LINE_HEIGHT_PX : 1;
      const isSideways = event.shiftKey && event.deltaX === 0;
      onWheel({
        x: event.clientX - bounds.x,
        y: event.clientY - bounds.y,
        deltaX: (isSideways ? event.deltaY : event.deltaX) * unit,
        deltaY: (isSideways ? 0 : event.deltaY) * unit,
        isZoom: event.ctrlKey || event.metaKey,
      });
    };

    const handleKeyDown = (event: KeyboardEvent): void => {
      const isTyping = event.target instanceof Element && event.target.matches(':read-write');
      if (isTyping || event.altKey || !isInFront(view)) return;
      if (onShortcut(formatShortcut(event))) event.preventDefault();
    };

    const controller = new AbortController();
    view.addEventListener('wheel', handleWheel, { passive: false, signal: controller.signal });
    document.addEventListener('keydown', handleKeyDown, { signal: controller.signal });
    return () => controller.abort();
  },
};
