import { applyOpacity, createStyleHook, MOTION_DURATION_MS } from '@tableside/ui/theme';
import { memo, type ComponentRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import {
  CombatantRow,
  type CombatantRowHandlers,
  type CombatantRowProps,
} from '../CombatantRow.tsx';

const DRAGGED_SCALE = 1.03;
// On a computer, the release that ends a drag is also a click.
const DRAGGED_ROW_HANDLERS: CombatantRowHandlers = { onOpenCombatant() {}, onOpenDamage() {} };

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  raised: { zIndex: 1 },
  shadow: {
    borderRadius,
    boxShadow: `0 0 0 1.5px ${colors.textMuted}, 0 6px 20px ${applyOpacity(colors.scrim, 0.5)}`,
  },
}));

interface DraggableRowProps extends CombatantRowProps {
  ref?: Ref<ComponentRef<typeof View>>;
  /** Undefined while no row is being dragged. */
  offset: number | undefined;
  isDragged: boolean;
  onHeightChange: (combatantId: string, height: number) => void;
}

export const DraggableRow = memo(function DraggableRow({
  ref,
  offset,
  isDragged,
  onHeightChange,
  ...rowProps
}: DraggableRowProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const isAnimated = offset !== undefined && !isDragged && !isMotionReduced;

  return (
    <View
      ref={ref}
      style={isDragged && styles.raised}
      onLayout={({ nativeEvent }) =>
        onHeightChange(rowProps.combatant.id, nativeEvent.layout.height)
      }
    >
      <Animated.View
        style={[
          isDragged && styles.shadow,
          {
            transform: [{ translateY: offset ?? 0 }, { scale: isDragged ? DRAGGED_SCALE : 1 }],
            transitionProperty: isAnimated ? 'transform' : 'none',
            transitionDuration: MOTION_DURATION_MS,
          },
        ]}
      >
        <CombatantRow {...rowProps} {...(isDragged && DRAGGED_ROW_HANDLERS)} />
      </Animated.View>
    </View>
  );
});
