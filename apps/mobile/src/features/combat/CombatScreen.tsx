import { SafeArea, useWindowLayout } from '@tableside/ui/layout';
import { commonStyles, LoadingState } from '@tableside/ui/primitives';
import { createStyleHook, SCREEN_PADDING } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CanvasPane } from '../canvas/CanvasPane.tsx';
import { TrackerPane } from './TrackerPane.tsx';
import { useCombat } from './useCombat.ts';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  tracker: { width: 390 },
  canvas: {
    flex: 1,
    margin: SCREEN_PADDING,
    marginLeft: 0,
    overflow: 'hidden',
    borderRadius,
    backgroundColor: colors.surface,
  },
}));

export function CombatScreen(): ReactNode {
  const styles = useStyles();
  const { isWide } = useWindowLayout();
  const revision = useCombat();

  return (
    <SafeArea>
      <View style={styles.panes}>
        <View style={isWide ? styles.tracker : commonStyles.fill}>
          {revision ? (
            <TrackerPane combat={revision.combat} canUndo={revision.canUndo} />
          ) : (
            <LoadingState />
          )}
        </View>
        {isWide && (
          <View style={styles.canvas}>
            <CanvasPane />
          </View>
        )}
      </View>
    </SafeArea>
  );
}
