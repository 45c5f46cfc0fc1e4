import { Illustration } from '@tableside/ui/art';
import { commonStyles, LoadingState, Row } from '@tableside/ui/primitives';
import { createStyleHook, SCREEN_PADDING } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MissingMonster } from './MissingMonster.tsx';
import { MonsterFooter, ShowArtButton } from './MonsterActions.tsx';
import { MonsterMenu, type MonsterMenuEvents } from './MonsterMenu.tsx';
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
  artButtons: { justifyContent: 'flex-end', padding: SCREEN_PADDING },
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

  const art = (
    <View style={hasSideArt ? styles.sideArt : styles.topArt}>
      <View
        accessible
        role="img"
        aria-label={`Art of ${monster.name}`}
        style={StyleSheet.absoluteFill}
      >
        <Illustration art={monster.art} style={commonStyles.fill} />
      </View>
      <Row wraps style={styles.artButtons}>
        <ShowArtButton monster={monster} />
        <MonsterMenu monster={monster} {...menuEvents} />
      </Row>
    </View>
  );

  return (
    <View style={commonStyles.fill}>
      <View style={styles.card}>
        <View style={styles.statblock}>
          <ScrollView contentContainerStyle={commonStyles.grow}>
            {!hasSideArt && art}
            <MonsterStatblock statblock={monster.statblock} />
          </ScrollView>
        </View>
        {hasSideArt && art}
      </View>
      <MonsterFooter monster={monster} />
    </View>
  );
}
