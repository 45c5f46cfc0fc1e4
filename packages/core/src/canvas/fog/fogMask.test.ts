import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  getSegmentDistance,
  isInsidePolygon,
  listCorners,
  listSegments,
  toPoint,
} from '../../drawing/index.ts';
import { createFogMask, DEFAULT_VIEWPORT, isPointRevealed } from '../index.ts';
import { COVER_ALL, createFog, createRectangle } from '../testing/sceneFixtures.ts';

const vertices = fc.array(
  fc.tuple(fc.integer({ min: -200, max: 2100 }), fc.integer({ min: -200, max: 1300 })),
  {
    minLength: 3,
    maxLength: 7,
  },
);
const regions = fc.oneof(
  fc.record({ kind: fc.constant('polygon'), vertices }),
  fc.record({ kind: fc.constant('brush'), vertices, radius: fc.integer({ min: 1, max: 150 }) }),
);

function isInRegion(vertex, region) {
  if (region.kind === 'polygon') return isInsidePolygon(toPoint(vertex), region.vertices);
  return listSegments(region.vertices).some(
    (segment) => getSegmentDistance(segment, [vertex, vertex]) <= region.radius,
  );
}

function listRevealedCorners(fog) {
  return createFogMask(fog, DEFAULT_VIEWPORT).revealedAreas.flatMap(listCorners);
}

test('a scene without fog is revealed throughout', () => {
  expect(createFogMask([], DEFAULT_VIEWPORT).revealedAreas).toEqual([
    createRectangle(0, 0, 1920, 1080),
  ]);
});

test('a revealed rectangle stops one cell short of the fog', () => {
  const mask = createFogMask(
    [COVER_ALL, createFog('reveal', createRectangle(100, 100, 200))],
    DEFAULT_VIEWPORT,
  );

  expect(mask.revealedAreas).toEqual([createRectangle(104, 104, 192)]);
});

test('two reveals that share an edge leave no fog between them', () => {
  const reveals = [createRectangle(100, 100, 101, 200), createRectangle(201, 100, 99, 200)];

  const mask = createFogMask(
    [COVER_ALL, ...reveals.map((area) => createFog('reveal', area))],
    DEFAULT_VIEWPORT,
  );

  expect(mask.revealedAreas).toEqual([createRectangle(104, 104, 192)]);
});

test('a cover smaller than a cell still covers', () => {
  const mask = createFogMask(
    [createFog('cover', createRectangle(100.2, 100.2, 0.5))],
    DEFAULT_VIEWPORT,
  );

  expect(isPointRevealed(mask, { x: 100.4, y: 100.4 })).toBe(false);
});

test('no revealed area reaches into a covered region', () => {
  fc.assert(
    fc.property(regions, (region) => {
      const corners = listRevealedCorners([{ ...COVER_ALL, region }]);
      expect(corners.filter((corner) => isInRegion(corner, region))).toEqual([]);
    }),
  );
});

test('no revealed area extends beyond a revealed triangle or straight brush stroke', () => {
  fc.assert(
    fc.property(regions, (anyRegion) => {
      const region = {
        ...anyRegion,
        vertices: anyRegion.vertices.slice(0, anyRegion.kind === 'brush' ? 2 : 3),
      };
      const corners = listRevealedCorners([COVER_ALL, { ...COVER_ALL, mode: 'reveal', region }]);
      expect(corners.filter((corner) => !isInRegion(corner, region))).toEqual([]);
    }),
  );
});

test('the revealed and covered areas add up to the view', () => {
  fc.assert(
    fc.property(regions, (region) => {
      const { revealedAreas, coveredAreas } = createFogMask(
        [{ ...COVER_ALL, region }],
        DEFAULT_VIEWPORT,
      );
      const areas = [...revealedAreas, ...coveredAreas];
      expect(areas.reduce((sum, { width, height }) => sum + width * height, 0)).toBe(1920 * 1080);
    }),
  );
});
