import { setLiveScene, type Scene, type SceneEditor } from '@tableside/core/canvas';
import {
  Button,
  commonStyles,
  IconButton,
  LoadingState,
  Row,
  useMeasuredSize,
} from '@tableside/ui/primitives';
import { SCREEN_PADDING } from '@tableside/ui/theme';
import Radio from 'lucide-react-native/icons/radio';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useCommand, useErrorHandler, useTopicQuery } from '../../hooks/index.ts';
import { CanvasToolbar } from './CanvasToolbar.tsx';
import { DrawingSurface } from './DrawingSurface.tsx';
import { DEFAULT_TOOL_SETTINGS } from './toolSettings.ts';

const styles = StyleSheet.create({
  topControls: { position: 'absolute', top: SCREEN_PADDING, right: SCREEN_PADDING },
});

function HistoryButtons({ editor }: { editor: SceneEditor }): ReactNode {
  const handleError = useErrorHandler();
  const canUndo = useStore(editor.store, ({ historyIndex }) => historyIndex > 0);
  const canRedo = useStore(
    editor.store,
    ({ history, historyIndex }) => historyIndex < history.length - 1,
  );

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

export function SceneWorkspace({ scene }: { scene: Scene }): ReactNode {
  const editor = useTopicQuery(['scenes', 'editor', scene.id], (core) =>
    core.openSceneEditor(scene.id),
  );
  const saveLiveScene = useCommand(setLiveScene);
  const [toolSettings, setToolSettings] = useState(DEFAULT_TOOL_SETTINGS);
  const [size, handleLayout] = useMeasuredSize();
  if (editor === undefined) return <LoadingState />;

  return (
    <View style={commonStyles.fill} onLayout={handleLayout}>
      {size && (
        <DrawingSurface scene={scene} editor={editor} size={size} toolSettings={toolSettings} />
      )}
      <Row style={styles.topControls}>
        <HistoryButtons editor={editor} />
        <Button
          isCompact
          role="switch"
          aria-label="Live"
          aria-checked={scene.live}
          label={scene.live ? 'Live' : 'Go Live'}
          icon={Radio}
          variant={scene.live ? 'success' : 'quiet'}
          onPress={() =>
            saveLiveScene({ campaignId: scene.campaignId, sceneId: scene.live ? null : scene.id })
          }
        />
      </Row>
      <CanvasToolbar settings={toolSettings} onChange={setToolSettings} />
    </View>
  );
}
