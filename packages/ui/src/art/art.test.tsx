import type { Art } from '@tableside/core/art';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { ArtProvider, Figure, Illustration, Portrait } from './index.ts';

const GALLEON_PATH = 'M0 0h512v512z';
const DRAWN_ART: Art = {
  figure: 'galleon',
  palette: 'teal',
  backdrop: 'sea',
  seed: 7,
  imagePath: null,
};
const IMPORTED_ART: Art = { ...DRAWN_ART, imagePath: 'images/cover.jpg' };

async function renderArt(element: ReactElement) {
  await render(
    <ArtProvider figurePaths={{ galleon: GALLEON_PATH }} getImageUri={(path) => `file:///${path}`}>
      {element}
    </ArtProvider>,
  );
}

async function fireLayout(width: number, height: number) {
  const [container] = screen.container.queryAll(({ props }) => 'onLayout' in props);
  await fireEvent(container, 'layout', { nativeEvent: { layout: { width, height } } });
}

function listPropValues(elementType: string, propName: string) {
  return screen.container
    .queryAll(({ type }) => type === elementType)
    .map(({ props }) => props[propName]);
}

test('Figure draws nothing for a name that only Object.prototype has', async () => {
  await renderArt(<Figure name="constructor" size={24} color="#ffffff" />);

  expect(listPropValues('RNSVGPath', 'd')).toEqual([]);
});

test('Portrait draws its figure', async () => {
  await renderArt(<Portrait art={DRAWN_ART} size={44} />);

  expect(listPropValues('RNSVGPath', 'd')).toEqual([GALLEON_PATH]);
});

test('Portrait shows an imported image', async () => {
  await renderArt(<Portrait art={IMPORTED_ART} size={44} />);

  expect(listPropValues('Image', 'source')).toEqual([{ uri: 'file:///images/cover.jpg' }]);
});

test('Portrait shows its number', async () => {
  await renderArt(<Portrait art={DRAWN_ART} size={44} number={12} />);

  expect(screen.getByText('12', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('Portrait is hidden from screen readers', async () => {
  await renderArt(<Portrait art={DRAWN_ART} size={44} number={12} />);

  expect(screen.queryByText('12')).toBeNull();
});

test('two portraits have different gradient ids', async () => {
  await renderArt(
    <>
      <Portrait art={DRAWN_ART} size={44} />
      <Portrait art={DRAWN_ART} size={44} />
    </>,
  );

  expect(new Set(listPropValues('RNSVGRadialGradient', 'name')).size).toBe(2);
});

test('Illustration draws its figure in front of the backdrop', async () => {
  await renderArt(<Illustration art={DRAWN_ART} />);

  await fireLayout(390, 270);

  expect(listPropValues('RNSVGPath', 'd').at(-1)).toBe(GALLEON_PATH);
});

test('Illustration draws nothing in a box without height', async () => {
  await renderArt(<Illustration art={DRAWN_ART} />);

  await fireLayout(390, 0);

  expect(listPropValues('RNSVGPath', 'd')).toEqual([]);
});

test('Illustration shows an imported image', async () => {
  await renderArt(<Illustration art={IMPORTED_ART} />);

  expect(listPropValues('Image', 'source')).toEqual([{ uri: 'file:///images/cover.jpg' }]);
});

test('Illustration draws no backdrop over an imported image', async () => {
  await renderArt(<Illustration art={IMPORTED_ART} />);

  await fireLayout(390, 270);

  expect(listPropValues('RNSVGPath', 'd')).toEqual([]);
});
