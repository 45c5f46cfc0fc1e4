import { createTestCoreServices } from '@tableside/test';
import { expect, test } from 'vitest';
import { importImage } from './index.ts';

function createImageServices(imageFields) {
  const image = {
    width: 100,
    height: 50,
    hasTransparency: false,
    encode: async () => new Uint8Array([7]),
    release() {},
    ...imageFields,
  };
  return { ...createTestCoreServices(), imageCodec: { decode: async () => image } };
}

test('importImage downscales the longest edge of a map to 4096 px', async () => {
  const services = createImageServices({ width: 12_000, height: 16_000 });

  expect(await importImage(services, 'uri', 'map')).toMatchObject({ width: 3072, height: 4096 });
});

test('importImage does not upscale', async () => {
  expect(await importImage(createImageServices(), 'uri', 'map')).toMatchObject({
    width: 100,
    height: 50,
  });
});

test('importImage stores the encoded bytes at imagePath', async () => {
  const services = createImageServices();

  const { imagePath } = await importImage(services, 'uri', 'art');

  expect(await services.fileStore.readFile(imagePath)).toEqual(new Uint8Array([7]));
});

test('importImage stores a transparent image as PNG', async () => {
  const { imagePath } = await importImage(
    createImageServices({ hasTransparency: true }),
    'uri',
    'art',
  );

  expect(imagePath).toMatch(/^images\/[\w-]+\.png$/);
});

test('importImage stores an opaque map losslessly', async () => {
  const { imagePath } = await importImage(createImageServices(), 'uri', 'map');

  expect(imagePath).toMatch(/\.png$/);
});

test('importImage reports its steps in order', async () => {
  const steps = [];

  await importImage(createImageServices(), 'uri', 'map', (step) => steps.push(step));

  expect(steps).toEqual(['decoding', 'encoding', 'storing']);
});

test('importImage explains a decoding failure', async () => {
  const services = {
    ...createImageServices(),
    imageCodec: { decode: () => Promise.reject(new Error()) },
  };

  await expect(importImage(services, 'uri', 'art')).rejects.toThrow(
    'This picture could not be opened',
  );
});
