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

function createRevealMask(areas) {
  const reveals = areas.map((area) => createFog('reveal', area));
  return createFogMask([COVER_ALL, ...reveals], DEFAULT_VIEWPORT);
}

/** Returns a horizontal stroke from x = 100 to x = 300. */
function createBrushReveal(y, radius) {
  const region = { kind: 'brush', vertices: [100, 300].map((x) => [x, y]), radius };
  return { ...COVER_ALL, mode: 'reveal', region };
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

  const mask = createRevealMask(reveals);

  expect(mask.revealedAreas).toEqual([createRectangle(104, 104, 192)]);
});

test('two stacked reveals that share an edge leave no fog between them', () => {
  const mask = createRevealMask([
    createRectangle(100, 100, 200, 101),
    createRectangle(100, 201, 200, 99),
  ]);

  expect(mask.revealedAreas).toEqual([createRectangle(104, 104, 192)]);
});

const LEFT = createRectangle(100, 100, 100.2, 200);
const RIGHT = createRectangle(200.6, 100, 100, 200);
const ABOVE = createRectangle(100, 100, 200, 100.2);
const BELOW = createRectangle(100, 200.6, 200, 100);

test.each([
  ['a vertical gap', [LEFT, RIGHT]],
  ['a horizontal gap', [ABOVE, BELOW]],
  ['an enclosed gap', [LEFT, RIGHT, ABOVE, BELOW]],
])('%s between reveals stays covered when it is narrower than a cell', (_name, reveals) => {
  expect(isPointRevealed(createRevealMask(reveals), { x: 200.4, y: 200.4 })).toBe(false);
});

test('a gap between two brush strokes stays covered when it is narrower than a cell', () => {
  const fog = [COVER_ALL, createBrushReveal(180.2, 20), createBrushReveal(220.6, 20)];

  expect(isPointRevealed(createFogMask(fog, DEFAULT_VIEWPORT), { x: 200, y: 200.4 })).toBe(false);
});

test('overlapping strokes of a brush as thin as a cell reveal their area', () => {
  const strokes = Array.from({ length: 20 }, (_, index) => createBrushReveal(171 + 3 * index, 2));

  const mask = createFogMask([COVER_ALL, ...strokes], DEFAULT_VIEWPORT);

  expect(mask.revealedAreas).toEqual([createRectangle(104, 176, 192, 48)]);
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

test('after any edits, a covered point beside a vertex is not revealed', () => {
  const edits = fc.array(fc.record({ mode: fc.constantFrom('reveal', 'cover'), region: regions }), {
    maxLength: 5,
  });
  fc.assert(
    fc.property(edits, (fog) => {
      const mask = createFogMask([COVER_ALL, ...fog], DEFAULT_VIEWPORT);
      const coveredVertices = fog
        .flatMap(({ region }) =>
          region.vertices.map(([x, y]) => [x + 0.1, y + (region.radius ?? 0) + 0.3]),
        )
        .filter(
          (vertex) => fog.findLast(({ region }) => isInRegion(vertex, region))?.mode !== 'reveal',
        );
      expect(coveredVertices.filter((vertex) => isPointRevealed(mask, toPoint(vertex)))).toEqual(
        [],
      );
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

test('a mask does not depend on the masks that were created before it', () => {
  const edit = fc.record({ mode: fc.constantFrom('reveal', 'cover'), region: regions });
  const histories = fc
    .array(edit, { maxLength: 4 })
    .chain((edits) => fc.tuple(fc.shuffledSubarray(edits), fc.shuffledSubarray(edits)));
  fc.assert(
    fc.property(histories, ([previousFog, fog]) => {
      createFogMask(previousFog, DEFAULT_VIEWPORT);
      expect(createFogMask(fog, DEFAULT_VIEWPORT)).toEqual(
        createFogMask(fog, { ...DEFAULT_VIEWPORT }),
      );
    }),
    { numRuns: 30 },
  );
});
