import {
  createScene,
  findSelectedScene,
  formatMapName,
  hasDefaultName,
  importMapFile,
  isEmptyScene,
  listScenes,
  placeImage,
  renameScene,
  type ImportedMap,
  type Scene,
} from '@tableside/core/canvas';
import { importImage, type ImportStepListener } from '@tableside/core/images';
import type { ExternalFile } from '@tableside/core/services';
import { useToast } from '@tableside/ui/layout';
import {
  useActiveCampaign,
  useAppCore,
  useErrorHandler,
  useServices,
} from '../../../hooks/index.ts';
import { useCanvasStore } from '../canvasStore.ts';

export type MapDestination = 'selectedScene' | 'newScene';

interface MapImportOptions {
  isCovered: boolean;
  /** With "selectedScene", a scene is created only if the campaign has none. */
  destination: MapDestination;
}

/** Both functions show progress and failures. */
interface MapImport {
  addPhoto(uri: string, options: MapImportOptions): void;
  addFiles(files: readonly ExternalFile[], options: MapImportOptions): void;
}

interface MapSource {
  name: string;
  /** Replaces the default name of an empty scene. */
  sceneName?: string;
  importMap(onStep: ImportStepListener): Promise<ImportedMap>;
}

interface MapBatch extends MapImportOptions {
  sources: readonly MapSource[];
  /** The scene that was selected at the request. The GM can open another during a slow import. */
  sceneId: string | undefined;
}

export function useMapImport(): MapImport {
  const services = useServices();
  const { reader, runCommand, openSceneEditor } = useAppCore();
  const campaignId = useActiveCampaign().id;
  const canvasStore = useCanvasStore();
  const showToast = useToast();
  const handleError = useErrorHandler();

  async function resolveScene({ destination, sceneId }: MapBatch): Promise<Scene> {
    const scenes = destination === 'newScene' ? [] : await listScenes(reader, campaignId);
    const scene = scenes.find(({ id }) => id === sceneId) ?? findSelectedScene(scenes);
    return scene ?? runCommand(createScene, { campaignId });
  }

  async function placeMap(
    map: ImportedMap,
    { sceneName }: MapSource,
    batch: MapBatch,
  ): Promise<void> {
    const { isCovered } = batch;
    const scene = await resolveScene(batch);
    const editor = await openSceneEditor(scene.id);
    const needsName = hasDefaultName(scene) && isEmptyScene(editor.getElements());
    const placement = { isSceneLive: scene.live, isCovered, random: services.random };
    // The image appears before it is saved, and a later focus would replace the GM's next tool.
    canvasStore.setState({ addedImage: { imagePath: map.imagePath, isCovered } });
    await editor.applyEdit((elements) => placeImage(elements, map, placement));
    if (needsName && sceneName) await runCommand(renameScene, { id: scene.id, name: sceneName });

    if (map.width < map.originalSize.width) {
      showToast({
        message: `This large picture was scaled down to ${map.width} × ${map.height} px.`,
      });
    }
  }

  async function importBatch(batch: MapBatch): Promise<void> {
    const { sources } = batch;
    for (const [index, source] of sources.entries()) {
      const position = sources.length > 1 ? ` (${index + 1} of ${sources.length})` : '';
      const title = `Preparing ${source.name}${position}`;
      const showStep: ImportStepListener = (step) =>
        canvasStore.setState({ importStatus: { title, step } });
      showStep('decoding');
      await source
        .importMap(showStep)
        .then((map) => placeMap(map, source, batch))
        .catch(handleError);
    }
    canvasStore.setState({ importStatus: null });
  }

  /** Batches run in series, so that only one large image is decoded at a time. */
  function enqueueBatch(sources: readonly MapSource[], options: MapImportOptions): void {
    const previousImport = canvasStore.getState().lastImport;
    const lastImport = Promise.all([listScenes(reader, campaignId), previousImport])
      .then(([scenes]) =>
        importBatch({ ...options, sources, sceneId: findSelectedScene(scenes)?.id }),
      )
      .catch(handleError);
    canvasStore.setState({ lastImport });
  }

  return {
    addPhoto: (uri, options) =>
      enqueueBatch(
        [{ name: 'your photo', importMap: (onStep) => importImage(services, uri, 'map', onStep) }],
        options,
      ),
    addFiles: (files, options) =>
      enqueueBatch(
        files.map((file) => ({
          name: file.name,
          sceneName: formatMapName(file.name),
          importMap: (onStep) => importMapFile(services, file, onStep),
        })),
        options,
      ),
  };
}
