import { MAX_IMAGE_EDGE_PX, type ImageImportStep } from '@tableside/core/images';
import { Column, commonStyles, Row, Text } from '@tableside/ui/primitives';
import { SCREEN_PADDING, useTheme } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar.tsx';
import { useCanvasState } from '../canvasStore.ts';
import { FloatingBar } from '../toolbar/FloatingBar.tsx';

const STEPS: Record<ImageImportStep, { label: string; percent: number }> = {
  decoding: { label: 'Opening the picture', percent: 10 },
  encoding: { label: `Fitting it within ${MAX_IMAGE_EDGE_PX.map} px`, percent: 40 },
  storing: { label: 'Saving it', percent: 85 },
};

const styles = StyleSheet.create({
  container: { padding: SCREEN_PADDING, pointerEvents: 'none' },
  card: { width: 300, padding: 16 },
});

export function ImportProgress(): ReactNode {
  const { colors } = useTheme();
  const importStatus = useCanvasState((state) => state.importStatus);
  if (importStatus === null) return null;
  const { label, percent } = STEPS[importStatus.step];

  return (
    <View style={[StyleSheet.absoluteFill, commonStyles.center, styles.container]}>
      <FloatingBar role="status" style={styles.card}>
        <Column style={commonStyles.fill}>
          <Text variant="control" numberOfLines={3}>
            {importStatus.title}
          </Text>
          <ProgressBar label={label} percent={percent} />
          <Row>
            <ActivityIndicator aria-hidden color={colors.accent} />
            <Text variant="caption" color="textMuted" style={commonStyles.fill}>
              {label}
            </Text>
          </Row>
        </Column>
      </FloatingBar>
    </View>
  );
}
