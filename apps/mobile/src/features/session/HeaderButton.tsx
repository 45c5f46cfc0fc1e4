import { commonStyles, Icon, Text, Touchable, type IconComponent } from '@tableside/ui/primitives';
import { createStyleHook, MIN_TOUCH_SIZE } from '@tableside/ui/theme';
import type { ReactNode } from 'react';

// A wider button would leave no room for the screen's title.
const MAX_CAPTION_FONT_SCALE = 1.2;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  button: {
    minWidth: 52,
    minHeight: MIN_TOUCH_SIZE,
    padding: 5,
    borderRadius,
    backgroundColor: colors.surface,
  },
  caption: { fontSize: 11, lineHeight: 16 },
}));

interface HeaderButtonProps {
  /** The accessibility label. */
  label: string;
  /** One word of `label`, shown below the icon. */
  caption: string;
  icon: IconComponent;
  onPress: () => void;
}

export function HeaderButton({ label, caption, icon, onPress }: HeaderButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[commonStyles.center, styles.button]} onPress={onPress}>
      <Icon icon={icon} size={18} />
      <Text
        variant="controlSmall"
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        style={styles.caption}
      >
        {caption}
      </Text>
    </Touchable>
  );
}
