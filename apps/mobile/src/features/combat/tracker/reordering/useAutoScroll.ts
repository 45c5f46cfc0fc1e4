import { useMemo, useRef, type ComponentRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

const EDGE_HEIGHT = 48;
const SCROLL_STEP = 10;

export interface AutoScroll {
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  getScrollOffset: () => number;
  /** Scrolls one step if `pointerY`, in window coordinates, is at the top or bottom edge. */
  scrollAtEdge: (pointerY: number) => void;
}

export function useAutoScroll(
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>,
): AutoScroll {
  const offsetRef = useRef(0);

  return useMemo(() => {
    function scrollBy(distance: number): void {
      scrollViewRef.current?.scrollTo({ y: offsetRef.current + distance, animated: false });
    }

    return {
      handleScroll: ({ nativeEvent }): void => {
        offsetRef.current = nativeEvent.contentOffset.y;
      },
      getScrollOffset: (): number => offsetRef.current,
      scrollAtEdge: (pointerY): void => {
        scrollViewRef.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
          if (pointerY < top + EDGE_HEIGHT) scrollBy(-SCROLL_STEP);
          if (pointerY > top + height - EDGE_HEIGHT) scrollBy(SCROLL_STEP);
        });
      },
    };
  }, [scrollViewRef]);
}
