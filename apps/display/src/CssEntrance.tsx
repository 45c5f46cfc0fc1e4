import type { EntranceProps } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Sets the data-entrance attribute, for which index.html defines the animations. */
export function CssEntrance({ effect, ...props }: EntranceProps): ReactNode {
  const webProps = { dataSet: { entrance: effect } };
  return <View {...webProps} {...props} />;
}
