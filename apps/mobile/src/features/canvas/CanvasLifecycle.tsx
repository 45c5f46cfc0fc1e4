import { isMapFile, startTileCutting } from '@tableside/core/canvas';
import type { ExternalFile } from '@tableside/core/services';
import { useToast } from '@tableside/ui/layout';
import { useEffect } from 'react';
import { useAppCore, useErrorHandler, useServices, useWorkspace } from '../../hooks/index.ts';
import { useCanvasState, useCanvasStore } from './canvasStore.ts';
import { createSkiaTileCutter } from './rendering/skiaTileCutter.ts';

/** Cuts the live scene's map tiles and collects shared images, whichever screen is open. */
export function CanvasLifecycle(): null {
  const { fileStore, incomingShares } = useServices();
  const { tableStore } = useAppCore().host;
  const { settings, campaign } = useWorkspace();
  const canvasStore = useCanvasStore();
  const sharedFileCount = useCanvasState((state) => state.sharedFiles.length);
  const showToast = useToast();
  const handleError = useErrorHandler();

  useEffect(
    () => startTileCutting(tableStore, createSkiaTileCutter(fileStore), handleError),
    [tableStore, fileStore, handleError],
  );

  useEffect(() => {
    function collectFiles(files: ExternalFile[]): void {
      const unsupportedFile = files.find((file) => !isMapFile(file));
      if (unsupportedFile) {
        const message = `“${unsupportedFile.name}” is not a picture or a Universal VTT map.`;
        showToast({ message, isError: true });
      }
      canvasStore.setState(({ sharedFiles }) => ({
        sharedFiles: [...sharedFiles, ...files.filter(isMapFile)],
      }));
    }

    return incomingShares.subscribe(collectFiles, () =>
      showToast({ message: 'That picture could not be opened. Share it again.', isError: true }),
    );
  }, [incomingShares, canvasStore, showToast]);

  const hasCanvas = settings.role === 'gm' && campaign !== null;
  useEffect(() => {
    if (sharedFileCount === 0 || hasCanvas) return;
    showToast({ message: 'Open a campaign as the GM to put the picture on its canvas.' });
  }, [sharedFileCount, hasCanvas, showToast]);

  return null;
}
