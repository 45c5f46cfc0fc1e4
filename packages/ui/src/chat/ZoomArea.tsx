import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../primitives/index.ts';
import { PINCH_AREA_STYLE, usePinchZoom } from '../scene/usePinchZoom.ts';

const styles = StyleSheet.create({
  area: { flex: 1, ...PINCH_AREA_STYLE },
  origin: { flex: 1, transformOrigin: 'top left', pointerEvents: 'none' },
});

/** Fills its parent with `children`, which two fingers zoom. They receive no touches. */
export function ZoomArea({ children }: { children: ReactNode }): ReactNode {
  const [bounds, handleLayout] = useMeasuredSize();
  const { settledZoom, gestureTransform, responderProps } = usePinchZoom(bounds);
  const { scale, offsetX: left, offsetY: top } = settledZoom;
  const length = `${scale * 100}%` as const;

  return (
    <View style={styles.area} onLayout={handleLayout} {...responderProps}>
      <View style={[styles.origin, { transform: gestureTransform }]}>
        <View style={{ position: 'absolute', left, top, width: length, height: length }}>
          {children}
        </View>
      </View>
    </View>
  );
}
