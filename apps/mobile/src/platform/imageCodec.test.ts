import { Skia } from '@shopify/react-native-skia';
import { Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { imageCodec } from './imageCodec.ts';
import { clearFileSystem, writeCacheFile } from './testing/fileSystem.ts';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function createPng({ width, height }, color) {
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().clear(Skia.Color(color));
  return surface.makeImageSnapshot().encodeToBytes();
}

/** Makes the manipulator load a 4000x2000 image that is filled with `color`. */
function mockSourceImage(color) {
  const nativeObjects = new Set();
  const onResize = jest.fn();
  const onSave = jest.fn();

  function createNativeObject(members) {
    const nativeObject = { ...members, release: () => nativeObjects.delete(nativeObject) };
    nativeObjects.add(nativeObject);
    return nativeObject;
  }

  function createBitmap(size) {
    async function saveAsync(options) {
      onSave(options);
      return { uri: writeCacheFile('saved', createPng(size, color)).uri };
    }
    return createNativeObject({ ...size, saveAsync });
  }

  ImageManipulator.manipulate.mockImplementation(() => {
    let size = { width: 4000, height: 2000 };
    return createNativeObject({
      resize(targetSize) {
        onResize(targetSize);
        size = targetSize;
        return this;
      },
      renderAsync: async () => createBitmap(size),
    });
  });
  return { nativeObjects, onResize, onSave };
}

beforeEach(clearFileSystem);

test('decode returns the size of the loaded bitmap', async () => {
  mockSourceImage('#ff0000');

  expect(await imageCodec.decode('file:///map')).toMatchObject({ width: 4000, height: 2000 });
});

test.each([
  ['#000000ff', false],
  ['#ff000080', true],
  ['#00000000', true],
])('an image filled with %s has hasTransparency %s', async (color, expected) => {
  mockSourceImage(color);

  const image = await imageCodec.decode('file:///map');

  expect(image.hasTransparency).toBe(expected);
});

test('decode rejects a file that the manipulator cannot load', async () => {
  const renderAsync = () => Promise.reject(new Error('Loading bitmap failed'));
  ImageManipulator.manipulate.mockReturnValueOnce({ renderAsync, release() {} });

  await expect(imageCodec.decode('file:///notes.txt')).rejects.toThrow('Loading bitmap failed');
});

describe('encode', () => {
  let manipulator, image, bytes;

  beforeEach(async () => {
    manipulator = mockSourceImage('#ff0000');
    image = await imageCodec.decode('file:///map');
    manipulator.onResize.mockClear();
    bytes = await image.encode({ width: 800, height: 400 }, 'jpeg', 0.85);
  });

  test('returns the bytes of the resized image', () => {
    expect(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)).width()).toBe(800);
  });

  test('saves with the requested options', () => {
    expect(manipulator.onSave).toHaveBeenLastCalledWith({ format: 'jpeg', compress: 0.85 });
  });

  test('scales down by at most half in each step', () => {
    expect(manipulator.onResize.mock.calls.flat()).toEqual([
      { width: 2000, height: 1000 },
      { width: 1000, height: 500 },
      { width: 800, height: 400 },
    ]);
  });

  test('leaves no file in the cache directory', () => {
    expect(Paths.cache.list()).toEqual([]);
  });

  test('leaves no native object after release', () => {
    image.release();

    expect(manipulator.nativeObjects.size).toBe(0);
  });
});
