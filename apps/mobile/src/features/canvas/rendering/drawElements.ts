import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import {
  createDrawCommands,
  type CanvasElement,
  type ViewTransform,
} from '@tableside/core/drawing';

/** Executes the draw commands of `elements` on a Skia canvas. */
export function drawElements(
  canvas: SkCanvas,
  elements: readonly CanvasElement[],
  { scale, offsetX, offsetY }: ViewTransform,
): void {
  const paint = Skia.Paint();
  canvas.save();
  canvas.translate(offsetX, offsetY);
  canvas.scale(scale, scale);

  for (const { vertices, color } of elements.flatMap((element) => createDrawCommands(element))) {
    const path = Skia.Path.Polygon(
      vertices.map(([x, y]) => ({ x, y })),
      true,
    );
    paint.setColor(Skia.Color(color));
    canvas.drawPath(path, paint);
    path.dispose();
  }

  canvas.restore();
  paint.dispose();
}
