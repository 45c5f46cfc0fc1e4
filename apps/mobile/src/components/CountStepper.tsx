import { IconButton, Row, Text, useItemColor } from '@tableside/ui/primitives';
import { useTheme } from '@tableside/ui/theme';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const styles = StyleSheet.create({ count: { minWidth: 32 } });

interface CountStepperProps {
  /** Names the count in the buttons' accessibility labels. */
  label: string;
  count: number;
  min?: number;
  max: number;
  onChange: (count: number) => void;
}

/** A count between minus and plus buttons, for the `actions` of a `ListRow`. */
export function CountStepper({
  label,
  count,
  min = 0,
  max,
  onChange,
}: CountStepperProps): ReactNode {
  const variant = useItemColor() === useTheme().colors.surface ? 'secondary' : 'quiet';
  return (
    <Row gap={2}>
      <IconButton
        label={`Decrease ${label}`}
        icon={Minus}
        variant={variant}
        disabled={count <= min}
        onPress={() => onChange(count - 1)}
      />
      <Text aria-live="polite" variant="numeral" isCentered style={styles.count}>
        {count}
      </Text>
      <IconButton
        label={`Increase ${label}`}
        icon={Plus}
        variant={variant}
        disabled={count >= max}
        onPress={() => onChange(count + 1)}
      />
    </Row>
  );
}
