import { useEffect, useEffectEvent } from 'react';
import { useUnlockGuard } from '../../../hooks/index.ts';
import { useOpenTab } from '../../../navigation/routes.ts';
import { useCanvasState, useCanvasStore } from '../canvasStore.ts';
import { useMapImport } from './useMapImport.ts';

/** Opens the Canvas tab and places the shared images. They wait until a campaign mounts this. */
export function SharedImageImporter(): null {
  const canvasStore = useCanvasStore();
  const sharedFiles = useCanvasState((state) => state.sharedFiles);
  const { addFiles } = useMapImport();
  const guardUnlock = useUnlockGuard();
  const openTab = useOpenTab();

  const importSharedFiles = useEffectEvent(() => {
    const files = canvasStore.getState().sharedFiles;
    canvasStore.setState({ sharedFiles: [] });
    openTab('Canvas');
    guardUnlock(() => addFiles(files, { isCovered: false, destination: 'selectedScene' }));
  });

  useEffect(() => {
    if (sharedFiles.length > 0) importSharedFiles();
  }, [sharedFiles]);

  return null;
}
