import {
  createScene,
  createSceneName,
  findSelectedScene,
  importMapFile,
  listScenes,
  placeImage,
  type ImportedMap,
} from '@tableside/core/canvas';
import type { ExternalFile } from '@tableside/core/services';
import { useToast } from '@tableside/ui/layout';
import {
  useActiveCampaign,
  useAppCore,
  useErrorHandler,
  useServices,
} from '../../../hooks/index.ts';
import { useCanvasStore } from '../canvasStore.ts';

/** Both functions show the user any failure, and never reject. */
interface MapImport {
  /** Places `map` on the selected scene, creating one if the campaign has none. */
  addMap(map: ImportedMap, isCovered: boolean): Promise<void>;
  addFiles(files: readonly ExternalFile[], isCovered: boolean): Promise<void>;
}

export function useMapImport(): MapImport {
  const services = useServices();
  const { reader, runCommand, openSceneEditor } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const canvasStore = useCanvasStore();
  const showToast = useToast();
  const handleError = useErrorHandler();

  async function placeMap(map: ImportedMap, isCovered: boolean): Promise<void> {
    const scenes = await listScenes(reader, campaignId);
    const scene =
      findSelectedScene(scenes) ??
      (await runCommand(createScene, { campaignId, name: createSceneName(scenes) }));
    const editor = await openSceneEditor(scene.id);
    const placement = { isSceneLive: scene.live, isCovered, random: services.random };
    await editor.applyEdit((elements) => placeImage(elements, map, placement));

    canvasStore.setState({ addedImagePath: map.imagePath });
    if (map.width < map.originalSize.width) {
      showToast({
        message: `This large picture was scaled down to ${map.width} × ${map.height} px.`,
      });
    }
  }

  return {
    addMap: (map, isCovered) => placeMap(map, isCovered).catch(handleError),
    async addFiles(files, isCovered) {
      for (const [index, file] of files.entries()) {
        const position = files.length > 1 ? ` (${index + 1} of ${files.length})` : '';
        canvasStore.setState({ importStatus: `Preparing ${file.name}${position}` });
        await importMapFile(services, file)
          .then((map) => placeMap(map, isCovered))
          .catch(handleError);
      }
      canvasStore.setState({ importStatus: null });
    },
  };
}
