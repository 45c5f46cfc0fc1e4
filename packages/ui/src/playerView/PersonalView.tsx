import type { PlayerView } from '@tableside/core/playerView';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Illustration } from '../art/index.ts';
import { PersonalRoll } from '../dice/index.ts';
import { PersonalHandout } from '../handout/index.ts';
import { commonStyles, Header, Text } from '../primitives/index.ts';
import { SceneView } from '../scene/index.ts';
import { createStyleHook, SCREEN_PADDING } from '../theme/index.ts';
import { formatRoundTitle } from './combatRows.ts';
import { PersonalInitiative } from './PersonalInitiative.tsx';

const useStyles = createStyleHook(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background },
  landscape: { flexDirection: 'row' },
  picture: { flex: 1, backgroundColor: colors.displayBackground },
  handout: { flex: 6 },
  blank: { flex: 1, backgroundColor: colors.scrim },
  artwork: { flex: 1, justifyContent: 'flex-end', padding: 20 },
  rowsBelow: { flex: 1.9 },
  rowsBeside: { width: 340 },
  rowsContent: { padding: SCREEN_PADDING },
}));

function SharedPicture({ view }: { view: PlayerView }): ReactNode {
  const styles = useStyles();
  if (view.isBlanked) return <View aria-label="Blank display" style={styles.blank} />;
  if (view.handout) return <PersonalHandout handout={view.handout} />;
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

function getTitle({ combat, campaign }: PlayerView): string {
  return combat.rows.length > 0 ? formatRoundTitle(combat.round) : (campaign?.name ?? 'Tableside');
}

function getSubtitle({ character, device }: PlayerView): string {
  return character ? `Playing ${character.name}` : `Joined as ${device.displayName}`;
}

interface PersonalViewProps {
  view: PlayerView;
  /** Buttons at the end of the header. */
  actions: ReactNode;
}

/** The Player View of a player's own phone or tablet. */
export function PersonalView({ view, actions }: PersonalViewProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  return (
    <View style={styles.container}>
      <Header title={getTitle(view)} subtitle={getSubtitle(view)}>
        {actions}
      </Header>
      <View style={[commonStyles.fill, isLandscape && styles.landscape]}>
        <View style={[styles.picture, view.handout && styles.handout]}>
          <SharedPicture view={view} />
        </View>
        {view.combat.rows.length > 0 && (
          <View style={isLandscape ? styles.rowsBeside : styles.rowsBelow}>
            <ScrollView contentContainerStyle={styles.rowsContent}>
              <PersonalInitiative
                combat={view.combat}
                turnsUntilActive={view.character?.turnsUntilActive ?? null}
              />
            </ScrollView>
          </View>
        )}
        {view.roll && <PersonalRoll roll={view.roll} />}
      </View>
    </View>
  );
}
