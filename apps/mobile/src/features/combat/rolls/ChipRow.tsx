import { Chip, type ChipProps } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

// A chip's touch target already supplies the space between lines.
const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } });

export function ChipRow({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.row, style]} {...props} />;
}

interface ToggleChipProps extends Omit<ChipProps, 'isSelected' | 'onPress'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleChip({ isOn, onChange, ...props }: ToggleChipProps): ReactNode {
  return (
    <Chip
      role="checkbox"
      aria-checked={isOn}
      isSelected={isOn}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}
