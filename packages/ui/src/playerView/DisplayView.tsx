import type { Size } from '@tableside/core/drawing';
import type { PlayerView } from '@tableside/core/playerView';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DisplayRoll } from '../dice/index.ts';
import { DisplayHandout } from '../handout/index.ts';
import { commonStyles, createTitleStyle, MaxFontScaleContext, Text } from '../primitives/index.ts';
import { DisplayWidthContext, SceneView } from '../scene/index.ts';
import { useTheme } from '../theme/index.ts';
import { DisplayArtwork } from './DisplayArtwork.tsx';
import { DisplayInitiative } from './DisplayInitiative.tsx';
import { DisplayOverlays } from './DisplayOverlays.tsx';
import { createDisplayStyleHook, DisplayScaleContext, getDisplayScale } from './displayScale.ts';

const useStyles = createDisplayStyleHook((theme, scale) => ({
  layers: { flex: 1, flexDirection: 'row', backgroundColor: theme.colors.displayBackground },
  waitingText: createTitleStyle(theme, 56 * scale),
}));

function MainLayer({ view: { scene, combat, campaign } }: { view: PlayerView }): ReactNode {
  const styles = useStyles();
  if (scene) return <SceneView scene={scene} style={commonStyles.fill} />;

  const activeRow = combat.rows.find(({ id }) => id === combat.activeRowId);
  if (activeRow) return <DisplayArtwork art={activeRow.art} caption={activeRow.name} />;
  if (campaign) return <DisplayArtwork art={campaign.cover} caption={campaign.name} />;

  return (
    <View style={[commonStyles.fill, commonStyles.center]}>
      <Text color="textMuted" style={styles.waitingText}>
        Waiting for the GM
      </Text>
    </View>
  );
}

function DisplayLayers({ view }: { view: PlayerView }): ReactNode {
  return (
    <View style={useStyles().layers}>
      {view.combat.rows.length > 0 && <DisplayInitiative combat={view.combat} />}
      <MainLayer view={view} />
      {view.handout && <DisplayHandout handout={view.handout} />}
      {view.roll && <DisplayRoll roll={view.roll} />}
      <DisplayOverlays view={view} />
    </View>
  );
}

/** The Player View of a table display. It has the same layout at any `size`. */
export function DisplayView({ view, size }: { view: PlayerView; size: Size }): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      aria-label={view.isBlanked ? 'Blank display' : 'Table display'}
      style={[commonStyles.fill, { backgroundColor: colors.scrim }]}
    >
      {!view.isBlanked && (
        <DisplayScaleContext value={getDisplayScale(size)}>
          <MaxFontScaleContext value={1}>
            <DisplayWidthContext value={size.width}>
              <DisplayLayers view={view} />
            </DisplayWidthContext>
          </MaxFontScaleContext>
        </DisplayScaleContext>
      )}
    </View>
  );
}
