import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../theme/index.ts';

const useStyles = createStyleHook(({ colors }) => ({
  parchment: {
    backgroundColor: colors.documentBackground,
    boxShadow: 'inset 0 0 56px rgba(140, 100, 40, 0.22)',
  },
}));

/** The background of a document. The caller sets its padding and corners. */
export function Parchment({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().parchment, style]} {...props} />;
}
