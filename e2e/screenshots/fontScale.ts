/**
 * Runs in a page. It sets the `fontScale` of `useWindowDimensions`, which react-native-web fixes at 1,
 * and returns a function that restores it.
 */
export function setWindowFontScale(fontScale: number): () => void {
  interface Hook {
    next?: Hook | null;
    memoizedState?: { fontScale?: number } | null;
    queue?: { dispatch?: (state: unknown) => void } | null;
  }
  interface Fiber {
    return: Fiber | null;
    memoizedState: Hook | null;
  }

  const fibers = new Set<Fiber>();
  for (const element of document.querySelectorAll('div')) {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return)
      fibers.add(fiber);
  }

  const subscriptions: { dimensions: object; dispatch: (state: unknown) => void }[] = [];
  for (const fiber of fibers) {
    for (let hook = fiber.memoizedState; hook; hook = hook.next ?? null) {
      const { memoizedState: dimensions, queue } = hook;
      if (dimensions?.fontScale && queue?.dispatch) {
        subscriptions.push({ dimensions, dispatch: queue.dispatch });
      }
    }
  }

  // A component that mounts later reads the same `dimensions` object, so that is changed too.
  for (const { dimensions, dispatch } of subscriptions) {
    dispatch({ ...Object.assign(dimensions, { fontScale }) });
  }
  return () => {
    for (const { dimensions, dispatch } of subscriptions) {
      dispatch(Object.assign(dimensions, { fontScale: 1 }));
    }
  };
}

/**
 * Runs in a page. It enlarges the text as a phone's font setting does, and returns the animations that
 * hold the new sizes.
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
