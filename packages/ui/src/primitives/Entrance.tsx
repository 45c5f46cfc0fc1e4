import { createContext, use, type ComponentType, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export interface EntranceProps extends ViewProps {
  /** With Reduce Motion on, "slideUp" only fades. */
  effect: 'fade' | 'slideUp';
}

/** Supplies Reanimated in the app and CSS on the display page, which loads no animation library. */
export const EntranceContext = createContext<ComponentType<EntranceProps>>(View);

/** A view that animates once, when it mounts. */
export function Entrance(props: EntranceProps): ReactNode {
  const AnimatedView = use(EntranceContext);
  return <AnimatedView {...props} />;
}
