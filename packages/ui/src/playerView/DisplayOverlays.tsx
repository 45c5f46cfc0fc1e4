import type { PlayerView } from '@tableside/core/playerView';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DisplayBreak } from './DisplayBreak.tsx';
import { createDisplayStyleHook, DISPLAY_MARGIN } from './displayScale.ts';
import { LiveAlert } from './LiveAlert.tsx';

const useStyles = createDisplayStyleHook((_theme, scale) => ({
  alertArea: {
    position: 'absolute',
    left: DISPLAY_MARGIN.horizontal * scale,
    right: DISPLAY_MARGIN.horizontal * scale,
    bottom: DISPLAY_MARGIN.vertical * scale,
    alignItems: 'center',
  },
  besideInitiative: { alignItems: 'flex-end' },
  alert: { width: 1220 * scale },
}));

/** The two front-most layers of the display: the break timer, then the alert. */
export function DisplayOverlays({ view }: { view: PlayerView }): ReactNode {
  const { tableBreak, alert, system, combat } = view;
  const styles = useStyles();
  const isInitiativeVisible = combat.rows.length > 0 && tableBreak === null;

  return (
    <>
      {tableBreak && <DisplayBreak tableBreak={tableBreak} isAboveAlert={alert !== null} />}
      {alert && (
        <View style={[styles.alertArea, isInitiativeVisible && styles.besideInitiative]}>
          <View style={styles.alert}>
            <LiveAlert alert={alert} system={system} />
          </View>
        </View>
      )}
    </>
  );
}
