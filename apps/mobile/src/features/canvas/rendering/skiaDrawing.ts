import {
  BlurStyle,
  FilterMode,
  MipmapMode,
  PaintStyle,
  PathVerb,
  Skia,
  StrokeCap,
  StrokeJoin,
  type PathCommand,
  type SkCanvas,
  type SkImage,
  type SkPath,
  type SkSurface,
} from '@shopify/react-native-skia';
import {
  tracePath,
  type DrawCommand,
  type Frame,
  type PathGeometry,
  type Rectangle,
  type Size,
} from '@tableside/core/drawing';
import { Platform } from 'react-native';

const IS_WEB = Platform.OS === 'web';

/** Creates a surface in main memory. Repeated GPU surfaces would destroy the desktop's WebGL context. */
export function createSurface({ width, height }: Size): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia cannot allocate a surface of size ${width} × ${height}`);
  return surface;
}

/**
 * On a device, a surface's canvas keeps the pixels alive until it is collected, and `dispose` would
 * only hide their size from the garbage collector.
 */
export function releaseSurface(surface: SkSurface): void {
  if (IS_WEB) surface.dispose();
}

/** Returns the image that `draw` paints on a temporary surface. The caller disposes of it. */
export function renderImage(size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = createSurface(size);
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    releaseSurface(surface);
  }
}

/** Returns null if `bytes` is not an image. */
export function decodeImage(bytes: Uint8Array): SkImage | null {
  // On a device, fromBytes reads the whole buffer behind a view.
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
  const data = Skia.Data.fromBytes(isWholeBuffer ? bytes : Uint8Array.from(bytes));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

/** Makes `canvas` take scene units, with the top left corner of `view` at its origin. */
export function applyView(canvas: SkCanvas, view: Rectangle, pixelScale: number): void {
  canvas.scale(pixelScale, pixelScale);
  canvas.translate(-view.x, -view.y);
}

export function createPath(geometry: PathGeometry): SkPath {
  const verbs: PathCommand[] = [];
  tracePath(geometry, {
    moveTo: (x, y) => verbs.push([PathVerb.Move, x, y]),
    lineTo: (x, y) => verbs.push([PathVerb.Line, x, y]),
    quadraticCurveTo: (controlX, controlY, x, y) =>
      verbs.push([PathVerb.Quad, controlX, controlY, x, y]),
  });
  return Skia.Path.MakeFromCmds(verbs) ?? Skia.Path.Make();
}

export function executeCommands(canvas: SkCanvas, commands: readonly DrawCommand[]): void {
  const fillPaint = Skia.Paint();
  const linePaint = Skia.Paint();
  linePaint.setStyle(PaintStyle.Stroke);
  linePaint.setStrokeCap(StrokeCap.Round);
  linePaint.setStrokeJoin(StrokeJoin.Round);

  for (const command of commands) {
    const paint = command.width === null ? fillPaint : linePaint;
    const blurFilter = command.blur
      ? Skia.MaskFilter.MakeBlur(BlurStyle.Normal, command.blur, true)
      : null;
    const path = createPath(command);
    paint.setColor(Skia.Color(command.color));
    paint.setStrokeWidth(command.width ?? 0);
    paint.setMaskFilter(blurFilter);
    canvas.drawPath(path, paint);
    path.dispose();
    blurFilter?.dispose();
  }

  fillPaint.dispose();
  linePaint.dispose();
}

export function drawScaledImage(
  canvas: SkCanvas,
  image: SkImage,
  destination: Rectangle,
  filterMode = FilterMode.Linear,
): void {
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(image, source, destination, filterMode, MipmapMode.None);
}

export function drawFramedImage(
  canvas: SkCanvas,
  image: SkImage,
  frame: Frame,
  filterMode?: FilterMode,
): void {
  const { center, width, height, rotation } = frame;
  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.rotate((rotation * 180) / Math.PI, 0, 0);
  drawScaledImage(canvas, image, { x: -width / 2, y: -height / 2, width, height }, filterMode);
  canvas.restore();
}
