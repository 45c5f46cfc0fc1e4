import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { createActiveCampaign } from '@tableside/test';
import {
  chooseMapFile,
  createSolidImage,
  dragOnCanvas,
  tapOnCanvas,
} from '../support/canvasActions.ts';
import { fillField, pressControl, VIEWPORTS } from '../support/index.ts';
import { defineScenario, TV_VIEWPORT_NAMES } from './capture.ts';

const LONGEST_SCENE_NAME = 'The Flooded Vaults Beneath the Old Lighthouse at Widow Point';

async function chooseMeadowImage(gm, name) {
  await chooseMapFile(gm, name, await createSolidImage(800, 600, '#6f9a58').png().toBuffer());
}

/** Runs in the page. Holds an import at its encoding step until `resume` is called. */
function pauseImageEncoding() {
  const { promise, resolve } = Promise.withResolvers();
  const { convertToBlob } = OffscreenCanvas.prototype;
  OffscreenCanvas.prototype.convertToBlob = async function (options) {
    await promise;
    return convertToBlob.call(this, options);
  };
  return { resume: resolve };
}

defineScenario('canvas', async ({ system, viewport, startTable, capturePage }) => {
  const table = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  const { gm } = table;
  await pressControl(gm, 'Canvas', 'tab');
  await gm.getByLabel('Drawing surface').waitFor();
  await capturePage(gm, 'scene');
  await pressControl(gm, 'Colour');
  await capturePage(gm, 'palette');

  await pressControl(gm, 'Fog');
  await capturePage(gm, 'fog');
  await pressControl(gm, 'Clear fog');
  await capturePage(gm, 'clearFog');
  await pressControl(gm, 'Cancel');
  await pressControl(gm, 'Cover all');
  await pressControl(gm, 'Undo drawing');
  await capturePage(gm, 'undoCover');
  await pressControl(gm, 'Undo and show');
  await pressControl(gm, 'Polygon', 'radio');
  for (const corner of [
    [-90, -40],
    [-40, -90],
    [60, -70],
  ])
    await tapOnCanvas(gm, corner);
  await capturePage(gm, 'polygon');

  await pressControl(gm, 'Select');
  await pressControl(gm, 'Ruler', 'radio');
  await dragOnCanvas(gm, [-120, -60], [60, -20]);
  await capturePage(gm, 'ruler');

  await pressControl(gm, /^What players see/);
  await capturePage(gm, 'preview');
  await capturePage(await table.joinPlayer('Sam', viewport), 'player');
});

defineScenario('canvasSheets', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createSampleCampaign(core, system) });
  await pressControl(gm, 'Canvas', 'tab');
  await pressControl(gm, 'Display view');
  await capturePage(gm, 'displayView');
  await pressControl(gm, 'True scale', 'switch');
  await fillField(gm, 'Picture width in inches', '37.5');
  await capturePage(gm, 'trueScale');
  await pressControl(gm, 'Turn on');
  await pressControl(gm, 'Zoom out to everything');
  await capturePage(gm, 'zoomedOut');

  await pressControl(gm, 'Grid and background');
  await capturePage(gm, 'grid');
  await pressControl(gm, 'Close');

  await pressControl(gm, /^Scenes/);
  await pressControl(gm, /^Options for/);
  await capturePage(gm, 'sceneMenu');
  await pressControl(gm, 'Duplicate');
  await pressControl(gm, /^Options for .* \(copy\)/);
  await pressControl(gm, 'Rename');
  await fillField(gm, 'Scene name', LONGEST_SCENE_NAME);
  await capturePage(gm, 'rename');
  await pressControl(gm, 'Save');
  await capturePage(gm, 'scenes');
  await pressControl(gm, /^Options for The Flooded Vaults/);
  await pressControl(gm, 'Delete');
  await capturePage(gm, 'delete');
});

defineScenario('canvasEditing', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createActiveCampaign(core, system) });
  await pressControl(gm, 'Canvas', 'tab');
  await capturePage(gm, 'empty');
  await pressControl(gm, 'New scene');
  await pressControl(gm, 'Live', 'switch');
  await capturePage(gm, 'newScene');

  await pressControl(gm, 'Grid and background');
  await pressControl(gm, 'Dark', 'radio');
  await pressControl(gm, 'Hex rows', 'radio');
  await pressControl(gm, 'Close');
  await pressControl(gm, 'Shapes');
  await pressControl(gm, 'Ellipse', 'radio');
  await pressControl(gm, 'Fill', 'switch');
  await dragOnCanvas(gm, [-110, -90], [30, 20]);
  await capturePage(gm, 'shapes');

  await pressControl(gm, 'Text');
  await tapOnCanvas(gm, [-40, -35]);
  await fillField(gm, 'Text on the scene', 'Old Well');
  await capturePage(gm, 'text');
  await pressControl(gm, 'Save');
  await pressControl(gm, 'Select');
  await tapOnCanvas(gm, [-40, -35]);
  await capturePage(gm, 'selection');

  await pressControl(gm, 'Image');
  await capturePage(gm, 'addImage');
  await chooseMeadowImage(gm, 'meadow.png');
  await gm.getByText('Only you can see this picture.').waitFor();
  await capturePage(gm, 'privateImage');

  await pressControl(gm, 'Image');
  await chooseMapFile(gm, 'damaged.png', Buffer.from('not a picture'));
  await capturePage(gm, 'unreadableImage');
});

defineScenario('canvasImport', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createActiveCampaign(core, system) });
  await pressControl(gm, 'Canvas', 'tab');
  await pressControl(gm, 'Add a map');
  const encoding = await gm.evaluateHandle(pauseImageEncoding);
  await chooseMeadowImage(gm, 'Whispering_Meadow_Day_Gridless_40x30_140ppi.png');
  await gm.getByRole('progressbar', { name: /^Fitting/ }).waitFor();
  await capturePage(gm, 'progress');
  await encoding.evaluate(({ resume }) => resume());

  await pressControl(gm, 'Grid and background');
  await pressControl(gm, 'Square', 'radio');
  await fillField(gm, 'Cells across', '12');
  await capturePage(gm, 'gridAlignment');
  await pressControl(gm, 'Align on the map');
  await dragOnCanvas(gm, [-60, -60], [30, 30]);
  await capturePage(gm, 'dragAlignment');
});

defineScenario(
  'canvasDisplay',
  async ({ system, viewport, startTable, capturePage }) => {
    const table = await startTable({
      viewport: VIEWPORTS.phone,
      seedData: (core) => createSampleCampaign(core, system),
    });
    const display = await table.joinDisplay(viewport);
    await capturePage(display, 'scene');

    await pressControl(table.gm, 'Canvas', 'tab');
    await pressControl(table.gm, 'Pointer');
    await dragOnCanvas(table.gm, [-150, -60], [100, 60]);
    await capturePage(display, 'pointer');
  },
  TV_VIEWPORT_NAMES,
);
