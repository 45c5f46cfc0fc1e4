import {
  coverImage,
  createFogMask,
  REVEAL_TOOL_SETTINGS,
  setImagesShown,
  type SceneEditor,
} from '@tableside/core/canvas';
import { getFrameBounds } from '@tableside/core/drawing';
import { Button, Column, Row } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { useServices } from '../../../hooks/index.ts';
import { useToolSettings } from '../canvasStore.ts';
import { useSceneEdit, useSceneLayer } from '../sceneHooks.ts';
import { BarHint, FloatingBar } from '../toolbar/FloatingBar.tsx';

/** Says that players cannot see an image yet, and offers to show it. */
export function PrivateImageBanner({ editor }: { editor: SceneEditor }): ReactNode {
  const { random } = useServices();
  const editScene = useSceneEdit(editor);
  const [, updateSettings] = useToolSettings();
  const privateImages = useSceneLayer(editor, 'images').filter(({ isShown }) => !isShown);
  const fog = useSceneLayer(editor, 'fog');
  const image = privateImages.at(-1);
  if (!image) return null;

  if (privateImages.length > 1) {
    return (
      <FloatingBar>
        <BarHint>{`Only you can see ${privateImages.length} pictures. Select one to show it.`}</BarHint>
      </FloatingBar>
    );
  }

  const isCovered = createFogMask(fog, getFrameBounds(image.frame)).revealedAreas.length === 0;
  const showImage = (): void => editScene((elements) => setImagesShown(elements, [image.id], true));
  const showImageCovered = (): void => {
    editScene((elements) => setImagesShown(coverImage(elements, image, random), [image.id], true));
    updateSettings(REVEAL_TOOL_SETTINGS);
  };

  return (
    <FloatingBar>
      <Column gap={2}>
        <BarHint>Only you can see this picture.</BarHint>
        <Row gap={5}>
          {!isCovered && <Button isCompact label="Show" variant="primary" onPress={showImage} />}
          <Button
            isCompact
            label="Show under fog"
            variant={isCovered ? 'primary' : 'secondary'}
            onPress={showImageCovered}
          />
        </Row>
      </Column>
    </FloatingBar>
  );
}
