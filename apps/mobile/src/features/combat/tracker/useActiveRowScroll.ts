import { useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useReducedMotion, type AnimatedRef } from 'react-native-reanimated';

// Keeps the previous row visible above the active one.
const ACTIVE_ROW_OFFSET = 80;
// The chips have just moved to another row, and the list positions its rows after measuring them.
const LAYOUT_DELAY_MS = 80;

type ViewRef = RefObject<ComponentRef<typeof View> | null>;

interface ActiveRowRefs {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  listRef: ViewRef;
  activeRowRef: ViewRef;
}

/** Scrolls the view at `activeRowRef` into view whenever `activeCombatantId` changes. */
export function useActiveRowScroll(activeCombatantId: string | null): ActiveRowRefs {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const listRef: ViewRef = useRef(null);
  const activeRowRef: ViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const timerId = setTimeout(() => {
      if (!listRef.current) return;
      activeRowRef.current?.measureLayout(listRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y: y - ACTIVE_ROW_OFFSET, animated: !isMotionReduced });
      });
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [activeCombatantId, isMotionReduced, scrollViewRef]);

  return { scrollViewRef, listRef, activeRowRef };
}
