import {
  createCenteredRectangle,
  createFrame,
  getCellCenter,
  getCenter,
  getDistance,
  isInsideFrame,
  type Grid,
  type Point,
  type Rectangle,
} from '../../drawing/index.ts';
import { createId } from '../../random/index.ts';
import type { RandomSource } from '../../services/index.ts';
import { createFogMask, isPointRevealed, type FogMask } from '../fog/fogMask.ts';
import { getSceneLayers, type Elements } from '../sceneLayers.ts';
import { findMapToken, type MapTokenOwner } from './mapTokenOwners.ts';

/** The distance of each side's group from the centre of the view, in cells. */
const GROUP_OFFSET = 2;
/** The distance within which a revealed cell is preferred to a covered one, in cells. */
const REVEALED_SEARCH_RADIUS = 12;

/** Returns the cell centres on the square of `radius` cells around `center`, the nearest first. */
function listCellsAtRadius(grid: Grid, center: Point, radius: number): Point[] {
  const offsets = Array.from({ length: 2 * radius + 1 }, (_, index) => index - radius);
  return offsets
    .flatMap((row) => offsets.map((column) => ({ row, column })))
    .filter(({ row, column }) => Math.max(Math.abs(row), Math.abs(column)) === radius)
    .map(({ row, column }) =>
      getCellCenter(grid, {
        x: center.x + column * grid.cellSize,
        y: center.y + row * grid.cellSize,
      }),
    )
    .sort((left, right) => getDistance(left, center) - getDistance(right, center));
}

/** Yields the revealed cells near `center`, and then all cells, the nearest first. */
function* iterateCells(grid: Grid, center: Point, mask: FogMask): Generator<Point, never> {
  for (let radius = 0; radius <= REVEALED_SEARCH_RADIUS; radius++) {
    yield* listCellsAtRadius(grid, center, radius).filter((cell) => isPointRevealed(mask, cell));
  }
  for (let radius = 0; ; radius++) yield* listCellsAtRadius(grid, center, radius);
}

interface MapTokenPlacement {
  owners: readonly MapTokenOwner[];
  /** The part of the scene that the GM sees. */
  view: Rectangle;
  random: RandomSource;
}

/**
 * Adds a map token for each of `owners` that has none, the party's on the left of `view` and the
 * others on its right. Removes the tokens that have no owner.
 */
export function placeMapTokens(
  elements: Elements,
  { owners, view, random }: MapTokenPlacement,
): Elements {
  const { settings, fog, mapTokens } = getSceneLayers(elements);
  const { grid } = settings;
  const tokens = mapTokens.filter(({ combatantId }) =>
    owners.some(({ ids }) => ids.includes(combatantId)),
  );
  const mask = createFogMask(fog, view);
  const { x, y } = getCenter(view);
  const partyCells = iterateCells(grid, { x: x - GROUP_OFFSET * grid.cellSize, y }, mask);
  const enemyCells = iterateCells(grid, { x: x + GROUP_OFFSET * grid.cellSize, y }, mask);

  function findFreeCell(cells: Iterator<Point, never>): Point {
    for (;;) {
      const cell = cells.next().value;
      if (!tokens.some(({ frame }) => isInsideFrame(cell, frame))) return cell;
    }
  }

  // Hidden owners come last, so that they leave no gap between the tokens that players see.
  const newOwners = owners
    .filter((owner) => !findMapToken(tokens, owner))
    .sort((left, right) => Number(right.isRevealed) - Number(left.isRevealed));
  const size = { width: grid.cellSize, height: grid.cellSize };
  for (const { ids, isOnPartySide } of newOwners) {
    const cell = findFreeCell(isOnPartySide ? partyCells : enemyCells);
    const frame = createFrame(createCenteredRectangle(cell, size));
    tokens.push({ type: 'mapToken', id: createId(random), frame, combatantId: ids[0] });
  }
  return [...elements.filter(({ type }) => type !== 'mapToken'), ...tokens];
}
