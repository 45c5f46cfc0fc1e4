import { scaleTransform, type Rectangle, type ViewTransform } from '@tableside/core/drawing';
import { useLayoutEffect, useRef, type ReactNode } from 'react';

/** Brings a canvas up to date with `content`, drawing only what has changed since the previous call. */
export type Painter<Content> = (content: Content) => void;

/** `signal` aborts when the canvas is cleared for another painter. */
export type CreatePainter<Content> = (
  context: CanvasRenderingContext2D,
  pixelTransform: ViewTransform,
  signal: AbortSignal,
) => Painter<Content>;

interface LayerCanvasProps<Content> {
  content: Content;
  createPainter: CreatePainter<Content>;
  /** The canvas's position in its parent, in CSS pixels. */
  box: Rectangle;
  transform: ViewTransform;
  pixelRatio?: number;
}

/** A canvas that keeps its pixels between renders, until its size or transform changes. */
export function LayerCanvas<Content>({
  content,
  createPainter,
  box: { x, y, width, height },
  transform,
  pixelRatio = devicePixelRatio,
}: LayerCanvasProps<Content>): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const painterRef = useRef<Painter<Content> | null>(null);
  const pixelWidth = Math.ceil(width * pixelRatio);
  const pixelHeight = Math.ceil(height * pixelRatio);

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) return;
    context.resetTransform();
    context.clearRect(0, 0, pixelWidth, pixelHeight);

    const controller = new AbortController();
    const localTransform = {
      ...transform,
      offsetX: transform.offsetX - x,
      offsetY: transform.offsetY - y,
    };
    painterRef.current = createPainter(
      context,
      scaleTransform(localTransform, pixelRatio),
      controller.signal,
    );
    return () => controller.abort();
  }, [createPainter, transform, x, y, pixelWidth, pixelHeight, pixelRatio]);

  useLayoutEffect(() => painterRef.current?.(content));

  const size = { width: pixelWidth / pixelRatio, height: pixelHeight / pixelRatio };
  return (
    <canvas
      ref={canvasRef}
      width={pixelWidth}
      height={pixelHeight}
      style={{ position: 'absolute', left: x, top: y, ...size }}
    />
  );
}
