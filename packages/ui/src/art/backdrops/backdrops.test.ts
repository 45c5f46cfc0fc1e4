import { BACKDROP_IDS } from '@tableside/core/art';
import { assert, double, nat, property } from 'fast-check';
import { getViewBounds } from '../viewBounds.ts';
import { drawBackdrop } from './index.ts';

const TV_BOUNDS = getViewBounds(16 / 9, 'center', false);

describe.each(BACKDROP_IDS)('the %s backdrop', (backdropId) => {
  test('is identical for the same seed', () => {
    expect(drawBackdrop(backdropId, TV_BOUNDS, 1)).toEqual(drawBackdrop(backdropId, TV_BOUNDS, 1));
  });

  test('differs between consecutive seeds', () => {
    expect(drawBackdrop(backdropId, TV_BOUNDS, 1)).not.toEqual(
      drawBackdrop(backdropId, TV_BOUNDS, 2),
    );
  });

  // The native path parsers throw on any other token, such as NaN.
  test('contains only path commands and decimal numbers', () => {
    assert(
      property(double({ min: 0.1, max: 16, noNaN: true }), nat(), (aspectRatio, seed) => {
        const layers = drawBackdrop(backdropId, getViewBounds(aspectRatio, 'right', true), seed);

        for (const { path } of layers) expect(path).toMatch(/^M[MLHVCSQAZ\d. -]+z$/i);
      }),
      { numRuns: 10 },
    );
  });
});
