import { Canvas, createPicture, Image, Picture } from '@shopify/react-native-skia';
import { SCENE_BACKGROUND_COLORS } from '@tableside/core/drawing';
import type { SceneRendererProps } from '@tableside/ui/scene';
import { useMemo, type ReactNode } from 'react';
import { drawElements } from './drawElements.ts';
import { createElementBitmap } from './elementBitmap.ts';

/** Draws the finished elements from a cached bitmap, and the active stroke over it. */
export function SkiaRenderer({
  content,
  background,
  size,
  transform,
}: SceneRendererProps): ReactNode {
  const { elements, activeStroke } = content;
  const { width, height } = size;
  const { scale, offsetX, offsetY } = transform;

  const bitmap = useMemo(
    () => createElementBitmap({ width, height }, { scale, offsetX, offsetY }),
    [width, height, scale, offsetX, offsetY],
  );
  const image = useMemo(() => bitmap.render(elements), [bitmap, elements]);

  return (
    <Canvas style={{ width, height, backgroundColor: SCENE_BACKGROUND_COLORS[background] }}>
      <Image image={image} fit="fill" x={0} y={0} width={width} height={height} />
      {activeStroke && (
        <Picture
          picture={createPicture((canvas) => drawElements(canvas, [activeStroke], transform))}
        />
      )}
    </Canvas>
  );
}
