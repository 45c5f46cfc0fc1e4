import { useHaptics } from '@tableside/ui/primitives';
import { useCallback, useEffect, useRef, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useErrorHandler } from '../../../../hooks/index.ts';
import { computeDragLayout, findRowIndex } from './dragLayout.ts';
import type { AutoScroll } from './useAutoScroll.ts';

const DRAG_DELAY_MS = 300;
const FRAME_DURATION_MS = 16;

interface Drag {
  rowId: string;
  fromIndex: number;
  heights: number[];
  /** The pointer's window position plus the scroll offset. */
  startY: number;
}

interface RowDragOptions {
  rowIds: readonly string[];
  rowGap: number;
  autoScroll: AutoScroll;
  onMove: (rowId: string, toIndex: number) => Promise<void>;
}

interface RowDrag {
  /** Belongs on the view that contains the rows. */
  gesture: PanGesture;
  draggedId: string | null;
  /** Each row's displacement. It is empty outside a drag. */
  offsets: number[];
  setRowHeight: (rowId: string, height: number) => void;
}

/** Reorders rows by a long press and a drag. They stay in the normal flow, so any can change height. */
export function useRowDrag({ rowIds, rowGap, autoScroll, onMove }: RowDragOptions): RowDrag {
  const haptics = useHaptics();
  const handleError = useErrorHandler();
  const heightsRef = useRef(new Map<string, number>());
  const pointerYRef = useRef(0);
  const [drag, setDrag] = useState<Drag | null>(null);
  const [distance, setDistance] = useState(0);
  const { getScrollOffset, scrollAtEdge } = autoScroll;

  const setRowHeight = useCallback((rowId: string, height: number) => {
    heightsRef.current.set(rowId, height);
  }, []);

  // A timer drives the drag, because the list also scrolls while the pointer is stationary.
  useEffect(() => {
    if (!drag) return;
    const timerId = setInterval(() => {
      scrollAtEdge(pointerYRef.current);
      setDistance(pointerYRef.current + getScrollOffset() - drag.startY);
    }, FRAME_DURATION_MS);
    return () => clearInterval(timerId);
  }, [drag, getScrollOffset, scrollAtEdge]);

  const gesture = usePanGesture({
    disableReanimated: true,
    activateAfterLongPress: DRAG_DELAY_MS,
    onActivate: ({ y, absoluteY }) => {
      const heights = rowIds.map((id) => (heightsRef.current.get(id) ?? 0) + rowGap);
      const fromIndex = findRowIndex(heights, y);
      const rowId = rowIds[fromIndex];
      if (rowId === undefined) return;
      pointerYRef.current = absoluteY;
      setDistance(0);
      setDrag({ rowId, fromIndex, heights, startY: absoluteY + getScrollOffset() });
      haptics.play('impact');
    },
    onUpdate: ({ absoluteY }) => {
      pointerYRef.current = absoluteY;
    },
    onDeactivate: ({ canceled }) => {
      if (!drag || canceled) return setDrag(null);
      const finalDistance = pointerYRef.current + getScrollOffset() - drag.startY;
      const { toIndex } = computeDragLayout(drag.heights, drag.fromIndex, finalDistance);
      onMove(drag.rowId, toIndex)
        .finally(() => setDrag(null))
        .catch(handleError);
    },
  });

  // The offsets end in the same render that shows the saved order.
  if (!drag || rowIds[drag.fromIndex] !== drag.rowId) {
    return { gesture, draggedId: null, offsets: [], setRowHeight };
  }
  const { offsets } = computeDragLayout(drag.heights, drag.fromIndex, distance);
  return { gesture, draggedId: drag.rowId, offsets, setRowHeight };
}
