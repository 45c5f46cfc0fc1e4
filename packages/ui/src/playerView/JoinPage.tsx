import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Column, commonStyles, Text } from '../primitives/index.ts';
import { createStyleHook } from '../theme/index.ts';
import { useControlScale } from './displayScale.ts';
import { Emblem } from './Emblem.tsx';

// A phone in landscape, or with its keyboard open, needs the height for the controls.
const MIN_EMBLEM_WINDOW_HEIGHT = 480;

const useStyles = createStyleHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: 20 },
  column: { width: '100%', maxWidth: 420 },
}));

interface JoinPageProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** The frame of each step before a device shows the table. */
export function JoinPage({ title, message, children }: JoinPageProps): ReactNode {
  const styles = useStyles();
  const scale = useControlScale();
  const hasEmblem = useWindowDimensions().height >= MIN_EMBLEM_WINDOW_HEIGHT;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.page}
      contentContainerStyle={[commonStyles.center, styles.content]}
    >
      <Column gap={16} style={[styles.column, { transform: [{ scale }] }]}>
        <Column style={commonStyles.center}>
          {hasEmblem && <Emblem size={132} />}
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textMuted" isCentered>
              {message}
            </Text>
          )}
        </Column>
        <Column gap={12}>{children}</Column>
      </Column>
    </ScrollView>
  );
}
