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
  type SampleMap,
} from './mapParts.ts';

const COLORS = {
  hull: '#6b4426',
  deck: '#d2ab72',
  seam: '#6b442666',
  timber: '#9a6a3a',
  sail: '#f1e8cf',
  iron: '#2c3033',
  wake: '#eef5ec',
  sand: '#e6d7a8',
};

const KEEL_Y = 6;
const STERN_X = 3;
const BOW_X = 19;
const HULL_SAMPLE_COUNT = 64;

/** Returns half the deck's width at `x`. It is widest amidships, and ends in a point at the bow. */
function getHalfBeam(x: number): number {
  return x < 10 ? 2.5 - 0.6 * ((10 - x) / 7) ** 2 : 2.5 * (1 - ((x - 10) / 9) ** 3.2);
}

/** Returns the deck's outline, `margin` cells wider on every side. */
function listHullVertices(margin: number): Vertex[] {
  const side = Array.from({ length: HULL_SAMPLE_COUNT + 1 }, (_, index): Vertex => {
    const ratio = index / HULL_SAMPLE_COUNT;
    const x = STERN_X + (BOW_X - STERN_X) * ratio;
    return [x + margin * (2.6 * ratio - 1), getHalfBeam(x) * (1 + margin / 2.4)];
  });
  return [
    ...side.map(([x, halfBeam]): Vertex => [x, KEEL_Y - halfBeam]),
    ...side.reverse().map(([x, halfBeam]): Vertex => [x, KEEL_Y + halfBeam]),
  ];
}

function createLine(from: Vertex, to: Vertex, color: string, width: number): SelectableElement {
  return createPolygon([from, to], { color, width });
}

function createPlanking(): SelectableElement[] {
  const positions = Array.from({ length: 321 }, (_, index) => STERN_X + index / 20);
  const seams = Array.from({ length: 15 }, (_, index) => {
    const offset = (index - 7) / 3;
    const xs = positions.filter((x) => getHalfBeam(x) >= Math.abs(offset));
    const y = KEEL_Y + offset;
    return createLine([Math.min(...xs), y], [Math.max(...xs), y], COLORS.seam, 1.6);
  });
  const beams = positions
    .filter(Number.isInteger)
    .map((x) =>
      createLine([x, KEEL_Y - getHalfBeam(x)], [x, KEEL_Y + getHalfBeam(x)], COLORS.seam, 1),
    );
  return [...seams, ...beams];
}

function createMast(x: number, yardLength: number): SelectableElement[] {
  const top: Vertex = [x - 0.3, KEEL_Y - yardLength / 2];
  const bottom: Vertex = [x + 0.3, KEEL_Y + yardLength / 2];
  return [
    createLine(top, bottom, COLORS.hull, 20),
    createLine(top, bottom, COLORS.sail, 12),
    createCircle([x, KEEL_Y], 0.75, { fillColor: COLORS.timber }),
    createCircle([x, KEEL_Y], 0.3, { width: 3, fillColor: COLORS.hull }),
  ];
}

function createCannons(x: number): SelectableElement[] {
  return [-1, 1].flatMap((side) => {
    const getY = (inset: number): number => KEEL_Y + side * (getHalfBeam(x) - inset);
    return [
      createPolygon(listBoxCorners(x - 0.24, getY(0.1), x + 0.24, getY(0.7)), {
        width: 3,
        fillColor: COLORS.timber,
      }),
      createLine([x, getY(0.55)], [x, getY(-0.45)], COLORS.iron, 19),
    ];
  });
}

function createHatch(): SelectableElement[] {
  const offsets = [0.3, 0.6, 0.9, 1.2];
  return [
    createPolygon(listBoxCorners(10.75, 5.25, 12.25, 6.75), {
      color: COLORS.hull,
      width: 9,
      fillColor: COLORS.iron,
    }),
    ...offsets.flatMap((offset) => [
      createLine([10.75 + offset, 5.3], [10.75 + offset, 6.7], COLORS.timber, 7),
      createLine([10.8, 5.25 + offset], [12.2, 5.25 + offset], COLORS.timber, 7),
    ]),
  ];
}

export const SHIP_DECK: SampleMap = {
  name: 'Main Deck',
  elements: [
    createSettings('seaChart'),
    createPolygon(listHullVertices(0.9), { color: COLORS.wake, width: 3 }),
    createPolygon(listHullVertices(0.55), { color: COLORS.wake, width: 7, fillColor: '#2f5d5a33' }),
    createPolygon(listHullVertices(0.24), { width: 6, fillColor: COLORS.hull }),
    createPolygon(listHullVertices(0), { width: 3, fillColor: COLORS.deck }),
    ...createPlanking(),
    createLine([6, 3.7], [6, 5.3], COLORS.hull, 12),
    createLine([6, 6.7], [6, 8.3], COLORS.hull, 12),
    createLine([4.6, 5.5], [4.6, 6.5], COLORS.hull, 14),
    createCircle([4.4, KEEL_Y], 0.36, { width: 3, fillColor: COLORS.timber }),
    createLine([17.8, KEEL_Y], [20.6, KEEL_Y], COLORS.hull, 15),
    ...[7.5, 10.5, 12.5].flatMap(createCannons),
    ...createHatch(),
    ...createMast(9, 7),
    ...createMast(15, 6),
    createPolygon(listBlobVertices([15, 15], 2.4), { fillColor: COLORS.sand }),
    createArrow([12.6, 10.6], [13.4, 8.8]),
    createLabel([11, 1.6], 'The Drowned Bell', '#12332f'),
    COVER_ALL,
    createReveal(
      listBlobVertices([0, 0], 1).map(([x, y]) => [
        11 + Math.cbrt(x) * 4 + x * 6,
        6 + Math.cbrt(y) * 2.6 + y * 2.9,
      ]),
    ),
  ],
  // prettier-ignore
  tokenPositions: {
    party: [[10.2, 5.5], [9.7, 6.9], [7.5, 5.5], [7.5, 6.5], [5.5, 6.5]],
    enemies: [[13.5, 5.5], [13.5, 7.5], [14.5, 4.5], [16.5, 5.5]],
    hidden: [[14.5, 10.5], [16.5, 10.5]],
  },
};
