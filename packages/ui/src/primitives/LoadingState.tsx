import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../theme/index.ts';
import { Column, commonStyles } from './Stack.tsx';
import { Text } from './Text.tsx';

const styles = StyleSheet.create({ container: { flexGrow: 1, padding: 24 } });

export function LoadingState({ message }: { message?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap={12} style={[commonStyles.center, styles.container]}>
      <ActivityIndicator aria-label={message ?? 'Loading'} color={colors.accent} />
      {message !== undefined && <Text color="textMuted">{message}</Text>}
    </Column>
  );
}
