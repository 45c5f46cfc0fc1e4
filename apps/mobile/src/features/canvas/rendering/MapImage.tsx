import { Group, Image, Rect } from '@shopify/react-native-skia';
import { createCenteredRectangle, type ImageElement } from '@tableside/core/drawing';
import type { FileStore } from '@tableside/core/services';
import { useEffect, useState, type ReactNode } from 'react';
import { acquireMapBitmap, type MapBitmap } from './mapBitmaps.ts';
import { runAfterRedraw } from './useDisposal.ts';

const PLACEHOLDER_COLOR = '#80808040';
const PRIVATE_IMAGE_OPACITY = 0.6;

export interface MapImageSource {
  fileStore: FileStore;
  onError: (error: unknown) => void;
}

interface MapImageProps extends MapImageSource {
  element: ImageElement;
  pixelScale: number;
}

/** An image on the GM's canvas. It is translucent while players cannot see it. */
export function MapImage({ element, pixelScale, fileStore, onError }: MapImageProps): ReactNode {
  const { frame, imagePath, isShown } = element;
  const [bitmap, setBitmap] = useState<MapBitmap | null>(null);

  useEffect(() => {
    const lease = acquireMapBitmap(fileStore, imagePath);
    lease.bitmap.then(setBitmap, onError);
    return () => runAfterRedraw(lease.release);
  }, [fileStore, imagePath, onError]);

  const bounds = createCenteredRectangle(frame.center, frame);
  return (
    <Group
      origin={frame.center}
      transform={[{ rotate: frame.rotation }]}
      opacity={isShown ? 1 : PRIVATE_IMAGE_OPACITY}
    >
      {bitmap ? (
        <Image image={bitmap.getLevel(frame.width * pixelScale)} fit="fill" rect={bounds} />
      ) : (
        <Rect rect={bounds} color={PLACEHOLDER_COLOR} />
      )}
    </Group>
  );
}
