import type { PlayerView } from '@tableside/core/playerView';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../art/index.ts';
import { commonStyles, Text } from '../primitives/index.ts';
import { SceneView } from '../scene/index.ts';
import { createStyleHook } from '../theme/index.ts';
import { ZoomableHandout } from './ReceivedHandouts.tsx';

const useStyles = createStyleHook(({ colors }) => ({
  blank: { flex: 1, backgroundColor: colors.scrim },
  artwork: { flex: 1, justifyContent: 'flex-end', padding: 20 },
}));

/** Fills its parent with the front-most picture that the GM shows. */
export function SharedPicture({ view }: { view: PlayerView }): ReactNode {
  const styles = useStyles();
  if (view.isBlanked) return <View accessible aria-label="Blank display" style={styles.blank} />;
  if (view.handout) return <ZoomableHandout handout={view.handout} />;
  if (view.scene) return <SceneView scene={view.scene} style={commonStyles.fill} />;

  const activeRow = view.combat.rows.find(({ id }) => id === view.combat.activeRowId);
  const art = activeRow?.art ?? view.campaign?.cover;
  return (
    <View style={styles.artwork}>
      {art && <Illustration art={art} hasScrim style={StyleSheet.absoluteFill} />}
      {view.combat.rows.length === 0 && <Text isCentered>What the GM shows will appear here.</Text>}
    </View>
  );
}
