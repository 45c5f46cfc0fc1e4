/**
 * Runs in a page. It enlarges the text as a phone's font setting does, and returns the animations that
 * hold the new sizes. The page's `fontScale` stays 1, so a layout that reads it does not change.
 */
export function scaleFonts(fontScale: number): Animation[] {
  interface Fiber {
    return: Fiber | null;
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  }

  // react-native-web does not pass these props to the DOM, so they are read from React's tree.
  function findMaxScale(fiber: Fiber | null): number {
    if (fiber === null) return Infinity;
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    return fiber.memoizedProps?.maxFontSizeMultiplier ?? findMaxScale(fiber.return);
  }

  function getScaledStyle(element: Element): Keyframe {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    const scale = Math.min(fontScale, findMaxScale((fiberEntry?.[1] ?? null) as Fiber | null));
    const scaleLength = (length: string): string =>
      length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
  }

  const elements = [...document.querySelectorAll('[dir], [dir] > button, span, input, textarea')];
  // Nested text inherits its size, so every size is read before any is changed.
  const styles = elements.map(getScaledStyle);
  return elements.map((element, index) =>
    element.animate(styles.slice(index, index + 1), { fill: 'forwards' }),
  );
}
