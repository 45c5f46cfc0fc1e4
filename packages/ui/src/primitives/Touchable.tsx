import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { useHaptics } from './haptics.ts';

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: ViewProps['style'];
  onPress: () => void;
}

/** The base of every control. It supplies the role, the pressed and disabled states and haptics. */
export function Touchable({ style, onPress, disabled, ...props }: TouchableProps): ReactNode {
  const haptics = useHaptics();

  function handlePress(): void {
    onPress();
    haptics.play('selection');
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}
