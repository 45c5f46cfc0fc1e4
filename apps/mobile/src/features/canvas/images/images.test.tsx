import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { updateSettings } from '@tableside/core/settings';
import { createActiveCampaign, createTestScene, openTestCore } from '@tableside/test';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createTestServices,
  fillField,
  launchApp,
  pressControl,
  renderApp,
} from '../../../testing/index.ts';
import { renderImage } from '../rendering/skiaDrawing.ts';

const PHOTO = {
  uri: 'file:///cave.heic',
  name: 'cave.heic',
  mimeType: 'image/heic',
  byteLength: 1000,
};
const PHOTO_SIZE = { width: 20, height: 120 };

/** Returns services whose `shareFiles` delivers a share. `launchFiles` is the share that starts the app. */
function createSharingServices(launchFiles = []) {
  const listeners = new Set();
  const bytes = renderImage(PHOTO_SIZE, (canvas) => canvas.clear(Skia.Color('red'))).encodeToBytes(
    ImageFormat.JPEG,
  );
  return {
    ...createTestServices(),
    imageCodec: {
      decode: async () => ({
        ...PHOTO_SIZE,
        hasTransparency: false,
        encode: async () => bytes,
        release() {},
      }),
    },
    incomingShares: {
      subscribe(listener) {
        listeners.add(listener);
        listener(launchFiles);
        return () => listeners.delete(listener);
      },
    },
    shareFiles: (files) => listeners.forEach((listener) => listener(files)),
  };
}

async function renderLiveScene(services, options = {}) {
  const seedData = (core, campaign) => createTestScene(core, campaign, { live: true });
  const app = await renderApp({ services, seedData, ...options });
  return app.joinTable();
}

function findSelectedImageControl() {
  return screen.findByRole('button', { name: 'Hide from players' });
}

test('an image shared to the running app opens on the Canvas tab', async () => {
  const services = createSharingServices();
  await renderApp({ services, initialTab: 'Session' });

  services.shareFiles([PHOTO]);

  expect(await findSelectedImageControl()).toBeOnTheScreen();
});

test('an image whose share starts the app opens on the Canvas tab', async () => {
  const services = createSharingServices([PHOTO]);
  const core = await openTestCore(services);
  await createActiveCampaign(core);
  await core.close();

  await launchApp(services);

  expect(await findSelectedImageControl()).toBeOnTheScreen();
});

async function launchWithShareAndNoCampaign() {
  const services = createSharingServices([PHOTO]);
  const core = await openTestCore(services);
  await core.runCommand(updateSettings, { role: 'gm' });
  await core.close();
  await launchApp(services);
}

test('an image shared without a campaign asks for one', async () => {
  await launchWithShareAndNoCampaign();

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Open a campaign as the GM/),
    ),
  );
});

test('a shared image waits until there is a campaign', async () => {
  await launchWithShareAndNoCampaign();

  await pressControl('New campaign');
  await fillField('Name', 'The Sunken Crown');
  await pressControl('Create campaign');

  expect(await findSelectedImageControl()).toBeOnTheScreen();
});

test('an image on a live scene reaches the display only after Show', async () => {
  const services = createSharingServices();
  const display = await renderLiveScene(services);
  services.shareFiles([PHOTO]);
  await screen.findByText('Only you can see this picture.');
  expect(display.getView().scene.properties.tileKeys).toEqual([]);

  await pressControl('Show');

  await waitFor(() => expect(Object.keys(display.getView().scene.tiles)).toHaveLength(10));
});

test('a photo that is added covered puts the display under fog', async () => {
  const display = await renderLiveScene(createSharingServices(), { initialTab: 'Canvas' });
  await pressControl('Image');
  await pressControl('Start covered', 'switch');

  await pressControl('Choose photo');
  await pressControl('Show under fog');

  const coveredAreas = [{ x: 0, y: 0, width: 1920, height: 1080 }];
  await waitFor(() =>
    expect(display.getView().scene.properties).toMatchObject({ coveredAreas, tileKeys: [] }),
  );
});

test('a slow import shows its progress', async () => {
  const services = {
    ...createSharingServices(),
    imageCodec: { decode: () => new Promise(() => {}) },
  };
  await renderApp({ services });

  services.shareFiles([PHOTO, PHOTO]);

  expect(await screen.findByText('Preparing cave.heic (1 of 2)')).toBeOnTheScreen();
});

