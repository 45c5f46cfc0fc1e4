import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../theme/index.ts';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  card: { backgroundColor: colors.surface, borderRadius, padding: 14, gap: 12 },
}));

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...props} />;
}
