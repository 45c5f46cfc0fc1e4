import type { InterfaceFigure } from '@tableside/core/art';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Figure } from '../art/index.ts';
import { applyOpacity, createStyleHook, useTheme } from '../theme/index.ts';
import { commonStyles, Row } from './Stack.tsx';
import { Text } from './Text.tsx';

const MAX_RING_SIZE = 150;
/** In a shorter window, the figure would push the buttons out of view. */
const FIGURE_MIN_WINDOW_HEIGHT = 480;

const useStyles = createStyleHook(({ colors }) => ({
  content: { flexGrow: 1, gap: 12, padding: 20 },
  ring: {
    borderRadius: MAX_RING_SIZE / 2,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accent, 0.25),
    backgroundColor: applyOpacity(colors.accent, 0.1),
    boxShadow: `inset 0 0 36px 10px ${colors.background}`,
  },
  text: { maxWidth: 380 },
  actions: { justifyContent: 'center', paddingTop: 4 },
}));

export interface EmptyStateProps {
  figure: InterfaceFigure;
  title: string;
  message?: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Fills a screen that is empty, failed, offline or refused, and says what to do next. */
export function EmptyState({ figure, title, message, children }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const ringSize = Math.min(MAX_RING_SIZE, windowHeight / 5);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[commonStyles.center, styles.content]}
    >
      {windowHeight >= FIGURE_MIN_WINDOW_HEIGHT * fontScale && (
        <View style={[commonStyles.center, styles.ring, { width: ringSize, height: ringSize }]}>
          <Figure name={figure} size={ringSize * 0.58} color={colors.accent} />
        </View>
      )}
      <Text role="heading" variant="heading" isCentered style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" isCentered style={styles.text}>
          {message}
        </Text>
      )}
      <Row wraps gap={10} style={styles.actions}>
        {children}
      </Row>
    </ScrollView>
  );
}
