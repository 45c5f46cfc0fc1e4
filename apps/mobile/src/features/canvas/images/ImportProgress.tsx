import { MAX_IMAGE_EDGE_PX } from '@tableside/core/images';
import { commonStyles, Text } from '@tableside/ui/primitives';
import { SCREEN_PADDING, useTheme } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useCanvasState } from '../canvasStore.ts';
import { FloatingBar } from '../toolbar/FloatingBar.tsx';

const styles = StyleSheet.create({
  container: { padding: SCREEN_PADDING, pointerEvents: 'none' },
  card: { padding: 16 },
});

export function ImportProgress(): ReactNode {
  const { colors } = useTheme();
  const importStatus = useCanvasState((state) => state.importStatus);
  if (importStatus === null) return null;

  return (
    <View style={[StyleSheet.absoluteFill, commonStyles.center, styles.container]}>
      <FloatingBar role="status" gap={12} style={styles.card}>
        <ActivityIndicator color={colors.accent} />
        <View style={commonStyles.shrink}>
          <Text variant="control" numberOfLines={2}>
            {importStatus}
          </Text>
          <Text variant="caption" color="textMuted">
            Large maps are scaled to {MAX_IMAGE_EDGE_PX.map} px.
          </Text>
        </View>
      </FloatingBar>
    </View>
  );
}
