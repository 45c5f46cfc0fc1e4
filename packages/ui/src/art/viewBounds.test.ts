import { assert, boolean, constantFrom, double, property } from 'fast-check';
import { getViewBounds, HORIZON_Y } from './viewBounds.ts';

const aspectRatios = double({ min: 0.1, max: 16, noNaN: true });
const figurePositions = constantFrom('center', 'right');

test('getViewBounds centres the moon of a 16:9 box', () => {
  expect(getViewBounds(16 / 9, 'center', false)).toMatchObject({ left: -234, right: 235 });
});

test('getViewBounds moves the moon to the right of a card', () => {
  expect(getViewBounds(366 / 196, 'right', true)).toMatchObject({ left: -390, right: 155 });
});

test('getViewBounds contains the whole moon at any aspect ratio', () => {
  assert(
    property(aspectRatios, figurePositions, boolean(), (aspectRatio, figurePosition, hasScrim) => {
      const { left, right, top, bottom } = getViewBounds(aspectRatio, figurePosition, hasScrim);

      expect(Math.min(-left, right, -top, bottom)).toBeGreaterThan(100);
    }),
  );
});

test('getViewBounds keeps the horizon above the lowest third when hasScrim is set', () => {
  assert(
    property(aspectRatios, (aspectRatio) => {
      const { top, bottom } = getViewBounds(aspectRatio, 'center', true);

      expect((HORIZON_Y - top) / (bottom - top)).toBeLessThan(2 / 3);
    }),
  );
});

test('getViewBounds limits the width of a nearly collapsed box', () => {
  const { left, right } = getViewBounds(3840, 'center', false);

  expect(right - left).toBe(4224);
});
