import type { SelectableElement, Vertex } from '@tableside/core/drawing';
import {
  COVER_ALL,
  createArrow,
  createCircle,
  createLabel,
  createPolygon,
  createReveal,
  createSettings,
  listBlobVertices,
  listBoxCorners,
  listHatchingVertices,
  type SampleMap,
} from './mapParts.ts';

const COLORS = { rock: '#ccb78f', stone: '#b5a17b', wood: '#b98a55', label: '#7d2116' };

// prettier-ignore
const WALLS: Vertex[] = [
  [2, 3], [9, 3], [9, 5], [12, 5], [12, 2], [20, 2], [20, 10], [17, 10], [17, 12], [20, 12], [20, 17],
  [13, 17], [13, 12], [15, 12], [15, 10], [12, 10], [12, 7], [9, 7], [9, 10], [6, 10], [6, 13],
  [10, 13], [10, 17], [3, 17], [3, 13], [4, 13], [4, 10], [2, 10],
];

// The outer boundary runs anticlockwise, which makes the rooms a hole in the rock.
// prettier-ignore
const ROCK: Vertex[] = [[-2, -3], [-2, 19], [24, 19], [24, -3], [-2, -3], ...WALLS, [2, 3]];

// prettier-ignore
const EXPLORED_AREA: Vertex[] = [[0.9, 1.9], [10.9, 1.9], [10.9, 0.9], [21.1, 0.9], [21.1, 11.2], [0.9, 11.2]];

// prettier-ignore
const PILLARS: Vertex[] = [[14, 4], [14, 8], [18, 8]];

// prettier-ignore
const BARRELS: Vertex[] = [[2.6, 9.4], [3.35, 9.45], [2.6, 8.65], [9.3, 13.7], [9.3, 14.5], [8.5, 13.7]];

function createSteps(left: number): SelectableElement[] {
  return [10.3, 10.9, 11.5].map((top) =>
    createPolygon(listBoxCorners(left, top, left + 2, top + 0.3), { width: 3 }),
  );
}

export const GUARD_HALL: SampleMap = {
  name: 'Guard Hall',
  elements: [
    createSettings('parchment'),
    createPolygon(ROCK, { color: COLORS.rock, width: 1, fillColor: COLORS.rock }),
    createPolygon(listHatchingVertices(WALLS), { color: '#4b3b28', width: 2.2 }),
    ...[4, 15].flatMap(createSteps),
    createPolygon(WALLS, { width: 11 }),
    createPolygon(listBlobVertices([18.1, 3.95], 1.45), { color: '#33636f', fillColor: '#80afbd' }),
    createPolygon(listBlobVertices([18.1, 3.95], 1.05), { color: '#a3c8d1', width: 3 }),
    createPolygon(listBlobVertices([18.1, 3.95], 0.6), { color: '#a3c8d1', width: 3 }),
    ...PILLARS.map((center) => createCircle(center, 0.58, { width: 7, fillColor: COLORS.stone })),
    ...BARRELS.flatMap((center) => [
      createCircle(center, 0.64, { width: 4, fillColor: COLORS.wood }),
      createCircle(center, 0.4, { width: 2 }),
    ]),
    createPolygon(listBoxCorners(2.5, 5.2, 3.4, 7.4), { width: 4, fillColor: COLORS.wood }),
    ...[5.7, 6.9].map((y) => createCircle([3.8, y], 0.38, { width: 3, fillColor: COLORS.wood })),
    createPolygon(listBoxCorners(15.3, 15, 17.7, 16), { fillColor: COLORS.stone }),
    createArrow([5.6, 7.9], [8.5, 6.6]),
    createLabel([5.5, 4], 'Guard Hall', COLORS.label),
    createLabel([16.5, 13.6], 'Crypt', COLORS.label),
    COVER_ALL,
    createReveal(EXPLORED_AREA),
  ],
  // prettier-ignore
  tokenPositions: {
    party: [[11.5, 5.5], [12.5, 6.5], [9.5, 6.5], [10.5, 5.5], [8.5, 5.5]],
    enemies: [[14.5, 5.5], [12.5, 8.5], [16.5, 6.5], [15.5, 7.5]],
    hidden: [[18.5, 6.5], [19.5, 8.5]],
  },
};
