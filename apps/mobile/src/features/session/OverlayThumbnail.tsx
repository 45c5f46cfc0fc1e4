import type { PlayerView } from '@tableside/core/playerView';
import { commonStyles, Icon } from '@tableside/ui/primitives';
import { applyOpacity, createStyleHook, useTheme } from '@tableside/ui/theme';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const useStyles = createStyleHook(({ colors }) => ({
  breakBackdrop: { backgroundColor: applyOpacity(colors.displayBackground, 0.85) },
  alert: { position: 'absolute', left: 12, right: 12, bottom: 3, height: 6, borderRadius: 2 },
}));

/** The break and the alert, at the size of the display bar's thumbnail. */
export function OverlayThumbnail({ view: { tableBreak, alert } }: { view: PlayerView }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <>
      {tableBreak && (
        <View style={[StyleSheet.absoluteFill, commonStyles.center, styles.breakBackdrop]}>
          <Icon icon={Coffee} color="accent" />
        </View>
      )}
      {alert && <View style={[styles.alert, { backgroundColor: colors[alert.level] }]} />}
    </>
  );
}
