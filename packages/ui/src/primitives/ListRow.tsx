import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, useTheme, type ThemeColor } from '../theme/index.ts';
import { commonStyles } from './Stack.tsx';
import { MaxFontScaleContext, Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

/** Larger text at the end of a row would leave its title one word a line. */
const MAX_TRAILING_FONT_SCALE = 1.25;

/** The background of rows and fields. A sheet raises it, because the sheet itself is `surface`. */
export const ItemColorContext = createContext<ThemeColor>('surface');

export function useItemColor(): string {
  return useTheme().colors[use(ItemColorContext)];
}

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius },
  selected: { backgroundColor: colors.activeSurface },
  content: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  actions: { flexDirection: 'row', gap: 4, paddingRight: 10 },
}));

export interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Content at the end of the row that is pressed with it. */
  trailing?: ReactNode;
  /** Controls at the end of the row. Screen readers reach them separately from the row. */
  actions?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  actions,
  isSelected,
  onPress,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useItemColor();
  const content = (
    <>
      {leading}
      <View style={commonStyles.fill}>
        <Text variant="label">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      <MaxFontScaleContext value={MAX_TRAILING_FONT_SCALE}>{trailing}</MaxFontScaleContext>
    </>
  );

  return (
    <View style={[styles.row, { backgroundColor }, isSelected && styles.selected]}>
      {onPress ? (
        <Touchable aria-selected={isSelected} style={styles.content} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions !== undefined && (
        <View style={styles.actions}>
          <MaxFontScaleContext value={MAX_TRAILING_FONT_SCALE}>{actions}</MaxFontScaleContext>
        </View>
      )}
    </View>
  );
}
