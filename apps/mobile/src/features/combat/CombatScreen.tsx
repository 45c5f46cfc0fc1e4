import { SafeArea, useWindowLayout } from '@tableside/ui/layout';
import { commonStyles, LoadingState } from '@tableside/ui/primitives';
import { createStyleHook, SCREEN_PADDING } from '@tableside/ui/theme';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CanvasPane } from '../canvas/CanvasPane.tsx';
import { findFeaturedMonster, StatblockPane } from './statblock/StatblockPane.tsx';
import { TrackerPane } from './tracker/TrackerPane.tsx';
import { useCombat } from './useCombat.ts';

/** In a narrower window, the scene and the statblock share one column. */
const THREE_COLUMN_MIN_WIDTH = 1150;

const MemoizedCanvasPane = memo(CanvasPane);

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  tracker: { width: 380 },
  details: { flex: 1, gap: SCREEN_PADDING, padding: SCREEN_PADDING, paddingLeft: 0 },
  columns: { flexDirection: 'row' },
  card: { flex: 1, overflow: 'hidden', borderRadius, backgroundColor: colors.surface },
  statblockColumn: { maxWidth: 360 },
}));

export function CombatScreen(): ReactNode {
  const styles = useStyles();
  const { isWide } = useWindowLayout();
  const hasThreeColumns = useWindowDimensions().width >= THREE_COLUMN_MIN_WIDTH;
  const state = useCombat();
  const featuredMonster = isWide && state ? findFeaturedMonster(state.combat) : undefined;

  return (
    <SafeArea>
      <View style={styles.panes}>
        <View style={isWide ? styles.tracker : commonStyles.fill}>
          {state ? <TrackerPane state={state} showsRolls={!featuredMonster} /> : <LoadingState />}
        </View>
        {isWide && (
          <View style={[styles.details, hasThreeColumns && styles.columns]}>
            <View style={styles.card}>
              <MemoizedCanvasPane />
            </View>
            {state && featuredMonster && (
              <View style={[styles.card, hasThreeColumns && styles.statblockColumn]}>
                <StatblockPane state={state} combatant={featuredMonster} />
              </View>
            )}
          </View>
        )}
      </View>
    </SafeArea>
  );
}
