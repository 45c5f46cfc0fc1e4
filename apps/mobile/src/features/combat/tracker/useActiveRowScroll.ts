import { useWindowLayout } from '@tableside/ui/layout';
import { useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

// Keeps the previous row visible above the active one.
const ACTIVE_ROW_OFFSET = 80;
// A phone in landscape has no height to spare for it.
const LANDSCAPE_ACTIVE_ROW_OFFSET = 6;
// On the first render, the rows' chips have yet to load.
const LAYOUT_DELAY_MS = 80;

type ViewRef = RefObject<ComponentRef<typeof View> | null>;

interface ActiveRowRefs {
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  listRef: ViewRef;
  activeRowRef: ViewRef;
}

/** Scrolls the view at `activeRowRef` into view whenever `activeCombatantId` changes. */
export function useActiveRowScroll(activeCombatantId: string | null): ActiveRowRefs {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const listRef: ViewRef = useRef(null);
  const activeRowRef: ViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const offset = useWindowLayout().isShort ? LANDSCAPE_ACTIVE_ROW_OFFSET : ACTIVE_ROW_OFFSET;

  useEffect(() => {
    const timerId = setTimeout(() => {
      if (!listRef.current) return;
      activeRowRef.current?.measureLayout(listRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y: y - offset, animated: !isMotionReduced });
      });
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [activeCombatantId, isMotionReduced, offset]);

  return { scrollViewRef, listRef, activeRowRef };
}
