import { setLiveScene, type Scene, type SceneEditor } from '@tableside/core/canvas';
import {
  Button,
  Column,
  commonStyles,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
} from '@tableside/ui/primitives';
import { createStyleHook, MIN_TOUCH_SIZE, SCREEN_PADDING } from '@tableside/ui/theme';
import Layers from 'lucide-react-native/icons/layers';
import Radio from 'lucide-react-native/icons/radio';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useCommand, useErrorHandler } from '../../../hooks/index.ts';
import { useTableState } from '../../displayBar/tableHooks.ts';
import { PrivateImageBanner } from '../images/PrivateImageBanner.tsx';

const useStyles = createStyleHook(({ colors, borderRadius }) => ({
  container: {
    position: 'absolute',
    top: SCREEN_PADDING,
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
  buttons: { pointerEvents: 'box-none' },
  // Leaves room for the side controls.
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

function HistoryButtons({ editor }: { editor: SceneEditor }): ReactNode {
  const handleError = useErrorHandler();
  const canUndo = useStore(editor.store, ({ historyIndex }) => historyIndex > 0);
  const canRedo = useStore(
    editor.store,
    ({ history, historyIndex }) => historyIndex < history.length - 1,
  );

  // Redo appears on the left, so that Undo does not move under a repeated tap.
  return (
    <>
      {canRedo && (
        <IconButton
          label="Redo drawing"
          icon={Redo2}
          onPress={() => void editor.redo().catch(handleError)}
        />
      )}
      <IconButton
        label="Undo drawing"
        icon={Undo2}
        disabled={!canUndo}
        onPress={() => void editor.undo().catch(handleError)}
      />
    </>
  );
}

interface TopControlsProps {
  scene: Scene;
  editor: SceneEditor;
  onOpenScenes: () => void;
}

export function TopControls({ scene, editor, onOpenScenes }: TopControlsProps): ReactNode {
  const styles = useStyles();
  const saveLiveScene = useCommand(setLiveScene);
  // The host's state changes before the query for `scene` has refetched.
  const isLive = useTableState(({ liveScene }) => liveScene?.id === scene.id);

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
        <HistoryButtons editor={editor} />
        <Button
          isCompact
          role="switch"
          aria-label="Live"
          aria-checked={isLive}
          label={isLive ? 'Live' : 'Go Live'}
          icon={Radio}
          variant={isLive ? 'success' : 'quiet'}
          onPress={() =>
            saveLiveScene({ campaignId: scene.campaignId, sceneId: isLive ? null : scene.id })
          }
        />
      </Row>
      <Column style={styles.banner}>
        <PrivateImageBanner editor={editor} />
      </Column>
    </Column>
  );
}
