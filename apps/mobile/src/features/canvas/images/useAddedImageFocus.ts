import { useIsFocused } from '@react-navigation/native';
import { getFrameBounds, inflateRectangle } from '@tableside/core/drawing';
import { useEffect, useEffectEvent } from 'react';
import { useCanvasState, useCanvasStore, useToolSettings } from '../canvasStore.ts';
import { useSceneLayer, type EditingProps } from '../sceneHooks.ts';
import type { Camera } from '../surface/useCamera.ts';

const HANDLE_MARGIN_RATIO = 0.12;

/** Selects an image that was just added, and brings all of it into the GM's view. */
export function useAddedImageFocus({ editor, toolStore }: EditingProps, camera: Camera): void {
  const canvasStore = useCanvasStore();
  const [, updateSettings] = useToolSettings();
  const addedImagePath = useCanvasState((state) => state.addedImagePath);
  const addedImage = useSceneLayer(editor, 'images').find(
    ({ imagePath }) => imagePath === addedImagePath,
  );
  // A wide window has a second canvas in the Combat tab.
  const isFocused = useIsFocused();

  const focusAddedImage = useEffectEvent(() => {
    if (!addedImage || !isFocused) return;
    canvasStore.setState({ addedImagePath: null });
    updateSettings({ tool: 'select' });
    toolStore.setState({ selectedIds: [addedImage.id] });
    const bounds = getFrameBounds(addedImage.frame);
    const handleMargin = addedImage.isLocked ? 0 : bounds.width * HANDLE_MARGIN_RATIO;
    camera.fitArea(inflateRectangle(bounds, handleMargin));
  });

  useEffect(() => focusAddedImage(), [addedImage, isFocused]);
}
