import {
  Column,
  commonStyles,
  IconButton,
  Row,
  Touchable,
  type TouchableProps,
} from '@tableside/ui/primitives';
import { applyOpacity, createStyleHook, MIN_TOUCH_SIZE, SCREEN_PADDING } from '@tableside/ui/theme';
import Eraser from 'lucide-react-native/icons/eraser';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PEN_COLORS, type ToolSettings } from './toolSettings.ts';

const TOOLS = [
  { tool: 'pen', label: 'Pen', icon: PenLine },
  { tool: 'eraser', label: 'Eraser', icon: Eraser },
] as const;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  container: {
    position: 'absolute',
    bottom: SCREEN_PADDING,
    alignSelf: 'center',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    padding: 5,
    borderRadius: borderRadius + 5,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${applyOpacity(colors.scrim, 0.4)}`,
  },
  swatchButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  swatch: { width: 28, height: 28, borderRadius: 14, borderWidth: 2, borderColor: colors.text },
}));

function ColorButton({ color, ...props }: TouchableProps & { color: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={[commonStyles.center, styles.swatchButton]} {...props}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
    </Touchable>
  );
}

interface CanvasToolbarProps {
  settings: ToolSettings;
  onChange: (settings: ToolSettings) => void;
}

export function CanvasToolbar({ settings, onChange }: CanvasToolbarProps): ReactNode {
  const styles = useStyles();
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);

  function selectColor(color: string): void {
    onChange({ tool: 'pen', color });
    setIsPaletteOpen(false);
  }

  return (
    <Column style={styles.container}>
      {isPaletteOpen && (
        <Row role="radiogroup" gap={0} style={styles.bar}>
          {Object.entries(PEN_COLORS).map(([name, color]) => (
            <ColorButton
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={color === settings.color}
              color={color}
              onPress={() => selectColor(color)}
            />
          ))}
        </Row>
      )}
      <Row role="toolbar" gap={2} style={styles.bar}>
        {TOOLS.map(({ tool, label, icon }) => (
          <IconButton
            key={tool}
            label={label}
            icon={icon}
            aria-selected={tool === settings.tool}
            variant={tool === settings.tool ? 'primary' : 'quiet'}
            onPress={() => onChange({ ...settings, tool })}
          />
        ))}
        <ColorButton
          aria-label="Colour"
          aria-expanded={isPaletteOpen}
          color={settings.color}
          onPress={() => setIsPaletteOpen(!isPaletteOpen)}
        />
      </Row>
    </Column>
  );
}
