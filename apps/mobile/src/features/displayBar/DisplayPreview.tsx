import type { PlayerView } from '@tableside/core/playerView';
import { DisplayView } from '@tableside/ui/playerView';
import { useMeasuredSize } from '@tableside/ui/primitives';
import { createStyleHook } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useWindowDimensions, View } from 'react-native';

const ASPECT_RATIO = 16 / 9;
/** Leaves room for the controls below the picture on a phone in landscape. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.42;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  column: { width: '100%', alignSelf: 'center' },
  frame: {
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: borderRadius / 2,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

export function DisplayPreview({ view }: { view: PlayerView }): ReactNode {
  const styles = useStyles();
  const [size, handleLayout] = useMeasuredSize();
  const maxWidth = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION * ASPECT_RATIO;

  return (
    <View style={[styles.column, { maxWidth }]}>
      <View style={styles.frame} onLayout={handleLayout}>
        {/* Skia throws in a browser without WebGL. */}
        <ErrorBoundary fallback={null} resetKeys={[view.scene === null]}>
          {size && <DisplayView view={view} size={size} />}
        </ErrorBoundary>
      </View>
    </View>
  );
}
