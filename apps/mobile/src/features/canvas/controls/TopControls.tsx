import { setLiveScene, type Scene, type ToolContext } from '@tableside/core/canvas';
import { Button, Column, commonStyles, Icon, Row, Text, Touchable } from '@tableside/ui/primitives';
import { createStyleHook, MIN_TOUCH_SIZE, SCREEN_PADDING } from '@tableside/ui/theme';
import Layers from 'lucide-react-native/icons/layers';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useCommand } from '../../../hooks/index.ts';
import { PrivateImageBanner } from '../images/PrivateImageBanner.tsx';
import { HistoryButtons } from './HistoryButtons.tsx';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  container: {
    position: 'absolute',
    top: SCREEN_PADDING,
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
  buttons: { pointerEvents: 'box-none' },
  // Leaves room for the column of play controls.
  banner: { alignItems: 'flex-start', marginRight: MIN_TOUCH_SIZE + 8, pointerEvents: 'box-none' },
  sceneButton: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginRight: 'auto',
    paddingHorizontal: 14,
    borderRadius,
    backgroundColor: colors.surface,
  },
}));

interface TopControlsProps {
  scene: Scene;
  toolContext: ToolContext;
  onOpenScenes: () => void;
  /** More controls for the row. */
  children: ReactNode;
}

export function TopControls({
  scene,
  toolContext,
  onOpenScenes,
  children,
}: TopControlsProps): ReactNode {
  const { editor, isSceneLive } = toolContext;
  const styles = useStyles();
  const saveLiveScene = useCommand(setLiveScene);

  return (
    <Column style={styles.container}>
      <Row style={styles.buttons}>
        <Touchable
          aria-label={`Scenes: ${scene.name}`}
          style={styles.sceneButton}
          onPress={onOpenScenes}
        >
          <Icon icon={Layers} size={18} />
          <Text variant="control" numberOfLines={1} style={commonStyles.shrink}>
            {scene.name}
          </Text>
        </Touchable>
        {children}
        <HistoryButtons toolContext={toolContext} />
        <Button
          isCompact
          role="switch"
          aria-label="Live"
          aria-checked={isSceneLive}
          label={isSceneLive ? 'Live' : 'Go Live'}
          icon={Radio}
          variant={isSceneLive ? 'success' : 'quiet'}
          onPress={() =>
            saveLiveScene({ campaignId: scene.campaignId, sceneId: isSceneLive ? null : scene.id })
          }
        />
      </Row>
      <Column style={styles.banner}>
        <PrivateImageBanner editor={editor} />
      </Column>
    </Column>
  );
}
