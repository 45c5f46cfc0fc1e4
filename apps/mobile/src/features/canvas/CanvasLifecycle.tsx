import { isMapFile, startTileCutting } from '@tableside/core/canvas';
import { useEffect } from 'react';
import { useAppCore, useErrorHandler, useServices } from '../../hooks/index.ts';
import { useCanvasStore } from './canvasStore.ts';
import { createSkiaTileCutter } from './rendering/skiaTileCutter.ts';

/** Cuts the live scene's map tiles and collects shared images, whichever screen is open. */
export function CanvasLifecycle(): null {
  const { fileStore, incomingShares } = useServices();
  const { tableStore } = useAppCore().host;
  const canvasStore = useCanvasStore();
  const handleError = useErrorHandler();

  useEffect(
    () => startTileCutting(tableStore, createSkiaTileCutter(fileStore), handleError),
    [tableStore, fileStore, handleError],
  );

  useEffect(
    () =>
      incomingShares.subscribe((files) =>
        canvasStore.setState(({ sharedFiles }) => ({
          sharedFiles: [...sharedFiles, ...files.filter(isMapFile)],
        })),
      ),
    [incomingShares, canvasStore],
  );

  return null;
}
