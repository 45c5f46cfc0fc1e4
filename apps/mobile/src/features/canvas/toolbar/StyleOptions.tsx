import { PEN_COLORS, TOOL_SIZES } from '@tableside/core/canvas';
import { commonStyles, Touchable, type TouchableProps } from '@tableside/ui/primitives';
import { createStyleHook, MIN_TOUCH_SIZE } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToolSettings } from '../canvasStore.ts';
import { FloatingBar } from './FloatingBar.tsx';

const SAMPLE_LINE_WIDTH = 3.5;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius },
  checked: { backgroundColor: colors.activeSurface, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  swatch: { width: 28, height: 28, borderRadius: 14, borderWidth: 2, borderColor: colors.text },
  sampleLine: { width: 26, borderRadius: 7, backgroundColor: colors.text },
}));

function SampleButton(props: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      style={[commonStyles.center, styles.button, props['aria-checked'] === true && styles.checked]}
      {...props}
    />
  );
}

export function ColorButton({ color, ...props }: TouchableProps & { color: string }): ReactNode {
  return (
    <SampleButton {...props}>
      <View style={[useStyles().swatch, { backgroundColor: color }]} />
    </SampleButton>
  );
}

/** The width also sets the size of new text and of the fog brush. */
export function StyleOptions(): ReactNode {
  const styles = useStyles();
  const [settings, updateSettings] = useToolSettings();

  return (
    <>
      <FloatingBar role="radiogroup" aria-label="Colours">
        {Object.entries(PEN_COLORS).map(([name, color]) => (
          <ColorButton
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === settings.color}
            color={color}
            onPress={() => updateSettings({ color })}
          />
        ))}
      </FloatingBar>
      <FloatingBar role="radiogroup" aria-label="Width">
        {Object.entries(TOOL_SIZES).map(([name, size]) => (
          <SampleButton
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={size === settings.size}
            onPress={() => updateSettings({ size })}
          >
            <View style={[styles.sampleLine, { height: size * SAMPLE_LINE_WIDTH }]} />
          </SampleButton>
        ))}
      </FloatingBar>
    </>
  );
}
