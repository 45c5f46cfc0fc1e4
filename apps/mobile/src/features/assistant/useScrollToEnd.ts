import { useLayoutEffect, useRef, type ComponentRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const END_THRESHOLD_PX = 48;
const SCROLL_EVENT_INTERVAL_MS = 16;

type ScrollProps = ScrollViewProps & { ref: RefObject<ComponentRef<typeof ScrollView> | null> };

/**
 * Returns the props that keep a ScrollView at its end, except after the user has scrolled back.
 * A new `contentKey` scrolls to the end in any case.
 */
export function useScrollToEnd(contentKey: string): ScrollProps {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const isAtEndRef = useRef(true);
  const offsetRef = useRef(0);

  useLayoutEffect(() => {
    isAtEndRef.current = true;
    ref.current?.scrollToEnd({ animated: false });
  }, [contentKey]);

  function keepAtEnd(): void {
    if (isAtEndRef.current) ref.current?.scrollToEnd({ animated: false });
  }

  return {
    ref,
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onContentSizeChange: keepAtEnd,
    onLayout: keepAtEnd,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const remainingHeight = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (remainingHeight < END_THRESHOLD_PX) isAtEndRef.current = true;
      else if (contentOffset.y < offsetRef.current) isAtEndRef.current = false;
      offsetRef.current = contentOffset.y;
    },
  };
}