/** Returns services whose codec finishes encoding only after `finishEncoding` is called. */
function createSlowServices() {
  const services = createSharingServices();
  const { promise, resolve: finishEncoding } = Promise.withResolvers();

  async function decode() {
    const image = await services.imageCodec.decode();
    return { ...image, encode: () => promise.then(image.encode) };
  }
  return { ...services, imageCodec: { decode }, finishEncoding };
}

test('the progress bar advances once a chosen photo is decoded', async () => {
  await renderLiveScene(createSlowServices(), { initialTab: 'Canvas' });
  await pressControl('Image');

  await pressControl('Choose photo');

  expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
});

test('a slow import lands on the scene that was open when it began', async () => {
  const services = createSlowServices();
  const display = await renderLiveScene(services, { initialTab: 'Canvas' });
  await pressControl('Image');
  await pressControl('Start covered', 'switch');
  await pressControl('Choose photo');
  await screen.findByText('Preparing your photo');
  await pressControl(/^Scenes/);
  await pressControl('New scene');
  await screen.findByRole('button', { name: 'Scenes: Scene 2' });

  services.finishEncoding();

  await waitFor(() => expect(display.getView().scene.properties.coveredAreas).toHaveLength(1));
});

test('an unreadable image gets a clear message', async () => {
  const services = {
    ...createSharingServices(),
    imageCodec: { decode: () => Promise.reject(new Error('bad header')) },
  };
  await renderApp({ services });

  services.shareFiles([PHOTO]);

  expect(await screen.findByText(/This picture could not be opened/)).toBeOnTheScreen();
});

test('a share that cannot be read asks to share it again', async () => {
  const services = createTestServices();
  const subscribe = jest.spyOn(services.incomingShares, 'subscribe');
  await renderApp({ services });
  const [, onFailure] = subscribe.mock.lastCall;

  onFailure();

  expect(
    await screen.findByText('That picture could not be opened. Share it again.'),
  ).toBeOnTheScreen();
});

test('a shared file that is not a picture gets a clear message', async () => {
  const services = createSharingServices();
  await renderApp({ services });

  services.shareFiles([{ ...PHOTO, name: 'module.pdf', mimeType: 'application/pdf' }]);

  expect(await screen.findByText(/“module.pdf” is not a picture/)).toBeOnTheScreen();
});

test('an added image is selected without waiting for its save', async () => {
  const services = createSharingServices();
  const seedData = (core, campaign) => createTestScene(core, campaign, { live: false });
  await renderApp({ services, seedData });
  services.sqlite.isDiskFull = true;

  services.shareFiles([PHOTO]);

  expect(await findSelectedImageControl()).toBeOnTheScreen();
  services.sqlite.isDiskFull = false;
});

test('a new scene takes the name of its map’s file', async () => {
  const services = createSharingServices();
  await renderApp({ services });

  services.shareFiles([{ ...PHOTO, name: 'Sea_Cave.heic' }]);

  expect(await screen.findByRole('button', { name: 'Scenes: Sea Cave' })).toBeOnTheScreen();
});

test('a map that starts covered selects the tool that reveals it', async () => {
  await renderApp({ services: createSharingServices(), initialTab: 'Canvas' });
  await pressControl('Add a map');
  await pressControl('Start covered', 'switch');

  await pressControl('Choose photo');

  expect(await screen.findByRole('radio', { name: 'Reveal', checked: true })).toBeOnTheScreen();
});

test('Add a map in the scene list creates a scene for it', async () => {
  await renderLiveScene(createSharingServices(), { initialTab: 'Canvas' });
  await pressControl('Scenes: Test Scene');
  await pressControl('Add a map');

  await pressControl('Choose photo');

  expect(await screen.findByRole('button', { name: 'Scenes: Scene 2' })).toBeOnTheScreen();
  expect(await findSelectedImageControl()).toBeOnTheScreen();
});

test('a scene with a map reopens with the select tool', async () => {
  const services = createSharingServices();
  await renderApp({ services });
  services.shareFiles([PHOTO]);
  await pressControl('Scenes: cave');
  await pressControl('New scene');
  await pressControl('Scenes: Scene 2');

  await pressControl('cave');

  expect(await screen.findByRole('button', { name: 'Select', selected: true })).toBeOnTheScreen();
});
