import {
  getAppendedElements,
  SCENE_BACKGROUND_COLORS,
  type CanvasElement,
} from '@tableside/core/drawing';
import type { SceneRendererProps } from '@tableside/ui/scene';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { drawElements } from './drawElements.ts';

interface ElementLayerProps extends Pick<SceneRendererProps, 'size' | 'transform'> {
  elements: readonly CanvasElement[];
}

/** A canvas that keeps its pixels between renders and draws only the appended elements. */
function ElementLayer({ elements, size, transform }: ElementLayerProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const drawnElementsRef = useRef<readonly CanvasElement[] | null>(null);
  const { scale, offsetX, offsetY } = transform;
  const pixelWidth = Math.round(size.width * devicePixelRatio);
  const pixelHeight = Math.round(size.height * devicePixelRatio);

  useLayoutEffect(() => {
    drawnElementsRef.current = null;
  }, [pixelWidth, pixelHeight, scale, offsetX, offsetY]);

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) return;
    const drawnElements = drawnElementsRef.current;
    const appendedElements = drawnElements && getAppendedElements(drawnElements, elements);

    context.resetTransform();
    if (!appendedElements) context.clearRect(0, 0, pixelWidth, pixelHeight);
    context.scale(devicePixelRatio, devicePixelRatio);
    context.transform(scale, 0, 0, scale, offsetX, offsetY);
    drawElements(context, appendedElements ?? elements);
    drawnElementsRef.current = elements;
  }, [elements, pixelWidth, pixelHeight, scale, offsetX, offsetY]);

  return (
    <canvas
      ref={canvasRef}
      width={pixelWidth}
      height={pixelHeight}
      style={{ position: 'absolute', ...size }}
    />
  );
}

export function Canvas2dRenderer({
  content,
  background,
  size,
  transform,
}: SceneRendererProps): ReactNode {
  const activeElements = content.activeStroke ? [content.activeStroke] : [];
  return (
    <div style={{ position: 'absolute', ...size, background: SCENE_BACKGROUND_COLORS[background] }}>
      <ElementLayer elements={content.elements} size={size} transform={transform} />
      <ElementLayer elements={activeElements} size={size} transform={transform} />
    </div>
  );
}
