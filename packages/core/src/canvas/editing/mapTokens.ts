import type { Combatant } from '../../combat/index.ts';
import {
  createCenteredRectangle,
  createFrame,
  getCellCenter,
  getDistance,
  isInsideFrame,
  type Grid,
  type MapTokenElement,
  type Point,
} from '../../drawing/index.ts';
import { createId } from '../../random/index.ts';
import type { RandomSource } from '../../services/index.ts';
import { getSceneLayers, type Elements } from '../sceneLayers.ts';

/** Yields cell centres in growing squares around `center`, the nearest first within each square. */
function* iterateNearbyCells(grid: Grid, center: Point): Generator<Point, never> {
  for (let radius = 0; ; radius++) {
    const offsets = Array.from({ length: 2 * radius + 1 }, (_, index) => index - radius);
    yield* offsets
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
}

interface MapTokenPlacement {
  combatants: readonly Pick<Combatant, 'id' | 'revealed'>[];
  /** New tokens take the free cells nearest to this point. */
  center: Point;
  random: RandomSource;
}

/** Adds a map token for each of `combatants` that has none, and removes those of other combatants. */
export function placeMapTokens(
  elements: Elements,
  { combatants, center, random }: MapTokenPlacement,
): Elements {
  // Hidden combatants come last, so that they leave no gap between the tokens that players see.
  const combatantIds = [
    ...combatants.filter(({ revealed }) => revealed),
    ...combatants.filter(({ revealed }) => !revealed),
  ].map(({ id }) => id);
  const { settings, mapTokens } = getSceneLayers(elements);
  const { cellSize } = settings.grid;
  const tokens = mapTokens.filter(({ combatantId }) => combatantIds.includes(combatantId));
  const cells = iterateNearbyCells(settings.grid, center);

  function findFreeCell(): Point {
    for (;;) {
      const cell = cells.next().value;
      if (!tokens.some(({ frame }) => isInsideFrame(cell, frame))) return cell;
    }
  }

  for (const combatantId of combatantIds) {
    if (tokens.some((token) => token.combatantId === combatantId)) continue;
    const bounds = createCenteredRectangle(findFreeCell(), { width: cellSize, height: cellSize });
    const token: MapTokenElement = {
      type: 'mapToken',
      id: createId(random),
      frame: createFrame(bounds),
      combatantId,
    };
    tokens.push(token);
  }
  return [...elements.filter(({ type }) => type !== 'mapToken'), ...tokens];
}
