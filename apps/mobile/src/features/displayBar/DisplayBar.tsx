import type { PlayerView } from '@tableside/core/playerView';
import { Illustration } from '@tableside/ui/art';
import { HandoutThumbnail } from '@tableside/ui/handout';
import { commonStyles, Row, Text, Touchable } from '@tableside/ui/primitives';
import { SceneView } from '@tableside/ui/scene';
import { createStyleHook, MIN_TOUCH_SIZE, SCREEN_PADDING } from '@tableside/ui/theme';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useWindowDimensions, View } from 'react-native';
import { DiceButton } from '../dice/DiceButton.tsx';
import { OverlayThumbnail } from '../session/OverlayThumbnail.tsx';
import { BlankButton } from './BlankButton.tsx';
import { DisplayPreviewSheet } from './DisplayPreviewSheet.tsx';
import { formatAudience, formatDisplayTitle } from './displayStatus.ts';
import { useConnectedDevices, usePreviewView, useTableState } from './tableHooks.ts';

/** In a narrower window, the word "Live" would push the device count out of the bar. */
const MIN_LIVE_LABEL_WINDOW_WIDTH = 380;

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  bar: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 6 },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  thumbnail: {
    width: 66,
    height: 38,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: borderRadius / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.scrim,
  },
  status: { flex: 1, fontSize: 12 },
  indicator: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.textMuted },
  connectedIndicator: { backgroundColor: colors.success },
}));

function Thumbnail({
  view: { handout, scene, combat, campaign },
}: {
  view: PlayerView;
}): ReactNode {
  if (handout) return <HandoutThumbnail handout={handout} />;
  if (scene) return <SceneView scene={scene} style={commonStyles.fill} />;
  const art = combat.rows.find(({ id }) => id === combat.activeRowId)?.art ?? campaign?.cover;
  return art && <Illustration art={art} style={commonStyles.fill} />;
}

export function DisplayBar(): ReactNode {
  const styles = useStyles();
  const view = usePreviewView();
  const devices = useConnectedDevices();
  const liveSceneName = useTableState((state) => state.liveScene?.name);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const title = formatDisplayTitle(view, liveSceneName);
  const isLive = view.scene !== null && devices.length > 0;
  const audience = formatAudience(devices);
  const status = isLive ? `Live · ${audience}` : audience;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_LIVE_LABEL_WINDOW_WIDTH;

  return (
    <Row style={styles.bar}>
      <Touchable
        aria-label={`What players see: ${title}, ${status}`}
        style={styles.summary}
        onPress={() => setIsPreviewOpen(true)}
      >
        <View aria-hidden style={styles.thumbnail}>
          {/* Skia throws in a browser without WebGL, and Blank must keep working there. */}
          <ErrorBoundary fallback={null} resetKeys={[liveSceneName]}>
            <Thumbnail view={view} />
          </ErrorBoundary>
          <OverlayThumbnail view={view} />
        </View>
        <View style={commonStyles.fill}>
          <Text variant="control" numberOfLines={1}>
            {title}
          </Text>
          <Row gap={5}>
            <View style={[styles.indicator, devices.length > 0 && styles.connectedIndicator]} />
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.status}>
              {isNarrow ? audience : status}
            </Text>
          </Row>
        </View>
      </Touchable>
      <DiceButton />
      <BlankButton hasLabel />
      {isPreviewOpen && <DisplayPreviewSheet view={view} onClose={() => setIsPreviewOpen(false)} />}
    </Row>
  );
}
