import { isMapFile, startTileCutting } from '@tableside/core/canvas';
import { useToast } from '@tableside/ui/layout';
import { useEffect } from 'react';
import { useAppCore, useErrorHandler, useServices } from '../../hooks/index.ts';
import { useCanvasStore } from './canvasStore.ts';
import { createSkiaTileCutter } from './rendering/skiaTileCutter.ts';

/** Cuts the live scene's map tiles and collects shared images, whichever screen is open. */
export function CanvasLifecycle(): null {
  const { fileStore, incomingShares } = useServices();
  const { tableStore } = useAppCore().host;
  const canvasStore = useCanvasStore();
  const showToast = useToast();
  const handleError = useErrorHandler();

  useEffect(
    () => startTileCutting(tableStore, createSkiaTileCutter(fileStore), handleError),
    [tableStore, fileStore, handleError],
  );

  useEffect(
    () =>
      incomingShares.subscribe((files) => {
        const unsupportedFile = files.find((file) => !isMapFile(file));
        if (unsupportedFile) {
          const message = `“${unsupportedFile.name}” is not a picture or a Universal VTT map.`;
          showToast({ message, isError: true });
        }
        canvasStore.setState(({ sharedFiles }) => ({
          sharedFiles: [...sharedFiles, ...files.filter(isMapFile)],
        }));
      }),
    [incomingShares, canvasStore, showToast],
  );

  return null;
}
