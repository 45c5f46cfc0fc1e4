import type { ReactNode } from 'react';
import { useWindowDimensions, type ViewProps } from 'react-native';
import { Icon, Row, Text, type IconComponent } from '../primitives/index.ts';
import { createStyleHook } from '../theme/index.ts';
import { REFERENCE_SIZE } from './displayScale.ts';

const useStyles = createStyleHook(({ colors, chipRadius }) => ({
  mark: {
    position: 'absolute',
    top: '9%',
    right: '5%',
    pointerEvents: 'none',
    borderRadius: chipRadius * 2,
    backgroundColor: colors.surfaceRaised,
  },
}));

interface DisplayMarkProps extends Pick<ViewProps, 'style'> {
  icon: IconComponent;
  label: string;
}

/** A small warning in a corner of the table display. */
export function DisplayMark({ icon, label, style }: DisplayMarkProps): ReactNode {
  const styles = useStyles();
  const fontSize = Math.max(13, (28 * useWindowDimensions().width) / REFERENCE_SIZE.width);
  const padding = { paddingHorizontal: fontSize * 0.8, paddingVertical: fontSize * 0.4 };

  return (
    <Row accessible role="status" gap={fontSize / 2} style={[styles.mark, padding, style]}>
      <Icon icon={icon} size={fontSize} color="warning" />
      <Text
        variant="controlSmall"
        color="warning"
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {label}
      </Text>
    </Row>
  );
}
