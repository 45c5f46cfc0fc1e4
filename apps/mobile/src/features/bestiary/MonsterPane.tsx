import { commonStyles, LoadingState } from '@tableside/ui/primitives';
import { createStyleHook, SCREEN_PADDING } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { MissingMonster } from './MissingMonster.tsx';
import { MonsterArt } from './MonsterArt.tsx';
import { MonsterFooter } from './MonsterFooter.tsx';
import type { MonsterMenuEvents } from './MonsterMenu.tsx';
import { MonsterStatblock } from './MonsterStatblock.tsx';
import { useMonster } from './useMonster.ts';

/** From this window width, the art is beside the statblock instead of above it. */
const SIDE_ART_MIN_WIDTH = 1180;

const useStyles = createStyleHook(({ borderRadius }) => ({
  card: {
    flex: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    marginTop: SCREEN_PADDING,
    marginHorizontal: SCREEN_PADDING,
    borderRadius,
  },
  statblock: { flex: 3, maxWidth: 760 },
  sideArt: { flex: 2 },
  topArt: { height: 220 },
}));

/** The detail pane of the bestiary in a wide window. */
export function MonsterPane({
  monsterId,
  ...menuEvents
}: MonsterMenuEvents & { monsterId: string }): ReactNode {
  const styles = useStyles();
  const hasSideArt = useWindowDimensions().width >= SIDE_ART_MIN_WIDTH;
  const monster = useMonster(monsterId);
  if (monster === undefined) return <LoadingState />;
  if (monster === null) return <MissingMonster />;

  return (
    <View style={commonStyles.fill}>
      <View style={styles.card}>
        <View style={styles.statblock}>
          <ScrollView contentContainerStyle={commonStyles.grow}>
            {!hasSideArt && <MonsterArt monster={monster} style={styles.topArt} {...menuEvents} />}
            <MonsterStatblock statblock={monster.statblock} />
          </ScrollView>
        </View>
        {hasSideArt && <MonsterArt monster={monster} style={styles.sideArt} {...menuEvents} />}
      </View>
      <MonsterFooter monster={monster} />
    </View>
  );
}
