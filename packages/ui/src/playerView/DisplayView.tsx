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
import {
  createDisplayStyleHook,
  DisplayScaleContext,
  getDisplayScale,
  useDisplayScale,
} from './displayScale.ts';
import { Emblem } from './Emblem.tsx';

const useStyles = createDisplayStyleHook((theme, scale) => ({
  layers: { flex: 1, flexDirection: 'row', backgroundColor: theme.colors.displayBackground },
  waitingPage: { flex: 1, gap: 24 * scale, backgroundColor: theme.colors.background },
  waitingText: createTitleStyle(theme, 72 * scale),
}));

/** An alert or a roll is drawn over an illustration's caption, and would cover only part of it. */
function isCaptionCovered({ alert, roll }: PlayerView): boolean {
  return alert !== null || roll !== null;
}

function MainLayer({ view }: { view: PlayerView }): ReactNode {
  const { scene, combat, campaign } = view;
  const styles = useStyles();
  const scale = useDisplayScale();
  if (scene) return <SceneView scene={scene} style={commonStyles.fill} />;

  const activeRow = combat.rows.find(({ id }) => id === combat.activeRowId);
  const subject = activeRow ?? (campaign && { art: campaign.cover, name: campaign.name });
  if (subject)
    return (
      <DisplayArtwork art={subject.art} caption={isCaptionCovered(view) ? null : subject.name} />
    );

  return (
    <View style={[commonStyles.center, styles.waitingPage]}>
      <Emblem size={400 * scale} />
      <Text style={styles.waitingText}>Waiting for the GM</Text>
    </View>
  );
}

function DisplayLayers({ view }: { view: PlayerView }): ReactNode {
  return (
    <View style={useStyles().layers}>
      {view.combat.rows.length > 0 && <DisplayInitiative combat={view.combat} />}
      <MainLayer view={view} />
      {view.handout && (
        <DisplayHandout handout={view.handout} isCaptionHidden={isCaptionCovered(view)} />
      )}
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
