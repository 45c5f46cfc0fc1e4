import type { Size } from '@tableside/core/drawing';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's size, or null before its first layout, and the view's `onLayout` handler. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A view in an inactive tab measures 0 × 0 on the web.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size.height) setSize({ width, height });
  }

  return [size, handleLayout];
}
