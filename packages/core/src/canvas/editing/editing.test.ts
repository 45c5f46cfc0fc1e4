import { expect, test } from 'vitest';
import { countCellSteps } from '../../drawing/index.ts';
import {
  alignGridToArea,
  fitDisplayToRevealed,
  fitDisplayToScene,
  getSceneLayers,
  nudgeGrid,
  removeUnlockedElements,
  scaleGrid,
  setElementsLocked,
  setTrueScale,
  showViewOnDisplay,
  updateGrid,
} from '../index.ts';
import { COVER_ALL, createFog, createImage, createRectangle } from '../testing/sceneFixtures.ts';

function getViewport(elements) {
  return getSceneLayers(elements).settings.viewport;
}

test('Show this view takes the largest 16:9 view inside the GM’s', () => {
  const elements = showViewOnDisplay([], createRectangle(0, 0, 800, 1650));

  expect(getViewport(elements)).toEqual(createRectangle(0, 600, 800, 450));
});

test('Show this view keeps the size of a true-scale view', () => {
  const elements = showViewOnDisplay(setTrueScale([], 48), createRectangle(-50, -50, 100));

  expect(getViewport(elements)).toEqual(createRectangle(-1920, -1080, 3840, 2160));
});

test('a true-scale view follows the cell size', () => {
  const elements = updateGrid(setTrueScale([], 48), { cellSize: 50 });

  expect(getViewport(elements).width).toBe(2400);
});

test('nudgeGrid moves the origin by a sixteenth of a cell', () => {
  const { grid } = getSceneLayers(nudgeGrid([], { x: -1, y: 0 })).settings;

  expect(grid.origin).toEqual({ x: -5, y: 0 });
});

test('scaleGrid multiplies the cell size', () => {
  const { grid } = getSceneLayers(scaleGrid([], 1.5)).settings;

  expect(grid.cellSize).toBe(120);
});

test.each(['square', 'hexRows', 'hexColumns'])(
  'alignGridToArea fits 20 columns of a %s grid across the area',
  (shape) => {
    const elements = alignGridToArea(updateGrid([], { shape }), createRectangle(0, 0, 1000), 20);

    const { grid } = getSceneLayers(elements).settings;
    expect(countCellSteps(grid, { x: 25, y: 25 }, { x: 1025, y: 25 })).toBe(20);
  },
);

test('alignGridToArea fits 150 columns across an upright map', () => {
  const elements = alignGridToArea([], createRectangle(0, 0, 750, 1080), 150);

  expect(getSceneLayers(elements).settings.grid.cellSize).toBe(5);
});

test('a locked element is not deleted', () => {
  const elements = setElementsLocked([createImage(createRectangle(0, 0, 900))], ['map'], true);

  expect(removeUnlockedElements(elements, ['map'])).toMatchObject([{ id: 'map' }]);
});

test('Fit scene ignores an image that players cannot see', () => {
  const privateImage = createImage(createRectangle(5000, 0, 900), {
    id: 'private',
    isShown: false,
  });

  const elements = fitDisplayToScene([createImage(createRectangle(0, 0, 900)), privateImage]);

  expect(getViewport(elements)).toEqual(createRectangle(-350, 0, 1600, 900));
});

test('Fit what is revealed frames the revealed room', () => {
  const fog = [COVER_ALL, createFog('reveal', createRectangle(100, 100, 268))];

  const elements = fitDisplayToRevealed([createImage(createRectangle(0, 0, 900)), ...fog]);

  expect(getViewport(elements)).toEqual(createRectangle(-86, 54, 640, 360));
});
