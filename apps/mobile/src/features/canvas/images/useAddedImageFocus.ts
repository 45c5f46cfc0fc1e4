import { useIsFocused } from '@react-navigation/native';
import { REVEAL_TOOL_SETTINGS } from '@tableside/core/canvas';
import { getFrameBounds } from '@tableside/core/drawing';
import { useEffect, useEffectEvent } from 'react';
import { useCanvasState, useCanvasStore, useToolSettings } from '../canvasStore.ts';
import { useSceneLayer, type EditingProps } from '../sceneHooks.ts';
import type { Camera } from '../surface/useCamera.ts';

const HANDLE_MARGIN_POINTS = 44;

/** Brings an image that was just added into the GM's view, with the tool for the next step. */
export function useAddedImageFocus({ editor, toolStore }: EditingProps, camera: Camera): void {
  const canvasStore = useCanvasStore();
  const [, updateSettings] = useToolSettings();
  const addedImage = useCanvasState((state) => state.addedImage);
  const image = useSceneLayer(editor, 'images').find(
    ({ imagePath }) => imagePath === addedImage?.imagePath,
  );
  // A wide window has a second canvas in the Combat tab.
  const isFocused = useIsFocused();

  const focusAddedImage = useEffectEvent(() => {
    if (!addedImage || !image || !isFocused) return;
    canvasStore.setState({ addedImage: null });
    if (addedImage.isCovered) {
      updateSettings(REVEAL_TOOL_SETTINGS);
    } else {
      updateSettings({ tool: 'select' });
      toolStore.setState({ selectedIds: [image.id] });
    }
    camera.fitArea(getFrameBounds(image.frame), image.isLocked ? undefined : HANDLE_MARGIN_POINTS);
  });

  useEffect(() => focusAddedImage(), [image, isFocused]);
}
