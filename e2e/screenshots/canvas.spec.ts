import { createSampleCampaign } from '@tableside/dev/sampleCampaign';
import { createActiveCampaign } from '@tableside/test';
import { getCenter } from '../support/actions.ts';
import {
  chooseMapFile,
  createSolidImage,
  dragOnCanvas,
  tapOnCanvas,
} from '../support/canvasActions.ts';
import { fillField, pressControl, VIEWPORTS } from '../support/index.ts';
import { defineScenario, TV_VIEWPORT_NAMES } from './capture.ts';
import { renderMeadowMap } from './meadowMap.ts';

const LONGEST_SCENE_NAME = 'The Flooded Vaults Beneath the Old Lighthouse at Widow Point';

/** Lists the samples of a wave across the canvas. The pressure rises from 0 to 1 along it. */
async function listWaveSamples(gm) {
  const { x, y } = await getCenter(gm.getByLabel('Drawing surface'));
  return Array.from({ length: 13 }, (_, index) => ({
    x: x - 120 + 18 * index,
    y: y + 30 * Math.sin(index / 2),
    force: index / 12,
  }));
}

async function drawStylusWave(gm) {
  const samples = await listWaveSamples(gm);
  const session = await gm.context().newCDPSession(gm);
  const dispatchEvent = (type, sample) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      pointerType: 'pen',
      button: 'left',
      ...sample,
    });

  await dispatchEvent('mousePressed', samples[0]);
  for (const sample of samples) await dispatchEvent('mouseMoved', sample);
  await dispatchEvent('mouseReleased', samples.at(-1));
}

/** Leaves the pointer pressed and the display's clock paused, so that the trail does not fade. */
async function holdPointerTrail(gm, display) {
  const [firstSample, ...laterSamples] = await listWaveSamples(gm);
  await display.clock.pauseAt(Date.now() + 5_000);
  await gm.mouse.move(firstSample.x, firstSample.y);
  await gm.mouse.down();
  await display.getByLabel('The GM’s pointer').waitFor();
  for (const { x, y } of laterSamples) {
    await gm.mouse.move(x, y);
    await display.clock.runFor(32);
  }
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
  await pressControl(gm, 'Clear all fog');
  await pressControl(gm, 'Undo drawing');
  await pressControl(gm, 'Redo drawing');
  await capturePage(gm, 'redoReveal');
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
  await pressControl(gm, 'Pointer');
  await capturePage(gm, 'pointer');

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
  await pressControl(gm, 'Turn on');
  await capturePage(gm, 'trueScaleError');
  await fillField(gm, 'Screen width in inches', '37.5');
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
  await pressControl(gm, 'Add a map');
  await chooseMapFile(gm, 'Mill_Bridge.png', await renderMeadowMap());
  await pressControl(gm, 'Scenes: Mill Bridge');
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

  await pressControl(gm, 'Pen');
  await drawStylusWave(gm);
  await capturePage(gm, 'stylus');
  await gm.keyboard.press('ControlOrMeta+z');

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
  await pressControl(gm, 'Edit text');
  await capturePage(gm, 'editText');
  await pressControl(gm, 'Close');

  await pressControl(gm, 'Image');
  await capturePage(gm, 'addImage');
  await chooseMapFile(gm, 'meadow.png', await renderMeadowMap());
  await gm.getByText('Only you can see this picture.').waitFor();
  await capturePage(gm, 'privateImage');

  await pressControl(gm, 'Image');
  await chooseMapFile(gm, 'road.png', await createSolidImage(4200, 300, 'tan').png().toBuffer());
  await gm.getByText('Only you can see 2 pictures').waitFor();
  await capturePage(gm, 'downscaledImage');

  await pressControl(gm, 'Image');
  await chooseMapFile(gm, 'damaged.png', Buffer.from('not a picture'));
  await capturePage(gm, 'unreadableImage');
});

defineScenario('canvasImport', async ({ system, startTable, capturePage }) => {
  const { gm } = await startTable({ seedData: (core) => createActiveCampaign(core, system) });
  await pressControl(gm, 'Canvas', 'tab');
  await pressControl(gm, 'Add a map');
  const encoding = await gm.evaluateHandle(pauseImageEncoding);
  await chooseMapFile(gm, 'Whispering_Meadow_Day_Gridded_12x9_100ppi.png', await renderMeadowMap());
  await gm.getByRole('progressbar', { name: /^Fitting/ }).waitFor();
  await capturePage(gm, 'progress');
  await encoding.evaluate(({ resume }) => resume());
  await gm.getByRole('button', { name: 'Unlock', exact: true }).waitFor();
  await capturePage(gm, 'lockedMap');

  await pressControl(gm, 'Grid and background');
  await pressControl(gm, 'Square', 'radio');
  await fillField(gm, 'Cells across', '9999');
  await capturePage(gm, 'gridAlignment');
  await fillField(gm, 'Cells across', '12');
  await pressControl(gm, 'Align on the map');
  await capturePage(gm, 'squareAlignment');

  await pressControl(gm, 'Grid and background');
  await pressControl(gm, 'Hex columns', 'radio');
  await pressControl(gm, 'Close');
  await dragOnCanvas(gm, [0, -80], [0, 10]);
  await capturePage(gm, 'hexAlignment');

  await pressControl(gm, 'Done');
  await pressControl(gm, 'Place tokens');
  await capturePage(gm, 'noTokens');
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

    const { gm } = table;
    await pressControl(gm, 'Canvas', 'tab');
    await pressControl(gm, /^Scenes/);
    await pressControl(gm, 'Add a map');
    await pressControl(gm, 'Start covered', 'switch');
    await chooseMapFile(gm, 'Mill_Bridge.png', await renderMeadowMap());
    await gm.getByRole('radio', { name: 'Reveal' }).waitFor();
    await dragOnCanvas(gm, [-170, -90], [90, 90]);
    await pressControl(gm, 'Brush', 'radio');
    await dragOnCanvas(gm, [80, 0], [170, -10]);
    await pressControl(gm, 'Place tokens');
    await pressControl(gm, 'Live', 'switch');
    await gm.getByRole('switch', { name: 'Live', checked: true }).waitFor();

    await pressControl(gm, 'Pointer');
    await holdPointerTrail(gm, display);
    await capturePage(display, 'pointer');
  },
  TV_VIEWPORT_NAMES,
);
