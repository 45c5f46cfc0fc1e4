import { Skia, type SkImage } from '@shopify/react-native-skia';
import {
  getAppendedElements,
  type CanvasElement,
  type Size,
  type ViewTransform,
} from '@tableside/core/drawing';
import { PixelRatio } from 'react-native';
import { drawElements } from './drawElements.ts';

export interface ElementBitmap {
  /** Returns an image of `elements`. Only those appended since the previous call are drawn. */
  render(elements: readonly CanvasElement[]): SkImage;
}

export function createElementBitmap(size: Size, transform: ViewTransform): ElementBitmap {
  const pixelRatio = PixelRatio.get();
  const surface = Skia.Surface.Make(
    Math.ceil(size.width * pixelRatio),
    Math.ceil(size.height * pixelRatio),
  );
  if (!surface)
    throw new Error(`Skia cannot allocate a surface of size ${size.width} × ${size.height}`);

  const canvas = surface.getCanvas();
  canvas.scale(pixelRatio, pixelRatio);
  let drawnElements: readonly CanvasElement[] | null = null;

  return {
    render(elements) {
      const appendedElements = drawnElements && getAppendedElements(drawnElements, elements);
      if (!appendedElements) canvas.clear(Skia.Color('transparent'));
      drawElements(canvas, appendedElements ?? elements, transform);
      drawnElements = elements;
      return surface.makeImageSnapshot();
    },
  };
}
